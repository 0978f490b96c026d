import { drawToShow, explainMethod } from '@/content/maths/frames';
import {
  amount,
  CHILDREN,
  count,
  drawn,
  faq,
  FOODS,
  keyIdea,
  listOf,
  lit,
  noun,
  onlyFor,
  pairWhere,
  range,
  skill,
  story,
  t,
  trap,
  twoOf,
  whether,
} from '@/content/maths/kit';
import type { Drawn, Figure, MathsPoint, Misconception, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { pile } from '@/content/maths/points/counting/pictures';
import type { Thing } from '@/shared/figures';
import { englishOrdinal } from '@/shared/speech';
import { sharesForEach, takesAwayOnce } from './misconceptions';
import { toShare } from './sharing-tales';

const anySplitIsFair: Misconception = {
  id: 'any-split-is-fair',
  name: t`以为分开了就是平均分 | Takes any split for equal sharing`,
  errorType: 'concept',
  ask: t`每一份都数过了吗？ | Have you counted every share?`,
  habit: t`只看分成了几份，没有检查每份是不是同样多。 | The shares are counted, but not checked to see that they all match.`,
};

const givesAllTheExtra: Misconception = {
  id: 'gives-all-the-extra',
  name: t`把多出的全给了对方 | Hands over all of the extra`,
  errorType: 'concept',
  ask: t`照这样给完，两人各有几个？ | After giving that many, how many has each child?`,
  habit: t`把多出来的全部给出去，对方反而多了；多出来的部分要两人平分。
    | All of the extra is handed over, so the other child now has more. The extra should be shared between them.`,
};

const SET = noun('份', '', 'set');

const sharesOf = ({ random, level }: Recipe) =>
  pairWhere(random, [2, level(3, 4, 6)], [2, level(4, 6, 8)], (shares, each) => shares !== each && shares * each <= 24);

const heaps = (thing: Thing, sizes: number[]): Figure => ({
  kind: 'things',
  groups: sizes.map((size) => ({ thing, count: size })),
});

const isItFair = skill('is-it-fair', ({ random, level }) => {
  const [food, each, isFair] = [random.pick(FOODS), random.int(2, level(4, 5, 6)), random.chance()];
  const sizes = [...range(level(1, 2, 2)).map(() => each), isFair ? each : each + random.pick([-1, 1])];
  return {
    prompt: t`这样分${food}，是平均分吗？ | Are these ${food} shared equally?`,
    figure: heaps(food.thing, sizes),
    answer: whether(isFair),
    traps: [trap(anySplitIsFair, t`是 | Yes`)],
    steps: [
      ...sizes.map((size, at) => ({
        ask:
          at === 0
            ? t`亮起来的这份有几${food.measure}？ | How many are in the share that is lit?`
            : t`再看第${at + 1}份，有几${food.measure}？ | And how many are in the ${englishOrdinal(at + 1)} share?`,
        lights: [`group:${at}`],
        answer: size,
        writes: count(size, food),
        nudge: t`点一个，数一个。 | Touch and count.`,
        pointer: lit(t`别的先不数，只数这里。 | Leave the others, and count only here.`, `group:${at}`),
      })),
      {
        ask: t`这是平均分吗？ | Is that equal sharing?`,
        writes: isFair
          ? t`每份同样多，是平均分 | All the same: equal sharing`
          : t`有多有少，不是平均分 | They differ: not equal sharing`,
        nudge: t`怎样分才公平？ | What makes sharing fair?`,
        pointer: t`比一比${listOf(sizes)}。 | Compare ${listOf(sizes)}.`,
      },
    ],
    explanation: t`每份分得同样多，才叫平均分。这里是${listOf(sizes)}，所以${isFair ? '是' : '不是'}平均分。
      | In equal sharing, every share is the same. Here they are ${listOf(sizes)}, so it ${isFair ? 'is' : 'is not'} equal.`,
  };
});

const makeItFair = story('make-it-fair', ({ random, level }) => {
  const [[rich, poor], food] = [twoOf(random, CHILDREN), random.pick(FOODS)];
  const [few, gift] = [random.int(2, 5), random.int(level(1, 1, 2), level(2, 3, 4))];
  const many = few + gift * 2;
  return {
    prompt: t`${rich}有${count(many, food)}，${poor}有${few}${food.measure}。${rich}给${poor}几${food.measure}，两人就同样多？
      | ${rich} has ${count(many, food)} and ${poor} has ${few}. How many should ${rich} give ${poor} to make it fair?`,
    figure: {
      kind: 'things',
      stacked: true,
      groups: [
        { thing: food.thing, count: many, label: rich },
        { thing: food.thing, count: few, label: poor },
      ],
    },
    answer: amount(gift, food),
    routes: [`(${many} - ${few}) ÷ 2`],
    traps: [trap(givesAllTheExtra, gift * 2)],
    steps: [
      {
        ask: t`${rich}比${poor}多几${food.measure}？ | How many more has ${rich} than ${poor}?`,
        answer: amount(gift * 2, food),
        sum: `${many} - ${few}`,
        nudge: t`上下一个对一个。 | Match the rows up.`,
        pointer: lit(t`数数上面没对上的。 | Count those on top with no partner.`, 'group:0'),
      },
      {
        ask: t`多出来的也要分公平。给${poor}几${food.measure}？ | Share the extra fairly too. How many go to ${poor}?`,
        writes: t`给${gift}${food.measure}，留${gift}${food.measure} | Give ${gift} and keep ${gift}`,
        nudge: t`全给出去，会变成谁多？ | If they are all given away, who has more then?`,
        pointer: t`把多的${gift * 2}${food.measure}轮流分给两个人。 | Deal the extra ${gift * 2} to both children in turn.`,
      },
    ],
    explanation: t`把多出的${gift * 2}${food.measure}平均分成两份，给${poor}${gift}${food.measure}，两人就都有${few + gift}${food.measure}。
      | Split the extra ${gift * 2} in half and give ${poor} ${gift}. Then both have ${few + gift}.`,
  };
});

function dealing(food: Drawn, shares: number, each: number): Working {
  const all = shares * each;
  return {
    answer: amount(each, food),
    routes: [`${all} ÷ ${shares}`],
    traps: [trap(sharesForEach, shares), trap(takesAwayOnce, all - shares)],
    steps: [
      {
        ask: t`每盘先放1${food.measure}，还剩几${food.measure}？ | Put 1 on each plate. How many are left to share?`,
        figure: toShare(food.thing, all, shares),
        answer: amount(all - shares, food),
        sum: `${all} - ${shares}`,
        nudge: t`每盘都放到，用掉了几${food.measure}？ | How many does it take to go round all the plates?`,
        pointer: lit(t`从${all}里去掉${shares}。 | Take ${shares} from the ${all}.`, 'leftOver'),
      },
      {
        ask: t`接着这样分，分完后每盘有几${food.measure}？ | Keep going until none are left. How many are on each plate?`,
        figure: { kind: 'groups', groups: shares, each: 1, thing: food.thing, leftOver: all - shares },
        writes: t`平均分成${shares}份，每份${each}${food.measure} | ${shares} equal shares of ${each}`,
        nudge: t`剩下的还够分几轮？ | How many more times can you go round?`,
        pointer: lit(
          t`每轮用${shares}${food.measure}，别忘了盘里已经有的。 | Each round uses ${shares}. Remember what is on the plates already.`,
          'leftOver',
        ),
      },
    ],
    solvedFigure: { kind: 'groups', groups: shares, each, thing: food.thing },
    explanation: t`每轮每盘放1${food.measure}，${each}轮正好分完。把${count(all, food)}平均分成${shares}份，每份${each}${food.measure}。
      | Going round ${each} times uses them all. ${count(all, food)} make ${shares} equal shares of ${each}.`,
  };
}

const dealOut = skill('deal-out', (recipe) => {
  const [[shares, each], food] = [sharesOf(recipe), recipe.random.pick(FOODS)];
  return {
    ...dealing(food, shares, each),
    prompt: t`把${count(shares * each, food)}平均放在${shares}个盘子里，每盘几${food.measure}？
      | Share ${count(shares * each, food)} equally between ${shares} plates. How many go on each?`,
    figure: toShare(food.thing, shares * each, shares),
  };
});

const withFriends = story('with-friends', (recipe) => {
  const [shares, each] = recipe.random.until(
    () => sharesOf(recipe),
    ([people]) => people > 2,
  );
  const [food, child] = [recipe.random.pick(FOODS), recipe.random.pick(CHILDREN)];
  const working = dealing(food, shares, each);
  return {
    ...working,
    prompt: t`${child}和${shares - 1}个朋友一起吃${count(shares * each, food)}，每人同样多。每人吃几${food.measure}？
      | ${child} and ${shares - 1} friends share ${count(shares * each, food)} equally. How many does each child get?`,
    figure: pile(food.thing, shares * each),
    steps: [
      {
        ask: t`每人一个盘子，要摆几个盘子？ | Everybody needs a plate. How many plates is that?`,
        answer: shares,
        sum: `${shares - 1} + 1`,
        nudge: t`都有谁要吃？ | Who is eating?`,
        pointer: t`别忘了${child}自己。 | Do not forget ${child}.`,
      },
      ...working.steps,
    ],
  };
});

const ringStep = (food: Drawn, shares: number, each: number): StepSketch => ({
  ask: t`每${each}${food.measure}圈一份，一共能圈几份？ | Ring them in sets of ${each}. How many rings are there in all?`,
  answer: amount(shares, SET),
  writes: t`${shares * each}里面有${shares}个${each} | ${shares * each} holds ${shares} sets of ${each}`,
  traps: [trap(sharesForEach, each)],
  nudge: t`要数的是圈，不是${food}。 | Count the rings, not the ${food}.`,
  pointer: lit(
    t`${each}个${each}个地数，每数一次伸一根手指。 | Count in ${each}s, and put up a finger each time.`,
    'group:0',
  ),
});

const ringSets = skill('ring-sets', (recipe) => {
  const [[shares, each], food] = [sharesOf(recipe), recipe.random.pick(FOODS)];
  const all = shares * each;
  return {
    prompt: t`有${count(all, food)}，每${each}${food.measure}一份，能分成几份？ | Put ${count(all, food)} into sets of ${each}. How many sets are there?`,
    figure: pile(food.thing, all),
    answer: amount(shares, SET),
    routes: [`${all} ÷ ${each}`],
    traps: [trap(sharesForEach, each), trap(takesAwayOnce, all - each)],
    steps: [
      {
        ask: t`先拿出一份，还剩几${food.measure}？ | Take out the first set. How many ${food} are left?`,
        answer: amount(all - each, food),
        sum: `${all} - ${each}`,
        nudge: t`一份要拿几${food.measure}？ | How many go in a set?`,
        pointer: t`用手遮住${each}${food.measure}，再数。 | Cover ${each} with your hand, then count.`,
      },
      ringStep(food, shares, each),
    ],
    solvedFigure: pile(food.thing, all, each),
    explanation: t`每${each}${food.measure}圈一份，圈${shares}次正好圈完，所以能分成${shares}份。 | ${shares} rings of ${each} use up all ${all}, so there are ${shares} sets.`,
  };
});

const feedRabbits = story('feed-rabbits', (recipe) => {
  const [[shares, each], carrot] = [sharesOf(recipe), drawn('carrot')];
  const [all, rabbits] = [shares * each, shares + recipe.random.int(0, 1)];
  const isEnough = rabbits === shares;
  return {
    prompt: t`有${all}根胡萝卜，每只兔子吃${each}根。来了${rabbits}只兔子，够不够吃？
      | There are ${all} carrots, and each rabbit eats ${each}. Are there enough for ${rabbits} rabbits?`,
    figure: pile('carrot', all),
    answer: whether(isEnough, t`够 | Enough`, t`不够 | Not enough`),
    steps: [
      ringStep(carrot, shares, each),
      {
        ask: t`${rabbits}只兔子，够不够吃？ | Is that enough for ${rabbits} rabbits, or not enough?`,
        figure: pile('carrot', all, each),
        nudge: t`每只兔子都能领到一份吗？ | Does every rabbit get a set?`,
        pointer: t`比一比${shares}份和${rabbits}只。 | Compare ${shares} sets with ${rabbits} rabbits.`,
      },
    ],
    explanation: t`${all}里面有${shares}个${each}，能分给${shares}只兔子，所以${isEnough ? '正好够' : '不够'}。
      | ${all} holds ${shares} sets of ${each}, which feeds ${shares} rabbits. That is ${isEnough ? 'just' : 'not'} enough.`,
  };
});

const pickPicture = drawToShow('pick-picture', ({ random, focus }) => {
  const food = random.pick(FOODS);
  const [shares, each] = pairWhere(random, [2, 4], [2, 4], (a, b) => a !== b && a * b < 12);
  const even = (parts: number, size: number) => range(parts).map(() => size);
  const option = (sizes: number[]) => ({
    label: t`分成${listOf(sizes)} | Split into ${listOf(sizes)}`,
    figure: heaps(food.thing, sizes),
  });
  const [all, isGrouping] = [count(shares * each, food), focus === 'grouping'];
  const [sets, size] = [t`分成几份 | How many sets`, t`每份几个 | How many in each`];
  return {
    subject: isGrouping
      ? t`“${all}，每${each}${food.measure}一份” | ${all} in sets of ${each}`
      : t`“${all}平均分成${shares}份” | ${all} in ${shares} equal sets`,
    right: option(even(shares, each)),
    wrong: [
      trap(sharesForEach, option(even(each, shares))),
      trap(anySplitIsFair, option([each + 1, each - 1, ...even(shares - 2, each)])),
    ],
    steps: [
      {
        ask: t`题里的${isGrouping ? each : shares}告诉我们什么？ | What does the ${isGrouping ? each : shares} tell us?`,
        answer: whether(!isGrouping, sets, size),
        nudge: t`把题目再慢慢听一遍。 | Listen to the question again, slowly.`,
        pointer: t`它数的是一堆一堆，还是一堆里的${food}？ | Does it count the heaps, or the ${food} inside a heap?`,
      },
    ],
    pointer: t`先数有几堆，再看每堆是不是同样多。 | Count the heaps, then check that they all match.`,
    explanation: t`要分成${shares}份，每份都是${each}${food.measure}。 | There must be ${shares} sets, with ${each} in every set.`,
  };
});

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
      ...rounds.map((given, at) => [t`第${at + 1}次 | Go ${at + 1}`, ...children.map(() => given)]),
    ],
  });
  return { people, first, second, all: people * (first + second), record };
}

