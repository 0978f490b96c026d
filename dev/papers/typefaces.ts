import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { openSync, type Font } from 'fontkit';
import type { Box } from '@/server/papers/reading/geometry';

/** A character's outline, measured in digit heights from the left end of the digits' middle line. */
export interface Outline {
  svg: string;
  box: Box;
  advance: number;
}

export type Typeface = (character: string) => Outline | null;

function outlineOf(font: Font, character: string): Outline | null {
  const code = character.codePointAt(0) ?? 0;
  if (!font.hasGlyphForCodePoint(code)) return null;
  const { path: shape, bbox, advanceWidth } = font.glyphForCodePoint(code);
  const unit = /\p{sc=Han}/u.test(character) ? 0.72 * font.unitsPerEm : font.glyphForCodePoint(0x38).bbox.maxY;
  return {
    svg: `<path transform="translate(0 .5) scale(${1 / unit} ${-1 / unit})" d="${shape.toSVG()}"/>`,
    box: {
      left: bbox.minX / unit,
      right: bbox.maxX / unit,
      top: 0.5 - bbox.maxY / unit,
      bottom: 0.5 - bbox.minY / unit,
    },
    advance: advanceWidth / unit,
  };
}

function typeface(open: () => ReturnType<typeof openSync>): Typeface {
  const outlines = new Map<string, Outline | null>();
  let font: Font | undefined;
  return (character) => {
    if (!font) {
      const file = open();
      font = 'fonts' in file ? file.fonts.find(({ postscriptName }) => postscriptName.includes('sc-')) : file;
    }
    if (!font) throw new Error('Drawing papers needs the Noto CJK fonts');
    if (!outlines.has(character)) outlines.set(character, outlineOf(font, character));
    return outlines.get(character) ?? null;
  };
}

const packagedFace = (name: string, subset = 'latin', style = 'normal') =>
  typeface(() => openSync(path.resolve(`node_modules/@fontsource/${name}/files/${name}-${subset}-400-${style}.woff2`)));

/** An installed font, by its fontconfig pattern. */
export const installedFace = (pattern: string) =>
  typeface(() => openSync(execFileSync('fc-match', ['--format=%{file}', pattern], { encoding: 'utf8' })));

/** Takes each character from the first face that has it. */
export const firstOf =
  (...faces: Typeface[]): Typeface =>
  (character) =>
    faces.reduce<Outline | null>((found, face) => found ?? face(character), null);

const FULL_WIDTH_SIGNS: Record<string, string> = { '+': '＋', '-': '－', '=': '＝', '×': '×', '÷': '÷', '…': '…' };
const ITALIC = packagedFace('tinos', 'latin', 'italic');

export const TIMES = packagedFace('tinos');
export const SONG = installedFace('Noto Serif CJK SC');
export const HEI = installedFace('Noto Sans CJK SC');

/** The wide signs and the italic unknown of Chinese textbooks. */
export const TEXTBOOK_SIGNS: Typeface = (character) => {
  const wide = FULL_WIDTH_SIGNS[character];
  if (wide) return SONG(wide);
  return character === 'x' ? ITALIC(character) : null;
};

export const CHINESE_HAND = packagedFace('long-cang', 'chinese-simplified');
export const HAND_FACES = {
  gaegu: packagedFace('gaegu'),
  kalam: packagedFace('kalam'),
  caveat: packagedFace('caveat'),
  nanum: packagedFace('nanum-pen-script'),
  schoolbell: packagedFace('schoolbell'),
  indieFlower: packagedFace('indie-flower'),
};
