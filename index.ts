import Constants from 'expo-constants';
import { startApp } from '@/app/shell/start-app';
import { activationCodeBilling } from '@/lib/billing';

startApp({ apiAddress: Constants.expoConfig?.extra?.apiAddress, billing: activationCodeBilling });