const finishRecord = skill('finish-record', (recipe) => {
  const { people, first, second, all, record } = inRounds(recipe);
  const [used, stick] = [people * first, drawn('stick')];
  return {
    prompt: t`${people}人平均分${all}根小棒，两次正好分完。每人一共分到几根？ | ${people} children share ${all} sticks equally, in two goes. How many does each get in all?`,
    figure: record(first, '?'),
    answer: amount(first + second, stick),
    routes: [`${all} ÷ ${people}`],
    traps: [trap(stopsAfterOneStep, second)],
    steps: [
      {
        ask: t`第一次分完，还剩几根？ | How many sticks are left after the first go?`,
        answer: amount(all - used, stick),
        sum: `${all} - ${used}`,
        traps: [trap(takesAwayOnce, all - first)],
        nudge: t`第一次一共分掉了几根？ | How many were handed out in the first go?`,
        pointer: lit(t`把这一行加起来，再从${all}里去掉。 | Add up this row, and take it from ${all}.`, 'row:1'),
      },
      {
        ask: t`第二次每人分几根？ | How many does each get in the second go?`,
        answer: amount(second, stick),
        writes: t`第二次每人${second}根 | Second go: ${second} each`,
        nudge: t`剩下的也要分得同样多。 | What is left must be shared equally too.`,
        pointer: t`把${all - used}根轮流分给${people}人。 | Deal ${all - used} sticks round ${people} children.`,
      },
      {
        ask: t`每人一共分到几根？ | How many does each get in all?`,
        figure: record(first, second),
        sum: `${first} + ${second}`,
        nudge: t`每一次分到的都要算上。 | Every go counts.`,
        pointer: lit(t`竖着看一个人的记录。 | Read down a child's column.`, 'column:1'),
      },
    ],
    explanation: t`第一次分掉${used}根，剩下${all - used}根，每人再分${second}根，一共${first + second}根。
      | The first go uses ${used}. The other ${all - used} give each child ${second} more, making ${first + second}.`,
  };
});

