import { pep1a } from './1a';
import { pep1b } from './1b';
import { pep2a } from './2a';
import { pep2b } from './2b';
import { pep3a } from './3a';
import { pep3b } from './3b';
import { pep4a } from './4a';
import { pep4b } from './4b';
import { pep5a } from './5a';
import { pep5b } from './5b';
import { pep6a } from './6a';
import { pep6b } from './6b';

export const pepBooks = [pep1a, pep1b, pep2a, pep2b, pep3a, pep3b, pep4a, pep4b, pep5a, pep5b, pep6a, pep6b];
