import { severalMethods } from '@/content/maths/frames';
import {
  amount,
  drawn,
  faq,
  FOODS,
  howMany,
  keyIdea,
  lit,
  PERSON,
  range,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Noun, Recipe, Working } from '@/content/maths/kit';
import { calculate, onBoard, plusOrMinus, SAID, type PlusOrMinus } from '@/content/maths/methods';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { plates } from './equal-groups';

interface Trayful {
  each: number;
  full: number;
  spare: number;
}

function trayful({ random, level }: Recipe): Trayful {
  const each = random.int(3, level(4, 5, 5));
  return { each, full: random.int(2, level(3, 4, 4)), spare: random.int(1, each - 1) };
}

function fullOnesFirst({ each, full, spare }: Trayful, counted: Noun): Working {
  const all = each * full + spare;
  return {
    answer: amount(all, counted),
    routes: [`${each} × ${full} + ${spare}`, `${each} × ${full + 1} - ${each - spare}`],
    traps: [
      trap(
        stopsAfterOneStep,
        each * full,
        t`不满一份的那些，算进去了吗？ | Have you counted those that do not fill a group?`,
      ),
    ],
    steps: [
      {
        ask: t`同样多的有几份？ | How many groups are the same size?`,
        answer: full,
        writes: t`${full}个${each}，还多${spare} | ${full} lots of ${each}, and ${spare} more`,
        nudge: t`有一份和别的不一样。 | There is a group unlike the rest.`,
        pointer: lit(t`只数和它一样多的，连它一起数。 | Count this group and those that match it.`, 'group:0'),
      },
      {
        ask: t`这几份一共是多少？ | How many are in those groups?`,
        lights: range(full).map((group) => `group:${group}`),
        answer: each * full,
        sum: `${each} × ${full}`,
        nudge: t`同样多的几份，可以用乘法。 | Equal groups can be multiplied.`,
        pointer: t`${each}个${each}个地数亮起来的。 | Count the lit groups in ${each}s.`,
      },
      {
        ask: t`全部合起来是多少？ | How many are there altogether?`,
        sum: `${each} × ${full} + ${spare}`,
        nudge: t`还有哪些没算？ | Which are not counted yet?`,
        pointer: lit(t`从${each * full}接着数这几个。 | Count these on from ${each * full}.`, 'leftOver'),
      },
    ],
    explanation: t`先算同样多的，${each} × ${full} = ${each * full}；再加上多出的${spare}，一共是${all}。
      | First the equal groups: ${each} × ${full} = ${each * full}. Adding the other ${spare} gives ${all}.`,
  };
}

const fromPicture = skill('from-picture', (recipe) => {
  const [tray, food] = [trayful(recipe), recipe.random.pick(FOODS)];
  return {
    ...fullOnesFirst(tray, food),
    prompt: t`盘里盘外，一共有${howMany(food)}？ | ${howMany(food)} are there, on and off the plates?`,
    figure: plates([tray.each, tray.full], food, tray.spare),
  };
});

const twoSigns = skill('two-signs', (recipe) => {
  const { each, full, spare } = trayful(recipe);
  const sign = recipe.random.pick<PlusOrMinus>(['+', '-']);
  const [first, product] = [`${each} × ${full + 1}`, each * (full + 1)];
  const [second, result] = [`${product} ${sign} ${spare}`, plusOrMinus(product, sign, spare)];
  return calculate({
    figure: onBoard(`{first:${first}} ${sign} ${spare} = □`),
    answer: result,
    routes: [`${first} ${sign} ${spare}`],
    traps: [trap(stopsAfterOneStep, product)],
    steps: [
      {
        ask: t`该先算的那一步，得多少？ | Do the step that comes first. What does it give?`,
        answer: product,
        sum: first,
        nudge: t`先求同样多的几份。 | Find the equal groups first.`,
        pointer: lit(t`这一步可以用口诀。 | Your tables will do this step.`, 'first'),
      },
      {
        ask: t`接着算，最后得多少？ | Carry on. What is the final result?`,
        sum: second,
        nudge: t`看清符号，是添上，还是去掉？ | Check the sign. Are we adding, or taking away?`,
        pointer: t`用${product}${SAID[sign]}${spare}。 | Work out ${product} ${SAID[sign]} ${spare}.`,
      },
    ],
    explanation: t`先算乘法，${first} = ${product}；再算${second} = ${result}。
      | Multiply first: ${first} = ${product}. Then ${second} = ${result}.`,
  });
});

