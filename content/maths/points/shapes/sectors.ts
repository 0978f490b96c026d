import { drawToShow } from '@/content/maths/frames';
import { disc, dot, plane, radiusOf, shape, toward } from '@/content/maths/geometry';
import { amount, CHILDREN, choice, keyIdea, lit, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Bilingual, Misconception, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import type { Point } from '@/shared/figures';
import type { ExplainBack } from '@/shared/item';

export const sectorOffCentre: Misconception = {
  id: 'sector-off-centre',
  name: t`顶点不在圆心也当扇形 | Accepts a sector whose tip is off centre`,
  errorType: 'concept',
  ask: t`这个角的顶点在哪里？两条边一样长吗？ | Where is the tip of the angle? Are its two arms equally long?`,
  habit: t`看着像扇子就当成扇形；扇形要由两条半径和一段弧围成。 | Anything fan-like is called a sector. A sector is closed in by two radii and an arc.`,
};

const SHARE_OF_A_TURN: ExplainBack = {
  ask: t`扇形的圆心角，你是怎么求的？ | How did you find the angle of the sector?`,
  keyIdeas: [
    keyIdea(
      t`绕圆心一圈是360°，看扇形占了其中的几份。 | A full turn round the centre is 360°, and I found the sector's share of it.`,
      '360, 周角, 几份, 平均, share, full turn',
      t`整个圆的圆心角是多少？ | What is the angle all the way round?`,
    ),
  ],
  weakReason: t`半径越长，圆心角就越大。 | A longer radius makes a bigger angle.`,
};

const slices = (parts: number, taken: number) =>
  plane(
    range(parts).map((part) =>
      disc([0, 0], 3, {
        sector: [(360 * part) / parts, (360 * (part + 1)) / parts],
        tint: part < taken ? 'blue' : 'grey',
        name: part < taken ? 'taken' : 'rest',
      }),
    ),
  );

function centralAngle(parts: number, taken: number): Working {
  const each = 360 / parts;
  return {
    figure: slices(parts, taken),
    answer: amount(each * taken, 'degree'),
    routes: [`360 ÷ ${parts} × ${taken}`],
    traps: [trap(stopsAfterOneStep, each)],
    steps: [
      {
        ask: t`每一小份的圆心角是多少度？ | What is the angle at the centre of each small part?`,
        answer: amount(each, 'degree'),
        sum: `360 ÷ ${parts}`,
        nudge: t`绕圆心一整圈是多少度？ | How many degrees go all the way round the centre?`,
        pointer: t`一个周角被平均分成了${parts}份。 | A full turn is shared among ${parts} parts.`,
      },
      {
        ask: t`蓝色扇形的圆心角是多少度？ | What is the angle of the whole blue sector?`,
        sum: `${each} × ${taken}`,
        nudge: t`它由几个小扇形组成？ | How many small sectors make it up?`,
        pointer: lit(t`每份是${each}°，数数有几份。 | Each part is ${each}°. Count the parts.`, 'taken'),
      },
    ],
    explanation: t`每份是360 ÷ ${parts} = ${each}（度），${taken}份是${each * taken}°。 | Each part is 360 ÷ ${parts} = ${each} degrees, so ${taken} parts are ${each * taken}°.`,
    explainBack: SHARE_OF_A_TURN,
  };
}

export const sectorAngle = skill('sector-angle', ({ random, level }) => {
  const parts = random.pick(level([4, 6], [5, 6, 8], [8, 9, 10, 12]));
  return {
    ...centralAngle(parts, random.int(2, Math.ceil(parts / 2))),
    prompt: t`这个圆被平均分成了若干份。蓝色扇形的圆心角是多少度？ | This circle is cut into equal parts. What is the angle at the centre of the blue sector?`,
  };
});

export const mooncakeSlices = story('mooncake-slices', ({ random, level }) => {
  const [parts, child] = [random.pick(level([4, 6], [5, 6, 8], [8, 9, 10])), random.pick(CHILDREN)];
  const angle = 360 / parts;
  return {
    prompt: t`中秋节，${child}从大月饼上切走圆心角是${angle}°的一块。剩下的还能切成几块这样的扇形？ | At Mid-Autumn, ${child} cuts a slice with an angle of ${angle}° from a big mooncake. How many more such slices can be cut?`,
    figure: plane(
      disc([0, 0], 3, { sector: [angle, 360], tint: 'orange' }),
      disc(toward(angle / 2, 1), 3, { sector: [0, angle], label: `${angle}°`, name: 'slice' }),
    ),
    answer: parts - 1,
    routes: [`(360 - ${angle}) ÷ ${angle}`, `360 ÷ ${angle} - 1`],
    traps: [trap(stopsAfterOneStep, parts)],
    steps: [
      {
        ask: t`剩下部分的圆心角是多少度？ | What is the angle at the centre of what is left?`,
        answer: amount(360 - angle, 'degree'),
        sum: `360 - ${angle}`,
        nudge: t`剩下的部分也是一个扇形。 | What is left is a sector too.`,
        pointer: lit(t`从一个周角里去掉这一块。 | Take this slice from a full turn.`, 'slice'),
      },
      {
        ask: t`还能切成几块？ | How many more slices is that?`,
        sum: `${360 - angle} ÷ ${angle}`,
        nudge: t`同一个圆里，圆心角相等的扇形一样大。 | In the same circle, equal angles give equal slices.`,
        pointer: t`${360 - angle}里有几个${angle}？ | How many times does ${angle} go into ${360 - angle}?`,
      },
    ],
    solvedFigure: slices(parts, 1),
    explanation: t`剩下${360 - angle}°，每${angle}°切一块，还能切${parts - 1}块。 | ${360 - angle}° is left. At ${angle}° a slice, that makes ${parts - 1} more.`,
    explainBack: SHARE_OF_A_TURN,
  };
});

export const drawSector = drawToShow('draw-sector', ({ random }) => {
  const [from, opening] = [random.int(0, 3) * 90 + 20, random.pick([80, 100, 120])];
  const arc = range(13).map((step) => toward(from + (opening * step) / 12, 3));
  const shaded = (label: Bilingual, outline: Point[]) => ({
    label,
    figure: plane(disc([0, 0], 3, { tint: 'white' }), shape(outline), dot([0, 0])),
  });
  return {
    subject: t`扇形（涂色部分） | a shaded sector`,
    figure: plane(radiusOf(3, 'r')),
    right: shaded(t`尖端在圆点上 | Its tip is on the dot`, [[0, 0], ...arc]),
    wrong: [
      trap(
        sectorOffCentre,
        shaded(t`尖端在圆点旁边 | Its tip is past the dot`, [toward(from + opening / 2, -1.5), ...arc]),
      ),
      shaded(t`没有尖端 | It has no tip`, arc),
    ],
    steps: [
      {
        ask: t`扇形的两条直边必须是什么？ | What must a sector's two straight edges be?`,
        answer: choice(t`圆的半径 | Radii of the circle`, trap(sectorOffCentre, t`任意两条线段 | Any two segments`)),
        nudge: t`想想怎样切蛋糕才公平。 | Think how to cut a round cake fairly.`,
        pointer: lit(
          t`让这条线段绕O转一转，扫过的就是扇形。 | Swing this segment round O, and it sweeps out a sector.`,
          'radius',
        ),
      },
    ],
    writes: t`两条半径和一段弧 | Two radii and an arc`,
    pointer: t`每幅图里，直的边是从圆心出发的吗？ | In each picture, do the straight edges start at the centre?`,
    explanation: t`扇形由两条半径和它们之间的弧围成，顶点一定在圆心。 | A sector is closed in by two radii and the arc between them, so its tip is at the centre.`,
  };
});
