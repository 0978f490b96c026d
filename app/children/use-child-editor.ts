import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useGoBack } from '@/hooks/use-go-back';
import { useLanguage } from '@/hooks/use-store';
import {
  useChangeChildMutation,
  useChildrenQuery,
  useDeleteChildMutation,
  useEditionsQuery,
  useMoveUpMutation,
} from '@/lib/api/children';
import { termAfter } from '@/shared/terms';
import { detailsOf, draftOf, type ChildDraft } from './child-draft';

export function useChildEditor(id: string) {
  const editions = useEditionsQuery(useLanguage());
  const child = useChildrenQuery().data?.find((each) => each.id === id);
  const [edited, setDraft] = useState<ChildDraft>();
  const { attempt, isBusy, error } = useAttempt();
  const [changeChild] = useChangeChildMutation();
  const [moveUp] = useMoveUpMutation();
  const [deleteChild] = useDeleteChildMutation();
  const goBack = useGoBack();

  const books = editions.data ?? [];
  const changes = edited && detailsOf(edited, books);
  const editor = child && {
    nickname: child.nickname,
    draft: edited ?? draftOf(child, books),
    setDraft,
    canSave: Boolean(changes),
    nextTerm: termAfter(changes ?? child),
    save: () =>
      attempt(() =>
        changeChild({ id, ...changes })
          .unwrap()
          .then(goBack),
      ),
    moveUp: () =>
      attempt(async () => {
        await moveUp(changes ? await changeChild({ id, ...changes }).unwrap() : child).unwrap();
        goBack();
      }),
    remove: () => attempt(() => deleteChild(id).unwrap().then(goBack)),
  };
  return { editions, editor, isBusy, error };
}
