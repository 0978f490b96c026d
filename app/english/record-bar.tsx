import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MicButton } from '@/components/answer/mic-button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { SPEAKING_PASS_SCORE } from '@/shared/english';
import type { ReadingTurn } from './use-reading';

interface SideButtonProps {
  icon: IconName;
  label: string;
  isFilled?: boolean;
  onPress: () => void;
}

function SideButton({ icon, label, isFilled, onPress }: SideButtonProps) {
  return (
    <Tappable onPress={onPress} className="items-center gap-1">
      <View
        className={`h-14 w-14 items-center justify-center rounded-control ${isFilled ? 'bg-englishFill' : 'bg-englishSoft'}`}
      >
        <Icon name={icon} color={isFilled ? 'onFill' : 'englishInk'} />
      </View>
      <Text variant="tag" color="englishInk" className="text-center">
        {label}
      </Text>
    </Tappable>
  );
}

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
      <Text variant="tag" color="muted" className="text-center">
        {t(dictation.isRecording ? 'answer.listening' : reading ? 'english.holdAgain' : 'answer.holdToSpeak')}
      </Text>
    </>
  );
}
