import type { ComponentProps } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Face } from './face';
import { PAINT } from './palette';

/** Miss Xiang, standing still. */
export function Portrait({ size, ...face }: ComponentProps<typeof Face> & { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <Path d="M78 5 47 21" stroke={PAINT.pencil} strokeWidth={4} strokeLinecap="round" />
      <Circle cx={60} cy={16} r={12} fill={PAINT.hair} />
      <Path d="M18 120c2-22 18-30 42-30s40 8 42 30z" fill={PAINT.jumper} />
      <Path d="M52 80h16v14l-8 9-8-9z" fill={PAINT.skinShade} />
      <Path d="m50 89 10 14-11 5-8-16zm20 0-10 14 11 5 8-16z" fill={PAINT.white} />
      <Ellipse cx={60} cy={51} rx={35} ry={33} fill={PAINT.hair} />
      {[29, 91].map((x) => (
        <Circle key={x} cx={x} cy={61} r={6} fill={PAINT.skinShade} />
      ))}
      <Ellipse cx={60} cy={58} rx={30} ry={29} fill={PAINT.skin} />
      <Path d="M28 54c0-21 14-29 32-29s32 8 32 29c-9-4-19-12-23-21-9 9-27 11-41 21z" fill={PAINT.hair} />
      <Face {...face} />
    </Svg>
  );
}
