import {
  capital,
  countingUnit,
  digitsOf,
  keyIdea,
  lit,
  nth,
  placeName,
  sentences,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, Recipe, Sketch, StepSketch, Working } from '@/content/maths/kit';
import type { Piece } from '@/content/maths/kit/text';
import { placesOf } from '@/content/maths/written/digits';
import type { ExplainBack } from '@/shared/item';
import { digitCount } from '@/shared/numbers';
import { miscountsZeros, readsEveryZero, swapsPlaces } from './misconceptions';
import { lookalikes, nameChoice } from './number-names';
import { placeChart } from './pictures';
import { inWords } from './place-value';
import type { Draw } from './place-value';

/** Chinese groups digits in fours: 万 and 亿. */
export const GROUP_LENGTH = 4;

/** The place at which a number's highest group starts. */
const topGroupPlace = (whole: number) => Math.floor((digitCount(whole) - 1) / GROUP_LENGTH) * GROUP_LENGTH;

const grouped = (whole: number) => `${whole}`.replace(/\B(?=(\d{4})+$)/g, '┊');

const groupParts = (whole: number) =>
  placesOf(whole)
    .slice(topGroupPlace(whole))
    .map((place) => `place:${place}`);

/** Something that really comes in numbers of this size, from five digits to twelve. */
export function inTheNews(whole: number, shown: Piece): Bilingual {
  if (whole < 1e5) return t`一场球赛有${shown}名观众。 | A football match has ${shown} spectators.`;
  if (whole < 1e7) return t`市图书馆有${shown}册藏书。 | The city library has ${shown} books.`;
  if (whole < 1e9)
    return t`一座城市的地铁一年运送乘客${shown}人次。 | A city's metro carries ${shown} passengers in a year.`;
  return t`一个地区一年发电${shown}千瓦时。 | A region generates ${shown} units of electricity in a year.`;
}

function topGroupStep(whole: number, pointer: StepSketch['pointer']): StepSketch {
  const place = topGroupPlace(whole);
  const top = Math.floor(whole / 10 ** place);
  return {
    ask: t`先看${countingUnit(place)}级，是多少个${countingUnit(place)}？ | Start with the highest group. How many whole ${placeName(place)} are there?`,
    answer: top,
    writes: t`${countingUnit(place)}级：${top} | ${capital(placeName(place))}: ${top}`,
    nudge: t`从右边起，每四个数位是一级。 | Chinese groups the places in fours, from the right.`,
    pointer,
  };
}

export function readingLarge(whole: number): Working {
  const zeros = inWords(whole).zh.split('零').length - 1;
  return {
    answer: nameChoice(whole),
    steps: [
      {
        ...topGroupStep(whole, lit(t`把亮起来的几位连着读。 | Read the lit digits together.`, ...groupParts(whole))),
        figure: placeChart(whole),
      },
      {
        ask: t`这个数要读出几个“零”？ | Read in Chinese, how many times is “零” (zero) said?`,
        answer: zeros,
        writes: t`读${zeros}个“零” | “零” is said ${zeros} time(s)`,
        traps: [trap(readsEveryZero, digitsOf(whole).filter((digit) => digit === 0).length)],
        nudge: t`哪些0在每一级的末尾？ | Which zeros end a group?`,
        pointer: t`每级末尾的0不读，别处连着的0合起来读。 | Zeros that end a group are silent. Any other run of them is said as a single word.`,
      },
      {
        ask: t`${whole}怎么读？ | How do we say ${whole}?`,
        nudge: t`从最高的一级读起，一级一级往下读。 | Start from the highest place, and work down.`,
        pointer: t`把每种读法写成数，和原数对一对。 | Write each option in digits, and compare.`,
      },
    ],
    explanation: t`先分级：${grouped(whole)}。每级末尾的0不读，其他连续的0只读一个，读作${inWords(whole)}。 | Grouped in fours it is ${grouped(whole)}, read “${inWords(whole).zh}”. In English it is ${inWords(whole)}.`,
  };
}

