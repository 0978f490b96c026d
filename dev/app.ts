import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { startApp } from '@/app/shell/start-app';
import { localBilling } from './local-billing';
import { DevPanel } from './panel/dev-panel';
import { samplePapers } from './sample-papers';

/** The API runs on the machine that serves the app. With no port of its own, it serves the app itself. */
function devApiAddress() {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return port ? `http://${host}:${port}` : '';
}

startApp({ apiAddress: devApiAddress(), billing: localBilling, samplePapers, Overlay: DevPanel });
