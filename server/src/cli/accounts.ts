import { createInterface } from 'node:readline/promises';
import { newEmailField } from '@lookbook/core/api/accounts';
import type { Command } from 'commander';
import { setEmail } from '../accounts/changes';
import { deleteAccount } from '../accounts/deletion';
import { listAccounts, type ListedAccount } from '../accounts/listing';
import { issueResetCode } from '../accounts/passwords';
import { endSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { transact } from '../database/transaction';
import { MEGABYTE } from '../images/quota';
import { addCommand, type DataFlag, named, withExistingData } from './command';
import { printable, printTable } from './print';

const HEADINGS = ['ID', 'EMAIL', 'ROLE', 'LOOKS', 'MB', 'JOINED', 'LAST SEEN', 'NAME'];

const cellsOf = (account: ListedAccount) => [
  account.id,
  account.email ?? '-',
  account.role,
  String(account.looks),
  (Number(account.bytes) / MEGABYTE).toFixed(1),
  account.createdAt.slice(0, 10),
  account.lastUsedAt?.slice(0, 10) ?? 'signed out',
  account.displayName,
];

const nameOf = ({ email, id }: ListedAccount) => printable(email ?? id);

function withAccount(
  emailOrId: string,
  flags: DataFlag,
  work: (context: Context, account: ListedAccount) => Promise<string>,
): Promise<void> {
  return withExistingData(flags, async context => {
    const account = named(await listAccounts(context.db), emailOrId, 'account');
    console.log(await work(context, account));
  });
}

const signOut = (emailOrId: string, flags: DataFlag) =>
  withAccount(emailOrId, flags, async (context, account) => {
    await transact(context, write => endSessions(write, account.id));
    return `Signed ${nameOf(account)} out everywhere.`;
  });

const correctEmail = (emailOrId: string, typed: string, flags: DataFlag) =>
  withAccount(emailOrId, flags, async (context, account) => {
    const { data: email } = newEmailField.safeParse(typed);
    if (!email) throw new Error(`"${typed}" is not an email address such as name@example.com.`);
    await setEmail(context, account.id, email);
    return `${nameOf(account)} is now ${email}.`;
  });

/** Only a person at a terminal is asked. */
async function agrees(question: string): Promise<boolean> {
  if (!process.stdin.isTTY) return true;
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question(`${question} [y/N] `).finally(() => terminal.close());
  return /^y(es)?$/i.test(answer.trim());
}

const erase = (emailOrId: string, flags: DataFlag & { yes?: boolean }) =>
  withAccount(emailOrId, flags, async (context, account) => {
    const what = `${nameOf(account)}, a ${account.role} with ${account.looks} Looks`;
    if (!flags.yes && !(await agrees(`Delete ${what}, for good?`))) return 'Nothing was deleted.';
    await deleteAccount(context, account);
    return `Deleted ${what}.`;
  });

export function addAccountCommands(program: Command): void {
  addCommand(
    program,
    'reset-code <email>',
    'print a code that sets a new password, once, within a day',
  ).action(async (email: string, flags: DataFlag) => {
    console.log(await withExistingData(flags, context => issueResetCode(context, email)));
  });

  const accounts = program
    .command('accounts')
    .description('list, sign out, correct or delete accounts');
  addCommand(accounts, 'list', 'list every account with its Looks and storage').action(
    (flags: DataFlag) =>
      withExistingData(flags, async ({ db }) =>
        printTable(HEADINGS, (await listAccounts(db)).map(cellsOf)),
      ),
  );
  addCommand(accounts, 'sign-out <email-or-id>', 'end its sign-ins on every device').action(
    signOut,
  );
  addCommand(accounts, 'set-email <email-or-id> <new-email>', 'correct its address').action(
    correctEmail,
  );
  addCommand(accounts, 'delete <email-or-id>', 'erase it and all its data')
    .option('--yes', 'do not ask first')
    .action(erase);
}
