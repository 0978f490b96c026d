import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jsonSchemaOf } from '@/scripts/api-reference/openapi';
import { routes } from '@/server/routes';
import { ErrorCode } from '@/shared/contracts/errors';
import { apiClient, outcome } from '@/test/support/client';
import { exampleFor, send } from '@/test/support/examples';
import { newParent } from '@/test/support/families';
import { serverForTests } from '@/test/support/harness';

// Hashing every awkward password would take most of this file's time.
const server = serverForTests({ PASSWORD_TRIES_PER_HOUR: '2' });

/** Opening a route to everyone is a decision, so it takes a line here too. */
const PUBLIC_ROUTES = [
  'get /health',
  'get /about',
  'get /auth/options',
  'post /auth/code',
  'post /auth/verify',
  'post /auth/password',
  'get /editions',
  'get /speech/clips/:clipId',
  'get /speech/audio',
  'get /pictures/:name',
];

const AWKWARD_VALUES = [
  null,
  '',
  '\0',
  'a\ud83d',
  '9^9^9',
  '9'.repeat(5000),
  '('.repeat(100),
  '__proto__',
  -1,
  2 ** 53,
  [['\0']],
  { a: 1 },
];

const nameOf = ({ method, path }) => `${method} ${path}`;
const named = (some) => some.map((route) => [nameOf(route), route]);
const needsToken = (route) => !PUBLIC_ROUTES.includes(nameOf(route));
// A `sendingId` is the phone's own, and names no record.
const fieldsOf = (schema) => JSON.stringify(jsonSchemaOf(schema), (key, value) => (key === 'sendingId' ? null : value));
const namesRecord = ({ path, params, query, body }) =>
  /:id\b/.test(path) || [params, query, body].some((schema) => fieldsOf(schema).includes('"uuid"'));

test('no route is declared twice, and only the listed ones are public', () => {
  expect(new Set(routes.map(nameOf)).size).toBe(routes.length);
  expect(new Set(routes.filter(({ access }) => access === 'public').map(nameOf))).toEqual(new Set(PUBLIC_ROUTES));
});

test.each(named(routes.filter(needsToken)))('%s needs a valid token', async (_name, route) => {
  for (const client of [server.guest, apiClient(server.url, 'made-up')]) {
    expect(outcome(await send(client, route, { params: {}, query: {}, body: {} }))).toBe('401 signedOut');
  }
});

test.each(named(routes.filter(needsToken).filter(namesRecord)))(
  "%s hides another family's record",
  async (_name, route) => {
    const { family, request } = await exampleFor(server, route);
    const stranger = await newParent(server);
    const aboutNothing = JSON.parse(JSON.stringify(request).replace(/[\da-f-]{36}/g, () => randomUUID()));
    const toStranger = await send(stranger, route, request);
    const toOwner = await send(family.parent, route, request);

    expect(outcome(toStranger)).toBe('404 notFound');
    expect(toStranger.body).toEqual((await send(stranger, route, aboutNothing)).body);
    expect(toOwner.body, 'the example must name a real record').not.toEqual(toStranger.body);
  },
);

test.each(named(routes.filter(({ params, query, body }) => params ?? query ?? body)))(
  '%s takes any input calmly',
  async (_name, route) => {
    const { family, request } = await exampleFor(server, route);
    const values = [
      ...AWKWARD_VALUES,
      ...fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 1 }), { seed: 8, numRuns: 4 }),
    ];
    const places = Object.entries(request).flatMap(([part, fields]) =>
      Object.keys(fields).map((field) => [part, field]),
    );

    for (const [part, field] of places) {
      const replies = await Promise.all(
        values.map((value) => send(family.parent, route, { ...request, [part]: { ...request[part], [field]: value } })),
      );
      const isCalm = ({ status, body }) =>
        status < 400 || (status < 500 && ErrorCode.options.includes(body.error?.code));
      expect(
        values.filter((_, index) => !isCalm(replies[index])),
        `${part}.${field}`,
      ).toEqual([]);
    }
  },
);
