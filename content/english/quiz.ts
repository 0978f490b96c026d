import type { Lesson } from '@/content/course';
import type { Item } from '@/shared/item';
import { seededRandom } from '@/shared/random';
import { wordsIn } from './markup';
import { unitMaterial } from './material';

/** Whether another question shows the word that this one asks the child to spell. */
function isGivenAway(spelling: Item, others: Item[]): boolean {
  const shown = others.flatMap(({ prompt, answer }) => wordsIn(`${prompt.zh} ${JSON.stringify(answer)}`.toLowerCase()));
  return wordsIn(spelling.heard?.toLowerCase() ?? '').every((word) => shown.includes(word));
}

/**
 * Takes a word's meaning, a gap, a sentence to order, a clip to understand and a spelling in turn, until the quiz is
 * full. Items in `seen` come last.
 */
export function englishQuizItems(
  lesson: Pick<Lesson, 'id' | 'quizSize'>,
  seed: number,
  seen: readonly string[],
): Item[] {
  const material = unitMaterial(lesson.id);
  if (!material) throw new Error(`${lesson.id} is not an English lesson`);
  const random = seededRandom(seed);
  const freshFirst = (items: Item[]) =>
    random.shuffle(items).sort((a, b) => Number(seen.includes(a.id)) - Number(seen.includes(b.id)));
  const { meanings, patterns, listening } = material;
  const piles = [
    meanings,
    patterns.map(({ fill }) => fill),
    patterns.map(({ reorder }) => reorder),
    listening.filter(({ isNewType }) => isNewType),
  ].map(freshFirst);
  const spellings = freshFirst(material.spelling);

  const quiz: Item[] = [];
  for (let round = 0; round < lesson.quizSize && quiz.length < lesson.quizSize; round++) {
    quiz.push(...piles.flatMap((pile) => pile[round] ?? []));
    const unused = spellings.filter((item) => !quiz.includes(item));
    const spelling = unused.find((item) => !seen.includes(item.id) && !isGivenAway(item, quiz)) ?? unused[0];
    if (spelling) quiz.push(spelling);
  }
  return quiz.slice(0, lesson.quizSize);
}
