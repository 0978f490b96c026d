import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Teacher } from '@/components/teacher/teacher';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { dateText } from '@/lib/day-text';
import type { Subscription } from '@/shared/contracts/billing';

export function StatusCard({ status, expiresAt }: Subscription) {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenSize();
  const date = expiresAt && dateText(expiresAt);
  return (
    <HeroCard className="min-h-32 justify-center gap-1">
      {!isVeryNarrow && (
        <View className="absolute bottom-0 right-0">
          <Teacher size="large" expression={status === 'active' ? 'pleased' : 'listening'} />
        </View>
      )}
      <View className={isVeryNarrow ? 'gap-1' : 'gap-1 pr-24'}>
        <Text variant="tag" color="onFill">
          {t(`subscription.status.${status}`)}
        </Text>
        <Text variant="heading" color="onFill">
          {t(`subscription.headline.${status}`)}
        </Text>
        <Text variant="caption" color="onFill">
          {t(`subscription.detail.${status}`, { date })}
        </Text>
      </View>
    </HeroCard>
  );
}
