import type { LookEdit } from '../api/looks';
import {
  type LookContent,
  lookContentSchema,
  type NameLists,
  nameListsSchema,
} from '../records/look';
import { distinctNames } from '../text';
import { namesWithout } from './names';
import { IN_USE, shelvingAfter } from './resting';
import { allTags, hasAnyTag, NO_TAGS, tagsFromNames, tidyTags } from './tags';

const CONTENT_FIELDS = lookContentSchema.keyof().options;
const NAME_LISTS = nameListsSchema.keyof().options;
const SINGLE_VALUES = CONTENT_FIELDS.filter(field => !(field in nameListsSchema.shape));

/** What a Look holds where nothing is given. */
export const BLANK_CONTENT: LookContent = {
  kind: 'selfie',
  ...NO_TAGS,
  pieces: [],
  notes: '',
  favourite: false,
  ...IN_USE,
};

const pickFields = (source: Partial<LookContent>, fields: readonly (keyof LookContent)[]) =>
  Object.fromEntries(fields.map(field => [field, source[field]])) as Partial<LookContent>;

/** What a person can edit, without the rest of the record. */
export const contentOf = (look: LookContent) => pickFields(look, CONTENT_FIELDS) as LookContent;

/** The fields of `wanted` that differ from `look`. */
export const changedFields = (look: LookContent, wanted: Partial<LookContent>) =>
  pickFields(
    wanted,
    CONTENT_FIELDS.filter(
      field =>
        wanted[field] !== undefined &&
        JSON.stringify(wanted[field]) !== JSON.stringify(look[field]),
    ),
  );

const tagNames = (lists?: Partial<NameLists>) => allTags({ ...NO_TAGS, ...lists });

/** The Look as it is stored after an edit. Names that it has already keep their spelling. */
export function withChanges<L extends LookContent>(look: L, edit: LookEdit = {}): L {
  const { add, remove } = edit;
  const edited = { ...look, ...changedFields(look, edit) };
  const tags = namesWithout(allTags(edited), tagNames(remove));
  const pieces = namesWithout(edited.pieces, remove?.pieces ?? []);
  return {
    ...edited,
    ...shelvingAfter(look, edit),
    ...tagsFromNames([...tags, ...tagNames(add)]),
    pieces: distinctNames([...pieces, ...(add?.pieces ?? [])]),
  };
}

function namesOnlyIn(one: NameLists, other: NameLists): Partial<NameLists> | undefined {
  const lists = NAME_LISTS.map(list => {
    const known: readonly string[] = other[list];
    return [list, one[list].filter(name => !known.includes(name))] as const;
  }).filter(([, names]) => names.length > 0);
  return lists.length > 0 ? Object.fromEntries(lists) : undefined;
}

/** What someone who saw `from` and asked for `wanted` meant, and nothing that they left alone. */
export function editBetween(from: LookContent, wanted: LookEdit): LookEdit {
  const seen = { ...from, ...tidyTags(from) };
  const to = withChanges(seen, wanted);
  const [add, remove] = [namesOnlyIn(to, seen), namesOnlyIn(seen, to)];
  return {
    ...changedFields(seen, pickFields(to, SINGLE_VALUES)),
    ...(to.restsUntil !== seen.restsUntil && { archived: to.archived }),
    ...(add && { add }),
    ...(remove && { remove }),
  };
}

/** Why a Look cannot be stored like this, if it cannot. */
export function faultInLook(content: LookContent): { field: string; message: string } | undefined {
  if (!hasAnyTag(content)) return { field: 'tags', message: 'A Look needs at least one tag.' };
  const [issue] = lookContentSchema.safeParse(content).error?.issues ?? [];
  return issue && { field: String(issue.path[0]), message: issue.message };
}

interface NameChange {
  action: 'add' | 'remove';
  list: keyof NameLists;
  name: string;
}

const withNameChange = (edit: LookEdit, { action, list, name }: NameChange): LookEdit => ({
  ...edit,
  [action]: { ...edit[action], [list]: [...(edit[action]?.[list] ?? []), name] },
});

/** Parts an edit into all that the Look can take now, and the names that would break a rule. */
export function partEdit(look: LookContent, edit: LookEdit): { fits: LookEdit; rest?: LookEdit } {
  const { add: _add, remove: _remove, ...values } = edit;
  let fits: LookEdit = values;
  let waiting = (['remove', 'add'] as const).flatMap(action =>
    NAME_LISTS.flatMap(list => (edit[action]?.[list] ?? []).map(name => ({ action, list, name }))),
  );
  // A removal can make room for an addition, and an addition can allow a removal.
  for (let before; before !== waiting.length;) {
    before = waiting.length;
    waiting = waiting.filter(change => {
      const tried = withNameChange(fits, change);
      if (faultInLook(withChanges(look, tried))) return true;
      fits = tried;
      return false;
    });
  }
  const { newPieces } = edit;
  return waiting.length ? { fits, rest: waiting.reduce(withNameChange, { newPieces }) } : { fits };
}
