import { expect, test } from 'vitest';
import { looksStillOwed, SERVICE_STEPS, serviceAt, STEP_RULES } from './service-steps';

const stepsOpenTo = (role, status) =>
  SERVICE_STEPS.filter(step => STEP_RULES[step][role].includes(status));

const requested = {
  status: 'requested',
  createdAt: '2027-03-01T10:00:00.000Z',
  deliveredAt: null,
  endedAt: null,
};
const delivered = { ...requested, status: 'delivered', deliveredAt: '2027-04-01T10:00:00.000Z' };

test.each([
  ['requested', ['accept', 'decline'], ['decline']],
  ['accepted', ['start'], ['close']],
  ['in_progress', ['deliver'], ['close']],
  ['delivered', ['close'], ['close']],
  ['closed', [], []],
  ['declined', [], []],
])('from %s the stylist may take %j and the client %j', (status, stylist, client) => {
  expect(stepsOpenTo('stylist', status)).toEqual(stylist);
  expect(stepsOpenTo('client', status)).toEqual(client);
});

test.each([
  [requested, '2027-03-08T10:00:00.000Z', 'declined'],
  [delivered, '2027-05-01T10:00:00.000Z', 'closed'],
])('a $status service ends at its deadline and not before', (service, deadline, status) => {
  expect(serviceAt(service, new Date(Date.parse(deadline) - 1))).toBe(service);
  const ended = { ...service, status, endedAt: deadline };
  expect(serviceAt(service, new Date(deadline))).toEqual(ended);
  expect(serviceAt(service, new Date('2030-01-01'))).toEqual(ended);
});

test.each(['accepted', 'in_progress'])('a service that is %s has no deadline', status => {
  expect(serviceAt({ ...requested, status }, new Date('2030-01-01')).status).toBe(status);
});

test('Looks beyond the promise are not owed back', () => {
  expect(looksStillOwed({ looksPromised: 5, looksDelivered: 4 })).toBe(1);
  expect(looksStillOwed({ looksPromised: 5, looksDelivered: 6 })).toBe(0);
});
