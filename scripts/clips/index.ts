import { execFileSync } from 'node:child_process';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { CLIP_FOLDER, clipName, spokenTexts } from '@/content/english/audio';
import { runProgram } from '@/server/process';

runProgram(async () => {
  const textsByName = new Map(spokenTexts().map((text) => [clipName(text), text]));
  await mkdir(CLIP_FOLDER, { recursive: true });
  const recorded = new Set(await readdir(CLIP_FOLDER));
  const unused = [...recorded].filter((name) => !textsByName.has(name));
  const missing = [...textsByName].filter(([name]) => !recorded.has(name));
  console.log(`Deleting ${unused.length} unused clips and recording ${missing.length}`);

  await Promise.all(unused.map((name) => rm(path.join(CLIP_FOLDER, name))));
  if (missing.length === 0) return;
  const input = JSON.stringify(Object.fromEntries(missing.map(([name, text]) => [text, path.join(CLIP_FOLDER, name)])));
  execFileSync('python3', ['-B', 'scripts/clips/record.py'], { input, stdio: ['pipe', 'inherit', 'inherit'] });
});
