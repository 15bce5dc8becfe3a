import fc from 'fast-check';
import { test } from 'vitest';
import { useServer } from '../../../server/test/support/use-server';
import { histories, playHistory } from './support/history';

const HISTORIES = Number(process.env.HISTORIES ?? 40);
const SEED = Number(process.env.SEED ?? 1);
const NO_TIMEOUT = 0;

const server = useServer();

// The seed fixes the steps. How the phones' calls interleave is left to chance, as it is in life.
test(
  `three devices end equal after ${HISTORIES} histories of writes, drops, repeats and kills`,
  () =>
    fc.assert(
      fc.asyncProperty(histories, steps => playHistory(server, steps)),
      { numRuns: HISTORIES, seed: SEED, endOnFailure: true },
    ),
  NO_TIMEOUT,
);
