import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lessonDestination } from '@/app/navigation/lesson-destination';
import { ItemReview } from '@/components/answer/item-review';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Confetti } from '@/components/ui/confetti';
import { Header } from '@/components/ui/header';
import { Spring } from '@/components/ui/motion';
import { ProgressRing } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { Callout } from '@/components/ui/tinted';
import { useCheer } from '@/hooks/use-cheer';
import { useOnceFor } from '@/hooks/use-once-for';
import { useOpen } from '@/hooks/use-open';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useAppDispatch, useIsOnline } from '@/hooks/use-store';
import { useReadToYoungChild } from '@/hooks/use-voice';
import { deadlineOf, mistakesKept, resultDismissed, type HeldQuiz } from '@/lib/store/quizzes';
import { countQuizOnPhone } from '@/lib/store/saved-progress';
import { scoreQuiz } from '@/shared/quiz';

export function QuizResult({ held }: { held: HeldQuiz }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const open = useOpen();
  const cheer = useCheer();
  const readOut = useReadToYoungChild();
  const { isShort, isVeryNarrow } = useScreenSize();
  const isOnline = useIsOnline();
  const {
    quiz: { id, items, subject, title, lessonId, courseId },
    answers,
  } = held;
  const { score, total, passed, stars, marks } = scoreQuiz(items, answers);
  const missed = items.filter((_, index) => !marks[index]);
  const heading = t(score === total ? 'quiz.perfect' : passed ? 'quiz.passed' : 'quiz.notPassed');
  // On a short screen the score and the footer shrink, so that the first correction is visible.
  const isCompact = isShort && !isVeryNarrow && missed.length > 0;
  const hasButtonRow = isCompact && !passed;

  useOnceFor(id, () => {
    dispatch(countQuizOnPhone(held.quiz, stars));
    if (passed) void cheer('finished');
    const canAddMistakes = missed.length > 0 && held.mistakeIds.length === 0;
    readOut(canAddMistakes ? `${heading}\n${t('quiz.keepGuide')}` : heading);
  });

  function redoLesson() {
    // A lesson redirects to its quiz until the result is dismissed.
    dispatch(resultDismissed({ id }));
    open(lessonDestination(subject, lessonId), 'instead');
  }

  const goToMap = () =>
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Home', params: { screen: subject } },
        { name: 'CourseMap', params: { courseId } },
      ],
    });

  // In the footer it is visible without scrolling. At a large font scale the footer has no room for it.
  const addMistakesControl =
    held.mistakeIds.length > 0 ? (
      <Callout tone="success" icon="bookmark-added" text={t('quiz.kept')} />
    ) : (
      <Button
        variant="secondary"
        icon="bookmark-add"
        label={t('quiz.keep')}
        onPress={() => dispatch(mistakesKept({ id, itemIds: missed.map((item) => item.id) }))}
      />
    );

  return (
    <>
      <Screen
        header={<Header title={t('quiz.title')} detail={title} />}
        footer={
          <>
            {missed.length > 0 && !isVeryNarrow && addMistakesControl}
            <View className={clsx('gap-2', hasButtonRow && 'flex-row')}>
              {!passed && (
                <Button
                  variant={subject}
                  icon="replay"
                  label={t('quiz.redo')}
                  onPress={redoLesson}
                  className="shrink grow"
                />
              )}
              <Button
                variant={passed ? subject : 'secondary'}
                icon="map"
                isIconOnly={hasButtonRow}
                label={t('quiz.toMap')}
                onPress={goToMap}
              />
            </View>
          </>
        }
      >
        <HeroCard subject={subject} className={isCompact ? 'gap-1 py-3' : 'gap-1 py-5'}>
          <View className={clsx('items-center justify-center', isCompact ? 'flex-row gap-3' : 'gap-1')}>
            <ProgressRing
              tone="onFill"
              size={isCompact ? 'medium' : 'large'}
              share={score / total}
              text={`${score}/${total}`}
            />
            <Spring>
              <Stars count={stars} size="huge" />
            </Spring>
          </View>
          <Text variant={isCompact ? 'label' : 'heading'} color="onFill" role="heading" className="text-center">
            {heading}
          </Text>
          <Text variant={isCompact ? 'caption' : undefined} color="onFill" className="text-center">
            {t(passed ? 'quiz.passedDetail' : 'quiz.notPassedDetail')}
          </Text>
        </HeroCard>
        {held.submittedAt === deadlineOf(held) && <Callout tone="primary" icon="timer" text={t('quiz.timeUp')} />}
        {held.unsent.length > 0 && !isOnline && (
          <Callout tone="warning" icon="cloud-off" text={t('quiz.waitingToSync')} />
        )}
        {missed.length > 0 && (
          <Section title={t('quiz.review')}>
            {isVeryNarrow && addMistakesControl}
            {items.map(
              (item, index) =>
                !marks[index] && (
                  <ItemReview
                    key={item.id}
                    item={item}
                    given={answers[index] ?? null}
                    caption={t('quiz.question', { number: index + 1 })}
                  />
                ),
            )}
          </Section>
        )}
      </Screen>
      <SpokenCue text={t(passed ? 'common.nextGuide' : 'quiz.redoGuide')} />
      {passed && <Confetti />}
    </>
  );
}
