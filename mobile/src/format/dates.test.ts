import { addDays } from '@lookbook/core/dates';
import { formatDay, formatLastWorn } from './dates';

const TODAY = '2026-03-09';

test.each([
  [-1, 'Tomorrow'],
  [0, 'Today'],
  [1, 'Yesterday'],
  [13, '13 days ago'],
  [14, '2 weeks ago'],
  [60, '8 weeks ago'],
  [61, '2 months ago'],
  [90, '3 months ago'],
  [364, '11 months ago'],
  [365, '1 year ago'],
])('a wear %i days back reads "%s"', (days, label) => {
  expect(formatLastWorn(addDays(TODAY, -days), TODAY)).toBe(label);
});

test('no wear reads "Never worn"', () => expect(formatLastWorn(null, TODAY)).toBe('Never worn'));

test('a day of another year names that year', () => {
  expect(formatDay('2026-01-06', TODAY)).toBe('Tue, Jan 6');
  expect(formatDay('2024-09-22', TODAY)).toBe('Sep 22, 2024');
});
