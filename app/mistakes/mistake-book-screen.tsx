import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/routes';
import { subjectIn } from '@/components/subject-filter';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import { Callout } from '@/components/ui/tinted';
import type { MistakeEntry } from '@/shared/contracts/mistakes';
import { EntryCard } from './entry-card';
import { Filters } from './filters';
import { Pager } from './pager';
import { PrintButton } from './print-button';
import { Review } from './review';
import { useMistakeBook } from './use-mistake-book';

export function MistakeBookScreen({ route, navigation }: ScreenProps<'MistakeBook'>) {
  const { t } = useTranslation();
  const subject = subjectIn(route.params.subject);
  const { book, filter, narrow, unsent, due, hasQueuedRetry } = useMistakeBook(subject);
  const [reviewed, setReviewed] = useState<MistakeEntry[]>();
  const closeReview = () => setReviewed(undefined);
  usePreventRemove(reviewed !== undefined, closeReview);

  if (reviewed) return <Review subject={subject} entries={reviewed} onClose={closeReview} />;
  return (
    <Screen
      pageKey={filter.page}
      header={
        <Header title={t('mistakes.title')}>
          {book.currentData && (
            <>
              <SpokenGuide text={t(due.length > 0 ? 'mistakes.guide.due' : 'mistakes.guide.noneDue')} />
              <PrintButton selection={filter} page={book.currentData} />
            </>
          )}
        </Header>
      }
      footer={
        due.length > 0 && (
          <Button
            variant={subject}
            icon="replay"
            label={t('mistakes.retryDue', { count: due.length })}
            onPress={() => setReviewed(due)}
          />
        )
      }
    >
      <Filters
        filter={filter}
        points={book.currentData?.points ?? []}
        onChange={narrow}
        onSubject={(chosen) => {
          narrow({ knowledgePointId: undefined });
          navigation.setParams({ subject: chosen });
        }}
      />
      {unsent > 0 && <Callout tone="warning" icon="cloud-off" text={t('mistakes.onTheWay', { count: unsent })} />}
      <QueryView query={book} skeleton={['card', 'card', 'card']}>
        {({ entries, pageCount }) => (
          <>
            {entries.length === 0 && (
              <Notice
                icon="menu-book"
                expression="pleased"
                title={t(`mistakes.empty.${filter.shelf}.title`)}
                text={t(`mistakes.empty.${filter.shelf}.text`)}
              />
            )}
            {entries.map((entry) => (
              <EntryCard
                key={entry.id}
                entry={entry}
                hasQueuedRetry={hasQueuedRetry(entry.id)}
                onRetry={() => setReviewed([entry])}
              />
            ))}
            <Pager page={filter.page} pageCount={pageCount} onChange={(page) => narrow({ page })} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
