import { MaterialIcons_400Regular } from '@expo-google-fonts/material-icons/400Regular';
import { Text } from 'react-native';
import { ICONS } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export const ICON_FONT = { MaterialIcons_400Regular };

export type IconName = keyof typeof ICONS;

const SIZES = { small: 18, medium: 24, large: 32, huge: 56 };

export interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof SIZES;
}

export function Icon({ name, color = 'foreground', size = 'medium' }: IconProps) {
  const style = { fontFamily: 'MaterialIcons_400Regular', fontSize: SIZES[size], color: useColors()[color] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(ICONS[name])}
    </Text>
  );
}
