import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { extract } from 'tar';
import { parse } from 'yaml';
import { z } from 'zod';
import { failureMessage } from '@/server/process';

export const PageReaderSettings = z.object({
  /** A PaddleOCR model name without its "_det_onnx" or "_rec_onnx" suffix: "PP-OCRv6_small". */
  OCR_MODEL: z.string().regex(/^[\w-]+$/),
  /** The parent of the detector and recogniser directories. Missing ones are downloaded. */
  OCR_MODEL_DIR: z.string().default('.cache/ocr'),
  /** The base URL of the model archives. The default is PaddlePaddle's own download server. */
  OCR_DOWNLOAD_URL: z
    .url()
    .default('https://paddle-model-ecology.bj.bcebos.com/paddlex/official_inference_model/paddle3.0.0'),
});
export type PageReaderSettings = z.infer<typeof PageReaderSettings>;

export interface ReaderFiles {
  name: string;
  detectorPath: string;
  recogniserPath: string;
  dictionary: string[];
}

const WEIGHTS_FILE = 'inference.onnx';
const CONFIG_FILE = 'inference.yml';

const RecogniserConfig = z.object({ PostProcess: z.object({ character_dict: z.array(z.string()) }) });

/** Extracts `fileNames` from the single top-level directory of the tar archive at `url`. */
async function downloadArchive(url: string, outputDirectory: string, fileNames: string[]): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  await mkdir(outputDirectory, { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(outputDirectory, 'download-'));
  try {
    const archivePath = path.join(temporaryDirectory, 'archive.tar');
    await writeFile(archivePath, Buffer.from(await response.arrayBuffer()));
    await extract({ file: archivePath, cwd: temporaryDirectory, strip: 1, strict: true });
    // A rename is atomic, so a concurrent worker never reads a partial file.
    for (const fileName of fileNames) {
      await rename(path.join(temporaryDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

/** Returns the directory of `modelName`, and first downloads it if any of `fileNames` is missing. */
async function ensureModelDirectory(settings: PageReaderSettings, modelName: string, fileNames: string[]) {
  const directory = path.resolve(settings.OCR_MODEL_DIR, modelName);
  const missingPath = fileNames.map((fileName) => path.join(directory, fileName)).find((file) => !existsSync(file));
  if (!missingPath) return directory;

  const url = `${settings.OCR_DOWNLOAD_URL.replace(/\/$/, '')}/${modelName}_infer.tar`;
  try {
    await downloadArchive(url, directory, fileNames);
    return directory;
  } catch (error) {
    throw new Error(
      `${missingPath} is missing, and downloading ${url} failed (${failureMessage(error)}). ` +
        'Check OCR_MODEL, set OCR_DOWNLOAD_URL to a mirror, or copy the file to that path.',
    );
  }
}

export async function loadOcrModelFiles(settings: PageReaderSettings): Promise<ReaderFiles> {
  const name = settings.OCR_MODEL;
  const detectorDirectory = await ensureModelDirectory(settings, `${name}_det_onnx`, [WEIGHTS_FILE]);
  const recogniserDirectory = await ensureModelDirectory(settings, `${name}_rec_onnx`, [WEIGHTS_FILE, CONFIG_FILE]);
  const configText = await readFile(path.join(recogniserDirectory, CONFIG_FILE), 'utf8');
  // The failsafe schema keeps characters such as 1 and ~ as strings.
  const config = RecogniserConfig.parse(parse(configText, { schema: 'failsafe' }));
  return {
    name,
    detectorPath: path.join(detectorDirectory, WEIGHTS_FILE),
    recogniserPath: path.join(recogniserDirectory, WEIGHTS_FILE),
    dictionary: config.PostProcess.character_dict,
  };
}
