import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { useScheme } from '@/hooks/use-colors';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Gives colour classes their values. A modal is drawn outside the app's root, so it needs its own. */
export function ThemeScope({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}
