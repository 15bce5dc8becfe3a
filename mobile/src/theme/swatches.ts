import type { OptionId } from '@lookbook/core/stylists/quiz-questions';

/** Cloth colours that illustrate the quiz's palettes. They are pictures, never interface colours. */
export const swatches = {
  monochrome: ['#1D1F23', '#8E9095', '#FFFFFF'],
  neutrals: ['#B99A74', '#DCCBB4', '#FBF6EC'],
  blues: ['#1F2F52', '#4A6B96', '#A9C0DA'],
  earth: ['#5F6B45', '#A9562F', '#6B4A35'],
  pastels: ['#F3C6CF', '#CDC3E8', '#BFE0D0'],
  jewel: ['#0F6B52', '#7A1F3D', '#3B2F86'],
  brights: ['#E2372B', '#F6C21B', '#1668E3'],
} as const satisfies Record<OptionId<'colours'>, readonly string[]>;
