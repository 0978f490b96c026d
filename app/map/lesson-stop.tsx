import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Stars } from '@/components/ui/stars';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { SUBJECT_TONES } from '@/constants/theme';
import { useScreenSize } from '@/hooks/use-screen-size';
import { dotted } from '@/lib/dotted';
import { lessonPagesText } from '@/lib/page-range';
import type { MapLesson, MapUnit } from '@/shared/contracts/courses';
import type { Subject } from '@/shared/enums';

export const STATUS_ICONS = {
  locked: 'lock',
  available: 'play-arrow',
  inProgress: 'play-arrow',
  completed: 'check',
} as const;
const OPEN_LOOKS = {
  maths: { disc: 'bg-primaryFill', edge: 'border-2 border-primary' },
  english: { disc: 'bg-englishFill', edge: 'border-2 border-english' },
};

/** The stretch of path that leads on from a lesson. */
function Path({ from }: { from: MapLesson | undefined }) {
  return (
    <View
      className={clsx(
        'w-1 flex-1',
        !from ? 'bg-transparent' : from.status === 'completed' ? 'bg-success' : 'bg-border',
      )}
    />
  );
}

interface LessonStopProps {
  unit: MapUnit;
  lesson: MapLesson;
  subject: Subject;
  onPress: () => void;
  onLayout?: ViewProps['onLayout'];
}

export function LessonStop({ unit, lesson, subject, onPress, onLayout }: LessonStopProps) {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenSize();
  const { title, status, stars } = lesson;
  const index = unit.lessons.indexOf(lesson);
  const pages = lessonPagesText(lesson, unit);
  const isLocked = status === 'locked';
  const openLook = isLocked || status === 'completed' ? null : OPEN_LOOKS[subject];
  return (
    <Tappable
      aria-label={dotted(title, t(`map.status.${status}`), pages, stars > 0 && t('common.stars', { count: stars }))}
      onPress={onPress}
      onLayout={onLayout}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <Path from={unit.lessons[index - 1]} />
        <View
          className={clsx(
            'h-12 w-12 items-center justify-center rounded-full',
            openLook?.disc ?? (isLocked ? 'bg-neutralSoft' : 'bg-successFill'),
          )}
        >
          <Icon name={STATUS_ICONS[status]} color={isLocked ? 'outline' : 'onFill'} />
        </View>
        <Path from={unit.lessons[index + 1] && lesson} />
      </View>
      <View
        className={clsx(
          'my-1.5 min-h-[72px] flex-1 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 rounded-card px-3.5 py-3',
          openLook?.edge ?? 'border border-border bg-surface',
        )}
      >
        <View className={isVeryNarrow ? 'w-full' : 'grow basis-32'}>
          <Text variant="label" color={isLocked ? 'muted' : 'foreground'}>
            {title}
          </Text>
          {pages ? (
            <Text variant="caption" color="muted">
              {pages}
            </Text>
          ) : null}
        </View>
        {stars > 0 && <Stars count={stars} />}
        {openLook && <Pill tone={SUBJECT_TONES[subject]} label={t(`map.status.${status}`)} />}
      </View>
    </Tappable>
  );
}
