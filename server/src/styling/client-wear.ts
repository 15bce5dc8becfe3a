import type { ClientWear, StylingService } from '@lookbook/core/api/services';
import { type CalendarDate, windowStart } from '@lookbook/core/dates';
import { seasonOf, seasonStart } from '@lookbook/core/insights/season';
import type { Look } from '@lookbook/core/records/look';
import { outcomesFor } from '@lookbook/core/stylists/outcomes';
import { compareText } from '@lookbook/core/text';
import type { Scope } from '../context';
import type { Db } from '../database/tables';
import { weatherTagsIn } from '../looks/queries';

const NEWS_DAYS = 30;
const NEWS_A_CLIENT = 3;

const dateOf = (time: string): CalendarDate => time.slice(0, 10);

function groupedBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return (key: string) => groups.get(key) ?? [];
}

const selectLooks = (db: Db) =>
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

async function byOwner(query: ReturnType<typeof selectLooks>) {
  const rows = await query.execute();
  const looks = rows.map(({ record, ...day }): Shown => ({ ...JSON.parse(record), ...day }));
  return groupedBy(looks, look => look.ownerId);
}

const latestLooks = (db: Db, ownerIds: string[]) =>
  byOwner(
    selectLooks(db).where('looks.id', 'in', ({ selectFrom }) =>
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
  const rows = await db
    .selectFrom('wears')
    .innerJoin('looks', 'looks.id', 'wears.lookId')
    .select(['wears.ownerId', 'tagIndex', ({ fn }) => fn.countAll().as('wears')])
    .where('wears.ownerId', 'in', ownerIds)
    .where('wornOn', '>=', seasonStart(today))
    .groupBy(['wears.ownerId', 'tagIndex'])
    .execute();
  const tallies = rows.map(row => ({ ...row, weatherTags: weatherTagsIn(row.tagIndex) }));
  const talliesOf = groupedBy(tallies, tally => tally.ownerId);
  return (ownerId: string) => seasonOf(talliesOf(ownerId), tally => Number(tally.wears));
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

/**
 * What clients wear, in three queries however many there are. Give one service for each, and only
 * of clients whose lookbooks this stylist may read.
 */
export async function wearByClient({ db, now }: Scope, stylistId: string, all: StylingService[]) {
  if (all.length === 0) return new Map<string, ClientWear>();
  const today = dateOf(now.toISOString());
  const ownerIds = all.map(service => service.clientId);
  const own = db.selectFrom('services').select('id').where('stylistId', '=', stylistId);
  const styledOf = await byOwner(selectLooks(db).where('serviceId', 'in', own));
  const latestOf = await latestLooks(db, ownerIds);

  const looksOf = ({ id, clientId }: StylingService) =>
    styledOf(clientId).filter(look => look.serviceId === id);
  // After the close there is no thread to follow up in.
  const unwornOf = (service: StylingService) =>
    looksOf(service)
      .filter(look => service.status !== 'closed' && look.wearCount === 0 && !look.archived)
      .map(look => ({ ...look, wears: [] }));
  const seasonFor = await seasonsOf(db, ownerIds, today);

  return new Map(
    all.map((service): [string, ClientWear] => {
      const { clientId } = service;
      const [latest] = latestOf(clientId);
      const fared = outcomesFor(stylistId, unwornOf(service), today, dateOf, seasonFor(clientId));
      const wear = {
        looksWorn: looksOf(service).filter(look => look.wearCount > 0).length,
        looksToFollowUp: fared.ignored.length,
        latestOutfit: latest ? outfitOf(latest) : null,
        news: newsIn(styledOf(clientId), today),
      };
      return [clientId, wear];
    }),
  );
}
