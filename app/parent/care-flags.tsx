import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ErrorCallout, Tinted } from '@/components/ui/tinted';
import { useCareFlagsQuery, useMarkFlagSeenMutation } from '@/lib/api/dashboard';
import { clockText, shortDayText } from '@/lib/family-time';
import type { ChildProfile } from '@/shared/contracts/children';
import type { CareFlag } from '@/shared/contracts/dashboard';

function FlagCard({ child, flag: { id, sessionId, messageId, text, at } }: { child: ChildProfile; flag: CareFlag }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [markSeen, { isLoading, error }] = useMarkFlagSeenMutation();
  return (
    <Tinted tone="error" className="gap-3 rounded-card border border-error p-4 pb-1">
      <View className="flex-row items-center gap-2">
        <Icon name="favorite" color="errorInk" />
        <Text variant="label" color="errorInk" role="heading" aria-level={2} className="flex-1">
          {t('parent.care.title', { nickname: child.nickname })}
        </Text>
      </View>
      <View className="rounded-control bg-background p-3">
        <Text variant="label">{`“${text}”`}</Text>
        <Text variant="caption" color="muted">{`${shortDayText(at)} ${clockText(at)}`}</Text>
      </View>
      <Text variant="caption">{t('parent.care.advice')}</Text>
      <ErrorCallout error={error} />
      <View>
        <Button
          variant="danger"
          label={t('parent.care.read')}
          onPress={() => navigation.navigate('Transcript', { sessionId, messageId })}
        />
        <Button
          variant="quiet"
          label={t('parent.care.seen')}
          busy={isLoading}
          onPress={() => markSeen({ childId: child.id, flagId: id })}
        />
      </View>
    </Tinted>
  );
}

export function CareFlags({ child }: { child: ChildProfile }) {
  return useCareFlagsQuery(child.id).currentData?.map((flag) => <FlagCard key={flag.id} child={child} flag={flag} />);
}
