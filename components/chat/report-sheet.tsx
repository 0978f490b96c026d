import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { MathsText } from '@/components/ui/maths-text';
import { Sheet } from '@/components/ui/sheet';
import { ErrorCallout, IconTile } from '@/components/ui/tinted';
import { useAttempt } from '@/hooks/use-attempt';
import { useReportReplyMutation } from '@/lib/api/tutor';
import { showToast } from '@/lib/toast';
import type { ReplyReport, TutorMessage } from '@/shared/contracts/tutor';
import { TutorBubble } from './bubbles';

const REASONS = [
  ['wrong', 'rule'],
  ['confusing', 'help-outline'],
  ['unkind', 'sentiment-dissatisfied'],
] as const;

interface ReportSheetProps {
  sessionId: string;
  message: TutorMessage;
  onClose: () => void;
}

export function ReportSheet({ sessionId, message, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [reportReply] = useReportReplyMutation();
  const { attempt, error } = useAttempt();
  const report = (reason: ReplyReport['reason']) =>
    attempt(async () => {
      await reportReply({ sessionId, messageId: message.id, reason }).unwrap();
      showToast(t('lesson.report.thanks'));
      onClose();
    });
  return (
    <Sheet title={t('lesson.report.title')} onClose={onClose}>
      <TutorBubble>
        <MathsText color="muted">{message.text}</MathsText>
      </TutorBubble>
      <Card className="gap-3">
        {REASONS.map(([reason, icon]) => (
          <ListRow
            key={reason}
            leading={<IconTile icon={icon} tone="primary" />}
            title={t(`lesson.report.${reason}`)}
            onPress={() => report(reason)}
          />
        ))}
      </Card>
      <ErrorCallout error={error} />
    </Sheet>
  );
}
