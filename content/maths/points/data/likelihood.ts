import { findError } from '@/content/maths/frames';
import {
  allFor,
  capital,
  CHILDREN,
  choice,
  faq,
  intWhere,
  keyIdea,
  newType,
  nth,
  oneOf,
  pairWhere,
  sentences,
  skill,
  story,
  t,
  trap,
  twoOf,
} from '@/content/maths/kit';
import type { MathsPoint, Misconception, Recipe, Sketch, Writer } from '@/content/maths/kit';
import { BAG_GAME, bagOf, COLOURS, countingStep, SPINNER_GAME, type Game } from './chance-games';
import { inStages, stageStep, tableOf } from './reckoning';

const likelyMeansCertain: Misconception = {
  id: 'likely-means-certain',
  name: t`把“可能性大”当成“一定” | Takes likely for certain`,
  errorType: 'concept',
  ask: t`少的那种，是不是也有机会出现？ | Does the rarer kind still have a chance?`,
  habit: t`把可能性大的当成一定发生；只要还有别的结果，就不是“一定”。
    | What is likely is taken as certain. It is not, so long as anything else can happen.`,
};

const unlikelyMeansImpossible: Misconception = {
  id: 'unlikely-means-impossible',
  name: t`把“可能性小”当成“不可能” | Takes unlikely for impossible`,
  errorType: 'concept',
  ask: likelyMeansCertain.ask,
  habit: t`把可能性小的当成不会发生；哪怕只有一个，也有机会出现。
    | What is unlikely is taken as impossible. Even a single ball has a chance of being drawn.`,
};

const outcomesAllEqual: Misconception = {
  id: 'outcomes-all-equal',
  name: t`以为每种结果的可能性都一样 | Thinks all outcomes are equally likely`,
  errorType: 'concept',
  ask: t`每种颜色占的数量一样多吗？ | Is there the same amount of each colour?`,
  habit: t`只看有几种结果，不看每种结果所占的数量。
    | The child counts the kinds of outcome, and ignores how many ways each can happen.`,
};

const howSure =
  (game: Game): Writer =>
  ({ random, level }) => {
    const [[wanted, other], all] = [twoOf(random, COLOURS), random.int(4, level(6, 8, 10))];
    const size = random.pick([0, all, 1, all - 1]);
    const [certain, possible, impossible] = [
      t`一定 | Certain`,
      t`可能 | Possible, but not certain`,
      t`不可能 | Impossible`,
    ];
    const ifAny = size === all ? certain : possible;
    const [verdict, ask] = [
      size === 0 ? impossible : ifAny,
      t`结果会是${wanted.name}色吗？用哪个词说最准确？ | Which best describes getting ${wanted.name}?`,
    ];
    return {
      prompt: sentences(game.scene, ask),
      figure: game.draw(random, [wanted, size], [other, all - size]),
      answer: oneOf([certain, possible, impossible], verdict),
      traps: [
        verdict === possible &&
          (size === 1 ? trap(unlikelyMeansImpossible, impossible) : trap(likelyMeansCertain, certain)),
      ],
      steps: [
        countingStep(game, wanted, size),
        countingStep(game, wanted, all - size, false),
        {
          ask,
          nudge: t`把会出现的结果都想一遍。 | Think through every result that could come up.`,
          pointer: t`是全都是、有一些是，还是全都不是？ | Are all of them that colour, just some, or none?`,
        },
      ],
      explanation: t`一共${all}${game.pieces.measure}，${wanted.name}色的有${size}${game.pieces.measure}，所以${verdict}是${wanted.name}色。
        | Of the ${all} ${game.pieces}, ${size} {is/are} ${wanted.name}. ${verdict}.`,
    };
  };

