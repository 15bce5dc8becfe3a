import type { QuizAnswers } from '../api/stylists';
import type { RealStyle } from '../insights/style';
import { tagsIn } from '../looks/tags';
import { percent } from '../numbers';
import { statedTags } from './quiz';

/** The tag categories that the quiz asks about. */
const ASKED = ['occasion', 'mood'] as const;
const RARELY_PERCENT = 10;
const OFTEN_PERCENT = 25;
const WORN_SHOWN = 2;

export interface WornTag {
  tag: string;
  /** Of the client's wears. */
  percent: number;
}

export interface SaidAndWorn {
  /** The occasions and moods of their quiz answers. */
  said: string[];
  /** Their most worn occasions, then their most worn moods. */
  worn: WornTag[];
  /** The least worn of the tags that they named and rarely wear. */
  overstated: WornTag | null;
  /** The most worn of the tags that they left out and often wear. */
  unmentioned: WornTag | null;
}

/** A client's quiz answers beside their real style. With too few wears it claims nothing. */
export function compareSaidAndWorn(answers: QuizAnswers | null, style: RealStyle): SaidAndWorn {
  const stated = statedTags(answers ?? {});
  const categories = ASKED.map(category => ({
    said: tagsIn(stated, category),
    worn: style.shares[category]
      .filter(share => style.enough && share.wearCount > 0)
      .map(share => ({ tag: share.tag as string, percent: percent(share.wearShare) })),
  }));

  // Someone who never tags moods has not shown that they never feel confident.
  const comparable = categories.filter(({ said, worn }) => said.length > 0 && worn.length > 0);
  const [overstated = null] = comparable
    .flatMap(({ said, worn }) =>
      said.map(tag => worn.find(each => each.tag === tag) ?? { tag, percent: 0 }),
    )
    .filter(each => each.percent < RARELY_PERCENT)
    .sort((a, b) => a.percent - b.percent);
  const [unmentioned = null] = comparable
    .flatMap(({ said, worn }) => worn.filter(each => !said.includes(each.tag)))
    .filter(each => each.percent >= OFTEN_PERCENT)
    .sort((a, b) => b.percent - a.percent);

  return {
    said: categories.flatMap(each => each.said),
    worn: categories.flatMap(each => each.worn.slice(0, WORN_SHOWN)),
    overstated,
    unmentioned,
  };
}
