import { findError } from '@/content/maths/frames';
import {
  allOf,
  choice,
  faq,
  intWhere,
  keyIdea,
  listOf,
  newType,
  nth,
  onlyFor,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Sketch, StepSketch } from '@/content/maths/kit';
import { numberCards } from '@/content/maths/points/counting/pictures';
import { factorsOf, isPrime, leastFactor, primeFactors } from './factors';

const oddMeansPrime: Misconception = {
  id: 'odd-means-prime',
  name: t`把奇数都当成质数 | Takes every odd number for a prime`,
  errorType: 'concept',
  ask: t`除了2，你还试过用别的数去除吗？ | Have you tried dividing by anything besides 2?`,
  habit: t`不是2的倍数就认为是质数；还要用3、5、7等去试除。 | A number that is not even is called prime. It must also be tried with 3, 5, 7 and so on.`,
};

const stopsFactorising: Misconception = {
  id: 'leaves-non-prime-factor',
  name: t`分解后还有不是质数的因数 | Leaves a factor that is not prime`,
  errorType: 'method',
  ask: t`分出来的每个因数都是质数吗？ | Is every factor a prime?`,
  habit: t`分解质因数时留下了合数或写上了1；每个因数都必须是质数。 | A composite number or a 1 is left in the product. Every factor must be prime.`,
};

const UNDER_100 = range(100).slice(2);
const ODD_COMPOSITES = UNDER_100.filter((n) => n % 2 === 1 && !isPrime(n));
const PRIMES = UNDER_100.filter(isPrime);
const [PRIME, COMPOSITE] = [t`质数 | Prime`, t`合数 | Composite`];

const suspect = ({ random, level }: Recipe) =>
  random.pick(random.pick([PRIMES, ODD_COMPOSITES]).filter((n) => n > level(8, 20, 45) && n < level(30, 60, 100)));

const leastFactorStep = (whole: number): StepSketch => ({
  ask: t`除了1，${whole}最小的因数是几？ | Apart from 1, what is the smallest factor of ${whole}?`,
  answer: leastFactor(whole),
  writes: `${whole} = ${leastFactor(whole)} × ${whole / leastFactor(whole)}`,
  traps: [trap(oddMeansPrime, whole)],
  nudge: t`从小到大，用质数一个一个去试除。 | Try dividing by each prime in turn, from the smallest.`,
  pointer: t`十以内的质数都除不尽，就只剩它自己了。 | If no prime under ten goes in, only the number itself is left.`,
});

const verdict = (whole: number) =>
  isPrime(whole)
    ? t`${whole}只有1和${whole}两个因数，是质数。 | The only factors of ${whole} are 1 and ${whole}, so it is prime.`
    : t`${whole}的因数有${listOf(factorsOf(whole))}，不止两个，是合数。 | ${whole} has the factors ${listOf(factorsOf(whole))}. That is more than two, so it is composite.`;

const primeOrNot = skill('prime-or-not', (recipe) => {
  const whole = suspect(recipe);
  const prompt = t`${whole}是质数还是合数？ | Is ${whole} prime or composite?`;
  return {
    prompt,
    answer: whether(isPrime(whole), PRIME, COMPOSITE),
    traps: [trap(oddMeansPrime, PRIME)],
    steps: [
      leastFactorStep(whole),
      {
        ask: prompt,
        nudge: t`这两种数是按什么来分的？ | What decides which kind a number is?`,
        pointer: t`除了1和${whole}，你找到别的因数了吗？ | Did you find a factor besides 1 and ${whole}?`,
      },
    ],
    explanation: verdict(whole),
  };
});

const flowerBed = story('flower-bed', (recipe) => {
  const whole = suspect(recipe);
  const [can, cannot] = [t`能摆成 | It can be done`, t`摆不成 | It is impossible`];
  return {
    prompt: t`用${whole}盆花摆一个实心的长方形或正方形花坛，至少2行，每行至少2盆，正好用完。能摆成吗？
      | Can exactly ${whole} flowerpots fill a rectangle or square, with at least 2 rows and at least 2 in a row?`,
    answer: whether(!isPrime(whole), can, cannot),
    traps: [trap(oddMeansPrime, cannot)],
    steps: [
      leastFactorStep(whole),
      {
        ask: t`这个花坛能摆成吗？ | Can the flower bed be made?`,
        nudge: t`行数和每行的盆数，都是${whole}的什么？ | How are the rows and their length related to ${whole}?`,
        pointer: t`看刚才的乘法，两个数都不小于2吗？ | In your multiplication, are both numbers at least 2?`,
      },
    ],
    explanation: sentences(
      verdict(whole),
      isPrime(whole)
        ? t`只能摆成一长条。 | The pots can only make a single line.`
        : t`可以摆${leastFactor(whole)}行，每行${whole / leastFactor(whole)}盆。 | They make ${leastFactor(whole)} rows of ${whole / leastFactor(whole)}.`,
    ),
  };
});

