import { findError, severalMethods } from '@/content/maths/frames';
import {
  allFor,
  amount,
  BAG,
  faq,
  GROUP,
  intWhere,
  onlyFor,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Noun, Recipe, Sketch, Working } from '@/content/maths/kit';
import { losesCarry, stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Thing } from '@/shared/figures';
import { allAtOnce, CHAIN_EXPLAINING, chainWithin, leftToRight, passengers, signsFor, type DrawChain } from './chains';
import { workingStep, type Sum } from './sums';

const chain: DrawChain = (recipe) =>
  chainWithin(recipe.random, signsFor(recipe), [11, recipe.level(24, 35, 48)], recipe.level(70, 90, 100));

const stopsWithEnoughLeft: Misconception = {
  id: 'stops-with-enough-left',
  name: t`还够一份就停了 | Stops while there is enough for more`,
  errorType: 'method',
  ask: t`剩下的还够再拿一次吗？ | Is there enough left to take another lot?`,
  habit: t`连续减去相同的数时停得太早，剩下的还够一份。
    | In taking the same number again and again, the child stops while another lot remains.`,
};

function packing({ random, level }: Recipe, counted: Noun) {
  const [each, bags] = [random.int(level(5, 6, 7), 9), random.int(level(2, 3, 3), level(3, 3, 4))];
  const all = each * bags + random.int(1, each - 1);
  const takings = range(bags).map((bag): Sum => [all - bag * each, '-', each]);
  const line = `${all}${` - ${each}`.repeat(bags)} = ${all % each}`;
  const working: Working = {
    answer: amount(bags, counted),
    traps: [trap(stopsAfterOneStep, all - each), trap(stopsWithEnoughLeft, bags - 1)],
    steps: [
      ...takings
        .slice(0, 2)
        .map((sum, at) =>
          workingStep(
            sum,
            t`${at ? '再' : '先'}拿出${each}个，还剩多少个？ | ${at ? 'Take another' : 'First take'} ${each}. How many are left?`,
          ),
        ),
      {
        ask: t`一直拿到不够为止，一共能拿几次？ | Go on until there are too few. How many lots is that in all?`,
        writes: t`${line}，减了${bags}次 | ${line}: ${bags} lots`,
        nudge: t`剩下的还够${each}个吗？ | Are there still ${each} to take?`,
        pointer: t`每减一个${each}，就竖起一根手指。 | Put up a finger each time you take ${each}.`,
      },
    ],
    explanation: t`${line}，减了${bags}次，剩下的不够${each}个了。
      | ${line}. That is ${bags} lots, and what is left is under ${each}.`,
  };
  const pile = (thing: Thing, ringEvery?: number): Figure => ({
    kind: 'things',
    groups: [{ thing, count: all, ringEvery }],
  });
  return {
    all,
    each,
    drawing: (thing: Thing) => ({ ...working, figure: pile(thing), solvedFigure: pile(thing, each) }),
  };
}

const ringing = skill('ring-them', (recipe) => {
  const { all, each, drawing } = packing(recipe, GROUP);
  return {
    ...drawing('circle'),
    prompt: t`${all}个圆片，每${each}个分一组。能分满几组？
      | Put ${all} counters into groups of ${each}. How many full groups are there?`,
  };
});

function fillingBags(recipe: Recipe): Sketch {
  const { all, each, drawing } = packing(recipe, BAG);
  return {
    ...drawing('apple'),
    prompt: t`有${all}个苹果，${each}个装一袋。可以装满几袋？
      | There are ${all} apples, and a bag holds ${each}. How many bags can be filled?`,
  };
}

const roundPair = severalMethods('round-pair', ({ random, level }) => {
  const [a, c] = pairWhere(
    random,
    [12, level(19, 28, 38)],
    [11, 29],
    (first, last) => first % 10 > 0 && (first + last) % 10 === 0,
  );
  const b = intWhere(random, 12, 39, (number) => ![0, a % 10, c % 10].includes(number % 10));
  return {
    scene: t`有两个数能凑成整十数。 | A pair of these numbers makes a whole ten.`,
    subject: `${a} + ${b} + ${c}`,
    figure: { kind: 'cards', groups: [{ cards: [a, b, c] }] },
    right: `${a + c} + ${b}`,
    wrong: [trap(losesCarry, `${a + c - 10} + ${b}`), `${a + c} + ${c}`, `${a + c} + ${b} + ${c}`],
    steps: [
      {
        ask: t`${a}和哪个数相加最好算？ | Which number is easiest to add to ${a}?`,
        answer: c,
        writes: t`先算${a} + ${c} | Start with ${a} + ${c}`,
        nudge: t`只看每个数的个位。 | Look only at the ones digits.`,
        pointer: t`${a % 10}和几凑成10？ | ${a % 10} and what make 10?`,
      },
    ],
    pointer: t`那两个数合起来是多少？还剩哪个没加？ | What does that pair make, and which number is still to add?`,
    explanation: t`先算${a} + ${c} = ${a + c}，再加${b}，得${a + b + c}。换个顺序加，和不变。
      | First ${a} + ${c} = ${a + c}, then adding ${b} gives ${a + b + c}. The order of adding does not matter.`,
  };
});

const CHAINS = ['adding', 'subtracting', 'mixed'];

export const chainSumsTo100: MathsPoint = {
  id: 'chain-sums-to-100',
  name: t`100以内的连加、连减 | Adding and subtracting in a chain to 100`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'modelAwareness'],
  prerequisites: ['mental-addition', 'mental-subtraction'],
  focuses: ['equal-groups', 'adding', 'subtracting', 'mixed'],
  keyTerms: ['上车', '下车', '装满几', 'get on', 'get off'],
  bigIdea: t`一步一步地算，每一步都从上一步的得数接着来。 | Go step by step, always carrying on from the last result.`,
  commonQuestions: [
    faq(
      t`两个竖式能连着写吗？ | Can I join the columns together?`,
      '竖式, 连着写, columns',
      t`能。在第一步的得数下面，直接写下一个数。 | Yes. Write the next number straight under the first result.`,
    ),
    faq(
      t`每一步都要写下来吗？ | Must I write down every step?`,
      '写下来, 口算, write down, in my head',
      t`好算的可以口算，但把中间的得数记下来更保险。 | Easy steps can be done in your head, but noting each result is safer.`,
    ),
  ],
  explainBack: CHAIN_EXPLAINING,
  misconceptions: [stopsWithEnoughLeft],
  generators: [
    ...allFor(['equal-groups'], ringing, story('filling-bags', fillingBags), findError('check-the-bags', fillingBags)),
    onlyFor(CHAINS, skill('left-to-right', leftToRight(chain))),
    onlyFor(CHAINS, story('passengers', passengers(chain))),
    onlyFor(['adding'], roundPair),
    onlyFor(['subtracting'], allAtOnce(chain)),
    onlyFor(CHAINS, findError('check-a-friend', passengers(chain))),
  ],
};
