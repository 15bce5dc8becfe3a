import { describe, expect, it } from 'vitest';
import { enteredNames, nameEntry, namesByUse, suggestNames, withSuggestion } from './names';

const typing = (typed, names = []) => ({ names, typed });

describe('enteredNames', () => {
  it.each([
    ['  Paris   trip ', ['gym', 'Paris trip']],
    ['beach,sun , ,', ['gym', 'beach', 'sun']],
    ['one\r\ntwo', ['gym', 'one', 'two']],
    ['海、夏，旅', ['gym', '海', '夏', '旅']],
    ['beach; sun', ['gym', 'beach', 'sun']],
    ['海；夏', ['gym', '海', '夏']],
    ['بحر؛ صيف، سفر', ['gym', 'بحر', 'صيف', 'سفر']],
    ["Levi’s, levi's", ['gym', 'Levi’s']],
    ['\u200b', ['gym']],
    ['GYM', ['gym']],
    ['cafe\u0301, caf\u00e9', ['gym', 'café']],
    [' \u00a0', ['gym']],
  ])('counts %j that is still in the field', (typed, expected) => {
    expect(enteredNames(typing(typed, ['gym']))).toEqual(expected);
  });

  it('does not split a name that is a chip already', () => {
    expect(enteredNames(nameEntry(['coat, navy']))).toEqual(['coat, navy']);
  });
});

it('ranks names by use across spellings, and shows the first spelling', () => {
  const names = ['belt', 'Scarf', 'coat', 'scarf', 'SCARF', 'coat', 'anorak'];
  expect(namesByUse(names)).toEqual(['Scarf', 'coat', 'anorak', 'belt']);
});

describe('suggestNames', () => {
  const known = ['raincoat', 'Café shirt', 'camel coat', 'black blazer'];

  it('offers the most used before anything is typed, less those chosen', () => {
    expect(suggestNames(known, typing('', ['RAINCOAT']), 2)).toEqual(['Café shirt', 'camel coat']);
  });

  it('puts matches at the start of a word first', () => {
    expect(suggestNames(known, typing('coat'), 8)).toEqual(['camel coat', 'raincoat']);
  });

  it('ignores case, accents and the order of words', () => {
    expect(suggestNames(known, typing('SHIRT cafe'), 8)).toEqual(['Café shirt']);
  });

  it('completes the last name of a list, and keeps the others', () => {
    const entry = typing('belt, blaz', ['hat']);
    expect(suggestNames(known, entry, 8)).toEqual(['black blazer']);
    expect(withSuggestion(entry, 'black blazer')).toEqual(
      nameEntry(['hat', 'belt', 'black blazer']),
    );
  });
});
