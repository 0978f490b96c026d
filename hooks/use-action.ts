import { useTranslation } from 'react-i18next';
import { errorText, isOffline } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';
import { useAttempt } from './use-attempt';

/** Runs a button's action, one at a time, and reports a failure in a toast. */
export function useAction() {
  const { t } = useTranslation();
  const { attempt, isBusy } = useAttempt();

  const runAction = (action: () => Promise<unknown>, offlineMessage: string = t('common.needsInternet')) =>
    attempt(() => action().catch((error: unknown) => showToast(isOffline(error) ? offlineMessage : errorText(error))));

  return { runAction, isBusy };
}
