import { amount, CHILDREN, choice, faq, keyIdea, lit, newType, nth, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, MathsPoint, Recipe, StepSketch } from '@/content/maths/kit';
import { neighbourAsOpposite } from './view-misconceptions';
import { BOX_FACES, type BoxFace } from '@/shared/figures/solids';
import type { Wording } from '@/shared/language';

const OPPOSITE: Record<BoxFace, BoxFace> = {
  front: 'back',
  back: 'front',
  left: 'right',
  right: 'left',
  top: 'bottom',
  bottom: 'top',
};

const PICTURES = [
  [t`猫 | cat`, t`狗 | dog`, t`牛 | cow`, t`猪 | pig`, t`鸡 | hen`, t`鱼 | fish`],
  [t`日 | sun`, t`星 | star`, t`雨 | rain`, t`海 | sea`, t`山 | hill`, t`树 | tree`],
];
const NUMBERS = [1, 2, 3, 4, 5, 6];

function openedBox({ random, difficulty }: Recipe) {
  const edges = random.shuffle(difficulty === 3 ? [3, 3, 4] : [3, 4, 5]);
  const face = random.pick(BOX_FACES);
  const opposite = OPPOSITE[face];
  return {
    face,
    opposite,
    neighbours: BOX_FACES.filter((other) => other !== face && other !== opposite),
    netWith: (mark: (marked: BoxFace) => Wording): Figure => ({
      kind: 'boxNet',
      size: [nth(edges, 0), nth(edges, 1), nth(edges, 2)],
      faces: Object.fromEntries(BOX_FACES.map((marked) => [marked, mark(marked)])),
    }),
  };
}

const onFaces =
  <T>(marks: T[]) =>
  (face: BoxFace) =>
    nth(marks, BOX_FACES.indexOf(face));

const countNeighbours = (face: BoxFace): StepSketch => ({
  ask: t`想象把它折回盒子。亮起来的面会和几个面挨着？ | Imagine folding it back into a box. How many faces will touch the lit face?`,
  answer: 4,
  lights: [`face:${face}`],
  writes: t`挨着的面不会相对 | Faces that touch are never opposite`,
  nudge: t`想想教室的地面，它和哪些墙挨着？ | Think of your classroom floor. Which walls does it touch?`,
  pointer: lit(
    t`折好以后，它的每条边都连着另外的面。数数它的边。 | Once folded, each of its sides joins another face. Count its sides.`,
    `face:${face}`,
  ),
});

const findingOpposite = (face: BoxFace) => ({
  nudge: t`相对的面形状、大小都相同，而且不挨着。 | Opposite faces have the same shape and size, and never touch.`,
  pointer: lit(
    t`从亮起来的面出发，沿直线跳过紧挨着的面，会落在哪里？ | Go straight on from the lit face, and jump over its neighbour. Where do you land?`,
    `face:${face}`,
  ),
});

const giftBox = story('gift-box', (recipe) => {
  const { random } = recipe;
  const { face, opposite, neighbours, netWith } = openedBox(recipe);
  const wordOn = onFaces(random.shuffle(random.pick(PICTURES)));
  const child = random.pick(CHILDREN);
  return {
    prompt: t`${child}把一个写着字的纸盒剪开、铺平。原来“${wordOn(face)}”的对面是什么字？ | ${child} cuts open a box with a word on each face, and lays it flat. Which word was opposite "${wordOn(face)}"?`,
    figure: netWith(wordOn),
    answer: choice(wordOn(opposite), ...neighbours.map((other) => trap(neighbourAsOpposite, wordOn(other)))),
    steps: [
      {
        ask: t`这个纸盒一共有几个面？ | How many faces does the box have?`,
        answer: 6,
        writes: t`长方体有6个面 | A cuboid has 6 faces`,
        nudge: t`剪开铺平以后，面没有变多，也没有变少。 | Laying it flat neither adds a face nor loses any.`,
        pointer: t`每个面上都写着字，点着字数一数。 | Each face has a word on it. Touch the words as you count.`,
      },
      countNeighbours(face),
      {
        ask: t`剩下那个不挨着的面，就在“${wordOn(face)}”的对面。它是哪个字？ | The face that is left over is opposite "${wordOn(face)}". Which word is on it?`,
        writes: t`${wordOn(face)} ↔ ${wordOn(opposite)} | ${wordOn(face)} ↔ ${wordOn(opposite)}`,
        ...findingOpposite(face),
      },
    ],
    explanation: t`“${wordOn(face)}”和“${wordOn(opposite)}”这两个面一样大，中间隔着一个面，折起来正好相对。 | "${wordOn(face)}" and "${wordOn(opposite)}" are the same size with one face between them, so they fold up opposite each other.`,
  };
});

