import { explainFigure } from '@/content/maths/frames';
import {
  adding,
  along,
  disc,
  dot,
  foldLine,
  lettered,
  note,
  numberedOption,
  plane,
  pointOption,
  pts,
  radiusOf,
  regular,
  shape,
  standing,
  stroke,
  toward,
  turned,
} from '@/content/maths/geometry';
import {
  amount,
  CHILDREN,
  choice,
  drawn,
  listOf,
  lit,
  nth,
  oneOf,
  range,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Misconception, Writer } from '@/content/maths/kit';
import { diameterAsRadius } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';

export const anyChordAsDiameter: Misconception = {
  id: 'any-chord-as-diameter',
  name: t`把不过圆心的线段当直径 | Takes any chord for a diameter`,
  errorType: 'concept',
  ask: t`两端都在圆上的线段里，还有更长的吗？ | Is there a longer segment with both ends on the circle?`,
  habit: t`以为两端在圆上的线段就是直径；直径必须经过圆心，它是最长的。 | Any segment across a circle is called a diameter. A diameter passes through the centre, and is the longest.`,
};

export const onTheCircle = skill('on-the-circle', ({ random, level }) => {
  const [radius, off] = [random.int(3, level(5, 8, 12)), random.int(-1, 1)];
  const places = [t`圆内 | Inside the circle`, t`圆上 | On the circle`, t`圆外 | Outside the circle`];
  const figure = plane(radiusOf(radius, `${radius} cm`), lettered(toward(random.pick([70, 130, 220]), radius), 'M'));
  return {
    prompt: t`点P没有画出来，它离圆心O有${radius + off}厘米。点P在哪里？ | Point P is not shown. It is ${radius + off} cm from the centre O. Where is it?`,
    figure,
    answer: oneOf(places, nth(places, off + 1)),
    steps: [
      {
        ask: t`点M离圆心有多远？ | How far is M from the centre?`,
        answer: amount(radius, 'cm'),
        writes: t`一圈都离圆心${radius}厘米 | ${radius} cm from O, all the way round`,
        nudge: t`用圆规画圆时，两脚间的距离变吗？ | Do compasses open or close as they draw?`,
        pointer: lit(t`想象把这条线段绕O转到M。 | Imagine swinging this segment round to M.`, 'radius'),
      },
      {
        ask: t`那么点P在哪里？ | So where is P?`,
        nudge: t`不用知道方向，只比距离。 | Its direction does not matter, only its distance.`,
        pointer: t`P和M，谁离圆心远？ | Which is further from the centre, P or M?`,
      },
    ],
    solvedFigure: adding(figure, lettered(toward(-40, radius + off), 'P')),
    explanation: t`圆上的点离圆心都是${radius}厘米。P离圆心${radius + off}厘米，所以在${nth(places, off + 1)}。 | Every point of the circle is ${radius} cm from O. P is ${radius + off} cm away, so it is ${nth(places, off + 1).en.toLowerCase()}.`,
  };
});

