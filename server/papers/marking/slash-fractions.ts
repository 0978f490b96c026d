import { asWritten } from './answers';
import { markQuestion, type Outcome, type ReadQuestion } from './mark-question';

/** A "1" that could be the slash between a numerator and a denominator of 2 or more. */
const POSSIBLE_SLASH = /(?<=(?:^|[; ])\d+)1(?=(?:[2-9]|[1-9]\d+)(?:;|$))/g;

/**
 * Both readers may take the slash of a handwritten "2/5" for a 1, or confuse "1 3/4" with "13/4" and "2:3" with "2.3".
 * Returns the reading that is right, or else the one with the slash restored if the question is about fractions.
 */
export function findSlashReading(question: ReadQuestion & Outcome, grade?: number): string | undefined {
  const { text, answer, expected, mark } = question;
  if (mark === 'right') return undefined;
  const readings = [...answer.matchAll(POSSIBLE_SLASH)].map(
    ({ index }) => `${answer.slice(0, index)}/${answer.slice(index + 1)}`,
  );
  const variants = [
    answer.replace('.', ':'),
    answer.replace(/(?<=\d)(?=\d\/)/, ' '),
    answer.replace(/(?<=\d)(?=\d\d\/)/, ' '),
    answer.replace(' ', ''),
  ];
  const rightReading = [...readings, ...variants.filter((reading) => reading !== answer)].find(
    (reading) => markQuestion({ ...question, answer: reading }, grade).mark === 'right',
  );
  const hasFraction = /\d\/\d/.test(`${text} ${expected ? asWritten(expected) : ''}`);
  return rightReading ?? (hasFraction ? readings[0] : undefined);
}
