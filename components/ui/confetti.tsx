import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useCycle } from '@/hooks/use-cycle';
import { seededRandom } from '@/shared/random';

const random = seededRandom(7);
const SCRAPS = Array.from({ length: 28 }, () => ({
  left: random.int(2, 96),
  headStart: random.int(20, 320),
  spin: random.int(-720, 720),
  color: random.pick(['bg-primary', 'bg-secondary', 'bg-warning', 'bg-success', 'bg-english']),
}));

function Scrap({ left, headStart, spin, color, fall }: (typeof SCRAPS)[number] & { fall: SharedValue<number> }) {
  const { height } = useWindowDimensions();
  const style = useAnimatedStyle(() => ({
    opacity: 1 - fall.get() ** 4,
    transform: [{ translateY: fall.get() * height - headStart }, { rotate: `${fall.get() * spin}deg` }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', left: `${left}%` }, style]}>
      <View className={`h-3.5 w-2 ${color}`} />
    </Animated.View>
  );
}

/** Falls once over its parent. */
export function Confetti() {
  const fall = useCycle(2200, 1);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {SCRAPS.map((scrap, index) => (
        <Scrap key={index} {...scrap} fall={fall} />
      ))}
    </View>
  );
}
