import { clsx } from 'clsx';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStroke } from '@/components/drawing/use-stroke';
import { TouchArea } from '@/components/touch/touch-area';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TYPE_SCALE } from '@/constants/theme';
import { describeFigure, type Figure, type Point } from '@/shared/figures';
import { activityOn } from '@/shared/figures/hands-on';
import { touchAlong } from '@/shared/figures/hands-on/activity';
import { figureScene, type View as Room } from '@/shared/figures/layout';
import { SceneView } from './scene-view';
import { useHandsOn, type OnAnswer } from './use-hands-on';

const BUTTON = 48;

/** A narrow figure has the buttons at its sides and keeps its height. A wide one has them underneath. */
function arrange(figure: Figure, room: Room) {
  const tall = { ...room, isTouchable: true, height: room.height - TYPE_SCALE.tag.lineHeight };
  const isNarrow = figureScene(figure, tall).width <= room.width - 2 * BUTTON;
  return { isNarrow, inner: isNarrow ? tall : { ...tall, height: room.height - BUTTON } };
}

interface HandsOnFigureProps {
  figure: Figure;
  editedFigure?: Figure;
  room: Room;
  onAnswer: OnAnswer;
}

export function HandsOnFigure({ figure: start, editedFigure, room, onAnswer }: HandsOnFigureProps) {
  const { t } = useTranslation();
  const { figure, move, undo, canUndo } = useHandsOn(start, onAnswer, editedFigure);
  const { isNarrow, inner } = useMemo(() => arrange(start, room), [start, room]);
  const resting = useMemo(() => figureScene(figure, inner), [figure, inner]);
  const activity = activityOn(figure);
  const after = (path: Point[]) => activity?.touched(touchAlong(path, resting.targets)) ?? figure;
  const { drag, stroke } = useStroke((path) => move(after(path)));
  if (!activity) return null;

  const { cue, stepped } = activity;
  const corner = clsx(isNarrow && 'absolute bottom-7');
  return (
    <View className="items-center">
      <TouchArea drag={drag} accessible role="img" aria-label={describeFigure(figure, room.language)}>
        <SceneView scene={stroke.length > 0 ? figureScene(after(stroke), inner) : resting} />
      </TouchArea>
      <View className="flex-row items-center self-stretch">
        {stepped && (
          <IconButton
            icon="remove"
            tone="primary"
            label={t('board.less')}
            repeats
            onPress={() => move(stepped(-1))}
            className={clsx(corner, 'left-0')}
          />
        )}
        <Text variant="tag" color="primaryInk" className="flex-1 px-1 text-center">
          {t(`board.cues.${cue}`)}
        </Text>
        {stepped ? (
          <IconButton
            icon="add"
            tone="primary"
            label={t('board.more')}
            repeats
            onPress={() => move(stepped(1))}
            className={clsx(corner, 'right-0')}
          />
        ) : (
          <IconButton
            icon="undo"
            tone="primary"
            label={t('board.undo')}
            repeats
            disabled={!canUndo}
            onPress={undo}
            className={clsx(corner, 'right-0')}
          />
        )}
      </View>
    </View>
  );
}
