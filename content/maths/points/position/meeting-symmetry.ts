import {
  adding,
  foldLine,
  moved,
  note,
  numberedOption,
  oblong,
  plane,
  pts,
  scaled,
  shape,
} from '@/content/maths/geometry';
import {
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  oneOf,
  onlyFor,
  range,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { MathsPoint, StepSketch, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import { copiesInsteadOfMirroring } from './movements';

/** The right half of each, from the foot of its fold to the top. */
const CUT_OUTS = [
  { name: t`松树 | a pine tree`, half: pts`0,0 0.4,0 0.4,1 2,1 0.8,2.4 1.4,2.4 0,4` },
  { name: t`房子 | a house`, half: pts`0,0 1.3,0 1.3,2.2 2,2.2 0,4` },
  { name: t`上衣 | a shirt`, half: pts`0,0 1.2,0 1.2,2.6 1.9,2 2.4,2.8 1,4 0.5,4 0,3.5` },
  { name: t`花瓶 | a vase`, half: pts`0,0 0.8,0 1.7,1.6 0.5,3 1,4 0,4` },
  { name: t`爱心 | a heart`, half: pts`0,0 1.9,2.2 2,3.1 1.5,3.8 0.7,3.8 0,3` },
  { name: t`火箭 | a rocket`, half: pts`0,0.4 0.6,0.4 1.6,0 0.7,1.5 0.7,3 0,4` },
];

const opened = (half: Point[], left = half) => [...half, ...scaled(left, -1, 1).slice(1, -1).reverse()];

const lopsided = (half: Point[]) => opened(half, scaled(half, 0.45, 1));
const MIDDLE = foldLine([0, -0.4], [0, 4.4]);

const FOLD_TEST: StepSketch = {
  ask: t`怎样检查一个图形是不是对称？ | How can you test whether a shape is symmetrical?`,
  answer: choice(
    t`对折，看两边是否重合 | Fold it, and see if the halves match`,
    t`数数它有几个角 | Count its corners`,
    t`看它好不好看 | See if it looks nice`,
  ),
  nudge: t`想想蝴蝶合上翅膀的样子。 | Think of a butterfly closing its wings.`,
  pointer: t`要让左边和右边贴在一起比。 | You need to lay one side on the other.`,
};

const isItTheFold = skill('is-it-the-fold', ({ random, level }) => {
  const { half } = random.pick(CUT_OUTS);
  const fault = random.pick(level(['none', 'lopsided'], ['none', 'lopsided', 'across'], ['none', 'across']));
  const figure = plane(
    shape(fault === 'lopsided' ? lopsided(half) : opened(half)),
    fault === 'across' ? foldLine([-2.8, 2], [2.8, 2]) : MIDDLE,
  );
  const matches = fault === 'none';
  return {
    prompt: t`虚线是这个图形的对称轴吗？ | Is the dashed line a line of symmetry of this shape?`,
    figure,
    answer: whether(matches),
    steps: [
      {
        ask: t`想象沿虚线对折。两边会怎样？ | Imagine folding on the dashed line. What happens?`,
        answer: whether(matches, t`完全重合 | The halves match exactly`, t`有的地方露出来 | Some parts stick out`),
        nudge: t`在一边找一个角，看它会落在哪里。 | Pick a corner on one side. Where would it land?`,
        pointer: lit(
          t`比比两边的角，离这条线一样远吗？ | Are the corners on both sides equally far from this line?`,
          'fold',
        ),
      },
      {
        ask: t`这条虚线是对称轴吗？ | So is it a line of symmetry?`,
        writes: matches ? t`它是对称轴 | It is a line of symmetry` : t`它不是对称轴 | It is not a line of symmetry`,
        nudge: t`什么样的折痕才叫对称轴？ | What kind of crease is a line of symmetry?`,
        pointer: t`差一点点，也不算重合。 | Even a small difference means the halves do not match.`,
      },
    ],
    explanation: matches
      ? t`沿虚线对折，两边完全重合，它是对称轴。 | Folded on this line, the halves match exactly, so it is a line of symmetry.`
      : t`沿虚线对折，两边不能完全重合，它不是对称轴。 | Folded on this line, the halves do not match, so it is not a line of symmetry.`,
  };
});

const windowFlower = story('window-flower', ({ random }) => {
  const [child, designs] = [random.pick(CHILDREN), random.sample(CUT_OUTS, 3)];
  const at = random.int(0, 2);
  const figure = plane(
    designs.flatMap(({ half }, index) => [
      shape(moved(index === at ? opened(half) : lopsided(half), [index * 5.4, 0]), { tint: 'red' }),
      note([index * 5.4, -0.9], `${index + 1}`),
    ]),
  );
  return {
    prompt: t`过年了，${child}把红纸对折，剪了一张窗花。哪一张是这样剪出来的？ | For New Year, ${child} folds red paper in half and cuts a window decoration. Which was made that way?`,
    figure,
    answer: oneOf([1, 2, 3].map(numberedOption), numberedOption(at + 1)),
    steps: [
      FOLD_TEST,
      {
        ask: t`哪一张的两边能完全重合？ | Which has halves that match exactly?`,
        figure: adding(
          figure,
          range(3).map((index) => foldLine([index * 5.4, -0.2], [index * 5.4, 4.4])),
        ),
        nudge: t`两层纸是一起剪的。 | Both layers were cut together.`,
        pointer: lit(
          t`看虚线左右，是不是一样宽。 | See whether each is equally wide on both sides of the line.`,
          'fold',
        ),
      },
    ],
    explanation: t`对折后剪出的图形是对称的。只有${at + 1}号的两边完全一样。 | Cutting folded paper gives a symmetrical shape. Only number ${at + 1} has matching halves.`,
  };
});

const openItOut: Writer = ({ random }) => {
  const [{ name, half }, other] = twoOf(random, CUT_OUTS);
  const red = (...outlines: Point[][]) => plane(outlines.map((outline) => shape(outline, { tint: 'red' })));
  return {
    prompt: t`纸沿虚线对折后，剪下红色的部分。打开是什么样子？ | The paper is folded on the dashed line, and the red part is cut out. What does it look like opened?`,
    figure: plane(
      shape(oblong(3, 4.6, [0, -0.3]), { tint: 'grey', name: 'paper' }),
      shape(half, { tint: 'red' }),
      MIDDLE,
    ),
    answer: choice(
      { label: name, figure: red(opened(half)) },
      trap(copiesInsteadOfMirroring, {
        label: t`朝向相同的两半 | two halves facing the same way`,
        figure: red(half, moved(half, [2.4, 0])),
      }),
      { label: other.name, figure: red(opened(other.half)) },
    ),
    steps: [
      {
        ask: t`打开后，另一半朝哪边伸出去？ | When it opens, which way does the other half stick out?`,
        answer: whether(true, t`和这一半相反 | The opposite way`, t`和这一半相同 | The same way`),
        traps: [trap(copiesInsteadOfMirroring, t`和这一半相同 | The same way`)],
        nudge: t`合上两只手再打开，看看大拇指。 | Put your palms together, open them, and look at your thumbs.`,
        pointer: lit(t`另一半是绕着这条线翻过去的。 | The other half flips over this line.`, 'fold'),
      },
      {
        ask: t`两半合起来是哪一个？ | Which do the two halves make?`,
        nudge: t`折痕的地方是连着的。 | The halves stay joined at the fold.`,
        pointer: lit(
          t`遮住每幅图的左半边，再和它比。 | Cover the left of each picture, and compare it with this.`,
          'shape',
        ),
      },
    ],
    solvedFigure: adding(red(opened(half)), MIDDLE),
    explanation: t`打开后，折痕两边像照镜子一样，合起来是${name}。 | The halves mirror each other across the fold, and make ${name}.`,
  };
};

const paperChain = newType('guessAndTest', 'paper-chain', ({ random, level }) => {
  const [{ half }, folds] = [random.pick(CUT_OUTS), level(2, 3, 3)];
  return {
    prompt: t`把长纸条朝同一个方向对折${folds}次，靠着最后一次的折痕剪半个图案。猜一猜，能剪出几个完整的？ | A long strip is folded in half ${folds} times. Half a design is cut against the last fold. Make a guess: how many whole designs come out?`,
    figure: plane(shape(oblong(3, 4.6, [0, -0.3]), { tint: 'grey' }), shape(half, { tint: 'red' }), MIDDLE),
    answer: 2 ** (folds - 1),
    traps: [trap(stopsAfterOneStep, 2 ** folds)],
    steps: [
      {
        ask: t`对折${folds}次，纸有几层？ | How many layers do ${folds} folds make?`,
        answer: 2 ** folds,
        writes: t`${2 ** folds}层 | ${2 ** folds} layers`,
        nudge: t`每次对折，层数怎样变？ | What does each fold do to the layers?`,
        pointer: t`每折一回，层数就翻倍。 | The layers double with every fold.`,
      },
      {
        ask: t`每层只有半个。能合成几个完整的？ | Each layer holds half a design. How many whole designs is that?`,
        writes: t`${2 ** (folds - 1)}个完整的 | ${2 ** (folds - 1)} whole designs`,
        nudge: t`几层才能合成一个？ | How many layers make a whole design?`,
        pointer: t`把${2 ** folds}个半边配成对。 | Put the ${2 ** folds} halves into pairs.`,
      },
    ],
    explanation: t`${2 ** folds}层剪出${2 ** folds}个半边，每两个半边合成一个，共${2 ** (folds - 1)}个。 | ${2 ** folds} layers give ${2 ** folds} halves, which pair up into ${2 ** (folds - 1)} designs.`,
  };
});

export const meetingSymmetry: MathsPoint = {
  id: 'meeting-symmetry',
  name: t`对称 | Meeting symmetry`,
  grade: 3,
  theme: 'positionAndMovement',
  competencies: ['spatialSense', 'geometricIntuition'],
  prerequisites: ['flat-shapes'],
  focuses: ['recognising', 'paper-cutting'],
  keyTerms: ['是对称的', '对折后剪', '剪下来的', 'symmetrical'],
  bigIdea: t`对折以后两边能完全重合的图形是轴对称图形，折痕所在的直线是对称轴。 | A shape is symmetrical if it folds so that its halves match exactly. The fold is its line of symmetry.`,
  commonQuestions: [
    faq(
      t`对称轴一定是竖着的吗？ | Is a line of symmetry always upright?`,
      '竖, upright',
      t`不一定，横的、斜的都可以，只要对折后两边重合。 | No. It can lie flat or slant, as long as the halves match when folded.`,
    ),
    faq(
      t`生活中什么是对称的？ | What things around me are symmetrical?`,
      '生活, around me',
      t`蝴蝶、许多树叶、京剧脸谱和古城门都是。 | Butterflies, many leaves, opera masks and old city gates are.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么判断两边对不对称的？ | How did you tell whether the halves are symmetrical?`,
    keyIdeas: [
      keyIdea(
        t`我想象把它对折，看两边能不能完全重合。 | I imagined folding it, to see whether the halves match exactly.`,
        '对折, 重合, 镜子, fold, match, mirror',
        t`沿着线折过去会怎样？ | What happens when you fold on the line?`,
      ),
    ],
    weakReason: t`中间有一条线就是对称的。 | Any shape with a line through it is symmetrical.`,
  },
  misconceptions: [copiesInsteadOfMirroring],
  generators: [
    onlyFor(['recognising'], isItTheFold),
    windowFlower,
    onlyFor(['paper-cutting'], skill('open-it-out', openItOut)),
    onlyFor(['recognising'], newType('handsOn', 'unfold', openItOut)),
    onlyFor(['paper-cutting'], paperChain),
  ],
};
