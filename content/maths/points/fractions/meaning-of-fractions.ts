import { explainMethod } from '@/content/maths/frames';
import {
  allFor,
  CHILDREN,
  choice,
  count,
  faq,
  FOODS,
  howMany,
  keyIdea,
  lit,
  newType,
  pairWhere,
  PERSON,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Bilingual, MathsPoint, Misconception, StepSketch } from '@/content/maths/kit';
import { giving, solvedBy } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongBaseForChange } from '@/content/maths/misconceptions';
import { fractionLine, properFraction } from './proper-fractions';
import { namingTraps, shapesOf, upsideDownFraction } from './shaded-parts';

const forgetsTheWhole: Misconception = {
  id: 'same-fraction-same-amount',
  name: t`以为分数相同，数量就相同 | Thinks equal fractions mean equal amounts`,
  errorType: 'concept',
  ask: t`半个西瓜和半个苹果一样多吗？ | Is half a melon as much as half an apple?`,
  habit: t`只看分数，不看单位“1”；整体不同，同一个分数表示的数量也不同。 | The whole is overlooked. The same fraction of different wholes gives different amounts.`,
};

const countsTicks: Misconception = {
  id: 'counts-ticks-for-parts',
  name: t`把刻度数当成份数 | Counts the ticks, not the gaps`,
  errorType: 'concept',
  ask: t`一份是一条刻度线，还是两条线之间的一段？ | Is a part a tick, or the gap between ticks?`,
  habit: t`在数线上数了刻度线；平均分成几份，要数间隔。 | Tick marks are counted on the number line. The parts are the gaps between them.`,
};

const rebuildWhole = skill('rebuild-whole', ({ random, level }) => {
  const { top, bottom, text } = random.until(
    () => properFraction(random, level(5, 7, 9), level(3, 4, 6)),
    (drawn) => drawn.top > 1 && drawn.top < 6,
  );
  const [each, food] = [random.int(2, 4), random.pick(FOODS)];
  return {
    prompt: t`图中的${count(top * each, food)}是一盒${food}的${text}。整盒有${howMany(food)}？
      | These ${count(top * each, food)} are ${text} of a box. How many are in the whole box?`,
    figure: { kind: 'things', groups: [{ thing: food.thing, count: top * each }] },
    ...solvedBy([`${top * each} ÷ ${top} × ${bottom}`], food),
    traps: [trap(stopsAfterOneStep, each), trap(wrongBaseForChange, top * each * bottom)],
    steps: [
      {
        ask: t`这盒${food}的1/${bottom}是几${food.measure}？ | How many ${food} are 1/${bottom} of the box?`,
        ...giving(`${top * each} ÷ ${top}`, food),
        nudge: t`${text}里有几个1/${bottom}？ | How many lots of 1/${bottom} are in ${text}?`,
        pointer: lit(t`图中这些只是其中的${top}份。 | The picture shows just ${top} of the parts.`, 'group:0'),
      },
      {
        ask: t`单位“1”是整盒${food}，有多少${food.measure}？ | The whole is the full box. How many does it hold?`,
        sum: `${each} × ${bottom}`,
        nudge: t`整盒被平均分成了几份？ | How many equal parts make the whole box?`,
        pointer: t`每份${each}${food.measure}，份数看分母。 | Each part has ${each}, and the denominator counts the parts.`,
      },
    ],
    solvedFigure: shapesOf({ shape: 'set', parts: bottom, shaded: top, thing: food.thing, each }),
    explanation: t`${top}份是${top * each}${food.measure}，1份就是${each}${food.measure}。整盒有${bottom}份，${each} × ${bottom} = ${each * bottom}。
      | ${top} parts hold ${top * each}, so each holds ${each}. The box has ${bottom} parts: ${each} × ${bottom} = ${each * bottom}.`,
  };
});

const sharingOut = story('sharing-out', ({ random, level }) => {
  const { top, bottom, text } = random.until(
    () => properFraction(random, level(4, 5, 6), 3),
    (drawn) => drawn.top > 1,
  );
  const [each, food] = [random.int(2, 4), random.pick(FOODS)];
  return {
    prompt: t`老师把${count(bottom * each, food)}平均分给${bottom}名同学。其中${top}名同学一共分到这些${food}的几分之几？
      | A teacher shares ${count(bottom * each, food)} equally among ${bottom} pupils. What fraction of them do ${top} of the pupils get altogether?`,
    figure: shapesOf({ shape: 'set', parts: bottom, shaded: 0, thing: food.thing, each }),
    answer: text,
    traps: namingTraps(top, bottom),
    steps: [
      {
        ask: t`这里把什么看作单位“1”？ | What is the whole here?`,
        answer: choice(t`全部的${food} | All the ${food}`, count(1, food), t`每人分到的${food} | A pupil’s share`),
        nudge: t`被平均分的是什么？ | What is being shared equally?`,
        pointer: lit(t`许多东西合在一起，也能看作一个整体。 | Many things together can be a whole too.`, 'shape:0'),
      },
      {
        ask: t`涂出${top}名同学分到的部分。它占几分之几？ | Shade what ${top} pupils get. What fraction is it?`,
        handsOn: true,
        writes: t`${bottom}份中的${top}份：${text} | ${top} of ${bottom} parts: ${text}`,
        nudge: t`分数看的是份数，不管每份有几${food.measure}。 | A fraction counts parts, however many things each holds.`,
        pointer: t`每人分到一份，一共有几份？ | Each pupil gets a part. How many parts are there?`,
      },
    ],
    explanation: t`把全部的${food}看作单位“1”，平均分成${bottom}份，${top}人分到${top}份，是${text}。
      | All the ${food} are the whole, shared into ${bottom} parts. ${top} pupils get ${top} parts, which is ${text}.`,
  };
});

