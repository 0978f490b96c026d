import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { useOnceFor } from '@/hooks/use-once-for';
import { useHeight } from '@/hooks/use-size';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { TutorMessage } from '@/shared/contracts/tutor';

/** Only the end of a long conversation is drawn, until the rest is asked for. */
const RECENT_MESSAGES = 24;
/** Above and below the newest message. */
export const CHAT_PADDING = 6;
const MESSAGE_GAP = 8;

interface ChatProps {
  messages: TutorMessage[];
  renderMessage: (message: TutorMessage) => ReactNode;
  /** Follows the last message. */
  children?: ReactNode;
  /** When the children don't fit, their start stays in sight instead of their end. */
  readsFromStart?: boolean;
}

export function Chat({ messages, renderMessage, children, readsFromStart }: ChatProps) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const list = useRef<ScrollView>(null);
  const [unfoldedAtLength, setUnfoldedAtLength] = useState<number>();
  const isLookingBack = unfoldedAtLength === messages.length;
  const shown = isLookingBack ? messages : messages.slice(-RECENT_MESSAGES);
  const [earlierHeight, measureEarlier] = useHeight();

  function follow() {
    if (isLookingBack) return;
    if (readsFromStart) list.current?.scrollTo({ y: earlierHeight + MESSAGE_GAP, animated: false });
    else list.current?.scrollToEnd({ animated: false });
  }
  useOnceFor(`${earlierHeight} ${readsFromStart}`, follow);

  return (
    <ScrollView
      ref={list}
      role="log"
      aria-label={t('lesson.chat')}
      tabIndex={0}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={follow}
      onLayout={follow}
      className="flex-1"
      contentContainerStyle={{ gap: MESSAGE_GAP, paddingVertical: CHAT_PADDING, paddingHorizontal: isNarrow ? 8 : 16 }}
    >
      <View onLayout={measureEarlier} className="gap-2">
        {shown.length < messages.length && (
          <View className="items-center">
            <Chip icon="history" label={t('lesson.earlier')} onPress={() => setUnfoldedAtLength(messages.length)} />
          </View>
        )}
        {shown.map(renderMessage)}
      </View>
      {children}
    </ScrollView>
  );
}
