import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spring } from '@/components/ui/motion';
import { ProgressRing } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import { TONES } from '@/constants/theme';
import { useOnceFor } from '@/hooks/use-once-for';
import { useReadToYoungChild } from '@/hooks/use-voice';
import { SPEAKING_PASS_SCORE } from '@/shared/english';
import type { Reading } from './use-reading';

export function ReadingScore({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const readOut = useReadToYoungChild();
  const { score, words } = reading;
  const toPractise = words.filter(({ mark }) => mark !== 'right').map(({ text }) => text.replace(/\W+$/, ''));
  const verdict = score < SPEAKING_PASS_SCORE ? 'retry' : toPractise.length > 0 ? 'good' : 'clear';
  const tone = verdict === 'retry' ? 'warning' : 'success';
  const title = t(`english.verdicts.${verdict}`);
  useOnceFor(reading, () => readOut(title));

  return (
    <Tinted tone={tone} role="status" aria-live="polite" className="flex-row items-center gap-3 rounded-card p-3">
      <Spring key={score}>
        <ProgressRing size="medium" tone={tone} share={score / 100} text={String(score)} />
      </Spring>
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={TONES[tone].ink}>
          {title}
        </Text>
        <Text>
          {toPractise.length > 0 ? t('english.practise', { words: toPractise.join(', ') }) : t('english.everyWord')}
        </Text>
      </View>
    </Tinted>
  );
}
