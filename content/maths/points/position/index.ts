import type { MathsPoint } from '@/content/maths/knowledge-point';
import { directionAndDistance } from './direction-and-distance';
import { eightDirections } from './eight-directions';
import { fourDirections } from './four-directions';
import { lineSymmetry } from './line-symmetry';
import { meetingSymmetry } from './meeting-symmetry';
import { orderedPairs } from './ordered-pairs';
import { positionWords } from './position-words';
import { rotation } from './rotation';
import { slidesAndTurns } from './slides-and-turns';
import { translation } from './translation';

export const positionPoints: MathsPoint[] = [
  directionAndDistance,
  eightDirections,
  fourDirections,
  lineSymmetry,
  meetingSymmetry,
  orderedPairs,
  positionWords,
  rotation,
  slidesAndTurns,
  translation,
];
