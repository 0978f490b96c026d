import type { ReactNode } from 'react';
import { DayWatch } from '@/components/day/day-watch';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ChildContext } from '@/hooks/use-child';
import { useAppSelector } from '@/hooks/use-store';
import { useChildrenQuery } from '@/lib/api/children';
import { ChildSetup } from './add-child-screen';
import { ChildPickerScreen } from './child-picker-screen';
import { useShutParentGate } from './use-shut-parent-gate';

const LIST_FRESH_SECONDS = 60;

/** Shows a child's screen once there is a child to show it to, and until then Child Setup or the picker. */
export function ChildScope({ children }: { children: ReactNode }) {
  const family = useChildrenQuery(undefined, { refetchOnMountOrArgChange: LIST_FRESH_SECONDS });
  const childId = useAppSelector((state) => state.session.childId);
  const child = family.currentData?.find(({ id }) => id === childId);
  useShutParentGate();

  if (child)
    return (
      <ChildContext key={child.id} value={child}>
        <DayWatch>{children}</DayWatch>
      </ChildContext>
    );
  if (family.currentData) return family.currentData.length > 0 ? <ChildPickerScreen /> : <ChildSetup isFirst />;
  return (
    <Screen>
      <QueryView query={family}>{() => null}</QueryView>
    </Screen>
  );
}
