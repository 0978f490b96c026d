import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { startApp } from '@/app/shell/start-app';
import { activationCodeBilling } from '@/lib/billing';
import { tokenStore } from '@/lib/token-store';
import { forkServer } from '@/test/support/fork-server';
import { remoteFamily, type FamilyOptions } from '@/test/support/remote-family';

const PATIENCE = { timeout: 30_000 };

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENCE);
export const find = (role: string, name: string | RegExp) => screen.findByRole(role, { name }, PATIENCE);
let tapCount = 0;
/** Taps come a second apart, so that no two make a double tap. */
export const tap = (element) =>
  fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0, timestamp: 1000 * tapCount++ } });
export const press = async (name: string | RegExp, role = 'button') =>
  tap(await screen.findByRole(role, { name, disabled: false }, PATIENCE));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

/** Starts a real server for this file's tests, and gives ways to open the whole app on it. */
export function setUpPhone() {
  let server: Awaited<ReturnType<typeof forkServer>>;
  beforeAll(async () => void (server = await forkServer()));
  afterAll(() => server.close());
  beforeEach(() => Promise.all([AsyncStorage.clear(), tokenStore.clear()]));

  function open() {
    // A real server answers when it likes, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const App = startApp({ apiAddress: server.url, billing: activationCodeBilling });
    render(<App />);
  }

  return {
    serverUrl: () => server.url,
    open,
    /** Opens on a new family's Home. */
    async openSignedIn(options: FamilyOptions = {}) {
      const family = await remoteFamily(server.url, { language: 'en', ...options });
      const { token, accountId, childId } = family.signIn;
      await tokenStore.save(token);
      await AsyncStorage.setItem(
        'thinkling.session',
        JSON.stringify({ accountId: `"${accountId}"`, childId: `"${childId}"` }),
      );
      open();
      return family;
    },
  };
}
