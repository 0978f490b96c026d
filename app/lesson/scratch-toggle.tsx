import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';

export function ScratchToggle({ isScratching, onPress }: { isScratching: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isScratching ? 'edit-off' : 'edit'}
      color="warningInk"
      label={t(isScratching ? 'lesson.closeScratch' : 'lesson.scratch')}
      onPress={onPress}
    />
  );
}
