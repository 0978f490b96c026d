import { pep3a } from './3a';

export const pepBooks = [pep3a];
