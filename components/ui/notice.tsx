import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TeacherBadge, type Expression } from '@/components/teacher/teacher';
import { useScreenSize } from '@/hooks/use-screen-size';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Appear } from './motion';
import { Text } from './text';
import { IconTile } from './tinted';

interface NoticeProps {
  icon: IconName;
  title: string;
  text: string;
  expression?: Expression;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A whole empty or failed state: what happened, and the next step. */
export function Notice({ icon, title, text, expression = 'gentle', action, children }: NoticeProps) {
  const { isShort } = useScreenSize();
  return (
    <View className="grow justify-center px-2 py-6">
      <Appear>
        <View className="items-center gap-2">
          <View className="mb-3">
            <TeacherBadge size={isShort ? 'medium' : 'large'} expression={expression} />
            <View
              className={clsx(
                'absolute -bottom-1 rounded-control bg-background p-1',
                isShort ? '-right-9' : '-right-3',
              )}
            >
              <IconTile icon={icon} tone="warning" />
            </View>
          </View>
          <Text variant="heading" role="heading" className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {text}
          </Text>
          {action && <Button {...action} className="mt-3 px-8" />}
          {children}
        </View>
      </Appear>
    </View>
  );
}
