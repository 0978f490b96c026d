import { drawToShow } from '@/content/maths/frames';
import {
  allOf,
  choice,
  clauses,
  faq,
  intWhere,
  keyIdea,
  listOf,
  newType,
  nth,
  oneOf,
  onlyFor,
  pairWhere,
  quotientOf,
  range,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Recipe, Sketch } from '@/content/maths/kit';
import { pile } from '@/content/maths/points/counting/pictures';
import { factorPairs, factorsOf, leastFactor, multiplesOf } from './factors';
import { factorForMultiple } from './misconceptions';

const missesEnds: Misconception = {
  id: 'misses-one-and-itself',
  name: t`漏掉了1或它本身 | Forgets 1 or the number itself`,
  errorType: 'concept',
  ask: t`最小的和最大的都找到了吗？ | Have you found the very smallest and the very largest?`,
  habit: t`找因数或倍数时漏掉两头；一个数既是自己的因数，也是自己的倍数。 | The ends of the list are missed. A number is both a factor and a multiple of itself.`,
};

const whichIsWhich = skill('which-is-which', ({ random, level }) => {
  const [small, times] = pairWhere(random, [3, level(6, 9, 16)], [2, 9], (a, b) => a * b < 100);
  const isExact = random.chance(0.75);
  const large = small * times + (isExact ? 0 : 1);
  const [word, a, b] = random.pick<[Bilingual, number, number]>([
    [t`因数 | factor`, small, large],
    [t`倍数 | multiple`, large, small],
  ]);
  const claim = (x: number, y: number) => t`${x}是${y}的${word} | ${x} is a ${word} of ${y}`;
  const neither = t`谁也不是谁的${word} | Neither is a ${word} of the other`;
  return {
    prompt: t`关于${large}和${small}，哪句话是对的？ | Which is true of ${large} and ${small}?`,
    answer: choice(isExact ? claim(a, b) : neither, trap(factorForMultiple, claim(b, a)), claim(a, b), neither),
    steps: [
      {
        ask: t`${large} ÷ ${small}是多少？有余数也要写。 | What is ${large} ÷ ${small}? Give any remainder too.`,
        answer: quotientOf(large, small),
        sum: `${large} ÷ ${small}`,
        nudge: t`${large}能正好分成几个${small}吗？ | Does ${large} split exactly into ${small}s?`,
        pointer: t`想${small}乘几最接近${large}。 | Think what times ${small} comes closest to ${large}.`,
      },
      {
        ask: t`那么哪句话是对的？ | So which is true?`,
        nudge: t`没有余数时，才有因数和倍数的关系。 | Factors and multiples need a division with no remainder.`,
        pointer: t`能整除时，被除数是倍数，除数是因数。 | In an exact division, the dividend is the multiple and the divisor the factor.`,
      },
    ],
    explanation: isExact
      ? t`${large} ÷ ${small} = ${times}，没有余数。所以${large}是${small}的倍数，${small}是${large}的因数。 | ${large} ÷ ${small} = ${times} exactly. So ${large} is a multiple of ${small}, and ${small} is a factor of ${large}.`
      : t`${large}除以${small}有余数，它们之间没有因数和倍数的关系。 | Dividing ${large} by ${small} leaves a remainder, so neither is a factor or a multiple of the other.`,
  };
});

const classSize = ({ random, level }: Recipe) =>
  intWhere(random, level(12, 20, 30), level(24, 40, 56), (n) => factorsOf(n).length > 4 && factorsOf(n).length < 10);

const equalRows = story('equal-rows', (recipe) => {
  const all = classSize(recipe);
  const right = recipe.random.pick(
    factorsOf(all)
      .slice(1, -1)
      .filter((factor) => factor < 13),
  );
  const misfits = recipe.random.sample(
    range(12).filter((n) => all % n > 0),
    3,
  );
  const tried = nth(misfits, 0);
  return {
    prompt: t`${all}名同学排队做操，每行人数相同，正好排完。每行可以排几人？ | ${all} pupils line up in equal rows, with nobody left over. Which of these could be the length of a row?`,
    answer: choice(right, ...misfits),
    steps: [
      {
        ask: t`试试每行${tried}人，排满几行后会多出几人？ | Try rows of ${tried}. How many pupils are left over?`,
        answer: all % tried,
        writes: t`${tried}不是${all}的因数 | ${tried} is not a factor of ${all}`,
        nudge: t`最多能排满几行？ | How many full rows can be made?`,
        pointer: t`看${all} ÷ ${tried}的余数。 | Find the remainder of ${all} ÷ ${tried}.`,
      },
      {
        ask: t`每行几人，才能正好排完？ | Which length leaves nobody over?`,
        writes: t`${right}是${all}的因数 | ${right} is a factor of ${all}`,
        nudge: t`每行的人数和${all}应该有什么关系？ | How must the length of a row be related to ${all}?`,
        pointer: t`用每个数去除${all}，找没有余数的。 | Divide ${all} by each, and look for no remainder.`,
      },
    ],
    explanation: t`${all} ÷ ${right} = ${all / right}，${right}是${all}的因数，所以正好排成${all / right}行。 | ${all} ÷ ${right} = ${all / right}. As ${right} is a factor of ${all}, they make exactly ${all / right} rows.`,
  };
});

