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

/** Takes a word's meaning, a gap, a sentence to order, a clip and a spelling in turn, until the quiz is full. */
export function englishQuizItems(lesson: Pick<Lesson, 'id' | 'quizSize'>, seed: number): Item[] {
  const material = unitMaterial(lesson.id);
  if (!material) throw new Error(`${lesson.id} is not an English lesson`);
  const random = seededRandom(seed);
  const { meanings, patterns, listening } = material;
  const sections = [meanings, patterns.map(({ fill }) => fill), patterns.map(({ reorder }) => reorder), listening];
  const piles = sections.map((items) => random.shuffle(items));
  const spellings = random.shuffle(material.spelling);

  const quiz: Item[] = [];
  for (let round = 0; round < lesson.quizSize && quiz.length < lesson.quizSize; round++) {
    quiz.push(...piles.flatMap((pile) => pile[round] ?? []));
    const unused = spellings.filter((item) => !quiz.includes(item));
    const spelling = unused.find((item) => !isGivenAway(item, quiz)) ?? unused[0];
    if (spelling) quiz.push(spelling);
  }
  return quiz.slice(0, lesson.quizSize);
}