const sameFraction = explainMethod('same-fraction', ({ random, level }) => {
  const [a, b] = twoOf(random, CHILDREN);
  const [parts, less] = [random.int(3, level(4, 5, 6)), random.int(4, 6)];
  const more = less + random.int(2, 4);
  const bar = (label: Bilingual, size: number) => ({
    label,
    segments: [
      { size, label: `${size}` },
      { size: size * (parts - 1), pieces: parts - 1, dashed: true },
    ],
  });
  return {
    scene: t`${a}和${b}都捐出了自己零花钱的1/${parts}，可是${a}捐了${more}元，${b}捐了${less}元。
      | ${a} and ${b} each give 1/${parts} of their pocket money to charity. Yet ${a} gives ${more} yuan and ${b} gives ${less}.`,
    figure: { kind: 'barModel', bars: [bar(a, more), bar(b, less)] },
    right: t`两人的单位“1”不一样多 | Their wholes are different amounts`,
    wrong: [
      trap(forgetsTheWhole, t`有人算错了，应该一样多 | Someone slipped: they must be equal`),
      t`${a}把钱分成的份数更多 | ${a} split the money into more parts`,
    ],
    steps: [
      {
        ask: t`${a}原来有多少元零花钱？ | How many yuan did ${a} start with?`,
        ...giving(`${more} × ${parts}`, 'yuan'),
        nudge: t`捐出的钱是几份中的一份？ | The gift is a single part out of how many?`,
        pointer: lit(t`每一段都是${more}元。 | Every piece is ${more} yuan.`, 'bar:0'),
      },
    ],
    pointer: lit(
      t`再想想${b}原来有多少元，比比两条线段。 | Think how much ${b} started with, and compare the bars.`,
      'bar:1',
    ),
    explanation: t`${a}有${more * parts}元，${b}有${less * parts}元。单位“1”不同，它的1/${parts}也就不同。
      | ${a} had ${more * parts} yuan and ${b} had ${less * parts}. The wholes differ, so 1/${parts} of each differs too.`,
  };
});

const unitStep = (bottom: number): StepSketch => ({
  ask: t`从0到1平均分成了一些小段。每一小段是几分之一？
    | The line from 0 to 1 is cut into equal gaps. What fraction is each gap?`,
  answer: `1/${bottom}`,
  traps: [trap(countsTicks, `1/${bottom + 1}`), trap(countsTicks, `1/${bottom - 1}`)],
  writes: t`分数单位是1/${bottom} | The unit is 1/${bottom}`,
  nudge: t`从0到1这一段，就是单位“1”。 | The stretch from 0 to 1 is the whole.`,
  pointer: lit(t`从0出发，跳几次到1？ | How many hops take you from 0 to 1?`, 'tick:0', `tick:${bottom}`),
});

const readLine = skill('read-line', ({ random, level }) => {
  const { top, bottom, text } = random.until(
    () => properFraction(random, level(6, 9, 12), 4),
    (drawn) => drawn.top > 1,
  );
  return {
    prompt: t`数线上的点表示哪个分数？ | Which fraction does the dot show?`,
    figure: fractionLine(bottom, 1, top),
    answer: text,
    traps: [trap(countsTicks, `${top + 1}/${bottom + 1}`), ...namingTraps(top, bottom)],
    steps: [
      unitStep(bottom),
      {
        ask: t`从0数到这个点，它表示哪个分数？ | Count from 0 to the dot. Which fraction is it?`,
        writes: t`${top}个1/${bottom}是${text} | ${top} lots of 1/${bottom} make ${text}`,
        nudge: t`有几个分数单位，分子就是几。 | The numerator counts the units.`,
        pointer: lit(t`0和这个点之间有几小段？ | How many gaps lie between 0 and the dot?`, 'point:0'),
      },
    ],
    explanation: t`每小段是1/${bottom}，从0到这个点有${top}段，所以是${text}。
      | Each gap is 1/${bottom}, and the dot is ${top} gaps from 0, so it is ${text}.`,
  };
});

