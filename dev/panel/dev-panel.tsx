import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '@/components/ui/sheet';
import { useAppSelector } from '@/hooks/use-store';
import { SignInHelp } from './sign-in-help';
import { Switches } from './switches';

/** A slim handle in the page's gutter. Before sign-in, the demo family and the last code show without it. */
export function DevPanel() {
  const { bottom } = useSafeAreaInsets();
  const isSignedIn = useAppSelector((state) => state.session.accountId !== null);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  if (!isSignedIn) {
    return (
      <View
        testID="dev-panel"
        className="items-center border-t border-border bg-surface"
        style={{ paddingBottom: bottom }}
      >
        <SignInHelp onSignedIn={close} />
      </View>
    );
  }
  return (
    <>
      <Pressable
        testID="dev-panel"
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        className="absolute left-0 top-1/3 h-16 w-4 justify-center"
      >
        <View className="h-12 w-1.5 rounded-r-full bg-warning" />
      </Pressable>
      {isOpen && (
        <Sheet title="Dev panel" onClose={close}>
          <SignInHelp onSignedIn={close} />
          <Switches onDone={close} />
        </Sheet>
      )}
    </>
  );
}
