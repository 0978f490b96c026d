import { oblong, plane, shape } from '@/content/maths/geometry';
import {
  amount,
  capital,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  oneOf,
  onlyFor,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception } from '@/content/maths/kit';
import { choosesWrongOperation, ignoresUnits, stopsAfterOneStep } from '@/content/maths/misconceptions';
import { biggerCountIsLonger, countsDiffer, laidUnits, measuredTwice } from './laid-units';

const unsuitableBodyRuler: Misconception = {
  id: 'unsuitable-body-ruler',
  name: t`身体尺选得不合适 | Picks an awkward body ruler`,
  errorType: 'concept',
  ask: t`照你选的比画一下，量起来方便吗？ | Act it out with your choice. Is it easy to measure that way?`,
  habit: t`不看物体的长短和位置就选身体尺；短的用拃，地上长的用步。 | The ruler is chosen without picturing the job. Spans suit short things, and paces suit the ground.`,
};

const SPAN = t`拃 | Hand spans`;
const PACE = t`步 | Paces`;
const ARMS = t`庹 | Arm spans`;
const FOOT = t`脚长 | Foot lengths`;

const bodyTable = (hand: number, pace: number): Figure => ({
  kind: 'table',
  rows: [
    [t`身体尺 | Body ruler`, t`大约（厘米） | About (cm)`],
    [t`一拃 | Hand span`, hand],
    [t`脚长 | Foot`, 20],
    [t`一步 | Pace`, pace],
    [t`一庹 | Arm span`, 120],
  ],
});
const JOBS = [
  { job: t`课桌的长 | the length of a desk`, isLong: false, best: SPAN, poor: [PACE, ARMS] },
  { job: t`书包的宽 | the width of a schoolbag`, isLong: false, best: SPAN, poor: [PACE, ARMS] },
  { job: t`枕头的长 | the length of a pillow`, isLong: false, best: SPAN, poor: [PACE, ARMS] },
  { job: t`操场的长 | the length of the playground`, isLong: true, best: PACE, poor: [SPAN, FOOT] },
  { job: t`校门到教室的路 | the path from the gate to your classroom`, isLong: true, best: PACE, poor: [SPAN, ARMS] },
  { job: t`墙上黑板的长 | the length of the board on the wall`, isLong: true, best: ARMS, poor: [SPAN, FOOT] },
  { job: t`古树一圈的长 | the distance round a huge old tree`, isLong: true, best: ARMS, poor: [SPAN, FOOT] },
  { job: t`一块小地砖的长 | the length of a small floor tile`, isLong: false, best: FOOT, poor: [PACE, ARMS] },
];

const whichRuler = skill('which-ruler', ({ random }) => {
  const { job, isLong, best, poor } = random.pick(JOBS);
  return {
    prompt: t`量${job}，用哪种身体尺最方便？ | Which body ruler is handiest for ${job}?`,
    figure: bodyTable(random.int(13, 15), random.pick([40, 45, 50])),
    answer: choice(best, ...poor.map((other) => trap(unsuitableBodyRuler, other))),
    steps: [
      {
        ask: t`${job}，和你的身高比怎么样？ | How does ${job} compare with your height?`,
        answer: whether(isLong, t`长得多 | Much longer`, t`要短一些 | Shorter`),
        nudge: t`闭上眼睛，想一想它的样子。 | Close your eyes and picture it.`,
        pointer: t`想象你躺在它旁边。 | Imagine lying down beside it.`,
      },
      {
        ask: t`用哪种身体尺量，又快又顺手？ | Which body ruler is quick and easy for it?`,
        nudge: t`尺太短，要量很多次；尺太长，又量不出来。 | Too short a ruler takes ages. Too long a ruler does not fit.`,
        pointer: t`看看表里每种有多长，再比画一下。 | See how long each is in the table, then act it out.`,
      },
    ],
    explanation: isLong
      ? t`${job}比较长，用${best}量，次数少，也顺手。 | ${job} is long. ${best} cover it quickly and easily.`
      : t`${job}比较短，用${best}量正合适。 | ${job} is short. ${best} fit it well.`,
  };
});

