import './load-env';
import { runProgram, stopSignal } from '@/server/process';
import { launchDevServer } from './launch';

runProgram(async () => {
  const server = await launchDevServer();
  await stopSignal();
  await server.close();
});
