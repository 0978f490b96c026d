import { drawn, noun, range, t } from '@/content/maths/kit';
import type { Bilingual, Figure, Noun, Random, StepSketch } from '@/content/maths/kit';
import type { Tint } from '@/shared/figures';

export const COLOURS: { tint: Tint; name: Bilingual; initial: Bilingual }[] = [
  { tint: 'red', name: t`红 | red`, initial: t`红 | R` },
  { tint: 'blue', name: t`蓝 | blue`, initial: t`蓝 | B` },
  { tint: 'green', name: t`绿 | green`, initial: t`绿 | G` },
];

type Colour = (typeof COLOURS)[number];

export const bagOf = (...balls: [Colour, number][]): Figure => ({
  kind: 'bag',
  balls: balls.filter(([, size]) => size > 0).map(([{ tint }, size]) => ({ tint, count: size })),
});

/** The initial names the colour for a child who can't tell red from green, and on a page printed in black. */
const sliceOf = ({ tint, initial }: Colour) => ({ size: 1, tint, label: initial });

const spinnerOf = (random: Random, ...parts: [Colour, number][]): Figure => ({
  kind: 'spinner',
  slices: random.shuffle(parts.flatMap(([colour, size]) => range(size).map(() => sliceOf(colour)))),
});

/** Balls in a bag, or the equal parts of a spinner. */
export interface Game {
  scene: Bilingual;
  pieces: Noun;
  draw: (random: Random, ...parts: [Colour, number][]) => Figure;
}

export const BAG_GAME: Game = {
  scene: t`球只有颜色不同。摇匀后，闭眼摸一个。 | The balls differ only in colour. You shake the bag and take a ball without looking.`,
  pieces: drawn('ball'),
  draw: (_, ...parts) => bagOf(...parts),
};
export const SPINNER_GAME: Game = {
  scene: t`游园会上的转盘，每一格同样大。转一次。 | A spinner at the school fair has equal parts. You spin it once.`,
  pieces: noun('格', '', 'part'),
  draw: spinnerOf,
};

export const countingStep = ({ pieces }: Game, { name }: Colour, size: number, isIt = true): StepSketch => ({
  ask: t`${isIt ? '' : '不是'}${name}色的有几${pieces.measure}？ | How many ${pieces} are ${isIt ? '' : 'not'} ${name}?`,
  answer: size,
  writes: t`${isIt ? '' : '不是'}${name}色：${size} | ${isIt ? 'Those that are' : 'Not'} ${name}: ${size}`,
  nudge: t`每一${pieces.measure}的机会都相同。 | Each ${pieces.one} has the same chance.`,
  pointer: t`看图，按颜色挨个数一数。 | Look at the picture, and count by colour.`,
});
