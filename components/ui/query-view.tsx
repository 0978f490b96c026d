import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosedForToday } from '@/components/day/day-notice';
import { errorCode, errorText, isOffline } from '@/lib/api/errors';
import { Notice } from './notice';
import { Skeleton, type SkeletonShape } from './skeleton';
import { SpokenGuide } from './spoken-guide';

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const action = { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry } as const;
  const code = errorCode(error);
  if (code === 'dailyLimit' || code === 'bedtime') return <ClosedForToday reason={code} />;
  const notice = isOffline(error)
    ? ({ icon: 'wifi-off', title: t('common.needsInternet'), text: t('common.needsInternetDetail') } as const)
    : ({ icon: 'priority-high', title: t('common.didNotLoad'), text: errorText(error) } as const);
  return (
    <Notice {...notice} action={action}>
      <SpokenGuide text={`${notice.title}\n${t('common.failureGuide')}`} />
    </Notice>
  );
}

interface Query {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Shown extends Query> {
  query: Shown;
  skeleton?: SkeletonShape[];
  children: (data: NonNullable<Shown['currentData']>) => ReactNode;
}

/** Shows a query's data, even when a later fetch fails; until there is any, a skeleton or the failure. */
export function QueryView<Shown extends Query>({ query, skeleton, children }: QueryViewProps<Shown>) {
  if (query.currentData) return children(query.currentData);
  if (query.error && !query.isFetching) return <FailureNotice error={query.error} onRetry={query.refetch} />;
  return <Skeleton shapes={skeleton} />;
}
