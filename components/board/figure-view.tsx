import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useWidth } from '@/hooks/use-size';
import { describeFigure, isHandsOn, type Figure } from '@/shared/figures';
import { figureScene, type View as Room } from '@/shared/figures/layout';
import type { Language } from '@/shared/language';
import { HandsOnFigure } from './hands-on-figure';
import { SceneView } from './scene-view';
import type { OnAnswer } from './use-hands-on';

function StillFigure({ figure, room }: { figure: Figure; room: Room }) {
  const scene = useMemo(() => figureScene(figure, room), [figure, room]);
  return (
    <View accessible role="img" aria-label={describeFigure(figure, room.language)} style={{ height: scene.height }}>
      {/* Out of the flow, so that the picture's width never holds its container open. */}
      <View className="absolute inset-0 items-center">
        <SceneView scene={scene} />
      </View>
    </View>
  );
}

interface FigureViewProps {
  figure: Figure;
  /** The names of the parts to light. */
  lights?: readonly string[];
  language: Language;
  maxHeight: number;
  /** Lets the child answer on a hands-on figure. It is called after every move. */
  onAnswer?: OnAnswer;
  /** The state in which a hands-on figure mounts. Undoing it returns to `figure`. */
  editedFigure?: Figure;
}

/** A figure, as large as its container's width and `maxHeight` allow. */
export const FigureView = memo(function FigureView({
  figure,
  lights,
  language,
  maxHeight,
  onAnswer,
  editedFigure,
}: FigureViewProps) {
  const [exactWidth, measure] = useWidth();
  const width = Math.floor(exactWidth);
  const room = useMemo(() => ({ width, height: maxHeight, language, lights }), [width, maxHeight, language, lights]);
  return (
    <View className="w-full web:select-none" onLayout={measure}>
      {width > 0 &&
        (onAnswer && isHandsOn(figure) ? (
          <HandsOnFigure
            key={JSON.stringify(figure)}
            figure={figure}
            editedFigure={editedFigure}
            room={room}
            onAnswer={onAnswer}
          />
        ) : (
          <StillFigure figure={figure} room={room} />
        ))}
    </View>
  );
});
