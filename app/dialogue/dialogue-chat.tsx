import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChildBubble, ThinkingBubble } from '@/components/chat/bubbles';
import { Chat } from '@/components/chat/chat';
import { notesOn } from '@/lib/conversation';
import { dotted } from '@/lib/dotted';
import type { DialogueScene } from '@/shared/contracts/dialogue';
import type { TutorMessage } from '@/shared/contracts/tutor';
import { Feedback } from './feedback';
import { PartnerLine } from './partner-line';
import { Summary } from './summary';
import type { DialogueFlow } from './use-dialogue';

interface DialogueChatProps {
  dialogue: DialogueFlow;
  scene: DialogueScene;
  onReport: (message: TutorMessage) => void;
}

export function DialogueChat({ dialogue, scene, onReport }: DialogueChatProps) {
  const { t } = useTranslation();
  const { session, latest, summary, isWaiting, play } = dialogue;
  const [chosenId, setChosenId] = useState<string>();

  function renderMessage(message: TutorMessage) {
    const notes = notesOn(message, session);
    if (!notes) return <ChildBubble key={message.id} message={message} />;
    const isLatest = message === latest;
    return (
      <View key={message.id} className="gap-2">
        <Feedback {...notes} play={play} />
        <PartnerLine
          speaker={dotted(scene.partner, scene.role, t('common.ai'))}
          text={message.text}
          chinese={notes.chinese}
          isOpen={message.id === chosenId || (isLatest && !summary)}
          startsInChinese={isLatest && scene.needsCare}
          play={play}
          onOpen={() => setChosenId(message.id)}
          onReport={() => onReport(message)}
        />
      </View>
    );
  }

  const closing = summary && latest;
  return (
    <Chat
      messages={closing ? session.messages.slice(0, -1) : session.messages}
      renderMessage={renderMessage}
      readsFromStart={Boolean(summary)}
    >
      {isWaiting && <ThinkingBubble />}
      {closing && renderMessage(closing)}
      {summary && <Summary summary={summary} picture={scene.picture} play={play} />}
    </Chat>
  );
}
