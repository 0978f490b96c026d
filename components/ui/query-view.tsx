import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText, isOffline } from '@/lib/api/errors';
import { Notice } from './notice';
import { Skeleton, type SkeletonShape } from './skeleton';

export function FailureNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const action = { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry } as const;
  if (isOffline(error)) {
    return (
      <Notice
        icon="wifi-off"
        title={t('common.needsInternet')}
        text={t('common.needsInternetDetail')}
        action={action}
      />
    );
  }
  return <Notice icon="priority-high" title={t('common.didNotLoad')} text={errorText(error)} action={action} />;
}

interface QueryViewProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: SkeletonShape[];
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even when a later fetch fails; until there is any, a skeleton or the failure. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) return <FailureNotice error={query.error} onRetry={query.refetch} />;
  return <Skeleton shapes={skeleton} />;
}
