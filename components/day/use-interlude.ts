import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppActive } from '@/hooks/use-app-active';
import { useChild } from '@/hooks/use-child';
import { useDay } from '@/hooks/use-day';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { childRested, childSeen, minutesAtScreen } from '@/lib/store/rest';

const LOOK_EVERY_MS = 20_000;

function useMinutesAtScreen(isWatched: boolean): number {
  const dispatch = useAppDispatch();
  const childId = useChild().id;
  useEffect(() => {
    if (!isWatched) return;
    const look = () => dispatch(childSeen({ childId, at: Date.now() }));
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [dispatch, childId, isWatched]);
  return useAppSelector(({ rest }) => (rest.childId === childId ? minutesAtScreen(rest) : 0));
}

/** What should interrupt this screen now, if anything. Nothing interrupts a quiz, and Home shows the day's end itself. */
export function useInterlude() {
  const dispatch = useAppDispatch();
  const screen = useRoute().name;
  const isFocused = useIsFocused();
  const isWatched = useAppActive() && isFocused;
  const { over, restAfter, knownAt } = useDay({ keepFresh: isWatched });
  const minutes = useMinutesAtScreen(isWatched);

  // Only work that was begun while the day was open has anything to finish.
  const [openedAt] = useState(Date.now);
  const [beganInTime, setBeganInTime] = useState(false);
  if (!beganInTime && !over && knownAt >= openedAt) setBeganInTime(true);

  if (!isFocused || screen === 'Quiz') return null;
  if (over && screen === 'Home') return null;
  if (over && beganInTime) return { reason: over, carryOn: () => setBeganInTime(false) };
  return restAfter && minutes >= restAfter
    ? ({ reason: 'rest', carryOn: () => dispatch(childRested()) } as const)
    : null;
}
