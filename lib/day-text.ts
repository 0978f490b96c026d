import i18next, { t } from 'i18next';

export const dateLocale = () => (i18next.language === 'zh' ? 'zh-CN' : 'en-GB');

/** "7 January 2027" */
export const dateText = (time: string, withYear = true) =>
  new Date(time).toLocaleDateString(dateLocale(), {
    day: 'numeric',
    month: 'long',
    year: withYear ? 'numeric' : undefined,
  });

/** "Today", or the date, with its year only when that is not this one. */
export function dayText(time: string): string {
  const [then, now] = [new Date(time), new Date()];
  if (then.toDateString() === now.toDateString()) return t('common.today');
  return dateText(time, then.getFullYear() !== now.getFullYear());
}
