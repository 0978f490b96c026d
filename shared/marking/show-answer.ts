import type { Answer, NumberAnswer } from '@/shared/answer';
import { formatValue, valueOf, type NumberForm } from '@/shared/arithmetic';
import type { Language } from '@/shared/language';
import { withUnit } from '@/shared/units';
import { choiceText } from './kinds/choice';
import { markNumber } from './kinds/number';
import { showTime } from './kinds/time';

const WRITTEN_AS: Record<NonNullable<NumberAnswer['form']>, NumberForm> = {
  simplest: 'fraction',
  fraction: 'fraction',
  improper: 'fraction',
  mixed: 'mixed',
  decimal: 'decimal',
  percent: 'percent',
};

/** The value as it was written, unless that is not the form which the question asks for. */
export const shownValue = ({ value, form }: NumberAnswer) =>
  form && markNumber({ kind: 'number', value, form }, value).verdict === 'form'
    ? formatValue(valueOf(value), WRITTEN_AS[form])
    : value;

function showNumber(answer: NumberAnswer, language: Language): string {
  const value = shownValue(answer);
  if (answer.unit) return withUnit(value, answer.unit, language);
  if (language === 'zh') return `${value}${answer.counter?.zh ?? ''}`;
  // English counters are plural.
  return answer.counter && value !== '1' ? `${value} ${answer.counter.en}`.trim() : value;
}

/** The answer as a teacher would write it. It always passes its own marker. */
export function showAnswer(answer: Answer, language: Language): string {
  switch (answer.kind) {
    case 'number':
    case 'estimate':
      return showNumber({ ...answer, kind: 'number' }, language);
    case 'remainder':
      return `${answer.quotient}${language === 'zh' ? '……' : ' r '}${answer.remainder}`;
    case 'time':
      return showTime(answer);
    case 'ratio':
      return answer.terms.join(' : ');
    case 'comparison':
      return answer.sign;
    case 'order':
    case 'set':
      return answer.values.join(language === 'zh' ? '、' : ', ');
    case 'expression':
      return (answer.accepted[0] ?? '').replace(/ ?([-−+×÷=]) ?/g, ' $1 ');
    case 'code':
      return answer.digits;
    case 'choice':
      return choiceText(answer.options, answer.correct, language);
    case 'words':
      return answer.accepted[0] ?? '';
  }
}
