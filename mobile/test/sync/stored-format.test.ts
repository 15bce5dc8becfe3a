import { piecesOf } from '@lookbook/core/insights/pieces';
import { dayNumber } from '@lookbook/core/wears/day-numbers';
import { expect, onTestFinished, test } from 'vitest';
import { Phone } from './support/phone';

// What format 1 looks like on a device. It must open whole in every later release, so this sample
// never changes: a new format adds a migration and a sample of its own.
const PREFIX = 'https-lookbook-example.owner';
const FORMAT_1 = {
  [`${PREFIX}.copy.owner`]: {
    format: '1',
    progress: '{"cursor":"c","epoch":"e","complete":true}',
    'looks.0':
      '[["saved","key","selfie",["work"],["cool"],["cosy"],["Paris"],["Scarf"],"Knot it",true,false,' +
      '"2026-01-01T08:00:00.000Z","2026-01-02T08:00:00.000Z","stylist","Sample Stylist","service"]]',
    'wears.0': '[["wear","saved","2026-01-03","2026-01-03T08:00:00.000Z"]]',
    'prices.0': '[{"name":"Scarf","priceCents":4990,"currency":"EUR"}]',
  },
  [`${PREFIX}.queue`]: {
    format: '1',
    a:
      '{"id":"a","position":1,"ownerId":"owner","type":"addLook","lookId":"new",' +
      '"createdAt":"2026-01-04T08:00:00.000Z","photo":{"file":"a.jpg"},"content":{"kind":"flatlay",' +
      '"occasionTags":["travel"],"weatherTags":[],"moodTags":[],"customTags":[],"pieces":[],' +
      '"notes":"","favourite":false,"archived":false}}',
    b:
      '{"id":"b","position":2,"ownerId":"owner","type":"addWear","lookId":"new","wearId":"w",' +
      '"wornOn":"2026-01-04","createdAt":"2026-01-04T08:00:00.001Z"}',
    c:
      '{"id":"c","position":3,"ownerId":"owner","type":"editLook","lookId":"new","editId":"x",' +
      '"changes":{"notes":"Pack flat"},"baseNotes":""}',
  },
};

test('a saved copy and queue in format 1 open whole', async () => {
  const user = { id: 'owner', role: 'client' };
  const phone = new Phone('https://lookbook.example', { user, token: '' });
  phone.network.offline = true;
  for (const [name, values] of Object.entries(FORMAT_1)) {
    phone.disk.stores.set(name, new Map(Object.entries(values)));
  }
  await phone.start();
  onTestFinished(() => phone.kill());

  expect(phone.look('saved')).toEqual({
    choices: expect.any(Number),
    wornDays: [dayNumber('2026-01-03')],
    id: 'saved',
    ownerId: 'owner',
    authorId: 'stylist',
    authorName: 'Sample Stylist',
    serviceId: 'service',
    photo: { ownerId: 'owner', imageKey: 'key' },
    photos: [
      {
        id: 'key',
        imageKey: 'key',
        photo: { ownerId: 'owner', imageKey: 'key' },
        takenOn: null,
        fingerprint: null,
      },
    ],
    kind: 'selfie',
    occasionTags: ['work'],
    weatherTags: ['cool'],
    moodTags: ['cosy'],
    customTags: ['Paris'],
    pieces: ['Scarf'],
    notes: 'Knot it',
    favourite: true,
    archived: false,
    restsUntil: null,
    createdAt: '2026-01-01T08:00:00.000Z',
    updatedAt: '2026-01-02T08:00:00.000Z',
    wears: [
      {
        id: 'wear',
        ownerId: 'owner',
        lookId: 'saved',
        wornOn: '2026-01-03',
        createdAt: '2026-01-03T08:00:00.000Z',
        note: '',
      },
    ],
    wearCount: 1,
    lastWornAt: '2026-01-03',
    syncState: 'saved',
  });
  expect(phone.look('new')).toMatchObject({
    photo: { file: 'a.jpg' },
    occasionTags: ['travel'],
    notes: 'Pack flat',
    lastWornAt: '2026-01-04',
    syncState: 'pending',
  });
  expect(phone.lookbook.prices.get('scarf')).toEqual({
    name: 'Scarf',
    priceCents: 4990,
    currency: 'EUR',
  });
});

test('a format 1 copy opens with two spellings that now fold alike as one priced piece', async () => {
  const user = { id: 'owner', role: 'client' };
  const phone = new Phone('https://lookbook.example', { user, token: '' });
  phone.network.offline = true;
  const name = `${PREFIX}.copy.owner`;
  const prices = ["Levi's", 'Levi’s'].map((name, at) => ({
    name,
    priceCents: at + 1,
    currency: 'EUR',
  }));
  const values = {
    ...FORMAT_1[name],
    'looks.0': FORMAT_1[name]['looks.0'].replace('"Scarf"', `"Levi's","Levi’s"`),
    'prices.0': JSON.stringify(prices),
  };
  phone.disk.stores.set(name, new Map(Object.entries(values)));
  await phone.start();
  onTestFinished(() => phone.kill());

  expect([...piecesOf(phone.lookbook.looks).values()]).toMatchObject([
    { key: "levi's", looks: [{ id: 'saved' }] },
  ]);
  expect([...phone.lookbook.prices]).toEqual([["levi's", prices[1]]]);
});
