import { connectDatabase } from '@/server/database/connection';
import { createLog } from '@/server/log';
import { runProgram } from '@/server/process';
import { systemClock } from '@/server/services';
import { readSettings } from '@/server/settings';
import { readCommand } from './commands';

runProgram(async () => {
  const task = readCommand(process.argv.slice(2));
  const { db, pool } = connectDatabase(readSettings(process.env), createLog('silent'));
  for (const line of await task({ db, clock: systemClock })) console.log(line);
  await pool.end();
});
