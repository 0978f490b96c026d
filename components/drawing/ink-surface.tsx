import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { TouchArea } from '@/components/touch/touch-area';
import { useColors } from '@/hooks/use-colors';
import type { Point } from '@/shared/figures';
import { curve } from '@/shared/figures/scene';
import { LINE_ENDS } from '@/shared/figures/scene/attributes';
import type { useStroke } from './use-stroke';

const Stroke = memo(function Stroke({ points }: { points: Point[] }) {
  return <Path d={curve(points, {}).path()} />;
});

interface InkSurfaceProps {
  label: string;
  /** Those already finished. */
  strokes: Point[][];
  finger: ReturnType<typeof useStroke>;
  penWidth: number;
}

/** Fills its parent, and shows the ink that a finger leaves there. */
export function InkSurface({ label, strokes, finger, penWidth }: InkSurfaceProps) {
  const colors = useColors();
  return (
    <TouchArea drag={finger.drag} accessible role="img" aria-label={label} className="absolute inset-0">
      <Svg width="100%" height="100%" pointerEvents="none">
        <G fill="none" stroke={colors.primaryInk} strokeWidth={penWidth} {...LINE_ENDS}>
          {strokes.map((points, index) => (
            <Stroke key={index} points={points} />
          ))}
          {finger.stroke.length > 0 && <Stroke points={finger.stroke} />}
        </G>
      </Svg>
    </TouchArea>
  );
}
