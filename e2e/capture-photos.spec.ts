import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';
import { expect, tap, test } from './support';
import { addFromLibrary, notAPhoto, savedLooks } from './support/capture';
import { asFile, colourError, QUARTERS, testCard, turnedCard, WHITE } from './support/test-cards';

/** Two rounds of JPEG move a flat colour by a level or two. */
const TRUE_COLOUR = 5;
/** The browser reads inks without their profile. */
const WITHOUT_PROFILE = 40;

/** Imports the files, and answers for each the bytes that were sent and the bytes now stored. */
async function importAll(page, client, files) {
  const uploads: Buffer[] = [];
  await page.exposeFunction('recordUpload', address => {
    uploads.push(Buffer.from(address.split(',')[1], 'base64'));
  });
  await page.evaluate(() => {
    const send = XMLHttpRequest.prototype.send;
    XMLHttpRequest.prototype.send = function (body) {
      if (!(body instanceof FormData)) return send.call(this, body);
      const reader = new FileReader();
      reader.onload = () => window['recordUpload'](reader.result).then(() => send.call(this, body));
      reader.readAsDataURL(body.get('file') as Blob);
    };
  });
  await addFromLibrary(page, files);
  await tap(page, 'import-tag-work', 'import-save');
  const looks = await savedLooks(client, files.length, 60_000);
  // Before Save, the first few go up to have their kind suggested.
  uploads.splice(0, uploads.length - files.length);
  return Promise.all(
    looks.map(async ({ imageKey }, at) => ({
      name: files[at].name,
      sent: uploads[at],
      stored: (await client.get(`/images/${imageKey}`)).body,
    })),
  );
}

async function expectCleanJpegs({ name, sent, stored }, size) {
  for (const image of [sent, stored]) {
    const { format, width, height, space, exif, xmp } = await sharp(image).metadata();
    expect({ format, size: [width, height], space, exif, xmp }, name).toEqual({
      format: 'jpeg',
      size,
      space: 'srgb',
    });
    expect(image.length, name).toBeLessThanOrEqual(2_000_000);
  }
}

test.beforeEach(async ({ client, openAs }) => {
  test.slow();
  await openAs(client);
});

test('all eight EXIF orientations of a JPEG and of a WebP come out upright and without GPS', async ({
  page,
  client,
}) => {
  const files = await Promise.all(
    (['jpeg', 'webp'] as const).flatMap(format =>
      [1, 2, 3, 4, 5, 6, 7, 8].map(async orientation =>
        asFile(
          `${orientation}.${format}`,
          (await turnedCard(orientation)).toFormat(format, { quality: 95 }),
        ),
      ),
    ),
  );
  const gpsDirectoryTag = Buffer.from([0x25, 0x88]);
  for (const [at, { buffer }] of files.entries()) {
    const { orientation, exif } = await sharp(buffer).metadata();
    expect([orientation, exif?.includes(gpsDirectoryTag)]).toEqual([(at % 8) + 1, true]);
  }

  for (const photo of await importAll(page, client, files)) {
    await expectCleanJpegs(photo, [300, 400]);
    expect(await colourError(photo.stored), photo.name).toBeLessThanOrEqual(TRUE_COLOUR);
  }
});

test('each kind of file leaves as a JPEG within the limits, and is stored in true colour', async ({
  page,
  client,
}) => {
  const card = (clearCorner?) => testCard(1800, 2400, clearCorner);
  const onWhite = [WHITE, ...QUARTERS.slice(1)];
  const cases = [
    { name: 'transparent.png', image: card(true).png(), colours: onWhite },
    { name: 'transparent.webp', image: card(true).webp({ lossless: true }), colours: onWhite },
    { name: 'progressive.jpg', image: card().jpeg({ progressive: true }) },
    { name: 'wide-gamut.jpg', image: card().withIccProfile('p3').jpeg() },
    { name: 'really-a-png.jpg', image: card().png() },
    { name: '64-megapixels.jpg', image: testCard(6936, 9248).jpeg() },
  ];
  const files = await Promise.all(cases.map(({ name, image }) => asFile(name, image)));

  for (const [at, photo] of (await importAll(page, client, files)).entries()) {
    await expectCleanJpegs(photo, [1200, 1600]);
    const { colours } = cases[at];
    expect(await colourError(photo.stored, colours), photo.name).toBeLessThanOrEqual(TRUE_COLOUR);
  }
});

