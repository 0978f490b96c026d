import {
  allFor,
  CHILDREN,
  choice,
  faq,
  keyIdea,
  lit,
  newType,
  nth,
  oneOf,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { Figure, MathsPoint, Misconception, Recipe, StepSketch } from '@/content/maths/kit';
import { countsStartNumber } from '@/content/maths/misconceptions';
import { runOf } from '@/content/maths/points/counting/number-order';

const breaksCountingRule: Misconception = {
  id: 'breaks-counting-game-rule',
  name: t`没有按规则报数 | Does not keep to the rules of the game`,
  errorType: 'misread',
  ask: t`一次最多能报几个数？能跳着报吗？ | How many numbers may you say in a turn? May you skip any?`,
  habit: t`报得太多或跳着报；每次只能接着报1个或2个数。 | Too many numbers are said, or some are skipped. A turn is just the next 1 or 2 numbers.`,
};

const ignoresReply: Misconception = {
  id: 'does-not-think-of-reply',
  name: t`没有想对方接下来怎么报 | Does not think what the other player will do`,
  errorType: 'method',
  ask: t`你停在那里，对方接着会怎么做？ | If you stop there, what will the other player do?`,
  habit: t`只想着自己往前数；可以从10倒着想，哪些数一定要抢到。 | The child only pushes ahead. Working back from 10 shows which numbers must be reached.`,
};

const RULES = t`轮流接着报1个或2个数，报到10的赢。 | Take turns to count on 1 or 2 numbers. Whoever says 10 wins.`;

const track = (at: number): Figure => ({
  kind: 'numberLine',
  from: 0,
  to: 10,
  step: 1,
  points: [
    { at, thing: 'rabbit' },
    { at: 10, thing: 'flag' },
  ],
});

const called = (numbers: number[]) => t`报${numbers.join('、')} | Say ${numbers.join(', ')}`;

const fairTurn = skill('fair-turn', ({ random }) => {
  const [at, child, length] = [random.int(1, 7), random.pick(CHILDREN), random.int(1, 2)];
  const ask = t`你可以怎么报？ | Which turn may you take?`;
  return {
    prompt: sentences(RULES, t`${child}报到了${at}。 | ${child} stops at ${at}.`, ask),
    figure: track(at),
    answer: choice(
      called(runOf(at + 1, 1, length)),
      trap(breaksCountingRule, called(runOf(at + 1, 1, 3))),
      trap(breaksCountingRule, called([at + 2])),
    ),
    steps: [
      {
        ask: t`你要从几报起？ | Which number must you start with?`,
        answer: at + 1,
        writes: t`从${at + 1}报起 | Start with ${at + 1}`,
        nudge: t`要接着报，不能跳。 | Carry straight on, with no skipping.`,
        pointer: lit(t`${at}的后面是几？ | What comes after ${at}?`, 'point:0'),
      },
      {
        ask,
        nudge: t`最多能报几个数？ | How many numbers may you say?`,
        pointer: t`先看开头对不对，再数有几个数。 | Check how each starts, then how long it is.`,
      },
    ],
    explanation: t`可以只报${at + 1}，也可以报${at + 1}、${at + 2}。 | You may say just ${at + 1}, or ${at + 1} and ${at + 2}.`,
  };
});

const whoWins = story('who-wins', ({ random, level }) => {
  const [[first, second], length] = [twoOf(random, CHILDREN), random.int(level(1, 1, 2), 2)];
  const end = random.int(8, 10);
  const [at, winner, ask] = [
    end - length,
    end === 10 ? first : second,
    t`两人都想赢，谁会赢？ | Both want to win. Who will?`,
  ];
  return {
    prompt: sentences(
      RULES,
      t`${second}报到${at}，${first}接着报了${length}个数。 | ${second} stops at ${at}, then ${first} says ${length} number(s).`,
      ask,
    ),
    figure: track(at),
    answer: oneOf([first, second], winner),
    traps: [end < 10 && trap(ignoresReply, first)],
    steps: [
      {
        ask: t`${first}报到了几？拖一拖。 | Drag the pin to where ${first} stops.`,
        figure: track(at),
        handsOn: true,
        answer: end,
        traps: [trap(countsStartNumber, end - 1)],
        writes: t`${first}报到${end} | ${first} reaches ${end}`,
        nudge: t`报一个数，就往前走一格。 | Each number is a step forward.`,
        pointer: lit(t`从${at}往前走${length}格。 | Go on ${length} step(s) from ${at}.`, 'point:0'),
      },
      {
        ask,
        writes: t`${winner}赢 | ${winner} wins`,
        nudge: t`有人报到10了吗？接着轮到谁？ | Has 10 been said? Whose turn is next?`,
        pointer: lit(t`看看离小旗还有几格。 | See how far away the flag is.`, 'point:1'),
      },
    ],
    explanation:
      end === 10
        ? t`${first}正好报到10，赢了。 | ${first} reaches 10, and wins.`
        : t`${first}报到${end}，${second}再报${10 - end}个数就到10了。 | ${first} stops at ${end}, so ${second} needs just ${10 - end} number(s) to reach 10.`,
  };
});

/** The winning stops are 1, 4, 7 and 10. */
function winningMove(at: number) {
  const stop = at + ((10 - at) % 3);
  const backTo = (goal: number): StepSketch => ({
    ask: t`要保证抢到${goal}，上一次该停在几？ | To be sure of ${goal}, where should you stop the turn before?`,
    answer: oneOf([goal - 3, goal - 2, goal - 1], goal - 3),
    traps: [trap(ignoresReply, goal - 1), trap(ignoresReply, goal - 2)],
    writes: t`要抢${goal}，先抢${goal - 3} | To get ${goal}, get ${goal - 3}`,
    nudge: t`要让对方够不着${goal}。 | Keep ${goal} out of the other player's reach.`,
    pointer: t`对方最多走2格。每个都试一试。 | They can go 2 steps at most. Try each.`,
  });
  return {
    stop,
    move: stop - at,
    steps: runOf(10, -3, (10 - stop) / 3).map(backTo),
    explanation: t`先停在${stop}。以后对方走1步你就走2步，对方走2步你就走1步，一定能抢到10。 | Stop at ${stop}. After that, answer 1 with 2, and 2 with 1, and you are sure to reach 10.`,
  };
}

const standing = ({ random, level }: Recipe) => random.pick(level([5, 6], [2, 3, 5], [2, 3]));

const bestTurn = skill('best-turn', (recipe) => {
  const [at, child] = [standing(recipe), recipe.random.pick(CHILDREN)];
  const { move, steps, explanation } = winningMove(at);
  const [ask, turns] = [
    t`你怎么报，一定能赢？ | Which turn makes sure that you win?`,
    [called([at + 1]), called([at + 1, at + 2])],
  ];
  return {
    prompt: sentences(RULES, t`${child}报到了${at}。 | ${child} stops at ${at}.`, ask),
    figure: track(at),
    answer: oneOf(turns, nth(turns, move - 1)),
    traps: [trap(ignoresReply, nth(turns, 2 - move))],
    steps: [
      ...steps,
      {
        ask,
        nudge: t`你想停在哪个数上？ | Where do you want to stop?`,
        pointer: lit(t`从${at}走到那里，就停下。 | Go from ${at} to there, and no further.`, 'point:0'),
      },
    ],
    explanation,
  };
});

const rabbitGame = story('rabbit-game', (recipe) => {
  const [at, child] = [recipe.difficulty === 3 ? 0 : standing(recipe), recipe.random.pick(CHILDREN)];
  const { stop, move, steps, explanation } = winningMove(at);
  return {
    prompt: sentences(
      t`${child}和爷爷轮流走兔子棋，每次走1格或2格，走到10的赢。 | ${child} and Grandpa take turns to move the rabbit 1 or 2 steps. Whoever lands on 10 wins.`,
      t`轮到${child}，该走几格？ | It is ${child}'s turn. How far should ${child.he} move?`,
    ),
    figure: track(at),
    answer: oneOf([1, 2], move),
    traps: [trap(ignoresReply, 3 - move)],
    steps: [
      ...steps,
      {
        ask: t`现在该走几格？ | How many steps should it be now?`,
        writes: t`走${move}格，到${stop} | Move ${move}, to ${stop}`,
        nudge: t`走得多，就一定好吗？ | Is further always better?`,
        pointer: lit(t`从${at}到${stop}，有几格？ | How far is it from ${at} to ${stop}?`, 'point:0'),
      },
    ],
    explanation,
  };
});

const newFinish = newType('guessAndTest', 'new-finish', ({ random }) => {
  const goal = random.int(6, 9);
  const reply = (theirs: number): StepSketch => ({
    ask: t`对方报${theirs}个数，你再报几个正好到${goal}？ | They say ${theirs} number(s). How many take you to ${goal}?`,
    answer: oneOf([1, 2], 3 - theirs),
    writes: t`对方${theirs}个，我${3 - theirs}个 | They say ${theirs}, I say ${3 - theirs}`,
    nudge: t`对方会停在几？ | Where will they stop?`,
    pointer: t`从${goal - 3 + theirs}数到${goal}。 | Count on from ${goal - 3 + theirs} to ${goal}.`,
  });
  const ask = t`你一定能赢吗？ | Are you sure to win?`;
  return {
    prompt: sentences(
      t`改成抢${goal}，每次报1个或2个数。你刚报到${goal - 3}。 | Now race to ${goal}, saying 1 or 2 numbers a turn. You have just said ${goal - 3}.`,
      ask,
    ),
    figure: {
      kind: 'numberLine',
      from: 0,
      to: goal,
      step: 1,
      points: [
        { at: goal - 3, thing: 'rabbit' },
        { at: goal, thing: 'flag' },
      ],
    },
    answer: choice(
      t`对方怎么报，我都能赢 | I can win whatever they say`,
      t`要看运气 | It depends on luck`,
      trap(breaksCountingRule, t`对方能一下报到${goal} | They can reach ${goal} at once`),
    ),
    steps: [
      reply(1),
      reply(2),
      {
        ask,
        nudge: t`对方还有别的报法吗？ | Is there anything else they could do?`,
        pointer: t`刚才两次，都是谁报到${goal}？ | Who reached ${goal} both times?`,
      },
    ],
    explanation: t`对方报1个，你报2个；对方报2个，你报1个。都是你报到${goal}。 | If they say 1 number, you say 2. If they say 2, you say 1. Either way you reach ${goal}.`,
  };
});

export const raceToTen: MathsPoint = {
  id: 'race-to-ten',
  name: t`好玩的“抢10” | Race to 10`,
  grade: 1,
  theme: 'integratedPractice',
  competencies: ['reasoning', 'numberSense'],
  prerequisites: ['facts-of-ten'],
  focuses: ['rules', 'strategy'],
  keyTerms: ['抢10', '轮流报数', 'race to 10'],
  bigIdea: t`先想对方能走到哪里，再决定自己停在哪里。 | Think where the other player can get to, before you choose where to stop.`,
  commonQuestions: [
    faq(
      t`可以不报吗？ | Can I miss a turn?`,
      '不报, 跳过, miss a turn, pass, skip',
      t`不可以。轮到你，就要接着报。 | No. When it is your turn, you must count on.`,
    ),
    faq(
      t`有赢的窍门吗？ | Is there a trick to winning?`,
      '窍门, 怎么赢, 秘诀, trick, how to win',
      t`从终点倒着想，找对方够不着的地方。 | Think backwards from the finish, and keep it out of the other player's reach.`,
    ),
  ],
  explainBack: {
    ask: t`报数以前，你要想什么？ | What do you think about before your turn?`,
    keyIdeas: [
      keyIdea(
        t`每次最多报2个，想想接下来能到几。 | A turn is 2 at most, so I think where it can get to next.`,
        '最多, 2个, 两个, 对方, 倒着, at most, other player, next, back',
        t`一次最远能走几格？ | How far can a turn go?`,
      ),
    ],
    weakReason: t`不用想，报得越多越好。 | Nothing. The more I say, the better.`,
  },
  misconceptions: [breaksCountingRule, ignoresReply],
  generators: [...allFor(['rules'], fairTurn, whoWins), ...allFor(['strategy'], bestTurn, rabbitGame), newFinish],
};
