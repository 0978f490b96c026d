import { memo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { FONTS } from '@/constants/fonts';
import { useColors } from '@/hooks/use-colors';
import type { Scene } from '@/shared/figures/layout';
import { LINE_ENDS, shapeAttributes, writingAttributes } from '@/shared/figures/scene/attributes';

export const SceneView = memo(function SceneView({ scene: { width, height, marks } }: { scene: Scene }) {
  const colors = useColors();
  return (
    <Svg width={width} height={height} pointerEvents="none">
      <G {...LINE_ENDS}>
        {marks.map((mark, index) =>
          mark.type === 'shape' ? (
            <Path key={index} {...shapeAttributes(mark, colors)} />
          ) : (
            <Text key={index} {...FONTS.bold} {...writingAttributes(mark, colors)}>
              {mark.text}
            </Text>
          ),
        )}
      </G>
    </Svg>
  );
});
