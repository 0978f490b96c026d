import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useChangeAccountMutation } from '@/lib/api/auth';
import { preferencesChanged } from '@/lib/store/preferences';
import type { Language } from '@/shared/language';

export function usePreferences() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const [changeAccount] = useChangeAccountMutation();
  const { attempt, error: languageError } = useAttempt();
  const change = (changes: Partial<typeof preferences>) => dispatch(preferencesChanged(changes));

  // Lessons are written on the server, so the screens change language only once it has.
  const changeLanguage = (language: Language) =>
    attempt(async () => {
      await changeAccount({ language }).unwrap();
      change({ language });
    });

  return { preferences, change, changeLanguage, languageError };
}
