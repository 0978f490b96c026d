import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Text } from './text';

const config: ToastConfig = {
  info: ({ text1, isVisible }) =>
    isVisible && (
      <View role="alert" className="mx-4 max-w-column rounded-control bg-foreground px-4 py-3">
        <Text variant="label" color="background">
          {text1}
        </Text>
      </View>
    ),
};

/** Shows what `showToast` is given, below the header so that the way back stays free. */
export function Toasts() {
  return <Toast type="info" config={config} topOffset={useSafeAreaInsets().top + 56} />;
}
