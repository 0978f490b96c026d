import { pep3a } from './pep/3a';

/** The commonest publisher comes first. */
export const books = [pep3a];
