import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MathsText } from '@/components/ui/maths-text';
import { ThinkingDots } from '@/components/ui/thinking-dots';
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
  return (
    <View className="max-w-full gap-1 self-start rounded-card rounded-bl-tag border border-border bg-surface px-3.5 py-2">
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
