import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { SUBJECT_ICONS } from '@/constants/theme';
import { SUBJECTS, type Subject } from '@/shared/enums';

/** An address typed by hand may hold anything. */
export const subjectIn = (parameter: string | undefined): Subject => (parameter === 'english' ? 'english' : 'maths');

export function SubjectFilter({ value, onChange }: { value: Subject; onChange: (subject: Subject) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.subjects')} className="flex-row flex-wrap gap-2">
      {SUBJECTS.map((subject) => (
        <Chip
          key={subject}
          icon={SUBJECT_ICONS[subject]}
          label={t(`common.subject.${subject}`)}
          selected={subject === value}
          onPress={() => onChange(subject)}
        />
      ))}
    </View>
  );
}
