import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Pulse } from '@/components/ui/motion';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { ThinkingDots } from '@/components/ui/thinking-dots';
import type { Dictation } from '@/hooks/use-dictation';

/** With a long-press handler, a browser leaves its own menu shut. */
const holdOn = () => undefined;

export function MicButton({ dictation, showsLabel }: { dictation: Dictation; showsLabel?: boolean }) {
  const { t } = useTranslation();
  const { isRecording, isTranscribing, press, release } = dictation;
  const isFilled = isRecording || showsLabel;
  const ink = isFilled ? 'onFill' : 'primaryInk';
  return (
    <Tappable
      aria-label={t('answer.holdToSpeak')}
      disabled={isTranscribing}
      onPressIn={press}
      onPressOut={release}
      onLongPress={holdOn}
      pressRetentionOffset={200}
      className={clsx(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-control web:touch-none',
        isFilled ? 'bg-primaryFill' : 'bg-primarySoft',
      )}
    >
      {isTranscribing ? (
        <ThinkingDots color={ink} />
      ) : isRecording ? (
        <Pulse>
          <Icon name="graphic-eq" color={ink} />
        </Pulse>
      ) : (
        <Icon name="mic" color={ink} />
      )}
      {showsLabel && !isTranscribing && (
        <Text variant="label" color={ink}>
          {t('answer.holdToSpeak')}
        </Text>
      )}
    </Tappable>
  );
}
