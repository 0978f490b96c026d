import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import { MathsText } from '@/components/ui/maths-text';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { useOnceFor } from '@/hooks/use-once-for';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import { useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import { asksForColumnResult } from '@/lib/column-question';
import { getSpokenQueueEnds, spokenChoices } from '@/lib/spoken-choices';
import { isEnglishItem } from '@/shared/english';
import type { Figure } from '@/shared/figures';
import { activityOn } from '@/shared/figures/hands-on';
import type { Item } from '@/shared/item';
import { EnglishQuestion } from './english-question';
import { QuestionCaption } from './question-caption';

const LONG_PROMPT = { zh: 44, en: 100 };
const FIGURE_HEIGHTS = { short: { still: 132, interactive: 156 }, regular: { still: 220, interactive: 260 } };

interface ItemQuestionProps {
  item: Item;
  /** Such as "Question 3 of 5". */
  caption: string;
  /** Receives the answer that the child makes on an interactive figure. */
  onAnswer?: (text: string) => void;
  /** The interactive figure as the child last left it. */
  editedFigure?: Figure;
  /** Receives the figure after each move, or undefined once every move is undone. */
  onFigureEdit?: (figure: Figure | undefined) => void;
}

function MathsQuestion({ item, caption, onAnswer, editedFigure, onFigureEdit }: ItemQuestionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isShort } = useScreenSize();
  const speak = useSpeak();
  const readOut = useReadToYoungChild();
  const prompt = item.prompt[language];
  const { figure, figureInput } = item;
  const activity = figure && figureInput && activityOn(figure);
  const typingCue = asksForColumnResult(item) && t('board.typeLeftToRight');
  const cue = activity ? t(`board.cues.${activity.cue}`) : typingCue;
  const instructions = cue ? [cue] : getSpokenQueueEnds(figure, language);
  const spoken = [prompt, ...instructions, ...spokenChoices(item.answer, language)].join('\n');
  useOnceFor(item.id, () => readOut(spoken));

  function handleFigureMove(text: string, movedFigure: Figure) {
    onFigureEdit?.(movedFigure === figure ? undefined : movedFigure);
    if (figureInput === 'answer') onAnswer?.(text);
  }

  return (
    <View className={isShort ? '-mt-1 gap-0.5' : 'gap-2'}>
      <QuestionCaption caption={caption} isNewType={item.isNewType} onRead={() => speak(spoken)} />
      <MathsText variant={isShort || prompt.length > LONG_PROMPT[language] ? 'label' : 'heading'}>{prompt}</MathsText>
      {figure && (
        <Paper className={isShort ? 'mt-1 p-1' : 'mt-1 p-3'}>
          <FigureView
            figure={figure}
            editedFigure={editedFigure}
            language={language}
            maxHeight={FIGURE_HEIGHTS[isShort ? 'short' : 'regular'][figureInput ? 'interactive' : 'still']}
            onAnswer={figureInput && handleFigureMove}
          />
          {typingCue && (
            <Text variant="tag" color="primaryInk" className="text-center">
              {typingCue}
            </Text>
          )}
        </Paper>
      )}
    </View>
  );
}

export const ItemQuestion = (props: ItemQuestionProps) =>
  isEnglishItem(props.item) ? <EnglishQuestion {...props} /> : <MathsQuestion {...props} />;
