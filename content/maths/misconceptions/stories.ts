import type Fraction from 'fraction.js';
import { show, t } from '@/content/maths/kit/text';
import type { Misconception } from './misconception';
import { either, instead, onWords } from './rules';

export const ignoresLeftovers: Misconception = {
  id: 'ignores-leftovers',
  name: t`该进一却去尾 | Ignores the leftovers`,
  errorType: 'misread',
  ask: t`照你的答案，全都安排好了吗？剩下的怎么办？ | With your answer, does everything fit? What about what is left?`,
  habit: t`剩下的也需要再占一份，商应加1，孩子却把余数丢掉了。
    | What is left over needs a place too, so the quotient goes up by 1. The remainder is dropped instead.`,
  rule: onWords([/至少|最少|需要|要.*[船车]|at least|need|boats|buses/], (first, second) => {
    const [all, each] = first.gt(second) ? [+first, +second] : [+second, +first];
    const full = Math.floor(all / each);
    return (
      all % each > 0 && {
        given: full,
        parting: t`${all}里有${full}个${each}，还剩${all % each}，剩下的也要算上，应是${full + 1}。
          | ${all} makes ${full} group(s) of ${each} with ${all % each} left, so ${full + 1} are needed.`,
      }
    );
  }),
};

const ASKS_FOR_RATE = /百分之几|几分之几|percent/;

function changeOver(after: Fraction, before: Fraction) {
  const change = +after.sub(before).abs();
  return instead(`${change} ÷ ${+after}`, `${change} ÷ ${+before}`);
}

export const wrongBaseForChange: Misconception = {
  id: 'wrong-base-for-change',
  name: t`单位“1”找错 | Compares with the wrong amount`,
  errorType: 'concept',
  ask: t`是和哪个量相比？谁是标准？ | Which amount are we comparing with?`,
  habit: t`求多或少几分之几、百分之几时，除错了量；应除以作为标准的那个量。
    | A change is divided by the wrong amount. It is measured against the amount it is compared with.`,
  rule: either(
    onWords([ASKS_FOR_RATE, /\d.*(到|现|实际|今年| to ).*\d/], (before, after) => changeOver(after, before)),
    onWords([ASKS_FOR_RATE, /(现|实际|今年).*\d.*(原|计划|去年).*\d/], (after, before) => changeOver(after, before)),
  ),
};

export const multipliesToFindWhole: Misconception = {
  id: 'multiplies-to-find-whole',
  name: t`求单位“1”用乘法 | Multiplies to find the whole`,
  errorType: 'concept',
  ask: t`画一画，已知的数量是整体，还是其中的一部分？ | Draw it. Is the amount you know the whole, or just a part?`,
  habit: t`已知一部分求整体，应该用除法，孩子一见分率就用了乘法。
    | Finding the whole from a part needs division. The fraction is multiplied out of habit.`,
  rule: onWords([/(\/\d+|%).{0,14}(是|正好|为| is )|(是|占|正好).{0,8}\d+(\/\d+|%)/], (first, second) => {
    const [share, part] = first.lt(second) ? [first, second] : [second, first];
    return share.lt(1) && instead(`${+part} × ${show(share)}`, `${+part} ÷ ${show(share)}`);
  }),
};

export const ratioTermAsTotal: Misconception = {
  id: 'ratio-term-as-total',
  name: t`总份数找错 | Takes a term of the ratio for the total`,
  errorType: 'concept',
  ask: t`一共平均分成了几份？ | How many equal parts are there altogether?`,
  habit: t`按比分配时，把比的一项当成了总份数；总份数是各项的和。
    | In sharing by a ratio, a single term is used as the total. The total is the sum of the terms.`,
  rule: onWords([/\d ?: ?\d/, /分|比|share|ratio|split/], (first, second, third) => {
    const [small = 0, large = 0, all = 0] = [+first, +second, +third].sort((a, b) => a - b);
    return [
      instead(`${all} × ${small}/${large}`, `${all} × ${small}/${small + large}`),
      instead(`${all} × ${large}/${small}`, `${all} × ${large}/${small + large}`),
    ];
  }),
};

