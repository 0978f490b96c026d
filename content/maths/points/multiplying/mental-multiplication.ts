import { connectIdeas, findError, severalMethods } from '@/content/maths/frames';
import {
  countingUnit,
  digitsOf,
  faq,
  inPlace,
  keyIdea,
  listOf,
  lit,
  nth,
  onlyFor,
  pairWhere,
  placeName,
  range,
  skill,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Recipe, Writer } from '@/content/maths/kit';
import { calculate, mentalProduct, onBoard, rowsOfBlocks } from '@/content/maths/methods';
import { distributesToOneTerm, faceValue, losesEndZero, multipliesOnesOnly } from '@/content/maths/misconceptions';
import { costStory, packsStory, type Factors } from './product-stories';

function factors({ random, focus, level }: Recipe): Factors {
  if (focus === 'two-digit') {
    return pairWhere(random, [11, level(24, 34, 44)], [2, 4], (each, by) =>
      digitsOf(each).every((digit) => digit > 0 && digit * by < 10),
    );
  }
  if (focus === 'two-digit-carry') {
    return pairWhere(
      random,
      [12, level(19, 29, 49)],
      [2, level(4, 5, 8)],
      (each, by) => (each % 10) * by >= 10 && each * by <= 100,
    );
  }
  return [
    random.int(2, level(4, 7, 9)) * (focus === 'hundreds' ? 100 : 10),
    random.int(level(2, 3, 4), level(4, 6, 9)),
  ];
}

const inHead: Writer = (recipe) => calculate(mentalProduct(...factors(recipe)), t`口算 | Work it out in your head`);

const oneFact = connectIdeas('one-fact', ({ random, focus, level }) => {
  const [digit, by] = [random.int(2, level(4, 7, 9)), random.int(3, level(4, 7, 9))];
  const places = range(focus === 'tens' ? 2 : 3);
  const sums = places.map((place) => `${digit * 10 ** place} × ${by}`);
  return {
    scene: t`比一比${listOf(sums)}。 | Compare ${listOf(sums)}.`,
    figure: onBoard(...sums),
    right: t`用同一句口诀，只是计数单位不同 | The same table fact, counting different units`,
    wrong: [
      trap(
        losesEndZero,
        t`0表示没有，所以得数都一样 | Zero is nothing, so the results are all equal`,
        t`${digit}和${digit * 10}一样大吗？乘同一个数，得数会一样吗？ | Are ${digit} and ${digit * 10} equal? Multiplied by the same number, could they give the same result?`,
      ),
      t`得数的末尾都要添一个0 | Every result gets a single extra zero`,
      t`都是把两个数加起来 | Each adds its numbers together`,
    ],
    steps: places.slice(1).map((place) => ({
      ask: t`${nth(sums, place)}得几个${countingUnit(place)}？ | How many ${placeName(place)} does ${nth(sums, place)} make?`,
      lights: [`line:${place}`],
      answer: digit * by,
      writes: t`${inPlace(digit, place)}乘${by}是${inPlace(digit * by, place)}
        | ${inPlace(digit, place)} times ${by} is ${inPlace(digit * by, place)}`,
      nudge: t`${digit * 10 ** place}是几个${countingUnit(place)}？ | How many ${placeName(place)} are in ${digit * 10 ** place}?`,
      pointer: lit(t`最上面的算式能帮上忙吗？ | Can the top line help?`, 'line:0'),
    })),
    pointer: t`每一行你都算了什么？数的东西又有什么变化？ | What did you work out on every line, and what changed?`,
    explanation: t`它们都在算${digit} × ${by} = ${digit * by}。数的是一，就得${digit * by}个一；数的是十或百，就得${digit * by}个十或百。
      | Each uses ${digit} × ${by} = ${digit * by}. Counting ones gives that many ones, and counting tens or hundreds gives that many tens or hundreds.`,
  };
});

