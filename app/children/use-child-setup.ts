import { getCalendars } from 'expo-localization';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { useAttempt } from '@/hooks/use-attempt';
import { useEnterAsChild } from '@/hooks/use-enter-as-child';
import { useAppSelector, useLanguage } from '@/hooks/use-store';
import { useChangeAccountMutation } from '@/lib/api/auth';
import { selectChildren, useAddChildMutation, useEditionsQuery } from '@/lib/api/children';
import { randomUUID } from '@/lib/uuid';
import { AVATARS } from '@/shared/enums';
import { detailsOf, termOn, type ChildDraft } from './child-draft';

export function useChildSetup() {
  const language = useLanguage();
  const editions = useEditionsQuery(language);
  const siblings = useAppSelector(selectChildren).data ?? [];
  const [draft, setDraft] = useState<ChildDraft>(() => ({
    nickname: '',
    avatar: AVATARS.find((avatar) => siblings.every((sibling) => sibling.avatar !== avatar)) ?? AVATARS[0],
    grade: null,
    term: termOn(new Date()),
    publishers: {},
  }));
  const [hasConsent, setHasConsent] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [sendingId] = useState(() => randomUUID());
  const page = useRef<ScrollView>(null);
  const { attempt, isBusy, error } = useAttempt();
  const [addChild] = useAddChildMutation();
  const [changeAccount] = useChangeAccountMutation();
  const enterAsChild = useEnterAsChild();

  function save() {
    setShowsErrors(true);
    const details = detailsOf(draft, editions.data ?? []);
    if (!details) return page.current?.scrollTo({ y: 0 });
    if (!hasConsent) return page.current?.scrollToEnd();
    void attempt(async () => {
      const child = await addChild({ ...details, language, guardianConsent: true, sendingId }).unwrap();
      const [{ timeZone }] = getCalendars();
      if (timeZone && siblings.length === 0) void changeAccount({ timeZone });
      enterAsChild(child.id);
    });
  }

  return { editions, draft, setDraft, hasConsent, setHasConsent, showsErrors, page, save, isBusy, error };
}
