import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-store';

const FAREWELL_MS = 2000;

/** Pushes the page down while the server is out of reach, then turns green and leaves. */
export function OfflineStrip() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isShown, setIsShown] = useState(false);
  if (!isOnline && !isShown) setIsShown(true);

  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => setIsShown(false), FAREWELL_MS);
    return () => clearTimeout(timer);
  }, [isOnline]);

  if (!isShown) return null;
  const ink = isOnline ? 'onFill' : 'background';
  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx(
        'flex-row items-center justify-center gap-2 px-4 py-1',
        isOnline ? 'bg-successFill' : 'bg-foreground',
      )}
    >
      <Icon name={isOnline ? 'wifi' : 'wifi-off'} size="small" color={ink} />
      <Text variant="tag" color={ink} className="shrink">
        {t(isOnline ? 'common.backOnline' : 'common.offline')}
      </Text>
    </View>
  );
}
