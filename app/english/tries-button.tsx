import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import type { Tries } from './use-tries';

export function TriesButton({ tries: { isOver, canCheck, check }, onGoOn }: { tries: Tries; onGoOn: () => void }) {
  const { t } = useTranslation();
  return isOver ? (
    <Button variant="english" icon="arrow-forward" label={t('common.continue')} onPress={onGoOn} />
  ) : (
    <Button variant="english" icon="check" label={t('answer.check')} disabled={!canCheck} onPress={check} />
  );
}
