import { spawnSync } from 'node:child_process';
import path from 'node:path';

// Anything after the folder goes to Playwright: `lesson --project zh` takes only those.
const [folder, ...filters] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run screenshots -- DIR');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config',
    path.join(__dirname, 'playwright.config.ts'),
    ...filters,
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_FOLDER: path.resolve(process.env.INIT_CWD ?? '.', folder) },
  },
);
process.exit(status ?? 1);
