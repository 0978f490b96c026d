import { Animated, useWindowDimensions, View } from 'react-native';
import { useCycle, type Cycle } from '@/hooks/use-cycle';
import { seededRandom } from '@/shared/random';

const random = seededRandom(7);
const SCRAPS = Array.from({ length: 28 }, () => ({
  left: random.int(2, 96),
  headStart: random.int(20, 320),
  spin: random.int(-720, 720),
  color: random.pick(['bg-primary', 'bg-secondary', 'bg-warning', 'bg-success', 'bg-english']),
}));

function Scrap({ left, headStart, spin, color, fall }: (typeof SCRAPS)[number] & { fall: Cycle }) {
  const { height } = useWindowDimensions();
  const style = {
    opacity: fall([1, 1, 0.8, 0]),
    transform: [{ translateY: fall([-headStart, height - headStart]) }, { rotate: fall(['0deg', `${spin}deg`]) }],
  };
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
