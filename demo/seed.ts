import { localDate } from '@lookbook/core/dates';
import { takeQuiz } from '../server/test/support/services';
import { yearOfWears } from './history';
import { STYLIST_OUTFITS } from './outfits';
import { signUpSample, TASTES } from './people';
import { seedBoard } from './seed-board';
import { seedDays } from './seed-days';
import { type SampleServer, seedLookbook } from './seed-lookbook';
import { keepFlatLaysApart, seedSelfies } from './seed-selfies';
import {
  CLASSIC_STYLIST,
  COLOURFUL_STYLIST,
  seedReactions,
  seedService,
  seedStylist,
  type ServicePlan,
} from './seed-stylists';

/** The share of the sample lookbook that each further client has. */
const SMALL_LOOKBOOK = 0.1;

const OTHER_CLIENTS: (ServicePlan & { letter: string; stylist: 'stylist' | 'otherStylist' })[] = [
  { letter: 'B', stylist: 'stylist', status: 'requested', daysAgo: 3 },
  { letter: 'C', stylist: 'stylist', status: 'accepted', daysAgo: 4 },
  { letter: 'D', stylist: 'stylist', status: 'delivered', daysAgo: 18 },
  { letter: 'E', stylist: 'stylist', status: 'closed', daysAgo: 21 },
  { letter: 'F', stylist: 'otherStylist', status: 'in_progress', daysAgo: 6, looks: 2 },
  { letter: 'G', stylist: 'otherStylist', status: 'requested', daysAgo: 1 },
];

async function seedClient(server: SampleServer, email: string, displayName: string, share = 1) {
  const client = await signUpSample(server, { email, displayName });
  await seedLookbook(server, client, yearOfWears(email, localDate(server.clock.now()), share));
  return client;
}

/** The client with the whole sample lookbook and its year of wears, and no stylist. */
export const seedSampleClient = (server: SampleServer) =>
  seedClient(server, 'client@example.com', 'Sample Client');

/** That client in the middle of a service, two stylists, and a client in every other state. */
export async function seedDemo(server: SampleServer) {
  const client = await seedSampleClient(server);
  await seedSelfies(client, localDate(server.clock.now()));
  await seedDays(client, localDate(server.clock.now()));
  const stylist = await seedStylist(server, CLASSIC_STYLIST);
  const stylists = { stylist, otherStylist: await seedStylist(server, COLOURFUL_STYLIST) };

  await takeQuiz(client, TASTES.curious);
  const underWay = { status: 'in_progress', daysAgo: 21, looks: 3 } as const;
  await seedReactions(
    server,
    client,
    stylist,
    await seedService(server, client, stylist, underWay),
  );
  await seedBoard(client, stylist, STYLIST_OUTFITS[underWay.looks]!);
  await keepFlatLaysApart(client);

  for (const plan of OTHER_CLIENTS) {
    const email = `client-${plan.letter.toLowerCase()}@example.com`;
    const other = await seedClient(server, email, `Sample Client ${plan.letter}`, SMALL_LOOKBOOK);
    await takeQuiz(other, plan.stylist === 'stylist' ? TASTES.classic : TASTES.romantic);
    await seedService(server, other, stylists[plan.stylist], plan);
  }

  const newcomer = await signUpSample(server, {
    email: 'new@example.com',
    displayName: 'Sample Newcomer',
  });
  return { client, ...stylists, newcomer };
}
