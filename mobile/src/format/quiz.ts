import type { QuestionId } from '@lookbook/core/stylists/quiz-questions';
import { t } from '#/translations';

interface QuestionWording {
  topic: string;
  text: string;
  options: Record<string, string>;
  details?: Record<string, string>;
}

/** A question's words, with its options' labels and details by option id. */
export const questionWording = (id: QuestionId): QuestionWording =>
  t(`stylist.questions.${id}`, { returnObjects: true });
