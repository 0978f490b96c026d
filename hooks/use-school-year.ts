import { useTranslation } from 'react-i18next';
import type { Grade, Term } from '@/shared/enums';

/** Words a child's place in school: "Grade 3 · Autumn". */
export function useSchoolYear() {
  const { t } = useTranslation();
  return ({ grade, term }: { grade: Grade; term: Term }) =>
    `${t(`common.grade.${grade}`)} · ${t(`common.term.${term}`)}`;
}
