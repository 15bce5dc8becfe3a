import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bestMatches, matchScore, quizFault, quizVector, statedTags } from './quiz';
import { QUIZ_QUESTIONS } from './quiz-questions';

const answering = index =>
  Object.fromEntries(QUIZ_QUESTIONS.map(({ id, options }) => [id, [options.at(index).id]]));
const [quiet, bold] = [answering(0), answering(-1)];
const scoreOf = (a, b) => matchScore(quizVector(a), quizVector(b));

const anyAnswers = fc.record(
  Object.fromEntries(
    QUIZ_QUESTIONS.map(({ id, multiple, options }) => [
      id,
      fc.subarray(
        options.map(option => option.id),
        { minLength: 1, maxLength: multiple ? options.length : 1 },
      ),
    ]),
  ),
);

describe('answers', () => {
  test('there are ten questions, and any complete answers give ten axes within -1 and 1', () => {
    expect(QUIZ_QUESTIONS).toHaveLength(10);
    const property = fc.property(anyAnswers, answers => {
      expect(quizFault(answers)).toBeNull();
      expect(quizVector(answers).filter(value => Math.abs(value) <= 1)).toHaveLength(10);
      expect(scoreOf(answers, answers)).toBe(100);
    });
    fc.assert(property, { seed: 6 });
  });

  test.each([
    [{ budget: [] }, 'The question "budget" has no answer.'],
    [{ budget: undefined }, 'The question "budget" has no answer.'],
    [{ fit: ['baggy'] }, 'The question "fit" has no option "baggy".'],
    [{ fit: [''] }, 'The question "fit" has no option "".'],
    [{ fit: ['easy', 'close'] }, 'The question "fit" takes one answer.'],
    [{ hats: ['never'] }, 'The quiz has no question "hats".'],
  ])('%j is refused by name', (change, message) => {
    expect(quizFault({ ...quiet, ...change })).toBe(message);
  });

  test('a question weighs the same however many options are chosen, or how often', () => {
    const colour = colours => quizVector({ colours })[5];
    expect(colour(['monochrome', 'neutrals'])).toBeCloseTo(-0.9);
    expect(colour(['monochrome', 'monochrome', 'neutrals'])).toBeCloseTo(-0.9);
    expect(colour(['monochrome', 'brights'])).toBe(0);
  });

  test('the occasions and moods that were named become tags', () => {
    expect(statedTags({ ...quiet, occasions: ['evening', 'work'], moods: ['cosy'] })).toEqual({
      occasionTags: ['work', 'evening'],
      weatherTags: [],
      moodTags: ['cosy'],
      customTags: [],
    });
  });
});

describe('the score', () => {
  test.each([
    [[1, 0], [1, 0], 100],
    [[1, 0], [1, 1], 71],
    [[1, 0], [0, 1], 0],
    [[1, 0], [-1, 0], 0],
    [[0, 0], [1, 1], 0],
  ])('of %j and %j is %i', (a, b, score) => {
    expect(matchScore(a, b)).toBe(score);
  });

  test('opposite tastes score far apart', () => {
    expect(scoreOf(quiet, bold)).toBe(0);
    expect(scoreOf(quiet, { ...quiet, budget: ['highStreet'], fit: ['easy'] })).toBeGreaterThan(90);
  });

  test('the best three are ranked, and equal scores keep their order', () => {
    const stylists = [
      { name: 'opposite', quizVector: [-1, 0] },
      { name: 'near', quizVector: [1, 1] },
      { name: 'alike', quizVector: [1, 0] },
      { name: 'as near', quizVector: [1, -1] },
    ];
    expect(
      bestMatches([1, 0], stylists).map(({ stylist, score, rank }) => [rank, stylist.name, score]),
    ).toEqual([
      [1, 'alike', 100],
      [2, 'near', 71],
      [3, 'as near', 71],
    ]);
  });
});