const inInks = image => image.removeAlpha().toColourspace('cmyk').withIccProfile('cmyk');

test('a CMYK JPEG is stored upright and in its own hues', async ({ page, client }) => {
  const turned = sharp(await testCard(1200, 1600).png().toBuffer()).rotate(270);
  const files = await Promise.all([
    asFile('progressive.jpg', inInks(testCard(1800, 2400)).jpeg({ progressive: true })),
    asFile('turned.jpg', inInks(turned.withMetadata({ orientation: 6 })).jpeg()),
  ]);

  for (const [at, photo] of (await importAll(page, client, files)).entries()) {
    expect((await sharp(files[at].buffer).metadata()).space).toBe('cmyk');
    await expectCleanJpegs(photo, [1200, 1600]);
    expect(await colourError(photo.stored), photo.name).toBeLessThanOrEqual(WITHOUT_PROFILE);
  }
});

test('a photo too detailed for 2 MB is compressed until it fits, and a small one is not enlarged', async ({
  page,
  client,
}) => {
  const zeros = Buffer.alloc(16);
  const noise = createCipheriv('aes-128-ctr', zeros, zeros).update(Buffer.alloc(1600 * 1600 * 3));
  const grain = sharp(
    noise.map(level => (level < 128 ? 0 : 255)),
    { raw: { width: 1600, height: 1600, channels: 3 } },
  );
  const files = [
    await asFile('grain.png', grain.png()),
    await asFile('small.jpg', testCard(40, 30).jpeg()),
  ];
  const atUsualQuality = await sharp(files[0].buffer).jpeg({ quality: 85 }).toBuffer();
  expect(atUsualQuality.length).toBeGreaterThan(2_000_000);

  const [detailed, small] = await importAll(page, client, files);
  await expectCleanJpegs(detailed, [1600, 1600]);
  await expectCleanJpegs(small, [40, 30]);
});

test('an unusable file is refused with its cause', async ({ page }) => {
  const whole = await asFile('cut-short.jpg', testCard(1200, 1600).jpeg());
  const files = [
    { ...notAPhoto('empty.jpg'), buffer: Buffer.alloc(0) },
    { ...whole, buffer: whole.buffer.subarray(0, whole.buffer.length / 2) },
    await asFile('poster.jpg', testCard(11_100, 10_000).jpeg()),
  ];
  await addFromLibrary(page, files);

  const refusals = page.getByTestId('import-unusable');
  await expect(refusals).toContainText("empty.jpg isn't a picture, or is damaged.");
  await expect(refusals).toContainText("cut-short.jpg isn't a picture, or is damaged.");
  await expect(refusals).toContainText('poster.jpg is too large: the most is 110 megapixels.');
  await expect(page.getByTestId('import-save')).toBeDisabled();
});

test('the HEIC decoder is fetched only for a HEIC file', async ({ page, faults }) => {
  faults.allow(/heif|heic/i);
  const decoders: string[] = [];
  page.on(
    'request',
    request => /assets\/.*heic/i.test(request.url()) && decoders.push(request.url()),
  );
  await addFromLibrary(page, [notAPhoto(), await asFile('look.jpg', testCard(300, 400).jpeg())]);
  await expect(page.getByTestId('import-unusable')).toBeVisible();
  expect(decoders).toEqual([]);

  await tap(page, 'header-back');
  const noPicture = Buffer.from(
    '\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\x10mdat01234567',
    'latin1',
  );
  await addFromLibrary(page, [{ name: 'damaged.heic', mimeType: 'image/heic', buffer: noPicture }]);
  await expect(page.getByTestId('photo-problem')).toContainText("damaged.heic isn't a picture");
  expect(decoders).toHaveLength(1);
});
