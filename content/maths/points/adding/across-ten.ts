import { severalMethods } from '@/content/maths/frames';
import { keyIdea, lit, nth, skill, t, trap, type Misconception } from '@/content/maths/kit';
import { breakTen, makeTen } from '@/content/maths/methods';
import type { ExplainBack } from '@/shared/item';
import { hopping } from './hands-on';
import { comingAndGoing } from './small-facts';
import { equation, mixesWholeAndPart, practise, written, type DrawSum, type Method } from './sums';

export const keepsWhatWasMoved: Misconception = {
  id: 'keeps-what-was-moved',
  name: t`凑十后忘了减 | Makes ten but keeps what was moved`,
  errorType: 'calculation',
  ask: t`拿去凑十的那几个，还在原来那一堆里吗？ | Are those you moved to make ten still in their old pile?`,
  habit: t`把大数凑成10以后，另一个加数没有相应地减少。 | One number is made up to 10, but the other is not made smaller to match.`,
};

export const forgetsTheOtherOnes: Misconception = {
  id: 'forgets-the-other-ones',
  name: t`破十后忘了加 | Takes from ten and forgets the rest`,
  errorType: 'calculation',
  ask: t`10里剩下的算对了。旁边那几个还在吗？ | What is left of the 10 is right. Are the others still there?`,
  habit: t`从10里减完以后，忘了加上原来个位上的数。
    | After subtracting from the 10, the child forgets to add the ones that were there already.`,
};

const acrossTen: Method = (a, operator, b) =>
  operator === '+'
    ? { ...makeTen(a, b), traps: [trap(keepsWhatWasMoved, 10 + Math.min(a, b))] }
    : { ...breakTen(a, b), traps: [trap(forgetsTheOtherOnes, 10 - b)] };

export const crossingPractice = (draw: DrawSum) => [
  skill('across-ten', practise(draw, acrossTen)),
  comingAndGoing(draw, acrossTen),
  hopping(draw),
];

export const sameAsTenPlus = (draw: DrawSum) =>
  severalMethods('ten-plus', (recipe) => {
    const sum = draw(recipe);
    const [a, , b] = sum;
    const [small, { figure, steps, explanation }] = [Math.min(a, b), makeTen(a, b)];
    return {
      scene: t`移一移，先装满一盒。 | Move some to fill a frame first.`,
      subject: written(sum),
      figure,
      right: `10 + ${a + b - 10}`,
      wrong: [trap(keepsWhatWasMoved, `10 + ${small}`), `10 + ${10 - Math.max(a, b)}`, `10 + ${small + 1}`],
      steps: [nth(steps, 0)],
      pointer: lit(t`移走以后，这一盒还剩几个？ | After the move, how many stay in this frame?`, 'frame:1'),
      explanation,
    };
  });

export const thinkAddition = (draw: DrawSum) =>
  severalMethods('think-addition', (recipe) => {
    const sum = draw(recipe);
    const [a, , b] = sum;
    const thinking = (first: number, second: number) =>
      t`想${equation([first, '+', second])} | Think ${equation([first, '+', second])}`;
    return {
      scene: t`想一道加法，就能直接知道得数。 | A single addition fact tells you the answer straight away.`,
      subject: written(sum),
      figure: { kind: 'bond', whole: a, parts: [b, '?'] },
      right: thinking(b, a - b),
      wrong: [
        trap(mixesWholeAndPart, thinking(a, b)),
        trap(forgetsTheOtherOnes, thinking(b, 10 - b), t`要凑成的是10，还是${a}？ | Are we making 10, or ${a}?`),
        thinking(b, a - 10),
      ],
      steps: [
        {
          ask: t`去掉的和剩下的，合起来应该是几？ | What must the part taken and the part left make together?`,
          answer: a,
          writes: `${b} + □ = ${a}`,
          nudge: t`把去掉的放回去，就和原来一样多。 | Put back what was taken, and you have what you started with.`,
          pointer: lit(t`看最上面的数。 | Look at the top number.`, 'whole'),
        },
      ],
      pointer: t`哪个加法的得数是${a}？ | Which addition makes ${a}?`,
      explanation: t`因为${equation([b, '+', a - b])}，所以${equation(sum)}。
        | Since ${equation([b, '+', a - b])}, we know ${equation(sum)}.`,
    };
  });

export const MAKING_TEN: ExplainBack = {
  ask: t`你是怎么凑十的？ | How did you make ten?`,
  keyIdeas: [
    keyIdea(
      t`拆开小的数，先凑成10，再加剩下的。 | I split the smaller number, make 10, then add the rest.`,
      '凑成, 凑十, 凑10, 拆, 分成, make 10, make ten, split, fill',
      t`你从哪个数里拿了几个？为什么？ | Which number did you take some from, and why?`,
    ),
  ],
  weakReason: t`把大的数直接当成10。 | I just call the bigger number 10.`,
};

export const BREAKING_TEN: ExplainBack = {
  ask: t`个位不够减，你是怎么办的？ | There were too few ones. What did you do?`,
  keyIdeas: [
    keyIdea(
      t`先从10里减，再加上另外的几个。 | I take it from the 10, then add the other ones.`,
      '从10, 从十, 10减, 十减, 破十, 想加, 分成, from the 10, from 10, from ten, split, think of adding',
      t`你是从哪一部分里减的？ | Which part did you take it from?`,
    ),
  ],
  weakReason: t`不够减，就倒过来减。 | If there are too few, I subtract the other way round.`,
};