const countStrips = skill('count-strips', ({ random, level }) => {
  const [few, each] = [random.int(2, level(3, 4, 5)), level(2, 2, random.int(2, 3))];
  return {
    prompt: t`用绿纸条量，木板有${few}张那么长。全用紫纸条量，要几张？ | The plank is ${few} green strips long. How many purple strips long is it?`,
    figure: plane(
      laidUnits(few, 12, 0, 'green', 'green'),
      shape(oblong(12, 1.5, [0, 1.1]), { tint: 'grey', label: t`木板 | Plank` }),
      laidUnits(each, 12 / few, -1.1, 'purple', 'purple'),
    ),
    answer: few * each,
    traps: [trap(biggerCountIsLonger, few)],
    steps: [
      {
        ask: t`几张紫纸条和一张绿纸条一样长？ | How many purple strips match a green strip?`,
        answer: each,
        writes: t`1张绿的换${each}张紫的 | ${each} purple for each green`,
        nudge: t`看看哪里上下对齐了。 | See where the ends line up.`,
        pointer: lit(t`数数亮起来的纸条。 | Count the lit strips.`, 'purple'),
      },
      {
        ask: t`把绿纸条全换掉，要几张紫纸条？ | Swap every green strip. How many purple strips is that?`,
        sum: range(few)
          .map(() => each)
          .join(' + '),
        nudge: t`纸条短了，张数会变多还是变少？ | With shorter strips, do you need more or fewer?`,
        pointer: lit(t`每指一张绿纸条，就多数${each}张。 | Count ${each} more for each green strip.`, 'green'),
      },
    ],
    solvedFigure: measuredTwice('', few, few * each),
    explanation: t`每张绿纸条换${each}张紫纸条，一共${few * each}张。纸条越短，用的张数越多。 | Each green strip takes ${each} purple strips, so there are ${few * each}. Shorter strips give a bigger count.`,
  };
});

const whosePace = story('whose-pace', ({ random }) => {
  const [first, second] = twoOf(random, CHILDREN);
  const [a, b] = pairWhere(random, [12, 19], [12, 19], (x, y) => Math.abs(x - y) > 1);
  const [strider, other] = a < b ? [first, second] : [second, first];
  return {
    prompt: t`从教室这头走到那头，${first}走了${a}步，${second}走了${b}步。谁的一步长？ | ${first} crosses the classroom in ${a} paces, and ${second} in ${b}. Whose pace is longer?`,
    figure: { kind: 'table', rows: [[first, second].map(capital), [t`${a}步 | ${a} paces`, t`${b}步 | ${b} paces`]] },
    answer: whether(a < b, capital(first), capital(second)),
    traps: [
      trap(
        biggerCountIsLonger,
        other,
        t`迈小碎步走过去，步数会多还是少？ | If you take tiny steps, do you need many or few?`,
      ),
    ],
    steps: [
      {
        ask: t`走同一段路，步子越大，步数会怎样？ | Over the same distance, what do bigger paces do to the count?`,
        answer: whether(false, t`越多 | It goes up`, t`越少 | It goes down`),
        writes: t`步子大，步数少 | Bigger paces, smaller count`,
        nudge: t`想想你和爸爸一起走路。 | Think of walking beside a grown-up.`,
        pointer: t`爸爸走一步，你要走几步才跟得上？ | How many steps do you take for each of theirs?`,
      },
      {
        ask: t`那么谁的一步长？ | So whose pace is longer?`,
        nudge: t`两人走的路一样长。 | Both walked the same distance.`,
        pointer: lit(t`比一比${a}和${b}。 | Compare ${a} with ${b}.`, 'row:1'),
      },
    ],
    solvedFigure: measuredTwice(t`教室 | Classroom`, a, b),
    explanation: t`路一样长，${strider}用的步数少，所以${strider}的一步长。 | The distance is the same and ${strider} takes fewer paces, so ${strider.his} pace is longer.`,
  };
});

