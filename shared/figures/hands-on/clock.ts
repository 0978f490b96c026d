import type { Point } from '@/shared/figures/common';
import { handTurns, twoDigits, type ClockFigure } from '@/shared/figures/measures';
import { angleTo, centreOf, distance, widthOf, wrap } from '@/shared/figures/scene';
import type { Activity } from './activity';

export function settingClock(figure: ClockFigure): Activity {
  const { hour, minute, snap = 5 } = figure;
  const showing = (minutes: number) => ({
    ...figure,
    hour: wrap(Math.floor(minutes / 60), 12) || 12,
    minute: wrap(minutes, 60),
  });
  return {
    cue: 'clock',
    answer: `${hour}:${twoDigits(minute)}`,
    stepped: (by) => showing(hour * 60 + minute + by * snap),
    touched({ targets: [face], first, last, path }) {
      if (!face) return figure;
      const [centre, radius] = [centreOf(face.box), widthOf(face.box) / 2];
      const turnAt = (point: Point) => wrap(90 - angleTo(centre, point), 360) / 360;
      const turns = handTurns(figure);
      const offHand = (turn: number) => Math.abs(wrap(turnAt(first) - turn + 0.5, 1) - 0.5);
      const reach = distance(centre, first) / radius;

      // A finger on one hand takes that hand. On both or neither, the inner face belongs to the short one.
      const [isOnHour, isOnMinute] = [offHand(turns.hour) < 0.07 && reach < 0.7, offHand(turns.minute) < 0.07];
      if (isOnHour === isOnMinute ? reach < 0.5 : isOnHour)
        return showing(Math.round(turnAt(last) * 12 - minute / 60) * 60 + minute);

      // Dragged past 12, the minute hand takes the hour with it, as on a real clock.
      const start = isOnMinute ? minute : (Math.round((turnAt(first) * 60) / snap) * snap) % 60;
      const wound = path.reduce((minutes, point) => minutes + wrap(turnAt(point) * 60 - minutes + 30, 60) - 30, start);
      return showing(hour * 60 + Math.round(wound / snap) * snap);
    },
  };
}
