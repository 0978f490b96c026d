import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tinted';
import { SUBJECT_TONES } from '@/constants/theme';
import { dotted } from '@/lib/dotted';
import { lessonPagesText } from '@/lib/page-range';
import { useReport } from './use-report';

export function NextSteps() {
  const { t } = useTranslation();
  const { report, openLesson, printWorksheet } = useReport();
  return (
    <Section title={t('report.next')}>
      <Card className="gap-3">
        {report.lessons.map((lesson) => {
          const isPractice = !lesson.isOpen;
          return (
            <ListRow
              key={lesson.id}
              leading={<IconTile icon={isPractice ? 'track-changes' : 'school'} tone={SUBJECT_TONES[lesson.subject]} />}
              title={lesson.title}
              detail={dotted(
                t(isPractice ? 'report.asPractice' : 'report.lessonForYou'),
                lesson.bookTitle,
                lessonPagesText(lesson, lesson.unit),
              )}
              onPress={() => openLesson(lesson)}
            />
          );
        })}
        {report.canPractise && (
          <ListRow
            leading={<IconTile icon="print" tone="success" />}
            title={t('report.worksheet')}
            detail={t('report.worksheetDetail')}
            onPress={printWorksheet}
          />
        )}
      </Card>
    </Section>
  );
}
