import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useLanguage } from '@/hooks/use-store';
import { appServices } from '@/lib/app-services';
import type { PaperCheck } from './use-paper-check';

export function Samples({ sendSample }: PaperCheck) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { samplePapers } = appServices();
  return (
    samplePapers && (
      <Section title={t('papers.samples')}>
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {samplePapers.map(({ title, load }) => (
            <Chip key={title.en} icon="description" label={title[language]} onPress={() => sendSample(load)} />
          ))}
        </View>
      </Section>
    )
  );
}
