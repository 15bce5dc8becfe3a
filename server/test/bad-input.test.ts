import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { signUp, succeeded } from './support/caller';
import { pair } from './support/services';
import { useServer } from './support/use-server';

const server = useServer();

/** Puts one text in every kind of text field, and gives back each answer with what it holds. */
async function writeEverywhere(text: string) {
  const { client, stylist } = await pair(server, 'accepted');
  const path = `/looks/${(await client.addLook()).id}`;
  const edit = changes => client.patch(path, changes);
  const read = (answer, field) => ({ ...answer, held: [answer.body[field]].flat()[0] });
  return [
    read(await edit({ notes: text }), 'notes'),
    read(await edit({ customTags: [text] }), 'customTags'),
    read(await edit({ pieces: [text] }), 'pieces'),
    read(await client.patch('/me', { displayName: text }), 'displayName'),
    read(await client.post(`${path}/messages`, { id: randomUUID(), text }), 'text'),
    read(await stylist.patch('/me/profile', { bio: text }), 'bio'),
    { held: (await client.get('/me')).body.displayName },
    { held: (await client.get(path)).body.notes },
    { held: (await client.get('/threads')).body.threads[0]?.lastMessage.text },
  ];
}

describe('text', () => {
  it.each([
    '👩🏽‍🦱 in 👗',
    'فستان أزرق \u200fשלום',
    `'); drop table "looks"; --`,
    '<img src=x onerror=alert(1)>',
    '=1+1 $1 ? %s \\u0000 \\',
    '__proto__',
    '007',
  ])('comes back unchanged: %s', async text => {
    for (const { held } of await writeEverywhere(text)) expect(held).toBe(text);
  });

  it.each(['a\0b', 'half \ud83d'])('that cannot be stored is refused: %j', async text => {
    for (const { status, body } of (await writeEverywhere(text)).slice(0, 6)) {
      expect([status, body.error.message]).toEqual([400, expect.stringContaining('NUL')]);
    }
  });

  it('is limited in characters, not in bytes or code units', async () => {
    const client = await signUp(server);
    const { id } = await client.addLook({ notes: '👗'.repeat(2000) });
    const { body } = await client.patch(`/looks/${id}`, { notes: 'x'.repeat(2001) });
    expect(body.error.message).toBe('Notes can have at most 2000 characters.');
  });
});

describe('a malformed call', () => {
  it.each([
    ['broken JSON', 'application/json', '{"id":', 400, 'not valid JSON'],
    ['a prototype', 'application/json', '{"__proto__":{}}', 400, 'not valid JSON'],
    ['deep JSON', 'application/json', '['.repeat(100_000) + ']'.repeat(100_000), 400, 'object'],
    ['no body', 'application/json', '', 400, 'object'],
    ['a form', 'application/x-www-form-urlencoded', 'id=1', 400, 'application/json'],
    ['too much', 'application/json', `"${'x'.repeat(256 * 1024)}"`, 413, '256 KB'],
  ])('with %s is refused with its cause', async (_name, type, body, status, cause) => {
    const { token } = await signUp(server);
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const answer = await fetch(`${server.url}/api/v1/looks`, { method: 'POST', headers, body });
    expect(answer.status).toBe(status);
    expect((await answer.json()).error.message).toContain(cause);
  });

  it.each([
    ['GET', '/nothing', 404],
    ['PUT', '/looks', 404],
    ['GET', '/looks/%zz', 400],
    ['GET', '/looks/7', 400],
    ['GET', '/images/..%2Flookbook.sqlite', 400],
    ['GET', '/looks?limit=1001', 400],
    ['GET', `/looks?${Array.from({ length: 900 }, (_, n) => `custom=${n}`).join('&')}`, 400],
    ['PATCH', `/pieces/${'x'.repeat(3000)}`, 400],
  ])('gets the usual error shape %#', async (method, path, status) => {
    const error = { code: expect.any(String), message: expect.any(String) };
    const answer = await (await signUp(server)).call(method, path);
    expect(answer).toMatchObject({ status, body: { error } });
  });

  it('never gets a 500, whatever is in any field of any call', async () => {
    const { client } = await pair(server, 'accepted');
    const look = await client.addLook({ pieces: ['coat'] });
    const valid = { ...look, lookId: look.id, wornOn: '2024-01-01', text: 'Hi', name: 'coat' };
    const { paths } = succeeded(await client.get('/openapi.json'));
    const calls = Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).flatMap(([method, { requestBody, parameters = [] }]) => {
        const body = requestBody?.content['application/json']?.schema.properties ?? {};
        const query = parameters.filter(each => each.in === 'query').map(each => each.name);
        const url = path.replace('/api/v1', '').replace('{name}', 'coat').replace(/{\w+}/, look.id);
        return [...Object.keys(body), ...query].map(field => ({ method, url, field, requestBody }));
      }),
    );
    const oddities = [null, '', '\0', -1, 1e21, ['\0'], '9999-12-31T23:59:59-23:59'];
    const values = [
      ...oddities,
      ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 1, numRuns: 4 }),
    ];
    expect(calls.length).toBeGreaterThan(50);
    for (const { method, url, field, requestBody } of calls) {
      for (const value of values) {
        const query = new URLSearchParams({ [field]: JSON.stringify(value).replaceAll('"', '') });
        const body = requestBody && { ...valid, id: randomUUID(), [field]: value };
        const { status } = await client.call(method.toUpperCase(), `${url}?${query}`, body);
        expect(status, `${method} ${url} ${field}=${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  });
});
