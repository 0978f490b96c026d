import { z } from 'zod';
import { version } from '@/package.json';
import type { Route } from '@/server/http/route';
import { ErrorReply } from '@/shared/contracts/errors';
import { nameOf, type ContractNames } from './contracts';

const BINARY = { type: 'string', contentMediaType: 'application/octet-stream' };

/** zod spells out what a format or an integer already says. */
function dropImplied({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

export function jsonSchemaOf(schema: z.ZodType = z.object({})) {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
    override: dropImplied,
  });
  return described;
}

function parameters(place: 'path' | 'query', schema?: z.ZodType) {
  const { properties = {}, required = [] } = jsonSchemaOf(schema);
  return Object.entries(properties).map(([name, each]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: each,
  }));
}

function operation(route: Route, names: ContractNames) {
  const content = (mediaType: string, schema: z.ZodType) => ({
    [mediaType]: { schema: { title: nameOf(schema, names), ...jsonSchemaOf(schema) } },
  });

  function requestBody({ body, upload }: Route) {
    if (!upload) return body && { required: true, content: content('application/json', body) };
    const { properties, required = [] } = jsonSchemaOf(body);
    const files = { type: 'array', items: BINARY, minItems: 1, maxItems: upload.maxFiles };
    const schema = {
      type: 'object',
      properties: { ...properties, [upload.field]: files },
      required: [...required, upload.field],
    };
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }

  function success({ sends, reply }: Route) {
    if (sends === 'file') return { 200: { description: 'The file', content: { '*/*': { schema: BINARY } } } };
    if (!reply) return { 204: { description: 'Done' } };
    if (sends === 'lines')
      return { 200: { description: 'One value on each line', content: content('application/x-ndjson', reply) } };
    return { 200: { description: 'Done', content: content('application/json', reply) } };
  }

  return {
    summary: route.summary,
    security: route.access === 'public' ? [] : undefined,
    parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
    requestBody: requestBody(route),
    responses: { ...success(route), default: { $ref: '#/components/responses/Error' } },
  };
}

export function openApiDocument(routes: Route[], names: ContractNames) {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: operation(route, names) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Thinkling API', version },
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A refusal or a fault',
          content: { 'application/json': { schema: jsonSchemaOf(ErrorReply) } },
        },
      },
    },
  };
}
