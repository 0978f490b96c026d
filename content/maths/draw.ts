import { getStandaloneFigure } from '@/content/standalone-figure';
import type { Difficulty, Item, Problem } from '@/shared/item';
import { MAX_SEED, type Random } from '@/shared/random';
import { generateProblem, isNewType, suitsFocus } from './generate';
import type { Generator, MathsPoint } from './knowledge-point';

/** "routine" is the skill or a story. */
export type Asks = 'skill' | 'story' | 'routine' | 'newType';

/** A wish that a point cannot meet is let go, so a draw always gives a problem. */
export interface Wish {
  random: Random;
  difficulty: Difficulty;
  asks?: Asks;
  focus?: string;
  /** For a twin of an earlier problem. */
  generatorId?: string;
  /** The ids of problems to avoid. */
  seen?: readonly string[];
  /** Asks for numbers with which this misconception would show. */
  misconceptionId?: string;
}

interface QuizWish extends Pick<Wish, 'random' | 'seen'> {
  size: number;
  /** By the point's id, as a lesson holds them. */
  focuses?: Record<string, string[]>;
}

const TRIES_PER_WISH = 16;
const MAX_QUIZ_REDRAWS = 3;

function doesAsk(generator: Generator, asks?: Asks): boolean {
  if (asks === 'newType') return isNewType(generator);
  if (asks === 'routine') return !isNewType(generator);
  return !asks || generator.asks === asks;
}

function generatorsFor(point: MathsPoint, { focus, asks, generatorId }: Wish): Generator[] {
  const preferences = [
    (generator: Generator) => suitsFocus(generator, focus),
    (generator: Generator) => doesAsk(generator, asks),
    (generator: Generator) => generator.id === generatorId,
  ];
  return preferences.reduce((left, suits) => (left.some(suits) ? left.filter(suits) : left), point.generators);
}

function drawOnce(point: MathsPoint, wish: Wish): Problem {
  const { random, difficulty, focus } = wish;
  const generator = random.pick(generatorsFor(point, wish));
  return generateProblem(point, generator, { seed: random.int(0, MAX_SEED), difficulty, focus });
}

function meets(problem: Problem, { seen = [], misconceptionId }: Wish): boolean {
  const wouldShow = problem.traps.some((trap) => trap.misconceptionId === misconceptionId && !trap.isAmbiguous);
  return !seen.includes(problem.id) && (!misconceptionId || wouldShow);
}

/** The wish, then ever less of it. Freshness is the last thing given up. */
function loosened(wish: Wish): Wish[] {
  const difficulties: Difficulty[] = [wish.difficulty, 2, 1, 3];
  const anyProblem = [...new Set(difficulties)].map((difficulty) => ({ ...wish, generatorId: undefined, difficulty }));
  const wishes = [wish, ...anyProblem];
  return wish.misconceptionId
    ? [...wishes, ...wishes.map((each) => ({ ...each, misconceptionId: undefined }))]
    : wishes;
}

export function drawProblem(point: MathsPoint, wish: Wish): Problem {
  for (const remaining of loosened(wish)) {
    for (let tries = 0; tries < TRIES_PER_WISH; tries++) {
      const problem = drawOnce(point, remaining);
      if (meets(problem, remaining)) return problem;
    }
  }
  return drawOnce(point, wish);
}

/** One distinct problem for each wish. A point's generators take turns, so that the set asks different things. */
export function drawProblems(wishes: { point: MathsPoint; wish: Wish }[]): Problem[] {
  const drawn: Problem[] = [];
  for (const { point, wish } of wishes) {
    const timesUsed = ({ id }: Generator) =>
      drawn.filter((problem) => problem.knowledgePointId === point.id && problem.generatorId === id).length;
    const [leastUsed] = wish.random.shuffle(generatorsFor(point, wish)).sort((a, b) => timesUsed(a) - timesUsed(b));
    const drawnIds = drawn.map(({ id }) => id);
    const drawAvoiding = (seen: string[]) => drawProblem(point, { ...wish, generatorId: leastUsed?.id, seen });
    const fresh = drawAvoiding([...drawnIds, ...(wish.seen ?? [])]);
    // A child who has met all of a small bank meets some of it again, but never twice in one set.
    drawn.push(drawnIds.includes(fresh.id) ? drawAvoiding(drawnIds) : fresh);
  }
  return drawn;
}

/** The question without the tutor's steps. */
export function itemOf(problem: Problem): Item {
  const { id, knowledgePointId, focus, type, prompt, answer, traps, explanation, isNewType } = problem;
  return {
    id,
    knowledgePointId,
    focus,
    type,
    prompt,
    ...getStandaloneFigure(problem),
    answer,
    traps,
    explanation,
    isNewType,
  };
}

/** The first item settles the nerves, and the last routine one stretches. */
function quizDifficulty(index: number, size: number): Difficulty {
  if (index === 0) return 1;
  return index === size - 2 ? 3 : 2;
}

/** The points take turns, and the last item alone is of a new type. */
function drawQuizCandidate(points: MathsPoint[], { size, focuses, random, seen }: QuizWish): Problem[] {
  const inTurn = random.shuffle(points);
  const pointOfEachItem = Array.from({ length: size }, () => inTurn)
    .flat()
    .slice(0, size);
  return drawProblems(
    pointOfEachItem.map((point, index) => {
      const asks = index === size - 1 ? 'newType' : 'routine';
      const difficulty = quizDifficulty(index, size);
      const taught = focuses?.[point.id];
      return { point, wish: { random, seen, asks, difficulty, focus: taught && random.pick(taught) } };
    }),
  );
}

function countRepeatedAnswers(problems: Problem[]): number {
  const values = problems.flatMap(({ answer }) => (answer.kind === 'number' ? answer.value : []));
  return values.length - new Set(values).size;
}

/** Prefers a quiz whose numeric answers differ, since a repeated answer can be copied. */
export function drawQuiz(points: MathsPoint[], wish: QuizWish): Problem[] {
  let best = drawQuizCandidate(points, wish);
  for (let redrawCount = 0; redrawCount < MAX_QUIZ_REDRAWS && countRepeatedAnswers(best) > 0; redrawCount++) {
    const candidate = drawQuizCandidate(points, wish);
    if (countRepeatedAnswers(candidate) < countRepeatedAnswers(best)) best = candidate;
  }
  return best;
}