const spansLong = skill('spans-long', ({ random, level }) => {
  const [size, ruler] = random.pick([
    [10, t`一拃 | A small hand span`],
    [20, t`一只脚 | A foot`],
  ] as const);
  const times = random.int(level(2, 3, 3), size === 10 ? level(5, 7, 9) : 5);
  return {
    prompt: t`${ruler}大约长${size}厘米。用它量垫子，每量一次画一格。垫子大约长多少厘米？ | ${ruler} is about ${size} cm. Each box shows one laid along a mat. About how many centimetres long is the mat?`,
    figure: plane(shape(oblong(12, 3, [0, 1.1]), { label: t`垫子 | Mat` }), laidUnits(times, 12, 0, 'laid', 'green')),
    answer: amount(size * times, 'cm'),
    routes: [`${size} × ${times}`],
    traps: [trap(stopsAfterOneStep, times), trap(choosesWrongOperation, size + times)],
    steps: [
      {
        ask: t`垫子有几个${size}厘米那么长？ | How many lots of ${size} cm fit along the mat?`,
        answer: times,
        writes: t`${times}个${size}厘米 | ${times} lots of ${size} cm`,
        nudge: t`每一格表示什么？ | What does each box stand for?`,
        pointer: lit(t`数数下面的格子。 | Count the boxes underneath.`, 'laid'),
      },
      {
        ask: t`合起来大约多少厘米？ | About how many centimetres is that?`,
        writes: t`大约${size * times}厘米 | About ${size * times} cm`,
        nudge: t`量的次数，还不是厘米数。 | The count is not yet the number of centimetres.`,
        pointer: lit(t`指着格子，${size}、${size}地数。 | Point to the boxes, and count in ${size}s.`, 'laid'),
      },
    ],
    explanation: t`量了${times}次，${times}个${size}厘米是${size * times}厘米。 | It fits ${times} times, and ${times} lots of ${size} cm make ${size * times} cm.`,
  };
});

const willItFit = story('will-it-fit', ({ random }) => {
  const [child, feet] = [random.pick(CHILDREN), random.int(3, 4)];
  const [gap, fits] = [feet * 20, random.chance()];
  const width = gap + (fits ? -15 : 15);
  return {
    prompt: t`${child}的脚长约20厘米，量得墙边空地有${feet}个脚长。宽${width}厘米的书架放得下吗？ | ${child}'s foot is about 20 cm long. A gap by the wall is ${feet} foot lengths wide. Will a bookcase ${width} cm wide go in?`,
    figure: plane(
      shape(oblong(1, 4, [-1, 0]), { tint: 'grey' }),
      shape(oblong(1, 4, [feet * 2, 0]), { tint: 'grey' }),
      laidUnits(feet, feet * 2, 0, 'laid', 'green'),
    ),
    answer: whether(fits, t`放得下 | Yes`, t`放不下 | No`),
    traps: [
      trap(
        ignoresUnits,
        t`放不下 | No`,
        t`${feet}个脚长，就是${feet}厘米吗？ | Are ${feet} foot lengths the same as ${feet} cm?`,
      ),
    ],
    steps: [
      {
        ask: t`空地大约宽多少厘米？ | About how many centimetres wide is the gap?`,
        answer: amount(gap, 'cm'),
        sum: range(feet)
          .map(() => 20)
          .join(' + '),
        nudge: t`都用厘米，才好比较。 | To compare, you need both in centimetres.`,
        pointer: lit(t`每一格是20厘米。 | Each box is 20 cm.`, 'laid'),
      },
      {
        ask: t`书架能放进去吗？ | Will the bookcase go in?`,
        nudge: t`空地和书架，哪个得宽一些？ | Which has to be wider, the gap or the bookcase?`,
        pointer: t`比一比${gap}和${width}。 | Compare ${gap} with ${width}.`,
      },
    ],
    explanation: t`空地大约宽${gap}厘米，比书架${fits ? '宽，放得下' : '窄，放不下'}。 | The gap is about ${gap} cm, so the bookcase ${fits ? 'goes in' : 'is too wide'}.`,
  };
});

