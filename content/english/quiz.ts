import type { Lesson } from '@/content/course';
import type { Item } from '@/shared/item';
import { seededRandom } from '@/shared/random';
import type { QuizVariant } from './items/quiz-variants';
import { wordsIn } from './markup';
import { unitMaterial } from './material';

/** Whether another question shows the word that this one asks the child to spell. */
function isGivenAway(spelling: Item, others: Item[]): boolean {
  const shown = others.flatMap(({ prompt, answer }) => wordsIn(`${prompt.zh} ${JSON.stringify(answer)}`.toLowerCase()));
  return wordsIn(spelling.heard?.toLowerCase() ?? '').every((word) => shown.includes(word));
}

/** Prefers a variant that shares no text with `selected`, then one not in `seenIds`, then one not given away. */
function selectVariant(pool: QuizVariant[], selected: QuizVariant[], seenIds: readonly string[]) {
  const selectedItems = selected.map(({ item }) => item);
  const unused = pool.filter((variant) => !selected.includes(variant));
  const distinct = unused.filter(({ text }) => selected.every((other) => other.text !== text));
  const unseen = distinct.filter(({ item }) => !seenIds.includes(item.id));
  const best = unseen.find(({ item }) => item.type !== 'fill' || !isGivenAway(item, selectedItems));
  return best ?? unseen[0] ?? distinct[0] ?? unused[0];
}

/** A pattern item's explanation starts with its sentence, on a line of its own. */
const toVariant = (item: Item): QuizVariant => ({ item, text: item.explanation.en.replace(/\n.*/s, '') });

/**
 * Takes a word's meaning, a gap, a sentence to order, a clip to understand and a spelling in turn, until the quiz is
 * full. A section's own pattern item is asked only if it is not in `seen` and every variant is.
 */
export function englishQuizItems(
  lesson: Pick<Lesson, 'id' | 'quizSize'>,
  seed: number,
  seen: readonly string[],
): Item[] {
  const material = unitMaterial(lesson.id);
  if (!material) throw new Error(`${lesson.id} is not an English lesson`);
  const { shuffle } = seededRandom(seed);
  const { quizVariants, patterns } = material;
  const pools = [
    [...shuffle(quizVariants.picture), ...shuffle(quizVariants.meaning)],
    [...shuffle(quizVariants.fill), ...patterns.map(({ fill }) => toVariant(fill))],
    [...shuffle(quizVariants.reorder), ...patterns.map(({ reorder }) => toVariant(reorder))],
    shuffle(quizVariants.listen),
    shuffle(quizVariants.spell),
  ];

  const selected: QuizVariant[] = [];
  for (let index = 0; index < lesson.quizSize; index++) {
    const variant = selectVariant(pools[index % pools.length] ?? [], selected, seen);
    if (variant) selected.push(variant);
  }
  return selected.map(({ item }) => item);
}
