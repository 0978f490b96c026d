import type { Figure } from './index';
import { figureScene, type View } from './layout';
import { LINE_ENDS, shapeAttributes, writingAttributes } from './scene/attributes';
import type { Inks } from './scene/paint';

const PRINT_INKS: Inks = {
  foreground: '#000000',
  muted: '#444444',
  outline: '#777777',
  raised: '#FFFFFF',
  primary: '#000000',
  warning: '#F59E0B',
  warningInk: '#A14A08',
};

const FONT = { fontFamily: 'Inter, "PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", sans-serif', fontWeight: 700 };

export const escaped = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

const dashed = (name: string) => (name === 'viewBox' ? name : name.replace(/[A-Z]/g, '-$&').toLowerCase());

export function element(tag: string, attributes: Record<string, string | number | undefined>, content = ''): string {
  const written = Object.entries(attributes).map(([name, value]) =>
    value === undefined ? '' : ` ${dashed(name)}="${escaped(String(value))}"`,
  );
  return `<${tag}${written.join('')}>${content}</${tag}>`;
}

/** A standalone SVG no larger than the view, in colours for white paper unless others are given. */
export function figureSvg(figure: Figure, view: View, inks = PRINT_INKS): string {
  const { width, height, marks } = figureScene(figure, view);
  const content = marks.map((mark) =>
    mark.type === 'shape'
      ? element('path', shapeAttributes(mark, inks))
      : element('text', writingAttributes(mark, inks), escaped(mark.text)),
  );
  const frame = { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `0 0 ${width} ${height}` };
  return element('svg', { ...frame, ...FONT, ...LINE_ENDS }, content.join(''));
}
