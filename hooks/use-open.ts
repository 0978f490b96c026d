import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import type { Destination } from '@/app/navigation/routes';

/** Opens a screen that was worked out elsewhere, above this one or in its place. */
export function useOpen() {
  const navigation = useNavigation();
  return ({ name, params }: Destination, how: 'above' | 'instead' = 'above') =>
    navigation.dispatch(how === 'above' ? CommonActions.navigate(name, params) : StackActions.replace(name, params));
}
