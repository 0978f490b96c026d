import { connectIdeas, findError } from '@/content/maths/frames';
import {
  amount,
  choice,
  faq,
  keyIdea,
  lit,
  PERSON,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, Sketch, StepSketch } from '@/content/maths/kit';

const countsTheCaller: Misconception = {
  id: 'counts-first-caller-as-told',
  name: t`把老师也算成了被通知的人 | Counts the teacher among those told`,
  errorType: 'misread',
  ask: t`知道消息的人里，有谁不用别人通知？ | Of those who know, who did not need telling?`,
  habit: t`知道消息的总人数包括发出通知的人，求通知了几人要减1。 | Those who know include the first caller, so the number told is 1 less.`,
};

const addsInsteadOfDoubling: Misconception = {
  id: 'steady-growth-for-doubling',
  name: t`以为每分钟增加的人数不变 | Thinks it grows by the same each minute`,
  errorType: 'concept',
  ask: t`刚接到通知的人，下一分钟在做什么？ | What do those just told do in the next minute?`,
  habit: t`按每分钟多几人来算；其实打电话的人越来越多，总人数每分钟翻倍。 | A fixed number is added each minute. In fact the callers grow too, so the total doubles.`,
};

const RULES = t`老师打电话发通知，每分钟通知1人，接到通知的人也马上帮着打。 | A teacher phones round with news. A call takes 1 minute, and everybody who has heard joins in.`;

function record(minutes: number): Figure {
  const shown = range(minutes + 1).slice(-4);
  return {
    kind: 'table',
    headings: 'left',
    rows: [
      [t`分钟 | Minutes`, ...shown],
      [t`知道的人 | People who know`, ...shown.map((minute) => 2 ** minute)],
    ],
  };
}

const doublingStep: StepSketch = {
  ask: t`连老师在内，知道消息的人数每分钟怎样变？ | Counting the teacher, how does the number who know change each minute?`,
  answer: choice(
    t`变成原来的2倍 | It doubles`,
    trap(addsInsteadOfDoubling, t`总是增加2人 | It always goes up by 2`),
    t`总是增加1人 | It always goes up by 1`,
  ),
  nudge: t`这一分钟，有多少人在打电话？ | How many people are phoning in any minute?`,
  pointer: t`每个知道的人，都带来一个新的人。 | Everybody who knows brings in somebody new.`,
};

const knowStep = (minutes: number): StepSketch => ({
  ask: t`${minutes}分钟后，连老师共有多少人知道？ | After ${minutes} minutes, how many know, counting the teacher?`,
  answer: amount(2 ** minutes, PERSON),
  traps: [trap(addsInsteadOfDoubling, minutes * 2)],
  writes: t`${minutes}分钟：${2 ** minutes}人知道 | ${minutes} minutes: ${2 ** minutes} know`,
  nudge: t`一分钟一分钟地往后推。 | Go on minute by minute.`,
  pointer: lit(t`从1起，连续翻倍${minutes}次。 | Start from 1, and double ${minutes} times.`, 'row:1'),
});

function howManyTold({ random, level }: Recipe): Sketch {
  const minutes = random.int(level(3, 4, 6), level(4, 6, 8));
  return {
    prompt: sentences(
      RULES,
      t`${minutes}分钟最多能通知多少人？ | At most, how many people can be told in ${minutes} minutes?`,
    ),
    figure: record(2),
    answer: amount(2 ** minutes - 1, PERSON),
    routes: [
      range(minutes)
        .map((minute) => 2 ** minute)
        .join(' + '),
    ],
    traps: [trap(countsTheCaller, 2 ** minutes), trap(addsInsteadOfDoubling, minutes * 2 - 1)],
    steps: [
      doublingStep,
      knowStep(minutes),
      {
        ask: t`其中被通知到的有多少人？ | How many of them were told?`,
        sum: `${2 ** minutes} - 1`,
        nudge: t`谁一开始就知道？ | Who knew from the start?`,
        pointer: lit(t`去掉这一格里的人。 | Leave out whoever is in this cell.`, 'cell:1,1'),
      },
    ],
    solvedFigure: record(minutes),
    explanation: t`每分钟翻一倍，${minutes}分钟后有${2 ** minutes}人知道。去掉老师，通知了${2 ** minutes - 1}人。 | Doubling each minute, ${2 ** minutes} know after ${minutes} minutes. Without the teacher, ${2 ** minutes - 1} were told.`,
  };
}