export const ringToss = story('ring-toss', ({ random }) => {
  const [child, prize] = [random.pick(CHILDREN), drawn(random.pick(['teddy', 'gift', 'flag'] as const))];
  const game = (spots: Point[]) =>
    plane(
      standing([0, 0], prize.thing),
      spots.map((spot) => dot(spot, '', { tint: 'blue', name: 'players' })),
    );
  const square = game(pts`-2,-2 0,-2 2,-2 2,0 2,2 0,2 -2,2 -2,0`);
  return {
    prompt: t`${child}和同学们（蓝点）这样站着，用圈套${prize}。怎样站才最公平？ | ${child} and friends (the blue dots) stand like this to toss rings at a ${prize.one}. Which way of standing is fairest?`,
    figure: square,
    answer: choice(
      { label: t`站成圆形 | In a circle`, figure: game(regular(8, 2)) },
      { label: t`站成正方形 | In a square`, figure: square },
      { label: t`站成一排 | In a line`, figure: game(range(8).map((spot) => [spot - 3.5, -3])) },
    ),
    steps: [
      {
        ask: t`现在这样站，谁吃亏？ | As they stand now, who has the hardest throw?`,
        answer: choice(
          t`角上的人 | Those at the corners`,
          t`每边中间的人 | Those in the middle of a side`,
          t`没有人吃亏 | Nobody`,
        ),
        nudge: t`离得越远，越难套中。 | The further away, the harder it is.`,
        pointer: lit(t`比一比每个蓝点到中心的距离。 | Compare each dot's distance from the prize.`, 'players'),
      },
      {
        ask: t`哪种站法让每个人的距离都相等？ | Which way puts everyone equally far away?`,
        nudge: t`想象每人拉一根同样长的绳子。 | Imagine everyone holding a rope of the same length.`,
        pointer: t`绳子一端固定，另一端绕一圈，会走出什么？ | Fix an end of the rope and walk round. What path do you make?`,
      },
    ],
    explanation: t`圆上每一点到圆心的距离都相等，站成圆形最公平。 | Every point of a circle is equally far from its centre, so a circle is fairest.`,
  };
});

export const bumpyWheel = explainFigure('bumpy-wheel', ({ random }) => {
  const outline = regular(random.pick([4, 6]), 2);
  const [corner, ground] = [nth(outline, 1), nth(outline, 0)[1]];
  return {
    scene: t`车轴装在中心。左边的车轮滚起来很颠，圆形的却很平稳。 | With the axle at the centre, the left wheel gives a bumpy ride. The round wheel runs smoothly.`,
    figure: plane(
      shape(outline, { tint: 'green' }),
      disc([5, 0], -ground),
      stroke([-3, ground], [8, ground]),
      stroke([0, 0], corner, { name: 'spokes', dashed: true }),
      stroke([0, 0], [0, ground], { name: 'spokes', dashed: true }),
      dot([0, 0]),
      dot([5, 0]),
    ),
    right: t`圆心到圆上各点一样远 | Every point of a circle is equally far from its centre`,
    wrong: [
      t`圆形的车轮比较轻 | A round wheel is lighter`,
      t`没有尖角就行，椭圆也一样 | Any shape without corners would do, even an oval`,
    ],
    steps: [
      {
        ask: t`左边的车轮滚动时，车轴离地面的高度会怎样？ | As the left wheel rolls, what does the height of its axle do?`,
        answer: whether(true, t`忽高忽低 | It goes up and down`, t`一直不变 | It stays the same`),
        nudge: t`有时边着地，有时角着地。 | Sometimes a side is on the ground, and sometimes a corner.`,
        pointer: lit(t`比比这两条虚线。 | Compare the two dashed lines.`, 'spokes'),
      },
    ],
    pointer: lit(
      t`这个车轮滚动时，车轴的高度是哪条线段的长？ | As this wheel rolls, which length gives the height of its axle?`,
      'circle',
    ),
    explanation: t`圆的半径都相等，车轴离地面始终一样高，所以平稳。 | All of a circle's radii are equal, so the axle stays at the same height.`,
  };
});

