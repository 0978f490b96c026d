import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pulse } from '@/components/ui/motion';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useNowSaying, usePlayClip } from '@/hooks/use-voice';

/** Plays an English word or sentence, at full speed or slowly. */
export function ClipButtons({ text, isLarge }: { text: string; isLarge?: boolean }) {
  const { t } = useTranslation();
  const play = usePlayClip();
  const isPlaying = useNowSaying() === text;
  const icon = <Icon name={isPlaying ? 'graphic-eq' : 'volume-up'} color="onFill" size={isLarge ? 'huge' : 'large'} />;
  return (
    <View className={clsx('items-center gap-3', !isLarge && 'flex-row')}>
      <Tappable
        aria-label={t('answer.play')}
        onPress={() => play(text)}
        className={clsx('items-center justify-center rounded-full bg-englishFill', isLarge ? 'h-24 w-24' : 'h-14 w-14')}
      >
        {isPlaying ? <Pulse>{icon}</Pulse> : icon}
      </Tappable>
      <Tappable
        onPress={() => play(text, { slow: true })}
        className="flex-row items-center gap-1.5 rounded-full bg-englishSoft px-3.5"
      >
        <Icon name="slow-motion-video" color="englishInk" />
        <Text variant="tag" color="englishInk">
          {t('answer.playSlowly')}
        </Text>
      </Tappable>
    </View>
  );
}
