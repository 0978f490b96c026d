import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

const SIZES = { small: 18, medium: 24, large: 32, huge: 56 };

export interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof SIZES;
}

export function Icon({ name, color = 'foreground', size = 'medium' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={SIZES[size]} color={useColors()[color]} />;
}
