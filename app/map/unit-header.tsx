import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, HeroCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ProgressRing } from '@/components/ui/progress';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { SUBJECT_TONES } from '@/constants/theme';
import { dotted } from '@/lib/dotted';
import { pagesText, unitText } from '@/lib/page-range';
import type { CourseSummary, MapUnit } from '@/shared/contracts/courses';

interface UnitProps {
  course: CourseSummary;
  unit: MapUnit;
}

const countDone = ({ lessons }: MapUnit) => lessons.filter(({ status }) => status === 'completed').length;

function CurrentUnitCard({ course, unit }: UnitProps) {
  const done = countDone(unit);
  const place = dotted(unitText(unit), pagesText(unit));
  return (
    <HeroCard subject={course.subject} className="flex-row items-center gap-3">
      <View className="flex-1">
        {place ? (
          <Text variant="tag" color="onFill">
            {place}
          </Text>
        ) : null}
        <Text variant="heading" color="onFill">
          {unit.title}
        </Text>
        {course.blurb ? (
          <Text variant="caption" color="onFill">
            {course.blurb}
          </Text>
        ) : null}
      </View>
      <ProgressRing tone="onFill" share={done / unit.lessons.length} text={`${done}/${unit.lessons.length}`} />
    </HeroCard>
  );
}

function OtherUnitCard({ course, unit, isExpanded }: UnitProps & { isExpanded: boolean }) {
  const { t } = useTranslation();
  const count = unit.lessons.length;
  const isDone = countDone(unit) === count;
  const isLocked = unit.lessons.every(({ status }) => status === 'locked');
  return (
    <Card>
      <ListRow
        leading={
          <IconTile
            icon={isDone ? 'emoji-events' : isLocked ? 'lock' : 'auto-stories'}
            tone={isDone ? 'success' : isLocked ? 'neutral' : SUBJECT_TONES[course.subject]}
          />
        }
        title={dotted(unit.number?.toString(), unit.title)}
        detail={dotted(t(isDone ? 'map.allDone' : 'map.lessons', { count }), pagesText(unit))}
        trailing={<Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="muted" />}
      />
    </Card>
  );
}

interface UnitHeaderProps extends UnitProps {
  isCurrent: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function UnitHeader({ isCurrent, isExpanded, onPress, ...props }: UnitHeaderProps) {
  return (
    <Tappable aria-expanded={isExpanded} onPress={onPress} className="py-1.5">
      {isCurrent ? <CurrentUnitCard {...props} /> : <OtherUnitCard {...props} isExpanded={isExpanded} />}
    </Tappable>
  );
}
