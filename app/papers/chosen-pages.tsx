import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/shared/limits';
import { PhotoButtons } from './photo-buttons';
import type { PaperCheck } from './use-paper-check';

export function ChosenPages({ pages, isPreparing, isSending, turn, remove, openCamera, openGallery }: PaperCheck) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('papers.chosen', { count: pages.length })}>
        <View className="flex-row flex-wrap justify-between gap-y-3">
          {pages.map((page, index) => {
            const number = index + 1;
            return (
              <Card key={page.uri} className={clsx('overflow-hidden !p-0', pages.length > 1 ? 'w-[48.5%]' : 'w-full')}>
                <View className="aspect-square bg-neutralSoft p-2">
                  <Image
                    aria-label={t('report.photo', { number })}
                    source={{ uri: page.uri }}
                    resizeMode="contain"
                    style={{ flex: 1, transform: [{ rotate: `${page.turn}deg` }] }}
                  />
                </View>
                <View className="flex-row items-center">
                  <IconButton
                    repeats
                    icon="rotate-right"
                    color="primaryInk"
                    label={t('papers.turn', { number })}
                    disabled={isSending}
                    onPress={() => turn(page)}
                  />
                  <Text variant="tag" className="-mx-2 flex-1 text-center">
                    {t('papers.page', { number })}
                  </Text>
                  <IconButton
                    icon="delete-outline"
                    color="muted"
                    label={t('papers.remove', { number })}
                    disabled={isSending}
                    onPress={() => remove(page)}
                  />
                </View>
              </Card>
            );
          })}
        </View>
      </Section>
      {isPreparing && <Skeleton shapes={['card']} />}
      {pages.length < LIMITS.paperPages && !isPreparing && !isSending && (
        <Section title={t('papers.addPage')}>
          <PhotoButtons variant="secondary" openCamera={openCamera} openGallery={openGallery} />
        </Section>
      )}
    </>
  );
}
