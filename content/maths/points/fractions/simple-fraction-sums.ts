import { connectIdeas, findError } from '@/content/maths/frames';
import { CHILDREN, faq, keyIdea, lit, pairWhere, sentences, skill, story, t, trap, twoOf } from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch, Working } from '@/content/maths/kit';
import { addsTopsAndBottoms, wrongOperation } from '@/content/maths/misconceptions';
import { shapesOf, TREATS } from './shaded-parts';

const wholeAsOnePart: Misconception = {
  id: 'whole-as-one-part',
  name: t`把整体1当成1份 | Treats the whole as a single part`,
  errorType: 'concept',
  ask: t`这里的“1”是其中的一小份，还是完整的一个？ | Does the whole mean a single piece, or every piece?`,
  habit: t`直接用1和分子相减；要先把1看成分子、分母相同的分数。 | The 1 is set against the top number. It must first become a fraction with all its parts.`,
};

function likeParts({ random, level, focus }: Recipe) {
  const parts = random.int(level(4, 5, 7), level(6, 8, 10));
  const adds = focus === 'add';
  const [start, change] =
    focus === 'from-one'
      ? [parts, random.int(1, parts - 1)]
      : pairWhere(random, [1, parts - 1], [1, parts - 1], (a, b) => (adds ? a + b < parts : a > b));
  const first = start === parts ? '1' : `${start}/${parts}`;
  const sign = adds ? '+' : '-';
  const end = adds ? start + change : start - change;
  return { parts, adds, start, change, end, first, sign, sum: `${first} ${sign} ${change}/${parts}` };
}

function countPieces(numbers: ReturnType<typeof likeParts>, shape: 'circle' | 'bar'): Working {
  const { parts, adds, start, change, end, first, sum } = numbers;
  const verb = adds ? t`添上 | Add` : t`去掉 | Take away`;
  const unit = `1/${parts}`;
  return {
    figure: shapesOf({ shape, parts, shaded: start, ...(adds ? { added: change } : { crossed: change }) }),
    answer: `${end}/${parts}`,
    routes: [sum],
    traps: [
      adds && trap(addsTopsAndBottoms, `${end}/${parts * 2}`),
      start === parts && change > 1 && trap(wholeAsOnePart, `${change - 1}/${parts}`),
      !adds &&
        start + change <= parts &&
        trap(
          wrongOperation,
          `${start + change}/${parts}`,
          t`去掉一些以后，剩下的应该变多还是变少？ | When some is taken away, should more be left, or less?`,
        ),
    ],
    steps: [
      {
        ask: t`${first}里面有几个${unit}？ | How many lots of ${unit} are in ${first}?`,
        answer: start,
        writes: t`${first}是${start}个${unit} | ${first} is ${start} lot(s) of ${unit}`,
        nudge: t`图里的每个小份都同样大。 | Every piece in the picture is the same size.`,
        pointer: lit(t`数数一开始涂了色的有几份。 | Count the pieces that were shaded at the start.`, 'shaded'),
      },
      {
        ask: t`${verb}${change}个${unit}，现在有几个${unit}？ | ${verb} ${change} lot(s) of ${unit}. How many lots are there now?`,
        answer: end,
        writes: t`${verb}${change}个，是${end}个${unit} | ${verb} ${change}: ${end} lot(s) of ${unit}`,
        nudge: t`就像数苹果那样，数同样大的小份。 | Count the equal pieces just as you would count apples.`,
        pointer: lit(
          adds
            ? t`把不同颜色的小份合起来数。 | Count the pieces of both colours together.`
            : t`数数涂了色又没被划掉的。 | Count the shaded pieces that are not crossed out.`,
          'shape:0',
        ),
      },
      {
        ask: t`用分数表示，${sum}是多少？ | As a fraction, what is ${sum}?`,
        sum,
        nudge: t`每份的大小变了吗？ | Have the pieces changed size?`,
        pointer: lit(
          t`整体仍然平均分成${parts}份，变的只是取的份数。 | The whole still has ${parts} equal parts. Only the number taken has changed.`,
          'shape:0',
        ),
      },
    ],
    explanation: t`${first}是${start}个${unit}，${verb}${change}个，是${end}个${unit}，所以${sum} = ${end}/${parts}。
      | ${first} is ${start} lot(s) of ${unit}. ${verb} ${change} and you have ${end}, so ${sum} = ${end}/${parts}.`,
  };
}

