import type * as z from 'zod';

/** A kind of record that `/sync` carries and devices keep. */
export interface RecordType<Item, Name extends string = string> {
  /** Its list's field in a page of `/sync`. */
  name: Name;
  /** Raise it when records gain something that a saved copy lacks: devices then fetch them again. */
  version: number;
  schema: z.ZodType<Item>;
  keyOf(item: Item): string;
  /** The record that takes this one along when it is deleted. */
  parent?: { type: RecordType<unknown>; keyOf(item: Item): string };
  /** What its tombstones are called, in the singular. A type without it is never deleted. */
  kind?: string;
}

/** Infers the record's type from its schema, and keeps the name literal. */
export const recordType = <Item, const Name extends string>(type: RecordType<Item, Name>) => type;

/** The field of a page that lists deleted ids, such as `deletedLookIds`. */
export const deletionsField = (kind: string) =>
  `deleted${kind.charAt(0).toUpperCase()}${kind.slice(1)}Ids`;