const choirCall = story('choir-call', ({ random, level }) => {
  const minutes = level(4, 5, random.int(6, 7));
  const members = random.int(2 ** (minutes - 1), 2 ** minutes - 1);
  return {
    prompt: sentences(
      t`合唱队有${members}名队员，演出时间改了。 | A choir has ${members} members, and its concert has been moved.`,
      RULES,
      t`全通知到，最少要几分钟？ | What is the least time to tell them all?`,
    ),
    figure: record(2),
    answer: amount(minutes, 'minute'),
    traps: [
      trap(addsInsteadOfDoubling, Math.ceil(members / 2)),
      members === 2 ** (minutes - 1) && trap(countsTheCaller, minutes - 1),
    ],
    steps: [
      doublingStep,
      {
        ask: t`全通知到时，连老师共有多少人知道？ | When all are told, how many know, counting the teacher?`,
        answer: amount(members + 1, PERSON),
        writes: t`要有${members + 1}人知道 | ${members + 1} must know`,
        nudge: t`表里的人数包括谁？ | Who is included in the table's numbers?`,
        pointer: t`${members}名队员之外，还有谁？ | Who is there besides the ${members} members?`,
      },
      {
        ask: t`最少要几分钟？ | What is the least time?`,
        writes: t`最少${minutes}分钟 | At least ${minutes} minutes`,
        nudge: t`最后一分钟，可以有人不用打。 | In the last minute, not everybody need phone.`,
        pointer: lit(
          t`接着翻倍，到不少于${members + 1}为止。 | Keep doubling until you have at least ${members + 1}.`,
          'row:1',
        ),
      },
    ],
    solvedFigure: record(minutes),
    explanation: t`${minutes - 1}分钟最多通知${2 ** (minutes - 1) - 1}人，不够；${minutes}分钟能通知${2 ** minutes - 1}人，够了。 | ${minutes - 1} minutes reach only ${2 ** (minutes - 1) - 1} members, while ${minutes} minutes can reach ${2 ** minutes - 1}.`,
  };
});

const likeFolding = connectIdeas('like-folding', ({ random }) => {
  const times = random.int(3, 6);
  const other = random.pick([
    t`一张纸对折${times}次，有${2 ** times}层。 | Paper folded in half ${times} times has ${2 ** times} layers.`,
    t`拉面对折${times}次，有${2 ** times}根。 | Noodle dough folded ${times} times has ${2 ** times} strands.`,
  ]);
  return {
    scene: sentences(RULES, other),
    figure: record(2),
    right: t`每一次，原有的每一个都变成两个 | Each time, every one becomes two`,
    wrong: [
      trap(
        addsInsteadOfDoubling,
        t`每一次，都比上一次多两个 | Each time, there are two more than before`,
        t`拿一张纸多对折几次，每次都只多两层吗？ | Fold a sheet in half several times. Does each fold add only two layers?`,
      ),
      t`最后的个数，总是次数的两倍 | The final count is twice the number of goes`,
    ],
    steps: [knowStep(times)],
    pointer: t`用1、2、4、8检验每句话。 | Test each idea on 1, 2, 4, 8.`,
    explanation: t`两件事都是每次翻倍，${times}次就从1变成${2 ** times}。 | Both double every time, so ${times} goes take 1 to ${2 ** times}.`,
  };
});

export const passingMessages: MathsPoint = {
  id: 'passing-messages',
  name: t`怎样通知最快 | Spreading the news`,
  grade: 5,
  theme: 'integratedPractice',
  competencies: ['modelAwareness', 'reasoning'],
  prerequisites: ['best-plan'],
  keyTerms: ['每分钟通知', '打电话', '尽快通知', 'phone tree'],
  bigIdea: t`让每个知道消息的人都不闲着，知道的人数就每分钟翻一倍。 | If everybody who knows keeps passing it on, the number who know doubles every minute.`,
  commonQuestions: [
    faq(
      t`分组通知不是更快吗？ | Would groups be quicker?`,
      '分组, 组长, group',
      t`分组时，组员听完就闲着了。人人都接着打才最快。 | In groups, members sit idle once told. It is quickest when everybody keeps phoning.`,
    ),
    faq(
      t`会不会打给同一个人？ | What if two people ring the same person?`,
      '同一个, 重复, same person, twice',
      t`会浪费时间，所以要事先画好图，定好谁通知谁。 | That wastes time, so agree beforehand who rings whom.`,
    ),
  ],
  explainBack: {
    ask: t`人数为什么涨得这么快？ | Why does the number grow so fast?`,
    keyIdeas: [
      keyIdea(
        t`知道的人同时打，每分钟人数翻倍。 | All who know phone at once, so it doubles each minute.`,
        '同时, 翻倍, 2倍, 两倍, 乘2, at once, doubl, twice',
        t`每一分钟，都有谁在打？ | Who is phoning in each minute?`,
      ),
    ],
    weakReason: t`老师打得越来越快。 | The teacher phones faster and faster.`,
  },
  misconceptions: [countsTheCaller, addsInsteadOfDoubling],
  generators: [skill('how-many-told', howManyTold), choirCall, likeFolding, findError('check-a-friend', howManyTold)],
};
