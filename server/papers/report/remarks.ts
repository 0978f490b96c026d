import { findKnowledgePoint } from '@/content/catalogue';
import { sentences, t } from '@/content/maths/kit';
import { findMisconception } from '@/content/maths/misconceptions/catalogue';
import type { DiagnosedQuestion, Diagnosis, PointLevel } from '@/shared/diagnosis';
import { say, type Bilingual } from '@/shared/language';
import { costliestFirst } from '@/shared/mastery';
import { spacedSum } from '@/shared/spaced-sum';
import { mayBeWordProblem, mayTestShapes } from './question-kinds';

type Findings = Pick<Diagnosis, 'subject' | 'right' | 'total' | 'mastery' | 'errorGroups'> & {
  questions: DiagnosedQuestion[];
};

/** One right answer may be luck. */
const STRENGTH_COUNT = 2;
const LONGEST_QUOTE = 24;

const nameOf = ({ knowledgePointId }: PointLevel) => findKnowledgePoint(knowledgePointId)?.name ?? '';

/** Cuts after a whole word or number, since half of either would misquote the paper. */
function truncateQuote(text: string): string {
  const restOfToken = /^[\w./%’]*/.exec(text.slice(LONGEST_QUOTE))?.[0] ?? '';
  const start = text.slice(0, LONGEST_QUOTE) + restOfToken;
  return start === text ? text : `${start.replace(/[\s,.，。]+$/, '')}…`;
}

function quoted({ text, subject, mark, focus }: DiagnosedQuestion): string {
  if (subject === 'english' && focus && mark !== 'blank') return `“${focus}”`;
  // A bar would be taken for the one that parts a sentence's two languages.
  const question = spacedSum(text.replace(/[=。.?？]$|\|/g, ''));
  return /\p{sc=Han}|[a-z]{3}/iu.test(question) ? `“${truncateQuote(question)}”` : question;
}

const strongest = ({ mastery }: Findings) =>
  mastery
    .toSorted((a, b) => b.right - a.right)
    .find(({ level, right, isProvisional }) => level === 'mastered' && !isProvisional && right >= STRENGTH_COUNT);

const mostMissed = (mastery: PointLevel[]) => mastery.toSorted(costliestFirst)[0];

function costliestCause({ errorGroups, questions }: Findings) {
  const [cause] = errorGroups
    .flatMap(({ causes }) => causes.filter(({ misconceptionId }) => misconceptionId))
    .sort((a, b) => b.questionIds.length - a.questionIds.length);
  const name = findMisconception(cause?.misconceptionId ?? '')?.name;
  const example = questions.find(({ id }) => id === cause?.questionIds[0]);
  return cause && name && example && { name, example, isHabit: cause.isHabit, cost: cause.questionIds.length };
}

export function headlineOf(findings: Findings): Diagnosis['headline'] {
  const { right, total, questions } = findings;
  const [missed, unsure] = [total - right, questions.length - total];
  if (total === 0)
    return {
      title: t`这份试卷要请你帮帮忙 | I need your help with this one`,
      detail: t`告诉我写的是什么，报告就出来了。 | Tell me what is written, and the report will follow.`,
    };
  if (missed === 0 && unsure > 0)
    return {
      title: t`批改过的全对！ | All right so far!`,
      detail: t`还有${unsure}题等你确认。 | ${unsure} answer(s) {needs/need} your help.`,
    };
  if (missed === 0)
    return {
      title: t`全对，真棒！ | Every one is right!`,
      detail: t`这份试卷没有要订正的题。 | There is nothing to correct here.`,
    };

  const [strength, cause] = [strongest(findings), costliestCause(findings)];
  const title = strength
    ? t`强项：${nameOf(strength)} | Strongest: ${nameOf(strength)}`
    : t`找到该练的地方了 | Now we know what to practise`;
  if (!cause?.isHabit)
    return { title, detail: t`有${missed}题值得再看一看。 | ${missed} question(s) {is/are} worth another look.` };
  if (cause.cost === 1)
    return { title, detail: t`最近出现过的一个错误又出现了。 | A slip from your recent work came up again.` };
  if (cause.cost === missed)
    return { title, detail: t`${missed}道错题都是同一个习惯造成的。 | Your ${missed} slips come from one habit.` };
  return {
    title,
    detail: t`${missed}道错题里，有${cause.cost}道是同一个习惯造成的。 | One habit caused ${cause.cost} of your ${missed} slips.`,
  };
}

