import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { weekdayText } from '@/lib/family-time';
import type { Dashboard } from '@/shared/contracts/dashboard';

/** A few minutes must not look like a full day's work. */
const SMALLEST_SCALE = 20;
/** Seven labels share one row. */
export const CHART_TEXT_GROWTH = 1.15;

export function MinutesChart({ days, today, week, minutesWeekBefore }: Dashboard) {
  const { t } = useTranslation();
  const scale = Math.max(SMALLEST_SCALE, ...days.map(({ minutes }) => minutes));
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" role="heading" aria-level={2}>
          {t('parent.minutesEachDay')}
        </Text>
        {week.previous && (
          <Text variant="caption" color="muted">
            {t('parent.minutesWeekBefore', { minutes: minutesWeekBefore })}
          </Text>
        )}
      </View>
      <View className="flex-row">
        {days.map(({ date, minutes }) => {
          const look =
            date === today
              ? ({ variant: 'tag', color: 'primaryInk' } as const)
              : ({ variant: 'caption', color: 'muted' } as const);
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${weekdayText(date)}: ${t('settings.minutes', { minutes })}`}
              className="flex-1 items-center gap-1.5 pt-6"
            >
              <View className="h-24 w-7 justify-end">
                <View
                  className={clsx('min-h-1 items-center rounded-tag', minutes > 0 ? 'bg-primary' : 'bg-border')}
                  style={{ height: `${(100 * minutes) / scale}%` }}
                >
                  {minutes > 0 && (
                    <Text
                      {...look}
                      maxFontSizeMultiplier={CHART_TEXT_GROWTH}
                      className="absolute -top-6 w-10 text-center"
                    >
                      {minutes}
                    </Text>
                  )}
                </View>
              </View>
              <Text {...look} maxFontSizeMultiplier={CHART_TEXT_GROWTH}>
                {weekdayText(date)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
