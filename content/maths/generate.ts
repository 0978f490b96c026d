import { createHash } from 'node:crypto';
import type { Difficulty, Problem } from '@/shared/item';
import { seededRandom } from '@/shared/random';
import type { Generator, MathsPoint, ProblemDraft } from './knowledge-point';

interface ProblemRequest {
  seed: number;
  difficulty: Difficulty;
  /** Drawn from the point's focuses when left out. */
  focus?: string;
}

export const isNewType = ({ asks }: Pick<Generator, 'asks'>) => asks !== 'skill' && asks !== 'story';

export const suitsFocus = ({ focuses }: Generator, focus?: string) => !focus || !focuses || focuses.includes(focus);

/** The order of a choice's options is left out: shuffling them makes no new question. */
function questionId({ prompt, figure, answer }: ProblemDraft): string {
  const rightAnswer = answer.kind === 'choice' ? answer.options[answer.correct] : answer;
  return createHash('sha256')
    .update(JSON.stringify([prompt.zh, figure, rightAnswer]))
    .digest('hex')
    .slice(0, 20);
}

export function generateProblem(point: MathsPoint, generator: Generator, request: ProblemRequest): Problem {
  const { seed, difficulty } = request;
  const random = seededRandom(seed);
  const focuses = generator.focuses ?? point.focuses;
  const focus = focuses?.find((known) => known === request.focus) ?? (focuses && random.pick(focuses));
  const draft = generator.make({ random, difficulty, focus, level: (...levels) => levels[difficulty - 1] });
  return {
    ...draft,
    id: questionId(draft),
    knowledgePointId: point.id,
    generatorId: generator.id,
    difficulty,
    focus,
    type: draft.answer.kind === 'choice' ? 'choice' : 'fill',
    isNewType: isNewType(generator),
    traps: draft.traps ?? [],
    explainBack: draft.explainBack ?? point.explainBack,
  };
}
