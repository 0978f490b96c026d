import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAttempt } from '@/hooks/use-attempt';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppDispatch } from '@/hooks/use-store';
import { useDeletePaperMutation } from '@/lib/api/papers';
import { recordDeleted } from '@/lib/store/cache-reducer';

export function DeletePaper({ paperId }: { paperId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [isAsking, setIsAsking] = useState(false);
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
      <Button variant="quiet" icon="delete-outline" label={t('report.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('report.deleteTitle')}
          text={t('report.deleteDetail')}
          confirm={{ variant: 'danger', label: t('report.deleteConfirm'), busy: isBusy, onPress: confirm }}
          error={error}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
