import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { changedWords } from '@/lib/changed-words';
import type { DialogueFlow } from './use-dialogue';

interface SentenceProps extends Pick<DialogueFlow, 'play'> {
  sentence: string;
  /** What the child said instead. The words that differ are underlined. */
  said?: string | null;
}

export function Sentence({ sentence, said, play }: SentenceProps) {
  const { t } = useTranslation();
  const { before, changed, after } = changedWords(said ?? sentence, sentence);
  return (
    <View className="flex-row items-center justify-between">
      <Text className="shrink">
        {before}
        <Text variant="label" color="successInk" className="underline">
          {changed}
        </Text>
        {after}
      </Text>
      <IconButton
        icon="volume-up"
        color="englishInk"
        label={t('dialogue.hear', { sentence })}
        onPress={() => play(sentence)}
        className="-my-1.5 -mr-2.5"
      />
    </View>
  );
}
