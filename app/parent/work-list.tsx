import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { IconTile, Pill } from '@/components/ui/tinted';
import { LEVEL_TONES, SUBJECT_TONES } from '@/constants/theme';
import { dotted } from '@/lib/dotted';
import { weekdayTimeText } from '@/lib/family-time';
import type { Dashboard, Work } from '@/shared/contracts/dashboard';
import { SUBJECTS } from '@/shared/enums';
import { masteryLevel } from '@/shared/mastery';
import { FoldedSection } from './folded-section';

const ICONS: Record<Work['kind'], IconName> = {
  lesson: 'school',
  practice: 'track-changes',
  dialogue: 'forum',
  quiz: 'timer',
  exercises: 'translate',
};

function WorkRow({ work }: { work: Work }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const row = {
    leading: <IconTile icon={ICONS[work.kind]} tone={SUBJECT_TONES[work.subject]} />,
    title: work.title ?? t(`common.subject.${work.subject}`),
    detail: dotted(
      weekdayTimeText(work.at),
      t(`parent.kind.${work.kind}`),
      'turns' in work && t('parent.turns', { count: work.turns }),
    ),
  };
  if ('turns' in work)
    return <ListRow {...row} onPress={() => navigation.navigate('Transcript', { sessionId: work.id })} />;
  const { right, total } = work;
  return (
    <ListRow {...row} trailing={<Pill label={`${right}/${total}`} tone={LEVEL_TONES[masteryLevel(right, total)]} />} />
  );
}

export function WorkList({ work }: Dashboard) {
  const { t } = useTranslation();
  return SUBJECTS.map((subject) => (
    <FoldedSection
      key={subject}
      title={t(`parent.work.${subject}`)}
      rows={work
        .filter((each) => each.subject === subject)
        .map((each) => (
          <WorkRow key={each.id} work={each} />
        ))}
    />
  ));
}
