import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';

const FIRST_ROWS = 3;

/** A titled card that shows its first rows until the rest are asked for, and nothing when it has none. */
export function FoldedSection({ title, rows, children }: { title: string; rows: ReactNode[]; children?: ReactNode }) {
  const { t } = useTranslation();
  const [wantsAll, setWantsAll] = useState(false);
  if (rows.length === 0) return null;
  const isFolded = !wantsAll && rows.length > FIRST_ROWS + 1;
  return (
    <Section title={title}>
      <Card className="gap-4">
        {isFolded ? rows.slice(0, FIRST_ROWS) : rows}
        {isFolded && (
          <Button
            variant="quiet"
            className="-my-3"
            label={t('parent.showMore', { hiddenCount: rows.length - FIRST_ROWS })}
            onPress={() => setWantsAll(true)}
          />
        )}
        {children}
      </Card>
    </Section>
  );
}
