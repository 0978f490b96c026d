import { createServer } from './create-server';
import { runProgram, stopSignal } from './process';
import { built, productionParts } from './production';
import { routes } from './routes';
import { readSettings } from './settings';

runProgram(async () => {
  const parts = await productionParts(readSettings(process.env));
  const server = await createServer({ ...parts, routes, webFolder: built('../web') });
  parts.log.info({ port: server.port }, 'Listening');
  await stopSignal();
  await server.close();
  parts.log.info('Stopped');
});
