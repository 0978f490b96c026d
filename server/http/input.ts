import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';
import { LIMITS } from '@/shared/limits';
import { ApiError } from './api-error';

export interface Upload {
  field: string;
  maxFiles: number;
  maxBytes: number;
}

const MAX_FORM_FIELDS = 10;

/** PostgreSQL can store neither NUL nor half of an emoji, which a field's length limit can leave behind. */
const storable = (_key: string, value: unknown) =>
  typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;

export const storableFields = (fields: unknown): unknown => JSON.parse(JSON.stringify(fields ?? {}), storable);

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown, code: 'badRequest' | 'notFound'): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues.slice(0, 3).map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new ApiError(code, faults.join('; '));
}

const runMiddleware = (middleware: RequestHandler, request: Request, response: Response) =>
  new Promise<void>((resolve, reject) => {
    void middleware(request, response, (error?: unknown) => (error ? reject(error) : resolve()));
  });

const jsonParser = express.json({ limit: LIMITS.jsonBytes, reviver: storable });

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await runMiddleware(jsonParser, request, response).catch((error: { type?: string }) => {
    throw error.type === 'entity.too.large'
      ? new ApiError('tooLarge', `A request may hold at most ${LIMITS.jsonBytes / 1024} kB of JSON.`)
      : new ApiError('badRequest', 'The body is not valid JSON.');
  });
  return request.body ?? {};
}

function uploadRefusal(code: string | undefined, { field, maxFiles, maxBytes }: Upload): ApiError {
  if (code === 'LIMIT_FILE_SIZE') return new ApiError('tooLarge', `A file may be at most ${maxBytes / 2 ** 20} MB.`);
  if (code === 'LIMIT_FILE_COUNT' || code === 'LIMIT_UNEXPECTED_FILE') {
    return new ApiError('badRequest', `Files go in the field "${field}", ${maxFiles} at most.`);
  }
  return new ApiError('badRequest', 'The upload is malformed or was cut off.');
}

/** Gives the form's text fields, and leaves its files on the request. */
export async function readForm(request: Request, response: Response, upload: Upload): Promise<unknown> {
  const { field, maxFiles, maxBytes } = upload;
  const limits = {
    fileSize: maxBytes,
    files: maxFiles,
    fields: MAX_FORM_FIELDS,
    fieldSize: LIMITS.jsonBytes,
    fieldNestingDepth: 0,
  };
  await runMiddleware(multer({ limits }).array(field, maxFiles), request, response).catch(
    (error: { code?: string }) => {
      throw uploadRefusal(error.code, upload);
    },
  );
  if (uploadedFiles(request).length === 0)
    throw new ApiError('badRequest', `Send a file in the multipart field "${field}".`);
  return storableFields(request.body);
}

/** Only the bytes: a file's claimed name and type prove nothing. */
export const uploadedFiles = ({ files }: Request): Buffer[] =>
  Array.isArray(files) ? files.map(({ buffer }) => buffer) : [];
