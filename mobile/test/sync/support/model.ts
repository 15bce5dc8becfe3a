// What must and must not be there at the end, from what each user saw and meant. It knows nothing
// of how the app gets there. An intent `holds` once the app has said that it is stored, unless the
// user was later asked about it and gave it up.
import { allTags } from '@lookbook/core/looks/tags';
import { expect } from 'vitest';
import { DAYS, TAGS } from './steps';

/** Whether two things are joined by a chain of these pairs. */
function joinedBy(pairs) {
  const parents = new Map();
  const root = item => (parents.has(item) ? root(parents.get(item)) : item);
  for (const [a, b] of pairs) if (root(a) !== root(b)) parents.set(root(a), root(b));
  return (a, b) => root(a) === root(b);
}

/** `first` was on the server before `second` was meant, or both were meant of one Look on one phone. */
const precedes = (first, second) =>
  first.step < second.step &&
  (first.settledAt < second.step ||
    (first.phone === second.phone &&
      first.lookId === second.lookId &&
      first.piece === second.piece));

const holding = intents => intents.filter(intent => intent.holds);

/** Something stands if a user meant it after every act that could take it away. */
const mustStand = (makers, takers) =>
  holding(makers).some(maker => takers.every(taker => precedes(taker, maker)));

const mustBeGone = (makers, takers) =>
  makers.every(maker => holding(takers).some(taker => precedes(maker, taker)));

/** The last of them, if every other one came before it. */
const decisive = intents =>
  intents.at(-1)?.holds &&
  intents.slice(0, -1).every(each => precedes(each, intents.at(-1))) &&
  intents.at(-1);

