import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { levelText } from '@/app/report/wording';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MathsText } from '@/components/ui/maths-text';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ErrorCallout, Pill, Tinted } from '@/components/ui/tinted';
import { LEVEL_TONES } from '@/constants/theme';
import { dotted } from '@/lib/dotted';
import { shortDayText } from '@/lib/family-time';
import type { ChildProfile } from '@/shared/contracts/children';
import type { EvidencedPoint, WorkedProblem } from '@/shared/contracts/dashboard';
import { useHandOverPractice } from './use-hand-over-practice';

const OUTCOMES = {
  alone: { name: 'check-circle', color: 'successInk' },
  helped: { name: 'lightbulb', color: 'warningInk' },
  missed: { name: 'cancel', color: 'errorInk' },
} as const;

function ProblemRow({ question, given, outcome, source, at }: WorkedProblem) {
  const { t } = useTranslation();
  const mark = OUTCOMES[outcome];
  return (
    <View className="flex-row gap-2.5">
      <Icon {...mark} />
      <View className="flex-1 gap-0.5">
        <MathsText>{question}</MathsText>
        <MathsText variant="tag" color={mark.color}>
          {dotted(
            t(`parent.outcome.${outcome}`),
            given &&
              outcome !== 'alone' &&
              t(outcome === 'helped' ? 'parent.answeredEarlier' : 'parent.answered', { given }),
          )}
        </MathsText>
        <Text variant="caption" color="muted">
          {dotted(t(source === 'lesson' ? 'parent.lessonOrPractice' : `parent.kind.${source}`), shortDayText(at))}
        </Text>
      </View>
    </View>
  );
}

export function EvidenceSheet({
  child,
  point,
  onClose,
}: {
  child: ChildProfile;
  point: EvidencedPoint;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { practise, isBusy, error } = useHandOverPractice(child);
  const { name, level, right, total, subject, misconception, problems } = point;
  return (
    <Sheet title={name} onClose={onClose}>
      <View className="flex-row flex-wrap items-center gap-2">
        <Pill tone={LEVEL_TONES[level]} label={levelText(point)} />
        <Text color="muted">{t('parent.solvedAlone', { right, total })}</Text>
      </View>
      {misconception && (
        <Tinted tone="warning" className="gap-1 rounded-card p-3.5">
          <Text variant="label" color="warningInk">
            {misconception.name}
          </Text>
          <MathsText>{misconception.habit}</MathsText>
        </Tinted>
      )}
      <ErrorCallout error={error} />
      <Button
        variant={subject}
        icon="track-changes"
        label={t('parent.practise')}
        busy={isBusy}
        onPress={() => practise([point])}
      />
      <Section title={t('parent.evidence')}>
        <Text variant="caption" color="muted">
          {t('parent.evidenceScope')}
        </Text>
        <Card className="gap-4">
          {problems.map((problem, index) => (
            <ProblemRow key={index} {...problem} />
          ))}
        </Card>
      </Section>
    </Sheet>
  );
}
