import { findError } from '@/content/maths/frames';
import {
  amount,
  capital,
  CHILDREN,
  choice,
  count,
  drawn,
  faq,
  howMany,
  keyIdea,
  lit,
  newType,
  noun,
  oneOf,
  onlyFor,
  pairWhere,
  skill,
  story,
  t,
  total,
  trap,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, Noun, Recipe, Sketch, Working } from '@/content/maths/kit';
import { choosesWrongOperation, stopsAfterOneStep } from '@/content/maths/misconceptions';

const eachMarkIsOne: Misconception = {
  id: 'each-mark-is-one',
  name: t`把每小格都当成1 | Reads every small space as 1`,
  errorType: 'misread',
  ask: t`照你的数法，数到下一个标着数的刻度，对得上吗？ | Count on your way to the next numbered mark. Does it agree?`,
  habit: t`没有先弄清每小格表示多少，就一格一格地数。 | The small spaces are counted in ones, without finding what each is worth.`,
};

function readDial({ random, level }: Recipe): Sketch {
  const [step, divisions] = [level(100, 200, 100), level(2, 4, 5)];
  const [passed, extra, each] = [random.int(1, 4) * step, random.int(1, divisions - 1), step / divisions];
  const value = passed + extra * each;
  const thing = random.pick(['gift', 'teddy', 'book'] as const);
  return {
    prompt: t`看秤面，${drawn(thing)}重多少克？ | Read the scales. How many grams does the ${drawn(thing).one} weigh?`,
    figure: { kind: 'dial', max: step * 5, step, divisions, value, unit: 'g', thing },
    answer: amount(value, 'g'),
    routes: [`${passed} + ${each} × ${extra}`],
    traps: [trap(eachMarkIsOne, passed + extra)],
    steps: [
      {
        ask: t`秤面上每个小格表示多少克？ | How many grams is each small space worth?`,
        answer: amount(each, 'g'),
        writes: t`每小格：${each}克 | Each small space: ${each} g`,
        nudge: t`相邻两个数之间，被分成了几个小格？ | How many small spaces lie between neighbouring numbers?`,
        pointer: lit(
          t`${divisions}个小格合起来是${step}克。 | ${divisions} small spaces together make ${step} g.`,
          'scale',
        ),
      },
      {
        ask: t`指针指着多少克？ | How many grams does the pointer show?`,
        sum: `${passed} + ${extra * each}`,
        nudge: t`先找指针刚走过的那个数。 | First find the number that the pointer has just passed.`,
        pointer: lit(
          t`从${passed}起，每过一小格就加${each}。 | Start at ${passed}, and add ${each} for each small space.`,
          'pointer',
        ),
      },
    ],
    explanation: t`每小格是${each}克。指针过了${passed}又走了${extra}小格，是${value}克。 | Each small space is ${each} g. The pointer is ${extra} space(s) past ${passed}, at ${value} g.`,
  };
}

const onBalance = story('on-balance', ({ random, level }) => {
  const fruit = drawn(random.pick(['apple', 'pear', 'peach', 'orange'] as const));
  const weights = [random.pick([100, 200]), ...random.sample([50, 20, 10, 5], level(1, 2, 3)).sort((a, b) => b - a)];
  const child = random.pick(CHILDREN);
  return {
    prompt: t`科学课上，${child}用天平称${count(1, fruit)}。它重多少克？ | In science, ${child} weighs a(n) ${fruit.one} on a balance. How many grams is it?`,
    figure: {
      kind: 'balance',
      left: [{ thing: fruit.thing, count: 1 }],
      right: weights.map((weight) => `${weight} g`),
    },
    answer: amount(total(weights), 'g'),
    traps: [
      trap(stopsAfterOneStep, total(weights.slice(0, -1)), t`每个砝码都算上了吗？ | Have you counted every weight?`),
    ],
    steps: [
      {
        ask: t`看看天平，哪边重？ | Look at the balance. Which side is heavier?`,
        answer: oneOf(
          [t`左边 | The left`, t`两边一样重 | They weigh the same`, t`右边 | The right`],
          t`两边一样重 | They weigh the same`,
        ),
        nudge: t`天平像跷跷板，重的那头会沉下去。 | A balance is like a seesaw: the heavier side sinks.`,
        pointer: lit(t`比比两个盘子的高低。 | Compare the heights of the pans.`, 'left', 'right'),
      },
      {
        ask: t`那么${fruit}重多少克？ | So how many grams is the ${fruit.one}?`,
        sum: weights.join(' + '),
        nudge: t`砝码一共有多重？ | How heavy are the weights altogether?`,
        pointer: lit(t`从最重的砝码加起，别漏掉。 | Add them up from the heaviest, and leave none out.`, 'right'),
      },
    ],
    explanation: t`天平平衡，${fruit}就和砝码一样重：${weights.join(' + ')} = ${total(weights)}（克）。 | The balance is level, so the ${fruit.one} matches the weights: ${weights.join(' + ')} = ${total(weights)} g.`,
  };
});

