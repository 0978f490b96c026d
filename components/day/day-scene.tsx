import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Teacher } from '@/components/teacher/teacher';

const STARS = [
  [28, 34, 1],
  [74, 72, 0.6],
  [96, 22, 0.7],
  [40, 104, 0.5],
  [244, 20, 0.6],
  [330, 96, 0.8],
  [268, 104, 0.5],
];

const cloud = (x: number, y: number) => (
  <Path d={`M${x} ${y}a10 10 0 0 1 2-20a15 15 0 0 1 28-4a12 12 0 0 1 6 24z`} fill="#FFFFFF" opacity={0.9} />
);

/** A drawing keeps its own colours in both themes. */
const SCENES = {
  rest: {
    sky: '#CDEBFF',
    glow: '#E6F5FF',
    hills: ['#9ADFB8', '#5CC596'],
    leaves: '#2F9E73',
    above: (
      <>
        <Circle cx={300} cy={46} r={22} fill="#FFD65A" />
        {cloud(34, 62)}
        {cloud(262, 82)}
        <Path d="M84 34q6-7 12 0q6-7 12 0M66 88q4-5 8 0q4-5 8 0" stroke="#4B6B8A" strokeWidth={2} fill="none" />
      </>
    ),
  },
  dailyLimit: {
    sky: '#FFE0B8',
    glow: '#FFEFD6',
    hills: ['#F7B58A', '#8CC98F'],
    leaves: '#4FA772',
    above: (
      <>
        <Circle cx={296} cy={128} r={38} fill="#FF9A52" />
        {cloud(274, 58)}
        <Path d="M62 78q-14 16 0 26t-8 34" stroke="#8A5A3C" strokeWidth={1.5} fill="none" />
        <Path d="M72 18l20 26-30 34-12-42z" fill="#7C3AED" />
        <Path d="M72 18l-3 22 23 4zM50 36l19 4-7 38z" fill="#C4B5FD" />
      </>
    ),
  },
  bedtime: {
    sky: '#2E2A78',
    glow: '#7B75D6',
    hills: ['#453FA0', '#211E5C'],
    leaves: '#5D57BE',
    above: (
      <>
        <Path d="M296 22a26 26 0 1 0 28 34a22 22 0 0 1-28-34z" fill="#FFE28A" />
        {STARS.map(([x, y, scale]) => (
          <Path
            key={x}
            d="M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8z"
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill="#FFE28A"
          />
        ))}
      </>
    ),
  },
};

export type DayReason = keyof typeof SCENES;

export function DayScene({ reason }: { reason: DayReason }) {
  const { sky, glow, hills, leaves, above } = SCENES[reason];
  const tree = (place: string) => (
    <G transform={place}>
      <Rect x={-2} y={-14} width={4} height={16} rx={2} fill={leaves} />
      <Circle cy={-22} r={13} fill={leaves} />
    </G>
  );
  return (
    <View aria-hidden className="aspect-[9/5] w-full items-center justify-end">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMax slice">
          <Rect width={360} height={200} fill={sky} />
          <Circle cx={180} cy={122} r={92} fill={glow} />
          {above}
          <Path d="M0 150q60-38 130-8t230-10v68H0z" fill={hills[0]} />
          <Path d="M0 168q90-18 180 6t180-12v38H0z" fill={hills[1]} />
          {tree('translate(34 166)')}
          {tree('translate(322 174) scale(0.8)')}
        </Svg>
      </View>
      <Teacher size="hero" expression="pleased" />
    </View>
  );
}