export const choosesWrongOperation: Misconception = {
  id: 'chooses-wrong-operation',
  name: t`数量关系不清 | Picks the wrong operation for the story`,
  errorType: 'concept',
  ask: t`用自己的话说说题目的意思。你的想法和它一样吗？ | Say the question in your own words. Does your thinking match it?`,
  habit: t`没有弄清数量之间的关系，就选了一种运算。 | An operation is chosen before it is clear how the amounts are related.`,
};

export const followsKeyWord: Misconception = {
  id: 'follows-key-word',
  name: t`见多就加，见少就减 | Follows the key word`,
  errorType: 'misread',
  ask: t`到底谁多谁少？各画一条线段比一比。 | Which amount is really the bigger? Draw a bar for each.`,
  habit: t`看到“多”就加、“少”就减、“倍”就乘，没有先想清楚谁和谁比。
    | “More” is taken to mean add, “fewer” subtract and “times” multiply, without asking what is compared with what.`,
  rule: either(
    onWords([/,[他她]?比[^,]*多|(which|that) is \S+ more than/], (a, b) => instead(`${+a} + ${+b}`, `${+a} - ${+b}`)),
    onWords([/,[他她]?比[^,]*少\d|(which|that) is \S+ (less|fewer) than/], (a, b) =>
      instead(`${+a} - ${+b}`, `${+a} + ${+b}`),
    ),
    onWords([/,(正好)?是[^,]*\d倍|(which|that) is \S+ times/], (a, b) => instead(`${+a} × ${+b}`, `${+a} ÷ ${+b}`)),
  ),
};

export const stopsAfterOneStep: Misconception = {
  id: 'stops-after-one-step',
  name: t`只算一步 | Stops after the first step`,
  errorType: 'misread',
  ask: t`这样算出的数表示什么？题目问的又是什么？ | What does that result tell us? And what was asked?`,
  habit: t`算出中间的一步就当成了答案，没有回头再看问题。
    | A value on the way is given as the answer, without looking back at the question.`,
  rule: onWords([/找回|应找|还剩|change|left/, /每|各|单价| at |each/], (first, second, third) => {
    const [a = 0, b = 0, all = 0] = [+first, +second, +third].sort((x, y) => x - y);
    return a * b < all && instead(`${a} × ${b}`, `${all} - ${a} × ${b}`);
  }),
};

export const gapsForPosts: Misconception = {
  id: 'gaps-for-posts',
  name: t`间隔数当棵数 | Counts the gaps instead of the posts`,
  errorType: 'concept',
  ask: t`画一段短的，数数间隔，再数数点，一样多吗？ | Draw a short stretch. Count the gaps, then the posts. Are they the same?`,
  habit: t`把间隔数直接当成了棵数；两端都栽时，棵数比间隔数多1。
    | The number of gaps is given as the number of posts. With a post at both ends, there is 1 more post than gaps.`,
  rule: onWords([/两端都[要栽种植放插装安]|both ends/], (first, second) => {
    const gaps = first.gt(second) ? `${+first} ÷ ${+second}` : `${+second} ÷ ${+first}`;
    return instead(gaps, `${gaps} + 1`);
  }),
};

export const ignoresKey: Misconception = {
  id: 'ignores-chart-key',
  name: t`不看图例 | Ignores the key`,
  errorType: 'misread',
  ask: t`每个图形或每一格代表多少？ | What does each symbol or square stand for?`,
  habit: t`只数了图形或格子的个数，没有看每一个代表多少。 | Symbols or squares are counted, without checking what each stands for.`,
  rule: onWords([/(每|一)[个格].{0,4}(代表|表示)|each (stands )?for|each represents/], (first, second) =>
    [first, second].map((counted) => instead(`${+counted}`, `${+first} × ${+second}`)),
  ),
};
