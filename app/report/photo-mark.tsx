import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { PALETTES, TONES } from '@/constants/theme';
import { dotted } from '@/lib/dotted';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { BADGE_SIZE, MARK_LOOKS, MarkBadge } from './mark-badge';
import { useReport } from './use-report';

interface PhotoMarkProps {
  question: ReportQuestion;
  /** Of the whole photo. */
  width: number;
  height: number;
  /** Shrinks the badge and the line, so that they never hide the writing. */
  scale: number;
}

export const PhotoMark = memo(function PhotoMark({ question, width, height, scale }: PhotoMarkProps) {
  const { t } = useTranslation();
  const { show } = useReport();
  const { text, mark, box } = question;
  return (
    <Pressable
      role="button"
      aria-label={dotted(text, t(`report.marks.${mark}`))}
      onPress={() => show(question)}
      className="absolute active:opacity-60"
      style={{
        left: box.x * width,
        top: box.y * height,
        width: box.width * width,
        height: box.height * height,
        borderWidth: 2 * scale,
        borderRadius: 8 * scale,
        borderColor: PALETTES.light[TONES[MARK_LOOKS[mark].tone].solid],
      }}
    >
      <View
        className="absolute"
        style={{
          top: -BADGE_SIZE / 2,
          right: -BADGE_SIZE / 2,
          transform: [{ scale }, { translateX: BADGE_SIZE / 2.5 }, { translateY: BADGE_SIZE / 4 }],
        }}
      >
        <MarkBadge mark={mark} />
      </View>
    </Pressable>
  );
});
