import { clsx } from 'clsx';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import type { OnAnswer } from '@/components/board/use-hands-on';
import { ScratchLayer } from '@/components/drawing/scratch-layer';
import { IconButton } from '@/components/ui/icon-button';
import { MathsText } from '@/components/ui/maths-text';
import { Appear } from '@/components/ui/motion';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { useOnceFor } from '@/hooks/use-once-for';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useHeight } from '@/hooks/use-size';
import { useLanguage } from '@/hooks/use-store';
import type { Board, TutorMessage } from '@/shared/contracts/tutor';
import type { LessonPart } from '@/shared/enums';
import { VerdictStamp } from './verdict-stamp';

/** The figure takes the room that the writing leaves, within these heights. Past the least, the board scrolls. */
const FIGURE_HEIGHTS = { least: 112, leastHandsOn: 176, most: 180, mostEnlarged: 360 };
const MARGINS = { narrow: 36, wide: 84 };

interface BoardPanelProps {
  board: Board;
  part: LessonPart;
  lastTurn: TutorMessage | undefined;
  /** The height that the figure is fitted to. */
  height: number;
  /** The board grows to this before it cuts off the smallest figure. */
  maxHeight: number;
  /** Set while the child may answer on the figure. `key` changes with the question. */
  handsOn?: { key: string; onAnswer: OnAnswer };
  isScratching: boolean;
  onToggleScratch: () => void;
}

export function BoardPanel({
  board,
  part,
  lastTurn,
  height,
  maxHeight,
  handsOn,
  isScratching,
  onToggleScratch,
}: BoardPanelProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide, isNarrow, isShort } = useScreenSize();
  const [promptHeight, measurePrompt] = useHeight();
  const [linesHeight, measureLines] = useHeight();
  const paper = useRef<ScrollView>(null);
  const showWorking = () => linesHeight > 0 && paper.current?.scrollToEnd();
  useOnceFor(linesHeight, showWorking);

  const isEnlarged = isWide || isScratching;
  const room = height - promptHeight - linesHeight - MARGINS[isWide ? 'wide' : 'narrow'];
  const figureHeight = Math.max(
    FIGURE_HEIGHTS[handsOn ? 'leastHandsOn' : 'least'],
    Math.min(room, FIGURE_HEIGHTS[isEnlarged || handsOn ? 'mostEnlarged' : 'most']),
  );
  const variant = isWide ? 'heading' : 'label';

  return (
    <View
      className={isWide ? 'ml-4 flex-1 pr-4' : clsx('z-10', isNarrow ? 'mx-2' : 'mx-4')}
      style={isEnlarged ? { height } : { maxHeight }}
    >
      <Paper role="region" aria-label={t('lesson.board')} className="shrink grow">
        <ScrollView
          key={board.problemId}
          ref={paper}
          tabIndex={0}
          onLayout={showWorking}
          scrollEnabled={!isScratching}
          persistentScrollbar
          contentContainerClassName={isWide ? 'grow gap-4 p-6' : 'grow gap-1.5 px-3.5 py-2.5'}
        >
          <View onLayout={measurePrompt} className={isShort ? 'pr-7' : undefined}>
            {!isShort && (
              <Text variant="tag" color="warningInk">
                {t(`lesson.parts.${part}`)}
              </Text>
            )}
            <MathsText variant={variant}>{board.prompt}</MathsText>
          </View>
          {board.figure && (
            <FigureView
              key={handsOn?.key}
              figure={board.figure}
              lights={board.lights}
              language={language}
              maxHeight={figureHeight}
              onAnswer={handsOn?.onAnswer}
            />
          )}
          <View onLayout={measureLines} className={isWide ? 'gap-2' : 'flex-row flex-wrap items-center gap-x-6'}>
            {board.lines.map((line, index) => (
              <View key={index} className="max-w-full">
                <Appear>
                  <MathsText variant={variant} color="primaryInk">
                    {line}
                  </MathsText>
                </Appear>
              </View>
            ))}
          </View>
          {isScratching && <ScratchLayer />}
        </ScrollView>
        <IconButton
          icon={isScratching ? 'edit-off' : 'edit'}
          color="warningInk"
          label={t(isScratching ? 'lesson.closeScratch' : 'lesson.scratch')}
          onPress={onToggleScratch}
          className="absolute right-0 top-0 pb-2.5"
        />
      </Paper>
      {lastTurn?.verdict && lastTurn.verdict !== 'none' && (
        <VerdictStamp key={lastTurn.id} verdict={lastTurn.verdict} />
      )}
    </View>
  );
}
