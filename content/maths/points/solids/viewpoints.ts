import { findError } from '@/content/maths/frames';
import { becoming, oblong, plane, pts, shape, standing } from '@/content/maths/geometry';
import {
  choice,
  DISTINCT_ANIMALS,
  drawn,
  faq,
  keyIdea,
  listOf,
  lit,
  nth,
  oneOf,
  onlyFor,
  skill,
  story,
  t,
  trap,
  whether,
} from '@/content/maths/kit';
import type { Bilingual, Drawn, Figure, MathsPoint, Random, Writer } from '@/content/maths/kit';
import type { ChoiceOption } from '@/shared/answer';
import type { Point, Thing } from '@/shared/figures';
import type { PlaneFigure } from '@/shared/figures/plane';
import type { SolidFigure } from '@/shared/figures/solids';
import { seenFrom } from './random-models';
import { viewsWrongSide } from './view-misconceptions';

const FACES = ['front', 'right', 'top'] as const;

const markedBox: Writer = ({ random, focus }) => {
  const [marks, side] = [random.sample([3, 4, 5, 7, 8], 3), random.pick(FACES)];
  const mark = nth(marks, FACES.indexOf(side));
  const box: SolidFigure = {
    kind: 'solid',
    solid: 'cube',
    faces: { front: `${nth(marks, 0)}`, right: `${nth(marks, 1)}`, top: `${nth(marks, 2)}` },
  };
  const asksWho = focus === 'who-sees';
  return {
    prompt: asksWho
      ? t`小猫只看到盒子上的${mark}。它是从哪边看的？ | A cat sees only the ${mark} on this box. Where is it looking from?`
      : t`顺着箭头看盒子，看到的是几？ | Look at the box along the arrow. Which number do you see?`,
    figure: asksWho ? box : { ...box, eye: side },
    answer: asksWho ? oneOf(FACES.map(seenFrom), seenFrom(side)) : mark,
    traps: (asksWho ? FACES.map(seenFrom) : marks).map((other) => trap(viewsWrongSide, other)),
    steps: [
      {
        ask: t`正对着盒子的一边看，能看到什么？ | When you look straight at a side of a box, what can you see?`,
        answer: whether(true, t`只有对着你的那面 | Just the face towards you`, t`盒子所有的面 | Every face of the box`),
        nudge: t`把文具盒举到眼前试一试。 | Hold up your pencil case and try it.`,
        pointer: t`背面和旁边，还看得见吗？ | Can you still see its back, or its sides?`,
      },
      {
        ask: asksWho
          ? t`写着${mark}的面，朝着哪边？ | Which way does the face with the ${mark} point?`
          : t`对着眼睛的那面写着几？ | What is on the face towards the eyes?`,
        writes: t`${seenFrom(side)}是${mark} | ${seenFrom(side)}: ${mark}`,
        nudge: t`想象你自己走到那里去看。 | Imagine going there to look for yourself.`,
        pointer: lit(t`看看亮起来的面。 | Look at the lit face.`, `face:${side}`),
      },
    ],
    explanation: t`${seenFrom(side)}，正对着的是写着${mark}的面。 | ${seenFrom(side)}, the face towards you is the one with the ${mark}.`,
  };
};

const GABLE = shape(pts`0,0 3,0 3,2 1.5,3.2 0,2`, { tint: 'orange', name: 'front' });
const DOOR = shape(oblong(1, 1.5, [1, 0]), { tint: 'green', name: 'door' });
const HOUSE = [
  GABLE,
  DOOR,
  shape(pts`3,0 5.4,1.2 5.4,3.2 3,2`, { tint: 'orange', name: 'side' }),
  shape(pts`3,2 5.4,3.2 3.9,4.4 1.5,3.2`, { tint: 'red', name: 'roof' }),
  shape(pts`3.7,1 4.7,1.5 4.7,2.3 3.7,1.8`, { name: 'window' }),
];
const STANDS: { spot: Point; where: Bilingual; sees: Bilingual; view: PlaneFigure }[] = [
  { spot: [-0.6, -1.2], where: t`前 | Front`, sees: t`有门的墙 | The wall with the door`, view: plane(GABLE, DOOR) },
  {
    spot: [7.4, 0.4],
    where: t`旁边 | Side`,
    sees: t`有窗的墙 | The wall with the window`,
    view: plane(
      shape(oblong(4, 2), { tint: 'orange' }),
      shape(oblong(4, 1.2, [0, 2]), { tint: 'red' }),
      shape(oblong(1.6, 0.8, [1.2, 0.65])),
    ),
  },
  {
    spot: [2, 5.8],
    where: t`上 | Above`,
    sees: t`屋顶 | The roof`,
    view: plane([0, 1.5].map((x) => shape(oblong(1.5, 4, [x, 0]), { tint: 'red' }))),
  },
];

