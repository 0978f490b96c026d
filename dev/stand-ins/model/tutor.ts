import type { ModelReply, Prompt } from '@/server/tutor/maths/prompt';
import { sharedTerms, termsOf } from '@/server/tutor/maths/rules/terms';

type Offered = Prompt['moves'][number];

const SOUNDS_STUCK = /不懂|不明白|没懂|糊涂|卡住|想不出|stuck|confus|lost|don'?t (get|understand|see)|no clue/i;

/** Whether the child's words cover a fair share of a sentence: a paraphrase that no cue caught. */
function echoes(child: string, sentence: string, share: number): boolean {
  return sharedTerms(child, sentence) >= Math.max(2, share * termsOf(sentence).size);
}

function ideasHeard({ child, keyIdeas = [] }: Prompt): ModelReply['ideas'] {
  return keyIdeas.flatMap((idea, index) => (echoes(child, idea, 0.4) ? [{ idea: index + 1, quote: child }] : []));
}

function chooseMove(prompt: Prompt, ideas: ModelReply['ideas']): Offered | undefined {
  const { child, moves, verdict, keyIdeas } = prompt;
  const named = (id: string) => moves.find((move) => move.id === id);
  if (keyIdeas && named('accept'))
    return moves.find(({ id }) => !ideas.some(({ idea }) => id === `missingIdea${idea}`));
  if (verdict !== 'none' || moves[0]?.id.startsWith('answerQuestion')) return moves[0];

  const asked = moves.find(({ id, when = '' }) => id.startsWith('answerQuestion') && echoes(child, when, 0.4));
  return asked ?? (SOUNDS_STUCK.test(child) ? named('hint') : undefined) ?? moves[0];
}

function heardAs({ verdict }: Prompt, moveId: string): string {
  if (verdict !== 'none') return 'answer';
  if (moveId.startsWith('answer')) return 'question';
  return { steerBack: 'offTopic', hint: 'stuck', comfort: 'stuck' }[moveId] ?? 'method';
}

/** Picks the fitting move by phrases, and speaks its authored wording. */
export function tutorReply(prompt: Prompt): ModelReply {
  const ideas = ideasHeard(prompt);
  const { id = '', draft = '' } = chooseMove(prompt, ideas) ?? {};
  return { heard: heardAs(prompt, id), move: id, say: draft, ideas };
}
