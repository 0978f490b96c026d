import { t } from 'i18next';
import type { SchoolTerm } from '@/shared/contracts/children';
import type { Grade } from '@/shared/enums';
import { dotted } from './dotted';

export const gradeText = (grade: Grade): string => t('common.grade', { grade, numeral: '一二三四五六'[grade - 1] });

/** "Grade 3 · Autumn" */
export const schoolYearText = ({ grade, term }: SchoolTerm) => dotted(gradeText(grade), t(`common.term.${term}`));
