import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherBadge } from '@/components/teacher/teacher';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAboutQuery } from '@/lib/api/family';
import { dotted } from '@/lib/dotted';

const FACTS = ['model', 'modelProvider', 'filingNumber', 'speechProvider', 'contact'] as const;

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about.title')}>
      <Card className="gap-3">
        <ListRow
          leading={<TeacherBadge size="small" expression="pleased" />}
          title={dotted(t('common.appName'), Constants.expoConfig?.version)}
          detail={t('settings.about.isAi')}
        />
        <QueryView query={useAboutQuery()} skeleton={['line', 'line']}>
          {(about) =>
            FACTS.filter((fact) => about[fact]).map((fact) => (
              <View key={fact} className="flex-row flex-wrap justify-between gap-x-3 border-t border-border pt-3">
                <Text variant="caption" color="muted">
                  {t(`settings.about.${fact}`)}
                </Text>
                <Text variant="tag" selectable className="shrink">
                  {about[fact]}
                </Text>
              </View>
            ))
          }
        </QueryView>
      </Card>
    </Section>
  );
}
