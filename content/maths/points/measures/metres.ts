import { oblong, plane, pts, shape, span, stroke } from '@/content/maths/geometry';
import {
  amount,
  capital,
  CHILDREN,
  choice,
  count,
  faq,
  intWhere,
  keyIdea,
  lit,
  oneOf,
  onlyFor,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Random, StepSketch, Working } from '@/content/maths/kit';
import { rateStep } from '@/content/maths/methods';
import { ignoresUnits, stopsAfterOneStep, wrongUnitRate } from '@/content/maths/misconceptions';
import type { ExplainBack } from '@/shared/item';
import type { UnitId } from '@/shared/units';
import { laidUnits } from './laid-units';
import { guessesUnit, sensibleUnit } from './sensible-units';
import type { Measured } from './sensible-units';

const estimatesWithoutBenchmark: Misconception = {
  id: 'estimates-without-benchmark',
  name: t`估计时不用标准去比 | Guesses without a known length`,
  errorType: 'method',
  ask: t`把知道长度的那一段搬过去，能摆下几次？ | Move the length you know along it. How many times does it fit?`,
  habit: t`凭感觉猜长度；要用已知的长度一段一段去比。 | The length is guessed. It should be stepped out with a length that is known.`,
};

const HUNDRED_CENTIMETRES: StepSketch = {
  ...rateStep('m', 'cm'),
  pointer: t`米尺上每10厘米是一段，有这样的10段。 | A metre stick has 10 parts, each of 10 cm.`,
};

const BY_A_KNOWN_LENGTH: ExplainBack = {
  ask: t`你是怎么估计的？ | How did you estimate it?`,
  keyIdeas: [
    keyIdea(
      t`我用知道的长度去比，看大约有几个那么长。 | I compared it with a length I know, to see how many times that fits.`,
      '比, 几个, 几段, compare, times, fit',
      t`你拿什么当尺子？ | What did you use as your ruler?`,
    ),
  ],
  weakReason: t`我选了中间的那个数。 | I picked the middle number.`,
};

