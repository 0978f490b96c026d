import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClipButtons } from '@/components/answer/clip-buttons';
import { Picture } from '@/components/answer/picture';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { Pill, Tinted } from '@/components/ui/tinted';
import { useOnceFor } from '@/hooks/use-once-for';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useIsVoiceOn, usePlayClip, useReadToYoungChild } from '@/hooks/use-voice';
import type { Word } from '@/shared/english';
import type { Bilingual } from '@/shared/language';
import { Flip } from './flip';
import { StepPage } from './step-page';
import type { SectionRun } from './use-section';

const LONGEST_IN_LARGE_TYPE = 8;

/** A new word is met with its picture. Later the picture waits on the back, so that the child has to remember. */
export function CardStep({ run, word, example }: { run: SectionRun; word: Word; example?: Bilingual }) {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useScreenSize();
  const play = usePlayClip();
  const readOut = useReadToYoungChild();
  const isVoiceOn = useIsVoiceOn();
  const [turns, setTurns] = useState(0);
  const showsBack = turns % 2 === 1;
  const isLarge = !showsBack && !isNarrow && word.text.length <= LONGEST_IN_LARGE_TYPE;

  useOnceFor(word.key, () => isVoiceOn && play(word.heard));

  function turnOver() {
    setTurns(turns + 1);
    if (!showsBack) readOut(word.meaning, 'zh');
  }

  function know() {
    run.save('alone');
    run.goOn();
  }

  return (
    <StepPage
      run={run}
      footer={
        turns === 0 ? (
          <Button variant="english" icon="cached" label={t('english.turnOver')} onPress={turnOver} />
        ) : (
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              icon="replay"
              label={t('english.notYet')}
              onPress={run.comeBackLater}
              className="flex-1"
            />
            <Button variant="english" icon="check" label={t('english.gotIt')} onPress={know} className="flex-1" />
          </View>
        )
      }
    >
      <View className="min-h-7 flex-row items-center justify-between gap-2">
        <Text variant="caption" color="muted">
          {t('english.card', { number: run.position, total: run.total })}
        </Text>
        {run.isBackAgain && <Pill icon="replay" tone="warning" label={t('english.backAgain')} />}
      </View>
      <Tappable onPress={turnOver} aria-live="polite" className="grow">
        <Flip key={turns}>
          <View
            className={clsx(
              'grow items-center rounded-sheet border-2 border-b-[6px] p-4',
              showsBack ? 'border-english bg-englishSoft' : 'border-border bg-surface',
            )}
          >
            <View className="grow items-center justify-center gap-3">
              {word.picture && (showsBack || run.isFirstSight) ? (
                <Picture name={word.picture} size={isShort ? 'medium' : 'hero'} />
              ) : (
                <Tinted tone="english" className="rounded-full p-4">
                  <Icon name={showsBack ? 'translate' : 'question-mark'} size="huge" color="englishInk" />
                </Tinted>
              )}
              <Text
                variant={isLarge ? 'display' : 'title'}
                color={showsBack ? 'englishInk' : 'foreground'}
                className="text-center"
              >
                {word.text}
              </Text>
              {showsBack && (
                <Text variant={isShort ? 'heading' : 'title'} className="text-center">
                  {word.meaning}
                </Text>
              )}
              {showsBack && example && <Text className="text-center">{`${example.en}\n${example.zh}`}</Text>}
            </View>
            <View className="mt-2 flex-row items-center gap-1.5">
              <Icon name="touch-app" size="small" color="muted" />
              <Text variant="caption" color="muted" className="shrink">
                {t(showsBack ? 'english.tapForWord' : 'english.tapForMeaning')}
              </Text>
            </View>
          </View>
        </Flip>
      </Tappable>
      <View className="-mb-3 items-center">
        <ClipButtons text={word.heard} />
      </View>
      <SpokenCue isImmediate={run.position === 1} text={t(turns === 0 ? 'english.flipGuide' : 'english.recallGuide')} />
    </StepPage>
  );
}
