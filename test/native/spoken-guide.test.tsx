import { setTimeout as sleep } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAudioRecorder as getMockRecorder } from 'expo-audio';
import { speak } from 'expo-speech';
import { AppState } from 'react-native';
import { find, press, see, setUpPhone, tap, type } from './support/app';

const AFTER_AUTOPLAY_MS = 1000;
const RECORDING_MS = 800;
/** Any audio file serves: the stand-in transcriber ignores its content. */
const RECORDING_PATH = 'assets/sounds/finished.wav';
const phone = setUpPhone();

const waitForSpeech = (expected) =>
  waitFor(() => expect(jest.mocked(speak).mock.lastCall?.[0]).toMatch(expected), { timeout: 30_000 });

/** Ends each utterance until one contains `expected`, and returns all the spoken texts. */
async function playUntilSpoken(expected) {
  await waitFor(
    () => {
      jest.mocked(speak).mock.lastCall?.[1].onDone();
      expect(speak).toHaveBeenCalledWith(expect.stringContaining(expected), expect.anything());
    },
    { timeout: 30_000 },
  );
  return jest.mocked(speak).mock.calls.map(([text]) => text);
}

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
  await playUntilSpoken('tap the button with the tick');
});

test('a grade 1 child’s spoken answer is read back and sent without a tap', async () => {
  AppState.currentState = 'active';
  getMockRecorder().uri = RECORDING_PATH;
  const { api } = await phone.openSignedIn({ grade: 1 });
  await api.post('/dev/transcriber', { text: 'three' });
  await press('Start');
  const microphone = await find('button', 'Hold to speak');
  fireEvent(microphone, 'pressIn');
  await sleep(RECORDING_MS);
  fireEvent(microphone, 'pressOut');

  await playUntilSpoken('I heard: three');

  expect(await see('three')).toHaveLength(1);
});

test('a dialogue speaks the model sentence before it asks the child to say it', async () => {
  await phone.openSignedIn({ grade: 1 });
  await press(/English/, 'tab');
  await press(/AI Dialogue/);
  await press('Start talking');
  await press('Type');
  await type('Your reply', '红色的');
  await press('Send');

  const spokenTexts = await playUntilSpoken('Now you say it!');

  const sentence = spokenTexts[spokenTexts.indexOf('Now you say it!') - 1];
  expect(await find('button', `Hear it: ${sentence}`)).toBeVisible();
});
