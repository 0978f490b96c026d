import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';

export function ShowMore({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <Button
        variant="quiet"
        icon="expand-more"
        label={t('report.showMore', { count })}
        onPress={onPress}
        className="-my-2 !py-0"
      />
    )
  );
}
