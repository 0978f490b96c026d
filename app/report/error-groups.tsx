import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { MathsText } from '@/components/ui/maths-text';
import { Section } from '@/components/ui/section';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { IconTile, Pill } from '@/components/ui/tinted';
import type { ErrorCause, ErrorGroup, ReportQuestion } from '@/shared/contracts/papers';
import { ShowMore } from './show-more';
import { useReport } from './use-report';
import { causeText, questionsOf } from './wording';
import { Working, WrittenAnswer } from './written-answer';

const SHOWN_AT_FIRST = 2;

const ICONS: Record<ErrorGroup['type'], IconName> = {
  calculation: 'calculate',
  concept: 'lightbulb',
  method: 'alt-route',
  misread: 'search',
  notation: 'straighten',
  spelling: 'spellcheck',
  vocabulary: 'translate',
  grammar: 'rule',
  unanswered: 'edit-off',
  unknown: 'search',
};

function MissedQuestion({ question }: { question: ReportQuestion }) {
  const { t } = useTranslation();
  const { show, teach } = useReport();
  return (
    <View className="rounded-control bg-raised px-3 py-1.5">
      <Tappable onPress={() => show(question)} className="justify-center gap-1 py-1.5">
        <WrittenAnswer question={question} />
        {question.firstWrongLine !== null && <Working question={question} />}
        {question.parting && (
          <MathsText variant="caption" color="muted">
            {question.parting}
          </MathsText>
        )}
        {question.mark === 'wrong' && !question.rightAnswer && (
          <Text variant="caption" color="muted">
            {t('report.notInMistakeBook')}
          </Text>
        )}
      </Tappable>
      {question.canTeach && (
        <View className="flex-row">
          <Chip icon="school" label={t('report.teach')} onPress={() => teach(question)} />
        </View>
      )}
    </View>
  );
}

function Cause({ group, cause }: { group: ErrorGroup; cause: ErrorCause }) {
  const { report } = useReport();
  const questions = questionsOf(report, cause);
  const text = causeText(report, group, cause);
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  return (
    <View className="gap-2">
      {text && (
        <Text
          variant={cause.name ? 'label' : 'body'}
          color={cause.isHabit ? 'errorInk' : cause.name ? 'warningInk' : 'muted'}
        >
          {text}
        </Text>
      )}
      {questions.slice(0, count).map((question) => (
        <MissedQuestion key={question.id} question={question} />
      ))}
      <ShowMore count={questions.length - count} onPress={() => setCount(Infinity)} />
    </View>
  );
}

export function ErrorGroups({ groups }: { groups: ErrorGroup[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('report.wentWrong')}>
      {groups.map((group) => {
        const tone =
          group.type === 'unanswered' ? 'neutral' : group.causes.some(({ isHabit }) => isHabit) ? 'error' : 'warning';
        return (
          <Card key={group.type} className="gap-3">
            <ListRow
              leading={<IconTile icon={ICONS[group.type]} tone={tone} />}
              title={t(`report.errorTypes.${group.type}`)}
              trailing={<Pill tone={tone} label={String(group.questionTexts.length)} />}
            />
            {group.causes.map((cause) => (
              <Cause key={cause.misconceptionId} group={group} cause={cause} />
            ))}
          </Card>
        );
      })}
    </Section>
  );
}
