import path from 'node:path';
import { startTestServer } from '@/test/support/server';
import { answerKeyRoutes } from './answer-key';
import { WEB_FOLDER } from './export-app';

// Each browser worker forks one of these, so that a fault switched on in one test never reaches another.
void startTestServer({ webFolder: path.resolve(WEB_FOLDER), extraRoutes: answerKeyRoutes }).then((server) => {
  process.on('disconnect', () => void server.close().then(() => process.exit()));
  process.send?.(server.url);
});
