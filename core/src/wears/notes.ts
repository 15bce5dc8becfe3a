/** The notes of entries that turn out to be one wear. Each stays whole, on a line of its own. */
export const joinWearNotes = (...notes: readonly string[]): string =>
  [...new Set(notes.flatMap(note => note.split('\n')))].filter(line => line.trim()).join('\n');

/** Replaces what its writer saw. Lines that arrived from elsewhere since then stay. */
export function noteAfter(current: string, note: string, baseNote = current): string {
  const seen = baseNote.split('\n');
  return joinWearNotes(...current.split('\n').filter(line => !seen.includes(line)), note);
}
