import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface FrameProps {
  children: ReactNode;
  wide?: boolean;
  /** The tab bar keeps clear of the home bar itself. */
  aboveTabs?: boolean;
}

/** A centred column, clear of the home bar, for screens that lay themselves out. */
export function Frame({ children, wide, aboveTabs }: FrameProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 items-center bg-background" style={{ paddingBottom: aboveTabs ? 0 : bottom }}>
      <View className={clsx('w-full flex-1', wide ? 'max-w-wide' : 'max-w-column')}>{children}</View>
    </View>
  );
}

interface ScreenProps extends FrameProps {
  header?: ReactNode;
  /** The main action, which stays in sight below the scrolling page. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** When it changes, the page starts afresh at its top. */
  pageKey?: string | number;
}

export function Screen({ header, footer, children, scrollRef, pageKey, ...frame }: ScreenProps) {
  return (
    <Frame {...frame}>
      {header}
      <ScrollView
        key={pageKey}
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
      >
        {children}
      </ScrollView>
      {footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
    </Frame>
  );
}
