import { sensesOf } from '@/content/english/lexicon';
import { englishUnits } from '@/content/english/catalogue';
import { rulePointId, SKILL_POINTS, topicPointId } from '@/content/english/points';
import { GRAMMAR } from '@/content/english/rules';
import type { ErrorType } from '@/shared/enums';
import { say, type Bilingual } from '@/shared/language';
import { highest } from '@/shared/lists';
import type { MarkedQuestion } from '@/shared/paper';
import { splitOptions } from './choice-keys';
import { withBlanksMarked } from './mark-question';
import { cueIn, isChinese, isFormOf, wordsFor } from './vocabulary';

interface EnglishTopic {
  knowledgePointId: string | null;
  /** What kind of error a wrong answer is. */
  errorType: ErrorType;
  why: Bilingual | null;
}

/** A question tests the first rule that most of its options, or its one answer, belong to. */
const RULE_WORDS: [keyof typeof GRAMMAR, RegExp][] = [
  ['be', /^(?:am|is|are|be)$/],
  ['past-be', /^(?:was|were|am|is|are)$/],
  ['articles', /^(?:an?|the|\/)$/],
  ['this-that', /^th(?:is|at|ese|ose)$/],
  ['have', /^(?:have|has|having)$/],
  ['possessives', /^(?:my|mine|his|(?:your|her|our|their)s?|its)$/],
  ['pronouns', /^(?:i|me|he|him|she|her|we|us|they|them|it|you)$/],
  ['how-questions', /^how\b/],
  ['question-words', /^wh(?:at|ere|o|ose|en|y|ich)\b/],
  ['place', /^(?:in|on|at|under|near|behind|beside|between|next to)$/],
  ['can', /^can(?:'t|not)?$/],
  ['amounts', /^(?:some|any|many|much|a lot of)$/],
  ['joining', /^(?:and|but|or|so|because)$/],
  ['yes-no', /^(?:do|does|yes\b.*|no\b.*)$/],
];

/** Where the options are forms of one word, the rest of the sentence tells which rule decides. */
const RULE_SIGNS: [keyof typeof GRAMMAR, RegExp][] = [
  ['comparing', /\bthan\b/],
  ['past-regular', /\b(?:yesterday|last|ago)\b/],
  ['going-to', /\b(?:going to|tomorrow|next)\b/],
  ['continuous', /\bnow\b|^(?:look|listen)!/],
  ['can', /\bcan\b/],
  ['lets', /\blet's\b/],
  ['plurals', /\b(?:two|three|four|five|six|many|some|these|those) ?_/],
  ['like', /\blikes? ?_/],
  ['present-simple', /\b(?:every|often|usually|always)\b/],
];

function ruleOf(stem: string, choices: string[]) {
  const [byWords] =
    RULE_WORDS.find(([, words]) => choices.filter((choice) => words.test(choice)).length > choices.length / 2) ?? [];
  if (byWords === 'be' && /\bthere\b/.test(stem)) return 'there-be';
  if (byWords === 'place' && /day\b|morning|afternoon|evening|night|o'clock|\d:\d/.test(stem)) return 'time-words';
  const areForms =
    choices.length === 1 || choices.some((base) => choices.filter((choice) => isFormOf(choice, [base])).length > 1);
  return byWords ?? (areForms ? RULE_SIGNS.find(([, sign]) => sign.test(stem))?.[0] : undefined);
}

function topicOf(cue: string): string | null {
  const units = wordsFor(cue).flatMap((word) => englishUnits.filter(({ words }) => words.includes(word)));
  const points = units
    .map(({ source }) => topicPointId(source.topic))
    .filter((point) => point !== SKILL_POINTS.phonics);
  return highest(points, (point) => points.filter((other) => other === point).length) ?? null;
}

export function classifyEnglish({
  text,
  answer,
  expected,
}: Pick<MarkedQuestion, 'text' | 'answer' | 'expected'>): EnglishTopic {
  const [stem = '', ...options] = splitOptions(withBlanksMarked(text));
  const cue = cueIn(stem);
  const meant = wordsFor(cue);
  const word = meant.find((each) => expected?.kind === 'words' && each.text === expected.accepted[0]) ?? meant[0];
  if (word && isChinese(cue) && options.length === 0 && sensesOf(answer).every((sense) => sense.text === word.text)) {
    const letters = word.text.replace(/\B/g, '-');
    // The letters get their own line, since text wraps at a hyphen.
    const why = say(`“${cue}”要这样拼：\n${letters}`, `The word for “${cue}” is spelt:\n${letters}`);
    return { knowledgePointId: SKILL_POINTS.spelling, errorType: 'spelling', why };
  }
  if (word) {
    const why = say(`${word.text} 的意思是“${word.meaning}”。`, `“${word.text}” means “${word.meaning}”.`);
    return { knowledgePointId: topicOf(cue), errorType: 'vocabulary', why };
  }
  const choices = (options.length > 0 ? options : [answer]).map((choice) => choice.toLowerCase());
  const rule = ruleOf(stem.toLowerCase().replaceAll('_', ' _ '), choices);
  if (rule) return { knowledgePointId: rulePointId(rule), errorType: 'grammar', why: GRAMMAR[rule].tip };
  const topics = options.map(topicOf);
  const shared = topics.find((topic, index) => topic && topics.lastIndexOf(topic) > index);
  return { knowledgePointId: shared ?? null, errorType: shared ? 'vocabulary' : 'grammar', why: null };
}
