import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { phone } from '../../../test/native/phone';
import { PHOTO_TIMEOUT_MS } from './downloads';
import { openFolder } from './folders';

const folder = openFolder('sample');
const temporary = text => phone.disk.writeTemporary(Buffer.from(text), '.jpg');
const contentOf = async name => readFileSync(fileURLToPath(await folder.uri(name)), 'utf8');

describe('keeping photos', () => {
  test('a kept photo survives the purge of its source', async () => {
    await folder.keep('a.jpg', temporary('first'));
    phone.disk.purge();
    expect(await contentOf('a.jpg')).toBe('first');
    expect(await folder.list()).toEqual(['a.jpg']);
  });

  test('a new folder takes several photos at once, and a name can be written again', async () => {
    await Promise.all(['a', 'b', 'c'].map(name => folder.keep(name, temporary(name))));
    await folder.keep('a', await folder.uri('b'));
    expect(await Promise.all(['a', 'b', 'c'].map(contentOf))).toEqual(['b', 'b', 'c']);
  });

  test('a full disk fails the write and leaves the earlier photo', async () => {
    await folder.keep('a', temporary('first'));
    const second = temporary('second');
    phone.disk.full = true;
    await expect(folder.keep('a', second)).rejects.toThrow('No space left');
    expect(await contentOf('a')).toBe('first');
  });

  test('a missing photo is null, and removing it is no error', async () => {
    expect(await folder.list()).toEqual([]);
    expect(await folder.has('a')).toBe(false);
    expect(await folder.uri('a')).toBeNull();
    expect(await folder.uploadForm('a')).toBeNull();
    await expect(folder.remove('a')).resolves.toBeUndefined();
    await expect(folder.clear()).resolves.toBeUndefined();
  });

  test('clearing one folder leaves another', async () => {
    const other = openFolder('sample.other');
    await folder.keep('a', temporary('ours'));
    await other.keep('a', temporary('theirs'));
    await folder.clear();
    expect([await folder.has('a'), await other.has('a')]).toEqual([false, true]);
  });

  test('an upload names the file in the way that React Native sends it', async () => {
    await folder.keep('a', temporary('first'));
    expect((await folder.uploadForm('a')).getParts()).toMatchObject([
      { fieldName: 'file', uri: await folder.uri('a'), type: 'image/jpeg' },
    ]);
  });
});

describe('downloading photos', () => {
  const ANSWERS = {
    '/photo': [200, 'image/webp'],
    '/gone': [404, 'application/json'],
    '/captive-portal': [200, 'text/html'],
  };
  const server = createServer(({ url, headers }, response) => {
    if (!ANSWERS[url]) return;
    const [status, type] = ANSWERS[url];
    response.writeHead(status, { 'content-type': type }).end(headers.authorization);
  });
  const download = path =>
    folder.download('a', {
      url: `http://127.0.0.1:${server.address().port}${path}`,
      headers: { authorization: 'Bearer sample' },
    });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => void server.close().closeAllConnections());
  afterEach(() => jest.restoreAllMocks());

  test('sends the headers and keeps an image', async () => {
    await download('/photo');
    expect(await contentOf('a')).toBe('Bearer sample');
  });

  test.each([
    ['/gone', 404],
    ['/captive-portal', 200],
  ])('keeps nothing from %s', async (path, status) => {
    await expect(download(path)).rejects.toThrow(`answered ${status}`);
    expect(await folder.list()).toEqual([]);
    expect(phone.disk.temporaryFiles()).toEqual([]);
  });

  test('gives up on a server that never answers', async () => {
    const timers = jest.spyOn(globalThis, 'setTimeout');
    const stalled = download('/silent');
    const [expire] = timers.mock.calls.find(([, delay]) => delay === PHOTO_TIMEOUT_MS);
    expire();
    await expect(stalled).rejects.toMatchObject({ name: 'AbortError' });
    expect(await folder.list()).toEqual([]);
  });
});
