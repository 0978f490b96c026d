import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTES } from '@/constants/theme';

const INK = PALETTES.light;
const ROWS = [
  { y: 48, length: 34, isRight: true },
  { y: 68, length: 26, isRight: true },
  { y: 88, length: 36, isRight: false },
  { y: 108, length: 30, isRight: true },
];

/** A marked paper in a camera's frame. */
export function MarkedSheet() {
  return (
    <View aria-hidden>
      <Svg width={112} height={132} viewBox="0 0 120 142" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M3 22V11a8 8 0 0 1 8-8h11M98 3h11a8 8 0 0 1 8 8v11M117 120v11a8 8 0 0 1-8 8H98M22 139H11a8 8 0 0 1-8-8v-11"
          stroke={INK.onFill}
          strokeWidth={4}
        />
        <G transform="rotate(5 60 71)">
          <Rect x={19} y={16} width={82} height={110} rx={7} fill={INK.board} />
          <Path d="M42 30h36" stroke={INK.primary} strokeWidth={5} />
          {ROWS.map(({ y, length, isRight }) => (
            <G key={y}>
              <Path d={`M31 ${y}h${length}`} stroke={INK.outline} strokeWidth={4} />
              <Circle cx={85} cy={y} r={7.5} fill={isRight ? INK.success : INK.warning} />
              <Path
                d={isRight ? `M81.5 ${y}l2.5 2.5 4.5-5` : `M85 ${y - 3.5}v3.5m0 3.5v.1`}
                stroke={INK.onFill}
                strokeWidth={2}
              />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
