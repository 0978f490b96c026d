import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { ThinkingDots } from '@/components/ui/thinking-dots';
import { LIMITS } from '@/shared/limits';
import type { PaperCheck } from './use-paper-check';

const TILE = 'w-[48.5%]';

export function ChosenPages({ pages, isPreparing, isSending, turn, remove, openCamera, openGallery }: PaperCheck) {
  const { t } = useTranslation();
  return (
    <Section title={t('papers.chosen', { count: pages.length })}>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {pages.map((page, index) => {
          const number = index + 1;
          return (
            <Card key={page.uri} className={`${TILE} overflow-hidden !p-0`}>
              <View className="aspect-square bg-neutralSoft p-2">
                <Image
                  aria-label={t('report.photo', { number })}
                  source={{ uri: page.uri }}
                  resizeMode="contain"
                  style={{ flex: 1, transform: [{ rotate: `${page.turn}deg` }] }}
                />
              </View>
              <View className="flex-row items-center">
                <IconButton icon="rotate-right" color="primaryInk" label={t('papers.turn', { number })} disabled={isSending} onPress={() => turn(page)} />
                <Text variant="tag" className="flex-1 text-center">{t('papers.page', { number })}</Text>
                <IconButton icon="delete-outline" color="muted" label={t('papers.remove', { number })} disabled={isSending} onPress={() => remove(page)} />
              </View>
            </Card>
          );
        })}
        {pages.length < LIMITS.paperPages && !isSending && (
          <View className={`${TILE} min-h-48 justify-center gap-2 rounded-card border-2 border-dashed border-border p-2.5`}>
            {isPreparing ? (
              <View className="items-center"><ThinkingDots color="primaryInk" /></View>
            ) : (
              <>
                <Text variant="tag" color="muted" className="text-center">{t('papers.addPage')}</Text>
                <Button variant="secondary" icon="photo-camera" label={t('papers.camera')} onPress={openCamera} className="!px-1" />
                <Button variant="secondary" icon="photo-library" label={t('papers.gallery')} onPress={openGallery} className="!px-1" />
              </>
            )}
          </View>
        )}
      </View>
    </Section>
  );
}
