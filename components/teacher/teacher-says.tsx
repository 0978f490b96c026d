import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { MathsText } from '@/components/ui/maths-text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { TeacherBadge, type Expression } from './teacher';

export function TeacherSays({ text, expression }: { text: string; expression?: Expression }) {
  const { isNarrow, isVeryNarrow } = useScreenSize();
  return (
    <View className="flex-row items-center gap-3">
      {!isVeryNarrow && <TeacherBadge size={isNarrow ? 'small' : 'medium'} expression={expression} />}
      <Card className="flex-1 rounded-bl-tag">
        <MathsText>{text}</MathsText>
      </Card>
    </View>
  );
}
