import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useSecondsUntil } from '@/hooks/use-seconds-until';

const RESEND_AFTER_MS = 60_000;

export function ResendButton({ sentAt, onPress }: { sentAt: number; onPress: () => void }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(sentAt + RESEND_AFTER_MS);
  return (
    <Button
      variant="quiet"
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      disabled={seconds > 0}
      onPress={onPress}
    />
  );
}
