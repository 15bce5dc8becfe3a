import { LIMITS } from '@lookbook/core/limits';
import type { PhotoSize } from '#/device/types';

/** The size within `LIMITS.photoEdge` that keeps the shape. Small photos are not enlarged. */
export function fittedSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  const fit = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: fit(width), height: fit(height) };
}
