import { t } from 'i18next';
import { dayText } from '@/lib/day-text';
import { dotted } from '@/lib/dotted';
import type { DiagnosisReport, ErrorCause, ErrorGroup, Paper, PointMastery } from '@/shared/contracts/papers';
import { masteryLevel, type Standing, type Tally } from '@/shared/mastery';

export const paperDetail = ({ createdAt, photos }: Paper) =>
  dotted(dayText(createdAt), t('papers.pages', { count: photos.length }));

export const countText = ({ right, total }: Tally) => t('common.rightOfTotal', { right, total });

/** A level that rests on one answer is shown as provisional too. */
export function levelText({ level, isProvisional, total }: Standing & { isProvisional?: boolean }): string {
  const name = t(`common.level.${level}`);
  return isProvisional || total === 1 ? t('report.soFar', { level: name }) : name;
}

export function changeOf({ right, total, level, before }: PointMastery) {
  if (!before) return null;
  const gain = right * before.total - before.right * total;
  // From 1 of 1 to 10 of 12 is no fall.
  const direction = gain > 0 ? 'up' : level === masteryLevel(before.right, before.total) ? 'same' : 'down';
  return { direction, text: t(`report.change.${direction}`, { before: countText(before) }) } as const;
}

export function causeText(
  { subject }: DiagnosisReport,
  { type }: ErrorGroup,
  { name, isHabit }: ErrorCause,
): string | null {
  if (name) return t(isHabit ? 'report.habit' : 'report.maybe', { name });
  if (type === 'unanswered') return t('report.tryBlanks');
  return subject === 'maths' && type !== 'unknown' ? t('report.noCause') : null;
}

export const questionsOf = ({ questions }: DiagnosisReport, { questionIds }: ErrorCause) =>
  questions.filter(({ id }) => questionIds.includes(id));

export const leftOutTexts = ({ pages }: DiagnosisReport) =>
  pages.flatMap(({ state }, index) => (state === 'read' ? [] : t(`report.leftOut.${state}`, { number: index + 1 })));
