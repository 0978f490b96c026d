import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import type { Subject } from '@/shared/enums';
import { Tappable, type TappableProps } from './tappable';

const CARD = 'rounded-card border border-border bg-surface p-3.5';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx(CARD, className)} {...props} />;
}

export function TappableCard({ className, ...props }: TappableProps) {
  return <Tappable className={clsx(CARD, className)} {...props} />;
}

const GRADIENTS = { maths: ['primaryFill', 'secondaryFill'], english: ['englishFill', 'englishDeep'] } as const;

/** The gradient card that marks the one thing to do next. Its text is `onFill`. */
export function HeroCard({ subject = 'maths', className, children, ...props }: ViewProps & { subject?: Subject }) {
  const colors = useColors();
  const [from, to] = GRADIENTS[subject];
  return (
    <View
      className={clsx('overflow-hidden rounded-card p-4', className)}
      style={{ backgroundColor: colors[from] }}
      {...props}
    >
      <LinearGradient colors={[colors[from], colors[to]]} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
