import { t } from '.';

test('a name goes into a sentence as it was typed', () => {
  expect(t('look.styledBy', { name: "O'Neil & <Co>" })).toBe("Styled by O'Neil & <Co>");
});

test('a right-to-left name is isolated from the sentence around it', () => {
  expect(t('look.styledBy', { name: 'نور' })).toBe('Styled by \u200E\u2068نور\u2069');
});
