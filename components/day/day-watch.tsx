import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InterludeContext } from '@/hooks/use-day';
import { Interlude } from './interlude';
import { useInterlude } from './use-interlude';

/** Covers a child's screen, which keeps its place beneath, when it is time for a rest or the day's end. */
export function DayWatch({ children }: { children: ReactNode }) {
  const interlude = useInterlude();
  const isCovered = interlude !== null;
  return (
    <InterludeContext value={isCovered}>
      <View aria-hidden={isCovered} className={isCovered ? 'flex-1 web:invisible' : 'flex-1'}>
        {children}
      </View>
      {interlude && <Interlude {...interlude} />}
    </InterludeContext>
  );
}
