import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PauseNotice } from '@/components/chat/pause-notice';
import { ReportSheet } from '@/components/chat/report-sheet';
import { VoiceToggle } from '@/components/chat/voice-toggle';
import { ChildConfirmSheet } from '@/components/child-confirm-sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Confetti } from '@/components/ui/confetti';
import { Header } from '@/components/ui/header';
import { Frame } from '@/components/ui/screen';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { useGoBack } from '@/hooks/use-go-back';
import type { TutorMessage, TutorSession } from '@/shared/contracts/tutor';
import { LIMITS } from '@/shared/limits';
import { DialogueChat } from './dialogue-chat';
import { MissionCard } from './mission-card';
import { TalkBar } from './talk-bar';
import { useDialogue } from './use-dialogue';
import { useTalkBar } from './use-talk-bar';

type Overlay = { kind: 'report'; message: TutorMessage } | { kind: 'finish' };

export function Dialogue({ opened, reopen }: { opened: TutorSession; reopen: () => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const dialogue = useDialogue(opened, reopen);
  const [overlay, setOverlay] = useState<Overlay>();
  const talk = useTalkBar(dialogue, overlay !== undefined);
  const { session, pause, summary, ending } = dialogue;
  const { scene } = session;
  const close = () => setOverlay(undefined);
  if (!scene) return null;

  const turn = t('dialogue.turn', { turn: scene.turns + 1, total: LIMITS.dialogueTurns });
  return (
    <Frame>
      <Header title={session.title} detail={summary ? t('dialogue.over') : turn}>
        <VoiceToggle />
        {!summary && (
          <Chip
            label={t('dialogue.finish')}
            disabled={dialogue.isWaiting}
            onPress={() => setOverlay({ kind: 'finish' })}
          />
        )}
      </Header>
      {!summary && <MissionCard scene={scene} isTyping={talk.isTyping} />}
      <DialogueChat dialogue={dialogue} scene={scene} onReport={(message) => setOverlay({ kind: 'report', message })} />
      <View className="gap-2 border-t border-border bg-surface px-3 py-2">
        {summary ? (
          <View className="flex-row flex-wrap gap-2 py-1">
            <Button variant="secondary" icon="replay" label={t('dialogue.again')} onPress={reopen} className="grow" />
            <Button variant="english" icon="check" label={t('common.done')} onPress={goBack} className="grow" />
          </View>
        ) : pause ? (
          <PauseNotice pause={pause} onRetry={dialogue.retry} />
        ) : (
          <TalkBar talk={talk} help={scene.help} play={dialogue.play} />
        )}
      </View>
      {talk.isIdle && !talk.isTyping && !scene.needsCare && (
        <SpokenCue
          isImmediate={scene.turns === 0}
          text={t(talk.helpShown === 'starter' ? 'dialogue.exampleGuide' : 'dialogue.turnGuide')}
        />
      )}
      {talk.isIdle && talk.canSubmit && <SpokenCue text={t('answer.sendGuide')} debounceKey={talk.words} />}
      {summary?.goals.every(({ isReached }) => isReached) && !scene.needsCare && <Confetti />}
      {overlay?.kind === 'report' && <ReportSheet sessionId={session.id} message={overlay.message} onClose={close} />}
      {overlay?.kind === 'finish' && !summary && (
        <ChildConfirmSheet
          title={t('dialogue.finishTitle')}
          text={t('dialogue.finishText')}
          confirm={{ label: t('dialogue.finishNow'), busy: ending.isLoading, onPress: dialogue.finish }}
          cancelLabel={t('dialogue.keepTalking')}
          error={ending.error}
          onClose={close}
        />
      )}
    </Frame>
  );
}
