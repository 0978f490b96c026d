import { memo } from 'react';
import { View } from 'react-native';
import { ChildBubble, ThinkingBubble, TutorBubble } from '@/components/chat/bubbles';
import { Chat } from '@/components/chat/chat';
import { MoodCallout } from '@/components/chat/mood-callout';
import { TutorRow } from '@/components/chat/tutor-row';
import { MathsText } from '@/components/ui/maths-text';
import { Appear } from '@/components/ui/motion';
import type { TutorMessage } from '@/shared/contracts/tutor';
import type { LessonFlow } from './use-lesson';
import type { LessonLayout } from './use-lesson-layout';

const EarlierMessage = memo(function EarlierMessage({ message }: { message: TutorMessage }) {
  if (message.role === 'child') return <ChildBubble message={message} />;
  return (
    <TutorRow>
      <TutorBubble>
        <MathsText color="muted">{message.text}</MathsText>
      </TutorBubble>
    </TutorRow>
  );
});

export function LessonChat({
  lesson: {
    session: { messages, stage },
    reply,
    isWaiting,
    expression,
  },
  layout: { readsFromStart, measureReply },
}: {
  lesson: LessonFlow;
  layout: LessonLayout['chat'];
}) {
  // The problem is read out as a message, but it is on the board already.
  const said = reply.filter(({ text }) => reply.length === 1 || text !== stage?.board?.prompt);
  return (
    <Chat
      messages={messages.slice(0, messages.length - reply.length)}
      readsFromStart={readsFromStart || isWaiting}
      renderMessage={(message) => <EarlierMessage key={message.id} message={message} />}
    >
      {/* Not measured while waiting, so that the board keeps its size between replies. */}
      <View key={reply[0]?.id} onLayout={isWaiting ? undefined : measureReply} className="gap-1.5">
        {stage?.mood && <MoodCallout mood={stage.mood} />}
        {(isWaiting || said.length > 0) && (
          <TutorRow expression={expression}>
            {isWaiting && <ThinkingBubble />}
            {said[0] && (
              <Appear>
                <TutorBubble>
                  {said.map(({ id, text }) => (
                    <MathsText key={id}>{text}</MathsText>
                  ))}
                </TutorBubble>
              </Appear>
            )}
          </TutorRow>
        )}
      </View>
    </Chat>
  );
}
