import tokens from './tokens.json';

export const { colors: PALETTES, type: TYPE_SCALE } = tokens;

export type Scheme = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[Scheme];
export type ColorName = keyof Palette;

/** One hue used three ways: a soft fill, a solid line and an ink dark enough for text. */
export const TONES = {
  primary: { soft: 'primarySoft', solid: 'primary', ink: 'primaryInk' },
  success: { soft: 'successSoft', solid: 'success', ink: 'successInk' },
  warning: { soft: 'warningSoft', solid: 'warning', ink: 'warningInk' },
  error: { soft: 'errorSoft', solid: 'error', ink: 'errorInk' },
  english: { soft: 'englishSoft', solid: 'english', ink: 'englishInk' },
  neutral: { soft: 'neutralSoft', solid: 'outline', ink: 'muted' },
} as const satisfies Record<string, Record<'soft' | 'solid' | 'ink', ColorName>>;

export type Tone = keyof typeof TONES;

export const SUBJECT_TONES = { maths: 'primary', english: 'english' } as const satisfies Record<string, Tone>;

export const SUBJECT_ICONS = { maths: 'calculate', english: 'translate' } as const;

export const COURSE_LOOKS = {
  topic: { icon: 'extension', tone: 'success' },
  holiday: { icon: 'ac-unit', tone: 'primary' },
} as const;

export const LEVEL_TONES = { mastered: 'success', shaky: 'warning', weak: 'error' } as const satisfies Record<
  string,
  Tone
>;