const toyHouse = story('toy-house', ({ random, focus }) => {
  const watchers = [...random.sample(DISTINCT_ANIMALS, 2), drawn('bird')];
  const at = random.int(0, 2);
  const [{ sees, view }, watcher] = [nth(STANDS, at), nth(watchers, at)];
  const scene = plane(
    HOUSE,
    STANDS.map(({ spot, where }, index) =>
      standing(spot, nth(watchers, index).thing, focus === 'who-sees' ? '' : where),
    ),
  );
  const name = (animal: Drawn) => t`${animal} | The ${animal.one}`;
  const amongSights = choice(sees, ...STANDS.map((stand) => stand.sees));
  const explanation = t`位置不同，拍到的就不同。${watcher}正对着${sees}，拍到的就是它。 | Each place gives a different photo. ${sees} is what faces the ${watcher.one}.`;
  if (focus === 'who-sees')
    return {
      prompt: t`小动物们给小屋拍照。箭头指的这张是谁拍的？ | The animals take photos of a hut. Who took the photo after the arrow?`,
      figure: becoming(scene, view),
      answer: choice(name(watcher), ...watchers.map((other) => trap(viewsWrongSide, name(other)))),
      steps: [
        {
          ask: t`照片里拍到了什么？ | What is in the photo?`,
          answer: amongSights,
          nudge: t`找找它特别的地方。 | Look for what is special about it.`,
          pointer: t`绿色的是门，蓝色的是窗。 | The door is green, and the window is blue.`,
        },
        {
          ask: t`谁正对着那里？ | Who is facing that part?`,
          nudge: t`在小屋上找到这一部分。 | Find that part on the hut.`,
          pointer: t`从那里直直地往外看，会看到谁？ | Look straight out from there. Who do you see?`,
        },
      ],
      explanation,
    };
  return {
    prompt: t`${watcher}给小屋拍了一张照片。是哪一张？ | The ${watcher.one} takes a photo of the hut. Which photo is it?`,
    figure: scene,
    answer: choice(
      { label: sees, figure: view },
      ...STANDS.map((stand) => trap(viewsWrongSide, { label: stand.sees, figure: stand.view })),
    ),
    steps: [
      {
        ask: t`${watcher}看得到门吗？ | Can the ${watcher.one} see the door?`,
        answer: whether(at === 0, t`看得到 | Yes`, t`看不到 | No`),
        writes: at === 0 ? t`门对着它 | The door faces it` : t`门没有对着它 | The door does not face it`,
        nudge: t`想象你就是${watcher}。 | Imagine that you are the ${watcher.one}.`,
        pointer: lit(t`门朝着谁？ | Who is the door facing?`, 'door'),
      },
      {
        ask: t`哪张是它拍的？ | Which photo did it take?`,
        nudge: t`它只能拍到对着它的地方。 | It can only photograph what faces it.`,
        pointer: lit(t`从这里直直地看向小屋。 | Look straight at the hut from here.`, watcher.thing),
      },
    ],
    explanation,
  };
});

function tableTop(random: Random) {
  const [small, boxSide, watchers] = [
    random.pick([drawn('apple'), drawn('cup'), drawn('pear')]),
    random.pick([1, -1]),
    random.sample(DISTINCT_ANIMALS, 3),
  ];
  const near: Thing[] = boxSide < 0 ? ['box', small.thing] : [small.thing, 'box'];
  const sights = [near, [...near].reverse(), near.filter((thing) => thing === 'box')].map(
    (things): ChoiceOption & { figure: Figure } => ({
      label: t`从左往右：${listOf(things.map(drawn))} | From the left: ${listOf(things.map((thing) => drawn(thing).one))}`,
      figure: { kind: 'queue', items: things.map((thing) => ({ thing, small: thing !== 'box' })) },
    }),
  );
  const figure = plane(
    shape(oblong(4.4, 2, [-2.2, -1]), { tint: 'grey' }),
    { point: [boxSide, 0], thing: 'box', name: 'box', large: true },
    { point: [-boxSide, 0], thing: small.thing, small: true },
    pts`0,-2 0,2 ${boxSide * 3.3},0`.map((spot, index) => standing(spot, nth(watchers, index).thing)),
  );
  const at = random.pick([0, 1, 1, 2]);
  const watcher = nth(watchers, at);
  const stances = [t`和我们同一边 | On our side`, t`在我们对面 | Opposite us`, t`在箱子那一头 | At the box's end`];
  const explanation = nth(
    [
      t`${watcher}和我们在同一边，看到的左右也和我们一样。 | The ${watcher.one} is on our side, so its left and right match ours.`,
      t`${watcher}在我们对面，看到的左右正好相反。 | The ${watcher.one} is opposite us, so it sees left and right swapped.`,
      t`从${watcher}那里看，大箱子挡住了${small}。 | From where the ${watcher.one} is, the big box hides the ${small.one}.`,
    ],
    at,
  );
  return {
    small,
    watchers,
    watcher,
    sights,
    sight: nth(sights, at),
    figure,
    stance: oneOf(stances, nth(stances, at)),
    explanation,
  };
}

