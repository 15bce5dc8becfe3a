import { createCipheriv } from 'node:crypto';
import { once } from 'node:events';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { LIMITS } from '@lookbook/core/limits';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { type Person, signUp, succeeded } from './support/caller';
import { canvas, drawPhoto, storedSizes } from './support/photos';
import { useServer } from './support/use-server';

const server = useServer();
let client: Person;
beforeAll(async () => void (client = await signUp(server)));

const COLOURS = { red: [220, 30, 30], green: [30, 180, 30], blue: [30, 30, 220] };
const WHITE = [255, 255, 255];

async function stored(bytes: Buffer, size = 'full'): Promise<Buffer> {
  const { imageKey } = succeeded(await client.upload(bytes));
  return succeeded(await client.get(`/images/${imageKey}?size=${size}`));
}

async function expectColourAt(image: Buffer, [left, top], colour: number[], tolerance = 12) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  const distance = Math.max(...colour.map((level, channel) => Math.abs(level - pixel[channel])));
  expect(distance, `${[...pixel]} against ${colour}`).toBeLessThanOrEqual(tolerance);
}

/** 60 by 80 and blue, with red at the top left and green at the top right. */
async function markedPicture() {
  const fill = (name, width, height) => canvas(width, height, `rgb(${COLOURS[name]})`);
  const corner = async (name, left) => ({
    input: await fill(name, 30, 40).png().toBuffer(),
    left,
    top: 0,
  });
  return fill('blue', 60, 80)
    .composite([await corner('red', 0), await corner('green', 30)])
    .png()
    .toBuffer();
}

async function expectMarks(image: Buffer, tolerance?: number) {
  expect(await sharp(image).metadata()).toMatchObject({ width: 60, height: 80, space: 'srgb' });
  await expectColourAt(image, [15, 20], COLOURS.red, tolerance);
  await expectColourAt(image, [45, 20], COLOURS.green, tolerance);
}

/** The same on every run, and as hard to compress as a picture can be. */
function noise(width: number, height: number) {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const pixels = cipher.update(Buffer.alloc(width * height * 3));
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

describe('a stored photo', () => {
  // How a camera that writes each tag has laid the upright picture down: turned, then mirrored.
  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 90, true],
    [6, 270, false],
    [7, 270, true],
    [8, 90, false],
  ])('is upright from EXIF orientation %i', async (orientation, angle, mirrored) => {
    const turned = await sharp(await markedPicture())
      .rotate(angle)
      .toBuffer();
    const upload = await sharp(turned)
      .flop(mirrored)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    await expectMarks(await stored(upload));
    await expectMarks(await stored(upload, 'thumb'), 20);
  });

  it.each([
    ['WebP', picture => picture.webp({ lossless: true })],
    ['progressive JPEG', picture => picture.jpeg({ progressive: true })],
    ['16-bit PNG', picture => picture.toColourspace('rgb16').png()],
    ['Display P3 JPEG', picture => picture.withIccProfile('p3').jpeg()],
  ])('is a JPEG in true colour from %s', async (_name, encode) => {
    const upload = await encode(sharp(await markedPicture())).toBuffer();
    const image = await stored(upload);
    expect((await sharp(image).metadata()).format).toBe('jpeg');
    await expectMarks(image);
    await expectMarks(await stored(upload, 'thumb'), 20);
  });

  it.each(['full', 'thumb'])(
    'keeps a colour from CMYK, and a grey from one channel: %s',
    async size => {
      const cmyk = await canvas(60, 80, 'rgb(181,101,60)').withIccProfile('cmyk').jpeg().toBuffer();
      expect((await sharp(cmyk).metadata()).space).toBe('cmyk');
      await expectColourAt(await stored(cmyk, size), [9, 9], [181, 101, 60], 20);
      const grey = await canvas(60, 80, '#808080').toColourspace('b-w').jpeg().toBuffer();
      await expectColourAt(await stored(grey, size), [9, 9], [128, 128, 128]);
    },
  );

  it.each(['srgb', 'b-w', 'rgb16'])('has transparency on white, from %s', async space => {
    const clear = await canvas(60, 80, '#000').ensureAlpha(0).png().toBuffer();
    const upload = await sharp(clear).toColourspace(space).png().toBuffer();
    await expectColourAt(await stored(upload), [9, 9], WHITE);
    await expectColourAt(await stored(upload, 'thumb'), [9, 9], WHITE);
  });

  it('has no metadata', async () => {
    const exif = { IFD0: { Make: 'Sample Camera' }, IFD3: { GPSLatitudeRef: 'N' } };
    const upload = await canvas().withExif(exif).jpeg().toBuffer();
    expect(upload.includes('Sample Camera')).toBe(true);
    for (const size of ['full', 'thumb']) {
      const { exif, xmp, icc } = await sharp(await stored(upload, size)).metadata();
      expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
    }
  });

  it.each([
    [8000, 6000, 1600, 1200],
    [12_000, 8, 1600, 1],
    [1, 1, 1, 1],
  ])('goes from %i by %i to %i by %i', async (w, h, width, height) => {
    const image = await stored(await drawPhoto(w, h));
    expect(await sharp(image).metadata()).toMatchObject({ width, height });
  });

  it('stays within its byte limits, however busy the picture', async () => {
    const square = await noise(1600, 1600).png().toBuffer();
    expect((await stored(square)).length).toBeLessThanOrEqual(LIMITS.photoBytes);
    const banner = await noise(1600, 480).png().toBuffer();
    expect((await stored(banner, 'thumb')).length).toBeLessThanOrEqual(30_000);
  });
});

