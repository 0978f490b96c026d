import { drawToShow } from '@/content/maths/frames';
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
import type { Drawn, Figure, MathsPoint, Recipe, StepSketch, Working } from '@/content/maths/kit';
import { pile } from '@/content/maths/points/counting/pictures';
import type { Thing } from '@/shared/figures';
import { englishOrdinal } from '@/shared/speech';
import { anySplitIsFair, givesAllTheExtra, sharesForEach, takesAwayOnce } from './misconceptions';
import { bagOfSweets, finishRecord, whyStillFair } from './sharing-in-rounds';
import { toShare } from './sharing-tales';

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
        ask: t`${rich}比${poor}多几${food.measure}？ | How many more does ${rich} have than ${poor}?`,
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
  ask: t`每${each}${food.measure}分一份，一共能分几份？ | Put them in sets of ${each}. How many sets are there in all?`,
  answer: amount(shares, SET),
  writes: t`${shares * each}里面有${shares}个${each} | ${shares * each} holds ${shares} sets of ${each}`,
  traps: [trap(sharesForEach, each)],
  nudge: t`要数的是份数，不是${food}。 | Count the sets, not the ${food}.`,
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
    explanation: t`每${each}${food.measure}分一份，分${shares}次正好分完，所以能分成${shares}份。 | ${shares} lots of ${each} use up all ${all}, so there are ${shares} sets.`,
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