function allFactors(recipe: Recipe): Sketch {
  const whole = classSize(recipe);
  const [factors, pairs, least] = [factorsOf(whole), factorPairs(whole), leastFactor(whole)];
  return {
    prompt: t`写出${whole}的所有因数。 | List all the factors of ${whole}.`,
    answer: allOf(factors),
    traps: [factors.slice(1), factors.slice(0, -1), factors.slice(1, -1)].map((some) =>
      trap(missesEnds, some.join(',')),
    ),
    steps: [
      {
        ask: t`因数总是成对出现。和${least}配成一对的是几？ | Factors come in pairs. What is the partner of ${least}?`,
        answer: whole / least,
        writes: `${least} × ${whole / least} = ${whole}`,
        nudge: t`一对因数相乘，应该得多少？ | What must a pair multiply to make?`,
        pointer: t`算${whole} ÷ ${least}。 | Work out ${whole} ÷ ${least}.`,
      },
      {
        ask: t`从1起按顺序试，积是${whole}的乘法算式有几个？交换位置的算同一个。 | Try 1, 2 and so on. How many multiplications make ${whole}? Count a swapped pair only once.`,
        answer: pairs.length,
        writes: clauses(pairs),
        nudge: t`试到什么时候，就开始重复了？ | When do the pairs begin to repeat?`,
        pointer: t`从1 × ${whole}写起，两个数碰头就停。 | Start with 1 × ${whole}, and stop when the numbers meet.`,
      },
      {
        ask: t`写出${whole}的所有因数。 | Now list all the factors of ${whole}.`,
        writes: t`因数：${listOf(factors)} | Factors: ${listOf(factors)}`,
        nudge: t`每个算式给了你哪些因数？ | Which factors does each multiplication give you?`,
        pointer: t`乘号两边的数都要写，重复的只写一次。 | Take the numbers on both sides of each sign, and write none twice.`,
      },
    ],
    explanation: t`一对一对地找：${clauses(pairs)}。${whole}的因数有${listOf(factors)}。 | In pairs: ${clauses(pairs)}. The factors of ${whole} are ${listOf(factors)}.`,
  };
}

const clapGame = story('clap-game', ({ random, level }) => {
  const by = random.int(level(3, 6, 11), level(7, 12, 16));
  const limit = by * random.int(4, 5) + random.int(1, by - 1);
  const multiples = multiplesOf(by, limit);
  return {
    prompt: t`同学们从1报数到${limit}，报到${by}的倍数就拍手。报到哪些数要拍手？ | The class counts from 1 to ${limit}, and claps on every multiple of ${by}. On which numbers do they clap?`,
    answer: allOf(multiples),
    traps: [trap(missesEnds, multiples.slice(1).join(',')), trap(factorForMultiple, factorsOf(by).join(','))],
    steps: [
      {
        ask: t`第一次拍手，是报到几？ | On which number is the first clap?`,
        answer: by,
        writes: t`最小的倍数是${by} | The least multiple is ${by}`,
        traps: [
          trap(missesEnds, by * 2, t`报到它之前，还有要拍手的数吗？ | Is there a clap before that number?`),
          trap(factorForMultiple, 1),
        ],
        nudge: t`一个数最小的倍数是它的几倍？ | How many times a number is its least multiple?`,
        pointer: t`从乘1开始想。 | Start by multiplying by 1.`,
      },
      {
        ask: t`把要拍手的数全写出来。 | List every number that gets a clap.`,
        writes: t`倍数：${listOf(multiples)} | Multiples: ${listOf(multiples)}`,
        nudge: t`相邻两次拍手，相差多少？ | How far apart are the claps?`,
        pointer: t`每次加${by}，不能超过${limit}。 | Keep adding ${by}, without passing ${limit}.`,
      },
    ],
    solvedFigure: {
      kind: 'numberLine',
      from: 0,
      to: nth(multiples, -1),
      step: by,
      jumps: multiples.map((to) => ({ from: to - by, to })),
    },
    explanation: t`用${by}依次乘1、2、3……，不超过${limit}的有${listOf(multiples)}。 | Multiply ${by} by 1, 2, 3 and so on. Up to ${limit}, that gives ${listOf(multiples)}.`,
  };
});

const showFactor = drawToShow('show-factor', ({ random }) => {
  const [by, times] = pairWhere(random, [3, 5], [2, 3], (a, b) => (a * b) % (a + 1) > 0);
  const all = by * times;
  const option = (dots: number, ring: number) => ({
    label: t`${dots}个圆片，每${ring}个一圈 | ${dots} circles, ringed in ${ring}s`,
    figure: pile('circle', dots, ring),
  });
  return {
    subject: t`“${by}是${all}的因数” | that ${by} is a factor of ${all}`,
    right: option(all, by),
    wrong: [option(all, by + 1), option(all + 1, by)],
    steps: [
      {
        ask: t`如果${by}是${all}的因数，每${by}个一圈，圈完会剩几个？ | If ${by} is a factor of ${all}, how many are left after ringing sets of ${by}?`,
        answer: 0,
        writes: t`正好圈完，没有剩余 | Nothing is left over`,
        nudge: t`什么样的除法里才有因数？ | What kind of division gives a factor?`,
        pointer: t`算一算${all} ÷ ${by}。 | Work out ${all} ÷ ${by}.`,
      },
    ],
    pointer: t`看每圈有几个，圈外还有没有。 | Check the size of the rings, and look outside them.`,
    explanation: t`${all}正好是${times}个${by}，没有剩余，所以${by}是${all}的因数。 | ${all} is exactly ${times} sets of ${by}, so ${by} is a factor of ${all}.`,
  };
});

