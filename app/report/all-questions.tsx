import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Tappable } from '@/components/ui/tappable';
import { IconTile } from '@/components/ui/tinted';
import { MarkBadge } from './mark-badge';
import { useReport } from './use-report';
import { WrittenAnswer } from './written-answer';

/** The photo's marks again, as rows that are large enough for any thumb and need no photo. */
export function AllQuestions() {
  const { t } = useTranslation();
  const { report, show } = useReport();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card className="gap-2">
      <ListRow
        leading={<IconTile icon="checklist" tone="neutral" />}
        title={t('report.allQuestions', { count: report.questions.length })}
        trailing={<Icon name={isOpen ? 'expand-less' : 'expand-more'} color="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen &&
        report.questions.map((question) => (
          <Tappable
            key={question.id}
            onPress={() => show(question)}
            className="flex-row items-center gap-3 border-t border-border pt-2"
          >
            <View role="img" aria-label={t(`report.marks.${question.mark}`)}>
              <MarkBadge mark={question.mark} />
            </View>
            <WrittenAnswer question={question} />
          </Tappable>
        ))}
    </Card>
  );
}
