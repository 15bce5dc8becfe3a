/** Of the largest patch. One shoe of a pair is more, even when it is half hidden. */
const LEAST_SHARE = 0.15;

/** Clears the small patches of a mask that touch no large one, such as a hand at a crop's edge. */
export function clearSpecks(mask: Uint8Array, width: number, level: number): void {
  const seen = new Uint8Array(mask.length);
  const patches: number[][] = [];
  for (let start = 0; start < mask.length; start++) {
    if (seen[start] || mask[start]! < level) continue;
    const patch: number[] = [];
    const reach = (at: number) => {
      if (seen[at] !== 0 || mask[at]! < level) return;
      seen[at] = 1;
      patch.push(at);
    };
    reach(start);
    for (const at of patch) {
      reach(at - width);
      reach(at + width);
      if (at % width > 0) reach(at - 1);
      if (at % width < width - 1) reach(at + 1);
    }
    patches.push(patch);
  }
  const largest = patches.reduce((most, patch) => Math.max(most, patch.length), 0);
  for (const patch of patches) {
    if (patch.length < largest * LEAST_SHARE) for (const at of patch) mask[at] = 0;
  }
}
