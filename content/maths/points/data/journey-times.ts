import { choice, newType, sentences, skill, story, t, trap, type Recipe } from '@/content/maths/kit';
import { stopsAfterOneStep } from '@/content/maths/misconceptions';
import { checksOneCondition, inStages, placeOfLeast, placeOfMost } from './reckoning';
import { readAndCombine, readingStep, SCHOOL_DAYS, type Shown } from './surveys';

function timings({ random, level }: Recipe) {
  const usual = random.int(14, level(18, 25, 32));
  const [least, most] = [usual - random.int(1, 3), usual + random.int(4, 8)];
  const values = random.shuffle([usual, usual, usual, least, most]);
  const shown: Shown = {
    names: SCHOOL_DAYS,
    values,
    counted: 'minute',
    figure: { kind: 'table', rows: [SCHOOL_DAYS, values] },
    parts: (at) => [`column:${at}`],
    howToRead: t`把五天的数挨个比一比。 | Compare the days in turn.`,
  };
  const slowest = {
    ...readingStep(shown, placeOfMost(values)),
    ask: t`最慢的一天用了多少分钟？ | How many minutes did the slowest day take?`,
  };
  return {
    usual,
    most,
    shown,
    slowest,
    scene: t`这是一周里每天上学路上用的分钟数。 | These are the minutes taken to get to school on each day of a week.`,
  };
}

export const spread = skill('spread', (recipe) => {
  const [{ shown, scene }, ask] = [
    timings(recipe),
    t`最慢和最快相差几分钟？ | How many minutes separate the slowest from the quickest?`,
  ];
  return {
    ...readAndCombine(shown, [placeOfMost(shown.values), placeOfLeast(shown.values)], '-', ask),
    prompt: sentences(scene, ask),
  };
});

export const neverLate = story('never-late', (recipe) => {
  const [{ most, shown, slowest, scene, usual }, spare] = [timings(recipe), recipe.random.pick([5, 10])];
  const [sum, ask] = [
    `${most} + ${spare}`,
    t`要在上课前多少分钟出门？ | How many minutes before class should you leave?`,
  ];
  return {
    ...inStages(
      sum,
      t`按最慢的一天来打算，才有把握。 | Planning for the slowest day is the safe way.`,
      [
        {
          ask,
          sum,
          counted: 'minute',
          traps: [
            trap(stopsAfterOneStep, most),
            trap(
              checksOneCondition,
              usual + spare,
              t`遇上最慢的那一天，还来得及吗？ | Would that be enough on the slowest day?`,
            ),
          ],
          nudge: t`除了路上的时间，还要留出什么？ | What must you allow besides the journey?`,
        },
      ],
      [slowest],
    ),
    prompt: sentences(
      scene,
      t`就算遇上其中最慢的情况，也想提前${spare}分钟到。 | You want to be ${spare} minutes early even on a day like the slowest.`,
      ask,
    ),
    figure: shown.figure,
  };
});

export const usualTime = newType('realLifeData', 'usual-time', (recipe) => {
  const [{ usual, most, shown, slowest, scene }, ask] = [
    timings(recipe),
    t`下周上学要多久？哪种说法最合理？ | What is the most sensible thing to say about next week?`,
  ];
  return {
    prompt: sentences(scene, ask),
    figure: shown.figure,
    answer: choice(
      t`通常${usual}分钟左右，有时更久 | Usually about ${usual} minutes, sometimes longer`,
      t`每天一定正好${usual}分钟 | Exactly ${usual} minutes every day`,
      t`通常要${most}分钟以上 | Usually over ${most} minutes`,
      t`每天不同，完全没法估计 | It varies, so nothing can be said`,
    ),
    steps: [
      slowest,
      {
        ask,
        nudge: t`这样慢的日子多不多？ | Are such slow days common?`,
        pointer: t`哪个数出现得最多？每天都是它吗？ | Which number comes up most? Is it the same every day?`,
      },
    ],
    explanation: t`五天里有三天是${usual}分钟，最慢是${most}分钟。数据有波动，但能看出通常的情况。
      | Most days took ${usual} minutes, and the slowest took ${most}. The times vary, but they show what is usual.`,
  };
});
