// Builds what ships, for every platform, and fails if any of it comes from the project's tooling.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_FOLDER = '.cache/release';
const TOOLING = /^(\.\.\/)*\/?(dev|test|bench|scripts)\//;

function sourcesUnder(folder: string): string[] {
  const maps = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) => file.endsWith('.map'));
  return maps.flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);
}

function check(name: string, folder: string, ownFile: string) {
  const sources = sourcesUnder(folder);
  assert(
    sources.some((source) => source.endsWith(ownFile)),
    `The ${name} build's source maps do not list ${ownFile}`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING.test(source)),
    [],
    `The ${name} build holds tooling`,
  );
  console.log(`${name}: ${sources.length} sources, none from dev/, test/, bench/ or scripts/`);
}

execSync('npm run -s build:server', { stdio: 'inherit' });
check('server', 'dist/server', 'server/create-server.ts');

execSync(`npx expo export --source-maps --output-dir ${APP_FOLDER}`, { stdio: ['ignore', 'ignore', 'inherit'] });
for (const platform of ['web', 'ios', 'android']) {
  check(platform, path.join(APP_FOLDER, '_expo/static/js', platform), '/app/shell/start-app.tsx');
}
