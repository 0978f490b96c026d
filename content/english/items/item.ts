import type { EnglishUnit } from '@/content/english/catalogue';
import { fingerprint } from '@/content/english/fingerprint';
import type { ChoiceAnswer, ChoiceOption } from '@/shared/answer';
import type { Item } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { seededRandom } from '@/shared/random';

type ItemKind = 'meaning' | 'spell' | 'fill' | 'reorder' | 'listen' | 'speak';

/** The id follows from what is asked, so adding or moving a line changes no other item's id. */
export const itemBase = (
  unit: EnglishUnit,
  kind: ItemKind,
  asked: string,
): Pick<Item, 'id' | 'traps' | 'isNewType'> => ({
  id: `${unit.lessonId}.${kind}.${fingerprint(asked)}`,
  traps: [],
  isNewType: false,
});

export const lessonIdOfItem = (itemId: string) => itemId.replace(/\..*/, '');

/** The same text always gives the same draws. */
export const randomFor = (text: string) => seededRandom(parseInt(fingerprint(text), 16));

/** Mixes options whose first is the right one. */
export function mixedChoice(rightFirst: ChoiceOption[], asked: string): ChoiceAnswer {
  const options = randomFor(asked).shuffle(rightFirst);
  return { kind: 'choice', options, correct: options.findIndex((option) => option === rightFirst[0]) };
}

export const translated = ({ zh, en }: Bilingual) => say(`${en} 意思是：${zh}`, `"${en}" means ${zh}`);

/** An instruction, then on its own line something that reads the same in both languages. */
export const instructed = ({ zh, en }: Bilingual, task: string) => say(`${zh}\n${task}`, `${en}\n${task}`);