const whichIsLikelier =
  (game: Game, asksFairness: boolean): Writer =>
  ({ random, level }) => {
    const [[first, second], [one, another]] = [twoOf(random, COLOURS), twoOf(random, CHILDREN)];
    const size = random.int(2, level(4, 5, 6));
    const otherSize = random.chance(asksFairness ? 0.35 : 0.15)
      ? size
      : intWhere(random, 1, 6, (number) => number !== size);
    const options = asksFairness
      ? [...[one, another].map((child) => t`对${child}有利 | It favours ${child}`), t`对两人公平 | It is fair to both`]
      : [
          ...[first, second].map(({ name }) => t`${name}色的可能性大 | ${capital(name)} is likelier`),
          t`可能性一样大 | They are equally likely`,
        ];
    const verdict = nth(options, size === otherSize ? 2 : Number(otherSize > size));
    const ask = asksFairness
      ? t`这个规则怎么样？ | What do you think of this rule?`
      : t`两种颜色的可能性相比，怎么样？ | How do the chances of the colours compare?`;
    return {
      prompt: sentences(
        game.scene,
        asksFairness &&
          t`${first.name}色算${one}赢，${second.name}色算${another}赢。
            | ${one} wins on ${first.name}, and ${another} on ${second.name}.`,
        ask,
      ),
      figure: game.draw(random, [first, size], [second, otherSize]),
      answer: oneOf(options, verdict),
      traps: [trap(outcomesAllEqual, nth(options, 2))],
      steps: [
        countingStep(game, first, size),
        countingStep(game, second, otherSize),
        {
          ask,
          nudge: t`数量的多少，和机会的大小有什么关系？ | How is the amount of a colour linked to its chance?`,
          pointer: t`比一比${size}和${otherSize}。 | Compare ${size} with ${otherSize}.`,
        },
      ],
      explanation: t`${first.name}色有${size}${game.pieces.measure}，${second.name}色有${otherSize}${game.pieces.measure}，所以${verdict}。
        | There {is/are} ${size} ${first.name} and ${otherSize} ${second.name}. ${verdict}.`,
    };
  };

const makeItFair = newType('openEnded', 'make-it-fair', ({ random, level }) => {
  const [[many, few], [larger, smaller]] = [
    twoOf(random, COLOURS),
    pairWhere(random, [4, level(6, 8, 10)], [1, 6], (a, b) => a > b + 1),
  ];
  const [sum, ask] = [
    `${larger} - ${smaller}`,
    t`再放几个${few.name}球，游戏就公平了？ | How many more ${few.name} balls would make it fair?`,
  ];
  return {
    ...inStages(
      sum,
      t`两种球同样多，可能性才相等。 | The chances are equal only when the amounts are.`,
      [{ ask, sum, nudge: t`公平的时候，两种球的个数有什么关系？ | In a fair game, how do the amounts compare?` }],
      [countingStep(BAG_GAME, many, larger), countingStep(BAG_GAME, few, smaller)],
    ),
    prompt: sentences(
      t`两队摸球决定谁先开球，一队选${many.name}色，一队选${few.name}色。
        | Two teams draw a ball to see who kicks off. One has chosen ${many.name}, and the other ${few.name}.`,
      ask,
    ),
    figure: bagOf([many, larger], [few, smaller]),
  };
});

function record({ random, level }: Recipe) {
  const [[often, seldom], draws] = [twoOf(random, COLOURS), level(20, 30, 40)];
  const rare = draws / 5 + random.int(-1, 1);
  const columns = random.shuffle([
    { colour: often, times: draws - rare },
    { colour: seldom, times: rare },
  ]);
  const comparing = stageStep({
    ask: t`两种颜色出现的次数相差多少？ | How far apart are the counts for the colours?`,
    sum: `${draws - rare} - ${rare}`,
    lights: ['row:1'],
    nudge: t`是差不多，还是差得很多？ | Are they close, or far apart?`,
  });
  return {
    often,
    seldom,
    comparing,
    figure: tableOf(
      ['', ...columns.map(({ colour }) => t`${colour.name}球 | ${capital(colour.name)}`)],
      [t`次数 | Draws`, ...columns.map(({ times }) => times)],
    ),
    scene: t`从袋里摸一个球，记下颜色，放回摇匀，共摸${draws}次。 | A ball is drawn, noted and put back, ${draws} times over.`,
  };
}

const whichBag = skill('which-bag', (recipe) => {
  const [{ often, seldom, comparing, figure, scene }, ask] = [
    record(recipe),
    t`最可能是哪一袋？ | Which bag is it most likely to be?`,
  ];
  const bag = (size: number) =>
    t`${size}个${often.name}球，${10 - size}个${seldom.name}球 | ${size} ${often.name} and ${10 - size} ${seldom.name}`;
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: choice(
      bag(8),
      trap(
        outcomesAllEqual,
        bag(5),
        t`要是一样多，次数常会差这么多吗？ | With equal amounts, would the counts often differ so much?`,
      ),
      trap(likelyMeansCertain, bag(10)),
      bag(2),
    ),
    steps: [
      comparing,
      {
        ask,
        nudge: t`常常摸到的颜色，袋里可能多还是少？ | If a colour comes up often, is there probably a lot of it?`,
        pointer: t`两种颜色都摸到过，但次数差得很多。 | Both colours came up, but far from equally.`,
      },
    ],
    explanation: t`${often.name}球出现得多得多，袋里很可能${often.name}球多；${seldom.name}球也摸到过，所以一定有。
      | ${often.name} came up far more, so there is probably more of it. Some must be ${seldom.name}, since that came up too.`,
  };
});

