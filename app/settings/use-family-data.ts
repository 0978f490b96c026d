import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useDeleteAccountMutation, useExportFamilyMutation } from '@/lib/api/family';
import { handOverExport } from '@/lib/exports';
import { accountDeleted } from '@/lib/store/quizzes';
import { signedOut } from '@/lib/store/session';
import type { ParentProof } from '@/shared/contracts/family';

export function useFamilyData() {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector((state) => state.session.accountId);
  const [exportFamily] = useExportFamilyMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  return {
    async export(proof: ParentProof) {
      const records = await exportFamily(proof).unwrap();
      await handOverExport(`thinkling-${records.exportedAt.slice(0, 10)}.json`, JSON.stringify(records));
    },
    async deletion(proof: ParentProof) {
      await deleteAccount(proof).unwrap();
      dispatch(accountDeleted(accountId));
      dispatch(signedOut());
    },
  };
}
