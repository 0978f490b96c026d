import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PAINT } from './palette';

const FEATURES = {
  listening: { brows: 'M42 48.5q5-2.5 9-.5M69 48q4-2 9 .5', mouth: 'M53 75q7 6 14 0', gaze: [0, 0] },
  thinking: { brows: 'M42 49h9M69 47q4-3 9 0', mouth: 'M56 77.5q4 1 9-1.5', gaze: [2.2, -2.4] },
  pleased: { brows: 'M42 48q5-3 9-1M69 47q4-2 9 1', mouth: null, gaze: [0, 0] },
  gentle: { brows: 'M42 50q5 0 9-3M69 47q4 3 9 3', mouth: 'M55 76q5 3.5 10 0', gaze: [0, 0.8] },
} as const;

export type Expression = keyof typeof FEATURES;

const EYES_AT = [47, 73];
const LINE = { fill: 'none', strokeLinecap: 'round', strokeWidth: 2.4 } as const;

interface FaceProps {
  expression: Expression;
  eyesShut: boolean;
  mouthOpen: boolean;
}

function Eyes({ expression, eyesShut }: FaceProps) {
  if (expression === 'pleased') return <Path d="M43 62.5q4-6 8 0M69 62.5q4-6 8 0" stroke={PAINT.hair} {...LINE} />;
  if (eyesShut) return <Path d="M43 61q4 3 8 0M69 61q4 3 8 0" stroke={PAINT.hair} {...LINE} />;
  const [right, down] = FEATURES[expression].gaze;
  return EYES_AT.map((x) => (
    <G key={x} transform={`translate(${x + right} ${61 + down})`}>
      <Circle r={3.7} fill={PAINT.hair} />
      <Circle cx={1.3} cy={-1.3} r={1.2} fill={PAINT.white} />
    </G>
  ));
}

function Mouth({ expression, mouthOpen }: FaceProps) {
  if (mouthOpen) return <Ellipse cx={60} cy={77.5} rx={4.5} ry={3.8} fill={PAINT.lips} />;
  const { mouth } = FEATURES[expression];
  if (mouth) return <Path d={mouth} stroke={PAINT.lips} {...LINE} />;
  return (
    <>
      <Path d="M52 74h16q-1 9-8 9t-8-9z" fill={PAINT.lips} />
      <Path d="M55.5 81.3q4.5-4.5 9 0-4.5 3.4-9 0z" fill={PAINT.blush} />
    </>
  );
}

export function Face(props: FaceProps) {
  return (
    <>
      <Path d={FEATURES[props.expression].brows} stroke={PAINT.hair} {...LINE} strokeWidth={1.5} />
      <Eyes {...props} />
      <G fill="none" stroke={PAINT.glasses} strokeWidth={2}>
        {EYES_AT.map((x) => (
          <Circle key={x} cx={x} cy={61} r={9.5} />
        ))}
        <Path d="M56.5 60q3.5-2 7 0" />
      </G>
      {[39, 81].map((x) => (
        <Ellipse key={x} cx={x} cy={73} rx={5} ry={3} fill={PAINT.blush} opacity={0.55} />
      ))}
      <Mouth {...props} />
    </>
  );
}
