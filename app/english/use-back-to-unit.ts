import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { ScreenProps } from '@/app/navigation/routes';

/** After a reload the unit is not behind its section, and takes its place instead. */
export function useBackToUnit() {
  const navigation = useNavigation();
  const { lessonId } = useRoute<ScreenProps<'EnglishSection'>['route']>().params;
  return () => navigation.dispatch(StackActions.popTo('EnglishUnit', { lessonId }));
}
