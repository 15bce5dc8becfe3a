import { enteredNames, nameEntry } from '@lookbook/core/looks/names';
import { adjust, adjustedFields, blankFields } from './fields';

const batch = (...tags) => blankFields('selfie', tags);
const tagsOf = (shared, own) => enteredNames(adjustedFields(shared, own).tags);

test('a photo follows later changes to the batch, except where it was adjusted', () => {
  const own = adjust(
    batch('work', 'cold'),
    {},
    { tags: nameEntry(['cold', 'cosy']), notes: 'Own' },
  );
  const later = { ...batch('work', 'rainy'), kind: 'flatlay', notes: 'For all' };

  expect(tagsOf(later, own)).toEqual(['rainy', 'cosy']);
  expect(adjustedFields(later, own)).toMatchObject({ kind: 'flatlay', notes: 'Own' });
});

test('a tag given to one photo outlasts the same tag being given to all and taken away', () => {
  const first = adjust(batch(), {}, { tags: nameEntry(['work']) });
  const second = adjust(batch('work'), first, { tags: nameEntry(['work', 'cosy']) });

  expect(tagsOf(batch('work'), second)).toEqual(['work', 'cosy']);
  expect(tagsOf(batch(), second)).toEqual(['work', 'cosy']);
});

test("text left in the batch's field counts for each photo, and one photo can drop it", () => {
  const shared = { ...batch(), tags: { names: [], typed: 'Winter' } };

  expect(tagsOf(shared, {})).toEqual(['Winter']);
  expect(tagsOf(shared, adjust(shared, {}, { tags: nameEntry() }))).toEqual([]);
});

test('a tag taken from one photo stays away while the batch switches it off and on', () => {
  const first = adjust(batch('work'), {}, { tags: nameEntry(['event']) });
  const second = adjust(batch(), first, { tags: nameEntry(['event', 'cosy']) });

  expect(tagsOf(batch('work'), second)).toEqual(['event', 'cosy']);
});

test("a note that was typed and deleted does not block the batch's, but deleting that one does", () => {
  const shared = { ...batch(), notes: 'For all' };
  const undone = adjust(batch(), adjust(batch(), {}, { notes: 'Its own' }), { notes: '' });

  expect(adjustedFields(shared, undone).notes).toBe('For all');
  expect(adjustedFields(shared, adjust(shared, {}, { notes: '' })).notes).toBe('');
});
