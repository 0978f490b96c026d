import { setTimeout as sleep } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { AppState } from 'react-native';
import { find, press, see, setUpPhone, tap } from './support/app';

const AFTER_AUTOPLAY_MS = 1000;
const phone = setUpPhone();

const waitForSpeech = (expected) =>
  waitFor(() => expect(jest.mocked(speak).mock.lastCall?.[0]).toMatch(expected), { timeout: 30_000 });

beforeEach(() => jest.mocked(speak).mockClear());

test('a grade 1 child hears directions on Home and on the map, once each', async () => {
  await phone.openSignedIn({ grade: 1 });
  await find('button', 'Read aloud');
  await waitForSpeech('Tap the white button with the triangle');
  await press(/My textbook/);
  await waitForSpeech('Tap the circle with the triangle');
  await press('Back');
  await sleep(AFTER_AUTOPLAY_MS);
  expect(speak).toHaveBeenCalledTimes(2);
});

test('with the voice off, directions play only on request', async () => {
  await AsyncStorage.setItem('thinkling.preferences', JSON.stringify({ voice: 'false' }));
  await phone.openSignedIn({ grade: 2 });
  await find('button', 'Read aloud');
  await sleep(AFTER_AUTOPLAY_MS);
  expect(speak).not.toHaveBeenCalled();
  await press('Read aloud');
  await waitForSpeech('The yellow book is your Mistake Book');
});

test('a grade 3 child has no spoken directions', async () => {
  await phone.openSignedIn({ grade: 3 });
  await see('Start your first lesson');
  expect(screen.queryByRole('button', { name: 'Read aloud' })).toBeNull();
});

test('a grade 1 child who enters an answer and pauses is told to tap the tick', async () => {
  AppState.currentState = 'active';
  await phone.openSignedIn({ grade: 1 });
  await press('Start');
  await find('button', 'Check');
  tap(screen.queryAllByRole('radio')[0] ?? screen.getByRole('button', { name: '1' }));
  await waitFor(
    () => {
      jest.mocked(speak).mock.lastCall?.[1].onDone();
      expect(speak).toHaveBeenCalledWith(expect.stringContaining('tap the button with the tick'), expect.anything());
    },
    { timeout: 30_000 },
  );
});
