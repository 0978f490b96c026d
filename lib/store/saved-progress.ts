import { homeAfterQuiz, mapAfterQuiz } from '@/lib/after-quiz';
import { coursesApi } from '@/lib/api/courses';
import type { Quiz } from '@/shared/contracts/quiz';
import type { AppThunk } from './index';

const { endpoints, util } = coursesApi;

/** Shows a quiz on the saved map and Home before the server has it. Doing so again changes nothing. */
export const countQuizOnPhone =
  ({ childId, courseId, lessonId }: Quiz, stars: number): AppThunk =>
  (dispatch, getState) => {
    const { data: before } = endpoints.courseMap.select({ childId, courseId })(getState());
    if (!before) return;
    const after = mapAfterQuiz(before, lessonId, stars);
    dispatch(util.updateQueryData('courseMap', { childId, courseId }, () => after));
    dispatch(util.updateQueryData('home', childId, (home) => homeAfterQuiz(home, lessonId, before, after)));
  };
