import { evaluate, parseEquation, parseExpression, solveEquation, type Expression } from '@/shared/arithmetic';
import { inDigits } from '@/shared/marking/notation';
import { AMOUNT } from '@/shared/marking/notation/vocabulary';
import { pattern, plainText } from '@/shared/plain-text';
import { placeName } from './digits';
import { numberByPlaces } from './number-by-places';
import type { AskedForm, WrittenQuestion } from './question';
import { readMeasures } from './read-measures';

type Reader = (text: string) => WrittenQuestion | false | undefined | null;

const INSTRUCTION =
  /^(?:用?[竖脱]式|简便)?(?:计算|口算|算一算|解方程|解比例|比较大小|比一比|calculate|work out|solve|compare|what is)[ :]*/;
const NUMBERS = pattern('g')`(?<![a-z第])${AMOUNT}`;
const ASKS_FOR_FORM =
  /^(?:把|将|write )?(.+?) ?(?:[化写]成|改写[成为]|化为|用|as an? |in |(?=约分))(.+?)(?:表示)?(?:是|=)? ?[□.。]*$/;

const ASKS_ABOUT_RATIO = pattern()`^(?:化简比?|求比值|求|把)?[ :]*(${AMOUNT}) ?: ?(${AMOUNT}) ?(?:化成最简单?的?整数比|的比值)?[是=]? ?□?$`;

const FORMS: [RegExp, AskedForm][] = [
  [/约分|最简|lowest|simplest/, 'simplest'],
  [/假分数|improper/, 'improper'],
  [/带分数|mixed/, 'mixed'],
  [/百分数|percent/, 'percent'],
  [/小数|decimal/, 'decimal'],
  [/分数|fraction/, 'fraction'],
];

/** Longer names first, so that 十万 is not read as 万. */
const PLACES = [-3, -2, -1, 8, 7, 6, 5, 4, 3, 2, 1, 0];

function knownSum(text = ''): Expression | undefined {
  const expression = parseExpression(text);
  return expression && evaluate(expression) ? expression : undefined;
}

const numbersIn = (text: string) =>
  (text.match(NUMBERS) ?? []).map(parseExpression).filter((number) => number?.kind === 'number');

const toWorkOut = (expression?: Expression, form?: AskedForm): WrittenQuestion | undefined =>
  expression?.kind === 'number'
    ? { kind: 'rewrite', number: expression, form }
    : expression && { kind: 'sum', expression, form };

const readSum: Reader = (text) => {
  const [, sum, sign, blank = ''] = /^([^=≈]+?) ?(?:([=≈]) ?(□? ?%|□? ?\.{3,} ?□?|□?))?$/.exec(text) ?? [];
  const expression = knownSum(sum);
  if (sign === '≈') return expression?.kind === 'operation' && { kind: 'estimate', expression };
  if (expression && blank.includes('...')) return { kind: 'sum', expression, form: 'remainder' };
  return toWorkOut(expression, blank.includes('%') ? 'percent' : undefined);
};

const readForm: Reader = (text) => {
  const [, subject, wanted = ''] =
    ASKS_FOR_FORM.exec(text.replace(/^(?:约分|化简|simplify)[ :]*(.+?)=?$/, '$1约分')) ?? [];
  const form = FORMS.find(([words]) => words.test(wanted))?.[1];
  return form && toWorkOut(knownSum(subject), form);
};

const readRatio: Reader = (text) => {
  const [first, second] = (ASKS_ABOUT_RATIO.exec(text) ?? []).slice(1).map(knownSum);
  if (first?.kind !== 'number' || second?.kind !== 'number' || !first.value.mul(second.value).gt(0)) return undefined;
  if (text.includes('比值')) return { kind: 'ratio', first, second, form: 'value' };
  return { kind: 'ratio', first, second, form: text.includes('简') ? 'simplest' : undefined };
};

const readComparison: Reader = (text) => {
  const isSmaller = /[较更最][小少]|哪个小|谁小|smaller|less/.test(text);
  const isPick = /^(?:which is )?(?:larger|bigger|greater|smaller|less)|(?:哪个|谁|较)更?[大小]/.test(text);
  const [left, right, ...others] = isPick ? numbersIn(text) : text.split('□').map(knownSum);
  if (!left || !right || others.length > 0) return undefined;
  const picks = isSmaller ? 'smaller' : 'larger';
  return {
    kind: 'comparison',
    left: { expression: left },
    right: { expression: right },
    picks: isPick ? picks : undefined,
  };
};

const readEquation: Reader = (whole) => {
  const text = whole.replace(/[,; ]+[a-z] ?= ?□?$/, '');
  const equation = solveEquation(text) && parseEquation(text);
  return equation && { kind: 'equation', text, ...equation };
};

function placeAskedIn(text: string): number | undefined {
  const decimals = /([\d一两二三]|one|two|three)(?:位小数| decimal place| d\.?p)/.exec(text)?.[1];
  if (decimals) return -Number(inDigits(decimals));
  if (/保留整数|nearest whole/.test(text)) return 0;
  return PLACES.find((place) => {
    const { zh, en } = placeName(place);
    const unit = zh.slice(0, -1);
    return new RegExp(`[到略整]"?${unit}|□${unit}|nearest ${en.slice(0, -1)}(?![a-z]| [tm])`).test(text);
  });
}

const readRounding: Reader = (text) => {
  const [number] = numbersIn(text);
  const place = /≈|四舍五入|精确到|保留|省略|近似|round|nearest/.test(text) ? placeAskedIn(text) : undefined;
  if (!number || place === undefined || /[+×÷]/.test(text)) return undefined;
  return { kind: 'rounding', number, place, inUnits: /□[万亿]/.test(text) };
};

const readNumeral: Reader = (text) => {
  const [, first, second] =
    /^(?:write|写出?数?)[ :]*(\D+?)(?: in digits)?[.。]?$|^(\D+?),? ?写作[:□。 ]*$/.exec(text) ?? [];
  const digits = String(numberByPlaces(text) ?? inDigits(first ?? second ?? ''));
  return /^\d{1,12}$/.test(digits) && { kind: 'numeral', value: Number(digits) };
};

const READERS = [readSum, readRatio, readComparison, readMeasures, readEquation, readRounding, readNumeral, readForm];

/** Makes out a question as it is printed or typed. What is no bare calculation is a question in words. */
export function readQuestion(printed: string): WrittenQuestion {
  const words = plainText(printed).toLowerCase();
  const text = words
    .replace(INSTRUCTION, '')
    .replace(/\( ?\)|_+|[○◯〇☐▢]|(?<=[=≈] ?)\?|\?(?=.*=)/g, '□')
    .replace(/[?。]$/, '');
  const asked = READERS.reduce<ReturnType<Reader>>((found, read) => found || read(text), undefined);
  return asked || { kind: 'words', text: words, numbers: numbersIn(words) };
}
