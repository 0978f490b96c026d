import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { useColors } from '@/hooks/use-colors';
import { useScreenSize } from '@/hooks/use-screen-size';
import { shortDayText } from '@/lib/family-time';
import type { Dashboard } from '@/shared/contracts/dashboard';
import { CHART_TEXT_GROWTH } from './minutes-chart';

/** One question in a week's quizzes is worth about this many points. */
const REAL_CHANGE = 5;

const DIRECTIONS = {
  up: { icon: 'trending-up', tone: 'success' },
  down: { icon: 'trending-down', tone: 'warning' },
  level: { icon: 'trending-flat', tone: 'primary' },
} as const;

function Change({ from, to }: { from: number; to: number }) {
  const direction = Math.abs(to - from) < REAL_CHANGE ? 'level' : to > from ? 'up' : 'down';
  const { t } = useTranslation();
  return <Pill {...DIRECTIONS[direction]} label={t(`parent.trend.${direction}`, { from })} />;
}

/** Drawn in percentages and stretched to its box. */
function TrendLine({ points }: { points: { x: number; average: number }[] }) {
  const colors = useColors();
  const line = points.map(({ x, average }) => `${x},${100 - average}`).join(' ');
  const pen = { vectorEffect: 'non-scaling-stroke', fill: 'none' } as const;
  return (
    <View aria-hidden className="absolute inset-x-0 top-6 h-[104px]">
      <Svg width="100%" height="100%" viewBox="0 -4 100 108" preserveAspectRatio="none">
        <Polygon points={`${points[0]?.x},100 ${line} ${points[points.length - 1]?.x},100`} fill={colors.primarySoft} />
        <Line {...pen} x1={0} x2={100} y1={100} y2={100} stroke={colors.border} strokeWidth={2} />
        <Polyline {...pen} points={line} stroke={colors.primary} strokeWidth={3} />
      </Svg>
    </View>
  );
}

export function QuizTrend({ quizTrend }: Dashboard) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const points = quizTrend.flatMap(({ average }, index) =>
    average === null ? [] : { average, x: (100 * (index + 0.5)) / quizTrend.length },
  );
  const [before, latest] = points.slice(-2);
  if (!before || !latest) return null;
  const hasRoomForDate = (index: number) =>
    quizTrend.length <= (isNarrow ? 4 : 5) || (quizTrend.length - index) % 2 === 1;
  return (
    <Card className="mt-1 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" role="heading" aria-level={2}>
          {t('parent.quizTrend')}
        </Text>
        <Change from={before.average} to={latest.average} />
      </View>
      <View className="flex-row">
        <TrendLine points={points} />
        {quizTrend.map(({ week, average }, index) => (
          <View
            key={week}
            accessible
            role="img"
            aria-label={`${shortDayText(week)}: ${average === null ? t('parent.noQuiz') : `${average}%`}`}
            className="flex-1 items-center gap-2 pt-7"
          >
            <View className="h-24 justify-end">
              {average !== null && (
                <View className="w-16 items-center" style={{ height: `${average}%` }}>
                  <Text
                    variant="tag"
                    maxFontSizeMultiplier={CHART_TEXT_GROWTH}
                    className="absolute -top-8"
                  >{`${average}%`}</Text>
                  <View className="absolute -top-2 h-4 w-4 rounded-full border-4 border-primary bg-surface" />
                </View>
              )}
            </View>
            {hasRoomForDate(index) && (
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1} className="w-20 text-center">
                {shortDayText(week)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
