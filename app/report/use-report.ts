import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lessonDestination } from '@/app/navigation/lesson-destination';
import type { Destination } from '@/app/navigation/routes';
import { useAction } from '@/hooks/use-action';
import { useAttempt } from '@/hooks/use-attempt';
import { useEnterAsChild } from '@/hooks/use-enter-as-child';
import { useOpen } from '@/hooks/use-open';
import { useAppDispatch, useAppSelector, useLanguage } from '@/hooks/use-store';
import {
  paperReceived,
  useChangeQuestionMutation,
  useFetchWorksheetMutation,
  usePractisePaperMutation,
  useTeachQuestionMutation,
} from '@/lib/api/papers';
import { print } from '@/lib/print/print';
import { worksheet } from '@/lib/print/worksheet';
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
  const { runAction } = useAction();
  const changing = useAttempt();
  const paperId = paper.id;

  const openSession = ({ id }: { id: string }) => open({ name: 'Practice', params: { sessionId: id } });
  const practise = (knowledgePointId?: string) =>
    report.subject === 'maths'
      ? runAction(() => practisePaper({ paperId, knowledgePointId }).unwrap().then(openSession))
      : open({ name: 'PaperPractice', params: { paperId, knowledgePointId } });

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
    practise: () => practise(),
    isOpeningPractice: practising.isLoading,
    teach({ id: questionId }: ReportQuestion) {
      show();
      return runAction(() => teachQuestion({ paperId, questionId }).unwrap().then(openSession));
    },
    openLesson({ id, subject, isOpen, knowledgePointId }: RecommendedLesson) {
      if (isOpen) open(lessonDestination(subject, id));
      else void practise(knowledgePointId);
    },
    printReport: () => runAction(() => print(printedReport(report, paper.createdAt))),
    printWorksheet: () =>
      runAction(async () => {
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
