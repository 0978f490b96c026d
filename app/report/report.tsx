import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Columns } from '@/components/ui/columns';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Callout } from '@/components/ui/tinted';
import { useScreenSize } from '@/hooks/use-screen-size';
import type { DiagnosisReport, Paper } from '@/shared/contracts/papers';
import { Abilities } from './abilities';
import { AllQuestions } from './all-questions';
import { DeletePaper } from './delete-paper';
import { ErrorGroups } from './error-groups';
import { HelpCards } from './help-cards';
import { KnowledgePoints } from './knowledge-points';
import { MarkedPhotos } from './marked-photos';
import { NextSteps } from './next-steps';
import { QuestionSheet } from './question-sheet';
import { ReportContext, useReportOf } from './use-report';
import { leftOutTexts, paperDetail } from './wording';

function Headline({ subject, right, total, headline }: DiagnosisReport) {
  return (
    <HeroCard subject={subject} className="flex-row items-center gap-3.5">
      {total > 0 && <ProgressRing size="medium" tone="onFill" share={right / total} text={`${right}/${total}`} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="onFill">
          {headline.title}
        </Text>
        <Text color="onFill">{headline.detail}</Text>
      </View>
    </HeroCard>
  );
}

export function Report({ paper, report }: { paper: Paper; report: DiagnosisReport }) {
  const { t } = useTranslation();
  const { isWide } = useScreenSize();
  const opened = useReportOf(paper, report);
  const { shown, practise, isOpeningPractice, printReport } = opened;
  return (
    <ReportContext value={opened}>
      <Screen
        wide={isWide}
        header={
          <Header title={t('report.title')} detail={paperDetail(paper)}>
            <IconButton icon="print" tone="primary" label={t('report.print')} onPress={printReport} />
          </Header>
        }
        footer={
          report.canPractise && (
            <Button
              variant={report.subject}
              icon="track-changes"
              label={t(
                report.mastery.some(({ right, total }) => right < total) ? 'report.practise' : 'report.practiseMore',
              )}
              busy={isOpeningPractice}
              onPress={practise}
            />
          )
        }
      >
        <Headline {...report} />
        {leftOutTexts(report).map((text) => (
          <Callout key={text} tone="warning" text={text} />
        ))}
        <Columns
          first={
            <>
              <MarkedPhotos />
              <Text variant="caption" color="muted" className="-mt-1 text-center">
                {t('report.aiNotice')}
              </Text>
              <HelpCards />
            </>
          }
        >
          {report.mastery.length > 0 && <KnowledgePoints mastery={report.mastery} />}
          {report.errorGroups.length > 0 && <ErrorGroups groups={report.errorGroups} />}
          {report.total > 0 && <Abilities report={report} />}
          {(report.canPractise || report.lessons.length > 0) && <NextSteps />}
          <AllQuestions />
          <DeletePaper paper={paper} />
        </Columns>
      </Screen>
      {shown && <QuestionSheet question={shown} />}
    </ReportContext>
  );
}
