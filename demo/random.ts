import { createHash } from 'node:crypto';

/** The same seed gives the same choices on every machine. */
export function seededRandom(seed: string) {
  let draws = 0;
  const digest = () => createHash('md5').update(`${seed}:${draws++}`).digest();
  const next = () => digest().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);

  return {
    next,
    below,
    uuid: () =>
      digest()
        .toString('hex')
        .replace(/(.{8})(.{4}).(...).(...)/, '$1-$2-4$3-8$4-'),
    chance: (probability: number) => next() < probability,
    oneOf: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,

    weighted<Item>(items: readonly Item[], weightOf: (item: Item) => number): Item | undefined {
      let remaining = next() * items.reduce((sum, item) => sum + weightOf(item), 0);
      return items.find(item => (remaining -= weightOf(item)) < 0);
    },
  };
}

export type Random = ReturnType<typeof seededRandom>;
