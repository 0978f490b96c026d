import { explainMethod } from '@/content/maths/frames';
import { amount, CHILDREN, drawn, lit, range, skill, story, t, trap } from '@/content/maths/kit';
import type { Figure, Recipe } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { anySplitIsFair, takesAwayOnce } from './misconceptions';

function inRounds({ random, level }: Recipe) {
  const [people, first, second] = random.until(
    (): [number, number, number] => [
      random.int(3, level(3, 4, 4)),
      random.pick([5, 6, 10]),
      random.int(1, level(2, 3, 4)),
    ],
    ([n, a, b]) => n * (a + b) >= 20 && n * (a + b) <= 50,
  );
  const children = random.sample(CHILDREN, people);
  const record = (...rounds: (number | '?')[]): Figure => ({
    kind: 'table',
    headings: 'both',
    rows: [
      ['', ...children],
      ...rounds.map((given, at) => [t`第${at + 1}次 | Round ${at + 1}`, ...children.map(() => given)]),
    ],
  });
  return { people, first, second, all: people * (first + second), record };
}

export const finishRecord = skill('finish-record', (recipe) => {
  const { people, first, second, all, record } = inRounds(recipe);
  const [used, stick] = [people * first, drawn('stick')];
  return {
    prompt: t`${people}人平均分${all}根小棒，两次正好分完。每人一共分到几根？ | ${people} children share ${all} sticks equally, in two rounds. How many does each get in all?`,
    figure: record(first, '?'),
    answer: amount(first + second, stick),
    routes: [`${all} ÷ ${people}`],
    traps: [trap(stopsAfterOneStep, second)],
    steps: [
      {
        ask: t`第一次分完，还剩几根？ | How many sticks are left after the first round?`,
        answer: amount(all - used, stick),
        sum: `${all} - ${used}`,
        traps: [
          trap(
            takesAwayOnce,
            all - first,
            t`第一次是只分给一个人，还是每人都分了？ | In the first round, did a single person get sticks, or everyone?`,
          ),
        ],
        nudge: t`第一次一共分掉了几根？ | How many were handed out in the first round?`,
        pointer: lit(t`把这一行加起来，再从${all}里去掉。 | Add up this row, and take it from ${all}.`, 'row:1'),
      },
      {
        ask: t`第二次每人分几根？ | How many does each get in the second round?`,
        answer: amount(second, stick),
        writes: t`第二次每人${second}根 | Second round: ${second} each`,
        nudge: t`剩下的也要分得同样多。 | What is left must be shared equally too.`,
        pointer: t`把${all - used}根轮流分给${people}人。 | Deal ${all - used} sticks round ${people} children.`,
      },
      {
        ask: t`每人一共分到几根？ | How many does each get in all?`,
        figure: record(first, second),
        sum: `${first} + ${second}`,
        nudge: t`每一次分到的都要算上。 | Every round counts.`,
        pointer: lit(t`竖着看一个人的记录。 | Read down a child's column.`, 'column:1'),
      },
    ],
    explanation: t`第一次分掉${used}根，剩下${all - used}根，每人再分${second}根，一共${first + second}根。
      | The first round uses ${used}. The other ${all - used} give each child ${second} more, making ${first + second}.`,
  };
});

export const bagOfSweets = story('bag-of-sweets', (recipe) => {
  const { people, first, second, all, record } = inRounds(recipe);
  const [each, sweet] = [first + second, drawn('sweet')];
  return {
    prompt: t`联欢会上，${people}人平均分一袋糖，正好分完。看记录，这袋糖原来有多少颗？
      | At a party, ${people} children share out a whole bag of sweets. Look at their record. How many sweets were in the bag?`,
    figure: record(first, second),
    answer: amount(all, sweet),
    routes: [`(${first} + ${second}) × ${people}`],
    traps: [trap(stopsAfterOneStep, each)],
    steps: [
      {
        ask: t`每人一共分到几颗？ | How many did each child get?`,
        answer: amount(each, sweet),
        sum: `${first} + ${second}`,
        nudge: t`一个人分到了几次？ | How many rounds did each child have?`,
        pointer: lit(t`把名字下面的数合起来。 | Put together the numbers under a name.`, 'column:1'),
      },
      {
        ask: t`把大家的糖放回袋里，有多少颗？ | Put everybody's sweets back. How many are there?`,
        sum: range(people)
          .map(() => each)
          .join(' + '),
        nudge: t`每个人的糖同样多吗？ | Did they all get the same?`,
        pointer: t`把${people}个${each}加起来。 | Add ${people} lots of ${each}.`,
      },
    ],
    explanation: t`每人分到${each}颗，${people}个${each}合起来是${all}颗。 | Each child got ${each}, and ${people} lots of ${each} make ${all}.`,
  };
});

export const whyStillFair = explainMethod('why-still-fair', (recipe) => {
  const { first, second, all, record } = inRounds(recipe);
  return {
    scene: t`分${all}颗糖，每人先拿${first}颗，再拿${second}颗。这样也是平均分。 | To share ${all} sweets, each child takes ${first}, then ${second}. That is still equal sharing.`,
    figure: record(first, second),
    right: t`每一次，大家都拿得同样多 | In each round, everybody takes the same`,
    wrong: [
      trap(anySplitIsFair, t`只要分完了，就是平均分 | It is equal whenever none are left`),
      t`只要分两次，就是平均分 | It is equal whenever there are two rounds`,
    ],
    steps: [
      {
        ask: t`最后一个人一共拿了几颗？ | How many does the last child take in all?`,
        answer: first + second,
        sum: `${first} + ${second}`,
        nudge: t`这个人拿了几次？ | How many rounds did that child have?`,
        pointer: t`看表格最右边的一列。 | Look down the column on the right.`,
      },
    ],
    pointer: lit(t`横着看，一行里的数有什么特点？ | Read across. What do you notice in a row?`, 'row:1'),
    explanation: t`每次拿几颗都可以，只要大家拿得同样多。最后每人都是${first + second}颗。 | A round can be any size, so long as everybody takes the same. They all end up with ${first + second}.`,
  };
});
