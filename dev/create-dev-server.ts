import type { DestinationStream } from 'pino';
import { CLIP_FOLDER } from '@/content/english';
import { createAdapters } from '@/server/adapters';
import { createServer } from '@/server/create-server';
import type { Route } from '@/server/http/route';
import { createLog } from '@/server/log';
import { routes } from '@/server/routes';
import { systemClock, type Clock } from '@/server/services';
import { readSettings, Settings, withoutBlanks, type Environment } from '@/server/settings';
import { MIGRATIONS_FOLDER } from './database';
import { outboxRoute, type Deliver, type SentMessage } from './outbox';
import { startStandIns } from './stand-ins';
import type { StandIn } from './stand-ins/stand-in';
import { subscriptionSwitch } from './subscription-switch';

export interface DevServerOptions {
  environment: Environment;
  clock?: Clock;
  logTo?: DestinationStream;
  onMessage?: Deliver;
  webFolder?: string;
  extraRoutes?: Route[];
}

const RATE_LIMITS = Object.keys(Settings.shape).filter((name) => /_PER_\w*(MINUTE|HOUR|DAY)$/.test(name));

const DEV_DEFAULTS: Environment = {
  SECRET_KEY: 'a key for development only, known to everyone',
  LOG_LEVEL: 'warn',
  DEFAULT_DAILY_MINUTES: '1440',
  ...Object.fromEntries(RATE_LIMITS.map((name) => [name, '1000000'])),
};

/** The real server and adapters, with a stand-in for each outside service that has no settings. */
export async function createDevServer(options: DevServerOptions) {
  const { clock = systemClock, extraRoutes = [], webFolder } = options;
  const given = withoutBlanks(options.environment);
  const outbox: SentMessage[] = [];
  const standIns = await startStandIns(given, (message) => {
    outbox.push(message);
    options.onMessage?.(message);
  });
  const running: StandIn[] = Object.values(standIns).filter((standIn) => standIn !== null);
  const settings = readSettings(
    running.reduce((all, standIn) => ({ ...all, ...standIn.settings }), { ...DEV_DEFAULTS, ...given }),
  );
  const devRoutes = [outboxRoute(outbox), subscriptionSwitch, ...running.flatMap((standIn) => standIn.routes ?? [])];
  const server = await createServer({
    settings,
    clock,
    webFolder,
    log: createLog(settings.LOG_LEVEL, options.logTo),
    adapters: await createAdapters(settings),
    openPaperReader: () => standIns.paperReader.open(settings),
    routes: [...routes, ...devRoutes, ...extraRoutes],
    migrationsFolder: MIGRATIONS_FOLDER,
    clipFolder: CLIP_FOLDER,
  });
  return {
    ...server,
    standIns,
    outbox,
    notices: running.map(({ notice }) => notice),
    async close() {
      await server.close();
      await Promise.all(running.map((standIn) => standIn.close()));
    },
  };
}
