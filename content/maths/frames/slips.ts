import type { Bilingual, Misconception, Random, Sketch } from '@/content/maths/kit';
import { trapsOf } from '@/content/maths/kit/finish';
import { isChoosing, keyOf, plainAnswer, settle } from '@/content/maths/kit/settle';
import { isPresent } from '@/content/maths/kit/text';
import { addsExtraZero, wrongOperation } from '@/content/maths/misconceptions';
import { RARE_RANK } from '@/content/maths/misconceptions/predict';
import type { Answer } from '@/shared/answer';
import { valueOf } from '@/shared/arithmetic';
import { lookAlike } from './slip-words';

const MOST_CAUSES = 3;
const MAX_ERROR_RATIO = 3;
const SUM_TO_WORK_OUT = /^[^=]*[\d)] [+−×÷] [\d([][^=]*$/;

export interface Slip {
  cause: Misconception;
  given: string;
  parting?: Bilingual;
  /** The writer's own traps are about the lesson's idea; a shared method brings others. */
  isOwn: boolean;
  /** It comes of miscalculating the sum behind the question. */
  isArithmetic: boolean;
  isRare: boolean;
}

/** A child's wrong answer is still of the kind asked for: never 950/7 trees, or a decimal for a fraction or remainder. */
function isBelievable(given: string, answer: Answer, prompt: string): boolean {
  if (answer.kind === 'remainder') return given.includes('…') || given === String(answer.quotient);
  if (answer.kind !== 'number') return true;
  if (answer.form && answer.form !== 'decimal' && answer.form !== 'percent') return given.includes('/');
  if (/\D/.test(answer.value)) return true;
  if (answer.counter) return !/[./]/.test(given);
  return !given.includes('/') || (prompt.includes('/') && !answer.unit);
}

/** A miscalculation that is further out than this can be dismissed without any checking. */
function isNearAnswer(given: string, answer: Answer): boolean {
  if (answer.kind !== 'number') return true;
  const [givenValue, correctValue] = [valueOf(given), valueOf(answer.value)];
  return givenValue.lte(correctValue.mul(MAX_ERROR_RATIO)) && correctValue.lte(givenValue.mul(MAX_ERROR_RATIO));
}

/** Only such an answer has zeros to miscount. */
const endsInZero = (answer: Answer) => answer.kind === 'number' && answer.value.endsWith('0');

/** A slip in arithmetic can be traced only when the sum is there to see. */
function canBeTraced({ cause, parting, isArithmetic }: Slip, prompt: string): boolean {
  // A child who is learning to add may not have met the times sign that a plus could be misread as.
  const isAhead = cause === wrongOperation && parting?.en.includes('×') && !/[×÷]/.test(prompt);
  return !isAhead && (!isArithmetic || SUM_TO_WORK_OUT.test(prompt));
}

/** Results of earlier sums that a child could take for the answer: of the same unit, and of a similar size. */
function listIntermediateResults({ steps, prompt }: Sketch, answer: Answer): string[] {
  if (answer.kind !== 'number') return [];
  return steps.filter(isPresent).flatMap((step) => {
    if (!step.sum || step.answer === undefined || isChoosing(step.answer)) return [];
    const result = plainAnswer(step.answer);
    if (result.kind !== 'number' || result.unit !== answer.unit || result.counter?.zh !== answer.counter?.zh) return [];
    return isNearAnswer(result.value, answer) && isBelievable(result.value, answer, prompt.en) ? result.value : [];
  });
}

/** A misread sign tests nothing of the lesson's method, so it is the cause only where there is no other. */
function getRelevance({ cause, isOwn }: Slip): number {
  if (isOwn) return 2;
  return cause === wrongOperation ? 0 : 1;
}

/** A few slips that this very question invites. Only the first of them can account for the first's wrong answer. */
export function slipsOf(sketch: Sketch, random: Random) {
  const [sketches, prompt] = [trapsOf(sketch), sketch.prompt.en];
  const { answer, traps } = settle(sketch.answer, sketches, random);
  const usable = traps.flatMap(({ misconceptionId, given, parting, isAmbiguous }) => {
    const sources = sketches.filter(({ misconception }) => misconception.id === misconceptionId);
    const source = sources.find((candidate) => keyOf(candidate.given) === keyOf(given)) ?? sources[0];
    if (!source || isAmbiguous || !isBelievable(given, answer, prompt)) return [];
    if (source.misconception === addsExtraZero && !endsInZero(answer)) return [];
    const isOwn = source.rank === 0;
    const isArithmetic = !isOwn && !sketch.traps?.includes(source);
    const slip = {
      cause: source.misconception,
      given,
      parting,
      isOwn,
      isArithmetic,
      isRare: source.rank === RARE_RANK,
    };
    return canBeTraced(slip, prompt) ? slip : [];
  });
  const accountsFor = ({ cause }: Slip, other: Slip) =>
    lookAlike(cause, other.cause) ||
    sketches.some(({ misconception, given }) => misconception === cause && keyOf(given) === keyOf(other.given));
  // A pupil who tries a cause gets its usual result, so that one is kept before a rare one.
  const slips = random
    .shuffle(usable)
    .sort((a, b) => getRelevance(b) - getRelevance(a) || Number(a.isRare) - Number(b.isRare))
    .reduce<Slip[]>((kept, slip) => (kept.some((other) => accountsFor(slip, other)) ? kept : [...kept, slip]), []);
  const predictions = random.shuffle(usable).filter((slip) => slip.isOwn || isNearAnswer(slip.given, answer));
  return {
    answer,
    slips: slips.slice(0, MOST_CAUSES),
    predictions: [...predictions.map(({ given }) => given), ...random.shuffle(listIntermediateResults(sketch, answer))],
  };
}
