import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, writeFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { stringify } from 'yaml';
import { packagedReaderFiles } from '@/dev/page-reader';
import { scripts } from '@/package.json';
import type { Environment } from '@/server/settings';
import type { TestServer } from './server';

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

const FOLDER = '.cache/built-server';
const READY_LINES = { index: '"Listening"', worker: '"Checking papers"' };
const MEMORY_FLAGS = scripts.start.match(/--max-\S+/g) ?? [];
const USAGE_REPORTER = `data:text/javascript,process.on('SIGUSR2', () =>
  console.log(JSON.stringify({ msg: 'Usage', ...process.cpuUsage(), rss: process.memoryUsage.rss() })))`;

/** The production build, beside the packaged OCR model laid out as the makers' are, so that nothing is downloaded. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build-server.ts', FOLDER]);
  const { detectorPath, recogniserPath, dictionary } = packagedReaderFiles();
  await cp(detectorPath, `${FOLDER}/packaged_det_onnx/inference.onnx`);
  await cp(recogniserPath, `${FOLDER}/packaged_rec_onnx/inference.onnx`);
  await writeFile(
    `${FOLDER}/packaged_rec_onnx/inference.yml`,
    stringify({ PostProcess: { character_dict: dictionary } }),
  );
}

/** Runs what `buildServer` made in a process of its own, on the same database and stand-ins as `beside`. */
export async function startBuiltServer(
  beside: TestServer,
  overrides: Environment = {},
  entry: keyof typeof READY_LINES = 'index',
) {
  const settings = Object.entries(beside.services.settings).map(([name, value]) => [name, String(value ?? '')]);
  const own = { PAPER_WORKERS: '0', LOG_LEVEL: 'info', OCR_MODEL: 'packaged', OCR_MODEL_DIR: FOLDER };
  const child = spawn(process.execPath, [...MEMORY_FLAGS, '--import', USAGE_REPORTER, `${FOLDER}/${entry}.mjs`], {
    env: { ...Object.fromEntries(settings), ...own, ...overrides, NODE_ENV: 'production' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logs: string[] = [];
  const output = createInterface(child.stdout).on('line', (line) => logs.push(line));

  const nextLineWith = <Fields>(words: string) =>
    new Promise<Fields>((resolve, reject) => {
      output.on('line', function listen(line) {
        if (!line.includes(words)) return;
        output.off('line', listen);
        resolve(JSON.parse(line));
      });
      void exited.then(() => reject(new Error(`The server ended before it logged ${words}`)));
    });

  const { port } = await nextLineWith<{ port: number }>(READY_LINES[entry]);
  return {
    url: `http://127.0.0.1:${port}`,
    logs,
    async usage() {
      child.kill('SIGUSR2');
      const { user, system, rss } = await nextLineWith<NodeJS.CpuUsage & { rss: number }>('"Usage"');
      return { cpuMs: (user + system) / 1000, megabytes: Math.round(rss / 2 ** 20) };
    },
    /** Gives the exit code. */
    async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
