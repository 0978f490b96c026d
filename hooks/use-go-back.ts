import { useNavigation } from '@react-navigation/native';

/** After a reload on the web there may be nothing behind this screen, so back leads Home. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.reset({ routes: [{ name: 'Home' }] }));
}
