import type { ClientWear, StylingService } from '@lookbook/core/api/services';
import { type CalendarDate, windowStart } from '@lookbook/core/dates';
import { seasonOf, seasonStart } from '@lookbook/core/insights/season';
import { asOn } from '@lookbook/core/looks/resting';
import type { Look } from '@lookbook/core/records/look';
import { outcomesFor } from '@lookbook/core/stylists/outcomes';
import { compareText } from '@lookbook/core/text';
import { wornLook } from '@lookbook/core/wears/worn-look';
import type { Scope } from '../context';
import type { Db } from '../database/tables';
import { groupedBy } from '../lists';
import { weatherTagsIn } from '../looks/queries';

const NEWS_DAYS = 30;
const NEWS_A_CLIENT = 3;

const dateOf = (time: string): CalendarDate => time.slice(0, 10);

const selectShown = (db: Db) =>
  db
    .selectFrom('looks')
    .select('record')
    .select(({ selectFrom }) =>
      selectFrom('photos')
        .select('photos.imageKey')
        .whereRef('photos.lookId', '=', 'looks.id')
        .whereRef('photos.takenOn', '=', 'looks.lastWornAt')
        .orderBy('photos.position')
        .limit(1)
        .as('dayImageKey'),
    );

type Shown = Look & { dayImageKey: string | null };

async function byOwner(query: ReturnType<typeof selectShown>) {
  const rows = await query.execute();
  const looks = rows.map(({ record, ...day }): Shown => ({ ...JSON.parse(record), ...day }));
  return groupedBy(looks, look => look.ownerId);
}

const latestLooks = (db: Db, ownerIds: string[]) =>
  byOwner(
    selectShown(db).where('looks.id', 'in', ({ selectFrom }) =>
      selectFrom('lookbooks')
        .where('lookbooks.ownerId', 'in', ownerIds)
        .select(({ selectFrom }) =>
          selectFrom('looks as latest')
            .select('latest.id')
            .whereRef('latest.ownerId', '=', 'lookbooks.ownerId')
            .where('latest.lastWornAt', '>', '')
            .orderBy('latest.lastWornAt', 'desc')
            .orderBy('latest.createdAt', 'desc')
            .limit(1)
            .as('id'),
        )
        .$castTo<{ id: string }>(),
    ),
  );

/** What is in season for each, from tallies: reading every Look worn lately would take long. */
async function seasonsOf(db: Db, ownerIds: string[], today: CalendarDate) {
  if (ownerIds.length === 0) return new Map<string, never>();
  const rows = await db
    .selectFrom('wears')
    .innerJoin('looks', 'looks.id', 'wears.lookId')
    .select(['wears.ownerId', 'tagIndex', ({ fn }) => fn.countAll().as('wears')])
    .where('wears.ownerId', 'in', ownerIds)
    .where('wornOn', '>=', seasonStart(today))
    .groupBy(['wears.ownerId', 'tagIndex'])
    .execute();
  const tallies = rows.map(row => ({ ...row, weatherTags: weatherTagsIn(row.tagIndex) }));
  const byClient = [...groupedBy(tallies, tally => tally.ownerId)];
  return new Map(byClient.map(([id, own]) => [id, seasonOf(own, tally => Number(tally.wears))]));
}

const outfitOf = (look: Shown) => ({
  lookId: look.id,
  wornOn: look.lastWornAt,
  loved: look.favourite,
  imageKey: look.dayImageKey ?? look.imageKey,
});

/** A Look does not record when it was loved, so its last change stands for that. */
function newsIn(looks: Shown[], today: CalendarDate): ClientWear['news'] {
  const start = windowStart(today, NEWS_DAYS);
  return looks
    .map(look => {
      const lovedOn = look.favourite ? dateOf(look.updatedAt) : '';
      const wornOn = look.lastWornAt ?? '';
      return { ...outfitOf(look), on: wornOn >= start ? wornOn : lovedOn };
    })
    .filter(({ on }) => on >= start)
    .sort((a, b) => compareText(b.on, a.on) || compareText(a.lookId, b.lookId))
    .slice(0, NEWS_A_CLIENT);
}

/** The service's Looks that wait to be worn, whatever the season. */
function overdueIn(service: StylingService, looks: Shown[], today: CalendarDate): Shown[] {
  // After the close there is no thread to follow up in.
  if (service.status === 'closed') return [];
  const unworn = looks
    .filter(look => look.wearCount === 0 && !asOn(look, today).archived)
    .map(look => wornLook(look, []));
  const { ignored } = outcomesFor(service.stylistId, unworn, today, dateOf, () => true);
  return ignored.map(({ look }) => look);
}

/**
 * What clients wear, in three queries however many there are. Give one service for each, and only
 * of clients whose lookbooks this stylist may read.
 */
export async function wearByClient({ db, now }: Scope, stylistId: string, all: StylingService[]) {
  if (all.length === 0) return new Map<string, ClientWear>();
  const today = dateOf(now.toISOString());
  const ownerIds = all.map(service => service.clientId);
  const services = db
    .selectFrom('services')
    .select('id')
    .where('stylistId', '=', stylistId)
    .where('clientId', 'in', ownerIds);
  const styledOf = await byOwner(selectShown(db).where('serviceId', 'in', services));
  const latestOf = await latestLooks(db, ownerIds);

  const clients = all.map(service => {
    const styled = styledOf.get(service.clientId) ?? [];
    const ofService = styled.filter(look => look.serviceId === service.id);
    const overdue = overdueIn(service, ofService, today);
    return { id: service.clientId, styled, ofService, overdue };
  });
  // A season takes a month of wears to tell, so it is worked out only where it decides something.
  const inDoubt = clients.filter(({ overdue }) =>
    overdue.some(look => look.weatherTags.length > 0),
  );
  const seasons = await seasonsOf(
    db,
    inDoubt.map(client => client.id),
    today,
  );

  return new Map(
    clients.map(({ id, styled, ofService, overdue }): [string, ClientWear] => {
      const [latest] = latestOf.get(id) ?? [];
      const wear = {
        looksWorn: ofService.filter(look => look.wearCount > 0).length,
        looksToFollowUp: overdue.filter(look => seasons.get(id)?.(look) ?? true).length,
        latestOutfit: latest ? outfitOf(latest) : null,
        news: newsIn(styled, today),
      };
      return [id, wear];
    }),
  );
}
