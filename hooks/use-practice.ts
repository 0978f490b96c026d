import { useNavigation } from '@react-navigation/native';
import { errorText } from '@/lib/api/errors';
import { useOpenPracticeMutation } from '@/lib/api/tutor';
import { showToast } from '@/lib/toast';
import type { PracticeRequest } from '@/shared/contracts/tutor';

/** Opens the tutor's practice on some maths points, weakest first. */
export function usePractice(childId: string) {
  const navigation = useNavigation();
  const [openPractice, { isLoading }] = useOpenPracticeMutation();

  async function practise(points: PracticeRequest['points']) {
    const { data, error } = await openPractice({ childId, points });
    if (data) navigation.navigate('Practice', { sessionId: data.id });
    else showToast(errorText(error));
  }

  return { practise, isOpening: isLoading };
}
