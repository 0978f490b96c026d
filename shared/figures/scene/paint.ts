import type { Tint } from '@/shared/figures/common';

/** The theme's colours that figures use. */
export type Inks = Record<'foreground' | 'muted' | 'outline' | 'raised' | 'primary' | 'warning' | 'warningInk', string>;

/** `soft` lies under text and `ink` is for text and lines, so these two follow the theme. The rest shade objects. */
export type Tone = 'soft' | 'light' | 'main' | 'dark' | 'deep' | 'ink';

export type Paint = keyof Inks | 'lit' | readonly [Tint, Tone] | { fixed: string };

export const WHITE: Paint = ['white', 'light'];

const HUES: Record<Tint, [main: string, deep: string]> = {
  blue: ['#5B93FF', '#1F3A9E'],
  orange: ['#FF9142', '#A8380A'],
  green: ['#3CC583', '#0B6148'],
  red: ['#F75555', '#931535'],
  purple: ['#AC7CF8', '#53239E'],
  yellow: ['#FFCB2E', '#A05A00'],
  grey: ['#A9B0BD', '#474E5C'],
  white: ['#FFFFFF', '#737B8A'],
  black: ['#33333F', '#0B0B10'],
};

function mix(from: string, to: string, share: number): string {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round(channel(from, at) * (1 - share) + channel(to, at) * share));
  return `rgb(${mixed.join(',')})`;
}

export function colourOf(paint: Paint, inks: Inks): string {
  if (paint === 'lit') return mix(inks.warning, inks.warningInk, 0.3);
  if (typeof paint === 'string') return inks[paint];
  if ('fixed' in paint) return paint.fixed;
  const [tint, tone] = paint;
  const [main, deep] = HUES[tint];
  const blends: Record<Tone, [string, number]> = {
    soft: [inks.raised, 0.72],
    light: ['#FFFFFF', 0.5],
    main: [main, 0],
    dark: [deep, 0.4],
    deep: [deep, 1],
    ink: [inks.foreground, tint === 'blue' || tint === 'red' ? 0.32 : 0.5],
  };
  return mix(main, ...blends[tone]);
}
