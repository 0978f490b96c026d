import { fltrp3a } from './fltrp-3a';
import { fltrp3b } from './fltrp-3b';
import { fltrp4a } from './fltrp-4a';
import { fltrp4b } from './fltrp-4b';
import { fltrp5a } from './fltrp-5a';
import { fltrp5b } from './fltrp-5b';
import { fltrp6a } from './fltrp-6a';
import { fltrp6b } from './fltrp-6b';
import { fltrpsl1a } from './fltrpsl-1a';
import { fltrpsl1b } from './fltrpsl-1b';
import { fltrpsl2a } from './fltrpsl-2a';
import { fltrpsl2b } from './fltrpsl-2b';
import { pep3a } from './pep-3a';
import { pep3b } from './pep-3b';
import { pep4a } from './pep-4a';
import { pep4b } from './pep-4b';
import { pep5a } from './pep-5a';
import { pep5b } from './pep-5b';
import { pep6a } from './pep-6a';
import { pep6b } from './pep-6b';
import { pepsl1a } from './pepsl-1a';
import { pepsl1b } from './pepsl-1b';
import { pepsl2a } from './pepsl-2a';
import { pepsl2b } from './pepsl-2b';
import { yilin3a } from './yilin-3a';
import { yilin3b } from './yilin-3b';
import { yilin4a } from './yilin-4a';
import { yilin4b } from './yilin-4b';
import { yilin5a } from './yilin-5a';
import { yilin5b } from './yilin-5b';
import { yilin6a } from './yilin-6a';
import { yilin6b } from './yilin-6b';

/** In the order that Child Setup offers them. */
export const BOOKS = [
  pepsl1a,
  pepsl1b,
  pepsl2a,
  pepsl2b,
  pep3a,
  pep3b,
  pep4a,
  pep4b,
  pep5a,
  pep5b,
  pep6a,
  pep6b,
  fltrpsl1a,
  fltrpsl1b,
  fltrpsl2a,
  fltrpsl2b,
  fltrp3a,
  fltrp3b,
  fltrp4a,
  fltrp4b,
  fltrp5a,
  fltrp5b,
  fltrp6a,
  fltrp6b,
  yilin3a,
  yilin3b,
  yilin4a,
  yilin4b,
  yilin5a,
  yilin5b,
  yilin6a,
  yilin6b,
];
