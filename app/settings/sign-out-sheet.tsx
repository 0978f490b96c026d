import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/sheet';
import { Callout } from '@/components/ui/tinted';
import { useAppSelector } from '@/hooks/use-store';
import { useSignOutMutation } from '@/lib/api/family';
import { hasUnsentWork } from '@/lib/store/quizzes';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [signOut, { isLoading }] = useSignOutMutation();
  const count = useAppSelector(
    ({ quizzes, session }) =>
      quizzes.held.filter((held) => held.accountId === session.accountId && hasUnsentWork(held)).length,
  );
  return (
    <ConfirmSheet
      title={t('settings.signOut.question')}
      text={t('settings.signOut.detail')}
      confirm={{
        label: t(count > 0 ? 'settings.signOut.anyway' : 'settings.signOut.title'),
        variant: count > 0 ? 'danger' : 'primary',
        busy: isLoading,
        onPress: signOut,
      }}
      onClose={onClose}
    >
      {count > 0 && <Callout tone="warning" icon="cloud-off" text={t('settings.signOut.unsent', { count })} />}
    </ConfirmSheet>
  );
}
