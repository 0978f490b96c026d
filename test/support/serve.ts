import { startTestServer } from './server';
import { answerKeyRoutes } from './answer-key';
import { demoRoute } from './demo-route';

void startTestServer({ webFolder: process.argv[2], extraRoutes: [...answerKeyRoutes, demoRoute] }).then((server) => {
  process.on('disconnect', () => void server.close().then(() => process.exit()));
  process.send?.(server.url);
});
