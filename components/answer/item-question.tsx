import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import { IconButton } from '@/components/ui/icon-button';
import { MathsText } from '@/components/ui/maths-text';
import { Paper } from '@/components/ui/paper';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { useOnceFor } from '@/hooks/use-once-for';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import { useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import type { Item } from '@/shared/item';

const LONG_PROMPT = { zh: 44, en: 100 };

interface ItemQuestionProps {
  item: Pick<Item, 'id' | 'prompt' | 'figure' | 'isNewType'>;
  /** Such as "Question 3 of 5". */
  caption: string;
}

export function ItemQuestion({ item, caption }: ItemQuestionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isShort } = useScreenSize();
  const speak = useSpeak();
  const readOut = useReadToYoungChild();
  const prompt = item.prompt[language];
  useOnceFor(item.id, () => readOut(prompt));
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="muted" className="flex-1">
          {caption}
        </Text>
        {item.isNewType && <Pill icon="auto-awesome" tone="warning" label={t('lesson.parts.newType')} />}
        <IconButton icon="volume-up" tone="primary" label={t('common.readAloud')} onPress={() => speak(prompt)} />
      </View>
      <MathsText variant={isShort || prompt.length > LONG_PROMPT[language] ? 'label' : 'heading'}>{prompt}</MathsText>
      {item.figure && (
        <Paper className="mt-1 p-3">
          <FigureView figure={item.figure} language={language} maxHeight={isShort ? 140 : 220} />
        </Paper>
      )}
    </View>
  );
}
