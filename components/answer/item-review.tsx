import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { MathsText } from '@/components/ui/maths-text';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import { TONES } from '@/constants/theme';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import { useSpeak } from '@/hooks/use-voice';
import type { Answer } from '@/shared/answer';
import type { Item } from '@/shared/item';
import { showAnswer } from '@/shared/marking';
import { isPicked } from './choices';
import { ClipButtons } from './clip-buttons';
import { Picture } from './picture';

const FIGURE_HEIGHT = 150;
const OPTION_HEIGHT = 64;

interface AnswerWellProps {
  label: string;
  tone: 'warning' | 'success';
  answer: Answer;
  text: string;
}

function AnswerWell({ label, tone, answer, text }: AnswerWellProps) {
  const language = useLanguage();
  const { isVeryNarrow } = useScreenSize();
  const option = answer.kind === 'choice' ? answer.options.find((_, index) => isPicked(text, index)) : undefined;
  return (
    <Tinted
      tone={tone}
      className={clsx('grow gap-0.5 rounded-tile px-3 py-2', isVeryNarrow ? 'basis-full' : 'basis-28')}
    >
      <Text variant="caption" color={TONES[tone].ink}>
        {label}
      </Text>
      {option?.picture && (
        <View className="items-start">
          <Picture name={option.picture} size="small" />
        </View>
      )}
      {option?.figure ? (
        <FigureView figure={option.figure} language={language} maxHeight={OPTION_HEIGHT} />
      ) : (
        <MathsText variant="label" color={TONES[tone].ink}>
          {text}
        </MathsText>
      )}
    </Tinted>
  );
}

/** A missed question with what was answered, the right answer and why. */
export function ItemReview({ item, given, caption }: { item: Item; given: string | null; caption: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const speak = useSpeak();
  const { prompt, figure, picture, heard, answer, explanation } = item;
  return (
    <Card className="gap-2.5">
      <View className="-my-3 -mr-2 flex-row items-center">
        <Text variant="caption" color="muted" className="flex-1">
          {caption}
        </Text>
        <IconButton
          icon="volume-up"
          color="primaryInk"
          label={t('common.readAloud')}
          onPress={() => speak(`${prompt[language]}\n${explanation[language]}`)}
        />
      </View>
      <MathsText variant="label">{prompt[language]}</MathsText>
      {figure && (
        <Paper className="p-3">
          <FigureView figure={figure} language={language} maxHeight={FIGURE_HEIGHT} />
        </Paper>
      )}
      {heard && (
        <View className="flex-row items-center gap-3">
          {picture && <Picture name={picture} size="small" />}
          <ClipButtons text={heard} />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <AnswerWell label={t('quiz.yourAnswer')} tone="warning" answer={answer} text={given ?? t('quiz.noAnswer')} />
        <AnswerWell label={t('quiz.rightAnswer')} tone="success" answer={answer} text={showAnswer(answer, language)} />
      </View>
      <MathsText>{explanation[language]}</MathsText>
    </Card>
  );
}
