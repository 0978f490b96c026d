import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SubscriptionRow } from '@/components/subscription-row';
import { AnimalAvatar } from '@/components/ui/animal-avatar';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { schoolYearText } from '@/lib/school-year';
import type { ChildProfile } from '@/shared/contracts/children';
import { SUBJECTS } from '@/shared/enums';
import { SchoolPlaceRow } from './school-place-row';

export function ChildAndSchool({ child }: { child: ChildProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('parent.school.title')}>
      <Card className="gap-3">
        {SUBJECTS.map((subject) => (
          <SchoolPlaceRow key={subject} childId={child.id} courseId={child[`${subject}EditionId`]} />
        ))}
        <ListRow
          leading={<AnimalAvatar avatar={child.avatar} />}
          title={t('children.editTitle')}
          detail={t('parent.school.profile', { year: schoolYearText(child) })}
          onPress={() => navigation.navigate('EditChild', { childId: child.id })}
        />
      </Card>
      <Card>
        <SubscriptionRow />
      </Card>
    </Section>
  );
}
