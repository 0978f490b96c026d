import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { loadLaterScreens } from '@/app/navigation/later';
import { Navigator } from '@/app/navigation/navigator';
import { GestureRoot } from '@/components/touch/gesture-root';
import { ThemeScope } from '@/components/ui/theme-scope';
import { Toasts } from '@/components/ui/toasts';
import { PALETTES } from '@/constants/theme';
import { loadChimes } from '@/hooks/use-cheer';
import { SchemeContext } from '@/hooks/use-colors';
import { useAppSelector } from '@/hooks/use-store';
import { appServices } from '@/lib/app-services';
import { OfflineStrip } from './offline-strip';
import { useConnectionWatch } from './use-connection-watch';
import { useQuizKeeper } from './use-quiz-keeper';
import { useRetrySync, useStepKeeper } from './use-resend';

function useChosenScheme() {
  const theme = useAppSelector((state) => state.preferences.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? deviceScheme : theme;
}

/** Time for the first screen to have the network and the processor to itself. */
const SETTLING_MS = 1500;

function fetchForOffline() {
  void loadLaterScreens();
  loadChimes();
}

/** A component of its own, so that this work never redraws the screens. */
function BackgroundWork() {
  useConnectionWatch();
  useQuizKeeper();
  useEffect(() => {
    const timer = setTimeout(fetchForOffline, SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
  useStepKeeper();
  useRetrySync();
  return null;
}

/** Mounts `children` in a low-priority render, after the first screen is visible. */
function DeferredMount({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}

export function Shell() {
  const { Overlay } = appServices();
  const scheme = useChosenScheme();
  const backgroundColor = PALETTES[scheme].background;
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SchemeContext value={scheme}>
          <ThemeScope>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
              <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
                <OfflineStrip />
                <View className="flex-1">
                  <Navigator />
                  <DeferredMount>
                    <Toasts />
                  </DeferredMount>
                </View>
              </SafeAreaView>
            </KeyboardAvoidingView>
            {Overlay && <Overlay />}
            <DeferredMount>
              <BackgroundWork />
            </DeferredMount>
          </ThemeScope>
        </SchemeContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
