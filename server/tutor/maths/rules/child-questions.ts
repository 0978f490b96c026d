import { mathsPoint } from '@/content/maths/points';
import { line } from '@/server/tutor/maths/wording/phrasing';
import { GOOD_QUESTION, IT_COMES_DOWN_TO, MATHS_TALK } from '@/server/tutor/maths/wording/talk';
import type { Move, Moves } from './move';
import { askAgain, currentQuestion } from './question';
import { type LessonState, withHabit } from './state';
import { cuesIn, sharedTerms } from './terms';

/** Whether the words have anything to do with maths or with the problem on the board. */
export function isOnTopic({ task, language }: LessonState, text: string): boolean {
  const { bigIdea, name, commonQuestions } = mathsPoint(task.problem.knowledgePointId);
  const topic = [name, bigIdea, task.problem.prompt, currentQuestion(task).ask].map((part) => part[language]).join(' ');
  return (
    MATHS_TALK.test(text) || sharedTerms(text, topic) > 0 || commonQuestions.some(({ cues }) => cuesIn(text, cues) > 0)
  );
}

/** The point's common questions whose cues were heard, then its big idea, then its other questions. */
export function answersTo(before: LessonState, text: string): Moves {
  const state = withHabit(before, 'askedQuestion');
  const { bigIdea, commonQuestions } = mathsPoint(state.task.problem.knowledgePointId);
  const after = [askAgain(state)];
  const ranked = commonQuestions
    .map(({ question, answer, cues }, index) => {
      const when = `they ask: ${question[state.language]}`;
      return {
        cues: cuesIn(text, cues),
        id: `answerQuestion${index + 1}`,
        when,
        state,
        after,
        say: line(state, GOOD_QUESTION, answer),
      };
    })
    .sort((a, b) => b.cues - a.cues);
  const general: Move = {
    id: 'answerFromBigIdea',
    when: 'they ask something else about this maths',
    state,
    after,
    say: line(state, GOOD_QUESTION, IT_COMES_DOWN_TO, bigIdea),
  };
  const [best, ...rest] = ranked;
  return best && best.cues > 0 ? [best, general, ...rest] : [general, ...ranked];
}