const fewestTimes = newType('realLifeData', 'fewest-times', ({ random }) => {
  const [child, isMost] = [random.pick(CHILDREN), random.chance()];
  const [right, opposite] = isMost ? [SPAN, ARMS] : [ARMS, SPAN];
  const extreme = isMost ? t`最多 | biggest` : t`最少 | smallest`;
  return {
    prompt: t`这是${child}的身体尺。用它们量同一根长绳，哪种量的次数${extreme}？ | These are ${child}'s body rulers. Each is used on the same long rope. Which gives the ${extreme} count?`,
    figure: bodyTable(random.int(12, 15), random.pick([40, 45, 50])),
    answer: oneOf([SPAN, FOOT, PACE, ARMS], right),
    traps: [
      trap(
        biggerCountIsLonger,
        opposite,
        t`用的身体尺越长，量的次数会怎样？ | What happens to the count when the body ruler is longer?`,
      ),
    ],
    steps: [
      {
        ask: t`要让次数${extreme}，该找什么样的尺？ | What kind of ruler gives the ${extreme} count?`,
        answer: whether(isMost, t`最短的 | The shortest`, t`最长的 | The longest`),
        nudge: t`绳子的长度不变。 | The rope stays the same length.`,
        pointer: t`每次只量一点点，很快就能量完吗？ | If you cover just a little each time, do you finish soon?`,
      },
      {
        ask: t`表里哪一种是这样的？ | Which is that in the table?`,
        nudge: t`表里的数表示每种尺有多长。 | The numbers tell you how long each ruler is.`,
        pointer: lit(t`比一比这一列的数。 | Compare the numbers in this column.`, 'column:1'),
      },
    ],
    explanation: t`量同一根绳，尺越短，次数越多。所以用${right}量，次数${extreme}。 | On the same rope, a shorter ruler gives a bigger count. ${right} give the ${extreme} count.`,
  };
});

export const bodyRulers: MathsPoint = {
  id: 'body-rulers',
  name: t`身体上的尺子 | Body rulers`,
  grade: 2,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['counting-objects'],
  focuses: ['objects', 'knowing', 'measuring'],
  keyTerms: ['拃', '庹', '身体尺', 'hand span', 'arm span'],
  bigIdea: t`没有尺子也能量：选一个合适的长度，一次接一次地比，数数比了几次。 | You can measure without a ruler. Pick a handy length, lay it end to end, and count.`,
  commonQuestions: [
    faq(
      t`拃和庹是什么？ | What are a hand span and an arm span?`,
      '拃, 庹, span',
      t`张开手，大拇指尖到中指尖是一拃。两臂伸平，两手指尖之间是一庹。 | A hand span runs from thumb to middle finger, spread wide. An arm span runs from fingertip to fingertip, arms out.`,
    ),
    faq(
      t`为什么每个人量的不一样？ | Why do people get different results?`,
      '不一样, 不同, different',
      t`每个人的手、脚和步子不一样大，所以只能量出大约有多长。 | Hands, feet and paces come in different sizes, so they only tell you roughly how long something is.`,
    ),
  ],
  explainBack: {
    ask: t`用来量的东西是长是短，有什么关系？ | Why does the length of your measuring tool matter?`,
    keyIdeas: [
      keyIdea(
        t`用长的量，次数少；用短的量，次数多。 | A long tool fits fewer times, and a short tool fits more times.`,
        '次数, 越, 几个, 几次, fewer, more, times',
        t`换一个短的来量，次数会怎样？ | What happens to the count with a shorter tool?`,
      ),
    ],
    weakReason: t`用什么量，次数都一样。 | The count is the same whatever I use.`,
  },
  misconceptions: [unsuitableBodyRuler, biggerCountIsLonger],
  generators: [
    onlyFor(['objects'], countStrips),
    onlyFor(['knowing'], whichRuler),
    onlyFor(['measuring'], spansLong),
    onlyFor(['objects', 'knowing'], whosePace),
    onlyFor(['measuring'], willItFit),
    onlyFor(['objects'], countsDiffer),
    onlyFor(['knowing', 'measuring'], fewestTimes),
  ],
};
