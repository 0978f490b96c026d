import { jiangsu1a } from './1a';
import { jiangsu1b } from './1b';
import { jiangsu2a } from './2a';
import { jiangsu2b } from './2b';
import { jiangsu3a } from './3a';
import { jiangsu3b } from './3b';
import { jiangsu4a } from './4a';
import { jiangsu4b } from './4b';
import { jiangsu5a } from './5a';
import { jiangsu5b } from './5b';
import { jiangsu6a } from './6a';
import { jiangsu6b } from './6b';

export const jiangsuBooks = [
  jiangsu1a,
  jiangsu1b,
  jiangsu2a,
  jiangsu2b,
  jiangsu3a,
  jiangsu3b,
  jiangsu4a,
  jiangsu4b,
  jiangsu5a,
  jiangsu5b,
  jiangsu6a,
  jiangsu6b,
];
