import { expect, test } from 'vitest';
import { lookbookOf, TODAY } from '../../test/sample-history';
import { inSeason } from './season';

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const ASKED = ['hot', 'hot rainy', 'warm mild', 'mild cool', 'cold', 'rainy', ''];

const suited = plans => {
  const suits = inSeason(lookbookOf(plans), TODAY);
  return ASKED.filter(tags => suits({ weatherTags: tags.split(' ').filter(Boolean) }));
};

test('the season is the weather of what was worn lately, whatever the month', () => {
  expect(
    suited({
      coat: { tags: 'cold cool rainy', worn: WEEK },
      sundress: { tags: 'hot', worn: [30, 31, 32, 33, 34, 35] },
    }),
  ).toEqual(['mild cool', 'cold', 'rainy', '']);
  expect(suited({ sundress: { tags: 'hot', worn: WEEK } })).toEqual(['hot', 'hot rainy', '']);
});

test('one odd day, or a Look for all weather, does not bring summer', () => {
  const winter = { coat: { tags: 'cold', worn: WEEK } };
  expect(suited({ ...winter, odd: { tags: 'hot', worn: [9] } })).toEqual(['cold', '']);
  const always = { tags: 'hot warm mild cool cold', worn: WEEK };
  expect(suited({ ...winter, always })).toEqual(['cold', '']);
});

test('with too little history everything is in season', () => {
  expect(suited({ coat: { tags: 'cold', worn: [1, 2, 3, 4] }, a: { worn: WEEK } })).toEqual(ASKED);
});
