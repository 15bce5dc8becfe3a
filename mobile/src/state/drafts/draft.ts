import { dateField } from '@lookbook/core/api/fields';
import { quizAnswersField } from '@lookbook/core/api/stylists';
import * as z from 'zod';
import { PHOTO_PROBLEMS } from '#/device/photos/photo-error';
import { newId } from '#/device/system/ids';
import type { PickedPhoto } from '#/device/types';
import { boardDraftSchema } from '#/state/boards/board-draft';
import { isChanged, lookFormSchema } from './fields';

/** What each kind of draft holds. A new kind is a line here and one in `KINDS`. */
const VALUES = {
  new: lookFormSchema,
  edit: lookFormSchema,
  import: lookFormSchema,
  board: boardDraftSchema,
  /** `base` is the text that the typing started from. */
  notes: z.object({ text: z.string(), base: z.string() }),
  message: z.string(),
  request: z.string(),
  quiz: z.object({ step: z.int().min(0), answers: quizAnswersField }),
  profile: z.object({ bio: z.string(), specialties: z.string() }),
};

export type DraftKind = keyof typeof VALUES;
export type DraftValues = { [Kind in DraftKind]: z.infer<(typeof VALUES)[Kind]> };

interface KindRules<Value> {
  /** Whether it would be a loss even without a usable photo. */
  holdsWork: (value: Value, photos: readonly DraftPhoto[]) => boolean;
  /** It is the stylist's own work and shows nothing of the client's, so it stays when access ends. */
  outlivesAccess?: boolean;
}

const KINDS: { [Kind in DraftKind]: KindRules<DraftValues[Kind]> } = {
  new: { holdsWork: isChanged, outlivesAccess: true },
  edit: { holdsWork: isChanged },
  import: {
    holdsWork: ({ saving, isRemainder }, photos) =>
      !!saving || (!!isRemainder && photos.length > 0),
    outlivesAccess: true,
  },
  board: { holdsWork: ({ items }) => items.length > 0 },
  notes: { holdsWork: ({ text, base }) => text !== base },
  message: { holdsWork: text => text.trim() !== '' },
  request: { holdsWork: text => text.trim() !== '' },
  quiz: { holdsWork: ({ answers }) => Object.keys(answers).length > 0 },
  profile: { holdsWork: () => true },
};

const sourceSchema = z.object({
  takenOn: dateField.optional(),
  /** A hash of the file that was picked. */
  fingerprint: z.string().optional(),
});

const originalFile = () => `${newId()}.original`;

/** A picked photo on its way to being prepared. */
const originalSchema = sourceSchema.extend({
  uri: z.string(),
  name: z.string(),
  size: z.object({ width: z.number(), height: z.number() }).optional(),
  /** Its name in the drafts folder, given before it is moved there so that no kill loses it. */
  file: z.string().default(originalFile),
  next: z.enum(['keep', 'read', 'convert']).default('keep'),
});

export const draftPhotoSchema = sourceSchema.extend({
  /** Of a new Look's photo, also the Look's id, so that saving twice after a crash adds nothing. */
  id: z.string(),
  /** The prepared photo in the drafts folder. It stays until a replacement is ready. */
  file: z.string().optional(),
  picked: originalSchema.optional(),
  /** The name of the last file that was picked. */
  name: z.string().optional(),
  /** Why the last photo could not be used. */
  problem: z.enum([...PHOTO_PROBLEMS, 'storage', 'interrupted']).optional(),
  /** The camera is open. Found at start-up, it means that the system ended the app meanwhile. */
  atCamera: z.boolean().optional(),
});

export type Original = z.infer<typeof originalSchema>;
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export interface DraftRef<Kind extends DraftKind = DraftKind> {
  kind: Kind;
  /** Unique within its kind. */
  id: string;
}

/** Work that has been begun and not saved or sent. */
export interface Draft<Kind extends DraftKind = DraftKind> extends DraftRef<Kind> {
  /** The lookbook that it belongs to. A client's draft leaves when the stylist's access ends. */
  ownerId: string;
  /** The Look that it belongs to, which takes the draft along when it is deleted. */
  lookId?: string;
  /** The device has had that Look, so its absence means deleted rather than not yet fetched. */
  lookWasSeen?: boolean;
  /** One of that Look's photos, by which it is found again after a merge. */
  lookPhotoId?: string;
  /** Its photo was drawn from the lookbook's own, so it shows the client's clothes. */
  fromBoard?: boolean;
  startedAt: number;
  value: DraftValues[Kind];
  /** In the order picked. */
  photos: readonly DraftPhoto[];
}

const headSchema = z.object({
  kind: z.enum(Object.keys(VALUES) as DraftKind[]),
  id: z.string(),
  ownerId: z.string(),
  lookId: z.string().optional(),
  lookWasSeen: z.boolean().optional(),
  lookPhotoId: z.string().optional(),
  fromBoard: z.boolean().optional(),
  startedAt: z.number(),
  value: z.unknown(),
});

/** Undefined unless it is a whole draft of a known kind. */
export function parseDraft(stored: unknown, photos: readonly DraftPhoto[]): Draft | undefined {
  const head = headSchema.safeParse(stored).data;
  const value = head && VALUES[head.kind].safeParse(head.value).data;
  return head && value !== undefined ? { ...head, value, photos } : undefined;
}

/** The change that gives a draft's photo a new file. */
export const withPicked = (picked: PickedPhoto): Partial<DraftPhoto> => ({
  picked: { ...picked, file: originalFile(), next: 'keep' },
  name: picked.name,
  problem: undefined,
});

export const draftPhoto = (picked?: PickedPhoto): DraftPhoto => ({
  id: newId(),
  ...(picked && withPicked(picked)),
});

/** What is known of the file that was picked last, also before it has been prepared. */
export const sourceOf = (photo: DraftPhoto): z.infer<typeof sourceSchema> => photo.picked ?? photo;

export const isSameDraft = (a: DraftRef, b: DraftRef) => a.kind === b.kind && a.id === b.id;

export const outlivesAccess = ({ kind, fromBoard }: Draft): boolean =>
  !!KINDS[kind].outlivesAccess && !fromBoard;

export const isUnusable = (photo: DraftPhoto): boolean => !photo.file && !photo.picked;

const LOST_TO_A_KILL = new Set<DraftPhoto['problem']>(['interrupted', 'missing']);

/** Whether dropping the draft would lose anything, or hide that something was lost. */
export const holdsWork = <Kind extends DraftKind>({ kind, value, photos }: Draft<Kind>): boolean =>
  photos.some(photo => !isUnusable(photo) || LOST_TO_A_KILL.has(photo.problem)) ||
  KINDS[kind].holdsWork(value, photos);
