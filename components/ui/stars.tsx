import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';

/** Huge ones are for a HeroCard. */
export function Stars({ count, size = 'small' }: { count: number; size?: 'small' | 'huge' }) {
  const unearned = size === 'huge' ? 'onFillSoft' : 'outline';
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.stars', { count })} className="flex-row">
      {[1, 2, 3].map((star) => (
        <Icon
          key={star}
          size={size}
          name={star <= count ? 'star' : 'star-border'}
          color={star <= count ? 'warning' : unearned}
        />
      ))}
    </View>
  );
}