export function expectIntentsMet(intents, { looks, prices, messages, homeOf }) {
  const of = (...kinds) =>
    intents.filter(intent => kinds.some(kind => intent.kinds.includes(kind)));
  const related = joinedBy(of('merge').map(({ lookId, otherId }) => [lookId, otherId]));
  const alike = joinedBy(of('rename', 'mergePieces').map(({ piece, to }) => [piece, to]));
  const same = joinedBy(holding(of('rename')).map(({ piece, to }) => [piece, to]));
  const near = (lookId, ...kinds) => of(...kinds).filter(intent => related(intent.lookId, lookId));
  const lookAt = id => looks.find(look => look.id === homeOf(id));

  // Looks
  for (const { lookId } of holding(of('addLook'))) {
    expect(related(lookId, homeOf(lookId)), 'merged unasked').toBe(true);
    if (near(lookId, 'deleteLook').length === 0) expect(lookAt(lookId), 'a new Look').toBeDefined();
  }
  for (const { lookId } of holding(of('deleteLook'))) {
    expect(
      looks.map(look => look.id),
      'a deleted Look',
    ).not.toContain(lookId);
  }
  for (const { lookId, otherId } of holding(of('merge'))) {
    if (lookAt(lookId) && lookAt(otherId)) expect(homeOf(lookId), 'a merge').toBe(homeOf(otherId));
  }

  for (const look of looks) {
    const here = (...kinds) => of(...kinds).filter(intent => homeOf(intent.lookId) === look.id);
    const isMerged = near(look.id, 'merge').length > 0;
    // A Look that was split off starts with tags and a wear that nobody gave it by name.
    const family = [
      look.id,
      ...near(look.id, 'merge').flatMap(each => [each.lookId, each.otherId]),
    ];
    const isTraced = family.every(id => of('addLook').some(({ lookId }) => lookId === id));
    const check = (label, isThere, makers, takers) => {
      if (mustStand(makers, takers)) expect(isThere, `${label} was lost`).toBe(true);
      const isRefuted = isMerged ? makers.length === 0 : mustBeGone(makers, takers);
      if (isTraced && isRefuted) expect(isThere, `${label} is there unasked`).toBe(false);
    };

    for (const tag of TAGS) {
      const naming = kind => here(kind).filter(intent => intent.tag === tag);
      check(`tag ${tag}`, allTags(look).includes(tag), naming('addTag'), naming('removeTag'));
    }
    for (const piece of [...look.pieces, ...here('addPiece').map(intent => intent.piece)]) {
      const naming = kind => here(kind).filter(intent => alike(intent.piece, piece));
      const isThere = look.pieces.some(name => alike(name, piece));
      const isOnePiece = !of('mergePieces').some(intent => alike(intent.piece, piece));
      if (isOnePiece || naming('removePiece').length === 0) {
        check(piece, isThere, naming('addPiece'), naming('removePiece'));
      }
    }
    for (const day of DAYS) {
      const isThere = look.wears.some(wear => wear.wornOn === day);
      const logs = here('wear').filter(intent => intent.day === day);
      const removals = here('removeWear', 'split').filter(intent => intent.day === day);
      const undos = log => of('undoWear').filter(undo => undo.of === log);
      // A split takes the wear from whichever Look has the photo by then.
      const takers = [...removals, ...of('split').filter(intent => intent.day === day)];
      const kept = logs.filter(log => undos(log).length === 0);
      if (mustStand(kept, takers)) expect(isThere, `the wear on ${day} was lost`).toBe(true);
      const isTakenBack = log =>
        holding([...undos(log), ...removals.filter(({ saw }) => saw && saw === log.wearId)])
          .length > 0;
      if (isTraced && logs.every(isTakenBack)) expect(isThere, `a wear on ${day}`).toBe(false);
    }
    const favourite = !isMerged && decisive(here('favourite'));
    if (favourite) expect(look.favourite, 'favourite').toBe(favourite.value);
    for (const { line } of holding(here('notes'))) {
      expect(
        look.notes.split('\n').filter(each => each === line),
        'notes',
      ).toEqual([line]);
    }
  }

  // Pieces
  const names = [...new Set([...looks.flatMap(look => look.pieces), ...prices.keys()])];
  for (const name of names) {
    expect(
      names.filter(other => same(name, other)),
      'a doubled piece',
    ).toEqual([name]);
    expect(
      holding(of('rename')).map(({ piece }) => piece),
      'an old name',
    ).not.toContain(name);
  }
  for (const { piece } of holding(of('price'))) {
    const given = of('price').filter(intent => alike(intent.piece, piece));
    const kept = names
      .filter(name => alike(name, piece))
      .flatMap(name => prices.get(name)?.priceCents ?? []);
    expect(kept, 'a price').not.toEqual([]);
    for (const price of kept) expect(given.map(({ value }) => value)).toContain(price);
    const last = !of('mergePieces').some(intent => alike(intent.piece, piece)) && decisive(given);
    if (last) expect(kept, 'the last price').toEqual([last.value]);
  }

  // Photos: one is deleted only by someone who saw it.
  const photos = looks.flatMap(look => look.photos.map(photo => photo.fingerprint));
  expect(photos).toEqual([...new Set(photos)]);
  for (const { photo, lookId, phone, step } of holding(of('addPhoto'))) {
    const takers = of('removePhoto', 'replacePhoto', 'deleteLook').filter(({ saw }) =>
      saw.includes(photo),
    );
    // One that is parked because its Look has gone is given up with the user's own deletion of it.
    const isGivenUp = of('deleteLook').some(
      each => each.phone === phone && each.lookId === lookId && each.step > step,
    );
    if (takers.length === 0 && !isGivenUp) expect(photos, 'a photo was lost').toContain(photo);
  }
  for (const { saw } of holding(of('removePhoto'))) expect(photos).not.toContain(saw[0]);

  // Messages: each once, and one phone's in the order written.
  const texts = messages.map(message => message.text);
  expect(texts).toEqual([...new Set(texts)]);
  const sent = holding(of('message')).filter(
    ({ lookId }) => near(lookId, 'deleteLook').length === 0,
  );
  for (const message of sent) {
    expect(texts, 'a message was lost').toContain(message.text);
    for (const earlier of sent.filter(
      each => precedes(each, message) && homeOf(each.lookId) === homeOf(message.lookId),
    )) {
      expect(texts.indexOf(earlier.text), 'order').toBeLessThan(texts.indexOf(message.text));
    }
  }
}
