import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { wearHistory } from '../wears/worn-look';
import { serviceResults } from './results';

const ago = days => addDays('2027-06-01', -days);
const look = (pieces, daysAgo, serviceId = null) => ({
  pieces,
  serviceId,
  createdAt: `${ago(10)}T12:00:00.000Z`,
  ...wearHistory(daysAgo.map(days => ({ wornOn: ago(days) }))),
});

const lookbook = [
  look(['Coat', 'Jeans', 'New belt', 'Scarf'], [0, -3], 'service'),
  look(['Skirt'], [], 'service'),
  look(['coat', 'Skirt'], [91]),
  look(['Scarf'], [90, 200]),
];
const habit = look(['Jeans'], [5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 120]);

test('counts worn Looks and wears, and only the owned pieces that lay unworn for 90 days', () => {
  expect(serviceResults('service', [...lookbook, habit])).toEqual({
    looks: 2,
    looksWorn: 1,
    wears: 2,
    piecesBack: ['Coat'],
  });
});

test('claims no piece for someone who logged too little meanwhile', () => {
  expect(serviceResults('service', lookbook).piecesBack).toEqual([]);
});
