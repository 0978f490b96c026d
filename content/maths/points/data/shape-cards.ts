import { capital, keyIdea, lit, nth, oneOf, range, t, trap } from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, Random, Recipe, Working } from '@/content/maths/kit';
import type { ExplainBack } from '@/shared/item';

interface Feature {
  /** The rule's name: 颜色. */
  rule: Bilingual;
  /** Its two values, as adjectives. */
  values: [Bilingual, Bilingual];
}

export const FEATURES: Feature[] = [
  { rule: t`颜色 | colour`, values: [t`红色 | red`, t`蓝色 | blue`] },
  { rule: t`形状 | shape`, values: [t`圆形 | round`, t`三角形 | triangular`] },
  { rule: t`大小 | size`, values: [t`大 | big`, t`小 | small`] },
];

/** For each feature, which of its values the card has: 0 or 1. */
export type Card = number[];

export const valueName = (feature: number, value: number) => nth(nth(FEATURES, feature).values, value);

export const ruleName = (feature: number) => nth(FEATURES, feature).rule;

export const having = (cards: Card[], feature: number, value: number) =>
  cards.filter((card) => card[feature] === value);

/** Every value of every feature is on at least two cards. */
export const dealCards = (random: Random, size: number): Card[] =>
  random.until(
    () => range(size).map(() => FEATURES.map(() => random.int(0, 1))),
    (cards) => FEATURES.every((_, feature) => [0, 1].every((value) => having(cards, feature, value).length > 1)),
  );

export const laidOut = (cards: Card[], perRow = 5): Figure => ({
  kind: 'queue',
  perRow,
  items: cards.map(([colour, shape, size]) => ({
    thing: shape ? 'triangle' : 'circle',
    tint: colour ? 'blue' : 'red',
    small: size === 1,
  })),
});

export const lightsOn = (cards: Card[], chosen: Card[]) => chosen.map((card) => `item:${cards.indexOf(card)}`);

export const switchesSortingRule: Misconception = {
  id: 'switches-sorting-rule',
  name: t`分类标准不统一 | Sorts by the wrong feature`,
  errorType: 'concept',
  ask: t`这一次只看什么？别的地方不一样，要紧吗？ | What is the only thing to look at this time? Do other differences matter?`,
  habit: t`分类时受了别的特征的干扰，没有始终按同一个标准。
    | Another feature distracts the child, who does not keep to a single rule while sorting.`,
};

export function sortAndCount({ random }: Recipe, cards: Card[], feature: number) {
  const value = random.int(0, 1);
  const [name, chosen, rules] = [
    valueName(feature, value),
    having(cards, feature, value),
    FEATURES.map(({ rule }) => capital(rule)),
  ];
  const ask = t`${name}的有几个？ | How many are ${name}?`;
  const lookAlikes = chosen.filter((card) => card.join() === nth(chosen, 0).join());
  const working: Working = {
    figure: laidOut(cards),
    answer: chosen.length,
    traps: [trap(switchesSortingRule, lookAlikes.length)],
    steps: [
      {
        ask: t`找${name}的，要看什么？ | To find those that are ${name}, what do you look at?`,
        answer: oneOf(rules, nth(rules, feature)),
        nudge: t`“${name}”说的是哪一方面？ | What kind of word is “${name}”?`,
        pointer: lit(t`亮起来的这些，哪里都一样？ | What do all the lit pieces share?`, ...lightsOn(cards, chosen)),
      },
      {
        ask,
        writes: t`${name}的：${chosen.length}个 | ${capital(name)}: ${chosen.length}`,
        nudge: t`别的地方不一样，也要算上。 | Count them even if they differ in other ways.`,
        pointer: lit(t`数一数亮起来的。 | Count those that are lit.`, ...lightsOn(cards, chosen)),
      },
    ],
    explanation: t`只看${ruleName(feature)}，${name}的有${chosen.length}个。
      | Looking only at ${ruleName(feature)}, ${chosen.length} are ${name}.`,
  };
  return { ask, working };
}

export const SORTING: ExplainBack = {
  ask: t`你是按什么来分的？ | What did you sort them by?`,
  keyIdeas: [
    keyIdea(
      t`每次只按一个标准，一样的放在一起。 | I use a single rule each time, and put those that are the same together.`,
      '标准, 一样, 颜色, 形状, 大小, 都是, 一类, rule, same, colour, color, shape, size, kind',
      t`放在一起的，有什么相同的地方？ | What do those in a group have in common?`,
    ),
  ],
  weakReason: t`挨得近的就放在一起。 | Things that are close go together.`,
};
