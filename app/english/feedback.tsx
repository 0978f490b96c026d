import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TeacherBadge } from '@/components/teacher/teacher';
import { Icon } from '@/components/ui/icon';
import { Appear, Spring } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import { TONES } from '@/constants/theme';
import { useScreenSize } from '@/hooks/use-screen-size';

interface FeedbackProps {
  isRight: boolean;
  title: string;
  children?: ReactNode;
}

/** What Miss Xiang makes of a try. */
export function Feedback({ isRight, title, children }: FeedbackProps) {
  const { isNarrow } = useScreenSize();
  const tone = isRight ? 'success' : 'warning';
  return (
    <Appear>
      <Tinted tone={tone} role="status" aria-live="polite" className="flex-row items-start gap-3 rounded-card p-3">
        {!isNarrow && <TeacherBadge size="small" expression={isRight ? 'pleased' : 'gentle'} />}
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1.5">
            <Spring>
              <Icon name={isRight ? 'check-circle' : 'lightbulb'} color={TONES[tone].ink} />
            </Spring>
            <Text variant="label" color={TONES[tone].ink} className="flex-1">
              {title}
            </Text>
          </View>
          {children}
        </View>
      </Tinted>
    </Appear>
  );
}
