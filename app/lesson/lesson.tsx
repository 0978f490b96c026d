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
import { useScreenSize } from '@/hooks/use-screen-size';
import { useHeight } from '@/hooks/use-size';
import type { TutorMessage, TutorSession } from '@/shared/contracts/tutor';
import { BoardPanel } from './board-panel';
import { BreathingSheet } from './breathing-sheet';
import { Composer } from './composer';
import { LessonChat } from './lesson-chat';
import { Summary } from './summary';
import { useBoard } from './use-board';
import { useLesson } from './use-lesson';

/** What the board takes of the room it shares with the chat. */
const BOARD_SHARE = { usual: 0.66, scratching: 0.82 };
/** Enough for two lines of the tutor's question. */
const LEAST_CHAT_HEIGHT = 76;

type Overlay = { kind: 'report'; message: TutorMessage } | { kind: 'break' | 'scratch' | 'summary' };

export function Lesson({ opened, reopen }: { opened: TutorSession; reopen: () => void }) {
  const { t } = useTranslation();
  const lesson = useLesson(opened, reopen);
  const { isWide } = useScreenSize();
  const [overlay, setOverlay] = useState<Overlay>();
  const { board, boardAnswer, handsOn } = useBoard(lesson.session.stage, lesson.lastTurn);
  const [pageHeight, measurePage] = useHeight();
  const [sharedHeight, measureShared] = useHeight();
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
  const isScratching = overlay?.kind === 'scratch';
  const boardPanel = board && (
    <BoardPanel
      board={board}
      part={stage.part}
      lastTurn={lesson.lastTurn}
      maxHeight={Math.max(sharedHeight * BOARD_SHARE.usual, sharedHeight - LEAST_CHAT_HEIGHT)}
      height={isWide ? pageHeight : sharedHeight * BOARD_SHARE[isScratching ? 'scratching' : 'usual']}
      isScratching={isScratching}
      onToggleScratch={() => setOverlay(isScratching ? undefined : { kind: 'scratch' })}
      handsOn={handsOn}
    />
  );

  return (
    <Frame wide={isWide}>
      <ProgressHeader segments={stage.progress}>
        <IconButton
          icon="outlined-flag"
          color="muted"
          label={t('lesson.report.open')}
          disabled={!latest}
          onPress={() => latest && setOverlay({ kind: 'report', message: latest })}
        />
        <VoiceToggle />
      </ProgressHeader>
      <View onLayout={measurePage} className={clsx('flex-1', isWide && 'mb-4 flex-row pr-4')}>
        {isWide && boardPanel}
        <View className="flex-1">
          <View onLayout={measureShared} className="flex-1">
            {!isWide && boardPanel}
            <LessonChat lesson={lesson} />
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
            {!pause && awaiting && (
              <Composer
                key={awaiting.key}
                awaiting={awaiting}
                offer={stage.offer}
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
