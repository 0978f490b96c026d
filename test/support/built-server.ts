import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { TestServer } from './server';

const READY_LINES = { index: '"Listening"', worker: '"Checking papers"' };

/** The production build in a process of its own, on the same database and stand-ins as `beside`. */
export async function startBuiltServer(
  beside: TestServer,
  overrides: Record<string, string> = {},
  entry: keyof typeof READY_LINES = 'index',
) {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build-server.ts']);
  const settings = Object.entries(beside.services.settings).map(([name, value]) => [name, String(value ?? '')]);
  const child = spawn(process.execPath, [`dist/server/${entry}.mjs`], {
    env: { ...Object.fromEntries(settings), PAPER_WORKERS: '0', ...overrides, NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes(READY_LINES[entry]) && resolve(JSON.parse(line).port),
    );
    void exited.then(() => reject(new Error('The server did not start')));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exited;
    },
  };
}
