import { View } from 'react-native';
import { SvgUri } from 'react-native-svg';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PALETTES } from '@/constants/theme';
import { pictureUrl } from '@/lib/api/connection';

const SIZES = { tiny: 32, small: 52, medium: 80, large: 112, hero: 168 };

const showFallback = () => undefined;

interface PictureProps {
  name: string;
  size: keyof typeof SIZES;
  /** Stands in its place if it can't be fetched. */
  label?: string;
}

/** An English word's picture, on a tile that stays pale in the dark theme, where black things would vanish. */
export function Picture({ name, size, label }: PictureProps) {
  const side = SIZES[size];
  const fallback = label ? (
    <Text variant="label" color="englishFill" className="text-center">
      {label}
    </Text>
  ) : (
    <Icon name="image" color="outline" />
  );
  return (
    <View aria-hidden className="rounded-control p-1.5" style={{ backgroundColor: PALETTES.light.surface }}>
      <View className="items-center justify-center" style={{ minWidth: side, minHeight: side }}>
        <SvgUri uri={pictureUrl(name)} width={side} height={side} fallback={fallback} onError={showFallback} />
      </View>
    </View>
  );
}
