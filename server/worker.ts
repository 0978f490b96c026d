import { startBackend } from './create-server';
import { runProgram, stopSignal } from './process';
import { productionParts } from './production';
import { readSettings } from './settings';

runProgram(async () => {
  const settings = readSettings(process.env);
  // It may share its settings with API processes that check no papers.
  const parts = await productionParts({ ...settings, PAPER_WORKERS: Math.max(1, settings.PAPER_WORKERS) });
  const { stop } = await startBackend(parts);
  parts.log.info('Checking papers');
  await stopSignal();
  await stop();
  parts.log.info('Stopped');
});
