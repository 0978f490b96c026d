import { explainMethod } from '@/content/maths/frames';
import {
  allOf,
  amount,
  choice,
  digitsOf,
  faq,
  keyIdea,
  listOf,
  lit,
  noun,
  nth,
  oneOf,
  onlyFor,
  range,
  skill,
  story,
  t,
  total,
  trap,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';

const lastDigitForThree: Misconception = {
  id: 'last-digit-test-for-three',
  name: t`看个位判断3的倍数 | Tests for 3 by the last digit`,
  errorType: 'concept',
  ask: t`13的个位是3，它是3的倍数吗？ | The number 13 ends in 3. Is it a multiple of 3?`,
  habit: t`把2和5的办法用到了3上；3的倍数要看各位上数的和。 | The test for 2 and 5 is used for 3 too. For 3, it is the sum of the digits that matters.`,
};

const meetsOneTest: Misconception = {
  id: 'meets-only-one-divisibility-test',
  name: t`2和5的倍数特征混淆 | Muddles the tests for 2 and 5`,
  errorType: 'concept',
  ask: t`你选的数，每个要求都符合吗？ | Does your number meet everything that was asked?`,
  habit: t`2的倍数个位是0、2、4、6、8，5的倍数个位是0或5，孩子只核对了其中一条。
    | Multiples of 2 end in 0, 2, 4, 6 or 8, and multiples of 5 in 0 or 5. Only one of these was checked.`,
};

const front = ({ random, level }: Recipe) => random.int(level(2, 10, 100), level(9, 99, 999));

const digitSum = (whole: number) => digitsOf(whole).reverse().join(' + ');

const pickByEnding = skill('pick-by-ending', (recipe) => {
  const kinds = [
    { name: t`既是2的倍数，又是5的倍数 | a multiple of both 2 and 5`, endings: [0] },
    { name: t`是5的倍数，又是奇数 | an odd multiple of 5`, endings: [5] },
    { name: t`是偶数，但不是5的倍数 | even, but not a multiple of 5`, endings: [2, 4, 6, 8] },
    { name: t`是奇数，但不是5的倍数 | odd, but not a multiple of 5`, endings: [1, 3, 7, 9] },
  ].map((kind) => ({ ...kind, example: front(recipe) * 10 + recipe.random.pick(kind.endings) }));
  const { name, endings, example } = recipe.random.pick(kinds);
  return {
    prompt: t`哪个数${name}？ | Which number is ${name}?`,
    answer: choice(example, ...kinds.map((kind) => trap(meetsOneTest, kind.example))),
    steps: [
      {
        ask: t`这样的数，个位上可以是几？ | What can such a number end in?`,
        answer: oneOf(
          kinds.map((kind) => listOf(kind.endings)),
          listOf(endings),
        ),
        writes: t`个位：${listOf(endings)} | Last digit: ${listOf(endings)}`,
        nudge: t`两个两个地数，五个五个地数，个位各有什么规律？ | Count in twos, then in fives. What do the last digits do?`,
        pointer: t`先按第一个要求挑，再用第二个要求筛。 | Pick by the first condition, then sift by the second.`,
      },
      {
        ask: t`哪个数符合要求？ | Which number fits?`,
        writes: t`${example}的个位是${example % 10} | ${example} ends in ${example % 10}`,
        nudge: t`需要真的去除吗？ | Do you really need to divide?`,
        pointer: t`只看每个数的最后一位。 | Look only at the last digit of each.`,
      },
    ],
    explanation: t`判断2和5的倍数只看个位。${example}的个位是${example % 10}，所以它${name}。 | For 2 and 5, only the last digit matters. ${example} ends in ${example % 10}, so it is ${name}.`,
  };
});

const addDigitsStep = (whole: number): StepSketch => ({
  ask: t`${whole}各位上的数加起来是多少？ | What do the digits of ${whole} add up to?`,
  answer: total(digitsOf(whole)),
  sum: digitSum(whole),
  nudge: t`不管数位，只把数字相加。 | Forget the places, and just add the digits.`,
  pointer: t`算${digitSum(whole)}。 | Work out ${digitSum(whole)}.`,
});

const missingDigit = skill('missing-digit', ({ random, level }) => {
  const known = random.int(level(11, 20, 101), level(35, 99, 999));
  const [sum, fits] = [total(digitsOf(known)), range(10).filter((digit) => (known * 10 + digit) % 3 === 0)];
  return {
    prompt: t`要使${known}□是3的倍数，□里可以填哪些数字？全写出来。 | ${known}□ is to be a multiple of 3. List every digit that can go in the box.`,
    figure: { kind: 'placeValue', value: `${known}?` },
    answer: allOf(fits),
    traps: [trap(lastDigitForThree, '3,6,9'), trap(lastDigitForThree, '0,3,6,9')],
    steps: [
      addDigitsStep(known),
      {
        ask: t`□里最小可以填几？ | What is the smallest digit that works?`,
        answer: nth(fits, 0),
        writes: `${sum} + ${nth(fits, 0)} = ${sum + nth(fits, 0)}`,
        nudge: t`各位上数的和要满足什么条件？ | What must be true of the sum of all the digits?`,
        pointer: t`从${sum}本身起往后找，哪个数最先是3的倍数？ | Starting at ${sum} itself, which is the first multiple of 3?`,
      },
      {
        ask: t`把能填的数字全写出来。 | Now list every digit that works.`,
        writes: t`可以填${listOf(fits)} | These work: ${listOf(fits)}`,
        nudge: t`和再增加多少，仍是3的倍数？ | By how much can the sum grow and still be a multiple of 3?`,
        pointer: t`从最小的起每次加3，只能是一位数。 | Keep adding 3 to the smallest, while it is still a single digit.`,
      },
    ],
    explanation: t`已有数字的和是${sum}。填${listOf(fits)}时，和是${listOf(fits.map((digit) => digit + sum))}，都是3的倍数。
      | The known digits make ${sum}. With ${listOf(fits)}, the sums are ${listOf(fits.map((digit) => digit + sum))}, all multiples of 3.`,
  };
});

const topUp = story('top-up', (recipe) => {
  const by = recipe.focus === 'three' ? 3 : 5;
  const all = recipe.random.until(
    () => front(recipe) * 10 + recipe.random.int(1, 9),
    (n) => n % by > 0,
  );
  const more = by - (all % by);
  const [last, summed] = [t`个位上的数 | The last digit`, t`各位上数的和 | The sum of the digits`];
  const clue = by === 3 ? total(digitsOf(all)) : all % 10;
  return {
    prompt: t`工厂有${all}个乒乓球，每${by}个装一筒。至少再添几个，就能正好装完？ | A factory packs ${all} ping-pong balls in tubes of ${by}. What is the fewest it must add to fill every tube?`,
    answer: amount(more, noun('个', '', 'ball')),
    routes: [`${Math.ceil(all / by)} × ${by} - ${all}`],
    traps: [by === 3 && trap(lastDigitForThree, (3 - ((all % 10) % 3)) % 3)],
    steps: [
      {
        ask: t`不做除法，判断${by}的倍数要看什么？ | Without dividing, what shows whether a number is a multiple of ${by}?`,
        answer: whether(by === 5, last, summed),
        traps: [trap(lastDigitForThree, last)],
        nudge: t`写几个${by}的倍数，找找共同点。 | Write down some multiples of ${by}. What do they share?`,
        pointer: t`看看${listOf([by * 4, by * 7, by * 9])}。 | Look at ${listOf([by * 4, by * 7, by * 9])}.`,
      },
      by === 3 && addDigitsStep(all),
      {
        ask: t`至少再添几个？ | What is the fewest to add?`,
        writes: t`添${more}个，是${all + more}个 | Add ${more} to make ${all + more}`,
        nudge: t`总数要变成什么样的数？ | What kind of number must the total become?`,
        pointer: t`从${clue}往后数，到下一个${by}的倍数。 | Count on from ${clue} to the next multiple of ${by}.`,
      },
    ],
    explanation: t`${by === 3 ? summed : last}是${clue}，再添${more}就是${by}的倍数。${all + more}个正好装完。 | ${by === 3 ? summed : last} is ${clue}, which is ${more} short of a multiple of ${by}. So ${all + more} balls pack exactly.`,
  };
});

const whyTestWorks = explainMethod('why-test-works', ({ random, focus }) => {
  const [by, tens, ones] = [focus === 'three' ? 3 : random.pick([2, 5]), random.int(2, 6), random.int(1, 9)];
  const whole = tens * 10 + ones;
  const [none, single] = [
    t`每个十都正好分完，只剩个位要看 | Every ten shares exactly, leaving only the ones`,
    t`每个十都剩1，几个十就剩几，再加个位 | Every ten leaves 1, and those join the ones`,
  ];
  return {
    scene:
      by === 3
        ? t`判断${whole}是不是3的倍数，只要看${tens} + ${ones}。 | To tell whether ${whole} is a multiple of 3, we need only look at ${tens} + ${ones}.`
        : t`判断${whole}是不是${by}的倍数，只要看个位。 | To tell whether ${whole} is a multiple of ${by}, we need only its last digit.`,
    figure: { kind: 'blocks', rows: [whole], sticks: true },
    right: by === 3 ? single : none,
    wrong: [none, single, t`十位上的数太大，分不了 | The tens are too big to be shared`],
    steps: [
      {
        ask: t`一捆10根，每${by}根一份地分，最后剩几根？ | Split a bundle of 10 into sets of ${by}. How many sticks are left?`,
        answer: 10 % by,
        writes: t`每捆剩${10 % by}根 | Each bundle leaves ${10 % by}`,
        nudge: t`10里面最多有几个${by}？ | How many whole ${by}s fit into 10?`,
        pointer: lit(t`从一捆里${by}根${by}根地拿。 | Keep taking ${by} from a bundle.`, 'tens'),
      },
    ],
    pointer: t`${tens}捆都这样分完，桌上还有哪些小棒？ | After doing that to all ${tens} bundles, which sticks remain?`,
    explanation:
      by === 3
        ? t`每捆剩1根，${tens}捆剩${tens}根，加上${ones}根单的，正是各位上数的和。 | Each bundle leaves 1, so ${tens} bundles leave ${tens}. With the ${ones} loose, that is just the sum of the digits.`
        : t`10是${by}的倍数，不管几个十都能分完，所以只看个位上的${ones}。 | As 10 is a multiple of ${by}, any number of tens shares exactly. That leaves only the ${ones} to check.`,
  };
});

export const divisibilityTests: MathsPoint = {
  id: 'divisibility-tests',
  name: t`2、5、3的倍数的特征 | Spotting multiples of 2, 5 and 3`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['factors-and-multiples'],
  focuses: ['two-five', 'three'],
  keyTerms: ['是2的倍数', '是3的倍数', '是5的倍数', '倍数的特征', 'divisible by'],
  bigIdea: t`2和5的倍数看个位；3的倍数看各位上数的和。 | For multiples of 2 and 5, look at the last digit. For multiples of 3, add the digits.`,
  commonQuestions: [
    faq(
      t`什么是奇数和偶数？ | What are odd and even numbers?`,
      '奇数, 偶数, odd, even',
      t`是2的倍数的整数叫偶数，0也是偶数；其余的叫奇数。 | Whole numbers that are multiples of 2 are even, and so is 0. The rest are odd.`,
    ),
    faq(
      t`3的倍数为什么不能只看个位？ | Why does the last digit not work for 3?`,
      '只看个位, last digit',
      t`整十数除以3常有剩余，所以每一位都会影响结果。 | Tens often leave something over when shared in threes, so every digit matters.`,
    ),
  ],
  explainBack: {
    ask: t`不做除法，你是怎样判断的？ | How could you tell without dividing?`,
    keyIdeas: [
      keyIdea(
        t`2和5看个位，3看各位上数的和。 | For 2 and 5 I use the last digit, and for 3 the sum of the digits.`,
        '个位, 末尾, 的和, 加起来, last digit, end, sum, add',
        t`你看的是哪些数字？ | Which digits did you look at?`,
      ),
    ],
    weakReason: t`看最高位上的数字是几。 | I look at the first digit.`,
  },
  misconceptions: [lastDigitForThree, meetsOneTest],
  generators: [onlyFor(['two-five'], pickByEnding), onlyFor(['three'], missingDigit), topUp, whyTestWorks],
};
