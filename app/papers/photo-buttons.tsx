import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import type { PaperCheck } from './use-paper-check';

type PhotoButtonsProps = Pick<PaperCheck, 'openCamera' | 'openGallery'> & Pick<ButtonProps, 'variant'>;

export function PhotoButtons({ variant, openCamera, openGallery }: PhotoButtonsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant={variant} icon="photo-camera" label={t('papers.camera')} onPress={openCamera} className="grow" />
      <Button
        variant={variant}
        icon="photo-library"
        label={t('papers.gallery')}
        onPress={openGallery}
        className="grow"
      />
    </View>
  );
}
