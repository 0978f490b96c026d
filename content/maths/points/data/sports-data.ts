import { findError } from '@/content/maths/frames';
import {
  allFor,
  amount,
  CHILDREN,
  faq,
  keyIdea,
  newType,
  noun,
  nth,
  range,
  sentences,
  skill,
  story,
  t,
  trap,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Writer } from '@/content/maths/kit';
import { stopsAfterOneStep, timesZeroKeepsNumber } from '@/content/maths/misconceptions';
import { say } from '@/shared/language';
import { distinct, inStages, tableOf } from './reckoning';
import { readingStep, type Shown } from './surveys';

const longerTimeWins: Misconception = {
  id: 'longer-time-wins',
  name: t`以为用时多的成绩好 | Thinks the longer time wins`,
  errorType: 'concept',
  ask: t`同时起跑，先到终点的人用的时间多还是少？ | They start together. Does the first to finish take more time, or less?`,
  habit: t`比较赛跑成绩时，把数大的当成了成绩好的。 | In a race, the larger number is taken for the better result.`,
};

const countsEachMatchTwice: Misconception = {
  id: 'counts-each-match-twice',
  name: t`每场比赛数了两次 | Counts each match twice`,
  errorType: 'method',
  ask: t`甲队对乙队，和乙队对甲队，是两场吗？ | Are A against B, and B against A, different matches?`,
  habit: t`按每队的场数相加后，没有去掉重复的一半。 | Each team's matches are added up, without halving for the repeats.`,
};

function results({ random, level }: Recipe, isRace: boolean): Shown {
  const size = level(3, 4, 4);
  const values = (isRace ? distinct(random, size, 851, 1049, 2) : distinct(random, size, 131, 189, 2)).map(
    (hundredths) => hundredths / 100,
  );
  const names = random.sample(CHILDREN, size).map(({ zh, en }) => say(zh, en));
  return {
    names,
    values,
    counted: isRace ? 'second' : 'm',
    figure: { kind: 'table', rows: [names, values] },
    parts: (at) => [`column:${at}`],
    howToRead: isRace
      ? t`赛跑是用时多好，还是用时少好？ | In a race, is more time better, or less?`
      : t`跳远是越远越好。从高位比起。 | Further is better. Compare from the highest place.`,
  };
}

const winningMargin =
  (isRace: boolean): Writer =>
  (recipe) => {
    const shown = results(recipe, isRace);
    const { values, counted, figure } = shown;
    const ranked = [...values].sort((a, b) => (isRace ? a - b : b - a));
    const sum = ranked
      .slice(0, 2)
      .sort((a, b) => b - a)
      .join(' - ');
    const ask = isRace
      ? t`第一名比第二名快多少秒？ | By how many seconds does the winner beat the runner-up?`
      : t`第一名比第二名远多少米？ | By how many metres does the winner beat the runner-up?`;
    const placings = [t`第一名的成绩是多少？ | What is the winning result?`, t`第二名呢？ | And the runner-up's?`].map(
      (question, place) => ({
        ...readingStep(shown, values.indexOf(nth(ranked, place))),
        ask: question,
        traps: [isRace && trap(longerTimeWins, nth(ranked, -1 - place))],
      }),
    );
    const stage = {
      ask,
      sum,
      counted,
      traps: [isRace && trap(longerTimeWins, nth(ranked, -1) - nth(ranked, -2))],
      nudge: t`小数点对齐再减。 | Line up the decimal points, then subtract.`,
    };
    return {
      ...inStages(
        sum,
        isRace
          ? t`赛跑用时越少，名次越好。 | In a race, less time is better.`
          : t`跳远的数越大，名次越好。 | In a jump, the larger number is better.`,
        [stage],
        placings,
      ),
      prompt: sentences(
        isRace
          ? t`这是校运会50米跑的成绩（秒）。 | These are sports day times for the 50 m, in seconds.`
          : t`这是立定跳远的成绩（米）。 | These are standing long jumps, in metres.`,
        ask,
      ),
      figure,
    };
  };

const MATCH = noun('场', '', 'match', 'matches');

const leagueMatches = skill('league-matches', ({ random, level }) => {
  const [teams, ask] = [random.int(4, level(6, 8, 10)), t`一共要赛多少场？ | How many matches are there in all?`];
  const twice = teams * (teams - 1);
  return {
    ...inStages(
      range(teams - 1)
        .map((at) => at + 1)
        .join(' + '),
      t`每队都和其余的队赛一场，而每一场被两个队各数了一次。
        | Each team plays all the others, and each match is counted by both its teams.`,
      [
        {
          ask: t`每个队要赛几场？ | How many matches does each team play?`,
          sum: `${teams} - 1`,
          lights: ['card:0'],
          nudge: t`它要和自己比吗？ | Does it play against itself?`,
        },
        {
          ask,
          sum: `${teams} × ${teams - 1} ÷ 2`,
          counted: MATCH,
          traps: [trap(countsEachMatchTwice, twice)],
          nudge: t`把每队的场数加起来，同一场被数了几次？ | If you add up every team's matches, how often is each counted?`,
        },
      ],
    ),
    prompt: sentences(
      t`${teams}个班进行足球单循环赛，每两个班赛一场。 | ${teams} classes play a football league, with each pair meeting once.`,
      ask,
    ),
    figure: { kind: 'cards', groups: [{ cards: range(teams).map((at) => String.fromCharCode(65 + at)) }] },
  };
});

