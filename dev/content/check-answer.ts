import type { Answer, ChoiceAnswer } from '@/shared/answer';
import { parseExpression } from '@/shared/arithmetic';
import type { Trap } from '@/shared/item';
import { inLanguage, LANGUAGES, type Language } from '@/shared/language';
import { inputFor, markAnswer, showAnswer } from '@/shared/marking';
import { checkLength } from './check-words';
import { faultIf, hasRepeats, type Fault } from './fault';
import { memoize } from './memoize';

const OPTION_LENGTH = 36;

/** With no unit or counter, as a child would key it in. */
export const bareAnswer = (answer: Answer): string =>
  answer.kind === 'number' || answer.kind === 'estimate'
    ? showAnswer({ ...answer, kind: 'number', unit: undefined, counter: undefined }, 'zh')
    : showAnswer(answer, 'zh');

function choiceFaults({ options, correct }: ChoiceAnswer): Fault[] {
  const meanings = (language: Language) =>
    options.map(({ label, figure }) => {
      const written = parseExpression(inLanguage(label, language));
      return figure ?? (written?.kind === 'number' ? written.value.toFraction() : inLanguage(label, language));
    });
  return [
    ...faultIf(options.length < 2 || options.length > 5, 'A choice needs two to five options', meanings('zh')),
    ...faultIf(!options[correct], 'The right option is not among the options', meanings('zh')),
    ...faultIf(LANGUAGES.map(meanings).some(hasRepeats), 'Two options are the same', meanings('en')),
    ...options.flatMap(({ label, figure }) => (figure ? [] : checkLength('An option', label, OPTION_LENGTH))),
  ];
}

function canBeKeyedIn(answer: Answer): boolean {
  const input = inputFor(answer);
  if (input.kind !== 'keypad') return true;
  const typed = bareAnswer(answer)
    .replace(/(\d) (?=\d)/g, '$1又')
    .replace(/、/g, ',')
    .replace(/−/g, '-')
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(/ /g, '');
  const unkeyed = input.keys.reduce((rest, key) => rest.replaceAll(key, ''), typed);
  return /^\d*$/.test(unkeyed) && getVerdict(answer, typed) === 'right';
}

export const getVerdict = memoize((answer: Answer, given: string) => markAnswer(answer, given).verdict);

const findAnswerFaults = memoize((answer: Answer): Fault[] => {
  const inChoice = answer.kind === 'choice' ? choiceFaults(answer) : [];
  if (inChoice.length > 0) return inChoice;
  const shown = [...new Set(LANGUAGES.map((language) => showAnswer(answer, language)))];
  const isPartOfAThing =
    answer.kind === 'number' && /^[名位人只辆棵]$/.test(answer.counter?.zh ?? '') && /\D/.test(answer.value);
  return [
    ...shown.flatMap((text) => faultIf(getVerdict(answer, text) !== 'right', 'The answer fails the marker', text)),
    ...faultIf(!canBeKeyedIn(answer), 'The keypad cannot enter the answer', answer),
    ...faultIf(isPartOfAThing, 'A count is not a whole number', shown),
  ];
});

export const checkAnswer = (answer: Answer, traps: Trap[] = []): Fault[] => [
  ...findAnswerFaults(answer),
  ...traps
    .filter(({ given }) => getVerdict(answer, given) !== 'wrong')
    .map(({ given }) => ({ rule: 'A trap is not marked wrong', example: `${given} for ${showAnswer(answer, 'zh')}` })),
];
