import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeMessages } from './merge-messages';

const message = (id: string, second: number) => ({
  id,
  threadId: 'thread',
  senderId: 'sender',
  text: id,
  imageKey: null,
  sentAt: `2026-03-01T10:00:0${second}.000Z`,
});

const THREAD = [
  message('z', 0),
  message('a', 1),
  message('b', 1),
  message('c', 1),
  message('d', 2),
];

test('overlapping batches in any order give each message once, also when times are equal', () => {
  const batches = fc.array(fc.shuffledSubarray(THREAD), { maxLength: 5 });
  fc.assert(
    fc.property(batches, arrived => {
      const expected = THREAD.filter(each => arrived.flat().includes(each));
      expect(arrived.reduce((known, batch) => mergeMessages(known, batch), [])).toEqual(expected);
    }),
    { seed: 7 },
  );
});
