import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MathsText } from '@/components/ui/maths-text';
import { Pill } from '@/components/ui/tinted';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { ANSWER_SEPARATOR } from '@/shared/paper';
import { spacedSum } from '@/shared/spaced-sum';

const LONGEST_SUM = 24;

const spaced = (answer: string) => answer.replaceAll(ANSWER_SEPARATOR, `${ANSWER_SEPARATOR} `);

/** The question with the child's answer and, where that is wrong, the right one. A guess at an answer is never shown. */
export function WrittenAnswer({ question: { text, answer, mark, doubt, rightAnswer } }: { question: ReportQuestion }) {
  const { t } = useTranslation();
  const isWrong = mark === 'wrong';
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <MathsText variant={text.length > LONGEST_SUM ? 'body' : 'label'} className="max-w-full">{spacedSum(text)}</MathsText>
      {answer !== '' && doubt !== 'reading' && (
        <View accessible role="group" aria-label={t('report.yourAnswer', { answer })} className="max-w-full justify-center">
          <MathsText variant="label" color={isWrong ? 'errorInk' : 'primaryInk'}>{spaced(answer)}</MathsText>
          {isWrong && <View className="absolute -inset-x-0.5 h-px bg-errorInk" />}
        </View>
      )}
      {rightAnswer && (
        <View accessible role="group" aria-label={t('report.rightAnswer', { answer: rightAnswer })} className="max-w-full flex-row items-center gap-0.5 rounded-tag bg-successSoft px-1.5">
          <Icon name="check" size="small" color="successInk" />
          <MathsText variant="label" color="successInk" className="shrink">{spaced(rightAnswer)}</MathsText>
        </View>
      )}
    </View>
  );
}

export function Working({ question: { working, firstWrongLine } }: { question: ReportQuestion }) {
  const { t } = useTranslation();
  return working.map((line, index) => (
    <View key={index} className="flex-row flex-wrap items-center gap-x-2">
      <MathsText color={index === firstWrongLine ? 'errorInk' : 'muted'}>{spacedSum(line)}</MathsText>
      {index === firstWrongLine && <Pill tone="error" icon="west" label={t('report.partsHere')} />}
    </View>
  ));
}
