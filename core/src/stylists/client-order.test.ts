import { expect, test } from 'vitest';
import { clientGroup, clientNeed, daysLeft, neediestFirst } from './client-order';

const onDay = day => `2027-03-0${day}T10:00:00.000Z`;

const client = (clientId, status, { day = 1, unreadThreads = 0, looksDelivered = 0 } = {}) => ({
  clientId,
  unreadThreads,
  lastActivityAt: onDay(day),
  service: { status, looksDelivered, looksPromised: 2, createdAt: onDay(day), deliveredAt: null },
});

test('those who need something come first, and the next request to lapse before all', () => {
  const clients = [
    client('closed with a last word', 'closed', { day: 9, unreadThreads: 1 }),
    client('delivered', 'delivered'),
    client('quiet', 'in_progress'),
    client('lively', 'in_progress', { day: 5, looksDelivered: 1 }),
    client('accepted', 'accepted'),
    client('complete', 'in_progress', { looksDelivered: 2 }),
    client('has a question', 'delivered', { unreadThreads: 1 }),
    client('new request', 'requested', { day: 6 }),
    client('old request', 'requested', { day: 2 }),
  ];
  expect(
    clients.sort(neediestFirst).map(each => [each.clientId, clientNeed(each), clientGroup(each)]),
  ).toEqual([
    ['old request', 'answer', 'waiting'],
    ['new request', 'answer', 'waiting'],
    ['has a question', 'reply', 'waiting'],
    ['complete', 'deliver', 'waiting'],
    ['accepted', 'start', 'waiting'],
    ['lively', 'looks', 'styling'],
    ['quiet', 'looks', 'styling'],
    ['delivered', null, 'finished'],
    ['closed with a last word', null, 'finished'],
  ]);
});

test.each([
  ['2027-03-01T09:59:58Z', 7],
  ['2027-03-01T10:00:01Z', 7],
  ['2027-03-02T10:00:00Z', 6],
  ['2027-03-08T09:59:00Z', 1],
  ['2027-03-08T10:00:05Z', 1],
])('at %s a request of 1 March, 10:00 has %i days left', (now, days) => {
  expect(daysLeft(client('any', 'requested').service, new Date(now))).toBe(days);
});

test('work in progress has no countdown', () => {
  expect(daysLeft(client('any', 'in_progress').service, new Date())).toBeNull();
});
