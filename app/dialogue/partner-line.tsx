import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TutorBubble } from '@/components/chat/bubbles';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useReadToYoungChild } from '@/hooks/use-voice';
import type { DialogueFlow } from './use-dialogue';

interface PartnerLineProps extends Pick<DialogueFlow, 'play'> {
  speaker: string;
  text: string;
  chinese: string;
  /** An earlier line shows its buttons when it is tapped. */
  isOpen: boolean;
  startsInChinese: boolean;
  onOpen: () => void;
  onReport: () => void;
}

export function PartnerLine({
  speaker,
  text,
  chinese,
  isOpen,
  startsInChinese,
  play,
  onOpen,
  onReport,
}: PartnerLineProps) {
  const { t } = useTranslation();
  const [showsChinese, setShowsChinese] = useState(startsInChinese);
  const readOut = useReadToYoungChild();
  function toggleChinese() {
    if (!showsChinese) readOut(chinese, 'zh');
    setShowsChinese(!showsChinese);
  }
  const words = (
    <>
      <Text>{text}</Text>
      {showsChinese && (
        <Text variant="caption" color="muted">
          {chinese}
        </Text>
      )}
    </>
  );
  if (!isOpen) {
    return (
      <Tappable onPress={onOpen} className="max-w-[88%] justify-center self-start">
        <TutorBubble>{words}</TutorBubble>
      </Tappable>
    );
  }
  return (
    <View className="max-w-[88%] self-start">
      <TutorBubble>
        <Text variant="tag" color="englishInk">
          {speaker}
        </Text>
        {words}
        <View className="-mx-3 -my-2 flex-row">
          <IconButton icon="volume-up" color="englishInk" label={t('dialogue.replay')} onPress={() => play(text)} />
          <IconButton
            icon="slow-motion-video"
            color="englishInk"
            label={t('dialogue.slow')}
            onPress={() => play(text, true)}
          />
          <IconButton
            icon="translate"
            color="englishInk"
            label={t(showsChinese ? 'dialogue.hideChinese' : 'dialogue.showChinese')}
            onPress={toggleChinese}
          />
          <IconButton
            icon="outlined-flag"
            color="muted"
            label={t('lesson.report.open')}
            onPress={onReport}
            className="ml-auto"
          />
        </View>
      </TutorBubble>
    </View>
  );
}
