import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/text-field';
import { digitsIn } from '@/lib/digits';
import type { MapUnit } from '@/shared/contracts/courses';
import { LIMITS } from '@/shared/limits';
import { lessonsAtPage } from '@/shared/unlocking';

/** A field for a page of a book, with the page typed so far and its lessons. */
export function usePageField(units: MapUnit[]) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const page = Number(typed);
  const lastPage = units[units.length - 1]?.pageEnd ?? LIMITS.bookPages;
  const found = page >= 1 && page <= lastPage ? lessonsAtPage(units, page) : [];
  const field = (
    <TextField
      label={t('map.pageNumber')}
      variant="heading"
      value={typed}
      onChangeText={(text) => setTyped(digitsIn(text))}
      error={typed && found.length === 0 ? t('map.noSuchPage', { page }) : undefined}
      inputMode="numeric"
      maxLength={3}
      autoFocus
    />
  );
  return { field, page, found };
}
