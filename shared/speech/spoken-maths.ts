import { say, type Bilingual, type Language } from '@/shared/language';
import { anyPhrase, pattern, withoutDigitGroups } from '@/shared/plain-text';
import { COUNTER, UNIT_NAMES, unitName, unitsNamed } from '@/shared/units';
import { englishOrdinal } from './english-numerals';
import { fractionWords, numberWords, timeWords } from './number-words';

const NUMBER = /\d+(?:\.\d+)?/;
const LETTER = /(?<![A-Za-z'])[A-Za-z](?![A-Za-z'])/;
const BLANK = /[(（][\s?？]*[)）]|_{2,}|[□☐]|(?<=[=≈+×÷−] ?)[?？]|[?？](?= ?[=+×÷−])/g;
const UNIT_SYMBOL = anyPhrase(UNIT_NAMES.filter((name) => /^(?:(?!s$)[a-z]{1,2}[²³]?|min|°c?)$/.test(name)));

const SIGNS: [RegExp, Bilingual][] = [
  [/\+/g, say('加', 'plus')],
  [
    pattern(
      'g',
    )`(?<=[\d)）□%] ?|\d ?[^ \d]{1,12} |括号|bracket )-(?= ?[\d(（□]|括号| +open)|(?<=(?:\d|${LETTER}) ?)-(?= ?(?:\d|${LETTER}))|−`,
    say('减', 'minus'),
  ],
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
  [/π/g, say('派', 'pi')],
  [/∠/g, say('角', 'angle')],
  [/(?<=\d)[~～–](?=\d)/g, say('到', 'to')],
];

type Pass = (text: string, language: Language) => string;

/** English words need spaces around them, and Chinese ones none. */
const spaced = (words: Bilingual, language: Language) => (language === 'zh' ? words.zh : ` ${words.en} `);

const sayBrackets: Pass = (text, language) =>
  text
    .replace(/(?<=\d)[(（]([^\d()（）]{1,12})[)）]/g, ' $1')
    .replace(
      /[(（](?=[^()（）]*[-−+×÷])((?:[^()（）a-z一-鿿]|\b[a-z]\b|(?<=\d)[a-z])+)[)）]/g,
      spaced(say('括号$1括号', 'open bracket $1 close bracket'), language),
    )
    .replace(/\[([^[\]]+)\]/g, spaced(say('中括号$1中括号', 'open square bracket $1 close square bracket'), language));

const sayUnits: Pass = (text, language) =>
  text
    .replace(/℃/g, '°C')
    .replace(pattern('g')`[¥￥](${NUMBER})`, say('$1元', '$1 yuan')[language])
    .replace(
      pattern('gi')`(?<![\d.])(${NUMBER}|□) ?(${UNIT_SYMBOL})(?![a-z'-])(?:/(${UNIT_SYMBOL})\b)?`,
      (written, amount: string, symbol: string, perSymbol = '') => {
        const [unit] = unitsNamed(symbol);
        const [per] = unitsNamed(perSymbol);
        if (!unit) return written;
        const rate = per ? `${spaced(say('每', 'per'), language)}${unitName(per, language, 1)}` : '';
        return `${amount} ${unitName(unit, language, amount)}${rate}`;
      },
    )
    .replace(/(?<=[一-鿿])\/(?=[一-鿿])/g, '每');

/** "3:15" is a time unless the sentence is about ratios. */
const sayColons: Pass = (text, language) => {
  const isAboutRatio = /比[是为值例]|[的简数成]比|化简|ratio|scale|proportion|simplif|\d:\d+ ?= ?[\d□x]/i.test(text);
  return text
    .replace(/(?<![\d:.])([01]?\d|2[0-4]):([0-5]\d)(?!\d|:\d)/g, (written, hour: string, minute: string) =>
      isAboutRatio ? written : timeWords(Number(hour), Number(minute), language),
    )
    .replace(/(?<=[\d□x])(?::| : )(?=[\d□x])|∶/g, spaced(say('比', 'to'), language));
};

const sayFractions: Pass = (text, language) =>
  text
    .replace(/(?<![\d./])(\d+) (?=\d+\/\d)/g, say('$1又', '$1 and ')[language])
    .replace(pattern('g')`(?<![\d.])(${NUMBER})/(${NUMBER})`, (_, top: string, bottom: string) =>
      fractionWords(top, bottom, language),
    )
    .replace(/(?<!\d)(\d+|几|what|\b[a-z]) ?\/ ?(\d+|几|what|[a-z]\b)/g, say('$2分之$1', '$1 over $2')[language]);

const saySigns: Pass = (text, language) =>
  SIGNS.reduce(
    (said, [sign, words]) => said.replace(sign, spaced(words, language)),
    text
      .replace(
        pattern('g')`(?<![\d)）□%²³] ?|${LETTER} ?|\d括号|close bracket |\d ?[一-鿿]{1,2}(?<![和与比到是]))[-−](?=\d)`,
        spaced(say('负', 'negative'), language),
      )
      .replace(/(?<=[\d□] ?[一-鿿]? ?)(?:…+|\.{3,6}|[rR])(?= ?[\d□])/g, spaced(say('余', 'remainder'), language))
      .replace(pattern('g')`(?<![\d.])(${NUMBER}|□) ?[%％]`, say('百分之$1', '$1 percent')[language]),
  );

/** Two of something is 两, and a year is read a digit at a time. */
const withChineseHabits = (text: string) =>
  text
    .replace(/(?<![\d.])(?:19|20)\d\d(?= ?年)/g, (year) => [...year].join(' '))
    .replace(
      pattern('g')`(?<![\d.]|第 ?|之)2 ?(?!年级|日)(?=${COUNTER}|${anyPhrase(UNIT_NAMES)}|[万亿])(?![a-z])`,
      '两',
    );

const withEnglishEndings = (text: string) =>
  text
    .replace(/\b(\d{1,9})(?:st|nd|rd|th)\b/g, (_, whole: string) => englishOrdinal(Number(whole)))
    .replace(/(?<!\.)\b(\d{1,9})s\b/g, (_, whole: string) => `${numberWords(whole, 'en')}s`.replace('xs', 'xes'));

const sayNumbers: Pass = (text, language) =>
  (language === 'zh' ? withChineseHabits(text) : withEnglishEndings(text))
    .replace(/(?<=\d)(?=[A-Za-z])|(?<=[A-Za-z])(?=\d)/g, ' ')
    .replace(pattern('g')`${NUMBER}`, (written) => numberWords(written, language));

const PASSES = [sayBrackets, sayUnits, sayColons, saySigns, sayFractions, sayNumbers];

/** The text with its maths in a teacher's words: "2/5 ÷ 4" is 五分之二除以四, "two fifths divided by four". */
export function spokenMaths(text: string, language: Language): string {
  const written = withoutDigitGroups(text)
    .replace(BLANK, '□')
    .replace(/(?<=.)= *$/, '=□');
  return PASSES.reduce((said, pass) => pass(said, language), written)
    .replace(/ +/g, ' ')
    .replace(/ (?=[一-鿿,.?!;:])|(?<=[一-鿿]) /g, '')
    .trim();
}
