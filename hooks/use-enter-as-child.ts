import { useNavigation } from '@react-navigation/native';
import type { Destination } from '@/app/navigation/routes';
import { childChosen } from '@/lib/store/session';
import { useAppDispatch } from './use-store';

/** Hands the phone to a child: opens their Home, with any further screen above it. */
export function useEnterAsChild() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (childId: string, ...above: Destination[]) => {
    dispatch(childChosen(childId));
    navigation.reset({ index: above.length, routes: [{ name: 'Home' }, ...above] });
  };
}
