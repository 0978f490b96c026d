import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Gestures need no root in a browser, which lets their library load with the screens that use it. */
export const GestureRoot = ({ children }: { children: ReactNode }) => <View className="flex-1">{children}</View>;
