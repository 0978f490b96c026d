import { t } from 'i18next';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { FamilyLimits } from '@/shared/contracts/family';

export const LIMIT_NAMES = ['restReminderMinutes', 'dailyMinutes', 'bedtime'] as const;
export type LimitName = keyof FamilyLimits;

export const LIMIT_CHOICES: { [Name in LimitName]: { icon: IconName; tone: Tone; values: FamilyLimits[Name][] } } = {
  restReminderMinutes: { icon: 'visibility', tone: 'success', values: [15, 20, 30, 40, 60, null] },
  dailyMinutes: { icon: 'hourglass-bottom', tone: 'warning', values: [20, 30, 45, 60, 90, null] },
  bedtime: { icon: 'bedtime', tone: 'primary', values: ['20:00', '20:30', '21:00', '21:30', '22:00', null] },
};

export function limitText(value: FamilyLimits[LimitName]): string {
  if (typeof value !== 'number') return value ?? t('settings.off');
  return value > 60 && value % 60 === 0
    ? t('settings.hours', { hours: value / 60 })
    : t('settings.minutes', { minutes: value });
}