const sieve = skill('sieve', ({ random, level }) => {
  const from = random.int(level(2, 5, 10), level(5, 10, 18)) * 5 + 1;
  const row = range(10).map((at) => from + at);
  const [left, found] = [row.filter((n) => n % 2 > 0 && n % 5 > 0), row.filter(isPrime)];
  return {
    prompt: t`找出${from}到${from + 9}中所有的质数。 | Find all the primes from ${from} to ${from + 9}.`,
    figure: { kind: 'table', headings: 'none', rows: [row.slice(0, 5), row.slice(5)] },
    answer: allOf(found),
    traps: [trap(oddMeansPrime, left.join(',')), trap(oddMeansPrime, row.filter((n) => n % 2).join(','))],
    steps: [
      {
        ask: t`先划掉2的倍数和5的倍数，还剩哪些数？ | Cross out the multiples of 2 and of 5. Which numbers are left?`,
        answer: allOf(left),
        writes: t`剩下${listOf(left)} | Left: ${listOf(left)}`,
        nudge: t`这两种倍数，看哪一位就知道？ | Which digit shows those multiples?`,
        pointer: t`留下个位是1、3、7、9的。 | Keep those that end in 1, 3, 7 or 9.`,
      },
      {
        ask: t`再看有没有3或7的倍数，有就划掉。剩下哪些质数？ | Now cross out any multiples of 3 or 7. Which primes remain?`,
        figure: numberCards(left),
        writes: t`质数：${listOf(found)} | Prime: ${listOf(found)}`,
        nudge: t`3的倍数有什么特征？ | How do you spot a multiple of 3?`,
        pointer: t`先把各位上的数相加，再用7试除。 | Add the digits of each, then try dividing by 7.`,
      },
    ],
    explanation: t`100以内的合数，一定是2、3、5或7的倍数。把它们筛掉，剩下${listOf(found)}。 | Every composite number up to 100 is a multiple of 2, 3, 5 or 7. Sifting those out leaves ${listOf(found)}.`,
  };
});

const goldbach = newType('readAndApply', 'goldbach', ({ random, level }) => {
  const splits = (even: number, arePrime: boolean) =>
    range(even / 2 + 1).filter((a) => a % 2 === 1 && (isPrime(a) && isPrime(even - a)) === arePrime);
  const even = 2 * intWhere(random, 9, level(16, 30, 49), (half) => splits(half * 2, false).length > 2);
  const [right, wrong] = [random.pick(splits(even, true)), random.sample(splits(even, false), 3)];
  const sum = (a: number) => `${a} + ${even - a}`;
  const composite = nth(
    wrong.flatMap((a) => [even - a, a]).filter((n) => ODD_COMPOSITES.includes(n)),
    0,
  );
  return {
    prompt: t`哥德巴赫猜想说：大于2的偶数都能写成两个质数的和。${even}的哪种写法符合这个猜想？ | Goldbach guessed that every even number above 2 is the sum of two primes. Which way of making ${even} fits his guess?`,
    answer: choice(sum(right), ...wrong.map((a) => (a === 1 ? sum(a) : trap(oddMeansPrime, sum(a))))),
    steps: [
      leastFactorStep(composite),
      {
        ask: t`哪个算式里的两个数都是质数？ | In which sum are both numbers prime?`,
        nudge: t`只要有一个不是质数，就可以排除。 | Rule a sum out as soon as either number fails.`,
        pointer: t`${composite}是合数，1也不是质数。再试试别的。 | ${composite} is composite, and 1 is not prime either. Test the others.`,
      },
    ],
    explanation: t`${right}和${even - right}都只有两个因数，${sum(right)} = ${even}符合猜想。 | ${right} and ${even - right} each have just two factors, so ${sum(right)} = ${even} fits.`,
  };
});

const branches = (whole: number): Figure => ({
  kind: 'shortDivision',
  numbers: [whole],
  divisors: primeFactors(whole).slice(0, -1),
});

const keepSplitting = (whole: number): StepSketch[] =>
  isPrime(whole) ? [] : [leastFactorStep(whole), ...keepSplitting(whole / leastFactor(whole))];