function byDifference(
  alone: number,
  sought: number,
  unit: 'g' | 'kg',
  [holder, held]: [Bilingual, Bilingual],
): Working {
  const both = alone + sought;
  return {
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: alone, label: `${alone} ${unit}` },
            { size: sought, label: '?', tint: 'green' },
          ],
          total: `${both} ${unit}`,
        },
      ],
    },
    answer: amount(sought, unit),
    traps: [trap(choosesWrongOperation, both + alone)],
    steps: [
      {
        ask: t`称出的${count(both, unit)}，是谁的质量？ | What is it that weighs ${count(both, unit)}?`,
        answer: choice(
          t`${holder}和${held}合起来 | ${capital(holder)} and ${held} together`,
          t`只有${held} | Only ${held}`,
          t`只有${holder} | Only ${holder}`,
        ),
        nudge: t`那一次，秤上都有什么？ | What was on the scales that time?`,
        pointer: lit(t`看看大括号括住了哪些部分。 | See which parts the brace takes in.`, 'total:0'),
      },
      {
        ask: t`${held}重${howMany(unit)}？ | ${howMany(unit)} does ${held} weigh?`,
        sum: `${both} - ${alone}`,
        nudge: t`两次称的结果为什么不一样？ | Why are the two readings different?`,
        pointer: lit(t`从总质量里去掉${holder}的那部分。 | Take the part for ${holder} from the total.`, 'segment:0,0'),
      },
    ],
    explanation: t`两次相差的就是${held}的质量：${both} - ${alone} = ${sought}，是${count(sought, unit)}。 | The difference between the readings is ${held}: ${both} - ${alone} = ${count(sought, unit)}.`,
  };
}

const emptyAndFull = skill('empty-and-full', ({ random, level }) => {
  const [bowl, rice] = pairWhere(
    random,
    [10, level(14, 19, 29)],
    [level(20, 20, 31), level(25, 39, 58)],
    (a, b) => a !== b,
  );
  return {
    ...byDifference(bowl * 10, rice * 10, 'g', [t`碗 | the bowl`, t`大米 | the rice`]),
    prompt: t`空碗重${bowl * 10}克，装上大米后重${(bowl + rice) * 10}克。大米重多少克？ | An empty bowl weighs ${bowl * 10} g. With rice in it, it weighs ${(bowl + rice) * 10} g. How heavy is the rice?`,
  };
});

const wrigglyPet = story('wriggly-pet', ({ random }) => {
  const child = random.pick(CHILDREN);
  const pet = random.pick([t`小猫 | the cat`, t`小狗 | the puppy`]);
  const [alone, sought] = [random.int(24, 35), random.int(3, 7)];
  return {
    ...byDifference(alone, sought, 'kg', [child, pet]),
    prompt: t`${pet}不肯站上秤。${child}抱着它称是${alone + sought}千克，自己称是${alone}千克。${pet}重多少千克？
      | ${pet} won't stay on the scales. ${child} weighs ${alone + sought} kg holding it, and ${alone} kg alone. How heavy is ${pet}?`,
  };
});

