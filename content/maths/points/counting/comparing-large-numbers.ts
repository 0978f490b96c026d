import { faq, story, t } from '@/content/maths/kit';
import type { MathsPoint, Recipe } from '@/content/maths/kit';
import { comparesWrongPlace, flipsSign, stepsWrongWay } from './misconceptions';
import { compareTwo, hiddenDigit, HIGHEST_PLACE_FIRST, leagueTable, rivals } from './ordering';

const lengthOf = ({ random, level }: Recipe) => random.int(level(5, 6, 8), level(6, 8, 10));

function pair(recipe: Recipe): number[] {
  const [{ random }, length] = [recipe, lengthOf(recipe)];
  if (length > 5 && random.chance(0.3))
    return random.shuffle([random.int(101, 199) * 10 ** (length - 3), random.int(801, 999) * 10 ** (length - 4)]);
  return rivals(recipe, 5, 2).map((front) => front * 10 ** (length - 5));
}

const PARKS = [t`动物园 | Zoo`, t`科技馆 | Museum`, t`古镇 | Old town`, t`植物园 | Gardens`];

const visitors = story('visitors', (recipe) => {
  const scale = recipe.level(10, 100, 1000);
  return leagueTable(
    recipe.random,
    t`表里是三个景点去年的游客人数。 | The table shows last year's visitors to three attractions.`,
    recipe.random.sample(PARKS, 3),
    rivals(recipe, 4, 3).map((front) => front * scale),
  );
});

export const comparingLargeNumbers: MathsPoint = {
  id: 'comparing-large-numbers',
  name: t`大数的大小比较 | Comparing large numbers`,
  grade: 4,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['large-numbers'],
  keyTerms: ['大数的大小', '最大的六位数', '最小的六位数', 'compare large numbers'],
  bigIdea: t`位数多的数大；位数相同，从最高位比起，第一次出现不同就分出了大小。 | A longer whole number is larger. With equal lengths, the first place from the left that differs settles it.`,
  commonQuestions: [
    faq(
      t`开头是9的数一定大吗？ | Is a number that starts with 9 always larger?`,
      '开头, 第一个数字, starts with, first digit',
      t`不一定。要先数位数，位数少的，开头再大也比不过。 | No. Count the digits first. A shorter number is smaller, however it starts.`,
    ),
    faq(
      t`位数太多，数不清怎么办？ | What if there are too many digits to count?`,
      '太多, 数不清, too many, lose count',
      t`从右边起四位一级画上分级线，再一级一级地比。 | Mark off groups from the right, and compare group by group.`,
    ),
  ],
  explainBack: HIGHEST_PLACE_FIRST,
  misconceptions: [comparesWrongPlace, flipsSign, stepsWrongWay],
  generators: [compareTwo(pair), visitors, hiddenDigit(lengthOf)],
};
