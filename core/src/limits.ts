export const MEBIBYTE = 1024 * 1024;

/** Text limits count characters as people see them in a field: one code point each. */
export const LIMITS = {
  displayName: 60,
  passwordMin: 8,
  passwordMax: 256,
  notes: 2000,
  wearNote: 200,
  customTagLength: 30,
  customTagsPerLook: 10,
  pieceNameLength: 40,
  piecesPerLook: 12,
  priceCents: 1_000_000_000_000,
  bio: 600,
  specialtyLength: 30,
  specialties: 8,
  messageText: 4000,
  looksPerAccount: 20_000,
  importPhotos: 1000,
  looksMerged: 500,
  batch: 100,
  page: 1000,
  photoEdge: 1600,
  photoBytes: 2_000_000,
  uploadBytes: 12 * MEBIBYTE,
  uploadPixels: 110_000_000,
  jsonBytes: 256 * 1024,
} as const;

/** How many of each one call takes or gives. */
export const RECOGNITION_LIMITS = {
  similar: 5,
  pairs: 1000,
  photos: 200,
  examples: 20,
  alike: 200,
};
