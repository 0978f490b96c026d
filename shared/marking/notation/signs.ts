import { pattern, rewrite, type Rewrite } from '@/shared/plain-text';
import { AMOUNT, LABEL } from './vocabulary';

const BRACKETS: Rewrite[] = [
  [/[[【{]|[左前]括号|open (?:bracket|parenthesis)s? ?/g, '('],
  [/[\]】}]|[右后反]括号|括回来?| ?close (?:bracket|parenthesis)s?/g, ')'],
  [/括号(\d[^括()]*)(?:括号|\))/g, '($1)'],
  [/(?<![\d./])([\d./]+[加减][上去]?[\d./]+)的[和差]/g, '($1)'],
  [/\( /g, '('],
  [/ \)/g, ')'],
  [/\(\??\)|_+/g, '□'],
];

const OPERAND_END = pattern()`(?:[\d)%π□²³]|(?<![a-z'])[b-hj-z])(?: ?${LABEL})?`;
const OPERAND_START = /-?\.?\d|[(π□]|[b-hj-z](?![a-z'])/;

const between = (words: RegExp) => pattern('g')`(${OPERAND_END}) ?${words} ?(?=${OPERAND_START})`;

/** 3除12 is 12 ÷ 3, though children also say 12除3 for it. */
const asDivision = (_: string, first: string, second: string) =>
  Number(first) < Number(second) ? `${second}÷${first}` : `${first}÷${second}`;

const OPERATIONS: Rewrite[] = [
  [/([\d)]) ?\/ ?(?=[\d(])/g, '$1/'],
  [pattern('g')`([\d)%](?: ${LABEL})?) ?x ?(?=\.?\d|\()`, '$1×'],
  [/(\d)(?:的平方(?![米厘分千])| squared)/g, '$1²'],
  [/(\d)(?:的立方(?![米厘分体])| cubed)/g, '$1³'],
  [/(?<![\d./])(\d+)除(\d+)(?![\d./])/g, asDivision],
  [/^(\d+(?:\/\d+|%)) of (?=[\d.]+$)|^([\d.]+)的(?=\d+(?:\/\d+|%|倍)$)/, '$1$2×'],
  [between(/再?加上?|plus|add(?:ed to)?|\+/), '$1+'],
  [between(/再?减[去掉]?|minus|take ?away|subtract|[-—]/), '$1-'],
  [between(/再?乘[以上]?|times(?:ed)?(?: by)?|multipl(?:y|ied) by|(?:lots|groups) of|[×*·]/), '$1×'],
  [between(/再?除以|divided? by|shared (?:by|between)|÷/), '$1÷'],
];

const SUM_END = /[+×÷-](?<=[\d)%].)[\d./%]+\)?/;
const LAST_NUMBER = pattern()`-?${AMOUNT} ?${LABEL}?(?:$|[,。!?;吧吗呀啊再所余]|\.(?!\d)| (?:so|then|but|because|remainder|and (?!\d)))`;

const RESULTS: Rewrite[] = [
  [between(/,? ?(?:[就约]?等于|(?:is )?equals?(?: to)?|[=≈])/), '$1='],
  [pattern('g')`(${SUM_END}) ?(?:得到?|makes?|comes to) ?(?=-?\.?\d)`, '$1='],
  // "Is" is an equals sign too, but not in "9+5 is 1 less than 15".
  [pattern('g')`(${SUM_END}) ?(?:就?是|is|gives?(?: me| you| us)?) ?(?=${LAST_NUMBER})`, '$1='],
];

const REMAINDERS: Rewrite[] = [
  [/(?:余数?|remainder)(?:是|为| is)? ?(\d+)\D{0,9}(?:商|quotient)(?:是|为| is)? ?(\d+)/g, '$2…$1'],
  [pattern('g')`(\d) ?(?:\([^\d()]{1,12}\)|${LABEL})? ?(?:\.{3,}|[。·⋯]{2,}|⋯|rem\.?|r\.?) ?(?=\d)`, '$1…'],
  [/(\d)[^\d+×÷=…-]{0,16}?(?:(?<![其剩多])余[数下]?[是为了]?|remainder(?: of| is)?)[ :]?(?=\d)/g, '$1…'],
];

const SIGNS = [...BRACKETS, ...OPERATIONS, ...RESULTS, ...REMAINDERS];

/** Rewrites spoken operations as signs with no spaces around them, and a remainder as "…". Numbers are already in digits. */
export const withSigns = (text: string) => rewrite(text, SIGNS);
