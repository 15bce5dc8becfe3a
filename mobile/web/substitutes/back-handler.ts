/** A browser has no hardware Back button. */
export const BackHandler = { addEventListener: () => ({ remove() {} }) };
