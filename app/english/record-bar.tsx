import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MicButton } from '@/components/answer/mic-button';
import { SideButton } from '@/components/answer/side-button';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { Text } from '@/components/ui/text';
import { SPEAKING_PASS_SCORE } from '@/shared/english';
import type { ReadingTurn } from './use-reading';

/** A low score asks for another go, but the way on is always open. */
export function RecordBar({ turn, onKeep }: { turn: ReadingTurn; onKeep: (score: number) => void }) {
  const { t } = useTranslation();
  const { dictation, reading, chooseTyping } = turn;
  const isIdle = !dictation.isRecording && !dictation.isTranscribing;
  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1">
          {isIdle && reading && (
            <SideButton icon="hearing" label={t('english.hearMyself')} onPress={reading.playBack} />
          )}
        </View>
        <MicButton dictation={dictation} isRound />
        <View className="flex-1">
          {isIdle && reading && (
            <SideButton
              icon="arrow-forward"
              label={t('common.continue')}
              isFilled={reading.score >= SPEAKING_PASS_SCORE}
              onPress={() => onKeep(reading.score)}
            />
          )}
          {isIdle && !reading && (
            <SideButton icon="keyboard" label={t('english.typeInstead')} onPress={() => chooseTyping(true)} />
          )}
        </View>
      </View>
      {isIdle && <SpokenCue text={t(reading ? 'english.recordedGuide' : 'answer.microphoneGuide')} />}
      <Text variant="tag" color="muted" className="text-center">
        {t(dictation.isRecording ? 'answer.listening' : reading ? 'english.holdAgain' : 'answer.holdToSpeak')}
      </Text>
    </>
  );
}
