import { explainFigure } from '@/content/maths/frames';
import {
  amount,
  CHILDREN,
  faq,
  keyIdea,
  lit,
  newType,
  noun,
  nth,
  oneOf,
  onlyFor,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception } from '@/content/maths/kit';
import { ignoresUnits, stopsAfterOneStep, wrongUnitRate } from '@/content/maths/misconceptions';

const oldUnitAsModern: Misconception = {
  id: 'old-unit-as-modern',
  name: t`把古代单位当成今天的 | Takes an old unit for today's`,
  errorType: 'concept',
  ask: t`名字相同的单位，在不同的时代一样大吗？ | Is a unit with the same name the same size in every age?`,
  habit: t`不看资料，按今天的大小理解古代单位；要用当时的标准。 | An old unit is given today's size. The standard of its own time has to be used.`,
};

const LADDERS = {
  length: [t`丈 | zhang`, t`尺 | chi`, t`寸 | cun`],
  capacity: [t`石 | dan`, t`斗 | dou`, t`升 | sheng`],
} as const;

/** About how many centimetres one chi was. */
const ERAS = [
  { era: t`汉代 | Han`, chi: 23 },
  { era: t`唐代 | Tang`, chi: 30 },
  { era: t`清代 | Qing`, chi: 32 },
];
const CHI_TABLE: Figure = {
  kind: 'table',
  rows: [
    [t`时代 | Period`, t`1尺约（厘米） | 1 chi (about, cm)`],
    ...ERAS.map(({ era, chi }) => [era, chi]),
    [t`今天 | Today`, 33],
  ],
};
const JIN_TABLE: Figure = {
  kind: 'table',
  rows: [
    [t`秤 | Scales`, t`1斤是几两 | Liang in 1 jin`],
    [t`旧秤 | Old`, 16],
    [t`今天的秤 | Today's`, 10],
  ],
};

const downTheLadder = skill('down-the-ladder', ({ random, level, focus }) => {
  const [large, middle, small] = LADDERS[focus === 'length' ? 'length' : 'capacity'];
  const [a, b] = [random.int(level(1, 2, 4), level(3, 6, 9)), random.int(2, 9)];
  return {
    prompt: t`看表算一算：${a}${large}${b}${middle}是多少${small}？ | Use the table. How many ${small} are ${a} ${large} and ${b} ${middle}?`,
    figure: {
      kind: 'table',
      rows: [
        [t`古代单位 | Old unit`, t`等于 | Equals`],
        [t`1${large} | 1 ${large}`, t`10${middle} | 10 ${middle}`],
        [t`1${middle} | 1 ${middle}`, t`10${small} | 10 ${small}`],
      ],
    },
    answer: a * 100 + b * 10,
    routes: [`(${a} × 10 + ${b}) × 10`, `${a} × 100 + ${b} × 10`],
    traps: [trap(stopsAfterOneStep, a * 10 + b), trap(wrongUnitRate, (a + b) * 10)],
    steps: [
      {
        ask: t`先都换成${middle}，一共是多少${middle}？ | First change it all into ${middle}. How many is that?`,
        answer: a * 10 + b,
        sum: `${a} × 10 + ${b}`,
        traps: [trap(ignoresUnits, a + b)],
        nudge: t`单位不同，能直接相加吗？ | Can you add amounts in different units?`,
        pointer: lit(
          t`用这一行换，别忘了原有的${b}${middle}。 | Use this row, and remember the ${b} ${middle} you already have.`,
          'row:1',
        ),
      },
      {
        ask: t`再换成${small}，是多少？ | And how many ${small} is that?`,
        sum: `${a * 10 + b} × 10`,
        nudge: t`单位变小了，数会怎样变？ | The unit gets smaller. What happens to the number?`,
        pointer: lit(t`每个${middle}都能换成这么多。 | Every ${middle} changes into this many.`, 'row:2'),
      },
    ],
    explanation: t`${a}${large}${b}${middle}是${a * 10 + b}${middle}，每${middle}是10${small}，一共${a * 100 + b * 10}${small}。 | That is ${a * 10 + b} ${middle}. Each is 10 ${small}, which makes ${a * 100 + b * 10} ${small}.`,
  };
});

