import { say, type Bilingual, type Language } from '@/shared/language';
import { anyPhrase, pattern, rewrite, withoutDigitGroups, type Rewrite } from '@/shared/plain-text';
import { COUNTER, UNIT_NAMES, unitName, unitsNamed } from '@/shared/units';
import { englishOrdinal } from './english-numerals';
import { fractionWords, numberWords, timeWords } from './number-words';

const NUMBER = /(?<![\d.])\d+(?:\.\d+)?/;
const LETTER = /(?<![A-Za-z'])[A-Za-z](?![A-Za-z'])/;
const BLANK = /[(（][\s?？]*[)）]|_{2,}|☐|(?<=[=≈+×÷−] ?)[?？]|[?？](?= ?[=+×÷−] )/g;
const BRACKETED_SUM = /[(（](?=[^()（）]*[-−+×÷])((?:[^()（）a-z一-鿿]|\b[a-z]\b|(?<=\d)[a-z])+)[)）]/g;
const UNIT_SYMBOL = anyPhrase(UNIT_NAMES.filter((name) => /^(?:(?!s$)[a-z]{1,2}[²³]?|min|°c?)$/.test(name)));
const QUANTITY = pattern('gi')`(${NUMBER}|□) ?(${UNIT_SYMBOL})(?![a-z'-])(?:/(${UNIT_SYMBOL}|s)\b)?`;
const NEGATIVE = pattern(
  'g',
)`[-−](?=\d)(?<!(?:[\d)）□%²³] ?|${LETTER} ?|\d括号|close bracket |\d ?[一-鿿]{1,2}(?<![和与比到是度])).)`;
const MINUS = pattern(
  'g',
)`−|-(?= ?(?:[\d(（□]|${LETTER}|括号| open))(?<=(?:(?:[\d)）□%]|${LETTER}|括号|bracket) *|\d ?[^ \d]{1,12} ?)-)`;
const TIME = /(?<![\d:.])([01]?\d|2[0-4]):([0-5]\d)(?!\d|:\d)/g;
const ABOUT_RATIOS = /比[是为值例]|[的简数成]比|化简|ratio|scale|proportion|simplif|\d:\d+ ?= ?[\d□x]/i;

const SIGNS: [RegExp, Bilingual][] = [
  [BRACKETED_SUM, say('括号$1括号', 'open bracket $1 close bracket')],
  [/\[([^[\]]+)\]/g, say('中括号$1中括号', 'open square bracket $1 close square bracket')],
  [/(?<=[\d□x])(?::| : )(?=[\d□x])|∶/g, say('比', 'to')],
  [NEGATIVE, say('负', 'negative')],
  [MINUS, say('减', 'minus')],
  [/(?<=[\d□] ?[一-鿿]? ?)(?:…+|\.{3,6}|[rR])(?= ?[\d□])/g, say('余', 'remainder')],
  [pattern('g')`(${NUMBER}|□) ?[%％]`, say('百分之$1', '$1 percent')],
  [/[+＋]/g, say('加', 'plus')],
  [/[×*]/g, say('乘', 'times')],
  [/÷/g, say('除以', 'divided by')],
  [/[=＝]/g, say('等于', 'equals')],
  [/≈/g, say('约等于', 'is about')],
  [/≠/g, say('不等于', 'does not equal')],
  [/[<＜]/g, say('小于', 'is less than')],
  [/[>＞]/g, say('大于', 'is greater than')],
  [/≤/g, say('小于或等于', 'is at most')],
  [/≥/g, say('大于或等于', 'is at least')],
  [/[○◯]/g, say('圆圈', 'circle')],
  [/□/g, say('几', 'what')],
  [/²/g, say('的平方', 'squared')],
  [/³/g, say('的立方', 'cubed')],
  [/(?<=[\w一-鿿] ?)→(?= ?[\w一-鿿])/g, say('到', 'to')],
  [/→/g, say('向右', 'right')],
  [/←/g, say('向左', 'left')],
  [/↑/g, say('向上', 'up')],
  [/↓/g, say('向下', 'down')],
  [/π/g, say('派', 'pi')],
  [/∠/g, say('角', 'angle')],
  [/(?<=\d)[~～–](?=\d)/g, say('到', 'to')],
];

const HABITS: Record<Language, Rewrite[]> = {
  // A year is read a digit at a time, and two of something is 两.
  zh: [
    [/(?<![\d.])(?:19|20)\d\d(?= ?年)/g, (year) => [...year].join(' ')],
    [
      pattern('g')`(?<![\d.]|第 ?|之)2 ?(?!年级|日|分[成别给])(?=${COUNTER}|${anyPhrase(UNIT_NAMES)}|[万亿])(?![a-z])`,
      '两',
    ],
  ],
  en: [
    [/\b(\d{1,9})(?:st|nd|rd|th)\b/g, (_, whole) => englishOrdinal(Number(whole))],
    [/(?<!\.)\b(\d{1,9})s\b/g, (_, whole) => `${numberWords(whole, 'en')}s`.replace('xs', 'xes').replace('ys', 'ies')],
  ],
};

function rewritesFor(language: Language): Rewrite[] {
  const spaced = (words: Bilingual) => (language === 'zh' ? words.zh : ` ${words.en} `);
  const sayQuantity = (written: string, amount: string, symbol: string, perSymbol = '') => {
    const [[unit], [per]] = [unitsNamed(symbol), unitsNamed(perSymbol)];
    const rate = per ? `${spaced(say('每', 'per'))}${unitName(per, language, 1)}` : '';
    return unit ? `${amount} ${unitName(unit, language, amount)}${rate}` : written;
  };
  return [
    [BLANK, '□'],
    [/(?<=.)= *$/, '=□'],
    [/(\d)[(（]([^\d()（）]{1,12})[)）]/g, '$1 $2'],
    [/℃/g, '°C'],
    [pattern('g')`[¥￥](${NUMBER})`, say('$1元', '$1 yuan')[language]],
    [QUANTITY, sayQuantity],
    [/(?<=[一-鿿])\/(?=[一-鿿])/g, '每'],
    [TIME, (_, hour, minute) => timeWords(Number(hour), Number(minute), language)],
    ...SIGNS.map(([sign, words]): Rewrite => [sign, spaced(words)]),
    [/(?<![\d./])(\d+) (?=\d+\/\d)/g, say('$1又', '$1 and ')[language]],
    [pattern('g')`(${NUMBER})/(${NUMBER})`, (_, top, bottom) => fractionWords(top, bottom, language)],
    [/(?<!\d)(\d+|几|what|\b[a-z]) ?\/ ?(\d+|几|what|[a-z]\b)/g, say('$2分之$1', '$1 over $2')[language]],
    ...HABITS[language],
    [/(?<=\d)(?=[A-Za-z])|(?<=[A-Za-z])(?=\d)/g, ' '],
    [/\d+(?:\.\d+)?/g, (written) => numberWords(written, language)],
    [/ +/g, ' '],
    [/ (?=[一-鿿,.?!;:])|(?<=[一-鿿]) /g, ''],
  ];
}

const REWRITES = { zh: rewritesFor('zh'), en: rewritesFor('en') };

/** The text with its maths in a teacher's words: "2/5 ÷ 4" is 五分之二除以四, "two fifths divided by four". */
export function spokenMaths(text: string, language: Language): string {
  // "3:15" is a time unless the sentence is about ratios.
  const written = ABOUT_RATIOS.test(text) ? text.replace(TIME, '$1∶$2') : text;
  return rewrite(withoutDigitGroups(written), REWRITES[language]).trim();
}
