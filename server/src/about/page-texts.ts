/** The built-in pages, as HTML. They must stay true of what the server and the app do. */

const privacy = (contact: string) => `
<p>This Lookbook server is run by its operator, who is responsible for the data on it. ${contact}</p>
<h2>What is stored, and why</h2>
<ul>
<li><b>Your account:</b> your name, and either your email address with a hash of your password, or
the identifier that Apple or Google gives for you. Each sign-in has the time of its last use.</li>
<li><b>Your lookbook:</b> photos, tags, notes, pieces, prices, wears and plans. A photo is stored
without its metadata, such as where it was taken; only its day is kept.</li>
<li><b>What is worked out from photos:</b> this server compares the clothes in your own photos to
suggest that two show the same outfit. It does not compare faces. The result is erased with the photo.</li>
<li><b>Styling:</b> quiz answers, services, messages, a stylist's profile, and any reports and blocks.</li>
</ul>
<p>All of it is used only to provide the app. There are no advertisements, analytics or tracking,
and nothing is sold.</p>
<h2>Who can see it</h2>
<ul>
<li>A stylist whom you request sees your name, note and quiz answers. Once they accept, they see your
Looks with all their photos, your pieces and your wears, but no prices, plans or wear notes, until
30 days after the service closes or until you block them.</li>
<li>A stylist's profile is shown to the people who use this server.</li>
<li>The operator, and the hosting that they use, can read what the server stores. It is not
end-to-end encrypted. A report goes to the operator with the message that it names.</li>
</ul>
<h2>Location</h2>
<p>If you allow it, your rough area is sent to this server to find today's forecast. It is not
stored. You can switch this off in Settings.</p>
<h2>Other services</h2>
<p>A phone app may send crash reports to Google's Firebase Crashlytics: the error, the kind of device
and your account's random identifier. If you sign in with Apple or Google, they learn that you use
this app. The server uses your IP address to limit abuse, and may log it.</p>
<h2>How long, and your choices</h2>
<p>Your data stays until you delete it. In Settings you can correct your name and address, export
everything, or <a href="/delete-account">delete your account</a>. A sign-in ends after 180 days
without use. Each device keeps a copy until you sign out there.</p>`;

const terms = (contact: string) => `
<p>By creating an account on this server you accept these terms.</p>
<ul>
<li>Your photos and words stay yours. You let the operator store them, and show them as the
<a href="/privacy">privacy page</a> describes.</li>
<li>Add only what you have the right to use.</li>
<li>There is no tolerance for abuse or objectionable content: nothing unlawful, sexual, hateful,
threatening or harassing, and no spam. You can report or block anybody who writes to you. The
operator may remove an account that breaks these rules.</li>
<li>A styling service is an agreement between the client and the stylist. No payment is taken here.</li>
<li>The service is provided as it is, without warranty as far as the law allows, and may end. You
can export your data or delete your account at any time.</li>
</ul>
<p>${contact}</p>`;

const support = (contact: string) => `
<p>${contact}</p>
<h2>A forgotten password</h2>
<p>Ask the operator for a one-time code, then choose "Forgot your password?" when you sign in.</p>
<h2>Somebody is bothering you</h2>
<p>Choose the three dots on their card or in their thread, then Report or Block.</p>
<h2>Leaving</h2>
<p>See <a href="/delete-account">how to delete your account</a>.</p>`;

const deletion = (contact: string) => `
<p>You do not need the app.</p>
<ol>
<li><a href="/sign-in">Sign in</a> here, in your browser.</li>
<li>Open the menu, then Settings. To keep a copy, choose "Export my data".</li>
<li>Choose "Delete account".</li>
</ol>
<p>If you sign in with Apple or Google, or cannot sign in, ask the operator to delete it. ${contact}</p>
<h2>What is erased</h2>
<p>Your account, photos, Looks, wears, messages and everything else that you added are out of reach
at once, and are erased from the server within the hour. The operator's backups should be gone within
30 days. The Looks that a stylist added stay with their clients, without the stylist's name. Only
anonymous fingerprints are kept, so that the account cannot come back from a backup.</p>`;

export const PAGE_TEXTS = {
  privacy: { title: 'Privacy', body: privacy },
  terms: { title: 'Terms', body: terms },
  support: { title: 'Support', body: support },
  'delete-account': { title: 'Delete your account', body: deletion },
};
