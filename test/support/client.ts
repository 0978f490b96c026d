import supertest from 'supertest';

export function apiClient(url: string, token?: string) {
  const call = (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: object) => {
    const request = supertest(url)[method](path);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return { get: call('get'), post: call('post'), put: call('put'), patch: call('patch'), delete: call('delete') };
}

/** A reply as "200" or "403 lessonLocked". */
export const outcome = ({ status, body }: supertest.Response) => [status, body.error?.code].join(' ').trim();

export const atOnce = <Reply>(times: number, send: (index: number) => PromiseLike<Reply>) =>
  Promise.all(Array.from({ length: times }, (_, index) => send(index)));
