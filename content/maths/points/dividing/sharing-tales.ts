import {
  BOX,
  CHILDREN,
  CRATE,
  drawn,
  GROUP,
  howMany,
  noun,
  pairWhere,
  sentences,
  t,
  trap,
  withAnswer,
} from '@/content/maths/kit';
import type { Bilingual, Child, Drawn, Figure, Noun, Random, Recipe, Sketch, Working } from '@/content/maths/kit';
import { wordProblem } from '@/content/maths/methods';
import { pile } from '@/content/maths/points/counting/pictures';
import type { Thing } from '@/shared/figures';
import { takesAwayOnce } from './misconceptions';

type Span = [least: number, most: number];

interface Tale {
  /** Sharing knows how many parts there are; grouping knows their size. */
  isSharing: boolean;
  divisors: Span;
  quotients: Span;
  item: Noun | Drawn;
  /** What the quotient counts, when that is not the item. */
  holder?: Noun;
  tell: (all: number, by: number, child: Child) => Bilingual;
}

const TALES: Tale[] = [
  {
    isSharing: true,
    divisors: [2, 9],
    quotients: [2, 20],
    item: drawn('dumpling'),
    tell: (all, by) => t`奶奶包了${all}个饺子，平均放在${by}个盘子里。每盘放几个？
      | Grandma shares ${all} dumplings equally between ${by} plates. How many go on each plate?`,
  },
  {
    isSharing: true,
    divisors: [2, 9],
    quotients: [1, 30],
    item: drawn('star'),
    tell: (all, by, child) => t`${child}折了${all}颗星星，平均送给${by}个好朋友。每人得到几颗？
      | ${child} folds ${all} paper stars and shares them equally between ${by} friends. How many does each friend get?`,
  },
  {
    isSharing: true,
    divisors: [2, 40],
    quotients: [6, 400],
    item: drawn('book'),
    tell: (all, by) => t`学校新买了${all}本书，平均分给${by}个班。每班分到多少本？
      | The school shares ${all} new books equally between ${by} classes. How many does each class get?`,
  },
  {
    isSharing: true,
    divisors: [2, 9],
    quotients: [30, 999],
    item: noun('瓶', '水', 'bottle'),
    tell: (all, by) => t`长跑比赛准备了${all}瓶水，平均送到${by}个补给站。每个站分到多少瓶？
      | For a fun run, ${all} bottles of water are shared equally between ${by} stalls. How many does each stall get?`,
  },
  {
    isSharing: false,
    divisors: [2, 12],
    quotients: [2, 20],
    item: drawn('child'),
    holder: GROUP,
    tell: (all, by) => t`${all}个小朋友做游戏，每${by}人一组。可以分成几组？
      | ${all} children play a game in groups of ${by}. How many groups can they make?`,
  },
  {
    isSharing: false,
    divisors: [2, 12],
    quotients: [2, 500],
    item: drawn('mooncake'),
    holder: BOX,
    tell: (all, by) => t`糕点店做了${all}块月饼，每${by}块装一盒。可以装满多少盒？
      | A baker packs ${all} mooncakes in boxes of ${by}. How many boxes can be filled?`,
  },
  {
    isSharing: false,
    divisors: [10, 99],
    quotients: [2, 99],
    item: noun('颗', '珠子', 'bead'),
    holder: noun('串', '', 'string'),
    tell: (all, by) => t`手工小组有${all}颗珠子，每${by}颗穿成一串。可以穿多少串？
      | The craft club threads ${all} beads in strings of ${by}. How many strings can it make?`,
  },
  {
    isSharing: false,
    divisors: [11, 99],
    quotients: [2, 99],
    item: drawn('orange'),
    holder: CRATE,
    tell: (all, by) => t`果园摘了${all}个橘子，每箱装${by}个。可以装满多少箱？
      | A farm packs ${all} oranges in crates of ${by}. How many crates can be filled?`,
  },
];

const MOST_DRAWN = 30;

const isWithin = (value: number, [least, most]: Span) => value >= least && value <= most;

/** The pile beside empty plates. */
export const toShare = (thing: Thing, all: number, plates: number): Figure => ({
  kind: 'groups',
  groups: plates,
  each: 0,
  thing,
  leftOver: all,
});

function pictureOf({ item, isSharing }: Tale, all: number, by: number): Figure | undefined {
  if ('thing' in item && all <= MOST_DRAWN) return isSharing ? toShare(item.thing, all, by) : pile(item.thing, all);
  if (isSharing && by > 9) return undefined;
  const segments = isSharing
    ? [
        { size: 1, label: '?' },
        { size: by - 1, pieces: by - 1, tint: 'blue' as const },
      ]
    : [
        { size: 1, label: `${by}` },
        { size: Math.min(all / by - 1, 5), label: '…', dashed: true },
      ];
  return { kind: 'barModel', bars: [{ segments, total: `${all}` }] };
}

/** A story that is true to life for these numbers, worked by the method given. */
export function divisionStory(
  random: Random,
  [all, by]: [number, number],
  method: (all: number, by: number) => Working,
): Sketch {
  const tale = random.pick(
    TALES.filter(({ divisors, quotients }) => isWithin(by, divisors) && isWithin(Math.floor(all / by), quotients)),
  );
  const { item, holder, isSharing } = tale;
  return wordProblem(method(all, by), {
    prompt: sentences(
      tale.tell(all, by, random.pick(CHILDREN)),
      all % by > 0 && t`还剩${howMany(item)}？ | ${howMany(item)} are left over?`,
    ),
    figure: pictureOf(tale, all, by),
    counted: holder ?? item,
    traps: [trap(takesAwayOnce, `${all} - ${by}`)],
    nudge: withAnswer(
      t`哪个数是总数？是要把它合起来，还是分开？ | Which number is the total? Is it being built up, or split?`,
      all,
    ),
    pointer: isSharing
      ? t`要把${all}分成同样多的${by}份，用哪种运算？ | Which operation splits ${all} into ${by} equal parts?`
      : t`求${all}里面有几个${by}，用哪种运算？ | Which operation finds how many ${by}s are in ${all}?`,
    because: isSharing
      ? t`把${all}平均分成${by}份，求每份是多少，用除法。 | We split ${all} into ${by} equal parts, so we divide.`
      : t`求${all}里面有几个${by}，用除法。 | We want the number of ${by}s in ${all}, so we divide.`,
  });
}

/** A dividend and divisor with a one-digit quotient, and something left over. */
export function unevenFact({ random, level }: Recipe, most = 89): [all: number, by: number] {
  return pairWhere(
    random,
    [5, Math.min(most, level(25, 50, 89))],
    [level(2, 3, 5), level(5, 7, 9)],
    (all, by) => all % by > 0 && all > by * 2 && all < by * 10,
  );
}
