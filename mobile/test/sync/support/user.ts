import { compareLooks } from '@lookbook/core/looks/order';
import { allTags, tagsFromNames } from '@lookbook/core/looks/tags';

const chosen = (items, index) => items[index % items.length];
const toggled = (names, name) =>
  names.includes(name) ? names.filter(each => each !== name) : [...names, name];

/**
 * What a person does on a phone. Each act tells `mean` what they saw and meant, and then does it.
 * Every photo, note, message, price and name is a fresh `token`, so each can be traced to its act.
 */
export function actsOn(
  phone,
  { look: lookIndex, pick, ...given },
  { mean, token, edit, stylistId },
) {
  const { editor, user } = phone;
  const looks = [...phone.lookbook.looks].sort(compareLooks.newest).reverse();
  const look = chosen(looks, lookIndex);
  const names = [...new Set(looks.flatMap(each => each.pieces))].sort();
  const name = chosen(names, pick);

  const anywhere = {
    addLook() {
      const pieces = [name ?? token('piece')];
      const draft = { ...phone.draft({ pieces }), fingerprint: token('photo') };
      const facts = { lookId: draft.id, photo: draft.fingerprint, piece: pieces[0] };
      return mean({ kinds: ['addLook', 'addPhoto', 'addPiece'], ...facts }, () =>
        editor.addLooks(user.id, [draft]),
      );
    },
    undoWear() {
      const { lookId, day, intent, life } = phone.lastWear ?? {};
      if (life !== phone.life) return undefined;
      phone.lastWear = undefined;
      return mean({ kinds: ['undoWear'], of: intent }, () => editor.undoWear(lookId, day));
    },
    rename: (to = token('piece'), kind = 'rename') =>
      name &&
      to !== name &&
      mean({ kinds: [kind], piece: name, to }, () => editor.editPiece(name, { name: to })),
    mergePieces: () => name && anywhere.rename(chosen(names, pick + 1), 'mergePieces'),
    price(priceCents = Number(token(''))) {
      const change = () => editor.editPiece(name, { priceCents, currency: 'EUR' });
      return name && mean({ kinds: ['price'], piece: name, value: priceCents }, change);
    },
  };
  if (!look) return anywhere;

  const lookId = look.id;
  const about = (kind, facts, act) => mean({ kinds: [kind].flat(), lookId, ...facts }, act);
  const photo = chosen(look.photos, pick);
  const wear = look.wears.find(each => each.wornOn === given.day);
  const withPiece = piece =>
    about(look.pieces.includes(piece) ? 'removePiece' : 'addPiece', { piece }, () =>
      edit(phone, look, { pieces: toggled(look.pieces, piece) }),
    );

  return {
    ...anywhere,
    async wear({ day } = given) {
      if (wear) return;
      const intent = await about('wear', { day }, () => editor.logWear(lookId, day));
      phone.lastWear = { lookId, day, intent, life: phone.life };
    },
    removeWear: () =>
      wear &&
      about('removeWear', { day: wear.wornOn, saw: wear.id }, () =>
        editor.removeWear(lookId, wear.wornOn),
      ),
    toggleTag: ({ tag } = given) =>
      about(allTags(look).includes(tag) ? 'removeTag' : 'addTag', { tag }, () =>
        edit(phone, look, tagsFromNames(toggled(allTags(look), tag))),
      ),
    addNewPiece: () => look.pieces.length < 3 && withPiece(token('piece')),
    togglePiece: () => name && withPiece(name),
    toggleFavourite: () =>
      about('favourite', { value: !look.favourite }, () =>
        edit(phone, look, { favourite: !look.favourite }),
      ),
    typeNotes: (line = token('note')) =>
      about('notes', { line }, () => edit(phone, look, { notes: `${look.notes}\n${line}` })),
    replaceCover: (fingerprint = token('photo')) =>
      about(
        ['addPhoto', 'replacePhoto'],
        { photo: fingerprint, saw: [look.photos[0].fingerprint] },
        () => phone.replaceCover(lookId, { fingerprint }),
      ),
    addPhoto: (fingerprint = token('photo')) =>
      about('addPhoto', { photo: fingerprint }, () =>
        phone.addPhoto(lookId, { fingerprint, takenOn: given.day }),
      ),
    removePhoto: () =>
      look.photos.length > 1 &&
      about('removePhoto', { saw: [photo.fingerprint] }, async () =>
        (await editor.removePhoto(user.id, lookId, photo.id)).release(),
      ),
    splitPhoto: () =>
      look.photos.length > 1 &&
      about('split', { day: photo.takenOn }, () => editor.splitPhoto(lookId, photo.id)),
    async merge(other = chosen(looks, lookIndex + 1)) {
      if (other === look) return;
      const intent = await about('merge', { otherId: other.id }, async () => {
        const merge = await editor.mergeLooks([{ lookIds: [lookId, other.id] }]);
        await (given.isUndone ? merge.undo() : merge.release());
      });
      if (given.isUndone) intent.kinds = [];
    },
    message(text = token('message')) {
      const photoUri = given.hasPhoto ? phone.draft().photoUri : undefined;
      return about('message', { text }, () =>
        editor.sendMessage(user.id, { lookId, stylistId, text, photoUri }),
      );
    },
    deleteLook: () =>
      about('deleteLook', { saw: look.photos.map(each => each.fingerprint) }, () =>
        phone.deleteLook(lookId),
      ),
  };
}
