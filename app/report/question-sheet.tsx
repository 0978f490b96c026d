import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { MathsText } from '@/components/ui/maths-text';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ErrorCallout } from '@/components/ui/tinted';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { CorrectionForm } from './correction-form';
import { Crop } from './crop';
import { TickButtons } from './tick-buttons';
import { useReport } from './use-report';
import { Working, WrittenAnswer } from './written-answer';

type Part = 'answer' | 'text';

function AsRead({ question, onEdit }: { question: ReportQuestion; onEdit: (part: Part) => void }) {
  const { t } = useTranslation();
  const { teach, change, changeError } = useReport();
  return (
    <>
      <Card className="gap-2">
        <WrittenAnswer question={question} />
        <Working question={question} />
        {question.parting && <MathsText color="muted">{question.parting}</MathsText>}
      </Card>
      {question.doubt && <Text>{t('report.isItRight')}</Text>}
      <ErrorCallout error={changeError} />
      {question.canTick && <TickButtons question={question} />}
      {question.canTeach && <Button icon="school" label={t('report.teach')} onPress={() => teach(question)} />}
      <View className="-my-1 flex-row flex-wrap justify-center gap-x-2">
        <Chip icon="edit" label={t('report.misreadAnswer')} onPress={() => onEdit('answer')} />
        <Chip icon="edit-note" label={t('report.misreadQuestion')} onPress={() => onEdit('text')} />
        {(question.mark === 'blank' || question.doubt) && (
          <Chip icon="block" label={t('report.notAQuestion')} onPress={() => change(question, null)} />
        )}
      </View>
    </>
  );
}

/** What was read for one question, and the ways to put it right. */
export function QuestionSheet({ question }: { question: ReportQuestion }) {
  const { t } = useTranslation();
  const { show } = useReport();
  const [editing, setEditing] = useState<Part | null>(null);
  const isAsking = editing !== null || question.doubt === 'reading';
  const formTitle = t(editing === 'text' ? 'report.misreadQuestion' : 'report.whatWasWritten');
  return (
    <Sheet title={isAsking ? formTitle : t(`report.marks.${question.mark}`)} onClose={() => show()}>
      <Crop question={question} />
      {isAsking ? (
        <CorrectionForm
          key={question.id}
          question={question}
          startsWithText={editing === 'text'}
          onSaved={() => setEditing(null)}
        />
      ) : (
        <AsRead question={question} onEdit={setEditing} />
      )}
    </Sheet>
  );
}
