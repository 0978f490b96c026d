import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon, type IconProps } from '@/components/ui/icon';
import { MathsText } from '@/components/ui/maths-text';
import { ProgressBar } from '@/components/ui/progress';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SUBJECT_TONES } from '@/constants/theme';
import type { DiagnosisReport, Remark } from '@/shared/contracts/papers';
import { countText } from './wording';

const REMARK_ICONS: Record<Remark['about'], IconProps> = {
  strength: { name: 'thumb-up', color: 'successInk' },
  habit: { name: 'search', color: 'warningInk' },
  plan: { name: 'event', color: 'primaryInk' },
  limits: { name: 'info-outline', color: 'muted' },
};

export function Abilities({ report: { subject, abilities, remarks } }: { report: DiagnosisReport }) {
  const { t } = useTranslation();
  return (
    <Section title={t('report.abilities')}>
      <Card className="gap-3">
        {abilities.map((ability) => (
          <View key={ability.name} className="gap-1.5">
            <View className="flex-row items-center gap-2">
              <Text variant="label" className="flex-1">
                {ability.name}
              </Text>
              <Text variant="caption" color="muted">
                {countText(ability)}
              </Text>
            </View>
            <ProgressBar
              segments={[ability.right / ability.total]}
              tone={SUBJECT_TONES[subject]}
              label={ability.name}
            />
          </View>
        ))}
        {abilities.length > 0 && <View className="mt-1 h-px bg-border" />}
        {remarks.map(({ about, text }) => (
          <View key={about} className="flex-row gap-2.5">
            <Icon {...REMARK_ICONS[about]} />
            <MathsText className="flex-1">{text}</MathsText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
