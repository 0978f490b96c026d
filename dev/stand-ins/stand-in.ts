import { once } from 'node:events';
import type { Express } from 'express';
import { listeningPort } from '@/server/create-server';
import type { Route } from '@/server/http/route';
import type { Environment } from '@/server/settings';

export const LOOPBACK = '127.0.0.1';

/** A local server that speaks an outside service's protocol, so that the real adapter runs against it. */
export interface StandIn {
  /** Printed at the start. */
  notice: string;
  /** They point the adapter at it. */
  settings: Environment;
  /** Its switches, under /dev. */
  routes?: Route[];
  close(): Promise<void>;
}

export async function serveLocally(app: Express) {
  const server = app.listen(0, LOOPBACK);
  return {
    url: `http://${LOOPBACK}:${await listeningPort(server)}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
