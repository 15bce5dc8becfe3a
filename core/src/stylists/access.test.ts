import { expect, test } from 'vitest';
import { accessEndsAt, accessLevel, allows, clientHasAdopted, stylistMayEdit } from './access';

const START = '2027-04-01T00:00:00.000Z';
const service = status => ({ status, createdAt: START, deliveredAt: START, endedAt: START });
const afterDays = days => new Date(Date.parse(START) + days * 86_400_000);

test.each([
  ['requested', 6.99, 'introduce'],
  ['requested', 7, 'none'],
  ['declined', 0, 'none'],
  ['accepted', 400, 'discuss'],
  ['in_progress', 400, 'style'],
  ['delivered', 29.99, 'discuss'],
  ['delivered', 30, 'read'],
  ['delivered', 59.99, 'read'],
  ['delivered', 60, 'none'],
  ['closed', 29.99, 'read'],
  ['closed', 30, 'none'],
])('%s, %d days on, gives the level %s', (status, days, level) => {
  expect(accessLevel(service(status), afterDays(days))).toBe(level);
});

test('the end of access is known from delivery onwards', () => {
  expect(accessEndsAt(service('in_progress'))).toBeNull();
  expect(accessEndsAt(service('delivered'))).toBe('2027-05-31T00:00:00.000Z');
  expect(accessEndsAt(service('closed'))).toBe('2027-05-01T00:00:00.000Z');
});

test('a level includes those before it', () => {
  expect(allows('style', 'read')).toBe(true);
  expect(allows('read', 'discuss')).toBe(false);
  expect(allows('introduce', 'read')).toBe(false);
});

test('a stylist edits only the Looks of the service in progress', () => {
  const current = { id: 'this', status: 'in_progress' };
  expect(stylistMayEdit({ serviceId: 'this' }, current)).toBe(true);
  expect(stylistMayEdit({ serviceId: 'earlier' }, current)).toBe(false);
  expect(stylistMayEdit({ serviceId: null }, current)).toBe(false);
  expect(stylistMayEdit({ serviceId: 'this' }, { ...current, status: 'delivered' })).toBe(false);
});

test('a wear or a heart makes a Look the client’s', () => {
  expect(clientHasAdopted({ wearCount: 0, favourite: false })).toBe(false);
  expect(clientHasAdopted({ wearCount: 1, favourite: false })).toBe(true);
  expect(clientHasAdopted({ wearCount: 0, favourite: true })).toBe(true);
});