function nextDraw(recipe: Recipe): Sketch {
  const [{ often, seldom, comparing, figure, scene }, child] = [record(recipe), recipe.random.pick(CHILDREN)];
  const ask = t`轮到${child}再摸一次，结果怎样说才准确？ | ${child} draws next. What can you say about the result?`;
  return {
    prompt: sentences(scene, ask),
    figure,
    answer: choice(
      t`都有可能，${often.name}球的可能性大 | Either may come, but ${often.name} is likelier`,
      trap(likelyMeansCertain, t`一定是${often.name}球 | It is sure to be ${often.name}`),
      t`该轮到${seldom.name}球了 | It must be the turn of ${seldom.name}`,
      trap(outcomesAllEqual, t`两种的可能性一样大 | Both are equally likely`),
    ),
    steps: [
      comparing,
      {
        ask,
        nudge: t`球放回去了，袋里的情况变了吗？ | The ball goes back each time. Has the bag changed?`,
        pointer: t`记录能说明机会的大小，能保证下一次吗？ | The record shows the chances. Can it promise the next draw?`,
      },
    ],
    explanation: t`记录说明${often.name}球很可能更多，但每一次摸到什么，事先都不能确定。
      | The record suggests there is more ${often.name}, but no single draw can be known beforehand.`,
  };
}

export const likelihood: MathsPoint = {
  id: 'likelihood',
  name: t`可能性 | Likelihood`,
  grade: 5,
  theme: 'chance',
  competencies: ['dataAwareness', 'reasoning'],
  prerequisites: ['collecting-data'],
  focuses: ['certain', 'comparing', 'fair', 'inferring'],
  keyTerms: ['可能性', '不可能', '摸到', '摸出', '转盘', '公平', 'likely'],
  bigIdea: t`有些事一定发生，有些不可能，有些说不准。说不准的事，占的数量越多，可能性越大。
    | Some things are certain, some impossible and some unsure. The more ways an unsure thing can happen, the likelier it is.`,
  commonQuestions: [
    faq(
      t`可能性大，就一定会发生吗？ | If it is likely, is it sure to happen?`,
      '一定会, 一定能, sure to, always',
      t`不一定。只是重复很多次以后，它出现的次数通常更多。 | No. It just tends to come up more often over many tries.`,
    ),
    faq(
      t`规则公平，为什么我还会输？ | If a game is fair, why can I still lose?`,
      '输, 公平, lose, fair',
      t`公平是赢的机会相等，不是每次的结果都一样。 | Fair means equal chances of winning. It does not mean equal results every time.`,
    ),
  ],
  explainBack: {
    ask: t`你是根据什么来判断的？ | What did you base your judgement on?`,
    keyIdeas: [
      keyIdea(
        t`看每种颜色有没有、有多少，数量多的可能性大。 | I see how many there are of each colour, and more means likelier.`,
        '数量, 多, 少, 没有, 全是, 都是, 一样, how many, more, fewer, none, all, same',
        t`每种颜色的情况有什么不同？ | How do the colours compare?`,
      ),
    ],
    weakReason: t`我想要哪种颜色，就会出现哪种。 | The colour I wish for will come up.`,
  },
  misconceptions: [likelyMeansCertain, unlikelyMeansImpossible, outcomesAllEqual],
  generators: [
    ...allFor(
      ['certain'],
      skill('how-sure', howSure(BAG_GAME)),
      story('fair-spinner', howSure(SPINNER_GAME)),
      findError('check-how-sure', howSure(BAG_GAME)),
    ),
    ...allFor(
      ['comparing'],
      skill('likelier-ball', whichIsLikelier(BAG_GAME, false)),
      story('likelier-spin', whichIsLikelier(SPINNER_GAME, false)),
      findError('check-the-chances', whichIsLikelier(BAG_GAME, false)),
    ),
    ...allFor(
      ['fair'],
      skill('is-the-bag-fair', whichIsLikelier(BAG_GAME, true)),
      story('is-the-spinner-fair', whichIsLikelier(SPINNER_GAME, true)),
      makeItFair,
    ),
    ...allFor(['inferring'], whichBag, story('next-draw', nextDraw), findError('check-the-forecast', nextDraw)),
  ],
};
