import { lessonDestination } from '@/app/navigation/lesson-destination';
import type { Destination } from '@/app/navigation/routes';
import { useAttempt } from '@/hooks/use-attempt';
import { useEnterAsChild } from '@/hooks/use-enter-as-child';
import { useOpenPracticeMutation } from '@/lib/api/tutor';
import type { ChildProfile } from '@/shared/contracts/children';
import type { EvidencedPoint } from '@/shared/contracts/dashboard';

/** Leaves the parent area for the child's practice of some points of one subject. */
export function useHandOverPractice({ id: childId, englishEditionId }: ChildProfile) {
  const { attempt, isBusy, error } = useAttempt();
  const [openPractice] = useOpenPracticeMutation();
  const enterAsChild = useEnterAsChild();

  async function placeFor(chosen: EvidencedPoint[]): Promise<Destination> {
    const english = chosen.find(({ subject }) => subject === 'english');
    if (english?.lessonId) return lessonDestination('english', english.lessonId);
    if (english) return { name: 'CourseMap', params: { courseId: englishEditionId } };
    const points = chosen.map(({ id, misconception }) => ({
      knowledgePointId: id,
      misconceptionId: misconception?.id,
    }));
    const session = await openPractice({ childId, points }).unwrap();
    return { name: 'Practice', params: { sessionId: session.id } };
  }

  const practise = (chosen: EvidencedPoint[]) => attempt(async () => enterAsChild(childId, await placeFor(chosen)));
  return { practise, isBusy, error };
}
