import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { spellingMarks } from '@/lib/spelling-marks';

const LOOKS = {
  right: { color: 'foreground' },
  wrong: { color: 'warningInk', className: 'bg-background underline' },
  missing: { color: 'warningInk', className: 'bg-background' },
} as const;

/** What the child wrote, with each wrong letter underlined and a gap for each one left out. */
export function MarkedLetters({ given, expected }: { given: string; expected: string }) {
  const { t } = useTranslation();
  const marks = spellingMarks(given, expected);
  const variant = expected.includes(' ') ? 'heading' : 'title';
  const spoken = marks.map(({ letter, mark }) => t(`english.letters.${mark}`, { letter })).join(', ');
  return (
    <Text role="img" aria-label={spoken} variant={variant} numberOfLines={3} className="tracking-[3px]">
      {marks.map(({ letter, mark }, index) => (
        <Text key={index} variant={variant} {...LOOKS[mark]}>
          {letter}
        </Text>
      ))}
    </Text>
  );
}