const acrossTheTable: Writer = ({ random }) => {
  const { small, watcher, sights, sight, figure, stance, explanation } = tableTop(random);
  return {
    prompt: t`桌上有大箱子和${small}。${watcher}看到的是什么样？ | A big box and a(n) ${small.one} are on a table. What does the ${watcher.one} see?`,
    figure,
    answer: choice(
      sight,
      ...sights.map((other) =>
        trap(
          viewsWrongSide,
          other,
          t`想象你走到${watcher}那里。你的左手边是什么？ | Imagine going to where the ${watcher.one} is. What is by your left hand?`,
        ),
      ),
    ),
    steps: [
      {
        ask: t`我们在图的下方看。${watcher}在哪里？ | We are looking from the bottom of the picture. Where is the ${watcher.one}?`,
        answer: stance,
        nudge: t`先在图上找到它。 | Find it in the picture first.`,
        pointer: lit(t`它挨着桌子的哪条边？ | Which edge of the table is it by?`, watcher.thing),
      },
      {
        ask: t`从那里看，是哪一幅？ | Which picture do you get from there?`,
        nudge: t`左右会变吗？会有东西被挡住吗？ | Do left and right change? Is anything hidden?`,
        pointer: t`转一转手机，让${watcher}靠近你。 | Turn your phone until the ${watcher.one} is nearest you.`,
      },
    ],
    explanation,
  };
};

const whoseDrawing = story('whose-drawing', ({ random }) => {
  const { watchers, watcher, sight, figure, stance, explanation } = tableTop(random);
  const name = (animal: Drawn) => t`${animal}画的 | The ${animal.one}'s`;
  return {
    prompt: t`小动物们围着桌子画画。箭头指的这幅是谁画的？ | The animals sit round a table, and draw what they see. Whose drawing is after the arrow?`,
    figure: becoming(figure, sight.figure),
    answer: choice(name(watcher), ...watchers.map((other) => trap(viewsWrongSide, name(other)))),
    steps: [
      {
        ask: t`我们在图的下方看。画这幅画的，应该坐在哪里？ | We are looking from the bottom of the picture. Where must the artist be sitting?`,
        answer: stance,
        nudge: t`画里的东西都在吗？ | Is everything there in the drawing?`,
        pointer: t`比一比，画里的左右和我们看到的一样吗？ | Are its left and right the same as ours?`,
      },
      {
        ask: t`坐在那里的是谁？ | So whose drawing is it?`,
        nudge: t`回到桌子那幅图里找。 | Look back at the table.`,
        pointer: lit(t`绕着桌子，找到那个位置。 | Go round the table to that place.`, 'shape'),
      },
    ],
    explanation,
  };
});

export const viewpoints: MathsPoint = {
  id: 'viewpoints',
  name: t`从不同位置观察物体 | Looking from different places`,
  grade: 1,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense'],
  prerequisites: ['position-words'],
  focuses: ['who-sees', 'which-view', 'two-objects'],
  keyTerms: ['是谁看到的', '谁看到', '谁拍的', 'who sees'],
  bigIdea: t`站的位置不同，看到的样子也不同。想知道别人看到什么，就想象站到那里去。 | Things look different from different places. To know what someone sees, imagine standing where they are.`,
  commonQuestions: [
    faq(
      t`想不出来怎么办？ | What if I cannot picture it?`,
      '想不出, 不会想, cannot picture',
      t`找个玩具放在桌上，绕着它走一圈，边走边看。 | Put a toy on the table, and walk round it, looking as you go.`,
    ),
    faq(
      t`为什么有的地方看不到？ | Why can't I see some parts?`,
      '看不到, 挡, see some, hidden',
      t`近处的东西，会挡住它后面的。 | Whatever is near you hides what is behind it.`,
    ),
  ],
  explainBack: {
    ask: t`你怎么知道别人看到了什么？ | How did you know what someone else sees?`,
    keyIdeas: [
      keyIdea(
        t`我想象站到那个位置，看什么正对着我。 | I imagined standing there, and saw what was facing me.`,
        '想象, 站, 对着, 位置, imagine, stand, facing',
        t`如果你在那里，面前是什么？ | If you were there, what would be in front of you?`,
      ),
    ],
    weakReason: t`大家看到的都和我一样。 | Everyone sees just what I see.`,
  },
  misconceptions: [viewsWrongSide],
  generators: [
    onlyFor(['who-sees', 'which-view'], skill('marked-box', markedBox)),
    onlyFor(['who-sees', 'which-view'], toyHouse),
    onlyFor(['who-sees', 'which-view'], findError('check-box', markedBox)),
    onlyFor(['two-objects'], skill('across-the-table', acrossTheTable)),
    onlyFor(['two-objects'], whoseDrawing),
    onlyFor(['two-objects'], findError('check-table', acrossTheTable)),
  ],
};
