import type { Request, Response } from 'express';
import { z } from 'zod';
import { authenticate, type Caller } from '@/server/auth/tokens';
import type { Services } from '@/server/services';
import { parseInput, readForm, readJson, storableFields, uploadedFiles, type Upload } from './input';

export const IdParams = z.object({ id: z.uuid() });

interface Declaration<Params = unknown, Query = unknown, Body = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** Left out, the route needs a token. */
  access?: 'public';
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** JSON, or with `upload` the form's text fields. */
  body?: z.ZodType<Body>;
  upload?: Upload;
}

interface Call<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  files: Buffer[];
  ip: string;
  /** A public route has none. */
  readonly caller: Caller;
}

interface Handled<Params, Query, Body, Result> extends Declaration<Params, Query, Body> {
  handler(call: Call<Params, Query, Body>, services: Services): Result | Promise<Result>;
}

export interface Route extends Declaration {
  sends: 'json' | 'lines' | 'file';
  reply?: z.ZodType;
  serve(request: Request, response: Response, services: Services): Promise<void>;
}

interface FileReply {
  bytes: Uint8Array;
  contentType: string;
  cacheControl?: string;
}

/** A part that the route does not declare is typed `unknown`, so nothing can be read from it unchecked. */
const declared = <Value>(schema?: z.ZodType<Value>) => schema ?? z.custom<Value>();

/** The token comes first, so that a stranger's upload is never held in memory. */
async function handle<Params, Query, Body, Result>(
  spec: Handled<Params, Query, Body, Result>,
  request: Request,
  response: Response,
  services: Services,
): Promise<Result> {
  const caller = spec.access === 'public' ? null : await authenticate(services, request.get('authorization'));
  const body = await (spec.upload ? readForm(request, response, spec.upload) : readJson(request, response));
  const call = {
    params: parseInput(declared(spec.params), storableFields(request.params), 'notFound'),
    query: parseInput(declared(spec.query), spec.query && storableFields(request.query), 'badRequest'),
    body: parseInput(declared(spec.body), body, 'badRequest'),
    files: uploadedFiles(request),
    ip: request.ip ?? '',
    get caller() {
      if (!caller) throw new Error(`${spec.path} is public, so it has no caller`);
      return caller;
    },
  };
  return spec.handler(call, services);
}

/** Answers with JSON cut down to the fields of `reply`, or with 204 when there is no `reply`. */
export function route<Params, Query, Body, Reply = void>(
  spec: Handled<Params, Query, Body, NoInfer<Reply>> & { reply?: z.ZodType<Reply> },
): Route {
  return {
    ...spec,
    sends: 'json',
    async serve(request, response, services) {
      const result = await handle(spec, request, response, services);
      if (spec.reply) response.json(spec.reply.parse(result));
      else response.status(204).end();
    },
  };
}

/** Sends each value that the handler yields as a line of JSON. The handler runs to its end even if the phone leaves. */
export function streamRoute<Params, Query, Body, Line>(
  spec: Handled<Params, Query, Body, AsyncIterable<NoInfer<Line>>> & { reply: z.ZodType<Line> },
): Route {
  const headers = {
    'Content-Type': 'application/x-ndjson; charset=utf-8',
    // These two keep compression and nginx from holding a line back.
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
  };
  return {
    ...spec,
    sends: 'lines',
    async serve(request, response, services) {
      for await (const line of await handle(spec, request, response, services)) {
        const json = JSON.stringify(spec.reply.parse(line));
        if (!response.headersSent) response.set(headers);
        response.write(`${json}\n`);
      }
      response.end();
    },
  };
}

/** Honours a byte range, without which iOS will not play audio. */
export function fileRoute<Params, Query, Body>(spec: Handled<Params, Query, Body, FileReply>): Route {
  return {
    ...spec,
    sends: 'file',
    async serve(request, response, services) {
      const { bytes, contentType, cacheControl = 'no-store' } = await handle(spec, request, response, services);
      response.set({ 'Content-Type': contentType, 'Cache-Control': cacheControl, 'Accept-Ranges': 'bytes' });
      const ranges = request.range(bytes.length);
      const range = Array.isArray(ranges) ? ranges[0] : undefined;
      if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
      response.send(range ? bytes.subarray(range.start, range.end + 1) : bytes);
    },
  };
}
