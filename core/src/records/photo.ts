import * as z from 'zod';
import { dateField, idField } from '../api/fields';
import { imageKeyField } from '../api/images';
import { OF_A_LOOK } from './look';
import { recordType } from './record-type';

/** One of a Look's photos, the cover included. The photo that a Look is made with has its id. */
export const photoSchema = z.object({
  id: idField,
  lookId: idField,
  imageKey: imageKeyField,
  takenOn: dateField.nullable(),
  fingerprint: z
    .string()
    .regex(/^[\w+/=-]{1,64}$/, 'A fingerprint is a hash of at most 64 characters.')
    .nullable()
    .describe('A hash of the file that it was made from, to know it when it is picked again.'),
});

export type LookPhoto = z.infer<typeof photoSchema>;

/** By its id, or by its image's key: all that a Look says of its cover. */
export const photoNamed = <Photo extends Pick<LookPhoto, 'id' | 'imageKey'>>(
  photos: readonly Photo[],
  name: string | undefined,
): Photo | undefined => photos.find(({ id, imageKey }) => id === name || imageKey === name);

export const PHOTO = recordType<LookPhoto, 'photos'>({
  name: 'photos',
  kind: 'photo',
  version: 1,
  schema: photoSchema,
  keyOf: photo => photo.id,
  parent: OF_A_LOOK,
});
