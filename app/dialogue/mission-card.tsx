import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/answer/picture';
import { HeroCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Spring } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { DialogueScene } from '@/shared/contracts/dialogue';

type Goal = DialogueScene['goals'][number];

function Tick({ text, isReached }: Goal) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(isReached ? 'dialogue.reached' : 'dialogue.notReached', { text })}>
      {isReached ? (
        <Spring>
          <Icon name="check-circle" size="small" color="onFill" />
        </Spring>
      ) : (
        <Icon name="radio-button-unchecked" size="small" color="onFill" />
      )}
    </View>
  );
}

export function GoalList({ goals }: { goals: Goal[] }) {
  return goals.map((goal) => (
    <View key={goal.text} className="flex-row items-center gap-2">
      <Tick {...goal} />
      <Text aria-hidden variant={goal.isReached ? 'tag' : 'caption'} color="onFill" className="flex-1">
        {goal.text}
      </Text>
    </View>
  ));
}

/** Where the chat needs the room, it shrinks to the next goal once the child has begun. */
export function MissionCard({ scene, isTyping }: { scene: DialogueScene; isTyping: boolean }) {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const { mission, picture, goals, turns } = scene;
  if ((isShort || isTyping) && turns > 0) {
    return (
      <HeroCard subject="english" className="mx-4 mb-1 flex-row items-center gap-1 !py-2.5">
        <Text variant="tag" color="onFill" className="flex-1">
          {goals.find(({ isReached }) => !isReached)?.text ?? t('dialogue.allReached')}
        </Text>
        {goals.map((goal) => (
          <Tick key={goal.text} {...goal} />
        ))}
      </HeroCard>
    );
  }
  return (
    <HeroCard subject="english" className="mx-4 mb-1 flex-row items-center gap-2 !py-3">
      <View className="flex-1 gap-1">
        <Text variant="label" color="onFill">
          {mission}
        </Text>
        <GoalList goals={goals} />
      </View>
      <Picture name={picture} size={isShort ? 'tiny' : 'medium'} />
    </HeroCard>
  );
}
