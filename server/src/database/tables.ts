import type { Role, Units } from '@lookbook/core/api/accounts';
import type { PlaceForecast } from '@lookbook/core/api/forecast';
import type { Provider } from '@lookbook/core/api/platform-sign-in';
import type { StylingService } from '@lookbook/core/api/services';
import type { LookPhoto } from '@lookbook/core/records/photo';
import type { Piece } from '@lookbook/core/records/piece';
import type { Plan } from '@lookbook/core/records/plan';
import type { Message } from '@lookbook/core/records/thread';
import type { WearEntry } from '@lookbook/core/records/wear';
import type { Generated, Kysely } from 'kysely';

/** SQLite binds no booleans. */
type Flag = 0 | 1;
type JsonText = string;

/** A row that `/sync` carries. Its position is unique in its lookbook, and renewed by a change. */
interface Synced {
  ownerId: string;
  position: number;
}

export interface ServiceTerms {
  priceCents: number;
  currency: string;
  looksPromised: number;
}

export interface Tables {
  installation: {
    /** Unlike the epoch, it outlasts a restore. */
    id: string;
    epoch: string;
    /** When the backup was made that this epoch began with. */
    restoredFrom: string | null;
  };
  runningBackups: { id: string; expiresAt: string };
  users: {
    id: string;
    role: Role;
    displayName: string;
    email: string | null;
    passwordHash: string | null;
    passwordChangedAt: string | null;
    units: Units;
    createdAt: string;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    createdAt: string;
    lastUsedAt: string;
    /** When the password or the provider last vouched for it. */
    confirmedAt: string;
  };
  deletedAccounts: { idHash: string; deletedAt: string };
  /** The sessions that ended with their account. */
  deletedSignIns: { tokenHash: string; expiresAt: string };
  /** Apple's tokens that no account holds. */
  looseGrants: {
    subjectHash: string;
    codeHash: string | null;
    refreshToken: string;
    revokeAt: string;
    expiresAt: string;
  };
  reports: {
    id: string;
    reporterId: string;
    userId: string;
    messageId: string | null;
    reason: string;
    createdAt: string;
  };
  blocks: { blockerId: string; userId: string; createdAt: string };
  resetCodes: { userId: string; codeHash: string; expiresAt: string };
  platformIdentities: {
    provider: Provider;
    /** The token's `sub`. */
    subject: string;
    userId: string;
    /** Apple's, kept only to be revoked when the account is deleted. */
    refreshToken: string | null;
  };
  images: {
    key: string;
    uploaderId: string | null;
    state: 'uploaded' | 'look' | 'piece' | 'message' | 'profile' | 'discarded';
    /** The id of the Look, message or stylist that `state` names, or of a piece's owner. */
    holderId: string | null;
    /** Of both sizes together. Null until a job has measured one from version 0.1. */
    bytes: number | null;
    createdAt: string;
  };
  readings: {
    imageKey: string;
    state: Generated<'waiting' | 'failed' | 'person' | 'no_person'>;
    priority: number;
    attempts: Generated<number>;
    /** When an instance may next take the photo. Null once it is read, or given up on. */
    dueAt: string | null;
    /** In base64, as the mask is. */
    signature: string | null;
    regions: JsonText | null;
    mask: string | null;
  };
  /** Two photos whose Looks the owner has called "Not the same". */
  differentOutfits: { ownerId: string; imageKey: string; otherKey: string };
  lookbooks: { ownerId: string; position: number; changedAt: string };
  lookbookWrites: {
    ownerId: string;
    firstPosition: number;
    lastPosition: number;
    stamp: string;
    editId: string | null;
    writtenAt: string;
  };
  looks: Synced & {
    id: string;
    /** The whole Look, as the API gives it. The other columns repeat what queries need of it. */
    record: JsonText;
    serviceId: string | null;
    imageKey: string;
    archived: Flag;
    restsUntil: string | null;
    tagIndex: string;
    pieceIndex: string;
    createdAt: string;
    /** Empty if never worn, which sorts first everywhere; NULL does not. */
    lastWornAt: string;
  };
  wears: Synced &
    WearEntry & {
      /** Its position before its note first changed. A stylist goes by this, and so sees no change. */
      loggedPosition?: number | null;
    };
  /** Other ids under which a wear's day was logged, so that each can be undone alone. */
  wearEchoes: { id: string; wearId: string };
  plans: Synced & Plan;
  photos: Synced & LookPhoto;
  pieces: Synced & {
    foldedName: string;
    name: string;
    priceCents: number | null;
    currency: string | null;
    category: NonNullable<Piece['category']> | null;
    photoId: string | null;
    imageKey: string | null;
    crop: JsonText | null;
    standalone: 1 | null;
    renamedTo: string | null;
    /** The position at which anything but its price last changed. A stylist's pages go by it. */
    sharedPosition: number | null;
  };
  tombstones: Synced & {
    kind: string;
    id: string;
    mergedInto: string | null;
    /** Set where only this one of the lookbook's stylists may hear of it. */
    stylistId: string | null;
  };
  invites: ServiceTerms & { role: Role; codeHash: string; expiresAt: string };
  stylistProfiles: ServiceTerms & {
    userId: string;
    bio: string;
    specialties: JsonText;
    photoKey: string | null;
    available: Flag;
  };
  quizResponses: { userId: string; answers: JsonText; vector: JsonText; submittedAt: string };
  services: StylingService & { updatedAt: string };
  threads: Synced & {
    id: string;
    /** A service's own thread repeats the service's id here, so that it too is unique. */
    lookId: string;
    serviceId: string | null;
    clientId: string;
    stylistId: string;
    lastMessageAt: string;
    /** The `sentAt` up to which each side has read; empty at first. */
    clientReadAt: string;
    stylistReadAt: string;
  };
  messages: Synced & Message;
  forecasts: PlaceForecast & { fetchedAt: string };
}

export type Db = Kysely<Tables>;

export type SyncedTable = {
  [Name in keyof Tables]: Tables[Name] extends Synced ? Name : never;
}[keyof Tables];

/** The compiler sees to it that none is missing. */
const PARENTS_FIRST: Record<keyof Tables, true> = {
  installation: true,
  runningBackups: true,
  users: true,
  sessions: true,
  deletedAccounts: true,
  deletedSignIns: true,
  looseGrants: true,
  reports: true,
  blocks: true,
  resetCodes: true,
  platformIdentities: true,
  images: true,
  readings: true,
  differentOutfits: true,
  lookbooks: true,
  lookbookWrites: true,
  looks: true,
  wears: true,
  wearEchoes: true,
  plans: true,
  photos: true,
  pieces: true,
  tombstones: true,
  invites: true,
  stylistProfiles: true,
  quizResponses: true,
  services: true,
  threads: true,
  messages: true,
  forecasts: true,
};

/** Every table, each after those that it refers to. */
export const TABLE_NAMES = Object.keys(PARENTS_FIRST) as (keyof Tables)[];
