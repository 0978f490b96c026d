import { readFileSync } from 'node:fs';
import { packagedReaderFiles } from '@/dev/page-reader';
import { samplePhoto, type SampleId } from '@/dev/papers/samples';
import { openPageReader } from '@/server/adapters/page-reader';
import { readPage, type PageServices } from '@/server/papers/read-page';
import type { MarkedPage, PaperMark } from '@/shared/paper';

const reader = openPageReader(packagedReaderFiles());

export const sample = (id: SampleId) => readFileSync(samplePhoto(id));

export const readPhoto = async (bytes: Uint8Array, services: Partial<PageServices> = {}) =>
  readPage(bytes, { reader: await reader, model: null, signal: new AbortController().signal, ...services });

export const marked = ({ questions }: MarkedPage, mark: PaperMark) =>
  questions.filter((question) => question.mark === mark).map(({ text, answer }) => `${text} ${answer}`);
