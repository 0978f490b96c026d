import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lessonDestination } from '@/app/navigation/lesson-destination';
import { Teacher } from '@/components/teacher/teacher';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useOpen } from '@/hooks/use-open';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useMayNotReadYet } from '@/hooks/use-voice';
import { dotted } from '@/lib/dotted';
import { lessonPagesText, unitText } from '@/lib/page-range';
import type { SubjectHome } from '@/shared/contracts/courses';
import type { Subject } from '@/shared/enums';

export function ContinueCard({ subject, next, textbook }: SubjectHome & { subject: Subject }) {
  const { t } = useTranslation();
  const open = useOpen();
  const { isNarrow, isVeryNarrow } = useScreenSize();
  // HomeGuide's button occupies the top right corner for a child who may not read yet.
  const teacherSize = useMayNotReadYet() || isNarrow ? 'large' : 'hero';
  const isUnderWay = next?.lesson.status === 'inProgress';
  const occasion = isUnderWay ? 'continue' : textbook.completedCount === 0 ? 'firstLesson' : 'upNext';
  const variant = subject === 'maths' ? 'onMaths' : 'onEnglish';

  return (
    <HeroCard subject={subject} className="min-h-48 justify-between gap-3">
      {!isVeryNarrow && (
        <View className="absolute -right-2 bottom-0">
          <Teacher size={teacherSize} expression={isUnderWay ? 'listening' : 'pleased'} />
        </View>
      )}
      <View className="gap-1 pr-10">
        {next && (
          <Text variant="tag" color="onFill">
            {t(`home.${occasion}`)}
          </Text>
        )}
        <View className={clsx('gap-1', !isVeryNarrow && (isNarrow ? 'pr-10' : 'pr-[72px]'))}>
          <Text variant="heading" color="onFill">
            {next?.lesson.title ?? t('home.bookDone')}
          </Text>
          <Text variant="caption" color="onFill">
            {next
              ? dotted(unitText(next.unit), lessonPagesText(next.lesson, next.unit)) || next.unit.title
              : t('home.bookDoneDetail')}
          </Text>
        </View>
      </View>
      <View className={isVeryNarrow ? 'items-stretch' : 'items-start pr-24'}>
        {next ? (
          <Button
            variant={variant}
            icon="play-arrow"
            label={t(isUnderWay ? 'home.keepGoing' : 'home.start')}
            className="min-w-32"
            onPress={() => open(lessonDestination(subject, next.lesson.id))}
          />
        ) : (
          <Button
            variant={variant}
            icon="map"
            label={t('home.lookBack')}
            onPress={() => open({ name: 'CourseMap', params: { courseId: textbook.id } })}
          />
        )}
      </View>
    </HeroCard>
  );
}
