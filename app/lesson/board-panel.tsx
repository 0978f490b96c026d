import { clsx } from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import type { OnAnswer } from '@/components/board/use-hands-on';
import { ScratchLayer } from '@/components/drawing/scratch-layer';
import { MathsText } from '@/components/ui/maths-text';
import { Appear } from '@/components/ui/motion';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useHeight } from '@/hooks/use-size';
import { useLanguage } from '@/hooks/use-store';
import type { Board, TutorMessage } from '@/shared/contracts/tutor';
import type { LessonPart } from '@/shared/enums';
import type { Figure } from '@/shared/figures';
import { getWorkingPadding } from './height-budget';
import type { LessonLayout } from './use-lesson-layout';
import { VerdictStamp } from './verdict-stamp';

interface BoardPanelProps {
  board: Board;
  part: LessonPart;
  lastTurn: TutorMessage | undefined;
  layout: LessonLayout['board'];
  /** Set while the child may answer on the figure. `key` changes with the question. */
  handsOn?: { key: string; editedFigure?: Figure; onAnswer: OnAnswer };
  isScratching: boolean;
  /** Shown in the top right corner. */
  cornerButton: ReactNode;
}

/** Takes the height that the prompt and the figure leave, and keeps the newest line visible. */
function WorkingLines({ board: { lines }, layout }: Pick<BoardPanelProps, 'board' | 'layout'>) {
  const { isWide } = useScreenSize();
  const scrollView = useRef<ScrollView>(null);
  const showLastLine = () => scrollView.current?.scrollToEnd({ animated: false });
  const [viewportHeight, measureViewport] = useHeight();
  const [layoutByIndex, setLayoutByIndex] = useState<Record<number, LayoutRectangle>>({});
  const lineLayouts = lines.flatMap((_, index) => layoutByIndex[index] ?? []);

  function measureLine(index: number, event: LayoutChangeEvent) {
    const lineLayout = event.nativeEvent.layout;
    setLayoutByIndex((previous) => ({ ...previous, [index]: lineLayout }));
    if (index === lines.length - 1) layout.measureLastLine(event);
  }

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      persistentScrollbar
      onLayout={(event) => {
        measureViewport(event);
        showLastLine();
      }}
      contentContainerStyle={{ paddingBottom: getWorkingPadding(lineLayouts, viewportHeight) }}
      onContentSizeChange={showLastLine}
      className="shrink-[1000]"
    >
      <View onLayout={layout.measureWorking} className={isWide ? 'gap-2' : 'flex-row flex-wrap items-center gap-x-6'}>
        {lines.map((line, index) => (
          <View key={`${index} ${line}`} onLayout={(event) => measureLine(index, event)} className="max-w-full">
            <Appear>
              <MathsText variant={isWide ? 'heading' : 'label'} color="primaryInk">
                {line}
              </MathsText>
            </Appear>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export function BoardPanel({ board, part, lastTurn, layout, handsOn, isScratching, cornerButton }: BoardPanelProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide, isNarrow, isShort } = useScreenSize();

  return (
    <View className={isWide ? 'ml-4 flex-1 pr-4' : clsx('z-10', isNarrow ? 'mx-2' : 'mx-4')} style={layout.size}>
      <Paper
        key={board.problemId}
        role="region"
        aria-label={t('lesson.board')}
        className="shrink grow"
        style={layout.spacing}
      >
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          className="grow-0"
          contentContainerStyle={{ gap: layout.spacing.gap }}
        >
          <View onLayout={layout.measurePrompt}>
            {!isShort && (
              <Text variant="tag" color="warningInk">
                {t(`lesson.parts.${part}`)}
              </Text>
            )}
            <MathsText variant={isWide ? 'heading' : 'label'}>{board.prompt}</MathsText>
          </View>
          {board.figure && (
            <FigureView
              key={handsOn?.key}
              figure={board.figure}
              lights={board.lights}
              language={language}
              maxHeight={layout.figureHeight}
              editedFigure={handsOn?.editedFigure}
              onAnswer={handsOn?.onAnswer}
            />
          )}
        </ScrollView>
        {board.lines.length > 0 && <WorkingLines board={board} layout={layout} />}
        {isScratching && <ScratchLayer />}
        <View className="absolute -top-1 right-0">{cornerButton}</View>
      </Paper>
      {lastTurn?.verdict && lastTurn.verdict !== 'none' && (
        <VerdictStamp key={lastTurn.id} verdict={lastTurn.verdict} />
      )}
    </View>
  );
}
