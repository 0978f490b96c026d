import { useAppSelector } from '@/hooks/use-store';
import { useChildrenQuery } from '@/lib/api/children';

/** The child whom the parent picked, or else the one who was learning, or else the first. */
export function useShownChild(pickedId: string | undefined) {
  const family = useChildrenQuery();
  const learningId = useAppSelector((state) => state.session.childId);
  const children = family.currentData ?? [];
  const withId = (wanted?: string | null) => children.find(({ id }) => id === wanted);
  return { family, child: withId(pickedId) ?? withId(learningId) ?? children[0] };
}
