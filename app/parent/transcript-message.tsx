import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChildBubble, TutorBubble } from '@/components/chat/bubbles';
import { IconButton } from '@/components/ui/icon-button';
import { MathsText } from '@/components/ui/maths-text';
import { Text } from '@/components/ui/text';
import { Callout, Pill } from '@/components/ui/tinted';
import { dotted } from '@/lib/dotted';
import type { TutorMessage } from '@/shared/contracts/tutor';

function ChildNote({ action, verdict, moodSignal }: TutorMessage) {
  const { t } = useTranslation();
  if (action === 'idle') return <Pill tone="neutral" icon="hourglass-empty" label={t('parent.cause.silence')} />;
  const label = dotted(
    verdict === 'wrong' && t('parent.outcome.missed'),
    moodSignal && moodSignal !== 'ok' && t(`parent.transcript.${moodSignal}`),
  );
  return label ? <Pill tone="warning" label={label} /> : null;
}

interface TranscriptMessageProps {
  message: TutorMessage;
  /** The other one spoke last. */
  opensTurn: boolean;
  /** The role that the tutor played, in a dialogue. */
  partner?: string;
  chinese?: string;
  onReport: () => void;
}

export function TranscriptMessage({ message, opensTurn, partner, chinese, onReport }: TranscriptMessageProps) {
  const { t } = useTranslation();
  const feedback = message.feedback ? <Callout tone="english" icon="auto-awesome" text={message.feedback} /> : null;
  if (message.role === 'child') {
    if (!message.text && message.action !== 'idle') return null;
    return (
      <View className="gap-1.5">
        <View className="items-end gap-1.5">
          <ChildBubble message={message} />
          <ChildNote {...message} />
        </View>
        {feedback}
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      {feedback}
      <View className="flex-row items-center">
        <View className="shrink">
          <TutorBubble>
            {opensTurn && (
              <Text variant="tag" color="primaryInk">
                {dotted(partner ?? t('common.teacher'), t('common.ai'))}
              </Text>
            )}
            <MathsText>{message.text}</MathsText>
            {chinese !== undefined && (
              <Text variant="caption" color="muted">
                {chinese}
              </Text>
            )}
          </TutorBubble>
        </View>
        <IconButton icon="outlined-flag" color="outline" label={t('lesson.report.open')} onPress={onReport} />
      </View>
    </View>
  );
}