function factorise({ random, level }: Recipe): Sketch {
  const whole = intWhere(
    random,
    12,
    level(30, 70, 100),
    (n) => primeFactors(n).length >= 3 && primeFactors(n).length <= level(3, 3, 4),
  );
  const [factors, least] = [primeFactors(whole), leastFactor(whole)];
  const product = factors.join(' × ');
  return {
    prompt: t`把${whole}分解质因数，结果是什么？ | What is ${whole} as a product of prime factors?`,
    answer: choice(
      product,
      trap(stopsFactorising, `${least} × ${whole / least}`),
      trap(stopsFactorising, `1 × ${product}`),
      factors.slice(1).join(' × '),
    ),
    steps: [
      ...keepSplitting(whole),
      {
        ask: t`${whole}分解质因数的结果是什么？ | So which is ${whole} in prime factors?`,
        writes: `${whole} = ${product}`,
        nudge: t`每个因数都是质数吗？乘起来是${whole}吗？ | Is every factor prime? Do they multiply to ${whole}?`,
        pointer: t`把每次分出的质数和最后剩下的质数连乘。 | Multiply each prime you took out by the prime that was left.`,
      },
    ],
    solvedFigure: branches(whole),
    explanation: t`用质数一直除到商也是质数为止：${whole} = ${product}。 | Keep dividing by primes until a prime is left: ${whole} = ${product}.`,
  };
}

const threeAges = story('three-ages', ({ random, level }) => {
  const whole = intWhere(
    random,
    12,
    level(45, 78, 100),
    (n) =>
      primeFactors(n).length === 3 && nth(primeFactors(n), 2) < 18 && nth(primeFactors(n), 2) > nth(primeFactors(n), 1),
  );
  const ages = primeFactors(whole);
  return {
    prompt: t`院子里三个孩子的年龄都是质数，乘积是${whole}。最大的孩子几岁？ | The ages of three children in the courtyard are all prime, and multiply to ${whole}. What age is the eldest?`,
    answer: nth(ages, 2),
    traps: [trap(stopsFactorising, whole / nth(ages, 0))],
    steps: [
      ...keepSplitting(whole),
      {
        ask: t`最大的孩子几岁？ | What age is the eldest?`,
        writes: t`年龄：${listOf(ages)} | Ages: ${listOf(ages)}`,
        nudge: t`现在每个因数都不能再分了吗？ | Can any of the factors be split further?`,
        pointer: t`在分出的质数里找最大的。 | Find the largest of the primes.`,
      },
    ],
    solvedFigure: branches(whole),
    explanation: t`${whole} = ${ages.join(' × ')}，所以最大的孩子${nth(ages, 2)}岁。 | ${whole} = ${ages.join(' × ')}, so the eldest is ${nth(ages, 2)}.`,
  };
});

export const primes: MathsPoint = {
  id: 'primes',
  name: t`质数和合数 | Prime and composite numbers`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'reasoning'],
  prerequisites: ['factors-and-multiples'],
  focuses: ['meaning', 'sieve', 'factorising'],
  keyTerms: ['质数', '合数', '素数', '分解质因数', 'prime', 'composite'],
  bigIdea: t`只有1和它本身两个因数的数是质数；还有别的因数的是合数，合数能拆成质数相乘。 | A prime has just two factors, 1 and itself. A composite number has more, and can be built by multiplying primes.`,
  commonQuestions: [
    faq(
      t`1是质数吗？ | Is 1 a prime?`,
      '1是, 一是, is 1, is one',
      t`1只有一个因数，既不是质数，也不是合数。 | It has only a single factor, so it is neither prime nor composite.`,
    ),
    faq(
      t`质数都是奇数吗？ | Are all primes odd?`,
      '奇数, 偶数, odd, even',
      t`不是，2是唯一的偶质数。奇数也不都是质数，要看因数的个数。 | No, 2 is the only even prime. Nor is every odd number prime: it depends on the factors.`,
    ),
  ],
  explainBack: {
    ask: t`你怎样确定一个数是不是质数？ | How do you make sure whether a number is prime?`,
    keyIdeas: [
      keyIdea(
        t`试除一下，看除了1和它本身还有没有因数。 | I try dividing, to see if it has a factor besides 1 and itself.`,
        '因数, 本身, 试除, 除不尽, factor, itself, divid',
        t`你用哪些数试过它？ | Which numbers did you test it with?`,
      ),
    ],
    weakReason: t`只要是奇数，就是质数。 | If it is odd, it is prime.`,
  },
  misconceptions: [oddMeansPrime, stopsFactorising],
  generators: [
    onlyFor(['meaning'], primeOrNot),
    onlyFor(['sieve'], sieve),
    onlyFor(['meaning', 'sieve'], flowerBed),
    onlyFor(['meaning', 'sieve'], goldbach),
    onlyFor(['factorising'], skill('factorise', factorise)),
    onlyFor(['factorising'], threeAges),
    onlyFor(['factorising'], findError('check-a-friend', factorise)),
  ],
};
