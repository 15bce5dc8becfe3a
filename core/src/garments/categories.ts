// Apart from the table of garments, which the app's start does without.
export const PIECE_CATEGORIES = [
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
] as const;

export type PieceCategory = (typeof PIECE_CATEGORIES)[number];
