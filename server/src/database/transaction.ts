import type { Nudge } from '@lookbook/core/api/socket';
import type { Context, Scope } from '../context';
import type { BusEvent } from '../events/bus';

type Effect = (context: Context) => Promise<void>;

/** An open transaction. Use only its `db`: on SQLite the outer handle would wait for ever. */
export interface Write extends Scope {
  /** The write stands even if the effect fails, so a job must be able to make up for it. */
  afterCommit(effect: Effect): void;
}

export async function transact<Result>(
  context: Context,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const effects: Effect[] = [];
  const result = await context.db
    .transaction()
    .execute(db => work({ db, now: context.now(), afterCommit: effect => effects.push(effect) }));
  for (const effect of effects) {
    await effect(context).catch((error: unknown) => context.log.error(error));
  }
  return result;
}

export const publish = (write: Write, event: BusEvent): void =>
  write.afterCommit(({ events }) => events.publish(event));

export function nudge(write: Write, userIds: string[], ...nudges: Nudge[]): void {
  for (const each of nudges) publish(write, { type: 'nudge', userIds, nudge: each });
}
