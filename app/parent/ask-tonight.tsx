import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherBadge } from '@/components/teacher/teacher';
import { HeroCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { MathsText } from '@/components/ui/maths-text';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { Dashboard } from '@/shared/contracts/dashboard';

/** The answer starts hidden, since the child may be looking on. */
export function AskTonight({
  nickname,
  subject,
  topic,
  question,
  answer,
}: NonNullable<Dashboard['tonight']> & { nickname: string }) {
  const { t } = useTranslation();
  const [showsAnswer, setShowsAnswer] = useState(false);
  return (
    <HeroCard subject={subject} className="gap-3 !pb-0">
      <View className="flex-row items-center gap-3">
        <TeacherBadge size="small" expression="pleased" />
        <View className="flex-1">
          <Text variant="label" color="onFill" role="heading" aria-level={2}>
            {t('parent.askTonight', { nickname })}
          </Text>
          <Text variant="caption" color="onFill">
            {topic}
          </Text>
        </View>
      </View>
      <MathsText variant="heading" color="onFill">
        {`“${question}”`}
      </MathsText>
      <View className="border-t border-onFillSoft">
        <Tappable
          aria-expanded={showsAnswer}
          onPress={() => setShowsAnswer(!showsAnswer)}
          className="flex-row items-center justify-between"
        >
          <Text variant="tag" color="onFill" className="shrink">
            {t('parent.goodAnswer')}
          </Text>
          <Icon name={showsAnswer ? 'expand-less' : 'expand-more'} color="onFill" />
        </Tappable>
        {showsAnswer && (
          <MathsText color="onFill" className="pb-4">
            {answer}
          </MathsText>
        )}
      </View>
    </HeroCard>
  );
}
