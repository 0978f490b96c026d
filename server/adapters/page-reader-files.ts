import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { downloadFile } from '@huggingface/hub';
import { parse } from 'yaml';
import { z } from 'zod';
import { failureMessage } from '@/server/process';

export const PageReaderSettings = z.object({
  /** One of the makers' models, without its "_det_onnx" or "_rec_onnx" ending: "PP-OCRv6_small". */
  OCR_MODEL: z.string().regex(/^[\w-]+$/),
  /** Holds the model's two folders. What is missing there is downloaded. */
  OCR_MODEL_DIR: z.string().default('.cache/ocr'),
  /** A mirror of the Hugging Face Hub. */
  OCR_HUB_URL: z.url().optional(),
});
export type PageReaderSettings = z.infer<typeof PageReaderSettings>;

export interface ReaderFiles {
  name: string;
  detectorPath: string;
  recogniserPath: string;
  dictionary: string[];
}

const MAKERS_ACCOUNT = 'PaddlePaddle';

const RecogniserConfig = z.object({ PostProcess: z.object({ character_dict: z.array(z.string()) }) });

async function download(repo: string, fileName: string, hubUrl?: string): Promise<Uint8Array> {
  const content = await downloadFile({ repo, path: fileName, hubUrl, xet: false });
  if (!content) throw new Error(`${repo} has no such file`);
  return new Uint8Array(await content.arrayBuffer());
}

async function obtain(settings: PageReaderSettings, part: 'det' | 'rec', fileName: string): Promise<string> {
  const folder = `${settings.OCR_MODEL}_${part}_onnx`;
  const file = path.resolve(settings.OCR_MODEL_DIR, folder, fileName);
  if (existsSync(file)) return file;

  const content = await download(`${MAKERS_ACCOUNT}/${folder}`, fileName, settings.OCR_HUB_URL).catch(
    (error: unknown) => {
      const advice = 'Check OCR_MODEL, set OCR_HUB_URL to a mirror, or put the file there.';
      throw new Error(`${file} is missing, and its download failed (${failureMessage(error)}). ${advice}`);
    },
  );
  // Renaming is atomic, so a crash or a second worker never sees half a file.
  const unfinished = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(unfinished, content);
  await rename(unfinished, file);
  return file;
}

export async function makersFiles(settings: PageReaderSettings): Promise<ReaderFiles> {
  const [detectorPath, recogniserPath, configPath] = await Promise.all([
    obtain(settings, 'det', 'inference.onnx'),
    obtain(settings, 'rec', 'inference.onnx'),
    obtain(settings, 'rec', 'inference.yml'),
  ]);
  // The failsafe schema keeps characters such as 1 and ~ as strings.
  const config = RecogniserConfig.parse(parse(await readFile(configPath, 'utf8'), { schema: 'failsafe' }));
  return { name: settings.OCR_MODEL, detectorPath, recogniserPath, dictionary: config.PostProcess.character_dict };
}
