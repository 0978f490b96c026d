import { View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import { MathsText } from '@/components/ui/maths-text';
import { Paper } from '@/components/ui/paper';
import { useOnceFor } from '@/hooks/use-once-for';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import { useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import { spokenChoices } from '@/lib/spoken-choices';
import { isEnglishItem } from '@/shared/english';
import type { Item } from '@/shared/item';
import { EnglishQuestion } from './english-question';
import { QuestionCaption } from './question-caption';

const LONG_PROMPT = { zh: 44, en: 100 };

interface ItemQuestionProps {
  item: Item;
  /** Such as "Question 3 of 5". */
  caption: string;
}

function MathsQuestion({ item, caption }: ItemQuestionProps) {
  const language = useLanguage();
  const { isShort } = useScreenSize();
  const speak = useSpeak();
  const readOut = useReadToYoungChild();
  const prompt = item.prompt[language];
  const spoken = [prompt, ...spokenChoices(item.answer, language)].join('\n');
  useOnceFor(item.id, () => readOut(spoken));
  return (
    <View className="gap-2">
      <QuestionCaption caption={caption} isNewType={item.isNewType} onRead={() => speak(spoken)} />
      <MathsText variant={isShort || prompt.length > LONG_PROMPT[language] ? 'label' : 'heading'}>{prompt}</MathsText>
      {item.figure && (
        <Paper className="mt-1 p-3">
          <FigureView figure={item.figure} language={language} maxHeight={isShort ? 140 : 220} />
        </Paper>
      )}
    </View>
  );
}

export const ItemQuestion = (props: ItemQuestionProps) =>
  isEnglishItem(props.item) ? <EnglishQuestion {...props} /> : <MathsQuestion {...props} />;
