import { findError } from '@/content/maths/frames';
import {
  BELONGINGS,
  capital,
  CHILDREN,
  choice,
  DISTINCT_ANIMALS,
  drawn,
  faq,
  keyIdea,
  listOf,
  lit,
  newType,
  nth,
  oneOf,
  onlyFor,
  pairWhere,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type {
  Bilingual,
  Drawn,
  Figure,
  MathsPoint,
  Misconception,
  Recipe,
  StepSketch,
  Writer,
} from '@/content/maths/kit';
import { countsStartNumber } from '@/content/maths/misconceptions';
import type { ChoiceOption } from '@/shared/answer';
import { say } from '@/shared/language';

const reversesPositionWord: Misconception = {
  id: 'reverses-position-word',
  name: t`方向说反了 | Reverses a position word`,
  errorType: 'concept',
  ask: t`先用手指一指题目说的方向。是朝哪边？ | Point the way the question says. Which way is that?`,
  habit: t`把左右、上下或前后弄反了；先指出方向，再去找。 | Left and right, or another such pair, are swapped. Point the way first, then look.`,
};

interface Side {
  word: Bilingual;
  arrow: string;
  step: number;
  cue: Bilingual;
}
const ABOVE = { word: t`上面 | above`, arrow: '↑', step: -1, cue: t`想想天花板在哪里。 | Think where the ceiling is.` };
const BELOW = { word: t`下面 | below`, arrow: '↓', step: 1, cue: t`想想地板在哪里。 | Think where the floor is.` };
const AHEAD = {
  word: t`前面 | in front of`,
  arrow: '←',
  step: -1,
  cue: t`找找队伍的头。 | Find the head of the queue.`,
};
const BEHIND = { word: t`后面 | behind`, arrow: '→', step: 1, cue: t`找找队伍的尾巴。 | Find the end of the queue.` };
const LEFT = {
  word: t`左边 | to the left of`,
  arrow: '←',
  step: -1,
  cue: t`读一行字，是从这一边开始的。 | You start reading a line on that side.`,
};
const RIGHT = {
  word: t`右边 | to the right of`,
  arrow: '→',
  step: 1,
  cue: t`读一行字，是在这一边结束的。 | You finish reading a line on that side.`,
};

const pointing = ({ word, arrow, cue }: Side, thing: Drawn): StepSketch => ({
  ask: t`找${thing}的${word}，要往哪边看？ | Which way do you look to see what is ${word} the ${thing.one}?`,
  answer: oneOf(['↑', '↓', '←', '→'], arrow),
  traps: ['↑', '↓', '←', '→'].map((other) => trap(reversesPositionWord, other)),
  writes: t`${word}：${arrow} | Look this way: ${arrow}`,
  nudge: t`伸出手指，指一指。 | Point with your finger.`,
  pointer: cue,
});

const pictured = ({ thing, zh, one }: Drawn): ChoiceOption => ({
  label: say(zh, one),
  figure: { kind: 'queue', items: [thing] },
});

function lineUp({ random, level, focus }: Recipe) {
  const [side, opposite] = twoOf(
    random,
    focus === 'left-right' ? [LEFT, RIGHT] : random.chance() ? [ABOVE, BELOW] : [AHEAD, BEHIND],
  );
  const isShelf = [side, opposite].includes(ABOVE);
  const things = random.sample(isShelf ? BELONGINGS : DISTINCT_ANIMALS, isShelf ? 4 : level(4, 5, 5));
  const ends: [Bilingual, Bilingual] | undefined = [side, opposite].includes(AHEAD)
    ? [t`前 | Front`, t`后 | Back`]
    : undefined;
  const figure: Figure = {
    kind: 'queue',
    items: things.map(({ thing }) => thing),
    ends,
    ...(isShelf && { perRow: 1, look: 'shelf' }),
  };
  const at = random.int(1, things.length - 2);
  return { side, opposite, isShelf, things, figure, at, middle: nth(things, at) };
}

const nextTo = skill('next-to', (recipe) => {
  const { side, things, figure, at, middle } = lineUp(recipe);
  const found = nth(things, at + side.step);
  return {
    prompt: t`紧挨在${middle}${side.word}的是哪一个？ | What is just ${side.word} the ${middle.one}?`,
    figure,
    answer: choice(
      pictured(found),
      trap(reversesPositionWord, pictured(nth(things, at - side.step))),
      ...things.filter((thing) => thing !== middle).map(pictured),
    ),
    steps: [
      pointing(side, middle),
      {
        ask: t`往这边看，最先看到哪一个？ | Look that way. What do you come to first?`,
        nudge: t`要找紧挨着它的。 | You want the very next thing.`,
        pointer: lit(t`把手指放在这里，再挪一格。 | Put your finger here, and move a single place.`, `item:${at}`),
      },
    ],
    explanation: t`从${middle}往${side.word}看，紧挨着的是${found}。 | The ${found.one} is just ${side.word} the ${middle.one}.`,
  };
});

const howManyBeside = story('how-many-beside', (recipe) => {
  const { side, isShelf, things, figure, at, middle } = lineUp(recipe);
  const beside = range(things.length).filter((index) => Math.sign(index - at) === side.step);
  const scene = isShelf
    ? t`${recipe.random.pick(CHILDREN)}把东西收上了架子。 | The shelves have been tidied.`
    : recipe.focus === 'left-right'
      ? t`看看这张小动物的合影。 | Look at this photo of the animals.`
      : t`小动物们排队玩滑梯。 | The animals queue for the slide.`;
  return {
    prompt: sentences(
      scene,
      t`图中${middle}的${side.word}有几${isShelf ? '样东西' : '只小动物'}？ | In the picture, how many are ${side.word} the ${middle.one}?`,
    ),
    figure,
    answer: beside.length,
    traps: [
      trap(reversesPositionWord, things.length - 1 - beside.length),
      trap(
        countsStartNumber,
        beside.length + 1,
        t`${middle}自己要不要数？ | Should the ${middle.one} itself be counted?`,
      ),
    ],
    steps: [
      pointing(side, middle),
      {
        ask: t`这一边一共有几个？ | How many are on that side?`,
        writes: t`${side.word}有${beside.length}个 | ${beside.length} on that side`,
        nudge: t`${middle}自己不用数。 | Leave out the ${middle.one} itself.`,
        pointer: lit(t`数数亮起来的。 | Count what is lit.`, ...beside.map((index) => `item:${index}`)),
      },
    ],
    explanation: t`${middle}的${side.word}有${listOf(beside.map((index) => nth(things, index)))}，一共${beside.length}个。 | There {is/are} ${beside.length} ${side.word} the ${middle.one}, not counting the ${middle.one} itself.`,
  };
});

const riddle = newType('readAndApply', 'riddle', (recipe) => {
  const { side, opposite, things, figure, at, middle } = lineUp(recipe);
  const [first, second] = [nth(things, at - side.step), nth(things, at + side.step)];
  return {
    prompt: t`猜一猜：它在${first}的${side.word}，又在${second}的${opposite.word}。它是哪一个？ | A riddle: it is ${side.word} the ${first.one}, but ${opposite.word} the ${second.one}. What is it?`,
    figure,
    answer: choice(pictured(middle), ...things.map(pictured)),
    steps: [
      pointing(side, first),
      {
        ask: t`这一边，哪个又在${second}的${opposite.word}？ | On that side, which is also ${opposite.word} the ${second.one}?`,
        nudge: t`两句话都要对得上。 | Both clues must fit.`,
        pointer: lit(t`看看它们的中间。 | Look between these.`, `item:${at - 1}`, `item:${at + 1}`),
      },
    ],
    explanation: t`${middle}夹在它们中间。和不同的东西比，位置的说法就不同。 | The ${middle.one} is between them. The word you use depends on what you compare it with.`,
  };
});

function cupboard({ random, level }: Recipe) {
  const across = level(3, 4, 5);
  const things = random.sample([...BELONGINGS, ...DISTINCT_ANIMALS, drawn('car')], across * 3);
  const [row, column] = pairWhere(random, [0, 2], [1, across - 1], (down, along) => down !== along);
  const figure: Figure = { kind: 'queue', items: things.map(({ thing }) => thing), perRow: across, look: 'shelf' };
  const at = (down: number, along: number) => nth(things, down * across + along);
  return { across, row, column, figure, at, shelf: range(across).map((along) => `item:${row * across + along}`) };
}

const place = (row: number, column: number) =>
  t`从上数第${row + 1}层，从左数第${column + 1}个 | shelf ${row + 1} from the top, place ${column + 1} from the left`;

const findByClues = skill('find-by-clues', (recipe) => {
  const { across, row, column, figure, at, shelf } = cupboard(recipe);
  return {
    prompt: t`${place(row, column)}是什么？ | What is on ${place(row, column)}?`,
    figure,
    answer: choice(
      pictured(at(row, column)),
      trap(reversesPositionWord, pictured(at(row, across - 1 - column))),
      trap(reversesPositionWord, pictured(at(2 - row, column))),
      pictured(at((row + 1) % 3, column)),
    ),
    steps: [
      {
        ask: t`先找第${row + 1}层。这一层最左边是什么？ | Find shelf ${row + 1} first. What is at its left end?`,
        answer: choice(pictured(at(row, 0)), ...range(3).map((down) => pictured(at(down, 0)))),
        writes: t`找到第${row + 1}层 | Shelf ${row + 1} found`,
        nudge: t`从最高的那层开始数。 | Start counting at the top shelf.`,
        pointer: lit(t`看看亮起来的这层。 | Look at the lit shelf.`, ...shelf),
      },
      {
        ask: t`在这一层，从左数第${column + 1}个是什么？ | On that shelf, what is in place ${column + 1} from the left?`,
        nudge: t`手指不要离开这一层。 | Keep your finger on this shelf.`,
        pointer: lit(t`从这里开始数。 | Start counting here.`, nth(shelf, 0)),
      },
    ],
    explanation: t`先找层，再找第几个。${place(row, column)}是${at(row, column)}。 | Find the shelf, then the place. It is the ${at(row, column).one}.`,
  };
});

const tellWhere: Writer = (recipe) => {
  const { across, row, column, figure, at, shelf } = cupboard(recipe);
  const [child, toy] = [recipe.random.pick(CHILDREN), at(row, column)];
  const said = (down: number, along: number) => capital(place(down, along));
  return {
    prompt: t`${child}想请阿姨拿货架上的${toy}。该怎样说它的位置？ | ${child} wants the ${toy.one} from the toy shop's shelves. How should ${child.he} say where it is?`,
    figure,
    answer: choice(
      said(row, column),
      trap(reversesPositionWord, said(row, across - 1 - column)),
      trap(reversesPositionWord, said(2 - row, column)),
      said((row + 1) % 3, column),
      said((row + 2) % 3, column),
    ),
    steps: [
      {
        ask: t`${toy}在从上数第几层？ | Counting from the top, which shelf is the ${toy.one} on?`,
        answer: row + 1,
        writes: t`从上数第${row + 1}层 | Shelf ${row + 1} from the top`,
        traps: [trap(reversesPositionWord, 3 - row)],
        nudge: t`先找到它，再从最高处往下数。 | Find it, then count down from the top.`,
        pointer: lit(t`它在这里。 | Here it is.`, nth(shelf, column)),
      },
      {
        ask: t`再数它是第几个。哪句话说对了？ | Now count its place. Which says it correctly?`,
        writes: t`从左数第${column + 1}个 | Place ${column + 1} from the left`,
        nudge: t`只说哪一层，还找不到。 | The shelf alone is not enough.`,
        pointer: lit(t`从这一头数到${toy}。 | Count from this end to the ${toy.one}.`, nth(shelf, 0)),
      },
    ],
    explanation: t`${toy}在${place(row, column)}。两样都说清，别人才找得到。 | It is on ${place(row, column)}. Both parts are needed to find it.`,
  };
};

export const positionWords: MathsPoint = {
  id: 'position-words',
  name: t`上下前后左右 | Position words`,
  grade: 1,
  theme: 'positionAndMovement',
  competencies: ['spatialSense'],
  prerequisites: ['counting-objects'],
  focuses: ['up-down-front-back', 'left-right', 'seats'],
  keyTerms: ['的左边', '的右边', '的上面', '的下面', 'to the left of', 'to the right of'],
  bigIdea: t`说位置，要先看是和谁比，再看在它的哪一边。 | To say where something is, say what you compare it with, and which side it is on.`,
  commonQuestions: [
    faq(
      t`我分不清左右，怎么办？ | How can I tell left from right?`,
      '左右, 分不清, left from right',
      t`读书时，每行字从左往右读。敬队礼用的是右手。 | Each line of a book starts on the left and ends on the right.`,
    ),
    faq(
      t`图里的左右按谁来说？ | Whose left is it in a picture?`,
      '按谁, 谁的, whose',
      t`看图的时候，按你自己的左右来说。 | When you look at a picture, use your own left and right.`,
    ),
  ],
  explainBack: {
    ask: t`你是怎么找到的？ | How did you find it?`,
    keyIdeas: [
      keyIdea(
        t`我先找到从哪里开始，再朝题目说的方向看。 | I found where to start, then looked the way the question says.`,
        '先找, 方向, 往, 从, start, way, from',
        t`你的手指先放在哪里？ | Where did you put your finger first?`,
      ),
    ],
    weakReason: t`挨着的随便选一个就行。 | Either neighbour will do.`,
  },
  misconceptions: [reversesPositionWord],
  generators: [
    onlyFor(['up-down-front-back', 'left-right'], nextTo),
    onlyFor(['up-down-front-back', 'left-right'], howManyBeside),
    onlyFor(['up-down-front-back', 'left-right'], riddle),
    onlyFor(['seats'], findByClues),
    onlyFor(['seats'], story('tell-where', tellWhere)),
    onlyFor(['seats'], findError('check-place', tellWhere)),
  ],
};
