// Version 0.1 kept drafts of Looks in rows of another shape, and forms among the preferences.
import * as z from 'zod';
import { type AccountSpace, OLDER_FORM_PREFIX } from '#/device/storage/account-space';
import { removeAll } from '#/device/storage/stored-format';
import { type Draft, draftPhotoSchema, parseDraft } from './draft';
import { parseRows, type Rows } from './draft-storage';

const headSchema = z.looseObject({
  id: z.string(),
  type: z.string(),
  lookIds: z.array(z.string()),
});
const lookSchema = draftPhotoSchema.extend({ own: z.unknown() });

export const olderLookDrafts = (rows: Rows): Draft[] =>
  Object.values(rows).flatMap(row => {
    const head = headSchema.safeParse(row).data;
    if (!head) return [];
    const looks = head.lookIds.flatMap(id => lookSchema.safeParse(rows[`look.${id}`]).data ?? []);
    const own = Object.fromEntries(looks.map(look => [look.id, look.own]));
    const value = { start: head.start, fields: head.fields, own, kindIsChosen: true };
    const ofLook = head.type === 'edit' && { lookId: head.id, lookWasSeen: true };
    const photos = looks.map(look => draftPhotoSchema.parse(look));
    return parseDraft({ ...head, ...ofLook, kind: head.type, value }, photos) ?? [];
  });

/** The forms as drafts. Call `erase` once those are stored. */
export async function readOlderForms(space: AccountSpace) {
  const { preferences, userId } = space;
  const keys = (await preferences.getAllKeys()).filter(key => key.startsWith(OLDER_FORM_PREFIX));
  const rows = keys.length > 0 ? parseRows(await preferences.getMany(keys)) : {};
  const form = (name: string) => rows[OLDER_FORM_PREFIX + name];
  // They named no lookbook. A message's is put right when its Look is found.
  const about = { ownerId: userId, startedAt: 0 };

  const drafts = ['quiz', 'profile'].map(kind =>
    parseDraft({ ...about, kind, id: kind, value: form(kind) }, []),
  );
  const attachments: string[] = [];
  for (const lookId of new Set(keys.flatMap(key => key.split('.')[2] ?? []))) {
    const file = z.string().safeParse(form(`attachment.${lookId}`)).data;
    const uri = file && (await space.messagePhotos.uri(file));
    if (uri) {
      await space.draftPhotos.keep(file, uri);
      attachments.push(file);
    }
    const value = form(`message.${lookId}`) ?? '';
    const message = { ...about, kind: 'message', id: lookId, lookId, value };
    drafts.push(parseDraft(message, uri ? [{ id: file, file }] : []));
  }

  return {
    drafts: drafts.filter(draft => draft !== undefined),
    async erase() {
      await removeAll(preferences, keys);
      for (const file of attachments) await space.messagePhotos.remove(file);
    },
  };
}
