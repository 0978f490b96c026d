import { mathsPoint, mathsPoints } from '@/content/maths/points';
import { line, type Phrase, wasSaid } from '@/server/tutor/maths/wording/phrasing';
import { GOOD_QUESTION, LOOK_FOR_IT } from '@/server/tutor/maths/wording/talk';
import { plainText } from '@/shared/plain-text';
import type { Move, Moves } from './move';
import { askAgain, givesAway } from './question';
import { type LessonState, withHabit } from './state';
import { cuesIn, sharedTerms } from './terms';

/** It is about whatever the tutor has just said. */
export const BARE_WHY =
  /^(但是?|可是)?(为什么|为啥|怎么会)[呀啊呢]?[?？!！。]*$|^(but )?(why|y|how come)( not| though| is (that|it)( so)?)?[\s?!.。？！]*$/i;

export const MATHS_TALK =
  /\d|[算题数式图步加减乘除]|[个十百千]位|倍|答案|等于|单位|[进退借]位|四舍五入|不对|错|这样|\b(maths?|answer|number|sum|step|problem|question|picture|add|plus|minus|subtract|times|multipl|divid|carry|borrow|round|equal|count|wrong|work|mean|method)|\b(do|like) (it|th(is|at))\b/i;
const KEY_TERMS = mathsPoints
  .flatMap(({ keyTerms = [] }) => keyTerms)
  // Of a term in parts, the last names the topic: "圆…周长".
  .map((term) => term.replace(/.*…/, ''))
  .filter((term) => term.length > 1);

/** All that has been written about the problem on the board. */
export function topicOf({ task: { problem }, language }: LessonState): string {
  const { bigIdea, name } = mathsPoint(problem.knowledgePointId);
  const steps = problem.steps.flatMap(({ ask, hints }) => [ask, ...hints]);
  return [name, bigIdea, problem.prompt, problem.explanation, ...steps].map((part) => part[language]).join(' ');
}

/** Whether `text` matches `cue` in words that are not the problem's own, as 休息 is in a story about a journey. */
export function matchesOutsideProblem(state: LessonState, cue: RegExp, text: string): boolean {
  const [match] = cue.exec(text) ?? [];
  if (match === undefined) return false;
  // A single English word may be a substring by chance, as "hi" is of "this".
  return /^[a-z]+$/i.test(match) || !plainText(topicOf(state)).toLowerCase().includes(match.toLowerCase());
}

/** Whether the words have anything to do with maths or with the problem on the board. */
export function isOnTopic(state: LessonState, text: string): boolean {
  if (BARE_WHY.test(text) || MATHS_TALK.test(text) || sharedTerms(text, topicOf(state)) > 0) return true;
  const { knowledgePointId, explainBack } = state.task.problem;
  const cues = [...mathsPoint(knowledgePointId).commonQuestions, ...explainBack.keyIdeas].flatMap(
    (entry) => entry.cues,
  );
  return cuesIn(text, [...cues, ...KEY_TERMS]) > 0;
}

/** The common question whose cues were heard comes first. Else the big idea, if it is new and tells no answer. */
export function answersTo(before: LessonState, text: string): Moves {
  const state = withHabit(before, 'askedQuestion');
  const { language } = state;
  const { bigIdea, commonQuestions } = mathsPoint(state.task.problem.knowledgePointId);
  const after = [askAgain(state)];
  const answer = (id: string, when: string, phrase: Phrase): Move => ({
    id,
    when,
    state,
    after,
    say: line(state, GOOD_QUESTION, phrase),
  });

  const general = answer(
    'answerFromBigIdea',
    'they ask something else about this maths: answer it from the big idea',
    wasSaid(state, bigIdea[language]) || givesAway(state, bigIdea[language]) ? LOOK_FOR_IT : bigIdea,
  );
  const [best, ...rest] = commonQuestions
    .map((common, index) => ({
      ...answer(`answerQuestion${index + 1}`, `they ask: ${common.question[language]}`, common.answer),
      cues: BARE_WHY.test(text) ? 0 : cuesIn(text, common.cues),
    }))
    .sort((a, b) => b.cues - a.cues);
  if (!best) return [general];
  return best.cues > 0 ? [best, general, ...rest] : [general, best, ...rest];
}
