/** Readies pictures for `Image`. A phone reads its files off the main thread, so it needs nothing. */
export async function loadPictures(_uris: readonly string[]): Promise<void> {}
