import { blankFields } from './fields';
import { withSuggestedKind } from './look-draft';

const formOf = kind => ({ start: blankFields(kind), fields: blankFields(kind), own: {} });

test.each([
  ['selfie', [true, false, false], 'flatlay'],
  ['flatlay', [false, true, true], 'selfie'],
  ['selfie', [false, false, undefined], 'flatlay'],
  ['selfie', [false], 'flatlay'],
  ['selfie', [false, true], 'selfie'],
  ['flatlay', [true, null, undefined], 'flatlay'],
])('an import set to %s whose photos show a person %j becomes %s', (kind, answers, expected) => {
  expect(withSuggestedKind(formOf(kind), answers).fields.kind).toBe(expected);
});

test('a kind that the user chose stays', () => {
  const form = { ...formOf('selfie'), kindIsChosen: true };
  expect(withSuggestedKind(form, [false, false, false])).toBe(form);
});
