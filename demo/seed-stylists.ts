import { randomUUID } from 'node:crypto';
import type { ProfileChanges, QuizAnswers } from '@lookbook/core/api/stylists';
import { addDays, localDate } from '@lookbook/core/dates';
import { createInvite } from '../server/src/stylists/invites';
import { type Person, succeeded } from '../server/test/support/caller';
import { book, takeQuiz, takeStep } from '../server/test/support/services';
import { STYLIST_OUTFITS } from './outfits';
import { signUpSample, TASTES } from './people';
import { addOutfit, onDay, type SampleServer } from './seed-lookbook';

interface StylistPlan {
  email: string;
  displayName: string;
  priceCents: number;
  looksPromised: number;
  profile: ProfileChanges;
  answers: QuizAnswers;
}

export const CLASSIC_STYLIST: StylistPlan = {
  email: 'stylist@example.com',
  displayName: 'Sample Stylist',
  priceCents: 15_000,
  looksPromised: 5,
  profile: {
    bio: 'A sample profile. I build working wardrobes from what you already own: good tailoring, quiet colour, and nothing bought without a reason.',
    specialties: ['Workwear', 'Capsule wardrobes', 'Tailoring'],
  },
  answers: TASTES.classic,
};

export const COLOURFUL_STYLIST: StylistPlan = {
  email: 'stylist-b@example.com',
  displayName: 'Sample Stylist B',
  priceCents: 9500,
  looksPromised: 3,
  profile: {
    bio: 'A sample profile. Colour, print and a little nerve. Bring me the pieces that you love and never dare to wear.',
    specialties: ['Colour', 'Occasions', 'Vintage'],
  },
  answers: TASTES.romantic,
};

export async function seedStylist(server: SampleServer, plan: StylistPlan): Promise<Person> {
  const { email, displayName, priceCents, looksPromised } = plan;
  const terms = { priceCents, currency: 'USD', looksPromised };
  const inviteCode = await createInvite(server.context, terms);
  const stylist = await signUpSample(server, { email, displayName, role: 'stylist', inviteCode });
  succeeded(await stylist.patch('/me/profile', { ...plan.profile, available: true }));
  await takeQuiz(stylist, plan.answers);
  return stylist;
}

export interface ServicePlan {
  status: 'requested' | 'accepted' | 'in_progress' | 'delivered' | 'closed';
  daysAgo: number;
  looks?: number;
}

const dayBefore = ({ clock }: SampleServer, days: number) => addDays(localDate(clock.now()), -days);

/** A service that began `daysAgo`, with one stylist's Look a day after that. */
export async function seedService(
  server: SampleServer,
  client: Person,
  stylist: Person,
  { status, daysAgo, looks = 0 }: ServicePlan,
): Promise<string[]> {
  const ends = status === 'delivered' || status === 'closed';
  const service = await onDay(server, dayBefore(server, daysAgo), () =>
    book(client, stylist, ends ? 'in_progress' : status),
  );
  const lookIds: string[] = [];
  for (const outfit of STYLIST_OUTFITS.slice(0, ends ? service.looksPromised : looks)) {
    const day = dayBefore(server, daysAgo - 1 - lookIds.length);
    const look = await onDay(server, day, () => addOutfit(stylist, outfit, { ownerId: client.id }));
    lookIds.push(look.id);
  }
  await onDay(server, dayBefore(server, daysAgo - 1 - lookIds.length), async () => {
    if (ends) await takeStep(stylist, service.id, 'deliver');
    if (status === 'closed') await takeStep(client, service.id, 'close');
  });
  return lookIds;
}

/** The client wears the stylist's first Look and talks it over, loves the second, ignores the third. */
export async function seedReactions(
  server: SampleServer,
  client: Person,
  stylist: Person,
  [wornId = '', lovedId]: string[],
) {
  for (const day of [dayBefore(server, 9), dayBefore(server, 2)]) {
    await onDay(server, day, () => client.logWear(wornId, day));
  }
  succeeded(await client.patch(`/looks/${lovedId}`, { favourite: true }));

  const conversation: [daysAgo: number, sender: Person, text: string][] = [
    [10, client, 'I would never have put blush with this coat. Tucked in, or out?'],
    [10, stylist, 'Tucked, with the belt showing. Leave the top two buttons open.'],
    [2, client, 'Worn it twice now! What do I change when it rains?'],
    [1, stylist, 'Your brown ankle boots in place of the loafers. Everything else stays.'],
  ];
  for (const [daysAgo, sender, text] of conversation) {
    await onDay(server, dayBefore(server, daysAgo), async () => {
      const message = { id: randomUUID(), text };
      const { threadId, sentAt } = succeeded(
        await sender.post(`/looks/${wornId}/messages`, message),
      );
      succeeded(await sender.post(`/threads/${threadId}/read`, { upTo: sentAt }));
    });
  }
}
