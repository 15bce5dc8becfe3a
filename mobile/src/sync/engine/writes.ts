import type { HandledErrorCode } from '@lookbook/core/api/errors';
import type { AxiosInstance } from 'axios';
import type * as z from 'zod';
import type { ApiError } from '#/api/errors';
import type strings from '#/translations/en/sync.json';
import type { Author, Draft, Feed, Records } from './records';

/** A photo that waits in the outbox folder. It has an `imageKey` once it is uploaded. */
export interface StagedPhoto {
  file: string;
  imageKey?: string;
}

/** A change. Each carries ids made on the device, so sending it twice is harmless. */
export interface Write {
  type: string;
  /** It is uploaded before the write is sent. */
  photo?: StagedPhoto;
  /** What the write was about when it was made, to name and show it once that has gone. */
  subject?: { names: string[]; imageKey: string };
}

/** Why a write is parked: it waits for the user, and the queue goes on without it. */
export interface Problem {
  kind: 'refused' | keyof typeof strings.problems;
  /** The server's own words. */
  message?: string;
  /** The saved text that the write's own clashes with. */
  theirNotes?: string;
}

export type Queued<W extends Write = Write> = W &
  Write & {
    id: string;
    /** The place in the queue. It is a counter, so a wrong clock cannot reorder anything. */
    position: number;
    ownerId: string;
    problem?: Problem;
  };

export interface Refusal {
  error: ApiError;
  /** As the server has them now, if the copy is open. */
  saved?: Records;
  queue: readonly Queued[];
  newId(): string;
}

/** What the Sync screen says of a write. */
export interface Description {
  title: string;
  /** What the user typed, to show where the write is all that is left of it. */
  text?: string;
}

export interface WriteType<W extends Write = Write> {
  schema: z.ZodType<W>;
  feed: Feed;
  /** Names for what it alters. It waits behind earlier writes that alter or need the same. */
  changes(write: Queued<W>): string[];
  /** Names for what it relies on. It waits behind earlier writes that alter those. */
  needs?(write: Queued<W>): string[];
  /** The name of what it brings into being. While parked it stays in view, and holds what needs it. */
  creates?(write: Queued<W>): string;
  /** Losing it loses nothing that the user made, so it is neither counted nor listed. */
  isMinor?: boolean;
  /** Shows its effect ahead of the server. The saved copy may already include it. */
  apply(write: Queued<W>, draft: Draft, user: Author): void;
  send(write: Queued<W>, http: AxiosInstance): Promise<unknown>;
  /** Several of one owner's in one call, which takes all of them or none. */
  sendMany?(writes: Queued<W>[], http: AxiosInstance, ownerId: string): Promise<unknown>;
  /** Refusals which mean that there is nothing left to do. */
  doneOn?: HandledErrorCode[];
  /** Its part in the model's `afterRefusal`. By default it parks. */
  refused?(write: Queued<W>, refusal: Refusal): Queued[] | undefined;
  describe(write: Queued<W>): Description;
}

/** Infers the write's type from its schema. */
export const writeType = <W extends Write>(type: WriteType<W>) => type;

/** All that the engine is told about the app's data. */
export interface Model {
  feeds: readonly Feed[];
  typeOf(write: Write): WriteType;
  /** The writes to store after a refusal. The refused one goes unless it is among them. */
  afterRefusal(write: Queued, refusal: Refusal): Queued[];
  /** A stored entry as today's writes, which are none if it is not one. */
  readWrites(stored: unknown): Queued[];
}

export const parked = <W extends Queued>(write: W, problem: Problem): W => ({ ...write, problem });