const bagOfSweets = story('bag-of-sweets', (recipe) => {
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
        nudge: t`一个人分到了几次？ | How many goes did each child have?`,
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

const whyStillFair = explainMethod('why-still-fair', (recipe) => {
  const { first, second, all, record } = inRounds(recipe);
  return {
    scene: t`分${all}颗糖，每人先拿${first}颗，再拿${second}颗。这样也是平均分。 | To share ${all} sweets, each child takes ${first}, then ${second}. That is still equal sharing.`,
    figure: record(first, second),
    right: t`每一次，大家都拿得同样多 | In each go, everybody takes the same`,
    wrong: [
      trap(anySplitIsFair, t`只要分完了，就是平均分 | It is equal whenever none are left`),
      t`只要分两次，就是平均分 | It is equal whenever there are two goes`,
    ],
    steps: [
      {
        ask: t`最后一个人一共拿了几颗？ | How many does the last child take in all?`,
        answer: first + second,
        sum: `${first} + ${second}`,
        nudge: t`这个人拿了几次？ | How many goes did that child have?`,
        pointer: t`看表格最右边的一列。 | Look down the column on the right.`,
      },
    ],
    pointer: lit(t`横着看，一行里的数有什么特点？ | Read across. What do you notice in a row?`, 'row:1'),
    explanation: t`每次拿几颗都可以，只要大家拿得同样多。最后每人都是${first + second}颗。 | A go can be any size, so long as everybody takes the same. They all end up with ${first + second}.`,
  };
});

export const equalSharing: MathsPoint = {
  id: 'equal-sharing',
  name: t`平均分 | Sharing equally`,
  grade: 2,
  theme: 'numbersAndOperations',
  competencies: ['numberSense', 'geometricIntuition'],
  prerequisites: ['counting-objects'],
  focuses: ['fair', 'sharing', 'grouping', 'in-rounds'],
  keyTerms: ['是平均分', '分得同样多', '分一分', 'shared equally'],
  bigIdea: t`每份分得同样多，就叫平均分。 | Sharing is equal when every share is the same.`,
  commonQuestions: [
    faq(
      t`一定要一个一个地分吗？ | Must I share one at a time?`,
      '一个一个, 几个几个, 快一点, at a time, faster',
      t`不用。一次分几个都行，只要每份每次都同样多。 | No. Give several at a time if you like, so long as every share gets the same.`,
    ),
    faq(
      t`“几份”和“每份几个”有什么不同？ | What is the difference between the sets and their size?`,
      '几份, 每份, difference, size',
      t`“几份”数的是有几堆，“每份几个”数的是一堆里的东西。 | For the sets, count the heaps. For their size, count the things inside a heap.`,
    ),
  ],
  explainBack: {
    ask: t`怎样才算平均分？ | What makes sharing equal?`,
    keyIdeas: [
      keyIdea(
        t`每份都要同样多。 | Every share must be the same.`,
        '同样多, 一样多, 相同, 相等, same, equal',
        t`比一比每一份，你发现了什么？ | What do you see when you compare the shares?`,
      ),
    ],
    weakReason: t`全部分完就行。 | It only has to use them all up.`,
  },
  misconceptions: [anySplitIsFair, givesAllTheExtra, sharesForEach, takesAwayOnce],
  generators: [
    onlyFor(['fair'], isItFair),
    onlyFor(['fair'], makeItFair),
    onlyFor(['sharing'], dealOut),
    onlyFor(['sharing'], withFriends),
    onlyFor(['grouping'], ringSets),
    onlyFor(['grouping'], feedRabbits),
    onlyFor(['fair', 'sharing', 'grouping'], pickPicture),
    onlyFor(['in-rounds'], finishRecord),
    onlyFor(['in-rounds'], bagOfSweets),
    onlyFor(['in-rounds'], whyStillFair),
  ],
};
