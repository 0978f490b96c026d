import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** A test server in a process of its own, for test runners that can't load the server's code. */
export async function forkServer(webFolder?: string) {
  const server = fork(path.join(__dirname, 'serve.ts'), webFolder ? [path.resolve(webFolder)] : [], {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(server, 'exit');
  const [url] = await Promise.race([once(server, 'message'), exited]);
  if (typeof url !== 'string') throw new Error('The server did not start');
  return {
    url,
    async close() {
      server.disconnect();
      await exited;
    },
  };
}
