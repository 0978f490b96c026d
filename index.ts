import Constants from 'expo-constants';
import { startApp } from '@/app/shell/start-app';

startApp({ apiAddress: Constants.expoConfig?.extra?.apiAddress });