const faceOnTop = skill('face-on-top', (recipe) => {
  const { face, opposite, neighbours, netWith } = openedBox(recipe);
  const numberOn = onFaces(recipe.random.shuffle(NUMBERS));
  const [below, above] = [numberOn(face), numberOn(opposite)];
  return {
    prompt: t`把这张纸折成长方体，让${below}号面贴着桌子。朝上的是几号面？ | Fold this into a box and stand it on face ${below}. Which number is on top?`,
    figure: netWith((marked) => String(numberOn(marked))),
    answer: above,
    traps: neighbours.map((other) => trap(neighbourAsOpposite, numberOn(other))),
    steps: [
      countNeighbours(face),
      {
        ask: t`挨着它的面都会立起来。剩下哪个面盖在上面？ | The faces that touch it will stand up as walls. Which number is left to be the lid?`,
        writes: `${below} ↔ ${above}`,
        ...findingOpposite(face),
      },
    ],
    explanation: t`${below}号面和${above}号面中间隔着一个面，折起来相对，所以${above}号面朝上。 | Faces ${below} and ${above} have one face between them, so they fold up opposite, with ${above} on top.`,
  };
});

const equalPairs = newType('readAndApply', 'equal-pairs', (recipe) => {
  const { random, difficulty } = recipe;
  const { face, opposite, neighbours, netWith } = openedBox(recipe);
  const sum = recipe.level(12, 30, 50);
  const smaller = random.sample([2, 3, 4, 5], 3).map((value) => value * difficulty);
  const numberOn = onFaces(smaller.flatMap((value) => random.shuffle([value, sum - value])));
  const [missing, partner] = [numberOn(face), numberOn(opposite)];
  return {
    prompt: t`有一种“幸运盒”，相对两个面上的数加起来都是${sum}。这是它的展开图，“?”处应该写几？ | On a "lucky box", the numbers on opposite faces always add up to ${sum}. Here it is unfolded. What belongs on the "?" face?`,
    figure: netWith((marked) => (marked === face ? '?' : String(numberOn(marked)))),
    answer: amount(missing),
    traps: neighbours.map((other) => trap(neighbourAsOpposite, sum - numberOn(other))),
    steps: [
      {
        ask: t`折起来以后，“?”对面的数是几？ | Once it is folded, which number is opposite the "?" face?`,
        answer: partner,
        writes: `? ↔ ${partner}`,
        traps: neighbours.map((other) => trap(neighbourAsOpposite, numberOn(other))),
        ...findingOpposite(face),
      },
      {
        ask: t`那“?”处应该写几？ | So what belongs on the "?" face?`,
        sum: `${sum} - ${partner}`,
        nudge: t`再读读幸运盒的规则。 | Read the lucky box's rule again.`,
        pointer: lit(
          t`${partner}再添上多少是${sum}？ | What must you add to ${partner} to make ${sum}?`,
          `face:${face}`,
          `face:${opposite}`,
        ),
      },
    ],
    explanation: t`“?”的对面是${partner}，${sum} - ${partner} = ${missing}。 | The "?" face is opposite ${partner}, and ${sum} - ${partner} = ${missing}.`,
  };
});

export const boxNets: MathsPoint = {
  id: 'box-nets',
  name: t`长方体纸盒的展开 | Unfolding a box`,
  grade: 3,
  theme: 'shapesAndMeasuring',
  competencies: ['spatialSense', 'reasoning'],
  prerequisites: ['views-of-objects'],
  keyTerms: ['纸盒', '相对的面'],
  bigIdea: t`纸盒的面两两相对。相对的面完全一样，展开以后不会挨在一起。 | A box's faces come in opposite pairs. Opposite faces are just alike, and never touch when it is unfolded.`,
  commonQuestions: [
    faq(
      t`为什么挨着的面不能相对？ | Why can't touching faces be opposite?`,
      '为什么, 挨着, 相邻, why, touch, next to',
      t`挨着的面共用一条边，折起来就成了墙角。相对的面像地面和天花板，碰不到一起。 | Touching faces share an edge, so they fold into a corner. Opposite faces are like floor and ceiling: they never meet.`,
    ),
    faq(
      t`想象不出来怎么办？ | What if I can't picture it?`,
      '想象, 想不出, 怎么折, picture, imagine, fold',
      t`先按住某个面当地面，再把它旁边的面慢慢立起来。也可以找个牙膏盒剪开试试。 | Hold a face down as the floor, and lift its neighbours in turn. You could also open up a toothpaste box.`,
    ),
  ],
  explainBack: {
    ask: t`在展开图上，你是怎么找到相对的面的？ | How do you find opposite faces on the unfolded box?`,
    keyIdeas: [
      keyIdea(
        t`相对的面不挨着，中间隔着一个面。 | Opposite faces don't touch: there is one face between them.`,
        '隔, 不挨, 不相邻, 跳, between, skip, jump, touch',
        t`相对的两个面，会连在一起吗？ | Can two opposite faces be joined to each other?`,
      ),
      keyIdea(
        t`相对的面形状和大小都一样。 | Opposite faces have the same shape and size.`,
        '一样, 相同, same, alike, match',
        t`比比它们的形状和大小，你发现了什么？ | Compare their shapes and sizes. What do you notice?`,
      ),
    ],
    weakReason: t`离得最近的两个面就是相对的。 | The two faces nearest each other are opposite.`,
  },
  misconceptions: [neighbourAsOpposite],
  generators: [giftBox, faceOnTop, equalPairs],
};
