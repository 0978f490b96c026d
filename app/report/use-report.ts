import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lessonDestination } from '@/app/navigation/lesson-destination';
import type { Destination } from '@/app/navigation/routes';
import { useAttempt } from '@/hooks/use-attempt';
import { useEnterAsChild } from '@/hooks/use-enter-as-child';
import { useOpen } from '@/hooks/use-open';
import { useAppDispatch, useAppSelector, useLanguage } from '@/hooks/use-store';
import { errorText, isOffline } from '@/lib/api/errors';
import {
  paperReceived,
  useChangeQuestionMutation,
  useFetchWorksheetMutation,
  usePractisePaperMutation,
  useTeachQuestionMutation,
} from '@/lib/api/papers';
import { print } from '@/lib/print/print';
import { worksheet } from '@/lib/print/worksheet';
import { showToast } from '@/lib/toast';
import type {
  DiagnosisReport,
  Paper,
  QuestionCorrection,
  RecommendedLesson,
  ReportQuestion,
} from '@/shared/contracts/papers';
import { printedReport } from './printed-report';
import { usePhotos } from './use-photos';

/** A parent may be reading any child's report, so the phone is handed to that child first. */
function useOpenAsChild({ id: paperId, childId }: Paper) {
  const open = useOpen();
  const enterAsChild = useEnterAsChild();
  const isWithChild = useAppSelector(({ session }) => session.childId === childId && !session.parentGateOpen);
  return (destination: Destination) =>
    isWithChild ? open(destination) : enterAsChild(childId, { name: 'Report', params: { paperId } }, destination);
}

export function useReportOf(paper: Paper, report: DiagnosisReport) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const open = useOpenAsChild(paper);
  const [shownId, setShownId] = useState<string>();
  const [changeQuestion] = useChangeQuestionMutation();
  const [practisePaper, practising] = usePractisePaperMutation();
  const [teachQuestion] = useTeachQuestionMutation();
  const [fetchWorksheet] = useFetchWorksheetMutation();
  const { attempt } = useAttempt();
  const changing = useAttempt();
  const paperId = paper.id;

  const run = (work: () => Promise<void>) =>
    attempt(() =>
      work().catch((error: unknown) => showToast(isOffline(error) ? t('common.needsInternet') : errorText(error))),
    );
  const openSession = ({ id }: { id: string }) => open({ name: 'Practice', params: { sessionId: id } });
  const practise = (knowledgePointId?: string) =>
    run(() => practisePaper({ paperId, knowledgePointId }).unwrap().then(openSession));

  function show(question?: ReportQuestion) {
    changing.clearError();
    setShownId(question?.id);
  }

  return {
    report,
    ...usePhotos(paper.photos),
    shown: report.questions.find(({ id }) => id === shownId),
    show,
    isChanging: changing.isBusy,
    changeError: changing.error,
    /** Once an answer has been made out, the next one that needs it comes up. */
    change: (question: ReportQuestion, correction: QuestionCorrection | null, onSaved?: () => void) =>
      changing.attempt(async () => {
        const changed = await changeQuestion({ paperId, questionId: question.id, correction }).unwrap();
        dispatch(paperReceived(changed));
        onSaved?.();
        const unread = changed.report?.questions.filter(({ doubt }) => doubt === 'reading') ?? [];
        const isSettled = question.doubt === 'reading' && !unread.some(({ id }) => id === question.id);
        if (isSettled) setShownId(unread[0]?.id);
      }),
    /** English has no tutor to practise with, so its missed questions are tried again in the Mistake Book. */
    practise: () =>
      report.subject === 'maths' ? practise() : open({ name: 'MistakeBook', params: { subject: report.subject } }),
    isOpeningPractice: practising.isLoading,
    teach({ id: questionId }: ReportQuestion) {
      show();
      return run(() => teachQuestion({ paperId, questionId }).unwrap().then(openSession));
    },
    openLesson({ id, courseId, subject, isOpen, knowledgePointId }: RecommendedLesson) {
      if (isOpen) open(lessonDestination(subject, id));
      else if (subject === 'maths') void practise(knowledgePointId);
      else open({ name: 'CourseMap', params: { courseId } });
    },
    printReport: () => run(() => print(printedReport(report, paper.createdAt))),
    printWorksheet: () =>
      run(async () => {
        const { items } = await fetchWorksheet(paperId).unwrap();
        await print(worksheet({ title: t('report.worksheetTitle'), items, language }));
      }),
  };
}

export const ReportContext = createContext<ReturnType<typeof useReportOf> | null>(null);

/** The open report, and all that can be done with it. */
export function useReport() {
  const report = useContext(ReportContext);
  if (!report) throw new Error('This part needs an open report');
  return report;
}