const relay = story('relay', ({ random, level }) => {
  const { top, bottom, text } = properFraction(random, level(6, 9, 12), 4);
  return {
    prompt: t`接力赛中，每人跑全程的1/${bottom}。现在已经跑完全程的${text}，还要几个人才能跑完？
      | In a relay, each runner covers 1/${bottom} of the course. So far ${text} of it has been run. How many more runners are needed?`,
    figure: fractionLine(bottom, 1, top, text),
    ...solvedBy([`${bottom} - ${top}`], PERSON),
    traps: [trap(stopsAfterOneStep, top)],
    steps: [
      {
        ask: t`全程是单位“1”，里面有几个1/${bottom}？ | The course is the whole. How many lots of 1/${bottom} does it hold?`,
        answer: bottom,
        writes: `1 = ${bottom}/${bottom}`,
        nudge: t`全程被平均分成了几段？ | Into how many equal legs is the course cut?`,
        pointer: lit(t`数一数从起点到终点的小段。 | Count the gaps from start to finish.`, 'tick:0', `tick:${bottom}`),
      },
      {
        ask: t`${text}再添几个这样的分数单位就是1？也就是还要几人？
          | How many more such units take ${text} to 1? That is the number of runners.`,
        sum: `${bottom} - ${top}`,
        nudge: t`${text}里已经有几个分数单位了？ | How many units are already in ${text}?`,
        pointer: lit(t`看这个点右边的部分。 | Look to the right of the dot.`, 'point:0'),
      },
    ],
    explanation: t`1里有${bottom}个1/${bottom}，${text}里有${top}个，还差${bottom - top}个。
      | 1 holds ${bottom} lots of 1/${bottom} and ${text} holds ${top}, which leaves ${bottom - top}.`,
  };
});

const hopOn = newType('handsOn', 'hop-on', ({ random, level }) => {
  const bottom = random.int(6, level(7, 9, 12));
  const [start, hops] = pairWhere(random, [2, bottom - 3], [2, 5], (a, b) => a + b < bottom);
  const end = `${start + hops}/${bottom}`;
  return {
    prompt: t`小兔从图中的位置向右跳${hops}次，每次跳一小段。它停在哪个分数上？
      | The rabbit makes ${hops} hops to the right, a gap at a time. On which fraction does it stop?`,
    figure: { ...fractionLine(bottom, 1), points: [{ at: start / bottom, thing: 'rabbit' }] },
    answer: end,
    routes: [`${start}/${bottom} + ${hops}/${bottom}`],
    traps: [trap(countsTicks, `${start + hops - 1}/${bottom}`)],
    steps: [
      unitStep(bottom),
      {
        ask: t`把指针拖到小兔停下的地方。 | Drag the pin to where the rabbit stops.`,
        handsOn: true,
        sum: `${start}/${bottom} + ${hops}/${bottom}`,
        nudge: t`每跳一次，就多一个分数单位。 | Each hop adds another unit.`,
        pointer: lit(
          t`从小兔脚下出发，跳到下一条刻度才算一次。 | Start under the rabbit. A hop counts when it reaches the next tick.`,
          'point:0',
        ),
      },
    ],
    explanation: t`小兔原来在${start}个1/${bottom}处，再添${hops}个1/${bottom}，就是${end}。
      | The rabbit starts at ${start} lots of 1/${bottom}. With ${hops} more, it is at ${end}.`,
  };
});

export const meaningOfFractions: MathsPoint = {
  id: 'meaning-of-fractions',
  name: t`分数的意义 | What a fraction means`,
  grade: 5,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['fraction-of-a-set'],
  focuses: ['whole', 'unit'],
  keyTerms: ['分数单位', '单位“1”', '分数的意义', 'fractional unit'],
  misconceptions: [forgetsTheWhole, countsTicks, upsideDownFraction],
  bigIdea: t`把单位“1”平均分成若干份，一份是分数单位，有几份就是几个这样的单位。
    | Cut a whole into equal parts. Each part is a unit, and a fraction counts so many of those units.`,
  commonQuestions: [
    faq(
      t`单位“1”就是1个吗？ | Is the whole always a single thing?`,
      '1个, 一个, 引号, single, whole',
      t`不一定。一盒饼干、一个班的同学，只要看成一个整体，都是单位“1”。
        | No. A box of biscuits or a class of pupils can be the whole, as long as we treat it as one.`,
    ),
    faq(
      t`什么是分数单位？ | What is a fraction’s unit?`,
      '分数单位, unit',
      t`平均分以后，其中的一份就是分数单位。分母是几，它就是几分之一。
        | It is a single one of the equal parts. The denominator tells you its size.`,
    ),
  ],
  explainBack: {
    ask: t`这个分数的分母和分子各表示什么？ | What do the denominator and the numerator tell you here?`,
    keyIdeas: [
      keyIdea(
        t`分母是单位“1”平均分成的份数。 | The denominator is how many equal parts make the whole.`,
        '平均分, 一共, 总份数, equal parts, whole',
        t`整体被怎样分了？ | How was the whole cut up?`,
      ),
      keyIdea(
        t`分子是取了其中的几份。 | The numerator is how many parts are taken.`,
        '取, 其中, 几份, 几个, taken, take, count',
        t`上面的数在数什么？ | What does the top number count?`,
      ),
    ],
    weakReason: t`分母是大的数，分子是小的数。 | The denominator is the big number, and the numerator the small.`,
  },
  generators: [
    ...allFor(['whole'], rebuildWhole, sharingOut, sameFraction),
    ...allFor(['unit'], readLine, relay, hopOn),
  ],
};
