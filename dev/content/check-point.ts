import { generateProblem, isNewType, suitsFocus } from '@/content/maths/generate';
import type { Generator, MathsPoint } from '@/content/maths/knowledge-point';
import type { Problem } from '@/shared/item';
import { checkLeaks } from './check-leaks';
import { checkCues, checkProblem } from './check-problem';
import { checkLength, checkWords } from './check-words';
import { faultIf, hasRepeats, type Fault } from './fault';
import { DIFFICULTIES, samplesOf } from './samples';

/** A lesson and its quiz. */
const PROBLEMS_NEEDED = { routine: 10, newType: 2 };
const MOST_ROUNDS = 30;
const EVIDENCE_SAMPLES = 36;
const EVIDENCE_SEED = 10_000;
const IDEA_LENGTH = 80;
const PICTURED_THEMES = ['shapesAndMeasuring', 'positionAndMovement', 'sortingData', 'showingData'];

function hasEnough(point: MathsPoint, generators: Generator[], focus: string | undefined, needed: number): boolean {
  const ids = new Set<string>();
  for (let seed = 0; seed < MOST_ROUNDS && ids.size < needed; seed++) {
    const difficulty = DIFFICULTIES[seed % DIFFICULTIES.length] ?? 1;
    for (const generator of generators) ids.add(generateProblem(point, generator, { seed, difficulty, focus }).id);
  }
  return ids.size >= needed;
}

function checkFocus(point: MathsPoint, focus?: string): Fault[] {
  const suited = point.generators.filter((generator) => suitsFocus(generator, focus));
  const routine = suited.filter((generator) => !isNewType(generator));
  return [
    ...['skill', 'story'].flatMap((kind) =>
      faultIf(!suited.some(({ asks }) => asks === kind), `A ${kind} generator is needed`, focus),
    ),
    ...faultIf(
      !hasEnough(point, routine, focus, PROBLEMS_NEEDED.routine),
      `There are fewer than ${PROBLEMS_NEEDED.routine} distinct skill and story problems`,
      focus,
    ),
    ...faultIf(
      !hasEnough(point, suited.filter(isNewType), focus, PROBLEMS_NEEDED.newType),
      `There are fewer than ${PROBLEMS_NEEDED.newType} distinct new-type problems`,
      focus,
    ),
  ];
}

function checkWhole(point: MathsPoint, problems: Problem[]): Fault[] {
  const { generators, focuses, commonQuestions } = point;
  const unknown = generators
    .flatMap((generator) => generator.focuses ?? [])
    .filter((focus) => !focuses?.includes(focus));
  const hasTrap = problems.some(({ traps, steps }) => traps.length > 0 || steps.some((step) => step.traps?.length));
  const hasFigure = problems.some(({ figure }) => figure);
  return [
    ...checkWords(point),
    ...checkLength('The big idea', point.bigIdea, IDEA_LENGTH),
    ...faultIf(commonQuestions.length < 2 || commonQuestions.length > 3, 'Two or three common questions are needed'),
    ...commonQuestions.flatMap(({ question, cues, answer }) => [
      ...checkCues(question, cues),
      ...checkLength('The answer to a common question', answer, IDEA_LENGTH),
    ]),
    ...faultIf(hasRepeats(generators.map(({ id }) => id)), 'Two generators share an id'),
    ...faultIf(unknown.length > 0, 'A generator names a focus that the point lacks', unknown),
    ...faultIf(!point.keyTerms?.length, 'Key terms are needed, for a paper to reach this point'),
    ...faultIf(!hasTrap, 'No problem has a trap'),
    ...faultIf(PICTURED_THEMES.includes(point.theme) && !hasFigure, 'A point of this theme needs a figure'),
    ...(focuses ?? [undefined]).flatMap((focus) => checkFocus(point, focus)),
  ];
}

function checkGenerator(point: MathsPoint, generator: Generator, problems: Problem[]): Fault[] {
  const isUnbroken = !isNewType(generator) && problems.every(({ steps }) => steps.length < 2);
  const twoOptionProblem = problems.find(
    ({ answer }) => generator.asks === 'findError' && answer.kind === 'choice' && answer.options.length < 3,
  );
  return [
    ...problems.flatMap(checkProblem),
    ...faultIf(isUnbroken, 'A skill or story needs at least two steps'),
    ...faultIf(twoOptionProblem, 'A find-the-error question needs three options', twoOptionProblem?.prompt.zh),
    ...checkLeaks(problems, samplesOf(point, generator, EVIDENCE_SAMPLES, EVIDENCE_SEED)),
  ];
}

/** One line for each kind of fault. A generator that throws is a fault too. */
function report(where: string, check: () => Fault[]): string[] {
  try {
    const examples = new Map(check().map(({ rule, example }) => [rule, example]));
    return [...examples].map(([rule, example]) => `${where}: ${rule}${example && `: ${example}`}`);
  } catch (error) {
    return [`${where}: ${error instanceof Error ? error.stack?.split('\n', 4).join('\n') : error}`];
  }
}

/** What is wrong with a point, over so many problems from each of its generators. */
export function checkPoint(point: MathsPoint, samples: number): string[] {
  const all: Problem[] = [];
  const inGenerators = point.generators.flatMap((generator) =>
    report(`${point.id}/${generator.id}`, () => {
      const problems = [...samplesOf(point, generator, samples)];
      all.push(...problems);
      return checkGenerator(point, generator, [...new Map(problems.map((problem) => [problem.id, problem])).values()]);
    }),
  );
  return [...inGenerators, ...report(point.id, () => checkWhole(point, all))];
}
