import { createElement, useEffect, useState, type ComponentType } from 'react';
import { FailureNotice } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { OFFLINE } from '@/lib/api/errors';

type LaterScreens = typeof import('./later-screens');

let loaded: LaterScreens | undefined;

/** False when the web app could not fetch them. */
export const loadLaterScreens = () =>
  import('./later-screens').then(
    (screens) => Boolean((loaded = screens)),
    () => false,
  );

/** A screen that the app can start without. React.lazy would keep a failed fetch for good. */
export function later<Props extends object>(pick: (screens: LaterScreens) => ComponentType<Props>) {
  return function LaterScreen(props: Props) {
    const [state, setState] = useState<'loading' | 'ready' | 'failed'>(loaded ? 'ready' : 'loading');
    useEffect(() => {
      if (state === 'loading') void loadLaterScreens().then((isReady) => setState(isReady ? 'ready' : 'failed'));
    }, [state]);
    if (loaded) return createElement(pick(loaded), props);
    return (
      <Screen>
        {state === 'failed' ? <FailureNotice error={OFFLINE} onRetry={() => setState('loading')} /> : <Skeleton />}
      </Screen>
    );
  };
}
