import type { Figure, RowFigure } from '@/shared/figures';
import type { Activity } from './activity';
import { usingBlocks } from './blocks';
import { settingClock } from './clock';
import { filling, pinning, shading } from './models';

function firstInRow(row: RowFigure): Activity | null {
  const [first, ...rest] = row.figures;
  const activity = first && activityOn(first);
  if (!activity) return null;
  const { touched, stepped } = activity;
  const leading = (member: Figure) => ({ ...row, figures: [member, ...rest] });
  return {
    ...activity,
    touched: (touch) => leading(touched(touch)),
    stepped: stepped && ((by) => leading(stepped(by))),
  };
}

export function activityOn(figure: Figure): Activity | null {
  switch (figure.kind) {
    case 'numberLine':
      return pinning(figure);
    case 'fraction':
      return shading(figure);
    case 'hundredGrid':
      return filling(figure);
    case 'clock':
      return figure.digital ? null : settingClock(figure);
    case 'blocks':
      return usingBlocks(figure);
    case 'row':
      return firstInRow(figure);
    default:
      return null;
  }
}

/** Whether a child can answer by tapping or dragging on it. */
export const isHandsOn = (figure: Figure) => activityOn(figure) !== null;
