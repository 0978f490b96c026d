import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StatTile } from '@/components/ui/stat-tile';
import { useOnceFor } from '@/hooks/use-once-for';
import { useAppDispatch } from '@/hooks/use-store';
import { useReadToYoungChild } from '@/hooks/use-voice';
import { quizStarted } from '@/lib/store/quizzes';
import type { Quiz } from '@/shared/contracts/quiz';

export function QuizIntro({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const readOut = useReadToYoungChild();
  useOnceFor(quiz.id, () => readOut([t('quiz.ready'), t('quiz.readyDetail'), t('quiz.startGuide')].join('\n')));
  return (
    <Screen
      header={<Header title={t('quiz.title')} detail={quiz.title} />}
      footer={
        <Button
          variant={quiz.subject}
          icon="play-arrow"
          label={t('quiz.start')}
          onPress={() => dispatch(quizStarted({ id: quiz.id, at: Date.now() }))}
        />
      }
    >
      <Notice icon="timer" expression="pleased" title={t('quiz.ready')} text={t('quiz.readyDetail')}>
        <View className="mt-4 flex-row gap-3 self-stretch">
          <StatTile value={quiz.items.length} label={t('quiz.questions')} />
          <StatTile value={Math.round(quiz.quizSeconds / 60)} label={t('quiz.minutes')} />
        </View>
      </Notice>
    </Screen>
  );
}
