import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { TouchAreaProps } from './touches';

export function TouchArea({ drag, onPinch, ...view }: TouchAreaProps) {
  const startsAtOnce = drag?.startsAfter === 0;
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(drag !== undefined)
    .minDistance(drag?.startsAfter ?? 0)
    .maxPointers(1)
    .onBegin(({ x, y }) => startsAtOnce && drag.onMove({ at: [x, y], moved: [0, 0], step: [0, 0] }))
    .onChange(({ x, y, translationX, translationY, changeX, changeY }) =>
      drag?.onMove({ at: [x, y], moved: [translationX, translationY], step: [changeX, changeY] }),
    )
    .onEnd(({ translationX, translationY }) => startsAtOnce || drag?.onEnd?.([translationX, translationY]))
    // A dot never moves, so it has no end of its own.
    .onFinalize(({ translationX, translationY }) => startsAtOnce && drag.onEnd?.([translationX, translationY]));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(onPinch !== undefined)
    .onChange(({ scaleChange, focalX, focalY }) => onPinch?.(scaleChange, [focalX, focalY]));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
