import { expect, test } from 'vitest';
import { keepBothNotes } from './merge';

test.each([
  ['Roll up.', 'Roll up. Add a belt', 'Roll up. Red shoes', 'Roll up. Add a belt\n\nRed shoes'],
  ['Roll up', 'Roll up\nBelt', 'Roll up\nShoes', 'Roll up\nBelt\n\nShoes'],
  ['One\nTwo', 'One\nThree', 'Four\nOne', 'One\nThree\n\nFour'],
  ['tuck', 'tucked', 'tucking', 'tucked\n\ntucking'],
  ['', 'Theirs', 'Mine', 'Theirs\n\nMine'],
])('keeping both edits of %j repeats nothing', (base, theirs, mine, both) => {
  expect(keepBothNotes(theirs, mine, base)).toBe(both);
});
