import { createLanguageModel } from '@/server/adapters/language-model';
import { openPageReader, type PageReader } from '@/server/adapters/page-reader';
import type { ReadingReply, ReadingRequest } from '@/server/adapters/paper-reader';
import { readPage } from '@/server/papers/read-page';

let reader: PageReader | undefined;

/** The worker stops a reading by killing this process. */
const { signal } = new AbortController();

async function read({ bytes, grade, printed, files, model }: ReadingRequest): Promise<ReadingReply> {
  reader ??= await openPageReader(files);
  return { page: await readPage(bytes, { reader, grade, printed, signal, model: createLanguageModel(model) }) };
}

process.on('message', async (request: ReadingRequest) => {
  process.send?.(await read(request).catch((error: Error): ReadingReply => ({ error })));
});
process.on('disconnect', () => process.exit());
