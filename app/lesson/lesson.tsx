import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PauseNotice } from '@/components/chat/pause-notice';
import { ReportSheet } from '@/components/chat/report-sheet';
import { VoiceToggle } from '@/components/chat/voice-toggle';
import { Button } from '@/components/ui/button';
import { ProgressHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Frame } from '@/components/ui/screen';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { TutorMessage, TutorSession } from '@/shared/contracts/tutor';
import { BoardPanel } from './board-panel';
import { BreathingSheet } from './breathing-sheet';
import { Composer } from './composer';
import { LessonChat } from './lesson-chat';
import { ScratchToggle } from './scratch-toggle';
import { Summary } from './summary';
import { useBoard } from './use-board';
import { useLesson } from './use-lesson';
import { useLessonLayout } from './use-lesson-layout';

type Overlay = { kind: 'report'; message: TutorMessage } | { kind: 'break' | 'scratch' | 'summary' };

export function Lesson({ opened, reopen }: { opened: TutorSession; reopen: () => void }) {
  const { t } = useTranslation();
  const lesson = useLesson(opened, reopen);
  const { isWide, isShort } = useScreenSize();
  const [overlay, setOverlay] = useState<Overlay>();
  const { board, boardAnswer, handsOn } = useBoard(lesson.session, lesson.lastTurn);
  const isScratching = overlay?.kind === 'scratch';
  const layout = useLessonLayout({
    board,
    isHandsOn: handsOn !== undefined,
    isScratching,
    replyId: lesson.session.messages.findLast(({ role }) => role === 'tutor')?.id,
  });
  const {
    session,
    pause,
    reply: [latest],
    send,
  } = lesson;
  const { stage } = session;
  const close = () => setOverlay(undefined);

  if (!stage) return null;
  if (stage.summary && overlay?.kind === 'summary') return <Summary session={session} summary={stage.summary} />;

  const { awaiting } = stage;
  // The verdict stamp must not ask for another try beside the solution.
  const isAnswerRevealed = lesson.lastTurn?.verdict === 'wrong' && awaiting?.kind === 'continue';
  // On a short screen the toggle is in the header, which leaves the prompt the board's full width.
  const scratchToggle = (
    <ScratchToggle
      isScratching={isScratching}
      onPress={() => setOverlay(isScratching ? undefined : { kind: 'scratch' })}
    />
  );
  const boardPanel = board && (
    <BoardPanel
      board={board}
      part={stage.part}
      lastTurn={isAnswerRevealed ? undefined : lesson.lastTurn}
      layout={layout.board}
      isScratching={isScratching}
      cornerButton={!isShort && scratchToggle}
      handsOn={handsOn}
    />
  );

  return (
    <Frame wide={isWide}>
      <ProgressHeader segments={stage.progress}>
        {isShort && board && scratchToggle}
        <IconButton
          icon="outlined-flag"
          color="muted"
          label={t('lesson.report.open')}
          disabled={!latest}
          onPress={() => latest && setOverlay({ kind: 'report', message: latest })}
        />
        <VoiceToggle />
      </ProgressHeader>
      <View
        onLayout={layout.measurePage}
        className={clsx('flex-1', isWide && ['mb-4 flex-row pr-4', !boardPanel && 'pl-4'])}
      >
        {isWide && boardPanel}
        <View className="flex-1">
          <View onLayout={layout.measureShared} className="flex-1">
            {!isWide && boardPanel}
            <LessonChat lesson={lesson} layout={layout.chat} />
          </View>
          <View className={clsx('max-h-[60%] border-border bg-surface', isWide ? 'rounded-card border' : 'border-t')}>
            {pause && (
              <View className="p-3">
                <PauseNotice pause={pause} onRetry={lesson.retry} />
              </View>
            )}
            {!pause && stage.summary && (
              <Button
                className="m-3"
                icon="emoji-events"
                label={t('lesson.summary.open')}
                onPress={() => setOverlay({ kind: 'summary' })}
              />
            )}
            {stage.summary && !overlay && <SpokenCue text={t('common.nextGuide')} />}
            {!pause && awaiting && (
              <Composer
                key={awaiting.key}
                {...layout.composer}
                session={session}
                awaiting={awaiting}
                offer={stage.offer}
                hasBoardFigure={Boolean(stage.board?.figure)}
                wasNudged={stage.wasNudged}
                boardAnswer={boardAnswer}
                isWaiting={lesson.isWaiting}
                isBusyElsewhere={overlay !== undefined}
                onBreak={() => setOverlay({ kind: 'break' })}
                send={(turn) => {
                  close();
                  send(turn);
                }}
              />
            )}
          </View>
        </View>
      </View>
      {overlay?.kind === 'report' && <ReportSheet sessionId={session.id} message={overlay.message} onClose={close} />}
      {overlay?.kind === 'break' && (
        <BreathingSheet
          onReady={() => {
            close();
            send({ action: 'rested', text: t('lesson.breathing.ready') });
          }}
        />
      )}
    </Frame>
  );
}
