import { Animated, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useCycle, type Cycle } from '@/hooks/use-cycle';

function Dot({ cycle, hopsAt, color }: { cycle: Cycle; hopsAt: number; color: ColorName }) {
  const style = { transform: [{ translateY: cycle([0, -5, 0], [hopsAt, hopsAt + 0.2, hopsAt + 0.4]) }] };
  return (
    <Animated.View style={style}>
      <View className="h-2 w-2 rounded-full" style={{ backgroundColor: useColors()[color] }} />
    </Animated.View>
  );
}

export function ThinkingDots({ color = 'primary' }: { color?: ColorName }) {
  const cycle = useCycle(1000);
  return (
    <View className="h-6 flex-row items-center gap-1.5">
      {[0, 0.15, 0.3].map((hopsAt) => (
        <Dot key={hopsAt} cycle={cycle} hopsAt={hopsAt} color={color} />
      ))}
    </View>
  );
}
