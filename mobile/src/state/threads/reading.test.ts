import { readingOf } from './reading';

const thread = ['them', 'me', 'them', 'me', 'them', 'me'].map((senderId, at) => ({
  senderId,
  sentAt: `t${at}`,
}));

test.each([
  ["only one's own later message", [5], { upTo: undefined, unseen: [2, 4] }],
  ['the first reply', [1, 2, 3], { upTo: 't2', unseen: [4] }],
  ['the last reply', [4], { upTo: 't5', unseen: [] }],
])('with %s on screen', (_, shown, reading) => {
  expect(readingOf(thread, 'me', 't1', at => shown.includes(at))).toEqual(reading);
});
