import type { Figure } from './index';

/** Whether a child can answer by tapping or dragging on it. */
export function isHandsOn(figure: Figure): boolean {
  if (figure.kind === 'blocks') return figure.reports !== undefined;
  return ['numberLine', 'fraction', 'hundredGrid', 'clock'].includes(figure.kind);
}
