import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import type { LineNotes } from '@/shared/contracts/dialogue';
import { Sentence } from './sentence';
import type { DialogueFlow } from './use-dialogue';

export function Feedback({ praise, suggestion, play }: LineNotes & Pick<DialogueFlow, 'play'>) {
  if (!praise) return null;
  return (
    <Tinted tone="success" className="max-w-[88%] self-end rounded-control px-3 py-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="auto-awesome" size="small" color="successInk" />
        <Text variant="tag" color="successInk" className="shrink">
          {praise}
        </Text>
      </View>
      {suggestion && (
        <>
          <Text variant="caption" color="successInk">
            {suggestion.tip}
          </Text>
          <Sentence {...suggestion} play={play} />
        </>
      )}
    </Tinted>
  );
}
