import { clsx } from 'clsx';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spring } from '@/components/ui/motion';
import { Pill } from '@/components/ui/tinted';
import { useScreenSize } from '@/hooks/use-screen-size';

const SHOWN_MS = 2600;

const LOOKS = {
  right: { icon: 'check-circle', tone: 'success' },
  partial: { icon: 'check', tone: 'success' },
  form: { icon: 'auto-fix-high', tone: 'primary' },
  wrong: { icon: 'lightbulb', tone: 'warning' },
} as const;

/** Springs onto the board's edge as soon as an answer is marked, and leaves before the next one. */
export function VerdictStamp({ verdict }: { verdict: keyof typeof LOOKS }) {
  const { t } = useTranslation();
  const { isShort, isWide } = useScreenSize();
  const [isShown, setIsShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isShown && (
      <View
        role="status"
        aria-live="polite"
        // Under the board of a short screen, it would hide the next question, so it covers the progress bar.
        className={clsx(
          'pointer-events-none absolute right-0',
          isShort ? '-top-10 left-8 items-start' : ['left-0 items-center', isWide ? 'top-4' : '-bottom-6'],
        )}
      >
        <Spring>
          <View className="rounded-full border-2 border-background">
            <Pill {...LOOKS[verdict]} label={t(`lesson.verdict.${verdict}`)} />
          </View>
        </Spring>
      </View>
    )
  );
}
