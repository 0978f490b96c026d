import { formatValue } from '@/shared/arithmetic';
import { anyPattern, pattern, rewrite, type Rewrite } from '@/shared/plain-text';
import { COUNTER } from '@/shared/units';
import { parseChineseNumeral, withArabicDigits } from './parse-chinese-numeral';
import { DECIMAL, GARBLED, LABEL, UNIT } from './vocabulary';

const VARIANTS = '〇幺壹贰叁肆伍陆柒捌玖拾佰仟';
const STANDARD = '零一一二三四五六七八九十百千';

const DIGIT = /[一二三四五六七八九]/;
const FIGURE = /[零一二两三四五六七八九\d]/;
/** The 千 of 千米 belongs to the unit, except in 一万两千米. */
const PLACE = /[十百万亿]|千(?![米克])|(?<=万.)千/;
const WHOLE = pattern()`(?:${FIGURE}|${PLACE}|(?<=\d)\.(?=\d))+`;
const NUMERAL = pattern('g')`${WHOLE}(?:点${FIGURE}+(?!${FIGURE}|十)${PLACE}*)?`;
const TIMES_TABLE = pattern(
  'g',
)`(?<!${FIGURE}|[十百千万点])(${DIGIT})(${DIGIT})(?: ?得 ?(${WHOLE})|[ ,]?(${DIGIT}十${DIGIT}?|十${DIGIT}|\d\d))(?!${FIGURE}|${PLACE})`;

/** Most numeral characters also begin ordinary words (一切, 十足, 四边形), so a short numeral needs one of these after it. */
const ENDS_A_NUMBER = pattern()`^(?:$|[^一-鿿]|${LABEL}|[吧吗呢啊呀啦嘛哦了呗哈的加减乘除余比和与跟或是就也再又折成到得小大多少才没不应]|打(?![错算字开])|[左右反]?括|等于|还[是剩有]|左右|分[之成]|因为|所以|里面?有|可以)`;

/** Each is tried on the text with the numeral between angle brackets. */
const FIGURES_OF_SPEECH = anyPattern([
  /[这那哪每另同唯统某]<一>|[这那哪]<[两三]>|(?<![剩加乘添余]|(?:^|[后还只就])留)[上下]<一>|(?:星期|礼拜|周|凑|破|满|初)<.>/,
  /<十>分(?![之钟钱吧吗呢啊呀了])[一-鿿]|<三>角[形板尺]|<一>(?:块儿|本正经|时[想半糊]|头雾水|不小心|对一|[就才没])/,
  /<.>位小?数|<十万?>分?位(?!同学|小朋友|老师)|<一>个<?一?个|个<[一十百千万]>(?!分之)|<[一两]>(?:步|遍)/,
  /(?:给我?|[再换来出举说讲试问读想听看]|最后|其中|任何)<一>[个道次题种]/,
  /<一>个(?:问题|提示|办法|方法|例子|故事|笑话|人在|字)/,
  /[差有快慢大小好多少]<一点一?>$/,
]);

const isShort = (numeral: string) => numeral.length === 1 || !/[十百千万亿点]/.test(numeral);

function inDigits(numeral: string, start: number, text: string): string {
  if (/^[\d.]+$|^[百千万亿]/.test(numeral)) return numeral;
  const after = text.slice(start + numeral.length, start + numeral.length + 8);
  if (isShort(numeral) && !ENDS_A_NUMBER.test(after)) return numeral;
  if (FIGURES_OF_SPEECH.test(`${text.slice(Math.max(0, start - 3), start)}<${numeral}>${after}`)) return numeral;
  if (/[十百千万亿点]/.test(numeral)) {
    const value = parseChineseNumeral(numeral);
    return value ? formatValue(value) : GARBLED;
  }
  const digits = withArabicDigits(numeral);
  // 七八个 is "seven or eight".
  return digits.length === 2 && '123456789'.includes(digits) && !/^折/.test(after) && !/米$/.test(text.slice(0, start))
    ? [...digits].join('或')
    : digits;
}

const inStandardNumerals = (run: string) =>
  [...run].map((character) => STANDARD[VARIANTS.indexOf(character)] ?? character).join('');

/** Transcribers put spaces inside numbers: 四百 点 五. */
function closedUp(spaced: string): string {
  const joined = spaced.replace(/ /g, '');
  return /[十百千万亿]/.test(joined) && parseChineseNumeral(joined) ? joined : spaced;
}

const SPELLINGS: Rewrite[] = [
  // Bankers' numerals also end ordinary words (收拾, 队伍), so a lone one counts only where a word starts.
  [new RegExp(`[${VARIANTS}${STANDARD}万亿点]{2,}|(?<![一-鿿])[${VARIANTS}]`, 'g'), inStandardNumerals],
  [/廿/g, '二十'],
  [/卅/g, '三十'],
  [/^点(?=[零一二三四五六七八九])/, '零点'],
  [/(?<![我你他她咱们])俩/g, '两个'],
  [/(?<![我你他她咱们])仨/g, '三个'],
  [TIMES_TABLE, '$1×$2=$3$4'],
  [/ ?分 ?之 ?/g, '分之'],
  [/ ?([点又]) ?/g, '$1'],
  [/(\d) (?=[百千万亿折成])/g, '$1'],
  [pattern('g')`(?<!${FIGURE}|${PLACE})${WHOLE}(?: ${WHOLE})+`, closedUp],
  // Digits end where a word begins: 和25十分接近.
  [/(\d)(?=[一二两三四五六七八九]|十(?![万亿\d])|[百千万]分?位)/g, '$1 '],
];

const tenthsAsPercent = (_: string, tenths: string, hundredths = '0') =>
  `${Number(tenths) * 10 + Number(hundredths.replace('半', '5'))}%`;

const PARTS_AND_SIGNS: Rewrite[] = [
  [/百分之?百/g, '100%'],
  [pattern('g')`百分之(负?)(${DECIMAL})`, '$1$2%'],
  [/个百分点/g, '%'],
  [/[百千]?[万亿](?=分之)|千(?=分之)/g, (places) => String(parseChineseNumeral(`一${places}`))],
  [pattern('g')`(?<![\d.])(${DECIMAL})分之(负?)(${DECIMAL})`, '$2$3/$1'],
  [/(\d)又(?=\d+\/)/g, '$1 '],
  [/(?<![\d.])(10|\d)\.?(\d)?折(?![成线叠])/g, tenthsAsPercent],
  [/(?<![\d.])(\d)\.(\d)成/g, tenthsAsPercent],
  [/(?<![\d.])(10|\d)成(?![了为正反比])([\d半])?/g, tenthsAsPercent],
  [/打对折|^对折$|半折/g, '50%'],
  [/(?<![\d./])(\d{1,3}|半)打(?![错算字开\d])/g, (_, count) => String(count === '半' ? 6 : Number(count) * 12)],
  [pattern('g')`(?<![\d./])(\d+)(${UNIT}|${COUNTER})半(?![径圆])`, '$1.5$2'],
  [pattern('g')`(?<![另这那])一半|(?<![了大上下])半(?!圆)(?=${LABEL}|$)`, '1/2'],
  [/(?:负的?|零下) ?(?=\d)/g, ' -'],
];

/** Rewrites Chinese number words in digits, and leaves the 一 of 想一想 alone. 三四十二 becomes "3×4=12". */
export const withChineseNumbers = (text: string) =>
  /[〇一-鿿]/.test(text) ? rewrite(rewrite(text, SPELLINGS).replace(NUMERAL, inDigits), PARTS_AND_SIGNS) : text;
