import '@/global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { ICON_FONT } from '@/components/ui/icon';
import { childrenApi } from '@/lib/api/children';
import { coursesApi } from '@/lib/api/courses';
import { provideAppServices, type AppServices } from '@/lib/app-services';
import { setAudioMode } from '@/lib/audio/mode';
import { startTranslations } from '@/lib/i18n';
import { followMotionSetting } from '@/lib/motion';
import { openStore, type AppStore } from '@/lib/store';
import { Shell } from './shell';

/** Asked for together while the fonts load, so that Home is drawn once and whole. */
function fetchHome({ dispatch, getState }: AppStore) {
  const { accountId, childId } = getState().session;
  if (accountId) dispatch(childrenApi.util.prefetch('children', undefined, {}));
  if (accountId && childId) dispatch(coursesApi.util.prefetch('home', childId, {}));
}

async function prepare(): Promise<AppStore> {
  // The app can do without any of these.
  const niceties = Promise.allSettled([
    loadFonts({ Inter_400Regular, Inter_700Bold, ...ICON_FONT }),
    setAudioMode('playing'),
    followMotionSetting(),
  ]);
  const store = await openStore();
  await startTranslations(store.getState().preferences.language);
  fetchHome(store);
  await niceties;
  return store;
}

export function startApp(services: AppServices) {
  provideAppServices(services);
  void SplashScreen.preventAutoHideAsync();
  const preparing = prepare();

  function App() {
    const [store, setStore] = useState<AppStore>();
    useEffect(() => void preparing.then(setStore).finally(SplashScreen.hide), []);
    if (!store) return null;
    return (
      <Provider store={store}>
        <Shell />
      </Provider>
    );
  }
  registerRootComponent(App);
  return App;
}
