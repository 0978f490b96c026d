import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { shortDayText } from '@/lib/family-time';
import type { Dashboard } from '@/shared/contracts/dashboard';

interface WeekSwitcherProps {
  asked: string | undefined;
  shown: Dashboard | undefined;
  onWeek: (week: string | undefined) => void;
}

/** Forward from a week that did not load leads to this week, which the phone has saved. */
export function WeekSwitcher({ asked, shown, onWeek }: WeekSwitcherProps) {
  const { t } = useTranslation();
  const week = shown?.week;
  const count = week?.weeksAgo ?? (asked ? undefined : 0);
  const title =
    count === undefined
      ? t('parent.earlierWeek')
      : ([t('parent.thisWeek'), t('parent.lastWeek')][count] ?? t('parent.weeksAgo', { weeks: count }));
  return (
    <View className="flex-row items-center gap-2">
      <View className="min-h-[50px] flex-1">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {week && (
          <Text variant="caption" color="muted">{`${shortDayText(week.first)} – ${shortDayText(week.last)}`}</Text>
        )}
      </View>
      <IconButton
        repeats
        icon="chevron-left"
        tone="primary"
        label={t('parent.weekBefore')}
        disabled={!week?.previous}
        onPress={() => week?.previous && onWeek(week.previous)}
      />
      <IconButton
        repeats
        icon="chevron-right"
        tone="primary"
        label={t('parent.weekAfter')}
        disabled={count === 0}
        onPress={() => onWeek(week?.next && week.weeksAgo > 1 ? week.next : undefined)}
      />
    </View>
  );
}
