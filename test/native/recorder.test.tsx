import { act, renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useRecorder } from '@/hooks/use-recorder';

/** iOS plays quietly for as long as this is so. */
const allowsRecording = () => jest.mocked(setAudioModeAsync).mock.lastCall[0].allowsRecording;

function setUp() {
  const events = { onRecorded: jest.fn(), onProblem: jest.fn() };
  const { result, unmount } = renderHook(() => ({ ...useRecorder(events), microphone: useAudioRecorder() }));
  return {
    ...events,
    unmount,
    microphone: result.current.microphone,
    press: () => act(async () => result.current.press()),
    release: () => act(() => result.current.release()),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('each of five recordings frees the microphone, so that its playback is at full volume', async () => {
  const { press, release, microphone, onRecorded } = setUp();
  for (const count of [1, 2, 3, 4, 5]) {
    await press();
    expect(allowsRecording()).toBe(true);
    jest.advanceTimersByTime(1000);
    await release();
    expect(allowsRecording()).toBe(false);
    expect(microphone.stop).toHaveBeenCalledTimes(count);
    expect(onRecorded).toHaveBeenCalledTimes(count);
  }
});

test('a recording that cannot start leaves the volume as it was', async () => {
  const { press, microphone, onProblem } = setUp();
  microphone.prepareToRecordAsync.mockRejectedValueOnce(new Error('A call has the microphone'));
  await press();
  expect(onProblem).toHaveBeenCalledWith('failed');
  expect(allowsRecording()).toBe(false);
});

test('leaving the screen in mid-recording restores the volume', async () => {
  const { press, unmount } = setUp();
  await press();
  unmount();
  expect(allowsRecording()).toBe(false);
});
