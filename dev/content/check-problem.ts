import { findMisconception } from '@/content/maths/misconceptions/catalogue';
import type { Answer } from '@/shared/answer';
import { evaluate, exactValue, parseExpression } from '@/shared/arithmetic';
import type { ExplainBack, Problem, Step } from '@/shared/item';
import { inLanguage, LANGUAGES, type Bilingual, type Wording } from '@/shared/language';
import { checkWorking } from '@/shared/marking/check-working';
import { bareAnswer, checkAnswer, getVerdict } from './check-answer';
import { checkFigures } from './check-figures';
import { checkLength, checkSameNumbers, checkWords } from './check-words';
import { faultIf, hasRepeats, type Fault } from './fault';
import { memoize } from './memoize';

const LENGTHS = { prompt: 125, ask: 70, hint: 55, boardLine: 36, explanation: 220 };
const MENTIONS_LIGHTS = /亮起来|亮着|发亮/;

const checkEquations = memoize((text: string): Fault[] => {
  const working = checkWorking(text.replace(/[，：]/g, '；'));
  return faultIf(working?.isTrue === false, 'A sum is false', `${working?.sum} in: ${text}`);
});

const checkSums = (wording: Wording): Fault[] =>
  [...new Set(LANGUAGES.map((language) => inLanguage(wording, language)))]
    .filter((text) => text.includes('='))
    .flatMap((text) => checkEquations(text));

function routeGives(route: string, answer: Answer): boolean {
  const expression = parseExpression(route);
  const value = expression && evaluate(expression);
  if (!value) return false;
  if (answer.kind === 'number') return Boolean(exactValue(answer.value)?.equals(value));
  if (answer.kind === 'estimate') return value.gte(answer.low) && value.lte(answer.high);
  if (answer.kind !== 'remainder') return true;
  const divisor = expression.kind === 'operation' && evaluate(expression.right);
  return Boolean(
    divisor && value.floor().equals(answer.quotient) && value.mod(1).mul(divisor).equals(answer.remainder),
  );
}

export const checkCues = (text: Bilingual, cues: string[]): Fault[] =>
  LANGUAGES.flatMap((language) =>
    faultIf(
      !cues.some((cue) => text[language].toLowerCase().includes(cue)),
      'None of its cues is in it',
      text[language],
    ),
  );

const checkExplainBack = ({ keyIdeas }: ExplainBack): Fault[] => [
  ...faultIf(keyIdeas.length < 1 || keyIdeas.length > 3, 'Explaining back needs one to three key ideas'),
  ...keyIdeas.flatMap(({ idea, cues }) => checkCues(idea, cues)),
];

function checkStep({ ask, answer, traps, writes, hints, simpler }: Step): Fault[] {
  return [
    ...checkAnswer(answer, traps),
    ...(simpler ? checkAnswer(simpler.answer) : []),
    ...checkSameNumbers(ask),
    ...checkLength('A question', ask, LENGTHS.ask),
    ...hints.flatMap((hint) => checkLength('A hint', hint, LENGTHS.hint)),
    ...checkLength('A board line', writes, LENGTHS.boardLine),
    ...[writes, ...hints].flatMap(checkSums),
    ...faultIf(
      /^([\d./ %]*|[<=>])$/.test(inLanguage(writes, 'en')),
      'A board line says nothing: give `sum` or `writes`',
      ask.zh,
    ),
    ...faultIf(MENTIONS_LIGHTS.test(inLanguage(writes, 'zh')), 'A board line outlasts the lights it mentions', ask.zh),
    ...faultIf(hasRepeats([ask.zh, ...hints.map(({ zh }) => zh)]), 'A hint repeats the other, or the question', ask.zh),
  ];
}

/** Everything that can be told from one problem alone. */
export function checkProblem(problem: Problem): Fault[] {
  const { prompt, answer, traps, steps, routes = [], explanation } = problem;
  const last = steps.at(-1);
  if (!last) return faultIf(true, 'There are no steps', prompt.zh);
  const isCalculated =
    answer.kind === 'number' && /\d [+−×÷] \(?\d.*= ?[\d./]+[^\d≈]*$/.test(inLanguage(last.writes, 'zh'));
  const allTraps = [traps, ...steps.map((step) => step.traps ?? [])].flat();
  return [
    ...checkWords({ ...problem, id: '' }),
    ...checkAnswer(answer, traps),
    ...checkSameNumbers(prompt),
    ...checkLength('The prompt', prompt, LENGTHS.prompt),
    ...checkLength('The explanation', explanation, LENGTHS.explanation),
    ...checkSums(explanation),
    ...checkExplainBack(problem.explainBack),
    ...routes.flatMap((route) =>
      faultIf(!routeGives(route, answer), 'A route does not give the answer', `${route} for ${bareAnswer(answer)}`),
    ),
    ...faultIf(isCalculated && routes.length === 0, 'A calculated answer needs `routes`', prompt.zh),
    ...faultIf(
      getVerdict(answer, bareAnswer(last.answer)) !== 'right',
      "The last step's answer is not the problem's",
      `${bareAnswer(last.answer)} for ${prompt.zh}`,
    ),
    ...allTraps.flatMap(({ misconceptionId }) =>
      faultIf(!findMisconception(misconceptionId), "A misconception is not in the point's list", misconceptionId),
    ),
    ...steps.flatMap(checkStep),
    ...checkFigures(problem),
  ];
}
