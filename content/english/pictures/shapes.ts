/** The hues of Fluent Emoji, so that our drawings sit well beside them. */
export const HUES = {
  red: '#f8312f',
  orange: '#ff822d',
  yellow: '#fcd53f',
  green: '#00b45c',
  blue: '#0084ce',
  purple: '#8d65c5',
  pink: '#ff9ecd',
  brown: '#7d4533',
  black: '#1c1c1c',
  grey: '#9b9b9b',
  white: '#ffffff',
};

export const TINTS = { wood: '#d3883e', card: '#f3c07b', sky: '#5cc8ff', lime: '#86d72f', silver: '#d3d3d3' };

export const shape = (outline: string, fill: string) => `<path d="${outline}" fill="${fill}"/>`;

export const line = (route: string, stroke: string, width = 1) =>
  `<path d="${route}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const block = (x: number, y: number, width: number, height: number, fill: string, corner = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, down: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string) => oval(x, y, radius, radius, fill);
