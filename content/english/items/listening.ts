import type { EnglishUnit } from '@/content/english/catalogue';
import { sensesOf } from '@/content/english/lexicon';
import { choicesIn, fieldsOf, plainSentence, sentenceOf, withChoice } from '@/content/english/markup';
import { SKILL_POINTS } from '@/content/english/points';
import type { ChoiceOption } from '@/shared/answer';
import type { Item } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { itemBase, mixedChoice, translated } from './item';

interface Question {
  prompt: Bilingual;
  /** The right one first. */
  options: ChoiceOption[];
}

const labelled = (labels: string[]) => labels.map((label) => ({ label }));

/** The picture of the sense that this unit teaches, or else of the main sense. A plural shows its singular. */
function pictureOf(unit: EnglishUnit, text: string): string | null {
  const senses = [text, text.replace(/s$/, ''), text.replace(/es$/, '')].flatMap(sensesOf);
  return (senses.find((sense) => unit.words.includes(sense)) ?? senses[0])?.picture ?? null;
}

function whatWasHeard(unit: EnglishUnit, choices: string[]): Question {
  const pictures = choices.flatMap((label): ChoiceOption[] => {
    const name = pictureOf(unit, label);
    return name ? [{ label, figure: { kind: 'picture', name } }] : [];
  });
  return pictures.length === choices.length
    ? { prompt: say('听一听，选出图片。', 'Listen and choose the picture.'), options: pictures }
    : { prompt: say('听一听，选出你听到的词。', 'Listen and choose what you hear.'), options: labelled(choices) };
}

function questionOf(unit: EnglishUnit, line: string): Question {
  const [en = '', zh = '', questionEn, questionZh, answers] = fieldsOf(line);
  if (answers) {
    return {
      prompt: say(`听一听，回答问题：${questionZh}\n${questionEn}`, `Listen and answer.\n${questionEn}`),
      options: labelled(choicesIn(answers)),
    };
  }
  const meanings = choicesIn(zh).map((choice) => withChoice(zh, choice));
  if (meanings.length === 0) return whatWasHeard(unit, choicesIn(en));
  return { prompt: say('听一听，选出它的意思。', 'Listen and choose the meaning.'), options: labelled(meanings) };
}

export function listeningItem(unit: EnglishUnit, line: string): Item {
  const sentence = plainSentence(sentenceOf(line));
  const { prompt, options } = questionOf(unit, line);
  const base = itemBase(unit, 'listen', sentence.en);
  return {
    ...base,
    knowledgePointId: SKILL_POINTS.listening,
    type: 'listen',
    prompt,
    heard: sentence.en,
    answer: mixedChoice(options, base.id),
    explanation: translated(sentence),
  };
}
