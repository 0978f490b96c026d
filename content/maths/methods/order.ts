import { choice, clauses, lit, nth, t, trap, type Bilingual, type StepSketch, type Working } from '@/content/maths/kit';
import { grabsRoundPair, ignoresBrackets, strictlyLeftToRight } from '@/content/maths/misconceptions';
import { slipsOn } from '@/content/maths/misconceptions/predict';
import { isStrong, knownValue, parsed, replaced, writtenLike } from '@/content/maths/written/sums';
import { formatExpression, literalsOf, operationsOf, type Expression, type Operation } from '@/shared/arithmetic';
import { onBoard } from './signs';

const LINES_ON_BOARD = 4;

const OPERATION_HINTS: Record<Operation['operator'], Bilingual> = {
  '+': t`单位相同的数才能相加，一部分一部分地加。 | Add like with like, part by part.`,
  '-': t`想加法：减数加上多少，就是被减数？ | Think of adding. What takes the smaller number up to the bigger?`,
  '×': t`想一想，用得上哪句乘法口诀？ | Which times-table fact could help here?`,
  '÷': t`想乘法：除数乘多少，就是被除数？ | Think of multiplying. The divisor times what makes the number being divided?`,
};

const findInnermostGroup = (expression: Operation) =>
  operationsOf(expression).find((operation) => operation.bracketed) ?? expression;

/** Innermost brackets, then multiplying and dividing, then from the left. */
function nextOperation(expression: Operation): Operation {
  const inner = findInnermostGroup(expression);
  const ready = operationsOf(inner).filter(({ left, right }) => left.kind === 'number' && right.kind === 'number');
  return ready.find(({ operator }) => isStrong(operator)) ?? nth(ready, 0);
}

/** Round brackets inside, square ones around them. */
const written = (expression: Expression) =>
  formatExpression(expression).replace(/\(((?:[^()]*\([^()]*\))+[^()]*)\)/g, '[$1]');

const bare = (operation: Operation) => formatExpression({ ...operation, bracketed: false });

/** The misconception of a child who starts `expression` with the operation `chosen`. */
function diagnoseFirstStep(expression: Operation, chosen: Operation) {
  if (!operationsOf(findInnermostGroup(expression)).includes(chosen)) return ignoresBrackets;
  const isSameLevel = isStrong(chosen.operator) === isStrong(nextOperation(expression).operator);
  return isSameLevel ? grabsRoundPair : strictlyLeftToRight;
}

/** Each operator that must wait, with the numbers on either side of it. */
const listWrongFirstSteps = (expression: Operation) =>
  operationsOf(expression)
    .filter(({ left, right }) => left.kind === 'operation' || right.kind === 'operation')
    .map((operation) => {
      const { left, operator, right } = operation;
      const pair = `${nth(literalsOf(left), -1).text} ${operator} ${nth(literalsOf(right), 0).text}`;
      return trap(diagnoseFirstStep(expression, operation), pair);
    });

function orderRule(expression: Operation) {
  const operations = operationsOf(expression);
  if (operations.some(({ bracketed }) => bracketed)) {
    return { rule: t`有括号，先算括号里面的。 | Brackets come first.`, slip: ignoresBrackets };
  }
  return new Set(operations.map(({ operator }) => isStrong(operator))).size > 1
    ? { rule: t`先算乘除，再算加减。 | Multiply and divide before you add and subtract.`, slip: strictlyLeftToRight }
    : {
        rule: t`同级运算，从左往右依次算。 | Operations of the same level go from left to right.`,
        slip: grabsRoundPair,
      };
}

function askFor(sum: string, index: number, isLast: boolean): Bilingual {
  if (index === 0) return t`${sum}得多少？ | What is ${sum}?`;
  return isLast
    ? t`只剩最后一步了，得多少？ | Just the last step is left. What does it come to?`
    : t`接下来该算的那一步，得多少？ | Find the step that comes next. What does it give?`;
}

/** 脱式计算: one operation to a line. */
export function stepByStep(expression: Operation): Working {
  const stages: { whole: Operation; next: Operation; result: string }[] = [];
  for (let whole: Expression = expression; whole.kind === 'operation';) {
    const next = nextOperation(whole);
    const result = writtenLike(knownValue(next), literalsOf(expression));
    stages.push({ whole, next, result });
    whole = replaced(whole, next, parsed(result));
  }
  const { rule, slip } = orderRule(expression);
  const lineOf = (whole: Expression, index: number) => `${index > 0 ? '= ' : ''}${written(whole)}`;
  const lines = stages.map(({ whole }, index) => lineOf(whole, index));
  const answer = nth(stages, -1).result;

  const choosing: StepSketch = {
    ask: t`按运算顺序，先算哪一步？ | Following the order of operations, which step comes first?`,
    figure: onBoard(written(expression)),
    answer: choice(bare(nth(stages, 0).next), ...listWrongFirstSteps(expression)),
    writes: rule,
    nudge: t`先整体看一看：有没有括号？有哪几种运算？ | Look at the whole of it. Are there brackets? Which operations are there?`,
    pointer: rule,
  };
  const working = stages.map(({ whole, next, result }, index): StepSketch => {
    const marked = replaced(whole, next, { kind: 'unknown', text: `{next:${bare(next)}}`, bracketed: next.bracketed });
    return {
      ask: askFor(bare(next), index, index === stages.length - 1),
      figure: onBoard(...[...lines.slice(0, index), lineOf(marked, index)].slice(-LINES_ON_BOARD)),
      answer: result,
      sum: bare(next),
      nudge: t`一次只算一步，没算到的照抄下来。 | Do a single step at a time, and copy the rest down.`,
      pointer: lit(OPERATION_HINTS[next.operator], 'next'),
    };
  });
  const sums = clauses(stages.map(({ next, result }) => `${bare(next)} = ${result}`));
  return {
    answer,
    routes: [written(expression)],
    traps: slipsOn({ kind: 'sum', expression }, [slip]).map((predicted) => ({ ...predicted, rank: 0 })),
    steps: [choosing, ...working],
    solvedFigure: onBoard(...[...lines, `= ${answer}`].slice(-LINES_ON_BOARD)),
    explanation: t`${rule}${sums}。 | ${rule} ${sums}.`,
  };
}
