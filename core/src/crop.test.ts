import { expect, test } from 'vitest';
import { cropInPixels, EDGES, moveEdges, trimEdge, turnCrop, WHOLE_PHOTO } from './crop';

const SIZE = { width: 100, height: 200 };
const inPixels = crop => Object.values(cropInPixels(crop, SIZE));

test('an edge stops at the photo, and short of the opposite edge', () => {
  expect(inPixels(trimEdge(WHOLE_PHOTO, 'top', 0.25))).toEqual([0, 50, 100, 150]);
  expect(inPixels(trimEdge(WHOLE_PHOTO, 'right', -0.25))).toEqual([0, 0, 100, 200]);
  expect(inPixels(trimEdge(WHOLE_PHOTO, 'left', 5))).toEqual([90, 0, 10, 200]);
});

test('a crop that is moved as a whole keeps its size', () => {
  const crop = { x: 0.1, y: 0.1, width: 0.5, height: 0.5 };
  expect(inPixels(moveEdges(crop, EDGES, 2, -2))).toEqual([50, 0, 50, 100]);
});

test('what was left out at the top is left out on the right after a turn', () => {
  expect(inPixels(turnCrop(trimEdge(WHOLE_PHOTO, 'top', 0.25)))).toEqual([0, 0, 75, 200]);
});

test('even a photo of one pixel leaves a pixel', () => {
  const corner = { x: 0.9, y: 0.9, width: 0.1, height: 0.1 };
  expect(cropInPixels(corner, { width: 1, height: 1 })).toEqual(WHOLE_PHOTO);
});
