import { useTranslation } from 'react-i18next';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { useAboutQuery } from '@/lib/api/family';

const TOPICS = [
  { name: 'kept', icon: 'inventory-2', tone: 'primary', facts: [] },
  { name: 'shared', icon: 'auto-awesome', tone: 'english', facts: ['modelProvider', 'speechProvider'] },
  { name: 'never', icon: 'block', tone: 'error', facts: [] },
  { name: 'care', icon: 'favorite', tone: 'warning', facts: [] },
  { name: 'phone', icon: 'smartphone', tone: 'neutral', facts: [] },
  { name: 'choices', icon: 'verified-user', tone: 'success', facts: ['contact'] },
] as const;

/** It reads with no connection too: only the names come from the server. */
export function PrivacyScreen() {
  const { t } = useTranslation();
  const { data: about } = useAboutQuery();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <TeacherSays text={t('privacy.forChildren')} />
      {TOPICS.map(({ name, facts, ...tile }) => (
        <Card key={name} className="gap-2">
          <ListRow leading={<IconTile {...tile} />} title={t(`privacy.${name}.title`)} />
          {t(`privacy.${name}.text`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          {facts.map((fact) =>
            about?.[fact] ? (
              <Text key={fact} variant="tag" color="muted" selectable>
                {t('privacy.fact', { name: t(`settings.about.${fact}`), value: about[fact] })}
              </Text>
            ) : null,
          )}
        </Card>
      ))}
    </Screen>
  );
}
