import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pulse } from '@/components/ui/motion';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { ThinkingDots } from '@/components/ui/thinking-dots';
import type { Dictation } from '@/hooks/use-dictation';

/** With a long-press handler, a browser leaves its own menu shut. */
const holdOn = () => undefined;

interface MicButtonProps {
  dictation: Dictation;
  showsLabel?: boolean;
  /** Large and teal, where speaking English is the screen's main action. */
  isRound?: boolean;
}

export function MicButton({ dictation, showsLabel, isRound }: MicButtonProps) {
  const { t } = useTranslation();
  const { isRecording, isTranscribing, press, release } = dictation;
  const isFilled = isRecording || showsLabel;
  const size = isRound ? 'large' : 'medium';
  const ink = isFilled || isRound ? 'onFill' : 'primaryInk';
  return (
    <Tappable
      aria-label={t('answer.holdToSpeak')}
      disabled={isTranscribing}
      onPressIn={press}
      onPressOut={release}
      onLongPress={holdOn}
      pressRetentionOffset={200}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 web:touch-none',
        isRound
          ? ['h-24 w-24 rounded-full border-8 bg-englishFill', isRecording ? 'border-english' : 'border-englishSoft']
          : ['rounded-control', isFilled ? 'bg-primaryFill' : 'bg-primarySoft'],
      )}
    >
      {/* A browser never reports the lifting of a finger that came down on an icon which has since been replaced. */}
      <View className="pointer-events-none">
        {isTranscribing ? (
          <ThinkingDots color={ink} />
        ) : isRecording ? (
          <Pulse>
            <Icon name="graphic-eq" color={ink} size={size} />
          </Pulse>
        ) : (
          <Icon name="mic" color={ink} size={size} />
        )}
      </View>
      {showsLabel && !isTranscribing && (
        <Text variant="label" color={ink}>
          {t('answer.holdToSpeak')}
        </Text>
      )}
    </Tappable>
  );
}
