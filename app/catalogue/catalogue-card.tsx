import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, HeroCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { Callout, Pill } from '@/components/ui/tinted';
import { COURSE_LOOKS, SUBJECT_TONES } from '@/constants/theme';
import { useScreenSize } from '@/hooks/use-screen-size';
import { dotted } from '@/lib/dotted';
import type { CourseCard } from '@/shared/contracts/courses';

const ACCESS_LOOKS = {
  free: { icon: 'lock-open', tone: 'success' },
  unlocked: { icon: 'lock-open', tone: 'success' },
  locked: { icon: 'lock', tone: 'warning' },
} as const;

function Cover({ subject, kind, emblem }: CourseCard) {
  return (
    <HeroCard aria-hidden subject={subject} className="h-24 w-20 items-center justify-center !rounded-control !p-0">
      <View className="absolute -right-5 -top-5 h-14 w-14 rounded-full bg-onFillSoft opacity-50" />
      <View className="absolute -bottom-4 -left-4 h-10 w-10 rounded-full bg-onFillSoft opacity-50" />
      {emblem ? (
        <Text variant="title" color="onFill" maxFontSizeMultiplier={1}>
          {emblem}
        </Text>
      ) : (
        <Icon name={COURSE_LOOKS[kind === 'holiday' ? kind : 'topic'].icon} size="large" color="onFill" />
      )}
    </HeroCard>
  );
}

export function CatalogueCard({ course }: { course: CourseCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isVeryNarrow } = useScreenSize();
  const { id, subject, title, blurb, locked, premium, lessonCount, completedCount, weakPoint } = course;
  const access = locked ? 'locked' : premium ? 'unlocked' : 'free';
  const progress = t('home.lessonsDone', { done: completedCount, total: lessonCount });
  const openLessons = () => navigation.navigate('CourseMap', { courseId: id });
  return (
    <Card className="gap-2.5">
      <Tappable
        onPress={locked ? () => navigation.navigate('Subscription') : openLessons}
        className={isVeryNarrow ? 'gap-3' : 'flex-row items-center gap-3'}
      >
        <Cover {...course} />
        <View className={isVeryNarrow ? 'gap-0.5' : 'flex-1 gap-0.5'}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {blurb}
          </Text>
          <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="tag">
              {dotted(t(`common.subject.${subject}`), t('courses.lessons', { count: lessonCount }))}
            </Text>
            <Pill {...ACCESS_LOOKS[access]} label={t(`courses.${access}`)} />
          </View>
        </View>
      </Tappable>
      {weakPoint && <Callout tone="warning" icon="track-changes" text={t('courses.why', weakPoint)} />}
      {completedCount > 0 && (
        <View className="gap-1">
          <ProgressBar segments={[completedCount / lessonCount]} tone={SUBJECT_TONES[subject]} label={progress} />
          <Text variant="caption" color="muted">
            {progress}
          </Text>
        </View>
      )}
      {locked && (
        <View className="-my-1 items-end">
          <Chip icon="format-list-numbered" label={t('courses.peek')} onPress={openLessons} />
        </View>
      )}
    </Card>
  );
}
