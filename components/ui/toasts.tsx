import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Text } from './text';

const HEADER_HEIGHT = 64;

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

/** Shows what `showToast` is given, below the header. It must share the navigator's parent, which the offline strip moves. */
export function Toasts() {
  return <Toast type="info" config={config} topOffset={HEADER_HEIGHT} />;
}
