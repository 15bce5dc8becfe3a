import type { ColumnDefinitionBuilder as Column, Kysely } from 'kysely';

// Ids are `uuid`, and times and dates are fixed-width text, so no collation changes an order.

export const required = (column: Column) => column.notNull();
export const primaryKey = (column: Column) => column.primaryKey().notNull();

/** The row goes when that one does. */
export const partOf = (target: string) => (column: Column) =>
  column.notNull().references(target).onDelete('cascade');

export const addIndex = (db: Kysely<unknown>, table: string, ...columns: string[]) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
