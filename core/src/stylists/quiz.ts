import type { QuizAnswers } from '../api/stylists';
import { type LookTags, tagsFromNames } from '../looks/tags';
import { clamp, sum } from '../numbers';
import { QUIZ_QUESTIONS, type QuizQuestion, TASTE_AXES } from './quiz-questions';

const MATCHES_SHOWN = 3;

export const chosenOptions = (question: QuizQuestion, answers: QuizAnswers) =>
  question.options.filter(option => answers[question.id]?.includes(option.id));

function answerFault({ id, multiple, options }: QuizQuestion, given: string[]): string | null {
  if (given.length === 0) return `The question "${id}" has no answer.`;
  const unknown = given.find(answer => !options.some(option => option.id === answer));
  if (unknown !== undefined) return `The question "${id}" has no option "${unknown}".`;
  if (!multiple && new Set(given).size > 1) return `The question "${id}" takes one answer.`;
  return null;
}

/** What is wrong with submitted answers, fit to show; null when they are complete and valid. */
export function quizFault(answers: QuizAnswers): string | null {
  const unknown = Object.keys(answers).find(id => !QUIZ_QUESTIONS.some(known => known.id === id));
  if (unknown !== undefined) return `The quiz has no question "${unknown}".`;
  const faults = QUIZ_QUESTIONS.map(question => answerFault(question, answers[question.id] ?? []));
  return faults.find(fault => fault !== null) ?? null;
}

/** One number from -1 to 1 per axis. A question weighs the same however many options are chosen. */
export function quizVector(answers: QuizAnswers): number[] {
  const choices = QUIZ_QUESTIONS.map(question => chosenOptions(question, answers));
  return TASTE_AXES.map(axis => {
    const pulls = choices.flatMap(chosen =>
      chosen.map(option => (option.leaning[axis] ?? 0) / chosen.length),
    );
    return clamp(sum(pulls), -1, 1);
  });
}

/** 100 times the cosine similarity, rounded and floored at 0. A zero vector scores 0. */
export function matchScore(a: readonly number[], b: readonly number[]): number {
  const lengths = Math.hypot(...a) * Math.hypot(...b);
  if (lengths === 0) return 0;
  const cosine = sum(a.map((value, axis) => value * (b[axis] ?? 0))) / lengths;
  return Math.max(0, Math.round(100 * cosine));
}

/** The best few, highest score first and ranked from 1. Equal scores keep the given order. */
export function bestMatches<Stylist extends { quizVector: readonly number[] }>(
  vector: readonly number[],
  stylists: readonly Stylist[],
): { stylist: Stylist; score: number; rank: number }[] {
  return stylists
    .map(stylist => ({ stylist, score: matchScore(vector, stylist.quizVector) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MATCHES_SHOWN)
    .map((match, index) => ({ ...match, rank: index + 1 }));
}

/** The occasions and moods that someone named in the quiz, as the tags a Look would carry. */
export const statedTags = (answers: QuizAnswers): LookTags =>
  tagsFromNames([...(answers.occasions ?? []), ...(answers.moods ?? [])]);
