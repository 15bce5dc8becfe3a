import { priceAsTyped } from '@lookbook/core/money';
import type { Command } from 'commander';
import type { Context } from '../context';
import { createInvite } from '../stylists/invites';
import { changeTerms, type ListedStylist, listStylists } from '../stylists/terms';
import { addCommand, type DataFlag, named, withExistingData } from './command';
import { printTable } from './print';
import { readPrice, type TermsFlags, termsOptions } from './terms-flags';

const HEADINGS = ['ID', 'EMAIL', 'PRICE', 'LOOKS', 'STATUS', 'NAME'];

function cellsOf(stylist: ListedStylist): string[] {
  const availability = stylist.available ? 'available' : 'unavailable';
  return [
    stylist.id,
    stylist.email ?? '-',
    `${priceAsTyped(stylist.priceCents)} ${stylist.currency}`,
    String(stylist.looksPromised),
    stylist.quizTakenAt ? availability : 'no quiz yet',
    stylist.displayName,
  ];
}

const printStylists = (stylists: ListedStylist[]) => printTable(HEADINGS, stylists.map(cellsOf));

const findStylist = async ({ db }: Context, emailOrId: string) =>
  named(await listStylists(db), emailOrId, 'stylist');

type InviteFlags = DataFlag & Partial<TermsFlags> & { client?: boolean };

function termsOf({ client, price, currency, looks }: InviteFlags) {
  if (client) return undefined;
  if (price !== undefined && currency && looks) {
    return { ...readPrice(price, currency), looksPromised: looks };
  }
  const missing = price === undefined ? '--price' : currency ? '--looks' : '--currency';
  throw new Error(`A stylist's invite needs ${missing}. For a client's, give --client.`);
}

async function invite(flags: InviteFlags): Promise<void> {
  const terms = termsOf(flags);
  console.log(await withExistingData(flags, context => createInvite(context, terms)));
}

async function setTerms(emailOrId: string, flags: DataFlag & Partial<TermsFlags>): Promise<void> {
  const { price, currency, looks } = flags;
  if (price === undefined && currency) throw new Error('--currency also needs --price.');
  if (price === undefined && !looks) throw new Error('Give --price, --looks or both.');
  await withExistingData(flags, async context => {
    const stylist = await findStylist(context, emailOrId);
    const newPrice = price === undefined ? {} : readPrice(price, currency ?? stylist.currency);
    await changeTerms(context.db, stylist.id, { ...newPrice, looksPromised: looks });
    printStylists([await findStylist(context, stylist.id)]);
  });
}

export function addStylistCommands(program: Command): void {
  const inviteCommand = addCommand(program, 'invite', 'print a single-use invite code').option(
    '--client',
    'for a client, where SIGN_UP is invite; otherwise for a stylist',
  );
  for (const option of termsOptions()) inviteCommand.addOption(option.conflicts('client'));
  inviteCommand.action(invite);

  const stylists = program.command('stylists').description('list stylists, or change their terms');
  addCommand(stylists, 'list', 'list every stylist with their price and Look count').action(
    (flags: DataFlag) => withExistingData(flags, ({ db }) => listStylists(db).then(printStylists)),
  );
  const setCommand = addCommand(
    stylists,
    'set <email-or-id>',
    'change the price or Look count of later requests',
  );
  for (const option of termsOptions()) setCommand.addOption(option);
  setCommand.action(setTerms);
}
