import { subscribe } from 'node:diagnostics_channel';
import { beforeAll, describe, expect, it } from 'vitest';
import * as z from 'zod';
import { caller } from '../support/caller';
import { watchStatements } from '../support/query-plans';
import { AT_SCALE } from '../support/storage';
import { useServer } from '../support/use-server';
import { BOARD_ROWS } from './board-rows';
import { EXTRA_ROWS } from './extra-rows';
import { PHOTO_ROWS } from './photo-rows';
import { PLAN_ROWS } from './plan-rows';
import { RECOGNITION_ROWS } from './recognition-rows';
import { DESTRUCTIVE_ROWS, ROWS } from './rows';
import { ACTORS, buildScene, type Scene } from './scene';

// Taken from Fastify itself, since a route can be left out of the OpenAPI document.
const registered = new Set<string>();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method === 'HEAD' || !url.startsWith('/api/')) return;
    registered.add(`${method} ${url.replace('/api/v1', '').replace(/:(\w+)/g, '{$1}')}`);
  }),
);

const server = useServer();
const TABLE = [
  ...ROWS,
  ...EXTRA_ROWS,
  ...PHOTO_ROWS,
  ...PLAN_ROWS,
  ...RECOGNITION_ROWS,
  ...BOARD_ROWS,
  ...DESTRUCTIVE_ROWS,
];
const operations = new Map();
const parsers = new Map();
let planSteps: ReturnType<typeof watchStatements>;

beforeAll(async () => {
  planSteps = watchStatements(server.context);
  const { paths } = (await caller(server).get('/openapi.json')).body;
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(methods)) {
      operations.set(`${method.toUpperCase()} ${path.replace('/api/v1', '')}`, operation);
    }
  }
});

/** Parsing strictly also fails on a field that the contract does not have. */
function expectDocumentedShape(route: string, { status, body }) {
  const { responses = {} } = operations.get(route) ?? {};
  const documented = responses[status] ?? (status >= 400 ? responses['4XX'] : undefined);
  const schema = documented?.content?.['application/json']?.schema;
  if (!schema || status === 204 || Buffer.isBuffer(body)) return;
  if (!parsers.has(schema)) parsers.set(schema, z.fromJSONSchema(schema));
  parsers.get(schema).parse(body);
}

it('the table has a row for every route', () => {
  expect([...new Set(TABLE.map(row => row.route))].sort()).toEqual([...registered].sort());
});

describe.each(ACTORS)('as %s', actorName => {
  let scene: Scene | undefined;

  for (const row of TABLE) {
    const { statuses, route, about } = row;
    const expected = statuses[actorName] ?? (actorName === 'visitor' ? 401 : statuses.otherwise);

    it(`${route}${about ? `, ${about},` : ''} answers ${expected}`, async () => {
      scene ??= await buildScene(server, actorName);
      const answer = await row.call(scene.actor, scene);
      if (answer.status < 300 && DESTRUCTIVE_ROWS.includes(row)) scene = undefined;
      expect(answer.status).toBe(expected);
      expectDocumentedShape(route, answer);
    });
  }
});

it.each(['stranger', 'otherStylist', 'declined', 'lapsed', 'requested'] as const)(
  'lists show %s nothing of the lookbook or its threads',
  async actorName => {
    const { actor, look, message } = await buildScene(server, actorName);
    for (const path of ['/looks', '/wears', '/sync', '/threads', '/services', '/clients']) {
      const listed = JSON.stringify((await actor.get(path)).body);
      expect(listed).not.toMatch(new RegExp(`${look.id}|${message.threadId}`));
    }
  },
);

// It comes last, since the tests above make every call.
it.skipIf(AT_SCALE)("no call reads through other people's records", async () => {
  const isWide = ({ step }) =>
    /^SCAN (?!\d+-ROW VALUES|installation|runningBackups|stylistProfiles)|AUTOMATIC|\(state=\?\)/.test(
      step,
    );
  expect((await planSteps()).filter(isWide)).toEqual([]);
});
