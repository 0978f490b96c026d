import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MathsText } from '@/components/ui/maths-text';
import { Pill, Tinted } from '@/components/ui/tinted';
import { TONES } from '@/constants/theme';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { ANSWER_SEPARATOR } from '@/shared/paper';
import { spacedSum } from '@/shared/spaced-sum';

const LONGEST_SUM = 24;

const spaced = (answer: string) => answer.replaceAll(ANSWER_SEPARATOR, `${ANSWER_SEPARATOR} `);

const LOOKS = {
  given: { label: 'yourAnswer', tone: 'primary', icon: null },
  wrong: { label: 'yourAnswer', tone: 'error', icon: 'cancel' },
  right: { label: 'rightAnswer', tone: 'success', icon: 'check-circle' },
} as const;

/** A wrong answer is not struck through, which would garble a fraction or a "<". */
function AnswerTag({ answer, look }: { answer: string; look: keyof typeof LOOKS }) {
  const { t } = useTranslation();
  const { label, tone, icon } = LOOKS[look];
  return (
    <Tinted
      accessible
      role="group"
      aria-label={t(`report.${label}`, { answer })}
      tone={tone}
      className="shrink flex-row items-center gap-1 rounded-tag px-1.5"
    >
      <MathsText variant="label" color={TONES[tone].ink} className="shrink">
        {spaced(answer)}
      </MathsText>
      {icon && <Icon name={icon} size="small" color={TONES[tone].ink} />}
    </Tinted>
  );
}

/** The question with the child's answer and, where that is wrong, the right one. A guess at an answer is never shown. */
export function WrittenAnswer({ question }: { question: ReportQuestion }) {
  const { text, answer, mark, doubt, rightAnswer } = question;
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <MathsText variant={text.length > LONGEST_SUM ? 'body' : 'label'} className="max-w-full">
        {spacedSum(text)}
      </MathsText>
      <View className="max-w-full flex-row items-center gap-2">
        {answer !== '' && doubt !== 'reading' && (
          <AnswerTag answer={answer} look={mark === 'wrong' ? 'wrong' : 'given'} />
        )}
        {rightAnswer && <AnswerTag answer={rightAnswer} look="right" />}
      </View>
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
