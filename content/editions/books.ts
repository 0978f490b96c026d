import { bnuBooks } from './bnu';
import { jiangsuBooks } from './jiangsu';
import { pepBooks } from './pep';

/** The commonest publisher comes first. */
export const books = [...pepBooks, ...bnuBooks, ...jiangsuBooks];
