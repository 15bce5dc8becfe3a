const MOST_TEXTS = 10_000;
const LONGEST_TEXT = 100;

/**
 * For pure work on short texts, such as names and dates, of which a lookbook repeats a few many
 * times over. Without a JIT, even an LRU cache's bookkeeping would cost as much as the work.
 */
export function remembered<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    const known = results.get(text);
    if (known !== undefined) return known;
    const result = work(text);
    if (results.size >= MOST_TEXTS) results.clear();
    if (text.length <= LONGEST_TEXT) results.set(text, result);
    return result;
  };
}
