import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Teacher } from '@/components/teacher/teacher';
import { Button } from '@/components/ui/button';
import { Card, HeroCard } from '@/components/ui/card';
import { Confetti } from '@/components/ui/confetti';
import { ProgressHeader } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { LevelPill } from '@/components/ui/level-pill';
import { MathsText } from '@/components/ui/maths-text';
import { Paper } from '@/components/ui/paper';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { useCheer } from '@/hooks/use-cheer';
import { useGoBack } from '@/hooks/use-go-back';
import { useOnceFor } from '@/hooks/use-once-for';
import { useOpen } from '@/hooks/use-open';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useReadToYoungChild } from '@/hooks/use-voice';
import { useEndSessionMutation } from '@/lib/api/tutor';
import type { LessonSummary, TutorSession } from '@/shared/contracts/tutor';
import { getSummaryTitleKey } from './summary-title';

type PointChange = LessonSummary['points'][number];

function Standing({ standing }: { standing: PointChange['before'] }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center gap-1">
      {standing ? <LevelPill level={standing.level} /> : <Pill tone="neutral" label={t('lesson.summary.untested')} />}
      {standing && (
        <Text variant="caption" color="muted">
          {t('common.rightOfTotal', { right: standing.right, total: standing.total })}
        </Text>
      )}
    </View>
  );
}

function BeforeAndAfter({ name, before, after }: PointChange) {
  return (
    <Card className="gap-2">
      <Text variant="label">{name}</Text>
      <View className="flex-row">
        <Standing standing={before} />
        <Icon name="arrow-forward" color="muted" />
        <Standing standing={after} />
      </View>
    </Card>
  );
}

/** A lesson's summary leads to its quiz; a practice's shows what changed, and ends it. */
export function Summary({
  session: { id, lessonId, title },
  summary,
}: {
  session: TutorSession;
  summary: LessonSummary;
}) {
  const { t } = useTranslation();
  const open = useOpen();
  const goBack = useGoBack();
  const cheer = useCheer();
  const readOut = useReadToYoungChild();
  const { isNarrow } = useScreenSize();
  const [endSession] = useEndSessionMutation();
  const hasSolvedAny = summary.alone + summary.withHelp > 0;
  const heading = t(lessonId ? getSummaryTitleKey(summary) : 'lesson.summary.practiceTitle');

  useOnceFor(id, () => {
    void cheer('finished');
    readOut([heading, ...summary.highlights, t('common.nextGuide')].join('\n'));
    if (!lessonId) void endSession(id);
  });

  return (
    <>
      <Screen
        header={<ProgressHeader segments={[1]} />}
        footer={
          lessonId ? (
            <Button
              icon="arrow-forward"
              label={t('lesson.summary.startQuiz')}
              onPress={() => open({ name: 'Quiz', params: { lessonId } }, 'instead')}
            />
          ) : (
            <Button label={t('common.done')} onPress={goBack} />
          )
        }
      >
        <HeroCard className="flex-row items-end !py-0 !pr-1">
          <View className="flex-1 gap-1 self-center py-4">
            <Text variant="tag" color="onFill">
              {title}
            </Text>
            <Text variant="heading" color="onFill" role="heading">
              {heading}
            </Text>
          </View>
          <View className="pt-3">
            <Teacher size={isNarrow ? 'medium' : 'large'} expression="pleased" />
          </View>
        </HeroCard>
        {hasSolvedAny && (
          <View className="flex-row flex-wrap gap-3">
            <StatTile value={summary.alone} label={t('lesson.summary.alone')} />
            <StatTile value={summary.withHelp} label={t('lesson.summary.withHelp')} />
          </View>
        )}
        {!lessonId && summary.points.length > 0 && (
          <Section title={t('lesson.summary.points')}>
            {summary.points.map((point) => (
              <BeforeAndAfter key={point.id} {...point} />
            ))}
          </Section>
        )}
        {summary.highlights.length > 0 && (
          <Section title={t('lesson.summary.highlights')}>
            <Card className="gap-3">
              {summary.highlights.map((highlight) => (
                <View key={highlight} className="flex-row gap-2.5">
                  <Icon name="check-circle" color="success" />
                  <MathsText className="flex-1">{highlight}</MathsText>
                </View>
              ))}
            </Card>
          </Section>
        )}
        <Section title={t('lesson.summary.bigIdea')}>
          {summary.bigIdeas.map((idea) => (
            <Paper key={idea} className="flex-row gap-2.5 p-3.5">
              <Icon name="lightbulb" color="warning" />
              <MathsText className="flex-1">{idea}</MathsText>
            </Paper>
          ))}
        </Section>
      </Screen>
      {hasSolvedAny && <Confetti />}
    </>
  );
}
