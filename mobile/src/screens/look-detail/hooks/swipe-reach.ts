/**
 * How far a swipe would carry. Only momentum in the drag's own direction counts: the speed is
 * estimated from the last few touches, and on a busy device it can point the wrong way.
 */
export function swipeReach(distance: number, speed: number, glideSeconds: number): number {
  'worklet';
  return distance * speed > 0 ? distance + speed * glideSeconds : distance;
}
