import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';
import type { SendTurn } from '@/hooks/use-conversation';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { Awaiting, LessonStage } from '@/shared/contracts/tutor';

const IconReply = (props: IconButtonProps) => <IconButton tone="primary" {...props} />;

interface ReplyChipsProps {
  awaiting: Awaiting;
  offer: LessonStage['offer'];
  isWaiting: boolean;
  isInWords: boolean;
  /** Bare icons, to share a row with the Check button. */
  asIcons?: boolean;
  onToggleWords: () => void;
  onBreak: () => void;
  send: SendTurn;
}

export function ReplyChips({
  awaiting: { kind },
  offer,
  isWaiting,
  isInWords,
  asIcons,
  onToggleWords,
  onBreak,
  send,
}: ReplyChipsProps) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();

  const Reply = asIcons ? IconReply : Chip;
  // Four labelled chips overflow a phone's width.
  const hasFourReplies = Boolean(offer) && kind !== 'continue';
  const SecondaryReply = hasFourReplies ? IconReply : Reply;

  function saying(action: 'hint' | 'repeat' | 'stillThinking' | 'skip', icon: IconName, Control = Reply) {
    const text = t(`lesson.${action}`);
    return <Control icon={icon} label={text} disabled={isWaiting} onPress={() => send({ action, text })} />;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={clsx('grow-0', !asIcons && ['-mx-3', !hasFourReplies && '-mb-1'])}
      contentContainerClassName={asIcons ? 'gap-1' : 'gap-1.5 px-3'}
    >
      {offer === 'stillThinking' && saying('stillThinking', 'hourglass-top')}
      {offer === 'break' && <Reply icon="self-improvement" label={t('lesson.takeBreak')} onPress={onBreak} />}
      {kind !== 'continue' && saying('hint', 'lightbulb', isNarrow ? SecondaryReply : Reply)}
      {saying('repeat', 'replay', SecondaryReply)}
      {kind === 'explanation' ? (
        saying('skip', 'skip-next', SecondaryReply)
      ) : (
        <SecondaryReply
          icon={isInWords ? 'dialpad' : 'keyboard'}
          label={t(isInWords ? 'lesson.backToAnswer' : 'lesson.ask')}
          onPress={onToggleWords}
        />
      )}
    </ScrollView>
  );
}
