import { everydayTalk } from './everyday-talk';
import { firstGrammar } from './first-grammar';
import { firstSounds } from './first-sounds';
import { firstTalk } from './first-talk';
import { grammarSlips } from './grammar-slips';
import { letterPatterns } from './letter-patterns';
import { winter1 } from './winter-1';
import { winter2 } from './winter-2';
import { winter3 } from './winter-3';
import { winter4 } from './winter-4';
import { winter5 } from './winter-5';
import { winter6 } from './winter-6';

export const COURSES = [
  firstSounds,
  letterPatterns,
  firstTalk,
  everydayTalk,
  firstGrammar,
  grammarSlips,
  winter1,
  winter2,
  winter3,
  winter4,
  winter5,
  winter6,
];
