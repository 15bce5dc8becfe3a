import sharp from 'sharp';
import { expect, pickFiles, test } from './support';

const COLOURS = { red: [200, 40, 40], blue: [40, 40, 200], white: [255, 255, 255] };

/** A blue portrait whose top left quarter is red, so that every turn and mirror shows. */
async function drawMarked(width = 300, height = 400) {
  const fill = ([r, g, b], scale) => ({
    create: { width: width * scale, height: height * scale, channels: 3, background: { r, g, b } },
  });
  const mark = { input: fill(COLOURS.red, 0.5), top: 0, left: 0 };
  return sharp(await sharp(fill(COLOURS.blue, 1)).composite([mark]).jpeg().toBuffer());
}

/** How a camera stores an upright scene under each EXIF orientation: mirrored, then turned. */
const STORED_AS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

async function drawOriented(orientation, format) {
  const [mirrored, turn] = STORED_AS[orientation - 1];
  const flopped = await (await drawMarked()).flop(mirrored).toBuffer();
  return sharp(flopped).rotate(turn).withMetadata({ orientation }).toFormat(format).toBuffer();
}

const asFile = buffer => [{ name: 'photo', mimeType: 'application/octet-stream', buffer }];

/** Puts the file in the open form, and answers with the bytes that the app would send. */
async function convert(page, buffer) {
  const picture = page.getByTestId('look-form-photo').locator('img');
  const before = await picture.getAttribute('src');
  await pickFiles(page, 'look-form-library', asFile(buffer));
  await expect(picture).not.toHaveAttribute('src', before);
  const bytes = await picture.evaluate(async ({ src }) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

/** The size, and the nearest colour in each quarter in reading order. */
async function describe(jpeg) {
  const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const quarters = [
    [1, 1],
    [3, 1],
    [1, 3],
    [3, 3],
  ].map(([x, y]) => {
    const at = (Math.floor((height * y) / 4) * width + Math.floor((width * x) / 4)) * 3;
    const distance = name => Math.hypot(...COLOURS[name].map((value, i) => value - data[at + i]));
    return Object.keys(COLOURS).find(name => distance(name) < 90);
  });
  return { width, height, quarters };
}

const UPRIGHT = { width: 300, height: 400, quarters: ['red', 'blue', 'blue', 'blue'] };

test.beforeEach(async ({ page, client, openAs }) => {
  await openAs(client);
  await page.getByTestId('lookbook-add-first').click();
  await pickFiles(page, 'add-look-library', asFile(await (await drawMarked()).toBuffer()));
  await expect(page.getByTestId('look-form-photo').locator('img')).toBeAttached();
});

for (const format of ['jpeg', 'webp']) {
  test(`a ${format} comes out upright from all eight EXIF orientations`, async ({ page }) => {
    for (let orientation = 1; orientation <= 8; orientation++) {
      const sent = await convert(page, await drawOriented(orientation, format));
      expect(await describe(sent), `orientation ${orientation}`).toEqual(UPRIGHT);
    }
  });
}

test('progressive and CMYK JPEGs keep their picture', async ({ page }) => {
  const progressive = (await drawMarked()).jpeg({ progressive: true });
  const cmyk = (await drawMarked()).toColourspace('cmyk').jpeg();
  for (const photo of [progressive, cmyk]) {
    expect(await describe(await convert(page, await photo.toBuffer()))).toEqual(UPRIGHT);
  }
});

test('transparency turns white', async ({ page }) => {
  const png = await (await drawMarked()).removeAlpha().ensureAlpha(0).png().toBuffer();
  expect((await describe(await convert(page, png))).quarters).toEqual(Array(4).fill('white'));
});

test('48 megapixels with a position become a 1600 px JPEG without one', async ({ page }) => {
  const position = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const photo = await (await drawMarked(6000, 8000)).withExif(position).toBuffer();
  const sent = await convert(page, photo);
  const { format, exif } = await sharp(sent).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
  expect(await describe(sent)).toEqual({ ...UPRIGHT, width: 1200, height: 1600 });
});
