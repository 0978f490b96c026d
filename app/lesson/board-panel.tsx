import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import { ScratchLayer } from '@/components/drawing/scratch-layer';
import { IconButton } from '@/components/ui/icon-button';
import { MathsText } from '@/components/ui/maths-text';
import { Appear } from '@/components/ui/motion';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import type { Board, TutorMessage } from '@/shared/contracts/tutor';
import type { LessonPart } from '@/shared/enums';
import { VerdictStamp } from './verdict-stamp';

/** The figure's share of the window's height. */
const FIGURE_SHARE = { beside: 0.42, roomy: 0.26, above: 0.18 };

interface BoardPanelProps {
  board: Board;
  part: LessonPart;
  lastTurn: TutorMessage | undefined;
  /** Set while the child may answer on the figure. `key` changes with the question. */
  handsOn?: { key: string; onAnswer: (text: string) => void };
  isScratching: boolean;
  onToggleScratch: () => void;
}

export function BoardPanel({ board, part, lastTurn, handsOn, isScratching, onToggleScratch }: BoardPanelProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { height } = useWindowDimensions();
  const { isWide, isShort } = useScreenSize();
  const figureShare = FIGURE_SHARE[isWide ? 'beside' : isScratching || handsOn ? 'roomy' : 'above'];
  return (
    <View className={clsx('z-10 mx-4', isWide ? 'mr-0 flex-1' : isScratching ? 'h-[80%]' : 'max-h-[64%]')}>
      <Paper role="region" aria-label={t('lesson.board')} className="shrink grow">
        <ScrollView
          key={board.problemId}
          tabIndex={0}
          scrollEnabled={!isScratching}
          contentContainerClassName={isWide ? 'grow gap-4 p-6' : 'grow gap-2 px-3.5 py-2.5'}
        >
          <View className="pr-8">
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
              maxHeight={height * figureShare}
              onAnswer={handsOn?.onAnswer}
            />
          )}
          {board.lines.length > 0 && (
            <View className={isWide ? 'gap-2' : 'flex-row flex-wrap items-center gap-x-5'}>
              {board.lines.map((line, index) => (
                <View key={index} className="max-w-full">
                  <Appear>
                    <MathsText variant={isWide ? 'heading' : 'label'} color="primaryInk">
                      {line}
                    </MathsText>
                  </Appear>
                </View>
              ))}
            </View>
          )}
          {isScratching && <ScratchLayer />}
        </ScrollView>
        <IconButton
          icon={isScratching ? 'edit-off' : 'edit'}
          color="warningInk"
          label={t(isScratching ? 'lesson.closeScratch' : 'lesson.scratch')}
          onPress={onToggleScratch}
          className="absolute right-0 top-0"
        />
      </Paper>
      {lastTurn?.verdict && lastTurn.verdict !== 'none' && (
        <VerdictStamp key={lastTurn.id} verdict={lastTurn.verdict} />
      )}
    </View>
  );
}