const anotherSplit = severalMethods('another-split', (recipe) => {
  const [each, by] = factors(recipe);
  const [ones, tens] = [each % 10, each - (each % 10)];
  return {
    scene: t`有同学把${by}个${each}连加，算出了${each} × ${by}。 | A friend finds ${each} × ${by} by adding ${by} lots of ${each}.`,
    subject: `${each} × ${by}`,
    figure: rowsOfBlocks(each, by),
    right: `${tens} × ${by} + ${ones} × ${by}`,
    wrong: [
      trap(
        distributesToOneTerm,
        `${tens} × ${by} + ${ones}`,
        t`每一份里都有${ones}，你算了几份？ | Every lot has its ${ones}. How many of those did you count?`,
      ),
      trap(multipliesOnesOnly, `${tens} + ${ones} × ${by}`),
      trap(faceValue, `${tens / 10} × ${by} + ${ones} × ${by}`),
    ],
    steps: [
      {
        ask: t`按数位拆一拆，${each}可以分成多少和${ones}？ | Split it by place. ${each} is what and ${ones}?`,
        answer: tens,
        writes: `${each} = ${tens} + ${ones}`,
        traps: [trap(faceValue, tens / 10)],
        nudge: t`十位上的数字表示多少？ | What is the tens digit worth?`,
        pointer: t`从${each}里拿走${ones}，还剩多少？ | Take ${ones} from ${each}. What is left?`,
      },
    ],
    pointer: t`拆出的两部分，各有几份？ | How many lots are there of each part?`,
    explanation: t`${by}个${each}，就是${by}个${tens}和${by}个${ones}，两部分都要乘${by}：${tens * by} + ${ones * by} = ${each * by}。
      | ${by} lots of ${each} is ${by} lots of ${tens} and ${by} lots of ${ones}, so both parts are multiplied: ${tens * by} + ${ones * by} = ${each * by}.`,
  };
});

export const mentalMultiplication: MathsPoint = {
  id: 'mental-multiplication',
  name: t`口算乘法 | Multiplying in your head`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['table-of-9'],
  focuses: ['tens', 'hundreds', 'two-digit', 'two-digit-carry'],
  keyTerms: ['口算乘法', '个十乘', '个百乘', 'multiply in your head'],
  bigIdea: t`把数看成几个十、几个百，或者拆成几十和几，就能用乘法口诀来算。
    | See a number as tens or hundreds, or split it into tens and ones, and your tables will do the rest.`,
  commonQuestions: [
    faq(
      t`为什么可以先不看0，最后再添上？ | Why can I leave off the zero and put it back?`,
      '不看0, 添0, 添上, 加0, zero',
      t`不看0，就是按十或按百来数。添上0，是把几个十、几个百写成数。
        | Without the zeros you are counting tens or hundreds. Putting them back writes those tens or hundreds as a number.`,
    ),
    faq(
      t`两位数该怎么拆？ | How should I split the number?`,
      '怎么拆, 怎么分, split',
      t`拆成整十数和一位数。两部分都好算，分别乘完再相加。
        | Into whole tens and ones. Both are easy to multiply, and then you add the results.`,
    ),
  ],
  explainBack: {
    ask: t`不用竖式，你是怎么想的？ | How did you think it through without columns?`,
    keyIdeas: [
      keyIdea(
        t`把它看成几个十或几个百，用口诀去乘，有几个一也要乘。
          | I see it as tens or hundreds and use my tables, multiplying any ones too.`,
        '个十, 个百, 口诀, 分成, 拆, 添0, tens, hundreds, tables, split, zero',
        t`大的那个数，你把它看成了什么？ | How did you think of the larger number?`,
      ),
    ],
    weakReason: t`不管什么题，后面添个0就对了。 | Whatever the question, I just stick a 0 on the end.`,
  },
  generators: [
    skill('in-your-head', inHead),
    packsStory(factors, mentalProduct),
    costStory(factors, mentalProduct),
    onlyFor(['tens', 'hundreds'], oneFact),
    onlyFor(['two-digit', 'two-digit-carry'], anotherSplit),
    findError('check-a-friend', inHead),
  ],
};