const makeAMetre = skill('make-a-metre', ({ random, level }) => {
  const length = intWhere(random, 2, 8, (tens) => tens !== 5) * 10 + level(0, 5, random.int(1, 9));
  return {
    prompt: t`${length}厘米再添多少厘米，就是1米？ | How many centimetres must you add to ${length} cm to make 1 m?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: length, label: count(length, 'cm') },
            { size: 100 - length, label: '?', dashed: true },
          ],
          total: count(1, 'm'),
        },
      ],
    },
    answer: amount(100 - length, 'cm'),
    traps: [trap(ignoresUnits, length - 1)],
    steps: [
      HUNDRED_CENTIMETRES,
      {
        ask: t`已经有${length}厘米，还差多少厘米？ | You have ${length} cm. How much is missing?`,
        sum: `100 - ${length}`,
        nudge: t`两段合起来，才是整条。 | The two parts together make the whole bar.`,
        pointer: lit(t`从${length}往上数到100。 | Count up from ${length} to 100.`, 'segment:0,1'),
      },
    ],
    explanation: t`1米是100厘米，100 - ${length} = ${100 - length}，还要添${100 - length}厘米。 | 1 m is 100 cm, and 100 - ${length} = ${100 - length}, so add ${100 - length} cm.`,
  };
});

const metreStick = story('metre-stick', ({ random, focus }) => {
  const child = random.pick(CHILDREN);
  const name = random.pick([t`黑板 | blackboard`, t`地毯 | carpet`, t`花坛 | flower bed`]);
  const [whole, extra] = [random.int(2, 4), focus === 'unit' ? 0 : random.int(3, 8) * 10];
  const length = whole * 4 + extra / 25;
  const right = extra ? t`${whole}米${extra}厘米 | ${whole} m ${extra} cm` : count(whole, 'm');
  return {
    prompt: t`${child}用米尺量${name}，每个绿条是一把米尺。${name}有多长？ | ${child} measures a ${name}. Each green bar is a metre stick. How long is the ${name}?`,
    figure: plane(
      shape(oblong(length, 1.6, [0, 1.2]), { tint: 'grey', label: capital(name) }),
      laidUnits(whole, whole * 4, 0, 'sticks', 'green'),
      extra > 0 && span([whole * 4, 0], [length, 0], count(extra, 'cm')),
    ),
    answer: choice(
      right,
      trap(ignoresUnits, count(whole + extra, 'cm'), t`一把米尺，只有1厘米长吗？ | Is a metre stick only 1 cm long?`),
      trap(wrongUnitRate, count(whole * 10 + extra, 'cm')),
      extra > 0 &&
        trap(
          ignoresUnits,
          count(whole + extra, 'm'),
          t`最后那一小段，用的是什么单位？ | What unit is the last short piece measured in?`,
        ),
    ),
    steps: [
      {
        ask: t`米尺完整地摆了几次？ | How many whole metre sticks fit?`,
        answer: whole,
        writes: t`摆了${whole}次 | ${whole} whole sticks`,
        nudge: t`每次都要接着上一次的末端摆。 | Each stick starts where the last ended.`,
        pointer: lit(t`点着绿条数一数。 | Touch and count the green bars.`, 'sticks'),
      },
      {
        ask: t`${name}的长度该怎么说？ | So what is its length?`,
        nudge: t`一把米尺有多长？ | How long is a metre stick?`,
        pointer: t`数和单位都要看清楚。 | Check the unit as well as the number.`,
      },
    ],
    explanation: sentences(
      t`一把米尺长1米，摆${whole}次是${whole}米。 | A metre stick is 1 m, so ${whole} of them make ${whole} m.`,
      extra > 0 && t`再添上${extra}厘米，是${right}。 | With the extra ${extra} cm, that is ${right}.`,
    ),
  };
});

const taller = story('taller', ({ random, level }) => {
  const child = random.pick(CHILDREN);
  const [over, under] = [random.int(18, 32), level(10, 5, random.int(2, 9))];
  return {
    prompt: t`${child}身高1米${over}厘米，弟弟身高${100 - under}厘米。${child}比弟弟高多少厘米？ | ${child} is 1 m ${over} cm tall. ${child.his} little brother is ${100 - under} cm tall. How many centimetres taller is ${child}?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          label: t`${child} | ${child}`,
          segments: [
            { size: 100, label: count(1, 'm') },
            { size: over, label: count(over, 'cm'), tint: 'green' },
          ],
        },
        { label: t`弟弟 | Brother`, segments: [{ size: 100 - under, label: count(100 - under, 'cm') }] },
      ],
    },
    answer: amount(over + under, 'cm'),
    routes: [`100 + ${over} - ${100 - under}`],
    traps: [trap(ignoresUnits, 100 - under - over), trap(stopsAfterOneStep, under)],
    steps: [
      HUNDRED_CENTIMETRES,
      {
        ask: t`弟弟再长几厘米就到1米？ | How far short of 1 m is the brother?`,
        answer: amount(under, 'cm'),
        sum: `100 - ${100 - under}`,
        nudge: t`把1米换成厘米来想。 | Think of the metre in centimetres.`,
        pointer: lit(t`从${100 - under}数到100。 | Count from ${100 - under} to 100.`, 'bar:1'),
      },
      {
        ask: t`两人一共相差多少厘米？ | How far apart are their heights?`,
        sum: `${under} + ${over}`,
        nudge: t`一个不到1米，一个超过1米。 | One is under a metre, and the other is over.`,
        pointer: lit(t`弟弟长到1米后，还差这一段。 | After reaching 1 m, he still has this part to go.`, 'segment:0,1'),
      },
    ],
    explanation: t`弟弟比1米矮${under}厘米，${child}比1米高${over}厘米，相差${over + under}厘米。 | The brother is ${under} cm under a metre and ${child} is ${over} cm over, so they differ by ${over + under} cm.`,
  };
});

function estimate(random: Random, known: number, times: number, unit: UnitId): Working {
  const guesses = random.chance() ? [1, times, times * 2] : [times, times * 2, times * 3];
  const about = (fits: number) => t`约${count(known * fits, unit)} | About ${count(known * fits, unit)}`;
  return {
    answer: oneOf(guesses.map(about), about(times)),
    traps: guesses.map((fits) => trap(estimatesWithoutBenchmark, about(fits))),
    steps: [
      {
        ask: t`用紫色的这一段去比，大约能摆几次？ | About how many times does the purple length fit?`,
        answer: oneOf(guesses, times),
        writes: t`大约${times}个${count(known, unit)} | About ${times} lots of ${count(known, unit)}`,
        nudge: t`用手指卡住这一段，再一段一段地挪。 | Hold that length between your fingers, and move it along.`,
        pointer: lit(t`从一头比到另一头，不留空。 | Go from end to end, with no gaps.`, 'known'),
      },
      {
        ask: t`合起来大约是多少？ | About how much is that in all?`,
        nudge: t`每摆一次，是多长？ | How long is each piece?`,
        pointer: lit(
          t`每段${count(known, unit)}，一段一段加起来。 | Add ${count(known, unit)} for each piece.`,
          'shape',
        ),
      },
    ],
    explanation: t`它大约有${times}个${count(known, unit)}，所以大约是${count(known * times, unit)}。 | ${count(known, unit)} fits about ${times} times, so it is about ${count(known * times, unit)}.`,
    explainBack: BY_A_KNOWN_LENGTH,
  };
}

