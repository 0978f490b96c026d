import { calculation } from './calculation';
import { fractions } from './fractions';
import { numberSense } from './number-sense';
import { perimeterAndArea } from './perimeter-and-area';
import { puzzles } from './puzzles';
import { shapes } from './shapes';
import { timesTables } from './times-tables';
import { coursesOf } from './topic';
import { units } from './units';
import { wordProblems } from './word-problems';

export const topicCourses = [
  calculation,
  timesTables,
  wordProblems,
  fractions,
  units,
  perimeterAndArea,
  numberSense,
  shapes,
  puzzles,
].flatMap(coursesOf);
