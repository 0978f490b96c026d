import { startTestServer } from './server';
import { answerKeyRoutes } from './answer-key';

void startTestServer({ webFolder: process.argv[2], extraRoutes: answerKeyRoutes }).then((server) => {
  process.on('disconnect', () => void server.close().then(() => process.exit()));
  process.send?.(server.url);
});