const estimateStrip = skill('estimate-strip', ({ random, level }) => {
  const [known, times] = [random.pick(level([10], [5, 10], [2, 5])), random.int(3, 5)];
  return {
    ...estimate(random, known, times, 'cm'),
    prompt: t`紫纸条长${known}厘米。估一估，蓝纸条有多长？ | The purple strip is ${known} cm long. About how long is the blue strip?`,
    figure: plane(
      shape(oblong(3, 0.8, [0, 1.6]), { name: 'known', tint: 'purple', sides: ['', '', count(known, 'cm')] }),
      shape(oblong(3 * times + 0.2, 0.8)),
    ),
  };
});

const estimateTree = story('estimate-tree', ({ random, level }) => {
  const [known, times, child] = [level(1, 1, 2), random.int(3, 5), random.pick(CHILDREN)];
  return {
    ...estimate(random, known, times, 'm'),
    prompt: t`${child}在松树旁立了一根${known}米高的标杆。松树大约有多高？ | ${child} stands a pole, ${known} m tall, beside a pine tree. About how tall is the tree?`,
    figure: plane(
      shape(oblong(0.3, 0.6, [1.85, 0]), { tint: 'orange' }),
      shape(pts`1,0.6 3,0.6 2.3,${times / 2} 2.7,${times / 2} 2,${times} 1.3,${times / 2} 1.7,${times / 2}`, {
        tint: 'green',
      }),
      stroke([-1, 0], [4, 0]),
      stroke([0.3, 0], [0.3, 1], { name: 'known', tint: 'purple', label: count(known, 'm') }),
    ),
  };
});

const LENGTHS: Measured[] = [
  [t`教室门的高度 | the height of a door`, 2, 'm'],
  [t`旗杆的高度 | the height of a flagpole`, 12, 'm'],
  [t`教室的长度 | the length of a classroom`, 9, 'm'],
  [t`铅笔的长度 | the length of a pencil`, 18, 'cm'],
  [t`课桌的高度 | the height of a desk`, 70, 'cm'],
  [t`牙刷的长度 | the length of a toothbrush`, 16, 'cm'],
];

export const metres: MathsPoint = {
  id: 'metres',
  name: t`认识米 | Metres`,
  grade: 2,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['centimetres'],
  focuses: ['unit', 'measuring', 'estimating'],
  keyTerms: ['米尺', '米或厘米', '1米=', 'metre stick'],
  bigIdea: t`量比较长的物体用米作单位。100个1厘米接起来，就是1米。 | Longer things are measured in metres. A hundred centimetres, end to end, make a metre.`,
  commonQuestions: [
    faq(
      t`1米有多长？ | How long is a metre?`,
      '多长, how long',
      t`张开双臂，从一只手到另一只手，比1米稍长一点。 | Stretch out your arms. From hand to hand is a little over a metre.`,
    ),
    faq(
      t`什么时候用米，什么时候用厘米？ | When do I use metres, and when centimetres?`,
      '什么时候, 单位, when, which unit',
      t`教室、大树这样长的用米；铅笔、橡皮这样短的用厘米。 | Use metres for long things, such as a room, and centimetres for short things, such as a pencil.`,
    ),
  ],
  explainBack: {
    ask: t`米和厘米，你是怎么想的？ | How did you think about metres and centimetres?`,
    keyIdeas: [
      keyIdea(
        t`米和厘米是不同的单位，1米是100厘米。 | They are different units: 1 metre is 100 centimetres.`,
        '100, 一百, 单位, 1米, hundred, unit, metre',
        t`一把米尺里有多少厘米？ | How many centimetres are on a metre stick?`,
      ),
    ],
    weakReason: t`只看数就行，不用管单位。 | Only the numbers matter, not the units.`,
  },
  misconceptions: [estimatesWithoutBenchmark, guessesUnit],
  generators: [
    onlyFor(['unit', 'measuring'], makeAMetre),
    onlyFor(['unit', 'measuring'], metreStick),
    onlyFor(['measuring'], taller),
    onlyFor(['estimating'], estimateStrip),
    onlyFor(['estimating'], estimateTree),
    sensibleUnit(['cm', 'm'], () => LENGTHS),
  ],
};
