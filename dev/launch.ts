import { createDevServer } from './create-dev-server';
import { databaseName, ensureDatabase, findDatabaseAddress } from './database';
import { ensureDemoAccount } from './demo/account';
import { tendDemoFamily } from './demo/family';
import { DEMO_SIGN_IN } from './demo-sign-in';
import { codeIn, type Deliver } from './outbox';

const printMessage: Deliver = (message) => {
  const code = codeIn(message);
  console.log(code ? `Code for ${message.to}: ${code}` : `To ${message.to}: ${message.text}`);
};

/** Starts the dev server on the developer's own database, and says how to get in. */
export async function launchDevServer() {
  const DATABASE_URL = await findDatabaseAddress();
  await ensureDatabase(DATABASE_URL);
  const server = await createDevServer({ environment: { ...process.env, DATABASE_URL }, onMessage: printMessage });
  const demoAccount = await ensureDemoAccount(server.services);

  console.log(`Thinkling API  http://localhost:${server.port} (database "${databaseName(DATABASE_URL)}")`);
  for (const notice of server.notices) console.log(`Stand-in       ${notice}`);
  console.log(
    `Demo sign-in   ${DEMO_SIGN_IN.identifier}, password ${DEMO_SIGN_IN.password} (its history takes a moment to make)`,
  );

  // It takes some seconds, which the app spends building anyway.
  const stopping = new AbortController();
  const tending = tendDemoFamily(server.services, demoAccount, { signal: stopping.signal }).catch((error: unknown) => {
    if (!stopping.signal.aborted) console.error('The demo family could not be made:', error);
  });
  return {
    port: server.port,
    async close() {
      stopping.abort();
      await tending;
      await server.close();
    },
  };
}