const leaguePoints = story('league-points', ({ random, level }) => {
  const [won, drew, lost, ask] = [
    random.int(2, level(4, 6, 9)),
    random.int(2, 4),
    random.int(1, 3),
    t`我们班一共积多少分？ | How many points does our class have?`,
  ];
  return {
    ...inStages(
      `${won} × 3 + ${drew} × 1 + ${lost} × 0`,
      t`胜、平、负的得分不同，要分开算。 | Wins, draws and losses score differently, so take them separately.`,
      [
        {
          ask: t`赢的比赛共得几分？ | How many points come from the wins?`,
          sum: `${won} × 3`,
          lights: ['column:1'],
          nudge: t`赢了几场？每场几分？ | How many wins are there, and what is each worth?`,
        },
        {
          ask,
          sum: `${won * 3} + ${drew}`,
          traps: [
            trap(timesZeroKeepsNumber, won * 3 + drew + lost, t`输掉的比赛有分吗？ | Do lost matches earn anything?`),
          ],
          nudge: t`平的和输的，各能添几分？ | What do the draws and the losses add?`,
        },
      ],
    ),
    prompt: sentences(
      t`足球联赛胜一场得3分，平一场得1分，负一场得0分。 | In the league a win earns 3 points, a draw 1 and a loss 0.`,
      ask,
    ),
    figure: tableOf(['', t`胜 | Won`, t`平 | Drawn`, t`负 | Lost`], [t`场数 | Games`, won, drew, lost]),
  };
});

const knockOut = newType('readAndApply', 'knock-out', ({ random, level }) => {
  const [players, ask] = [
    random.int(level(5, 9, 17), level(8, 16, 32)),
    t`决出冠军，一共要赛多少场？ | How many matches does it take to find the champion?`,
  ];
  return {
    prompt: sentences(
      t`淘汰赛的规则是：两人赛一场，输的离开，没有平局。${players}人参加乒乓球淘汰赛。
        | In a knock-out, only the winner of each match stays in, and there are no draws. ${players} people enter a table tennis knock-out.`,
      ask,
    ),
    answer: amount(players - 1, MATCH),
    routes: [`${players} - 1`],
    traps: [
      trap(
        stopsAfterOneStep,
        Math.floor(players / 2),
        t`只赛一轮，能决出冠军吗？ | Does a single round find the champion?`,
      ),
    ],
    steps: [
      {
        ask: t`每赛一场，淘汰几人？ | How many people does each match knock out?`,
        answer: 1,
        writes: t`一场淘汰1人 | Each match removes 1`,
        nudge: t`一场比赛有几个输的？ | How many players go on after a match?`,
        pointer: t`两人上场，赢的留下。 | A pair plays, and the winner stays.`,
      },
      {
        ask,
        sum: `${players} - 1`,
        nudge: t`到最后，一共要淘汰多少人？ | How many people must be knocked out by the end?`,
        pointer: t`除了冠军，每人都正好输一场。 | Everyone but the champion loses exactly once.`,
      },
    ],
    explanation: t`要淘汰${players - 1}人，每场淘汰1人，所以赛${players - 1}场。
      | ${players - 1} people must go, and each match removes 1, so it takes ${players - 1} matches.`,
  };
});

export const sportsData: MathsPoint = {
  id: 'sports-data',
  name: t`体育比赛中的数学 | The maths of sport`,
  grade: 4,
  theme: 'integratedPractice',
  competencies: ['dataAwareness', 'application', 'reasoning'],
  prerequisites: ['adding-decimals'],
  focuses: ['results', 'tournaments'],
  keyTerms: ['单循环', '淘汰赛', '积分', '名次', '跳远', 'knock-out'],
  bigIdea: t`先读懂比赛规则，再看数据：有的比谁大，有的比谁小，有的要算积分。
    | Understand the rules before the data. Sometimes the largest wins, sometimes the smallest, and sometimes points decide.`,
  commonQuestions: [
    faq(
      t`数越大，成绩就越好吗？ | Is a bigger number always better?`,
      '越大, 越好, bigger',
      t`要看项目。跳远是越远越好，赛跑是用时越少越好。 | It depends on the event. A longer jump is better, but so is a shorter time.`,
    ),
    faq(
      t`单循环和淘汰赛有什么不同？ | How does a league differ from a knock-out?`,
      '单循环, 淘汰, league, knock',
      t`单循环每两队都要赛，场数多；淘汰赛输了就离开，场数少。
        | In a league every pair meets, so there are many matches. In a knock-out losers leave, so there are few.`,
    ),
  ],
  explainBack: {
    ask: t`比赛规则是怎样影响你的算法的？ | How did the rules of the contest shape your working?`,
    keyIdeas: [
      keyIdea(
        t`先按规则弄清谁赢、每场怎么算，再计算。 | I use the rules to see who wins and how each match counts, then calculate.`,
        '规则, 越少, 越远, 越大, 最快, 每场, 每队, 重复, 胜, rule, less time, further, fastest, each, twice, win',
        t`在这个比赛里，怎样才算好？ | What counts as doing well in this contest?`,
      ),
    ],
    weakReason: t`不管什么比赛，数大的就是冠军。 | In any contest, the biggest number is the champion.`,
  },
  misconceptions: [longerTimeWins, countsEachMatchTwice],
  generators: [
    ...allFor(
      ['results'],
      skill('long-jump', winningMargin(false)),
      story('sprint', winningMargin(true)),
      findError('check-a-friend', winningMargin(true)),
    ),
    ...allFor(['tournaments'], leagueMatches, leaguePoints, knockOut),
  ],
};
