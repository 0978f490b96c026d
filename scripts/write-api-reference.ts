import { writeFile } from 'node:fs/promises';
import { runProgram } from '@/server/process';
import { apiReferenceFiles } from './api-reference';

runProgram(async () => {
  for (const { file, text } of await apiReferenceFiles()) await writeFile(file, text);
});
