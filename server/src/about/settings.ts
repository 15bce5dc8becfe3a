export interface AboutOptions {
  /** The address under which people reach the server, where that is not the machine's own. */
  publicUrl?: string;
  supportEmail?: string;
  /** These three are the operator's own pages, which take the place of the built-in ones. */
  privacyUrl?: string;
  termsUrl?: string;
  supportUrl?: string;
}
