import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherBadge } from '@/components/teacher/teacher';
import { Button } from '@/components/ui/button';
import { Appear } from '@/components/ui/motion';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { ErrorCallout, Tinted } from '@/components/ui/tinted';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { Crop } from './crop';
import { TickButtons } from './tick-buttons';
import { useReport } from './use-report';

interface HelpCardProps {
  title: string;
  detail: string;
  question: ReportQuestion;
  children: ReactNode;
}

function HelpCard({ title, detail, question, children }: HelpCardProps) {
  const { show } = useReport();
  return (
    <Tinted tone="warning" className="gap-3 rounded-card border border-warning p-3.5">
      <View className="flex-row items-center gap-3">
        <TeacherBadge size="small" expression="thinking" />
        <View className="flex-1">
          <Text variant="label" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text>{detail}</Text>
        </View>
      </View>
      <Appear key={question.id}>
        <Tappable onPress={() => show(question)} className="justify-center">
          <Crop question={question} />
        </Tappable>
      </Appear>
      {children}
    </Tinted>
  );
}

/** Doubt is put to the family, one answer at a time. */
export function HelpCards() {
  const { t } = useTranslation();
  const { report, show, shown, changeError } = useReport();
  const unread = report.questions.filter(({ doubt }) => doubt === 'reading');
  const unmarked = report.questions.filter(({ doubt }) => doubt === 'key');
  return (
    <>
      {unread[0] && (
        <HelpCard
          title={t('report.helpRead', { count: unread.length })}
          detail={t('report.whatWasWritten')}
          question={unread[0]}
        >
          <Button icon="dialpad" label={t('report.typeIt')} onPress={() => show(unread[0])} />
        </HelpCard>
      )}
      {unmarked[0] && (
        <HelpCard
          title={t('report.helpMark', { count: unmarked.length })}
          detail={t('report.isItRight')}
          question={unmarked[0]}
        >
          {!shown && <ErrorCallout error={changeError} />}
          <TickButtons question={unmarked[0]} />
        </HelpCard>
      )}
    </>
  );
}
