import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PIECE_CATEGORIES } from '../garments/categories';
import { arrange } from './arrange';
import { heightAt, moved, resized } from './board';

const garments = fc.array(
  fc.record({
    category: fc.constantFrom(...PIECE_CATEGORIES, null),
    ratio: fc.integer({ min: 25, max: 300 }).map(percent => percent / 100),
  }),
  { minLength: 1, maxLength: 8 },
);

it('keeps any mix clear of the edges and of each other, and centred', () => {
  const property = fc.property(garments, mix => {
    const boxes = arrange(mix).map(({ x, y, width }, at) => ({
      ...{ left: x, right: x + width },
      ...{ top: y, bottom: y + heightAt(width, mix[at].ratio) },
    }));
    const margins = [
      Math.min(...boxes.map(box => box.left)),
      1 - Math.max(...boxes.map(box => box.right)),
    ];
    expect(margins[0]).toBeCloseTo(margins[1]);
    expect(
      Math.min(...margins, ...boxes.flatMap(box => [box.top, 1 - box.bottom])),
    ).toBeGreaterThan(0.05);
    const meet = (a, b) =>
      a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    expect(boxes.some(a => boxes.some(b => meet(a, b)))).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

const OUTFIT = [
  { category: 'shoes', ratio: 1.2 },
  { category: 'bottom', ratio: 0.55 },
  { category: 'top', ratio: 1 },
];

it('stands a top over its bottom and shoes', () => {
  const [shoes, bottom, top] = arrange(OUTFIT);
  for (const { x, width } of [shoes, bottom, top]) expect(x + width / 2).toBeCloseTo(0.5);
  expect(top.y < bottom.y && bottom.y < shoes.y).toBe(true);
});

it('hangs a coat beside the top, and keeps the shoes low', () => {
  const [shoes, bottom, top, coat] = arrange([...OUTFIT, { category: 'outerwear', ratio: 0.9 }]);
  expect(coat.x).toBeGreaterThan(top.x + top.width);
  expect(coat.y < bottom.y && bottom.y < shoes.y).toBe(true);
});

it('holds a garment on the board as it is moved and resized', () => {
  const place = { x: 0.4, y: 0.4, width: 0.3 };
  expect(moved(place, 1, 5, 5)).toEqual({ x: 0.7, y: 0.8, width: 0.3 });
  expect(resized(place, 1 / 3, 100)).toMatchObject({ y: 0, width: 0.5 });
  expect(resized(place, 1, 0)).toMatchObject({ x: expect.closeTo(0.49), width: 0.12 });
});
