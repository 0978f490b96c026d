import type { EnglishUnit } from '@/content/english/catalogue';
import { sensesOf } from '@/content/english/lexicon';
import { choicesIn, ordersOf, plainSentence, sentenceOf, withChoice } from '@/content/english/markup';
import { NAMES } from '@/content/english/names';
import { rulePointId } from '@/content/english/points';
import { RULES } from '@/content/english/rules';
import type { PatternSource } from '@/content/english/source';
import type { Pattern } from '@/shared/english';
import type { Item } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { capitalised } from '@/shared/plain-text';
import { instructed, itemBase, mixedChoice, randomFor } from './item';

const explained = (sentence: string, tip: Bilingual) => say(`${sentence}\n${tip.zh}`, `${sentence}\n${tip.en}`);

export function fillItem(unit: EnglishUnit, { rule, fill }: PatternSource): Item {
  const marked = sentenceOf(fill);
  const { zh, en } = plainSentence(marked);
  const options = choicesIn(marked.en).map((label) => ({ label }));
  return {
    ...itemBase(unit, 'fill', marked.en),
    knowledgePointId: rulePointId(rule),
    type: 'choice',
    prompt: instructed(say(`选一选，补全句子：${zh}`, `Fill in the gap: ${zh}`), withChoice(marked.en, '___')),
    answer: mixedChoice(options, en),
    explanation: explained(en, RULES[rule].tip),
  };
}

function keepsCapital(word: string): boolean {
  const stem = word.replace(/'.*/, '');
  const senses = sensesOf(stem);
  return NAMES.includes(stem) || (senses.length > 0 && senses.every((sense) => sense.text === stem));
}

/** A capital that is there only to open the sentence would give the first tile away. */
const withoutOpeningCapitals = (marked: string) =>
  marked.replace(/(?<=(?:^| = )[{<]?)[A-Z][\w'-]*/g, (word) => (keepsCapital(word) ? word : word.toLowerCase()));

/** A miss may be a tile left out or misplaced, which the pattern's own tip need not cover. */
function describeOrder(words: string[]): Bilingual {
  const [first, second] = words;
  return say(
    `${words.length}个词都要用上。先放 ${first}，再放 ${second}，照着整句排下去。`,
    `Use all ${words.length} words. Start with “${first}”, then “${second}”, and follow the sentence.`,
  );
}

export function reorderItem(unit: EnglishUnit, { rule, reorder }: PatternSource): Item {
  const marked = sentenceOf(reorder);
  const { zh, en } = plainSentence(marked);
  const orders = [...new Set(ordersOf(withoutOpeningCapitals(marked.en)).map((words) => words.join(' ')))];
  const [written = '', ...others] = orders;
  const asSentence = (order: string) => capitalised(order) + en.slice(-1);
  const random = randomFor(en);
  const tiles = random.until(
    () => random.shuffle(written.split(' ')),
    (mixed) => !orders.includes(mixed.join(' ')),
  );
  return {
    ...itemBase(unit, 'reorder', en),
    knowledgePointId: rulePointId(rule),
    type: 'reorder',
    prompt: say(`连词成句：${zh}`, `Put the words in order: ${zh}`),
    answer: { kind: 'words', accepted: [en, ...others.map(asSentence)], tiles },
    explanation: explained(en, describeOrder(written.split(' '))),
  };
}

export function toPattern(unit: EnglishUnit, source: PatternSource): Pattern {
  const { name, frame, tip } = RULES[source.rule];
  return { name, frame, tip, fill: fillItem(unit, source), reorder: reorderItem(unit, source) };
}
