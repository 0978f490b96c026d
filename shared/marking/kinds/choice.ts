import type { ChoiceAnswer, ChoiceOption } from '@/shared/answer';
import { exactValue } from '@/shared/arithmetic';
import { inLanguage, LANGUAGES, type Language } from '@/shared/language';
import { hearValue } from '@/shared/marking/hear-value';
import { readIntent } from '@/shared/marking/intent';
import { noAnswer, rightIf, wrong, type Mark, type NoneReason } from '@/shared/marking/mark';
import { findMentions, type Mention } from '@/shared/marking/mentions';
import { inNotation } from '@/shared/marking/notation';
import { ORDINALS } from '@/shared/marking/notation/english-numbers';
import { settle } from '@/shared/marking/settle';
import { findStatements } from '@/shared/marking/statements';
import { anyPhrase, pattern, plainText } from '@/shared/plain-text';

/** "a" is a letter only where no noun follows it. */
const LETTER = /(?<![a-z'\d])(?:[b-h]|a(?! (?!or\b|and\b|is\b|no\b|not\b|because|i think|maybe)[a-z\d]))(?![a-z'\d])/;
const PLACE =
  /第\d|\d(?:st|nd|rd|th)|(?:option|number|choice) \d|(?:the |^)(?:first|second|third|fourth|fifth|last|middle)\b(?! (?:i|we|you|step)\b)|最后(?:一个|那个|的)|中间/;
const YES =
  /^(?:对的?|是的?|正确|没错|可以|能|会|够了?|有|同意|[√✓✔]|yes|yeah|yep|true|right|correct)(?=$|[ ,.。!吧呀啊])/;
const NO =
  /^(?:不(?:对|是|正确|可以|行|能|够|同意)?|错[的了误]?|没有|否|[×✗x]|no|nope|false|wrong|incorrect|not right)(?=$|[ ,.。!吧呀啊])/;
const FILLER = /^(?:我觉得|我认为|我选|应该|是|选|i think |it'?s |it is |the |an? )+|(?:的|吧|吗|那个| one|[.。!?])+$/g;

export const choiceLetter = (index: number) => String.fromCharCode(65 + index);

/** What the phone sends and shows when an option is tapped: "B. 正方形". */
export const choiceText = (options: ChoiceOption[], index: number, language: Language) =>
  `${choiceLetter(index)}. ${inLanguage(options[index]?.label ?? '', language)}`.trim();

const labelsOf = ({ label }: ChoiceOption) => LANGUAGES.map((language) => plainText(inLanguage(label, language)));

const asSpoken = (text: string) =>
  inNotation(text)
    .replace(/\bcan'?t\b|\bcannot\b/g, 'can not')
    .replace(/n't\b/g, ' not');

const spokenLabelsOf = (option: ChoiceOption) =>
  labelsOf(option)
    .map((label) => asSpoken(label).replace(/[.。!?]+$/, ''))
    .filter(Boolean);

/** The index of the only option that passes the test. */
function onlyOption(options: ChoiceOption[], test: (option: ChoiceOption, index: number) => boolean): number | null {
  const [index = null, ...others] = options.flatMap((option, at) => (test(option, at) ? [at] : []));
  return others.length === 0 ? index : null;
}

function indexOfPlace(place: string, count: number): number {
  if (/last|最后/.test(place)) return count - 1;
  if (/middle|中间/.test(place)) return (count - 1) / 2;
  return (ORDINALS.get(place.replace('the ', '')) ?? Number(place.replace(/\D/g, ''))) - 1;
}

/** Options named by label, letter or place in the list. */
export function findOptions(text: string, options: ChoiceOption[]): Mention<number>[] {
  const spoken = options.map(spokenLabelsOf);
  const words = asSpoken(text);
  const present = spoken.flat().filter((label) => words.includes(label));
  const label = pattern()`(?<![a-z](?=[a-z])|[\d./+×÷-](?=\d))${anyPhrase(present) || '(?!)'}(?!(?<=[a-z])(?!s\b)[a-z']|(?<=\d)(?:[./+×÷-]?\d|%))`;
  return findMentions(words, pattern('g')`(${label})|(${PLACE})|${LETTER}`, ([written, named, place]) => {
    if (named) return onlyOption(options, (_, index) => Boolean(spoken[index]?.includes(named)));
    const index = place ? indexOfPlace(place, options.length) : written.charCodeAt(0) - 97;
    return options[index] ? index : null;
  });
}

const tappedOption = (options: ChoiceOption[], given: string) =>
  onlyOption(options, (_, index) =>
    LANGUAGES.some((language) => plainText(choiceText(options, index, language)) === given),
  ) ??
  onlyOption(options, (option) => labelsOf(option).includes(given)) ??
  onlyOption(options, (_, index) => choiceLetter(index) === given);

/** An option that is not named in full: its value, a yes or a no, or words that only its label has. */
function impliedOption(options: ChoiceOption[], notation: string): number | null {
  const withLabel = (test: (label: string) => boolean) =>
    onlyOption(options, (option) => spokenLabelsOf(option).some(test));
  const heard = hearValue(notation);
  if (typeof heard !== 'string') {
    const hasNumbers = options.flatMap(spokenLabelsOf).some((label) => /\d/.test(label));
    if (!hasNumbers && /^\d$/.test(notation)) return onlyOption(options, (_, index) => heard.value.equals(index + 1));
    return withLabel((label) => {
      const [only, ...others] = findStatements(label).map(({ value }) => value.result);
      const isSameUnit = !heard.label || !only?.label || heard.label === only.label;
      return (
        others.length === 0 &&
        only?.expression?.kind === 'number' &&
        isSameUnit &&
        heard.value.equals(only.expression.value)
      );
    });
  }
  const [yes, no] = [withLabel((label) => YES.test(label)), withLabel((label) => NO.test(label))];
  if (yes !== null && no !== null && (YES.test(notation) || NO.test(notation))) return YES.test(notation) ? yes : no;
  const words = notation.replace(FILLER, '');
  if (readIntent(notation) || !/[一-鿿]{2}|[a-z]{3}/.test(words)) return null;
  return withLabel((label) => pattern()`(?<![a-z不]|not )${anyPhrase([words])}(?![a-z])`.test(label));
}

function chosenOption(options: ChoiceOption[], given: string): number | NoneReason {
  const tapped = tappedOption(options, given);
  if (tapped !== null) return tapped;
  // "No idea" and 对不对 hold the words of a yes-or-no option without choosing it.
  const text = given.replace(/no (?:idea|clue)|([对是])不\1|不知道/gi, ' ');
  const mentions = findOptions(text, options).filter(
    ({ written, before, after }) =>
      !/^[是有会能对]$/.test(written) || !/^(?![的吧呀啊])[一-鿿\da-z]/.test(after) || /不$/.test(before),
  );
  const offer = settle(mentions);
  if (typeof offer !== 'string') return offer.value;
  return offer === 'noValue' ? (impliedOption(options, inNotation(text)) ?? offer) : offer;
}

export function markChoice({ options, correct }: ChoiceAnswer, given: string): Mark {
  const chosen = chosenOption(options, given);
  if (typeof chosen === 'number') return rightIf(chosen === correct, choiceLetter(chosen));
  const heard = hearValue(inNotation(given));
  const areNumbers = options.every((option) =>
    labelsOf(option).every((label) => !/[-+×÷]/.test(label) && exactValue(label)),
  );
  return chosen === 'noValue' && areNumbers && typeof heard !== 'string' ? wrong(heard.reading) : noAnswer(chosen);
}
