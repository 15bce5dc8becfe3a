import { randomUUID } from 'node:crypto';
import { addDays, type CalendarDate } from '@lookbook/core/dates';
import type { Look } from '@lookbook/core/records/look';
import { type Person, succeeded } from '../server/test/support/caller';

const NOTES = { work: 'Board meeting', evening: 'Birthday dinner' } as const;
const DAYS_AWAY = [3, 4, 5];

/** Notes on two of the latest wears, and a short trip to pack for. */
export async function seedDays(client: Person, today: CalendarDate) {
  const looks: Look[] = succeeded(await client.get('/looks')).looks.reverse();
  for (const [occasion, note] of Object.entries(NOTES)) {
    const look = looks.find(each => each.occasionTags.some(tag => tag === occasion));
    if (look) succeeded(await client.patch(`/looks/${look.id}/wears/${look.lastWornAt}`, { note }));
  }
  const casual = looks.filter(look => look.occasionTags.includes('casual') && look.pieces.length);
  for (const [index, days] of DAYS_AWAY.entries()) {
    const plan = { id: randomUUID(), lookId: casual[index]?.id, date: addDays(today, days) };
    succeeded(await client.post('/plans', plan));
  }
}