export const longestChord: Writer = ({ random, level }) => {
  const radius = random.int(5, level(6, 8, 10));
  const [lengths, numbers] = [[radius * 2, radius * 2 - 2, radius * 2 - 4], random.shuffle([1, 2, 3])];
  const chords = lengths.map((length, index) => {
    const y = Math.sqrt(radius ** 2 - length ** 2 / 4) * (index === 1 ? 1 : -1);
    return turned(pts`${-length / 2},${y} ${length / 2},${y}`, index * 12);
  });
  const measured = listOf([1, 2, 3].map((number) => nth(lengths, numbers.indexOf(number))));
  return {
    prompt: t`1、2、3号线段分别长${measured}厘米，其中一条是直径。圆心离这条直径的一端多少厘米？ | Segments 1, 2 and 3 measure ${measured} cm. One of them is a diameter. How far along it is the centre?`,
    figure: plane(
      disc([0, 0], radius),
      chords.flatMap((line, index) => [
        { line, ends: 'segment' },
        note(along(nth(line, 1), [radius * 0.25, 0]), `${nth(numbers, index)}`),
      ]),
    ),
    answer: amount(radius, 'cm'),
    traps: [
      trap(anyChordAsDiameter, radius - 1),
      trap(diameterAsRadius, radius * 2, t`圆心在这条直径的什么位置？ | Where on the diameter is the centre?`),
    ],
    steps: [
      {
        ask: t`哪一条是直径？ | Which is the diameter?`,
        answer: oneOf([1, 2, 3].map(numberedOption), numberedOption(nth(numbers, 0))),
        traps: numbers.map((number) => trap(anyChordAsDiameter, numberedOption(number))),
        writes: t`圆里最长的线段是直径 | The diameter is the longest`,
        nudge: t`越靠近圆的中间，线段会怎样？ | What happens to these segments nearer the middle?`,
        pointer: t`比一比它们的长度。 | Compare their lengths.`,
      },
      {
        ask: t`圆心离它的一端有多远？ | How far is the centre from its end?`,
        sum: `${radius * 2} ÷ 2`,
        nudge: t`圆心到两端的距离有什么关系？ | How do the centre's distances from the two ends compare?`,
        pointer: t`找到这条线段的正中间。 | Find the very middle of that segment.`,
      },
    ],
    explanation: t`最长的${radius * 2}厘米是直径，圆心在它的中点，离一端${radius}厘米。 | The longest, ${radius * 2} cm, is the diameter. The centre is halfway along it, at ${radius} cm.`,
  };
};

export const spinningTop = story('spinning-top', ({ random }) => {
  const [child, tilt, letters] = [random.pick(CHILDREN), random.int(0, 5) * 30, random.shuffle(['P', 'Q', 'R'])];
  const creases = [tilt, tilt + 70];
  return {
    prompt: t`${child}做陀螺，把圆纸片沿不同方向对折了两次，留下两条折痕。轴该插在哪个点？ | To make a spinning top, ${child} folds a paper circle in half two different ways. At which point should the spindle go?`,
    figure: plane(
      disc([0, 0], 4),
      creases.map((angle) => foldLine(toward(angle, -4), toward(angle, 4))),
      [toward(0, 0), toward(tilt, 2), toward(tilt + 70, -2)].map((spot, index) => lettered(spot, nth(letters, index))),
    ),
    answer: oneOf(['P', 'Q', 'R'].map(pointOption), pointOption(nth(letters, 0))),
    steps: [
      {
        ask: t`把圆对折，折痕是圆的什么？ | When you fold a circle in half, what is the crease?`,
        answer: choice(t`直径 | A diameter`, t`半径 | A radius`, t`一段弧 | An arc`),
        writes: t`每条折痕都经过圆心 | Each crease passes through the centre`,
        nudge: t`对折后两边完全重合。 | The halves match exactly.`,
        pointer: lit(
          t`它从圆的一边，穿过正中间，到另一边。 | It runs from edge to edge, through the very middle.`,
          'fold',
        ),
      },
      {
        ask: t`轴要插在圆心。是哪个点？ | The spindle goes at the centre. Which point is that?`,
        nudge: t`圆心在第一条折痕上，也在第二条上。 | The centre is on the first crease, and on the second.`,
        pointer: lit(t`找两条折痕共有的点。 | Find the point that both creases share.`, 'fold'),
      },
    ],
    explanation: t`两条折痕都是直径，它们的交点${nth(letters, 0)}就是圆心。 | Both creases are diameters, so they cross at the centre, ${nth(letters, 0)}.`,
  };
});
