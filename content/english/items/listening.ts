import type { EnglishUnit } from '@/content/english/catalogue';
import { sensesOf, wordByKey } from '@/content/english/lexicon';
import { choicesIn, fieldsOf, plain, plainSentence, sentenceOf, withChoice } from '@/content/english/markup';
import { areUnmistakable } from '@/content/english/pictures/lookalikes';
import { SKILL_POINTS } from '@/content/english/points';
import type { ChoiceOption } from '@/shared/answer';
import type { Item } from '@/shared/item';
import { say, type Bilingual } from '@/shared/language';
import { instructed, itemBase, mixedChoice, translated } from './item';

interface Question {
  prompt: Bilingual;
  /** The right one first. */
  options: ChoiceOption[];
}

export const CHOOSE_MEANING_PROMPT = say('听一听，选出它的意思。', 'Listen and choose the meaning.');

const labelled = (choices: string[]) => choices.map((choice) => ({ label: plain(choice) }));

/** The picture of the sense that this unit teaches, or else of the one named. A plural shows its singular. */
function pictureOf(unit: EnglishUnit, choice: string): string | null {
  const forms = [choice.replace(/^an? /, ''), choice.replace(/s$/, ''), choice.replace(/es$/, '')];
  const taught = forms.flatMap(sensesOf).find((sense) => unit.words.includes(sense));
  return (taught ?? forms.map(wordByKey).find(Boolean))?.picture ?? null;
}

/** Null unless every choice has a picture that could not be taken for another's. */
function pictured(unit: EnglishUnit, choices: string[]): ChoiceOption[] | null {
  const options = choices.flatMap((choice) => {
    const picture = pictureOf(unit, choice);
    return picture ? [{ label: plain(choice), picture }] : [];
  });
  return options.length === choices.length && areUnmistakable(options.map(({ picture }) => picture)) ? options : null;
}

function recognising(unit: EnglishUnit, { zh, en }: Bilingual): Question {
  const meanings = choicesIn(zh).map((choice) => withChoice(zh, choice));
  if (meanings.length > 0) {
    return { prompt: CHOOSE_MEANING_PROMPT, options: labelled(meanings) };
  }
  const pictures = pictured(unit, choicesIn(en));
  return pictures
    ? { prompt: say('听一听，选出图片。', 'Listen and choose the picture.'), options: pictures }
    : { prompt: say('听一听，选出你听到的词。', 'Listen and choose what you hear.'), options: labelled(choicesIn(en)) };
}

function understanding(unit: EnglishUnit, [first = '', questionZh, answers]: string[]): Question {
  if (!answers) {
    return {
      prompt: say('听一听，选出合适的回答。', 'Listen and choose the reply.'),
      options: labelled(choicesIn(first)),
    };
  }
  return {
    prompt: instructed(say(`听一听，回答问题：${questionZh}`, 'Listen and answer.'), first),
    options: pictured(unit, choicesIn(answers)) ?? labelled(choicesIn(answers)),
  };
}

/** The new question types ask the child to understand what is said, and not just to recognise it. */
export function listeningItem(unit: EnglishUnit, line: string): Item {
  const marked = sentenceOf(line);
  const sentence = plainSentence(marked);
  const asked = fieldsOf(line).slice(2);
  const isNewType = asked.length > 0;
  const { prompt, options } = isNewType ? understanding(unit, asked) : recognising(unit, marked);
  const base = itemBase(unit, 'listen', sentence.en);
  return {
    ...base,
    knowledgePointId: SKILL_POINTS.listening,
    type: 'listen',
    prompt,
    heard: sentence.en,
    answer: mixedChoice(options, base.id),
    explanation: translated(sentence),
    isNewType,
  };
}