const boats = story('boats', (recipe) => {
  const tray = trayful(recipe);
  const { each, full, spare } = tray;
  return {
    ...fullOnesFirst(tray, PERSON),
    prompt: t`大家去划船。每条船坐${each}人，坐满了${full}条，岸上还有${spare}人。一共有多少人？
      | ${full} boats have ${each} people in each, and ${spare} more {is/are} on the bank. How many people are there?`,
    figure: plates([each, full], drawn('child'), spare),
  };
});

const pretendFull = severalMethods('pretend-it-is-full', (recipe) => {
  const [{ each, full, spare }, food] = [trayful(recipe), recipe.random.pick(FOODS)];
  const [short, filled] = [each - spare, `${each} × ${full + 1}`];
  return {
    scene: t`把盘外的${food}也看成一盘。 | Think of the loose ${food} as another plateful.`,
    subject: `${each} × ${full} + ${spare}`,
    figure: plates([each, full], food, spare),
    right: `${filled} - ${short}`,
    wrong: [
      trap(
        stopsAfterOneStep,
        filled,
        t`盘外的那些，真的够装满一盘吗？ | Are there really enough loose ones to fill a plate?`,
      ),
      `${filled} + ${short}`,
      `${each} × ${full} - ${short}`,
    ],
    steps: [
      {
        ask: t`盘外的再添几${food.measure}，就满一盘？ | How many more would make the loose pile a full plate?`,
        answer: short,
        sum: `${each} - ${spare}`,
        nudge: t`满满一盘有几${food.measure}？ | How many are on a full plate?`,
        pointer: lit(t`把这两份比一比。 | Compare these groups.`, 'group:0', 'leftOver'),
      },
    ],
    pointer: t`假装添上的那些，其实有没有？ | Are the pretend extras really there?`,
    explanation: t`看成${full + 1}个${each}，就多算了${short}，要减去：${filled} - ${short} = ${each * full + spare}。
      | Counting ${full + 1} full plates counts ${short} too many, so take that off: ${filled} - ${short} = ${each * full + spare}.`,
  };
});

export const multiplyThenAdd: MathsPoint = {
  id: 'multiply-then-add',
  name: t`乘加、乘减 | Multiply, then add or subtract`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'geometricIntuition'],
  prerequisites: ['tables-2-to-4'],
  keyTerms: ['乘加', '乘减', 'multiply then add'],
  bigIdea: t`同样多的几份先用乘法算，再把多的加上，或者把少的减去。
    | Multiply the equal groups first. Then add what is over, or take off what is missing.`,
  commonQuestions: [
    faq(
      t`为什么先算乘法？ | Why do I multiply first?`,
      '先算乘, 先乘, multiply first',
      t`乘法算的是同样多的那几份。先知道它们一共多少，才好再添或再减。
        | The multiplication counts the equal groups. You need that total before you can add to it or take from it.`,
    ),
    faq(
      t`该用乘加，还是乘减？ | Should I add or subtract afterwards?`,
      '乘加, 乘减, add or subtract',
      t`都可以。只算满的，就加上零头；都看成满的，就减去多算的。
        | Either works. Count the full groups and add the rest, or treat all as full and take off the extra.`,
    ),
  ],
  explainBack: {
    ask: t`你先算了什么，再算了什么？ | What did you work out first, and what next?`,
    keyIdeas: [
      keyIdea(
        t`先用乘法算同样多的几份，再加上多的或减去少的。 | I multiply the equal groups first, then add or take off the rest.`,
        '先用乘, 先算乘, 先乘, 再加, 再减, 同样多, multiply, times, equal groups, then add',
        t`哪一部分能用口诀算？ | Which part can your tables do?`,
      ),
    ],
    weakReason: t`把看到的数全加起来。 | I add up every number I see.`,
  },
  generators: [fromPicture, twoSigns, boats, pretendFull],
};