describe('an upload', () => {
  const halfOf = async picture => {
    const bytes = await picture.toBuffer();
    return bytes.subarray(0, bytes.length / 2);
  };

  /** A small JPEG whose header says otherwise. */
  async function claiming(width, height, options = {}) {
    const bytes = await canvas().jpeg(options).toBuffer();
    const size = bytes.indexOf(Buffer.from([0, 80, 0, 60]));
    bytes.writeUInt16BE(height, size);
    bytes.writeUInt16BE(width, size + 2);
    return bytes;
  }

  it.each([
    ['a truncated JPEG', () => halfOf(noise(200, 200).jpeg()), 415, 'damaged'],
    ['a truncated PNG', () => halfOf(noise(200, 200).png()), 415, 'damaged'],
    ['a truncated WebP', () => halfOf(noise(200, 200).webp()), 415, 'damaged'],
    ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'HEIC'],
    ['a GIF', () => canvas().gif().toBuffer(), 415, 'JPEG, PNG or WebP'],
    ['an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 415, 'JPEG, PNG or WebP'],
    ['an empty file', () => Buffer.alloc(0), 415, 'empty'],
    ['a byte too many', () => Buffer.alloc(LIMITS.uploadBytes + 1), 413, '12 MB'],
    ['far too many bytes', () => Buffer.alloc(2 * LIMITS.uploadBytes), 413, '12 MB'],
    ['too many pixels', () => claiming(11_001, 10_000), 413, '110 megapixels'],
    [
      'too much to hold whole',
      () => claiming(11_000, 10_000, { progressive: true, chromaSubsampling: '4:4:4' }),
      413,
      'progressive',
    ],
  ])('of %s is refused with its cause', async (_name, make, status, cause) => {
    expect(await client.upload(await make())).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(cause) } },
    });
    expect(await readdir(server.context.incomingDir)).toEqual([]);
  });

  it('needs a whole form with the field "file"', async () => {
    const misnamed = new FormData();
    misnamed.set('photo', new Blob(['x']));
    for (const body of [misnamed, new FormData(), { file: 'x' }, undefined]) {
      expect((await client.post('/images', body)).status).toBe(400);
    }
    const part = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    for (const type of ['multipart/form-data; boundary=b', 'multipart/form-data']) {
      const headers = { authorization: `Bearer ${client.token}`, 'content-type': type };
      const brokenOff = { method: 'POST', headers, body: part };
      expect((await fetch(`${server.url}/api/v1/images`, brokenOff)).status).toBe(400);
    }
  });

  it('of unknown length is refused as soon as it passes the limit', async () => {
    const type = 'multipart/form-data; boundary=b';
    const headers = { authorization: `Bearer ${client.token}`, 'content-type': type };
    const unfinished = request(`${server.url}/api/v1/images`, { method: 'POST', headers });
    unfinished.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    unfinished.write(Buffer.alloc(LIMITS.uploadBytes + 100_000));
    const [answer] = await once(unfinished, 'response');
    unfinished.destroy();
    expect(answer.statusCode).toBe(413);
  });

  it('is swept after a day unless it was attached', async () => {
    const [draft, look] = [await client.draftLook(), await client.addLook()];
    await server.runJobs();
    expect(await storedSizes(server, draft.imageKey)).toEqual(['full', 'thumb']);
    server.clock.advance({ days: 1 });
    await server.runJobs();
    expect(await storedSizes(server, draft.imageKey)).toEqual([]);
    expect(await storedSizes(server, look.imageKey)).toEqual(['full', 'thumb']);
    expect((await client.post('/looks', draft)).body.error.code).toBe('image_missing');
  });

  it('that a crash left half received is swept, and one under way is not', async () => {
    const { incomingDir } = server.context;
    for (const name of ['abandoned', 'arriving']) await writeFile(join(incomingDir, name), '');
    await utimes(join(incomingDir, 'abandoned'), 0, 0);
    await server.runJobs();
    expect(await readdir(incomingDir)).toEqual(['arriving']);
  });
});