const tooLight = newType('handsOn', 'too-light', ({ random }) => {
  const [light, each] = random.pick<[Noun, number]>([
    [noun('颗', '纽扣', 'button'), 2],
    [noun('个', '乒乓球', 'ping-pong ball'), 3],
    [noun('颗', '玻璃珠', 'marble'), 5],
    [noun('枚', '硬币', 'coin'), 6],
  ]);
  return {
    prompt: t`${count(1, light)}太轻，秤的指针几乎不动。${count(10, light)}一起称，结果如图。每${light.measure}大约重几克？
      | A single ${light.one} hardly moves the pointer. The scales show 10 of them together. About how many grams is each?`,
    figure: { kind: 'dial', max: 100, step: 20, divisions: 2, value: each * 10, unit: 'g', heap: true },
    answer: amount(each, 'g'),
    routes: [`${each * 10} ÷ 10`],
    traps: [trap(stopsAfterOneStep, each * 10)],
    steps: [
      {
        ask: t`${count(10, light)}一共重多少克？ | How many grams do the 10 weigh together?`,
        answer: amount(each * 10, 'g'),
        writes: t`${count(10, light)}：${each * 10}克 | ${count(10, light)}: ${each * 10} g`,
        nudge: t`先弄清每个小格表示多少。 | First find what each small space is worth.`,
        pointer: lit(t`从0起，十克十克地数到指针。 | Count in tens from 0 to the pointer.`, 'pointer'),
      },
      {
        ask: t`每${light.measure}大约重几克？ | About how many grams is each?`,
        writes: t`10个${each}克是${each * 10}克 | 10 lots of ${each} g make ${each * 10} g`,
        nudge: t`它们差不多一样重，可以平均分。 | They all weigh much the same, so share the mass equally.`,
        pointer: t`10个几是${each * 10}？ | 10 lots of what make ${each * 10}?`,
      },
    ],
    explanation: t`太轻的东西可以多称一些再平均分。${count(10, light)}重${each * 10}克，每${light.measure}约${each}克。
      | Weigh many light things at once, then share. The 10 weigh ${each * 10} g, so each is about ${each} g.`,
  };
});

export const weighing: MathsPoint = {
  id: 'weighing',
  name: t`称重 | Weighing`,
  grade: 3,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'reasoning', 'application'],
  prerequisites: ['mass-units'],
  focuses: ['reading-scales', 'indirect'],
  keyTerms: ['砝码', '盘秤', '连筐', '净重'],
  bigIdea: t`秤告诉我们的，是它上面所有东西的总质量。读懂它，就能推出想知道的那部分。 | Scales tell the mass of everything on them. Read that, and you can work out the part that you want.`,
  commonQuestions: [
    faq(
      t`g和kg是什么意思？ | What do g and kg mean?`,
      'kg, 字母, letters',
      t`g表示克，kg表示千克。读数以前，先看清单位。 | They stand for grams and kilograms. Check the unit before you read the number.`,
    ),
    faq(
      t`砝码是什么？ | What are the weights for?`,
      '砝码, weights',
      t`砝码是标好了质量的小铁块，用来和要称的东西比轻重。 | Their masses are known, so we can match them against whatever we are weighing.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么知道它有多重的？ | How did you find out how heavy it is?`,
    keyIdeas: [
      keyIdea(
        t`各部分的质量合起来，就是秤上的总质量。 | The masses of the parts add up to the total on the scales.`,
        '合起来, 加, 减, 一共, 总, 小格, 砝码, add, total, subtract, take, space, weights',
        t`你用到了哪几个质量？它们有什么关系？ | Which masses did you use, and how are they linked?`,
      ),
    ],
    weakReason: t`看到的最大的数就是它的质量。 | The biggest number that I can see is its mass.`,
  },
  misconceptions: [eachMarkIsOne],
  generators: [
    ...[skill('read-dial', readDial), onBalance, findError('check-a-friend', readDial)].map((generator) =>
      onlyFor(['reading-scales'], generator),
    ),
    ...[emptyAndFull, wrigglyPet, tooLight].map((generator) => onlyFor(['indirect'], generator)),
  ],
};
