import type { Figure } from './index';
import { figureScene } from './layout';

/** The names that a step or a hint may light. They come from the drawing itself, so each lights something. */
export const figureParts = (figure: Figure): string[] => [
  ...figureScene(figure, { width: 2000, height: 2000, language: 'zh' }).parts,
];
