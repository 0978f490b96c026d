import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';

interface QuestionCaptionProps {
  caption: string;
  isNewType: boolean;
  onRead: () => void;
}

export function QuestionCaption({ caption, isNewType, onRead }: QuestionCaptionProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption" color="muted" className="flex-1">
        {caption}
      </Text>
      {isNewType && <Pill icon="auto-awesome" tone="warning" label={t('lesson.parts.newType')} />}
      <IconButton icon="volume-up" tone="primary" label={t('common.readAloud')} onPress={onRead} />
    </View>
  );
}
