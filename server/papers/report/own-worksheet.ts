import { distance } from 'fastest-levenshtein';
import { correctQuestion } from '@/server/papers/marking/correct';
import type { PlacedQuestion } from '@/shared/diagnosis';
import type { Item } from '@/shared/item';
import { plainText } from '@/shared/plain-text';

const MISREAD_SHARE = 0.25;
/** One question alone may be a school paper's, with our words and another figure. */
const FEWEST_MATCHES = 2;

const sumsIn = (text: string) => plainText(text).replace(/[^\d+×÷-]/g, '');
const wordsIn = (text: string) => text.replace(/\P{L}/gu, '');

function isReadingOf(prompt: string, { text }: PlacedQuestion): boolean {
  const words = wordsIn(prompt);
  return (
    sumsIn(text) === sumsIn(prompt) &&
    distance(wordsIn(text).slice(0, words.length), words) <= MISREAD_SHARE * words.length
  );
}

/** If the paper is a worksheet of ours, the item that each question is, by the question's id. */
export function recogniseItems(questions: PlacedQuestion[], printed: Item[]): Map<string, Item> {
  const matches = questions.flatMap((question) => {
    const [item, ...others] = printed.filter(({ prompt }) =>
      Object.values(prompt).some((words) => isReadingOf(words, question)),
    );
    return item && others.every(({ id }) => id === item.id) ? [[question.id, item] as const] : [];
  });
  return new Map(matches.length >= FEWEST_MATCHES ? matches : []);
}

/** The reader had no key to weigh its reading against, so an answer that misses the item's is asked about, not marked wrong. */
export function withItemKey(question: PlacedQuestion, item?: Item): PlacedQuestion {
  if (!item || question.expected || question.mark === 'wrong') return question;
  const keyed = { ...question, key: [item.answer] };
  const marked = { ...keyed, ...correctQuestion(keyed, {}) };
  return marked.mark === 'right' || question.mark === 'blank'
    ? marked
    : { ...marked, mark: 'unsure', doubt: 'reading' };
}