const museumLabel = story('museum-label', ({ random, level }) => {
  const [row, length, child] = [random.int(0, 2), random.int(3, level(4, 6, 9)), random.pick(CHILDREN)];
  const { era, chi } = nth(ERAS, row);
  return {
    prompt: t`${child}在博物馆看到一块${era}的丝绸，当时记作“长${length}尺”。它大约长多少厘米？ | In a museum, ${child} sees ${era} dynasty silk that was recorded then as ${length} chi long. About how many centimetres is that?`,
    figure: CHI_TABLE,
    answer: amount(chi * length, 'cm'),
    traps: [trap(oldUnitAsModern, 33 * length)],
    steps: [
      {
        ask: t`这里的1尺，该按多少厘米算？ | How many centimetres should you take for this chi?`,
        answer: amount(chi, 'cm'),
        writes: t`${era}的1尺约${chi}厘米 | A ${era} chi is about ${chi} cm`,
        traps: [trap(oldUnitAsModern, 33)],
        nudge: t`这个长度是什么时候记下的？ | When was this length written down?`,
        pointer: lit(t`在表里找到${era}。 | Find ${era} in the table.`, `row:${row + 1}`),
      },
      {
        ask: t`${length}尺大约是多少厘米？ | About how many centimetres is ${length} chi?`,
        sum: `${chi} × ${length}`,
        nudge: t`每一尺都一样长。 | Every chi is the same length.`,
        pointer: t`求${length}个${chi}是多少。 | Find ${length} lots of ${chi}.`,
      },
    ],
    explanation: t`要用${era}的标准：${chi} × ${length} = ${chi * length}（厘米）。 | Use the ${era} standard: ${chi} × ${length} = ${chi * length} cm.`,
  };
});

const herbShop = story('herb-shop', ({ random, level }) => {
  const [jin, liang] = [random.int(2, level(3, 5, 8)), random.int(2, level(6, 9, 15))];
  return {
    prompt: t`老药铺用旧秤称了${jin}斤${liang}两甘草，每1两包一包。能包多少包？ | A herb shop weighs ${jin} jin ${liang} liang of liquorice on old scales, and packs 1 liang in each packet. How many packets is that?`,
    figure: JIN_TABLE,
    answer: amount(jin * 16 + liang, noun('包', '', 'packet')),
    routes: [`16 × ${jin} + ${liang}`],
    traps: [trap(oldUnitAsModern, jin * 10 + liang), trap(stopsAfterOneStep, jin * 16)],
    steps: [
      {
        ask: t`这杆秤上的${jin}斤是多少两？ | How many liang are ${jin} jin on these scales?`,
        answer: jin * 16,
        sum: `16 × ${jin}`,
        traps: [trap(oldUnitAsModern, jin * 10)],
        nudge: t`药铺用的是哪一种秤？ | Which scales does the shop use?`,
        pointer: lit(t`每一斤都有这么多两。 | Every jin holds this many liang.`, 'row:1'),
      },
      {
        ask: t`一共能包多少包？ | How many packets are there in all?`,
        sum: `${jin * 16} + ${liang}`,
        nudge: t`有多少两，就能包多少包。 | There is a packet for every liang.`,
        pointer: t`还有${liang}两没有算进去。 | There are still ${liang} liang to count.`,
      },
    ],
    explanation: t`旧秤1斤是16两，16 × ${jin} + ${liang} = ${jin * 16 + liang}（包）。 | An old jin is 16 liang, so there are 16 × ${jin} + ${liang} = ${jin * 16 + liang} packets.`,
  };
});

const whyUnify = explainFigure('why-unify', ({ random }) => {
  const [early, late, length] = [nth(ERAS, 0), nth(ERAS, random.int(1, 2)), random.int(3, 8)];
  const gap = (late.chi - early.chi) * length;
  return {
    scene: t`${early.era}和${late.era}的两块布都记作“${length}尺”，放在一起却不一样长。 | A ${early.era} cloth and a ${late.era} cloth were both recorded as ${length} chi, yet they differ in length.`,
    figure: CHI_TABLE,
    right: t`“尺”的标准不统一 | The chi had no single standard`,
    wrong: [
      trap(oldUnitAsModern, t`一定有人量错了 | Someone must have measured wrongly`),
      t`两块布的尺数不同 | They are a different number of chi`,
    ],
    steps: [
      {
        ask: t`两块布大约相差多少厘米？ | By about how many centimetres do they differ?`,
        answer: amount(gap, 'cm'),
        sum: `(${late.chi} - ${early.chi}) × ${length}`,
        nudge: t`每一尺相差多少？ | How much do they differ in each chi?`,
        pointer: lit(
          t`找出两个时代的尺长，再想${length}尺。 | Find the chi of each age, then think of ${length} chi.`,
          'column:1',
        ),
      },
    ],
    pointer: lit(t`这一列的数都相同吗？ | Are the numbers in this column all the same?`, 'column:1'),
    explanation: t`同叫“尺”，长短却不同，${length}尺就差了约${gap}厘米。单位统一了，交流和买卖才公平。 | The name is the same but the length is not, so ${length} chi differ by about ${gap} cm. Fair trade needs a single standard.`,
  };
});

