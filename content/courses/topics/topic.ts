import type { Course } from '@/content/course';
import { buildUnits } from '@/content/editions/build-units';
import { pages, unit, type Row } from '@/content/editions/table';
import { GRADES, type Grade } from '@/shared/enums';
import type { Bilingual } from '@/shared/language';

interface Stage {
  grades: Grade[];
  lessons: Row[];
}

/** One ladder of lessons through the school years. A grade's course is the stages that suit it. */
export interface Topic {
  id: string;
  title: Bilingual;
  blurb: Bilingual;
  emblem: string;
  premium: boolean;
  stages: Stage[];
}

export const stage = (grades: Grade[], ...lessons: Row[]): Stage => ({ grades, lessons });

export function coursesOf({ stages, ...topic }: Topic): Course[] {
  return GRADES.flatMap((grade) => {
    const id = `maths-${topic.id}-${grade}`;
    const rows = stages.flatMap(({ grades, lessons }) => (grades.includes(grade) ? lessons : []));
    const units = buildUnits(id, [unit(null, topic.title.zh, topic.title.en, pages(), rows)]);
    return rows.length === 0 ? [] : { ...topic, id, editionId: null, kind: 'topic', subject: 'maths', grade, units };
  });
}
