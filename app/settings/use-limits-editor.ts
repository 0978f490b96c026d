import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useGoBack } from '@/hooks/use-go-back';
import { useOnceFor } from '@/hooks/use-once-for';
import { useAccountQuery, useChangeAccountMutation } from '@/lib/api/auth';
import { useChangeLimitsMutation, useLimitsQuery } from '@/lib/api/family';
import type { FamilyLimits, ParentProof } from '@/shared/contracts/family';
import { LIMIT_NAMES } from './limit-choices';

/** The time zone moves bedtime, so it is changed here too, behind the same proof. */
export function useLimitsEditor() {
  const query = useLimitsQuery();
  const familyZone = useAccountQuery().data?.timeZone;
  const [{ timeZone: phoneZone }] = getCalendars();
  const [draft, setDraft] = useState<FamilyLimits>();
  const [adoptsZone, setAdoptsZone] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [changeLimits] = useChangeLimitsMutation();
  const [changeAccount] = useChangeAccountMutation();
  const goBack = useGoBack();
  useOnceFor(isSaved, () => isSaved && goBack());

  async function save(limits: FamilyLimits, proof: ParentProof) {
    await changeLimits({ ...limits, ...proof }).unwrap();
    if (adoptsZone && phoneZone) await changeAccount({ timeZone: phoneZone }).unwrap();
    setIsSaved(true);
  }

  const isEdited = draft !== undefined && LIMIT_NAMES.some((name) => draft[name] !== query.data?.[name]);
  return {
    query,
    draft,
    setDraft,
    zone: {
      family: familyZone,
      phone: familyZone && phoneZone !== familyZone ? phoneZone : null,
      adoptsZone,
      setAdoptsZone,
    },
    hasChanges: !isSaved && (isEdited || adoptsZone),
    save,
  };
}
