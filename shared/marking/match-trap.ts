import type { Answer } from '@/shared/answer';
import { exactValue } from '@/shared/arithmetic';
import type { Trap } from '@/shared/item';
import { markAnswer } from './mark-answer';

/** The answer to the same question that would make this reading right. */
function answerReading(answer: Answer, reading: string): Answer | null {
  switch (answer.kind) {
    case 'number':
    case 'estimate':
      return exactValue(reading) && { ...answer, kind: 'number', value: reading, form: undefined };
    case 'order':
    case 'set':
      return { ...answer, values: reading.split(', ') };
    case 'ratio':
      return reading.includes(':') ? { kind: 'ratio', terms: reading.split(':') } : null;
    case 'time': {
      const [hour = 0, minute = 0] = reading.split(':').map(Number);
      return { ...answer, hour, minute };
    }
    case 'expression':
    case 'words':
      return { ...answer, accepted: [reading] };
    default:
      return null;
  }
}

/** The trap that a child fell into, however they put it. A right answer is in no trap. */
export function matchTrap<Known extends Pick<Trap, 'given'>>(
  answer: Answer,
  traps: readonly Known[],
  given: string,
): Known | null {
  const mark = markAnswer(answer, given);
  if (mark.verdict === 'right' || mark.verdict === 'none') return null;
  const fits = (trap: Known) => {
    if (answer.kind === 'choice') return trap.given === mark.reading;
    const { verdict, reason, reading } = markAnswer(answer, trap.given);
    if (reading === null || verdict !== mark.verdict || reason !== mark.reason) return false;
    const mistaken = verdict === 'wrong' ? answerReading(answer, reading) : null;
    return reading === mark.reading || (mistaken !== null && markAnswer(mistaken, given).verdict === 'right');
  };
  return traps.find(fits) ?? null;
}
