import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { MarkedSheet } from './marked-sheet';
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
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="onMaths"
          icon="photo-camera"
          label={t('papers.camera')}
          onPress={openCamera}
          className="grow"
        />
        <Button
          variant="onMaths"
          icon="photo-library"
          label={t('papers.gallery')}
          onPress={openGallery}
          className="grow"
        />
      </View>
    </HeroCard>
  );
}
