import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { useServer } from '../../../server/test/support/use-server';
import { playHistory } from './support/history';
import { histories } from './support/steps';

// Retries are steps of a history, and never a timer's.
vi.mock('#/api/backoff', () => ({
  backoffDelay: () => 3_600_000,
  PATIENCE_MS: 3_600_000,
  pause: async () => {},
}));

const HISTORIES = Number(process.env.HISTORIES ?? 30);
const SEED = Number(process.env.SEED ?? 1);
const NO_TIMEOUT = 0;

const server = useServer();
const run = { numRuns: HISTORIES, seed: SEED, endOnFailure: true };

test(
  `after each of ${HISTORIES} histories, three devices agree and hold what their users meant`,
  () =>
    fc.assert(
      fc.asyncProperty(histories, async steps => void (await playHistory(server, steps))),
      run,
    ),
  NO_TIMEOUT,
);

test('a seed replays the same run, call for call', async () => {
  const [steps] = fc.sample(histories, { seed: SEED, numRuns: 1 });
  expect(await playHistory(server, steps)).toEqual(await playHistory(server, steps));
});

test('the histories fail when an edit sends whole lists and the later arrival wins', async () => {
  const sendWholeLists = ({ replica, disk, user }, look, changes) =>
    replica.writer.write(user.id, () => ({
      added: [
        { type: 'editLook', lookId: look.id, editId: disk.newId(), changes, baseNotes: look.notes },
      ],
    }));
  const play = async steps => void (await playHistory(server, steps, sendWholeLists));
  const { errorInstance } = await fc.check(fc.asyncProperty(histories, play), run);
  expect(errorInstance.message).toMatch(/was lost|unasked|doubled piece|old name/);
});