const halfAJin = newType('readAndApply', 'half-a-jin', ({ random }) => {
  const [jin, off] = [random.int(1, 3), random.int(-1, 1)];
  const [tea, sugar] = [jin * 16 + 8, jin * 16 + 8 + off * 2];
  const verdicts = [t`茶叶重 | The tea`, t`一样重 | They weigh the same`, t`冰糖重 | The sugar`];
  return {
    prompt: t`成语“半斤八两”来自旧秤，意思是不相上下。用旧秤称，${jin}斤半茶叶和${sugar}两冰糖，哪个重？ | The saying "half a jin, eight liang" comes from old scales, and means evenly matched. On those scales, which is heavier: ${jin} and a half jin of tea, or ${sugar} liang of sugar?`,
    figure: JIN_TABLE,
    answer: oneOf(verdicts, nth(verdicts, off + 1)),
    traps: [trap(oldUnitAsModern, nth(verdicts, 2))],
    steps: [
      {
        ask: t`旧秤的${jin}斤半是多少两？ | How many liang are ${jin} and a half old jin?`,
        answer: tea,
        sum: `16 × ${jin} + 8`,
        traps: [trap(oldUnitAsModern, jin * 10 + 5)],
        nudge: t`成语告诉你半斤是几两？ | What does the saying tell you about half a jin?`,
        pointer: lit(t`先换整斤，再添上半斤。 | Change the whole jin, then add the half.`, 'row:1'),
      },
      {
        ask: t`现在比一比，结果怎样？ | Now compare. Which is heavier?`,
        nudge: t`单位相同，就可以直接比数了。 | With the same unit, you can compare the numbers.`,
        pointer: t`比较${tea}和${sugar}。 | Compare ${tea} with ${sugar}.`,
      },
    ],
    explanation: t`旧秤1斤是16两，半斤是8两。茶叶有${tea}两，冰糖有${sugar}两，${nth(verdicts, off + 1)}。 | An old jin is 16 liang, and half is 8. The tea is ${tea} liang, against ${sugar} liang of sugar.`,
  };
});

export const oldMeasures: MathsPoint = {
  id: 'old-measures',
  name: t`度量衡的故事 | Old Chinese measures`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['quantitySense', 'application'],
  prerequisites: ['millimetres-decimetres', 'mass-units'],
  focuses: ['length', 'mass-and-capacity'],
  keyTerms: ['度量衡', '半斤八两', '1丈', '1斗', 'zhang'],
  bigIdea: t`度量长短，量测多少，衡称轻重。单位是大家约定的，统一了才好交流。 | People have long measured length, capacity and weight. A unit is an agreement, and works only when it is shared.`,
  commonQuestions: [
    faq(
      t`度、量、衡各是什么？ | What did the old measures measure?`,
      '度, 衡, old measures',
      t`度是量长短，量是量容积，衡是称轻重。秦始皇统一了它们的标准。 | Length, capacity and weight. The First Emperor of Qin set a single standard for each.`,
    ),
    faq(
      t`古人真有八尺高吗？ | Were people really eight chi tall?`,
      '八尺, 七尺, 古人, tall',
      t`那时的尺比今天的短。汉代的八尺，大约是今天一个高个子的身高。 | The chi was shorter then. Eight Han chi is about the height of a tall man today.`,
    ),
  ],
  explainBack: {
    ask: t`遇到不熟悉的单位，你是怎么算的？ | How did you work with a unit that you did not know?`,
    keyIdeas: [
      keyIdea(
        t`先从表里找到1个单位是多少，再看有几个这样的单位。 | I found the size of one unit in the table, then multiplied by how many there are.`,
        '表, 几个, 乘, 进率, table, multipl, times',
        t`表里的哪个数帮了你？ | Which number in the table helped?`,
      ),
    ],
    weakReason: t`名字一样，就和今天的一样大。 | A unit with the same name is the same size as today's.`,
  },
  misconceptions: [oldUnitAsModern],
  generators: [
    downTheLadder,
    onlyFor(['length'], museumLabel),
    onlyFor(['mass-and-capacity'], herbShop),
    onlyFor(['length'], whyUnify),
    onlyFor(['mass-and-capacity'], halfAJin),
  ],
};
