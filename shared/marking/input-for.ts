import type { Answer, AnswerInput, NumberAnswer } from '@/shared/answer';
import { say, type Bilingual } from '@/shared/language';
import { unitLabel } from '@/shared/units';
import { lettersOf } from './kinds/expression';
import { shownValue } from './show-answer';

/** Keys come in families, so the keypad tells no more than the topic does: that this is a lesson on fractions. */
const KEY_FAMILIES: [needs: RegExp, keys: string[]][] = [
  [/[./%]/, ['.', '/']],
  [/\d \d/, ['又']],
  [/%/, ['%']],
  [/^-/, ['-']],
  [/[²³^]/, ['²', '³']],
  [/π/, ['π']],
  [/:/, [':']],
  [/=/, ['=']],
];

const keysFor = (values: string[]) =>
  KEY_FAMILIES.flatMap(([needs, keys]) => (values.some((value) => needs.test(value)) ? keys : []));

const keypad = (keys: string[], suffix: Bilingual | null = null): AnswerInput => ({ kind: 'keypad', keys, suffix });

const suffixOf = ({ unit, counter }: Pick<NumberAnswer, 'unit' | 'counter'>) =>
  unit ? say(unitLabel(unit, 'zh'), unitLabel(unit, 'en')) : (counter ?? null);

/** The input for `answer`. A decimal or fraction in `question` adds its keys, so the keypad can't reveal an integer answer. */
export function inputFor(answer: Answer, question?: Bilingual): AnswerInput {
  switch (answer.kind) {
    case 'number':
      return keypad(keysFor([shownValue(answer), ...(question?.zh.match(/\d[./]\d/) ?? [])]), suffixOf(answer));
    case 'estimate':
      return keypad(keysFor([answer.value]), suffixOf(answer));
    case 'remainder':
      return keypad(['……']);
    case 'time':
      return keypad([':']);
    case 'ratio':
      return keypad([':', ...keysFor(answer.terms)]);
    case 'order':
    case 'set':
      return keypad([',', ...keysFor(answer.values)]);
    case 'expression':
      return keypad([
        ...new Set(['+', '-', '×', '÷', '(', ')', ...keysFor(answer.accepted), ...lettersOf(answer).sort()]),
      ]);
    case 'code':
      return keypad([]);
    case 'comparison':
      return { kind: 'comparison' };
    case 'choice':
      return { kind: 'choice', options: answer.options };
    case 'words':
      return { kind: 'words', tiles: answer.tiles ?? null };
  }
}
