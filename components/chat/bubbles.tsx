import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MathsText } from '@/components/ui/maths-text';
import { ThinkingDots } from '@/components/ui/thinking-dots';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { TutorMessage } from '@/shared/contracts/tutor';

export const ChildBubble = memo(function ChildBubble({ message: { text, verdict } }: { message: TutorMessage }) {
  if (!text) return null;
  return (
    <View className="max-w-[84%] flex-row items-center gap-1.5 self-end">
      {verdict === 'right' && <Icon name="check-circle" color="success" />}
      <View className="shrink rounded-card rounded-br-tag bg-primaryFill px-4 py-2">
        <MathsText color="onFill">{text}</MathsText>
      </View>
    </View>
  );
});

export function TutorBubble({ children }: { children: ReactNode }) {
  const { isNarrow } = useScreenSize();
  return (
    <View
      className={clsx(
        'max-w-full gap-1 self-start rounded-card rounded-tl-tag border border-border bg-surface',
        isNarrow ? 'px-2.5 py-1' : 'px-3.5 py-2',
      )}
    >
      {children}
    </View>
  );
}

export function ThinkingBubble() {
  const { t } = useTranslation();
  return (
    <TutorBubble>
      <View accessible role="img" aria-label={t('lesson.thinking')}>
        <ThinkingDots />
      </View>
    </TutorBubble>
  );
}