function writingLarge(whole: number): Working {
  const top = Math.floor(whole / 10 ** topGroupPlace(whole));
  return {
    answer: whole,
    traps: [
      trap(miscountsZeros, `${whole}`.replace('0', '')),
      trap(miscountsZeros, `${whole}`.replace('0', '00')),
      trap(swapsPlaces, nth(lookalikes(whole), 0)),
    ],
    steps: [
      topGroupStep(
        whole,
        t`找到“${countingUnit(topGroupPlace(whole))}”字，看它前面的部分。 | In Chinese it is “${inWords(whole).zh}”. Look before the “${countingUnit(topGroupPlace(whole)).zh}”.`,
      ),
      {
        ask: t`${top}的后面还要写几位？ | How many more digits must follow the ${top}?`,
        answer: topGroupPlace(whole),
        writes: t`后面还有${topGroupPlace(whole)}位 | ${topGroupPlace(whole)} more digits follow`,
        nudge: t`它的后面还有哪几级？ | Which groups come after it?`,
        pointer: t`每一级都有千、百、十、个这些位置。 | Every group has thousands, hundreds, tens and ones.`,
      },
      {
        ask: t`把这个数完整地写出来。 | Now write the whole number.`,
        figure: placeChart(`${top}`.padEnd(digitCount(whole), '?')),
        writes: t`写作${whole} | It is written ${whole}`,
        nudge: t`哪些数位上一个单位也没有？ | Which places are empty?`,
        pointer: t`听到的数字放进对应的数位，其余写0。 | Put each digit you hear in its place, and 0 in the rest.`,
      },
    ],
    solvedFigure: placeChart(whole),
    explanation: t`一级一级地写，空着的数位用0占位：${grouped(whole)}，就是${whole}。 | Write it group by group, with 0 in each empty place: ${grouped(whole)}, or ${whole}.`,
  };
}

export const sayLarge =
  (draw: Draw) =>
  (recipe: Recipe): Sketch => {
    const whole = draw(recipe);
    return { ...readingLarge(whole), prompt: t`${whole}读作什么？ | How is ${whole} read?` };
  };

export const writeLarge =
  (draw: Draw) =>
  (recipe: Recipe): Sketch => {
    const whole = draw(recipe);
    return {
      ...writingLarge(whole),
      prompt: t`“${inWords(whole)}”写作多少？ | How is ${inWords(whole)} written in digits?`,
    };
  };

export const takeDownNews = (draw: Draw) =>
  story('take-down-news', (recipe) => {
    const whole = draw(recipe);
    return {
      ...writingLarge(whole),
      prompt: sentences(
        t`小记者在记录新闻。 | A young reporter takes notes.`,
        inTheNews(whole, inWords(whole)),
        t`这个数怎样写？ | Write the number in digits.`,
      ),
    };
  });

export const IN_GROUPS: ExplainBack = {
  ask: t`这么长的数，你是怎样看清的？ | How did you keep track of such a long number?`,
  keyIdeas: [
    keyIdea(
      t`从右边起四位分一级，一级一级地看。 | I split it into groups from the right, and take a group at a time.`,
      '分级, 一级, 四位, 万级, 数位, group, four, place',
      t`你先把它分成了哪几段？ | How did you split it up first?`,
    ),
  ],
  weakReason: t`只看不是0的数字就行。 | I only look at the digits that are not 0.`,
};

export const TEN_OF_THE_LAST: ExplainBack = {
  ask: t`相邻的两个计数单位有什么关系？ | How is each counting unit related to the next?`,
  keyIdeas: [
    keyIdea(
      t`满十进一，10个小单位是1个大单位。 | Ten of a unit make the next unit.`,
      '十进, 满十, 10, 十个, 十倍, ten',
      t`几个小单位能换一个大单位？ | How many small units make a big unit?`,
    ),
  ],
  weakReason: t`大单位比小单位多1。 | Each unit is 1 more than the last.`,
};
