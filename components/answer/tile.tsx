import { clsx } from 'clsx';
import { useState, type Ref } from 'react';
import { View } from 'react-native';
import { TouchArea } from '@/components/touch/touch-area';
import type { TouchAreaProps } from '@/components/touch/touches';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Point } from '@/shared/figures';

const DRAG_DISTANCE = 10;

export const TILE_BOX = 'min-h-14 min-w-12 items-center justify-center rounded-tile border border-b-[3px] px-3';

interface TileProps {
  text: string;
  isPlaced: boolean;
  onPress: () => void;
  /** `moved` is how far the finger went. The tile stays there until this settles. */
  onDrop: (moved: Point) => Promise<void>;
  /** The tile's place, which does not move with the finger. */
  ref: Ref<View>;
}

export function Tile({ text, isPlaced, onPress, onDrop, ref }: TileProps) {
  const [moved, setMoved] = useState<Point>();
  const drag: TouchAreaProps['drag'] = {
    startsAfter: DRAG_DISTANCE,
    onMove: (finger) => setMoved(finger.moved),
    onEnd: (whole) => onDrop(whole).then(() => setMoved(undefined)),
  };
  return (
    <View ref={ref} collapsable={false} className={moved && 'z-10'}>
      <TouchArea drag={drag} style={moved && { transform: [{ translateX: moved[0] }, { translateY: moved[1] }] }}>
        <Tappable
          // A browser ends a drag with a click.
          onPress={() => moved ?? onPress()}
          className={clsx(TILE_BOX, isPlaced ? 'border-english bg-englishSoft' : 'border-border bg-raised')}
        >
          <Text variant="heading" color={isPlaced ? 'englishInk' : 'foreground'}>
            {text}
          </Text>
        </Tappable>
      </TouchArea>
    </View>
  );
}
