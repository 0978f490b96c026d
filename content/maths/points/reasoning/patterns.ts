import { choice, drawn, listOf, lit, newType, nth, range, t, trap } from '@/content/maths/kit';
import type { Bilingual, Figure, Misconception, Option, Random, Recipe, StepSketch } from '@/content/maths/kit';
import type { Thing, Tint } from '@/shared/figures';
import { numbered } from '@/shared/figures/common';
import type { QueueItem } from '@/shared/figures/counting';
import { TINT_NAMES } from '@/shared/figures/things';

export const wrongRepeat: Misconception = {
  id: 'misjudges-repeating-group',
  name: t`重复的一组找错了 | Picks the wrong repeating group`,
  errorType: 'concept',
  ask: t`从头读一读，到哪里又重新开始了？ | Say it from the start. Where does it begin again?`,
  habit: t`没有看完整的一组就往下猜，常常以为只是两样轮流。 | The child guesses before seeing a whole group, often assuming that two things just take turns.`,
};

/** One thing in a pattern: its name, and how it is drawn. */
export interface Motif {
  name: Bilingual;
  item: { thing: Thing; tint: Tint };
}

export const SHAPE_MOTIFS: Motif[] = [
  { name: t`圆 | circle`, item: { thing: 'circle', tint: 'blue' } },
  { name: t`三角形 | triangle`, item: { thing: 'triangle', tint: 'green' } },
  { name: t`正方形 | square`, item: { thing: 'square', tint: 'purple' } },
];

export const colourMotifs = (thing: Thing): Motif[] =>
  (['red', 'blue', 'yellow'] as const).map((tint) => ({
    name: t`${TINT_NAMES[tint]}${drawn(thing)} | ${TINT_NAMES[tint]} ${drawn(thing).one}`,
    item: { thing, tint },
  }));

export const motifOption = ({ name, item }: Motif) => ({
  label: name,
  figure: { kind: 'queue', items: [item] } satisfies Figure,
});

/** `form` spells the repeating group in digits, such as "001". */
export function patternOf(random: Random, motifs: Motif[], form: string) {
  const order = random.shuffle(motifs);
  const group = [...form].map((digit) => nth(order, Number(digit)));
  const at = (index: number) => nth(group, index % group.length);
  const groupStep: StepSketch = {
    ask: t`几个为一组，在重复？ | How many are in the group that repeats?`,
    answer: group.length,
    traps: [trap(wrongRepeat, new Set(group).size), trap(wrongRepeat, group.length + 1)],
    writes: t`每${group.length}个一组 | Groups of ${group.length}`,
    nudge: t`从头读一读，听听哪里又一样了。 | Say them aloud, and listen for the repeat.`,
    pointer: lit(t`亮起来的是第一组。 | The first group is lit.`, ...numbered('item', group.length)),
  };
  return {
    group,
    at,
    groupStep,
    motifs,
    names: listOf(group.map(({ name }) => name)),
    items: (length: number) => range(length).map((index): QueueItem => at(index).item),
  };
}

export type Pattern = ReturnType<typeof patternOf>;

export const pickTheGroup = (forms: (recipe: Recipe) => string) =>
  newType('drawToShow', 'pick-the-group', (recipe) => {
    const { group, at, groupStep, names, items } = patternOf(recipe.random, SHAPE_MOTIFS, forms(recipe));
    const stamp = (length: number): Option => ({
      label: listOf(range(length).map((index) => at(index).name)),
      figure: { kind: 'queue', items: items(length) },
    });
    const prompt = t`用哪个印章一直印，能印出这条花边？ | Which stamp, used again and again, prints this border?`;
    return {
      prompt,
      figure: { kind: 'queue', items: items(group.length * (group.length > 3 ? 2 : 3)) },
      answer: choice(
        stamp(group.length),
        trap(wrongRepeat, stamp(group.length - 1)),
        trap(wrongRepeat, stamp(group.length + 1)),
      ),
      steps: [
        groupStep,
        {
          ask: prompt,
          nudge: t`印章上要正好是一组。 | The stamp must hold exactly a group.`,
          pointer: t`想象印两次，再和花边比。 | Imagine stamping twice, and compare.`,
        },
      ],
      explanation: t`一直重复的是${names}。 | The group that repeats is ${names}.`,
    };
  });
