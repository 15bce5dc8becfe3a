import type { Look } from '@lookbook/core/records/look';
import type { WearEntry } from '@lookbook/core/records/wear';
import { stringify } from 'csv-stringify/sync';

type Records<Row> = AsyncIterable<Row> | Iterable<Row>;
type Columns<Row> = Record<string, (row: Row) => string | number | boolean | null>;

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export const photoPath = (imageKey: string): string => `photos/${imageKey}.jpg`;

const listed = (names: readonly string[]) => names.join('; ');

export const LOOK_CSV_COLUMNS: Columns<Look> = {
  id: look => look.id,
  photo: look => photoPath(look.imageKey),
  kind: look => look.kind,
  occasionTags: look => listed(look.occasionTags),
  weatherTags: look => listed(look.weatherTags),
  moodTags: look => listed(look.moodTags),
  customTags: look => listed(look.customTags),
  pieces: look => listed(look.pieces),
  notes: look => look.notes,
  favourite: look => look.favourite,
  archived: look => look.archived,
  stylist: look => look.authorName,
  wearCount: look => look.wearCount,
  lastWornAt: look => look.lastWornAt,
  createdAt: look => look.createdAt,
  restsUntil: look => look.restsUntil,
};

export const WEAR_CSV_COLUMNS: Columns<WearEntry> = {
  id: wear => wear.id,
  lookId: wear => wear.lookId,
  wornOn: wear => wear.wornOn,
  createdAt: wear => wear.createdAt,
  note: wear => wear.note,
};

// Every text is quoted, so a spreadsheet that splits at semicolons finds no formula inside one.
const csvLine = (cells: unknown[]) =>
  stringify([cells], {
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: { boolean: String },
  });

export async function* csvTable<Row>(columns: Columns<Row>, rows: Records<Row>) {
  yield BYTE_ORDER_MARK + csvLine(Object.keys(columns));
  const cells = Object.values(columns);
  for await (const row of rows) yield csvLine(cells.map(cellOf => cellOf(row)));
}

/** One record a line. */
export async function* jsonArray(records: Records<unknown>) {
  let separator = '';
  yield '[';
  for await (const record of records) {
    yield `${separator}\n${JSON.stringify(record)}`;
    separator = ',';
  }
  yield '\n]\n';
}
