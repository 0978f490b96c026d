import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnswerEntry } from '@/components/answer/answer-entry';
import { ItemQuestion } from '@/components/answer/item-question';
import { ChildConfirmSheet } from '@/components/child-confirm-sheet';
import { Button } from '@/components/ui/button';
import { ProgressHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Appear } from '@/components/ui/motion';
import { Screen } from '@/components/ui/screen';
import { SpokenCue } from '@/components/ui/spoken-cue';
import { SUBJECT_TONES } from '@/constants/theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch } from '@/hooks/use-store';
import { deadlineOf, figureEdited, itemAnswered, itemOpened, quizSubmitted, type HeldQuiz } from '@/lib/store/quizzes';
import { inputFor } from '@/shared/marking';
import { QuizClock } from './quiz-clock';

export function QuizQuestions({ held }: { held: HeldQuiz }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [asking, setAsking] = useState<'leave' | 'submit'>();
  const {
    quiz: { id, items, subject },
    answers,
    itemIndex,
  } = held;
  const item = items[itemIndex];
  const currentAnswer = answers[itemIndex] ?? '';
  const isLast = itemIndex === items.length - 1;
  const unanswered = answers.filter((answer) => answer === null).length;

  const openItem = (index: number) => dispatch(itemOpened({ id, index }));
  const saveAnswer = (answer: string) => dispatch(itemAnswered({ id, answer }));
  const submit = () => dispatch(quizSubmitted({ id, at: Date.now() }));
  const goOn = () => (!isLast ? openItem(itemIndex + 1) : unanswered > 0 ? setAsking('submit') : submit());

  return (
    <Screen
      pageKey={itemIndex}
      header={
        <ProgressHeader
          segments={answers.map((answer) => (answer === null ? 0 : 1))}
          tone={SUBJECT_TONES[subject]}
          onClose={() => setAsking('leave')}
        >
          <QuizClock deadline={deadlineOf(held) ?? 0} />
        </ProgressHeader>
      }
      footer={
        <View className="flex-row gap-2">
          {itemIndex > 0 && (
            <IconButton
              icon="arrow-back"
              tone={SUBJECT_TONES[subject]}
              label={t('quiz.previous')}
              // On the first question, Next takes this button's position.
              repeats={itemIndex > 1}
              onPress={() => openItem(itemIndex - 1)}
              className="w-14"
            />
          )}
          <Button
            variant={subject}
            icon={isLast ? 'check' : 'arrow-forward'}
            label={t(isLast ? 'quiz.submit' : 'quiz.next')}
            onPress={goOn}
            className="flex-1"
          />
        </View>
      }
    >
      {item && (
        <>
          <Appear>
            <ItemQuestion
              item={item}
              caption={t('quiz.position', { number: itemIndex + 1, total: items.length })}
              onAnswer={saveAnswer}
              editedFigure={held.editedFigures?.[itemIndex]}
              onFigureEdit={(figure) => dispatch(figureEdited({ id, figure }))}
            />
          </Appear>
          <AnswerEntry
            input={inputFor(item.answer, item.prompt)}
            value={currentAnswer}
            onChange={saveAnswer}
            onSubmit={goOn}
          />
          {currentAnswer !== '' && !asking && (
            <SpokenCue key={item.id} text={t('quiz.nextGuide')} debounceKey={currentAnswer} />
          )}
        </>
      )}
      {asking === 'leave' && (
        <ChildConfirmSheet
          title={t('quiz.leaveTitle')}
          text={t('quiz.leaveDetail')}
          confirm={{ label: t('quiz.leave'), onPress: goBack }}
          cancelLabel={t('quiz.stay')}
          onClose={() => setAsking(undefined)}
        />
      )}
      {asking === 'submit' && (
        <ChildConfirmSheet
          title={t('quiz.unansweredTitle', { count: unanswered })}
          text={t('quiz.unansweredDetail')}
          confirm={{ label: t('quiz.submitAnyway'), onPress: submit }}
          cancelLabel={t('quiz.goToUnanswered')}
          onClose={() => {
            setAsking(undefined);
            openItem(answers.indexOf(null));
          }}
        />
      )}
    </Screen>
  );
}
