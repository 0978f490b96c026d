import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sheet } from '@/components/ui/sheet';
import { useAppSelector } from '@/hooks/use-store';
import { SignInHelp } from './sign-in-help';
import { Switches } from './switches';

// Tailwind builds only the classes that the product uses.
const styles = StyleSheet.create({
  reach: { position: 'absolute', left: 0, top: '33%', height: 64, width: 16, justifyContent: 'center' },
  handle: { height: 48, width: 6, borderTopRightRadius: 6, borderBottomRightRadius: 6 },
});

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
        style={styles.reach}
      >
        <View className="bg-warning" style={styles.handle} />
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
