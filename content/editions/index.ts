import type { Course, Edition } from '@/content/course';
import { say } from '@/shared/language';
import { books } from './books';
import { buildUnits } from './build-units';
import type { Book } from './table';

const PUBLISHERS = {
  pep: say('人教版', 'PEP'),
  bnu: say('北师大版', 'Beijing Normal'),
  jiangsu: say('苏教版', 'Jiangsu'),
};

const VOLUMES = { autumn: { letter: 'a', zh: '上册' }, spring: { letter: 'b', zh: '下册' } };

export function editionOf({ publisher, grade, term, revision }: Book): Edition {
  const id = `maths-${publisher}-${grade}${VOLUMES[term].letter}`;
  return { id, subject: 'maths', grade, term, publisher, name: PUBLISHERS[publisher], revision };
}

export const volumeName = ({ grade, term }: Pick<Edition, 'grade' | 'term'>) =>
  say(`${'一二三四五六'.charAt(grade - 1)}年级${VOLUMES[term].zh}`, `Grade ${grade}, ${term}`);

function courseOf(book: Book): Course {
  const { id, grade } = editionOf(book);
  const units = buildUnits(id, book.units);
  return { id, editionId: id, kind: 'sync', subject: 'maths', grade, title: volumeName(book), premium: false, units };
}

export const mathsEditions = books.map(editionOf);
export const mathsTextbooks = books.map(courseOf);
