import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { useAction } from '@/hooks/use-action';
import { useChild } from '@/hooks/use-child';
import { useLanguage } from '@/hooks/use-store';
import { useFetchMistakeWorksheetMutation } from '@/lib/api/mistakes';
import { print } from '@/lib/print/print';
import { worksheet } from '@/lib/print/worksheet';
import type { MistakePage, MistakeSelection } from '@/shared/contracts/mistakes';
import { LIMITS } from '@/shared/limits';
import { countSelectedMistakes } from '@/shared/mistake-count';

/** Prints every entry that matches `selection`. A single page is already on the phone, so it prints offline too. */
export function PrintButton({ selection, page }: { selection: MistakeSelection; page: MistakePage }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const childId = useChild().id;
  const [fetchWorksheet] = useFetchMistakeWorksheetMutation();
  const { runAction, isBusy } = useAction();
  const count = Math.min(countSelectedMistakes(page.points, selection), LIMITS.printedMistakes);

  async function printEntries() {
    const items =
      page.pageCount > 1
        ? (await fetchWorksheet({ childId, ...selection }).unwrap()).items
        : page.entries.map(({ item }) => item);
    await print(worksheet({ title: t('mistakes.title'), items, language }));
  }

  if (count === 0) return null;
  return (
    <Chip
      icon="print"
      label={t('mistakes.print', { count })}
      disabled={isBusy}
      onPress={() => runAction(printEntries, t('mistakes.printOffline'))}
    />
  );
}
