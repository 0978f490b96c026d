import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClipButtons } from '@/components/answer/clip-buttons';
import { TalkingTeacher } from '@/components/teacher/talking-teacher';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import { TONES } from '@/constants/theme';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { WordMark } from '@/shared/contracts/speech';
import type { Bilingual } from '@/shared/language';

const LOOKS = {
  right: { tone: 'success', icon: 'check' },
  near: { tone: 'warning', icon: 'waves' },
  missed: { tone: 'neutral', icon: 'replay' },
} as const;

interface LineCardProps {
  line: Bilingual;
  /** Once the line has been read. */
  words: WordMark[] | undefined;
  fillsPage: boolean;
}

export function LineCard({ line, words, fillsPage }: LineCardProps) {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const variant = isShort || words ? 'heading' : 'title';

  // On a short screen the marked words and the score must fit together.
  const showsTranslation = !(isShort && words);

  function marked({ text, mark }: WordMark, index: number) {
    const { tone, icon } = LOOKS[mark];
    return (
      <Tinted
        key={index}
        accessible
        role="img"
        aria-label={t(`english.marks.${mark}`, { word: text })}
        tone={tone}
        className={clsx('items-center rounded-tile pb-1', isShort ? 'px-1' : 'px-2')}
      >
        <Text variant={variant} color={TONES[tone].ink}>
          {text}
        </Text>
        <Icon name={icon} size="small" color={TONES[tone].ink} />
      </Tinted>
    );
  }

  return (
    <Card className={clsx('items-center justify-center gap-3', fillsPage && 'grow')}>
      {fillsPage && !isShort && <TalkingTeacher text={line.en} size={words ? 'medium' : 'large'} />}
      {words ? (
        <View className="flex-row flex-wrap justify-center gap-1.5">{words.map(marked)}</View>
      ) : (
        <Text variant={variant} className="text-center">
          {line.en}
        </Text>
      )}
      {showsTranslation && (
        <Text color="muted" className="text-center">
          {line.zh}
        </Text>
      )}
      <ClipButtons text={line.en} />
    </Card>
  );
}
