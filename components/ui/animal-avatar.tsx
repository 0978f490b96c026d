import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PAINT } from '@/components/teacher/palette';
import type { Avatar } from '@/shared/enums';

const { hair: INK, white: WHITE, blush: PINK } = PAINT;
const LINE = { stroke: INK, strokeWidth: 1.6, strokeLinecap: 'round', fill: 'none' } as const;

function BothSides({ children }: { children: ReactNode }) {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

function Eyes({ x, y }: { x: number; y: number }) {
  return (
    <BothSides>
      <Circle cx={x} cy={y} r={2.5} fill={INK} />
      <Circle cx={x - 0.7} cy={y - 0.9} r={0.9} fill={WHITE} />
    </BothSides>
  );
}

function Snout({ y }: { y: number }) {
  return (
    <G transform={`translate(0 ${y})`}>
      <Ellipse rx={2.6} ry={1.9} fill={INK} />
      <Path d="M-4.5 4q2.5 2.5 4.5-1 2 3.5 4.5 1" {...LINE} />
    </G>
  );
}

const cheeks = (
  <BothSides>
    <Ellipse cx={14} cy={11} rx={3.2} ry={2.2} fill={PINK} opacity={0.7} />
  </BothSides>
);

const ANIMALS: Record<Avatar, { ground: string; face: ReactNode }> = {
  panda: {
    ground: '#CDEFD9',
    face: (
      <>
        <BothSides>
          <Circle cx={15} cy={-13} r={7.5} fill={INK} />
        </BothSides>
        <Ellipse cy={3} rx={22} ry={19.5} fill={WHITE} />
        <BothSides>
          <Ellipse cx={9} cy={1.5} rx={5.5} ry={7} fill={INK} transform="rotate(-28 9 1.5)" />
          <Circle cx={8.3} cy={0.6} r={2.1} fill={WHITE} />
        </BothSides>
        {cheeks}
        <Snout y={9} />
      </>
    ),
  },
  fox: {
    ground: '#FFE6CC',
    face: (
      <>
        <BothSides>
          <Path d="M4-12 19-23q4 12 1 22z" fill="#EA6A17" />
          <Path d="m10-12 7-5.5q2 6 1 11z" fill={INK} />
        </BothSides>
        <Path d="M-24 7q3-22 24-22T24 7Q13 22 0 23-13 22-24 7z" fill="#F98433" />
        <Path d="M-24 7Q-7 2 0 15 7 2 24 7 13 22 0 23-13 22-24 7z" fill={WHITE} />
        <Eyes x={9} y={1} />
        <Snout y={13.5} />
      </>
    ),
  },
  rabbit: {
    ground: '#FBD5E8',
    face: (
      <>
        <BothSides>
          <G transform="rotate(10 8 -14)">
            <Ellipse cx={8} cy={-14} rx={5.5} ry={14} fill={WHITE} />
            <Ellipse cx={8} cy={-15} rx={2.4} ry={9} fill={PINK} />
          </G>
        </BothSides>
        <Ellipse cy={9} rx={19.5} ry={16.5} fill={WHITE} />
        <Eyes x={7.5} y={6} />
        {cheeks}
        <Snout y={12} />
      </>
    ),
  },
  tiger: {
    ground: '#FEF0B8',
    face: (
      <>
        <BothSides>
          <Circle cx={15} cy={-13} r={7} fill="#F59E0B" />
          <Circle cx={15} cy={-13} r={3.5} fill={WHITE} />
        </BothSides>
        <Ellipse cy={3} rx={22} ry={19.5} fill="#FBAA2A" />
        <Ellipse cy={13} rx={10} ry={8} fill={WHITE} />
        <BothSides>
          <Path d="M0-12v8m0-8h4.5M0-8h3.5M0-4h5m16 5-5 1m5 5h-5" {...LINE} strokeWidth={2} />
        </BothSides>
        <Eyes x={9} y={2} />
        <Snout y={10} />
      </>
    ),
  },
  frog: {
    ground: '#D5F3F6',
    face: (
      <>
        <Ellipse cy={6} rx={23} ry={16.5} fill="#5CC66B" />
        <BothSides>
          <Circle cx={11} cy={-9} r={9} fill="#5CC66B" />
          <Circle cx={11} cy={-9} r={5.6} fill={WHITE} />
        </BothSides>
        <Eyes x={10.5} y={-8.5} />
        {cheeks}
        <Path d="M-10 8q10 10 20 0" {...LINE} strokeWidth={2} />
      </>
    ),
  },
  penguin: {
    ground: '#D8E2FF',
    face: (
      <>
        <Ellipse cy={2} rx={22} ry={21} fill="#37406B" />
        <Path d="M0-3c-5-12-19-7-19 8C-19 17-10 22 0 22S19 17 19 5C19-10 5-15 0-3z" fill={WHITE} />
        <Eyes x={8.5} y={2} />
        {cheeks}
        <Path d="M-5.5 8q5.5-4 11 0L0 14.5z" fill="#F59E0B" />
      </>
    ),
  },
};

const SIZES = { tiny: 26, small: 48, medium: 64, large: 96 };

export function AnimalAvatar({ avatar, size = 'small' }: { avatar: Avatar; size?: keyof typeof SIZES }) {
  const { ground, face } = ANIMALS[avatar];
  return (
    <View aria-hidden>
      <Svg width={SIZES[size]} height={SIZES[size]} viewBox="-32 -32 64 64">
        <Circle r={32} fill={ground} />
        {face}
      </Svg>
    </View>
  );
}
