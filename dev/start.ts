import './load-env';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { runProgram, stopSignal } from '@/server/process';
import { launchDevServer } from './launch';

const APP_PORT = process.env.APP_PORT || '8081';

runProgram(async () => {
  const server = await launchDevServer();
  console.log(`Web app        http://localhost:${APP_PORT}`);
  console.log('Phone          Scan the QR code below with Expo Go, on the same network.\n');

  // Expo gets the terminal itself, or it would draw no QR code and take no keys.
  const expo = spawn(
    process.execPath,
    [path.join(__dirname, 'expo.cjs'), 'start', '--port', APP_PORT, ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: `${server.port}` },
    },
  );
  void stopSignal().then(() => expo.kill());
  await once(expo, 'exit');
  await server.close();
  process.exitCode = expo.exitCode ?? 0;
});
