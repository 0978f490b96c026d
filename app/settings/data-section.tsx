import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tinted';
import { ProofSheet } from './proof-sheet';
import { useFamilyData } from './use-family-data';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useFamilyData();
  const [asked, setAsked] = useState<keyof typeof actions>();
  return (
    <Section title={t('settings.data')}>
      <Card className="gap-3">
        <ListRow
          leading={<IconTile icon="verified-user" tone="success" />}
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          leading={<IconTile icon="file-download" tone="primary" />}
          title={t('settings.export.title')}
          onPress={() => setAsked('export')}
        />
        <ListRow
          leading={<IconTile icon="delete-outline" tone="error" />}
          title={t('settings.deletion.title')}
          onPress={() => setAsked('deletion')}
        />
      </Card>
      {asked && (
        <ProofSheet
          title={t(`settings.${asked}.title`)}
          text={t(`settings.${asked}.detail`)}
          confirm={{ label: t(`settings.${asked}.confirm`), variant: asked === 'deletion' ? 'danger' : 'primary' }}
          onProof={actions[asked]}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Section>
  );
}
