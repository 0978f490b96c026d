import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentGate } from '@/components/parent-gate';
import { Button } from '@/components/ui/button';
import { ConfirmSheet, Sheet } from '@/components/ui/sheet';
import { useAttempt } from '@/hooks/use-attempt';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useDeletePaperMutation } from '@/lib/api/papers';
import { recordDeleted } from '@/lib/store/cache-reducer';
import type { Paper } from '@/shared/contracts/papers';

/** A report feeds the parent's dashboard, so deleting one needs the parent gate. A failed upload does not. */
export function DeletePaper({ paper: { id: paperId, report } }: { paper: Paper }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isParent = useAppSelector(({ session }) => session.parentGateOpen);
  const [step, setStep] = useState<'gate' | 'confirm' | null>(null);
  const [deletePaper] = useDeletePaperMutation();
  const { attempt, isBusy, error } = useAttempt();
  const confirm = () =>
    attempt(async () => {
      await deletePaper(paperId).unwrap();
      goBack();
      dispatch(recordDeleted(paperId));
    });
  return (
    <>
      <Button
        variant="quiet"
        icon="delete-outline"
        label={t('report.delete')}
        onPress={() => setStep(report && !isParent ? 'gate' : 'confirm')}
      />
      {step === 'gate' && (
        <Sheet title={t('children.gateTitle')} onClose={() => setStep(null)}>
          <ParentGate onPassed={() => setStep('confirm')} />
        </Sheet>
      )}
      {step === 'confirm' && (
        <ConfirmSheet
          title={t('report.deleteTitle')}
          text={t('report.deleteDetail')}
          confirm={{ variant: 'danger', label: t('report.deleteConfirm'), busy: isBusy, onPress: confirm }}
          error={error}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
