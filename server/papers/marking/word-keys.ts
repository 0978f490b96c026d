import { numberByPlaces, placeValue } from '@/content/maths/written/number-by-places';
import type { Answer } from '@/shared/answer';
import { exactValue } from '@/shared/arithmetic';
import { inDigits } from '@/shared/marking/notation';
import { rewrite, type Rewrite } from '@/shared/plain-text';
import { sumKey, type Asked, type KeyFinder } from './sum-keys';

/** "#" in a pattern is a number, a blank, or a sum that an earlier rewrite has bracketed. */
const TERM = String.raw`(\[(?:[^[\]]|\[[^[\]]*\])*\]|\d+/\d+|[\d.]+%?|_)`;
const SUM = String.raw`([\d.+×÷()-]+)`;
const PLACE = '([十百千]?[万亿]|[一个十百千])';
const LENGTH = '(千米|分米|厘米|毫米|米|[kdcm]?m)';

const digitCount = (word: string) => Number(inDigits(word));
const wholeValue = (sum: string) => /^\d+$/.exec(exactValue(sum)?.toFraction() ?? '')?.[0];

/** Each turns a textbook phrase into notation. A sentence has a key only if no words at all are left. */
const REWRITES: [source: string, replacement: Rewrite[1]][] = [
  ['^一个.*位.*', (text) => `${numberByPlaces(text) ?? text}`.replace(/^\d+$/, '$&=_')],
  ['最大的?([一两二三四五六七八九])位数', (_, count) => '9'.repeat(digitCount(count))],
  ['最小的?([两二三四五六七八九])位数', (_, count) => `${10 ** (digitCount(count) - 1)}`],
  [`^${SUM}的[和差积商]是_位数$`, (_, sum) => `${wholeValue(sum)?.length}=_`],
  [`^${SUM}的?[和差积商]的?末尾一?共?有_个[0零]$`, (_, sum) => `${wholeValue(sum)?.match(/0*$/)?.[0].length}=_`],
  [`^(?:一个)?正方形的?边长是?#${LENGTH},(?:它的)?周长是_\\2$`, '$1×4=_'],
  [`^(?:一个)?正方形的?周长是?#${LENGTH},(?:它的)?边长是_\\2$`, '$1÷4=_'],
  [`^(?:一个)?正方形的?边长是?#${LENGTH},(?:它的)?面积是_平方\\2$`, '$1×$1=_'],
  [`^(?:一个)?长方形[的,]?长是?#${LENGTH}[,、]宽是?#\\2,(?:它的)?周长是_\\2$`, '[$1+$3]×2=_'],
  [`^(?:一个)?长方形[的,]?长是?#${LENGTH}[,、]宽是?#\\2,(?:它的)?面积是_平方\\2$`, '$1×$3=_'],
  [String.raw`^([1-9])(\d)(?:里面?有|是?由)_个十[和,]_个一(?:组成的?)?$`, '$1=_;$2=_'],
  [String.raw`(\d+)个${PLACE}(?!分)`, (_, count, place) => `[${count}×${placeValue(place)}]`],
  [`_个${PLACE}$`, (_, place) => `[_×${placeValue(place)}]`],
  [
    String.raw`^(?:一个数)?是?由?((?:\[[^\]]+\][、,和]?)+)(?:组成|合起来)(?:的数|,这个数)?(?:是|写作)_$`,
    (_, parts) => `${parts.replace(/\].?\[/g, '+')}=_`,
  ],
  ['^把?#:#(?:化成最简单?的?整数比|的比值)', '$1:$2'],
  ['#个#(?:相加)?(?:的和)?', '[$1×$2]'],
  ['#的#倍', '[$1×$2]'],
  [String.raw`#的(\d+/\d+|[\d.]+%)`, '[$1×$2]'],
  ['#[与和]#的和', '[$1+$2]'],
  ['#[与和]#的差', '[$1-$2]'],
  ['#(?:[与和]|乘以?)#的积', '[$1×$2]'],
  ['#除以#的商', '[$1÷$2]'],
  [String.raw`^#比#[多大]([\d.]+|_)$`, '$1=$2+$3'],
  [String.raw`^#比#[少小]([\d.]+|_)$`, '$1=$2-$3'],
  [String.raw`^比#[多大]([\d.]+)的数`, '[$1+$2]'],
  [String.raw`^比#[少小]([\d.]+)的数`, '[$1-$2]'],
  ['^把#平均分成#份,每份', '$1÷$2'],
  [String.raw`(?:(?<=\]),)?加上?`, '+'],
  [String.raw`(?:(?<=\]),)?减去?`, '-'],
  ['乘以?', '×'],
  ['除以', '÷'],
  [',商是?_,余数?是?_$', '=_......_'],
  ['(?:[,的](?:[和差积商]|结果|得数))?(?:是|等于|得|里面?有)', '='],
];

const PATTERNS = REWRITES.map(([source, replacement]): Rewrite => [
  new RegExp(source.replaceAll('#', TERM), 'g'),
  replacement,
]);

export const inSigns = (sentence: string) => rewrite(sentence.replace(/[,;。.?]+$/, ''), PATTERNS);

/** Gives up at the first clause without a key. */
function clauseKeys(clauses: string[], { answers, grade }: Asked): Answer[] | null {
  const sums = clauses.flatMap((clause) => inSigns(clause).split(';'));
  const keys: Answer[] = [];
  for (const [index, text] of sums.entries()) {
    const key = sumKey({ text, answers: sums.length > 1 ? answers.slice(index, index + 1) : answers, grade });
    if (!key) return null;
    keys.push(...key);
  }
  return keys;
}

/** The key of a sentence whose clauses each state a sum in words: "12个30的和是_,16的25倍是_". */
export const wordKey: KeyFinder = (asked) =>
  clauseKeys([asked.text], asked) ?? clauseKeys(asked.text.split(/(?<=_[^,;。]*)[,;。](?=.*_)/), asked);