function strength(findings: Findings) {
  const point = strongest(findings);
  const example = findings.questions.find(
    ({ mark, knowledgePointId }) => mark === 'right' && (!point || knowledgePointId === point.knowledgePointId),
  );
  if (!example) return undefined;
  if (!point)
    return t`你做对了${findings.right}题，比如 ${quoted(example)}。 | You got ${findings.right} right, including ${quoted(example)}.`;
  return t`“${nameOf(point)}”这次做得好：${point.total}题做对${point.right}题，比如 ${quoted(example)}。
    | “${nameOf(point)}” went well on this paper: ${point.right} of ${point.total} right, including ${quoted(example)}.`;
}

/** English has no catalogue of misconceptions, so there the point that cost most is named. */
function costliestPoint({ mastery, questions }: Findings) {
  const point = mostMissed(mastery);
  const example = questions.find(
    ({ errorType, knowledgePointId }) => errorType && knowledgePointId === point?.knowledgePointId,
  );
  return (
    point &&
    example &&
    t`丢分最多的是“${nameOf(point)}”，错了${point.total - point.right}题，比如 ${quoted(example)}。
    | “${nameOf(point)}” cost most: ${point.total - point.right} question(s), such as ${quoted(example)}.`
  );
}

function habit(findings: Findings) {
  if (findings.subject === 'english') return costliestPoint(findings);
  const cause = costliestCause(findings);
  if (cause?.isHabit && cause.cost === 1) {
    return t`${quoted(cause.example)} 的错因是“${cause.name}”。最近也这样错过，这个习惯要改一改。
      | The slip in ${quoted(cause.example)} is “${cause.name}”. Your recent work shows it too, so it is a habit to work on.`;
  }
  if (cause?.isHabit) {
    return t`丢分最多的习惯是“${cause.name}”，错了${cause.cost}题，比如 ${quoted(cause.example)}。
      | The habit that cost most is “${cause.name}”: ${cause.cost} questions, including ${quoted(cause.example)}.`;
  }
  if (cause) {
    return t`${quoted(cause.example)} 的错因可能是“${cause.name}”。它在这份试卷上出现了一次。
      | The slip in ${quoted(cause.example)} may be “${cause.name}”. It shows once on this paper.`;
  }
  const missed =
    findings.questions.find(({ mark }) => mark === 'wrong') ?? findings.questions.find(({ mark }) => mark === 'blank');
  return (
    missed &&
    t`这份试卷上看不出固定的错误习惯。把 ${quoted(missed)} 讲给家人听，看看卡在哪一步。
    | No habit shows on this paper. Talk someone through ${quoted(missed)} to find where it gets hard.`
  );
}

function plan({ subject, mastery, right, total }: Findings) {
  const weakest = mostMissed(mastery);
  if (weakest && weakest.right < weakest.total) {
    if (subject === 'english')
      return t`这一周每天把做错的题读一遍，再遮住答案写一遍。
        | Each day this week, read aloud the ones you missed, then cover them and write them again.`;
    return t`这一周每天练几道“${nameOf(weakest)}”，边做边说出自己是怎么想的。
      | This week, do a few “${nameOf(weakest)}” questions each day, thinking aloud as you go.`;
  }
  if (right < total)
    return t`这一周把错题遮住答案再做一遍。 | This week, cover your answers and try the missed questions again.`;
  return total > 0
    ? t`批改过的题都不用重做，这一周接着学新课吧。 | No marked answer needs redoing, so carry on with your lessons.`
    : undefined;
}

function untested({ subject, questions }: Findings): Bilingual {
  if (subject === 'english')
    return t`笔试看不出听力和口语怎么样。 | A written paper can’t show how you listen or speak.`;
  const absent = [
    ...(questions.some(mayTestShapes) ? [] : [say('图形', 'shapes')]),
    ...(questions.some(mayBeWordProblem) ? [] : [say('解决问题', 'word problems')]),
  ];
  if (absent.length === 0) return t`一份试卷只反映这一次的情况。 | One paper shows only how one day went.`;
  const topics = say(absent.map(({ zh }) => zh).join('和'), absent.map(({ en }) => en).join(' or '));
  return t`这份试卷看不出${topics}方面学得怎么样。 | This paper tells us nothing about ${topics}.`;
}

function limits(findings: Findings) {
  const unsure = findings.questions.length - findings.total;
  return sentences(
    unsure > 0 && t`还有${unsure}题没有批改，暂不计入。 | ${unsure} answer(s) {is/are} not marked yet.`,
    untested(findings),
  );
}

/** A strength, the habit that cost most, what to do this week, and what the paper can't tell. */
export function remarksOn(findings: Findings): Diagnosis['abilitySummary'] {
  const remarks = [
    { about: 'strength', text: strength(findings) },
    { about: 'habit', text: habit(findings) },
    { about: 'plan', text: plan(findings) },
    { about: 'limits', text: limits(findings) },
  ] as const;
  return remarks.flatMap(({ about, text }) => (text ? [{ about, text }] : []));
}
