import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { PALETTES, type ColorName, type Tone } from '@/constants/theme';
import type { PaperMark } from '@/shared/paper';

export const MARK_LOOKS = {
  right: { icon: 'check', tone: 'success', fill: 'successFill' },
  wrong: { icon: 'close', tone: 'error', fill: 'errorFill' },
  blank: { icon: 'remove', tone: 'neutral', fill: 'muted' },
  unsure: { icon: 'question-mark', tone: 'warning', fill: 'warningInk' },
} satisfies Record<PaperMark, { icon: IconName; tone: Tone; fill: ColorName }>;

export const BADGE_SIZE = 24;

/** It also stands on photos of white paper, so it keeps the light theme's colours. */
export function MarkBadge({ mark }: { mark: PaperMark }) {
  const { icon, fill } = MARK_LOOKS[mark];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: BADGE_SIZE, height: BADGE_SIZE, backgroundColor: PALETTES.light[fill] }}
    >
      <Icon name={icon} size="small" color="onFill" />
    </View>
  );
}
