import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionTile } from '@/components/ui/option-tile';
import { Text } from '@/components/ui/text';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { MarkBadge } from './mark-badge';
import { useReport } from './use-report';

export function TickButtons({ question }: { question: ReportQuestion }) {
  const { t } = useTranslation();
  const { change, isChanging } = useReport();
  return (
    <View role="radiogroup" aria-label={t('report.isItRight')} className="flex-row flex-wrap gap-2">
      {(['right', 'wrong'] as const).map((mark) => (
        <OptionTile
          key={mark}
          selected={question.mark === mark}
          disabled={isChanging}
          onPress={() => change(question, { mark })}
          className="min-h-14 grow flex-row gap-2"
        >
          <MarkBadge mark={mark} />
          <Text variant="label">{t(`report.tick.${mark}`)}</Text>
        </OptionTile>
      ))}
    </View>
  );
}
