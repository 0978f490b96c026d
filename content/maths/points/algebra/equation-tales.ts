import { CHILDREN, choice, lit, noun, range, sentences, t, trap } from '@/content/maths/kit';
import type { Bilingual, Counted, Figure, Misconception, Recipe } from '@/content/maths/kit';
import { INVERSE } from '@/content/maths/written/missing-number';
import type { BarSegment } from '@/shared/figures/models';
import { equationOf, type Chain } from './balancing';

export const reversesRelation: Misconception = {
  id: 'reverses-equal-relation',
  name: t`等量关系找反 | Gets the relationship the wrong way round`,
  errorType: 'method',
  ask: t`对照题目说一说：谁多谁少？哪两个量才相等？
    | Check against the question. Which amount is larger, and which amounts are equal?`,
  habit: t`照着字面顺序写等式；要先弄清哪两个量相等。 | The words are copied into symbols in the order they come. First work out which amounts are equal.`,
};

interface EquationTale {
  chain: Chain;
  /** The facts, with the unknown left unsaid. */
  scene: Bilingual;
  /** "A ticket costs x yuan." */
  letting: Bilingual;
  ask: Bilingual;
  counted: Counted;
  figure: Figure;
  /** The equal amounts in words, and a false pair. */
  relations: [Bilingual, Bilingual];
}

function library({ random, level }: Recipe): EquationTale {
  const [lent, left] = [random.int(12, level(20, 35, 60)), random.int(21, 48)];
  return {
    chain: { x: lent + left, after: ['-', lent] },
    counted: noun('本', '书', 'book'),
    scene: t`图书角借出${lent}本书后，还剩${left}本。 | The class library lends ${lent} books, and ${left} are left.`,
    letting: t`设原来有x本。 | Let x be the number at first.`,
    ask: t`原来有多少本？ | How many were there at first?`,
    figure: {
      kind: 'barModel',
      bars: [{ segments: [lent, left].map((size) => ({ size, label: `${size}` })), total: 'x' }],
    },
    relations: [
      t`原有的 - 借出的 = 剩下的 | at first - lent = left`,
      t`原有的 + 借出的 = 剩下的 | at first + lent = left`,
    ],
  };
}

function cinema({ random, level }: Recipe): EquationTale {
  const [x, times, snack] = [random.int(25, level(30, 38, 45)), random.int(2, 4), random.int(15, 22)];
  const all = x * times + snack;
  return {
    chain: { x, times, after: ['+', snack] },
    counted: 'yuan',
    scene: t`买${times}张电影票和一桶${snack}元的爆米花，共花${all}元。
      | ${times} cinema tickets and ${snack} yuan of popcorn cost ${all} yuan.`,
    letting: t`设每张票x元。 | Let a ticket cost x yuan.`,
    ask: t`每张票多少元？ | How many yuan is a ticket?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            ...range(times).map((): BarSegment => ({ size: x, label: 'x', tint: 'blue' })),
            { size: snack, label: `${snack}`, tint: 'green' },
          ],
          total: `${all}`,
        },
      ],
    },
    relations: [
      t`票钱 + 爆米花钱 = 总钱数 | tickets + popcorn = total`,
      t`票钱 - 爆米花钱 = 总钱数 | tickets - popcorn = total`,
    ],
  };
}

function ages({ random }: Recipe): EquationTale {
  const [x, times, short, child] = [random.int(9, 12), random.int(6, 7), random.int(2, 5), random.pick(CHILDREN)];
  const old = x * times - short;
  return {
    chain: { x, times, after: ['-', short] },
    counted: noun('岁', '', 'year'),
    scene: t`爷爷${old}岁，比${child}年龄的${times}倍少${short}岁。
      | Grandpa is ${old}, which is ${short} years less than ${times} times ${child}’s age.`,
    letting: t`设${child}今年x岁。 | Let ${child} be x years old.`,
    ask: t`${child}几岁？ | How old is ${child}?`,
    figure: {
      kind: 'barModel',
      bars: [
        { segments: range(times).map(() => ({ size: x, label: 'x' })) },
        {
          segments: [
            { size: old, label: `${old}` },
            { size: short, label: `${short}`, dashed: true },
          ],
        },
      ],
    },
    relations: [
      t`${child}年龄的${times}倍 - ${short} = 爷爷年龄 | ${times} × ${child}’s age - ${short} = Grandpa’s age`,
      t`${child}年龄的${times}倍 + ${short} = 爷爷年龄 | ${times} × ${child}’s age + ${short} = Grandpa’s age`,
    ],
  };
}

export const anyTale = (recipe: Recipe) =>
  recipe.random.pick(recipe.level([library, cinema], [library, cinema, ages], [cinema, ages]))(recipe);

export const twoStepTale = (recipe: Recipe) => recipe.random.pick([cinema, ages])(recipe);

export const relationStep = ({ relations: [right, wrong], figure }: Pick<EquationTale, 'relations' | 'figure'>) => ({
  ask: t`哪个等量关系是对的？ | Which amounts are equal?`,
  figure,
  answer: choice(right, trap(reversesRelation, wrong)),
  nudge: t`同一个数量，能用哪两种办法说出来？ | Which amount can be described in different ways?`,
  pointer: lit(t`看看整条线段是由哪些部分组成的。 | See which parts make up the whole bar.`, 'bar:0'),
});

/** The equation, with its likely misreadings. */
export function equationStep(chain: Chain, letting: Bilingual) {
  const { times = 1, after: [sign, by] = ['+', 0] } = chain;
  const { term, right, equation } = equationOf(chain);
  return {
    ask: sentences(letting, t`哪个方程符合题意？ | Which equation fits?`),
    answer: choice(
      equation,
      trap(reversesRelation, `${term} ${INVERSE[sign]} ${by} = ${right}`),
      times > 1 ? `x ${sign} ${by} = ${right}` : `${by}x = ${right}`,
    ),
    nudge: t`把等量关系里的每个量，换成数或含有x的式子。 | Replace each of the equal amounts with a number, or an expression in x.`,
    pointer: t`图里有几个x？${by}和它是什么关系？ | How many lots of x are in the picture, and how does ${by} fit in?`,
  };
}
