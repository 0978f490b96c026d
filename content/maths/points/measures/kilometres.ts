import { amount, CHILDREN, faq, intWhere, keyIdea, lit, skill, story, t, trap } from '@/content/maths/kit';
import type { MathsPoint } from '@/content/maths/kit';
import { convertUnits, measure } from '@/content/maths/methods';
import { stopsAfterOneStep, wrongUnitRate } from '@/content/maths/misconceptions';
import { sensibleUnit, type Measured } from './sensible-units';

const convert = skill('convert', ({ random, difficulty }) => {
  const value = random.int(2, 9);
  if (difficulty === 3) return convertUnits([measure(value, 'km'), measure(random.int(1, 9) * 100, 'm')], 'm');
  return random.chance() ? convertUnits([measure(value, 'km')], 'm') : convertUnits([measure(value * 1000, 'm')], 'km');
});

const morningRun = story('morning-run', ({ random, level }) => {
  const goal = level(1, random.int(1, 2), random.int(2, 3));
  const lap = random.pick(level([100, 200], [200, 400], [300, 400]));
  const laps = intWhere(random, 2, 6, (run) => run * lap < goal * 1000 && run * lap * 2 !== goal * 1000);
  const [run, left] = [lap * laps, goal * 1000 - lap * laps];
  const child = random.pick(CHILDREN);
  return {
    prompt: t`跑道一圈是${lap}米。${child}想跑${goal}千米，已经跑了${laps}圈，还差多少米？ | A lap of the track is ${lap} m. ${child} wants to run ${goal} km and has done ${laps} laps. How many metres are left?`,
    figure: {
      kind: 'barModel',
      bars: [
        {
          segments: [
            { size: run, pieces: laps, label: t`${laps}圈 | ${laps} laps` },
            { size: left, label: '?', dashed: true },
          ],
          total: `${goal} km`,
        },
      ],
    },
    answer: amount(left, 'm'),
    routes: [`${goal * 1000} - ${lap} × ${laps}`],
    traps: [trap(stopsAfterOneStep, run)],
    steps: [
      {
        ask: t`${goal}千米是多少米？ | How many metres is ${goal} km?`,
        answer: amount(goal * 1000, 'm'),
        writes: `${goal} km = ${goal * 1000} m`,
        traps: [trap(wrongUnitRate, goal * 100)],
        nudge: t`慢慢读这个单位，它的名字里就藏着线索。 | The “kilo” in the unit's name is a clue.`,
        pointer: lit(
          t`100米的直道跑10次，正好是1千米。 | Running a 100 m straight 10 times makes exactly 1 km.`,
          'total:0',
        ),
      },
      {
        ask: t`${laps}圈一共是多少米？ | How many metres are ${laps} laps?`,
        answer: amount(run, 'm'),
        writes: t`${laps}圈：${run}米 | ${laps} laps: ${run} m`,
        nudge: t`每跑一圈，就多${lap}米。 | Each lap adds ${lap} m.`,
        pointer: lit(t`指着每一圈，${lap}米${lap}米地数。 | Point to each lap, and count in ${lap}s.`, 'segment:0,0'),
      },
      {
        ask: t`离目标还差多少米？ | How many metres are left to the goal?`,
        sum: `${goal * 1000} - ${run}`,
        nudge: t`跑过的和没跑的合起来，就是全程。 | The part run and the part left make up the whole distance.`,
        pointer: lit(
          t`从${run}往上数到${goal * 1000}，要添多少？ | Count up from ${run} to ${goal * 1000}. How much do you add?`,
          'segment:0,1',
        ),
      },
    ],
    explanation: t`${goal}千米是${goal * 1000}米，${laps}圈是${run}米，还差${goal * 1000} - ${run} = ${left}（米）。
      | ${goal} km is ${goal * 1000} m, and ${laps} laps are ${run} m. That leaves ${goal * 1000} - ${run} = ${left} m.`,
  };
});

const DISTANCES: Measured[] = [
  [t`汽车每小时行驶的路程 | the distance that a car goes in an hour`, 80, 'km'],
  [t`步行一小时的路程 | the distance that you walk in an hour`, 4, 'km'],
  [t`马拉松比赛的全程 | the length of a marathon`, 42, 'km'],
  [t`长江的长度 | the length of the Yangtze`, 6300, 'km'],
  [t`珠穆朗玛峰的高度 | the height of Mount Everest`, 8849, 'm'],
  [t`操场跑道一圈的长度 | a lap of a running track`, 400, 'm'],
];

export const kilometres: MathsPoint = {
  id: 'kilometres',
  name: t`千米的认识 | Kilometres`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['metres'],
  keyTerms: ['千米=', '( )千米', '公里'],
  bigIdea: t`很长的路程用千米作单位。它是由许多个米接起来的，可以用跑道来想象。 | Long distances are measured in kilometres. Picture a kilometre as laps of a track that you know.`,
  commonQuestions: [
    faq(
      t`千米和公里一样吗？ | What does km stand for?`,
      '公里, km, stand for',
      t`一样。千米也叫公里，路牌上写作km。 | It is short for kilometres. You will see it on road signs.`,
    ),
    faq(
      t`一千米有多远？ | How far is a kilometre?`,
      '多远, 多长, how far, how long',
      t`沿着标准跑道走两圈半，大约要走一刻钟。 | It is two and a half laps of a full-size track, or about a quarter of an hour's walk.`,
    ),
  ],
  explainBack: {
    ask: t`千米和米，你是怎么换的？ | How do you change between kilometres and metres?`,
    keyIdeas: [
      keyIdea(
        t`1千米是1000米，几千米就是几个1000米。 | Each kilometre is 1000 metres, so I count in thousands.`,
        '1000, 一千, 三个0, 3个0, thousand, three zeros',
        t`每个千米里有多少米？ | How many metres are in each kilometre?`,
      ),
    ],
    weakReason: t`数不变，只把单位换掉。 | I keep the number and just change the unit.`,
  },
  generators: [convert, morningRun, sensibleUnit(['dm', 'm', 'km'], () => DISTANCES)],
};
