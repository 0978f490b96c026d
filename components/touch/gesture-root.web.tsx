import type { ReactNode } from 'react';
import { View } from 'react-native';

export const GestureRoot = ({ children }: { children: ReactNode }) => <View className="flex-1">{children}</View>;
