import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { levelText } from '@/app/report/wording';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { ErrorCallout, Pill } from '@/components/ui/tinted';
import { LEVEL_TONES } from '@/constants/theme';
import { useScreenSize } from '@/hooks/use-screen-size';
import { dotted } from '@/lib/dotted';
import type { ChildProfile } from '@/shared/contracts/children';
import type { EvidencedPoint } from '@/shared/contracts/dashboard';
import { EvidenceSheet } from './evidence-sheet';
import { FoldedSection } from './folded-section';
import { useHandOverPractice } from './use-hand-over-practice';

function WeakPointRow({ point, onPress }: { point: EvidencedPoint; onPress: () => void }) {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenSize();
  const { name, level, right, total, subject, misconception } = point;
  return (
    <Tappable onPress={onPress} className="gap-2">
      <View className={isVeryNarrow ? 'items-start gap-2' : 'flex-row items-center justify-between gap-2'}>
        <Text variant="label" className="shrink">
          {name}
        </Text>
        <Pill tone={LEVEL_TONES[level]} label={levelText(point)} />
      </View>
      <ProgressBar segments={[right / total]} tone={LEVEL_TONES[level]} label={name} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {dotted(t(`common.subject.${subject}`), t('parent.solvedAlone', { right, total }))}
          </Text>
          {misconception && <Text variant="caption">{misconception.name}</Text>}
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
    </Tappable>
  );
}

export function WeakPoints({ child, points }: { child: ChildProfile; points: EvidencedPoint[] }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<EvidencedPoint>();
  const { practise, isBusy, error } = useHandOverPractice(child);
  const inMaths = points.filter(({ subject }) => subject === 'maths');
  return (
    <>
      <FoldedSection
        title={t('parent.weakPoints')}
        rows={points.map((point) => (
          <WeakPointRow key={point.id} point={point} onPress={() => setOpened(point)} />
        ))}
      >
        <ErrorCallout error={error} />
        {inMaths.length > 0 && (
          <Button
            variant="secondary"
            icon="track-changes"
            label={t('parent.practiseMaths')}
            busy={isBusy}
            onPress={() => practise(inMaths)}
          />
        )}
      </FoldedSection>
      {opened && <EvidenceSheet child={child} point={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
