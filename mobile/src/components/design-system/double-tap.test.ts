import { wasMeant } from './double-tap';

let now = 0;
const touch = (later, pageX = 100) => ({
  nativeEvent: { pageX, pageY: 500, timestamp: (now += later) },
});

test.each([
  ['another control', 'undo', 120, 100, false],
  ['another control, at the slowest', 'undo', 250, 112, false],
  ['the same control', 'wear', 120, 100, true],
  ['another place', 'undo', 120, 144, true],
  ['another control, after a look at it', 'undo', 400, 100, true],
])('a second tap on %s', (_name, second, gap, x, counts) => {
  expect(wasMeant('wear', touch(1000))).toBe(true);
  expect(wasMeant(second, touch(gap, x))).toBe(counts);
});

test('a third tap is as stray as the second', () => {
  const taps = [wasMeant('a', touch(1000)), wasMeant('b', touch(200)), wasMeant('b', touch(200))];
  expect(taps).toEqual([true, false, false]);
});

test('the keyboard and screen readers are never held back', () => {
  const key = later => ({ nativeEvent: { ...touch(later).nativeEvent, detail: 0 } });
  const presses = [key(1000), key(150), { nativeEvent: {} }, undefined];
  expect(presses.map((event, place) => wasMeant(`${place}`, event))).not.toContain(false);
});
