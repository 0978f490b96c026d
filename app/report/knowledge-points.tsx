import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { LEVEL_TONES } from '@/constants/theme';
import type { PointMastery } from '@/shared/contracts/papers';
import { ShowMore } from './show-more';
import { changeOf, countText, levelText } from './wording';

const MASTERED_AT_FIRST = 3;

const TRENDS = {
  up: { name: 'trending-up', color: 'successInk' },
  down: { name: 'trending-down', color: 'warningInk' },
  same: { name: 'trending-flat', color: 'muted' },
} as const;

function PointRow({ point }: { point: PointMastery }) {
  const change = changeOf(point);
  const tone = LEVEL_TONES[point.level];
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="label" className="flex-1">
          {point.name}
        </Text>
        <Pill tone={tone} label={levelText(point)} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar segments={[point.right / point.total]} tone={tone} label={point.name} />
        </View>
        <Text variant="caption" color="muted">
          {countText(point)}
        </Text>
      </View>
      {change && (
        <View className="flex-row items-center gap-1">
          <Icon size="small" {...TRENDS[change.direction]} />
          <Text variant="caption" color={TRENDS[change.direction].color} className="flex-1">
            {change.text}
          </Text>
        </View>
      )}
    </View>
  );
}

export function KnowledgePoints({ mastery }: { mastery: PointMastery[] }) {
  const { t } = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  const needingWork = mastery.filter(({ right, total }) => right < total);
  const shown = isWhole ? mastery : mastery.slice(0, needingWork.length + MASTERED_AT_FIRST);
  return (
    <Section title={t('report.points')}>
      <Card className="gap-4">
        {shown.map((point) => (
          <PointRow key={point.knowledgePointId} point={point} />
        ))}
        <ShowMore count={mastery.length - shown.length} onPress={() => setIsWhole(true)} />
      </Card>
    </Section>
  );
}
