import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { jsonSchemaOf } from '@/scripts/api-reference/openapi';
import { found } from '@/server/http/api-error';
import type { Route } from '@/server/http/route';
import type { apiClient } from './client';
import { newFamily, type Family } from './families';
import { checkedPaper } from './papers';
import { fetchQuiz, keepMistakes, takeQuiz } from './quizzes';
import type { TestServer } from './server';

type Fields = Record<string, unknown>;

interface ExampleRequest {
  params: Fields;
  query: Fields;
  body: Fields;
}

const firstLessonId = ({ lessons }: Family) => found(lessons[0], 'lesson').id;

const POINTS = [{ knowledgePointId: 'times-as-many' }];

/** How a family comes to own each kind of record that a path names. A new kind needs a line here. */
export const RECORDS: Record<string, (family: Family) => Promise<string>> = {
  '/children/:id': async ({ child }) => child.id,
  '/papers/:id': async ({ parent, child }) => (await checkedPaper(parent, child.id, [['24×3=|62']])).id,
  '/quizzes/:id': async (family) => (await fetchQuiz(family, firstLessonId(family))).id,
  async '/mistakes/:id'(family) {
    await keepMistakes(family, await takeQuiz(family, firstLessonId(family), 0));
    return (await family.parent.get(`/children/${family.child.id}/mistakes?subject=maths`)).body.entries[0].id;
  },
  '/tutor/sessions/:id': async ({ parent, child }) =>
    (await parent.post('/tutor/practice', { childId: child.id, points: POINTS }).expect(200)).body.id,
};

/** The least that a schema accepts, with the `known` values wherever a field has one of their names. */
function sample(schema: z.core.JSONSchema._JSONSchema, known: Fields): unknown {
  if (typeof schema === 'boolean') return null;
  const alternative = (schema.anyOf ?? schema.oneOf)?.[0];
  if (alternative) return sample(alternative, known);
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date-time') return new Date().toISOString();
  const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
    name,
    known[name] ?? (schema.required?.includes(name) ? sample(field, known) : undefined),
  ]);
  const byType: Fields = {
    object: Object.fromEntries(fields),
    string: 'a'.repeat(schema.minLength ?? 1),
    array: [],
    boolean: true,
  };
  return schema.const ?? schema.enum?.[0] ?? byType[String(schema.type)] ?? schema.minimum ?? 1;
}

/** A well-formed request about a new family's own records. */
export async function exampleFor(server: TestServer, route: Route) {
  const family = await newFamily(server);
  const known = {
    childId: family.child.id,
    courseId: family.child.mathsEditionId,
    lessonId: firstLessonId(family),
    unitId: `${family.child.englishEditionId}-u1`,
    points: POINTS,
    questionId: '1-1',
  };
  const makeRecord = Object.entries(RECORDS).find(([prefix]) => route.path.startsWith(prefix))?.[1];
  const fieldsOf = (schema: z.ZodType | undefined, values: Fields): Fields =>
    Object(sample(jsonSchemaOf(schema), values));
  const request: ExampleRequest = {
    params: fieldsOf(route.params, { ...known, id: await makeRecord?.(family) }),
    query: fieldsOf(route.query, known),
    body: fieldsOf(route.body, known),
  };
  return { family, request };
}

export function send(client: ReturnType<typeof apiClient>, route: Route, { params, query, body }: ExampleRequest) {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const request = client[route.method](path).query(query);
  if (!route.upload) return route.body ? request.send(body) : request;
  for (const [name, value] of Object.entries(body)) if (value !== undefined) request.field(name, String(value));
  return request.attach(route.upload.field, Buffer.from('not media'), 'upload');
}
