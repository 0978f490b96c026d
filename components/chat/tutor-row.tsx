import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherBadge, type Expression } from '@/components/teacher/teacher';
import { Text } from '@/components/ui/text';
import { useNowSaying } from '@/hooks/use-voice';

function LiveTeacher({ expression }: { expression: Expression }) {
  const { t } = useTranslation();
  return (
    <View className="items-center">
      <TeacherBadge size="small" expression={expression} speaking={useNowSaying() !== null} />
      <Text variant="tag" color="primaryInk" maxFontSizeMultiplier={1} className="-mb-1">
        {t('common.ai')}
      </Text>
    </View>
  );
}

/** The tutor's side of the chat. She stands beside the row that is given an expression. */
export function TutorRow({ expression, children }: { expression?: Expression; children: ReactNode }) {
  return (
    <View className="flex-row items-start gap-1.5">
      <View className="w-12">{expression && <LiveTeacher expression={expression} />}</View>
      <View className="flex-1 gap-1.5 self-center">{children}</View>
    </View>
  );
}
