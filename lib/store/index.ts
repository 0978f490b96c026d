import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import i18next from 'i18next';
import { createTransform, persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import { api } from '@/lib/api/base';
import { connection } from '@/lib/api/connection';
import { forgetExports } from '@/lib/exports';
import { showToast } from '@/lib/toast';
import { tokenStore } from '@/lib/token-store';
import { repliesWorthSaving } from './cache';
import { cacheReducer } from './cache-reducer';
import { drafts } from './drafts';
import { network } from './network';
import { preferences, preferencesChanged } from './preferences';
import { quizzes } from './quizzes';
import { rest } from './rest';
import { retries } from './retries';
import { childRemoved, session, signedOut } from './session';
import { unitSteps } from './unit-steps';

/** Raise it when the shape of a reply or of a saved part changes, and give such a part a `migrate`. */
const FORMAT_VERSION = 1;

/** Each part has its own key, so that a full cache can never cost a child their quiz answers. */
function saved<State>(key: string, reducer: Reducer<State>, options: Partial<PersistConfig<State>> = {}) {
  const writeFailHandler = () => showToast(i18next.t('common.storageFull'));
  // With no time-out, a slow read is never taken for an empty one and written over.
  const config = {
    key,
    keyPrefix: 'thinkling.',
    version: FORMAT_VERSION,
    storage: AsyncStorage,
    timeout: 0,
    writeFailHandler,
  };
  return persistReducer({ ...config, ...options }, reducer);
}

type Queries = ReturnType<typeof api.reducer>['queries'];

const reducer = combineReducers({
  session: saved('session', session.reducer, { blacklist: ['parentGateOpen'] }),
  preferences: saved('preferences', preferences.reducer),
  quizzes: saved('quizzes', quizzes.reducer),
  unitSteps: saved('unitSteps', unitSteps.reducer),
  retries: saved('retries', retries.reducer),
  drafts: saved('drafts', drafts.reducer),
  api: saved('cache', cacheReducer, {
    whitelist: ['queries'],
    throttle: 100,
    // Replies can be fetched again, so those of another version are dropped.
    migrate: async (stored) => (stored?._persist.version === FORMAT_VERSION ? stored : undefined),
    transforms: [createTransform((queries: Queries) => repliesWorthSaving(queries), null, { whitelist: ['queries'] })],
  }),
  network: network.reducer,
  rest: rest.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

const listeners = createListenerMiddleware<RootState>();

listeners.startListening({
  actionCreator: signedOut,
  async effect(_action, { dispatch }) {
    connection.token = null;
    dispatch(api.util.resetApiState());
    await tokenStore.clear();
  },
});

listeners.startListening({ matcher: isAnyOf(signedOut, childRemoved), effect: forgetExports });

listeners.startListening({
  actionCreator: preferencesChanged,
  async effect({ payload: { language } }) {
    if (language) await i18next.changeLanguage(language);
  },
});

/** The store, once everything saved on the phone is back in it. */
export async function openStore() {
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  const restored = new Promise<void>((resolve) => persistStore(store, null, resolve));
  // Android's keystore can lose its key, as after a restore to a new phone; the parent then signs in again.
  connection.token = await tokenStore.read().catch(() => null);
  await restored;
  // The iOS keychain outlives the app, so either half of a sign-in can be left without the other.
  if (Boolean(connection.token) !== Boolean(store.getState().session.accountId)) store.dispatch(signedOut());
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
