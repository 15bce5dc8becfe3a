import { resolve } from 'node:path';
import { type Command, InvalidArgumentError } from 'commander';
import { spellingsOf } from '../accounts/users';
import type { Context } from '../context';
import { closeContext, openContext } from '../open-context';
import { readSettings, wholeNumber } from '../settings';
import { openExistingStorage } from '../storage';

export interface DataFlag {
  data: string;
}

/** An empty value is usually a shell variable that was never set. */
export function filledFlag(text: string): string {
  if (!text.trim()) throw new InvalidArgumentError('It cannot be empty.');
  return text;
}

export const wholeNumberFlag = (lowest: number, highest: number) => (text: string) => {
  const { data, error } = wholeNumber(lowest, highest).safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues[0]?.message}.`);
  return data;
};

export const addCommand = (parent: Command, usage: string, description: string): Command =>
  parent
    .command(usage)
    .description(description)
    .option('--data <folder>', 'where the data is kept', filledFlag, './data');

export const settingsFor = ({ data }: DataFlag) => ({
  ...readSettings(process.env),
  dataDir: resolve(data),
});

export async function withExistingData<Result>(
  flags: DataFlag,
  work: (context: Context) => Promise<Result>,
) {
  const context = await openContext(settingsFor(flags), openExistingStorage);
  return work(context).finally(() => closeContext(context));
}

/** The one of these that the operator means by an email or an id. */
export function named<Person extends { id: string; email: string | null }>(
  people: Person[],
  emailOrId: string,
  kind: 'account' | 'stylist',
): Person {
  for (const wanted of spellingsOf(emailOrId)) {
    const person = people.find(({ id, email }) => id === wanted || email === wanted);
    if (person) return person;
  }
  throw new Error(`No ${kind} has the email or id ${emailOrId}. See "lookbook ${kind}s list".`);
}

/** Aborts when the operator asks the process to stop, so that it can tidy up first. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  // Not `once`: under npm a Ctrl-C arrives twice, from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop.abort(new Error('Stopped. Nothing was changed.')));
  }
  return stop.signal;
}
