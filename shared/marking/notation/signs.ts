import { pattern } from '@/shared/plain-text';
import { AMOUNT, LABEL } from './vocabulary';

const OPERAND_END = pattern()`(?:[\d)%π□²³]|(?<![a-z'])[b-hj-z])(?: ?${LABEL})?`;
const OPERAND_START = /-?\.?\d|[(π□]|[b-hj-z](?![a-z'])/;

const between = (words: RegExp) => pattern('g')`(${OPERAND_END}) ?${words} ?(?=${OPERAND_START})`;

const SIGNS: [RegExp, string][] = [
  [between(/再?加上?|plus|add(?:ed to)?|\+/), '+'],
  [between(/再?减[去掉]?|minus|take ?away|subtract|[-—]/), '-'],
  [between(/再?乘[以上]?|times(?:ed)?(?: by)?|multipl(?:y|ied) by|(?:lots|groups) of|[×*·]/), '×'],
  [between(/再?除以|divided? by|shared (?:by|between)|÷/), '÷'],
  [between(/,? ?(?:[就约]?等于|(?:is )?equals?(?: to)?|[=≈])/), '='],
];

const LAST_NUMBER = pattern()`-?${AMOUNT} ?${LABEL}?(?:$|[,。!?;吧吗呀啊再所余]|\.(?!\d)| (?:so|then|but|because|remainder|and (?!\d)))`;
/** After a sum, 得 is its equals sign. So is "is", but not in "9+5 is 1 less than 15". */
const SAID_RESULT = pattern(
  'g',
)`([+×÷-](?<=[\d)%].)[\d./%]+\)?) ?(?:(?:得到?|makes?|comes to) ?(?=-?\.?\d)|(?:就?是|is|gives?(?: me| you| us)?) ?(?=${LAST_NUMBER}))`;

/** 3除12 is 12 ÷ 3, though children also say 12除3 for it. */
const asDivision = (_: string, first: string, second: string) =>
  Number(first) < Number(second) ? `${second}÷${first}` : `${first}÷${second}`;

const withBrackets = (text: string) =>
  text
    .replace(/[[【{]|[左前]括号|open (?:bracket|parenthesis)s? ?/g, '(')
    .replace(/[\]】}]|[右后反]括号|括回来?| ?close (?:bracket|parenthesis)s?/g, ')')
    .replace(/括号(\d[^括()]*)(?:括号|\))/g, '($1)')
    .replace(/(?<![\d./])([\d./]+[加减][上去]?[\d./]+)的[和差]/g, '($1)')
    .replace(/\( /g, '(')
    .replace(/ \)/g, ')')
    .replace(/\(\??\)|_+/g, '□');

/** A quotient and its remainder are joined by one "…". */
const withRemainders = (text: string) =>
  text
    .replace(/(?:余数?|remainder)(?:是|为| is)? ?(\d+)\D{0,9}(?:商|quotient)(?:是|为| is)? ?(\d+)/g, '$2…$1')
    .replace(pattern('g')`(?<=\d) ?(?:\([^\d()]{1,12}\)|${LABEL})? ?(?:\.{3,}|[。·⋯]{2,}|⋯|rem\.?|r\.?) ?(?=\d)`, '…')
    .replace(/(?<=\d)[^\d+×÷=…-]{0,16}?(?:(?<!其)余[数下]?[是为了]?|remainder(?: of| is)?)[ :]?(?=\d)/g, '…');

/** Rewrites spoken operations as signs, with no spaces around them. Numbers are already in digits. */
export function withSigns(text: string): string {
  const tight = withBrackets(text)
    .replace(/(?<=[\d)]) ?\/ ?(?=[\d(])/g, '/')
    .replace(/(?<=[\d)%]) ?x ?(?=\.?\d|\()/g, '×')
    .replace(/(?<=\d)(?:的平方| squared)/g, '²')
    .replace(/(?<=\d)(?:的立方| cubed)/g, '³')
    .replace(/(?<![\d./])(\d+)除(\d+)(?![\d./])/g, asDivision);
  const signed = SIGNS.reduce((written, [words, sign]) => written.replace(words, `$1${sign}`), tight);
  return withRemainders(signed.replace(SAID_RESULT, '$1='));
}
