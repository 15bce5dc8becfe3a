import { isHeicCutShort } from './heic-length.web';

function box(type, body, length = 8 + body.length) {
  const header = Buffer.from(`\0\0\0\0${type}`);
  header.writeUInt32BE(length);
  return Buffer.concat([header, Buffer.from(body)]);
}

const START = [box('ftyp', 'heic\0\0\0\0mif1'), box('meta', 'm'.repeat(40))];
const PIXELS = 'p'.repeat(100);

test.each([
  ['an ordinary length', box('mdat', PIXELS)],
  ['a 64-bit length', box('mdat', `\0\0\0\0\0\0\0\x74${PIXELS}`, 1)],
])('a HEIC with %s is cut short wherever it ends early', async (_name, pixels) => {
  const whole = new Blob([...START, pixels]);
  expect(await isHeicCutShort(whole)).toBe(false);
  expect(await isHeicCutShort(new Blob([whole, "a phone's own trailer"]))).toBe(false);
  for (let end = 12; end < whole.size; end++) {
    expect(await isHeicCutShort(whole.slice(0, end))).toBe(true);
  }
});

test('other files, and pixels of no stated length, are left to the decoder', async () => {
  expect(await isHeicCutShort(new Blob(['RIFF\0\0\0\0WEBP']))).toBe(false);
  expect(await isHeicCutShort(new Blob([...START, box('mdat', PIXELS, 0)]))).toBe(false);
});
