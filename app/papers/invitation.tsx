import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { MarkedSheet } from './marked-sheet';
import { PhotoButtons } from './photo-buttons';
import type { PaperCheck } from './use-paper-check';

export function Invitation({ openCamera, openGallery }: PaperCheck) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  return (
    <HeroCard className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="heading" color="onFill">
            {t('papers.invite')}
          </Text>
          <Text color="onFill">{t('papers.inviteDetail')}</Text>
        </View>
        {!isNarrow && <MarkedSheet />}
      </View>
      <PhotoButtons variant="onMaths" openCamera={openCamera} openGallery={openGallery} />
    </HeroCard>
  );
}
