import { readFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import type { z } from 'zod';
import { STATUSES } from '@/server/http/api-error';
import type { Route } from '@/server/http/route';
import { routes } from '@/server/routes';
import { contractNames, nameOf, type ContractNames } from './contracts';
import { jsonSchemaOf, openApiDocument } from './openapi';

const PAGE = 'docs/api.md';
const MARKER = '<!-- `npm run docs:api` writes the rest of this page. -->';

const code = (words: (string | undefined)[]) => words.flatMap((word) => (word ? `\`${word}\`` : [])).join(', ');

const table = (headings: string[], rows: string[][]) =>
  [headings, headings.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

function routeRow(route: Route, names: ContractNames): string[] {
  const describe = (schema?: z.ZodType) => nameOf(schema, names) ?? Object.keys(jsonSchemaOf(schema).properties ?? {});
  const reply = code([describe(route.reply)].flat());
  return [
    code([`${route.method.toUpperCase()} ${route.path}`]),
    route.access === 'public' ? `${route.summary} (no token)` : route.summary,
    code([describe(route.query), describe(route.body), route.upload?.field].flat()),
    { json: reply || '204', lines: `Lines of ${reply}`, file: 'A file' }[route.sends],
  ];
}

function errorRows(): string[][] {
  const codesOf = (status: number) => Object.entries(STATUSES).flatMap(([name, each]) => (each === status ? name : []));
  return [...new Set(Object.values(STATUSES))].sort().map((status) => [`${status}`, code(codesOf(status))]);
}

const formatted = async (file: string, text: string) => ({
  file,
  text: await format(text, { ...(await resolveConfig(file)), filepath: file }),
});

export async function apiReferenceFiles() {
  const names = await contractNames();
  const [introduction] = (await readFile(PAGE, 'utf8')).split(MARKER);
  const page = [
    `${introduction}${MARKER}`,
    '## Routes',
    table(
      ['Route', 'Does', 'Takes', 'Gives'],
      routes.map((route) => routeRow(route, names)),
    ),
    '## Error codes',
    table(['Status', 'Codes'], errorRows()),
  ];
  return Promise.all([
    formatted(PAGE, page.join('\n\n')),
    formatted('docs/openapi.json', JSON.stringify(openApiDocument(routes, names))),
  ]);
}
