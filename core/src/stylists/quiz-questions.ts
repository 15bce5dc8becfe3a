import type { BuiltInTag } from '../looks/tags';

/** Each runs from -1 (the quiet, plain or thrifty end) to 1 (the opposite). */
export const TASTE_AXES = [
  'closeFit',
  'bareSkin',
  'spend',
  'formality',
  'activity',
  'colour',
  'pattern',
  'ornament',
  'trend',
  'daring',
] as const;

export type TasteAxis = (typeof TASTE_AXES)[number];

/** How far an option pulls along each axis that it touches. */
export type Leaning = Partial<Record<TasteAxis, number>>;

const OPTIONS = {
  fit: {
    oversized: { closeFit: -1 },
    easy: { closeFit: -0.4 },
    tailored: { closeFit: 0.5, formality: 0.2 },
    close: { closeFit: 1 },
  },
  coverage: {
    covered: { bareSkin: -1 },
    mostlyCovered: { bareSkin: -0.4 },
    someSkin: { bareSkin: 0.4 },
    bare: { bareSkin: 1 },
  },
  occasions: {
    casual: { formality: -0.5, activity: -0.4 },
    sport: { formality: -0.6, activity: 1 },
    travel: { formality: -0.2, activity: 0.7 },
    work: { formality: 0.5, activity: -0.4 },
    evening: { formality: 0.3, ornament: 0.2 },
    event: { formality: 0.6, ornament: 0.3 },
  } satisfies Record<BuiltInTag<'occasion'>, Leaning>,
  shoes: {
    trainers: { formality: -0.4, activity: 0.4 },
    boots: { trend: 0.2, activity: 0.2 },
    loafers: { formality: 0.2, trend: -0.2 },
    dress: { formality: 0.4, activity: -0.4 },
  },
  colours: {
    monochrome: { colour: -1 },
    neutrals: { colour: -0.8 },
    blues: { colour: -0.4 },
    earth: { colour: -0.2 },
    pastels: { colour: 0.4 },
    jewel: { colour: 0.7 },
    brights: { colour: 1 },
  },
  pattern: {
    plain: { pattern: -1 },
    subtle: { pattern: -0.4 },
    prints: { pattern: 0.5 },
    clashing: { pattern: 1, daring: 0.2 },
  },
  words: {
    minimal: { ornament: -1, trend: -0.1 },
    classic: { ornament: -0.4, trend: -1 },
    sporty: { ornament: -0.5, trend: 0.3, activity: 0.4 },
    street: { trend: 1, formality: -0.2 },
    edgy: { trend: 0.8, daring: 0.3 },
    bohemian: { ornament: 0.7, trend: -0.3, pattern: 0.2 },
    romantic: { ornament: 0.7, trend: -0.5 },
    glamorous: { ornament: 1, trend: 0.4 },
  },
  moods: {
    cosy: { closeFit: -0.2, formality: -0.2 },
    relaxed: { formality: -0.3 },
    polished: { formality: 0.3 },
    playful: { colour: 0.2, daring: 0.2 },
    confident: { daring: 0.3 },
  } satisfies Record<BuiltInTag<'mood'>, Leaning>,
  budget: {
    thrifty: { spend: -1 },
    highStreet: { spend: -0.4 },
    premium: { spend: 0.5 },
    designer: { spend: 1 },
  },
  change: {
    refine: { daring: -1 },
    nudge: { daring: -0.4 },
    stretch: { daring: 0.5 },
    reinvent: { daring: 1 },
  },
} satisfies Record<string, Record<string, Leaning>>;

export type QuestionId = keyof typeof OPTIONS;
export type OptionId<Id extends QuestionId> = keyof (typeof OPTIONS)[Id];

export interface QuizQuestion {
  id: QuestionId;
  multiple: boolean;
  options: { id: string; leaning: Leaning }[];
}

const TAKES_SEVERAL: readonly QuestionId[] = ['occasions', 'colours', 'words', 'moods'];

/** In the order they are asked. The wording is in the app's translation files. */
export const QUIZ_QUESTIONS: readonly QuizQuestion[] = (Object.keys(OPTIONS) as QuestionId[]).map(
  id => ({
    id,
    multiple: TAKES_SEVERAL.includes(id),
    options: Object.entries<Leaning>(OPTIONS[id]).map(([option, leaning]) => ({
      id: option,
      leaning,
    })),
  }),
);
