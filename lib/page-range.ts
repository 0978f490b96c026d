import { t } from 'i18next';

interface Pages {
  pageStart: number | null;
  pageEnd: number | null;
}

/** Null when the pages are unknown. */
export function pagesText({ pageStart, pageEnd }: Pages): string | null {
  if (pageStart === null) return null;
  if (pageEnd === null) return t('map.fromPage', { page: pageStart });
  return pageStart === pageEnd ? t('map.page', { page: pageStart }) : t('map.pages', { from: pageStart, to: pageEnd });
}

/** A lesson with no known page of its own is placed within its unit's. */
export function lessonPagesText(lesson: Pages, unit: Pages): string | null {
  if (lesson.pageStart !== null) return pagesText(lesson);
  const { pageStart: from, pageEnd: to } = unit;
  return from !== null && to !== null && from < to ? t('map.inPages', { from, to }) : pagesText(unit);
}

export const unitText = ({ number }: { number: number | null }) => (number === null ? null : t('map.unit', { number }));