function bareSum(recipe: Recipe): Sketch {
  const numbers = likeParts(recipe);
  return { ...countPieces(numbers, 'bar'), prompt: t`${numbers.sum}等于多少？ | What is ${numbers.sum}?` };
}

const teaTime = story('tea-time', (recipe) => {
  const numbers = likeParts(recipe);
  const { first, adds, start, parts, change } = numbers;
  const { whole, the, shape } = recipe.random.pick(TREATS);
  const [child, friend] = twoOf(recipe.random, CHILDREN);
  const eaten = `${change}/${parts}`;
  const opening =
    start === parts
      ? t`桌上有${whole}。 | There is ${whole} on the table.`
      : t`${whole}还剩${first}。 | There is ${first} of ${whole} on the table.`;
  return {
    ...countPieces(numbers, shape),
    prompt: adds
      ? t`${child}吃了${whole}的${first}，${friend}吃了它的${eaten}。两人一共吃了${the}的几分之几？
        | ${child} eats ${first} of ${whole}, and ${friend} eats ${eaten} of it. What fraction do they eat in all?`
      : sentences(
          opening,
          t`${child}吃掉了整个的${eaten}，还剩几分之几？ | ${child} eats ${eaten} of the whole. What fraction is left?`,
        ),
  };
});

const sameAsTens = connectIdeas('same-as-tens', (recipe) => {
  const numbers = likeParts(recipe);
  const { start, change, end, parts, sign, sum } = numbers;
  const { figure, steps } = countPieces(numbers, 'bar');
  const tens = `${start * 10} ${sign} ${change * 10}`;
  return {
    scene: t`比一比${tens}和${sum}。 | Compare ${tens} with ${sum}.`,
    figure,
    right: t`都是在算同样大的单位有几个 | Both count units of the same size`,
    wrong: [
      trap(addsTopsAndBottoms, t`都要把每个数字分别相加减 | Both add or subtract every digit you see`),
      t`得数末尾都要添0 | Both answers need a zero at the end`,
    ],
    steps: steps.slice(0, 2),
    pointer: t`${start * 10}是${start}个十。${start} ${sign} ${change}在两道题里各算的是什么？ | ${start * 10} is ${start} ten(s). What does ${start} ${sign} ${change} count in each?`,
    explanation: t`两道题都在算${start} ${sign} ${change} = ${end}：一道得${end}个十，一道得${end}个1/${parts}。
      | Both use ${start} ${sign} ${change} = ${end}. One gives ${end} ten(s), and the other ${end} lot(s) of 1/${parts}.`,
  };
});

export const simpleFractionSums: MathsPoint = {
  id: 'simple-fraction-sums',
  name: t`分数的简单计算 | Simple fraction sums`,
  grade: 3,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'numberSense'],
  prerequisites: ['simple-fractions'],
  focuses: ['add', 'subtract', 'from-one'],
  keyTerms: ['还剩几分之几', '一共吃了这个', 'what fraction is left'],
  bigIdea: t`分母相同，每份就同样大。加减的是份数，每份的大小不变。 | With the same bottom number, the pieces are the same size. You add or take away pieces, and their size stays.`,
  commonQuestions: [
    faq(
      t`分母为什么不变？ | Why doesn't the bottom number change?`,
      '分母, 不变, 下面, bottom, denominator',
      t`分母说的是整体分成了几份。我们没有重新切，它就不会变。 | It tells how the whole was cut. Nobody has cut it again, so it stays.`,
    ),
    faq(
      t`整数怎么减分数？ | How do I take a fraction from a whole?`,
      '整数, 整个, 怎么减, whole, from one',
      t`把完整的那个也照样切开，看看它一共有几份，再减。 | Cut the whole in the same way, see how many pieces it has, and take some away.`,
    ),
  ],
  explainBack: {
    ask: t`为什么只算分子，分母不变？ | Why does only the top number change?`,
    keyIdeas: [
      keyIdea(
        t`每份的大小没变，变的只是份数。 | The pieces stay the same size. Only how many there are changes.`,
        '大小, 份数, 几个, 同样大, 一样大, 平均分, same size, how many, pieces, parts',
        t`算完以后，每一小份变大或变小了吗？ | Did the pieces get any bigger or smaller?`,
      ),
    ],
    weakReason: t`因为分母比较大，不好算。 | The bottom numbers are too big to work with.`,
  },
  misconceptions: [wholeAsOnePart],
  generators: [skill('bare-sum', bareSum), teaTime, sameAsTens, findError('check-a-friend', bareSum)],
};
