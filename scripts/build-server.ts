import { cp, rm } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { CLIP_FOLDER } from '@/content/english';
import { dependencies } from '@/package.json';
import { runProgram } from '@/server/process';

const ENTRIES = {
  index: 'server/index.ts',
  worker: 'server/worker.ts',
  'reading-process': 'server/papers/job/reading-process.ts',
  operator: 'server/operator/index.ts',
};
const PRODUCT_SOURCE = /^(server|drizzle|content|shared)\//;

const survivesPruning = (name: string) =>
  isBuiltin(name) || Object.keys(dependencies).some((dependency) => `${name}/`.startsWith(`${dependency}/`));

runProgram(async () => {
  const outdir = process.argv[2] ?? 'dist/server';
  await rm(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: ENTRIES,
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    sourcemap: true,
    metafile: true,
  });
  const strays = Object.keys(metafile.inputs).filter((file) => !PRODUCT_SOURCE.test(file));
  if (strays.length > 0) throw new Error(`The server bundle must not hold ${strays.join(', ')}`);
  const lacking = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .find(({ external, path: name }) => external && !survivesPruning(name));
  if (lacking) throw new Error(`The server imports ${lacking.path}, which is not among its dependencies`);
  await cp(CLIP_FOLDER, path.join(outdir, 'clips'), { recursive: true });
  await cp('drizzle/migrations', path.join(outdir, 'migrations'), { recursive: true });
  await cp('server/adapters/glyph-spotter.onnx', path.join(outdir, 'glyph-spotter.onnx'));
  console.log(`Built the server in ${outdir}`);
});
