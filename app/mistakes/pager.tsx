import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface PagerProps {
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

export function Pager({ page, pageCount, onChange }: PagerProps) {
  const { t } = useTranslation();
  if (pageCount < 2) return null;
  return (
    <View className="flex-row items-center justify-center gap-3">
      {page > 1 && (
        <IconButton
          icon="chevron-left"
          tone="primary"
          label={t('mistakes.previousPage')}
          repeats
          onPress={() => onChange(page - 1)}
        />
      )}
      <Text color="muted">{t('mistakes.page', { page, pageCount })}</Text>
      {page < pageCount && (
        <IconButton
          icon="chevron-right"
          tone="primary"
          label={t('mistakes.nextPage')}
          repeats
          onPress={() => onChange(page + 1)}
        />
      )}
    </View>
  );
}