const perfectNumbers = newType('readAndApply', 'perfect-numbers', ({ random, level }) => {
  const whole = random.chance(0.25) ? 28 : intWhere(random, 8, level(16, 24, 40), (n) => factorsOf(n).length > 3);
  const parts = factorsOf(whole).slice(0, -1);
  const kinds = [t`亏数 | Deficient`, t`完全数 | Perfect`, t`盈数 | Abundant`];
  const kind = nth(kinds, Math.sign(total(parts) - whole) + 1);
  return {
    prompt: t`把一个数除它本身以外的因数相加：和比它小，叫亏数；正好等于它，叫完全数；比它大，叫盈数。${whole}是哪一种？
      | Add up a number's factors, leaving out the number itself. It is deficient if they make less than it, perfect if they equal it, and abundant if they make more. Which is ${whole}?`,
    answer: oneOf(kinds, kind),
    steps: [
      {
        ask: t`除了它本身，${whole}还有哪些因数？ | List the factors of ${whole}, apart from itself.`,
        answer: allOf(parts),
        writes: t`因数：${listOf(parts)} | Factors: ${listOf(parts)}`,
        nudge: t`怎样找才不会漏？ | How can you be sure to miss none?`,
        pointer: t`从小到大，一对一对地找。 | Work upwards, pair by pair.`,
      },
      {
        ask: t`它们的和是多少？ | What do they add up to?`,
        answer: total(parts),
        sum: parts.join(' + '),
        nudge: t`有能凑整的吗？ | Do any of them make a round number?`,
        pointer: t`不要把${whole}自己加进去。 | Leave ${whole} itself out.`,
      },
      {
        ask: t`${whole}是哪一种数？ | Which kind is ${whole}?`,
        nudge: t`再读一读三种数的规定。 | Read the three meanings again.`,
        pointer: t`比一比和${total(parts)}与原数${whole}。 | Compare the total, ${total(parts)}, with ${whole}.`,
      },
    ],
    explanation: t`${parts.join(' + ')} = ${total(parts)}。和${whole}一比，可知它是${kind}。 | ${parts.join(' + ')} = ${total(parts)}. Set beside ${whole}, that makes it ${kind.en.toLowerCase()}.`,
  };
});

export const factorsAndMultiples: MathsPoint = {
  id: 'factors-and-multiples',
  name: t`因数和倍数 | Factors and multiples`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['multiply-divide-inverses'],
  focuses: ['meaning', 'finding'],
  keyTerms: ['的因数', '的倍数', '最小倍数', '最大因数', 'factors of', 'multiples of'],
  bigIdea: t`整数除法没有余数时，被除数是除数的倍数，除数是被除数的因数。 | When whole numbers divide exactly, the dividend is a multiple of the divisor, and the divisor is a factor of it.`,
  commonQuestions: [
    faq(
      t`怎样找因数才不会漏？ | How do I avoid missing a factor?`,
      '漏, 找全, missing, miss any',
      t`从1开始按顺序试，一对一对地写，两个数碰头就找全了。 | Try numbers in order from 1, and write them in pairs. When the pair meets, you have them all.`,
    ),
    faq(
      t`倍数能写完吗？ | Do multiples ever end?`,
      '写完, 最大的倍数, ever end, largest multiple',
      t`写不完。倍数有无限多个，最小的是它本身；因数的个数却是有限的。 | No. They start at the number itself and go on for ever. Its factors do run out.`,
    ),
  ],
  explainBack: {
    ask: t`怎样判断两个数是不是因数和倍数的关系？ | How do you tell whether a number is a factor or a multiple of another?`,
    keyIdeas: [
      keyIdea(
        t`用大数除以小数，看是不是没有余数。 | I divide the larger by the smaller, and check that there is no remainder.`,
        '余数, 整除, 正好, 乘, remainder, exact, times',
        t`除完以后，你要看什么？ | What do you look for after dividing?`,
      ),
    ],
    weakReason: t`大的就是倍数，小的就是因数。 | The larger is always a multiple, and the smaller a factor.`,
  },
  misconceptions: [missesEnds, factorForMultiple],
  generators: [
    onlyFor(['meaning'], whichIsWhich),
    onlyFor(['meaning'], equalRows),
    onlyFor(['meaning'], showFactor),
    onlyFor(['finding'], skill('all-factors', allFactors)),
    onlyFor(['finding'], clapGame),
    onlyFor(['finding'], perfectNumbers),
  ],
};
