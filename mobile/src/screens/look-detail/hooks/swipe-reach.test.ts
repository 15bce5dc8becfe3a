import { swipeReach } from './swipe-reach';

test('a flick carries a short drag further', () => {
  expect(swipeReach(30, 1000, 0.1)).toBe(130);
  expect(swipeReach(-30, -1000, 0.1)).toBe(-130);
});

test('a speed that points against the drag neither shortens nor reverses it', () => {
  expect(swipeReach(200, -4000, 0.1)).toBe(200);
  expect(swipeReach(-200, 4000, 0.1)).toBe(-200);
});
