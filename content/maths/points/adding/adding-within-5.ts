import { poseProblem } from '@/content/maths/frames';
import { choice, count, faq, FOODS, onlyFor, t, trap, type Bilingual, type MathsPoint } from '@/content/maths/kit';
import { onBoard } from '@/content/maths/methods';
import { choosesWrongOperation } from '@/content/maths/misconceptions';
import { hopping } from './hands-on';
import { factPractice, SMALL_FACT_EXPLAINING } from './small-facts';
import { factOf, type DrawSum } from './sums';

const sum: DrawSum = ({ random, level }) => factOf(random, random.int(level(2, 3, 4), level(4, 5, 5)), '+');

const tellAStory = poseProblem('tell-a-story', (recipe) => {
  const [a, , b] = recipe.random.until(
    () => sum(recipe),
    ([first, , second]) => first > second,
  );
  const food = recipe.random.pick(FOODS);
  const tale = (change: Bilingual) =>
    t`有${count(a, food)}，${change}，现在有几${food.measure}？ | I have ${count(a, food)} and ${change}. How many now?`;
  const buying = (more: number) => tale(t`又买了${more}${food.measure} | buy ${more} more`);
  return {
    subject: `${a} + ${b}`,
    figure: onBoard(`${a} {sign:+} ${b}`),
    right: buying(b),
    wrong: [trap(choosesWrongOperation, tale(t`吃了${b}${food.measure} | eat ${b}`)), buying(a)],
    steps: [
      {
        ask: t`“+”是什么意思？ | What does “+” mean?`,
        lights: ['sign'],
        answer: choice(t`合起来 | Put together`, t`拿走 | Take away`),
        nudge: t`它叫加号。加了以后会怎样？ | It is the plus sign. What happens when you add?`,
        pointer: t`想一想“再加一碗饭”。 | Think of adding more rice to your bowl.`,
      },
    ],
    pointer: t`哪个故事里多了${b}${food.measure}？ | In which story do you gain ${b}?`,
    explanation: t`有${a}${food.measure}，又添${b}${food.measure}，合起来就是${a} + ${b}。
      | Having ${a} and gaining ${b} is ${a} + ${b}.`,
  };
});

export const addingWithin5: MathsPoint = {
  id: 'adding-within-5',
  name: t`5以内的加法 | Adding within 5`,
  grade: 1,
  theme: 'numbersAndOperations',
  competencies: ['calculation', 'symbolAwareness'],
  prerequisites: ['numbers-to-5'],
  focuses: ['meaning', 'facts'],
  keyTerms: ['加号', '5以内的加法', 'plus sign'],
  bigIdea: t`把两部分合起来，求一共有几个，用加法。 | To put two parts together and find how many in all, we add.`,
  commonQuestions: [
    faq(
      t`“+”和“=”怎么读？ | How do I read “+” and “=”?`,
      '怎么读, 加号, 等号, read, sign',
      t`“+”读作加，是合起来。“=”读作等于，是两边一样多。
        | Say “plus” for putting together, and “equals” when both sides are the same.`,
    ),
    faq(
      t`可以用手指吗？ | May I use my fingers?`,
      '手指, fingers',
      t`可以。也试试记住大的数，再接着往后数。 | Yes. Also try keeping the bigger number in your head and counting on.`,
    ),
  ],
  explainBack: SMALL_FACT_EXPLAINING,
  generators: [...factPractice(sum), onlyFor(['meaning'], tellAStory), onlyFor(['facts'], hopping(sum))],
};
