import { MaterialIcons_400Regular } from '@expo-google-fonts/material-icons/400Regular';
import createIconSet from '@expo/vector-icons/createIconSet';
import { ICONS } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const MaterialIcons = createIconSet(ICONS, 'MaterialIcons_400Regular', MaterialIcons_400Regular);

export const ICON_FONT = MaterialIcons.font;

export type IconName = keyof typeof ICONS;

const SIZES = { small: 18, medium: 24, large: 32, huge: 56 };

export interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof SIZES;
}

export function Icon({ name, color = 'foreground', size = 'medium' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={SIZES[size]} color={useColors()[color]} />;
}
