import { fireEvent, screen, within } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { printAsync } from 'expo-print';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import { tokenStore } from '@/lib/token-store';
import { lastCode } from '@/test/support/remote-family';
import { find, press, see, setUpPhone, type } from './support/app';

const phone = setUpPhone();

test('a new parent signs in, sets up a child and reaches Home, the map and the picker', async () => {
  phone.open();
  await type('Phone number or e-mail', '138 0013 8000');
  await press('Send code');
  await see('Enter your code');
  await type('Code', await lastCode(phone.serverUrl()));

  await type('Nickname', 'Mia');
  await press(/Grade 3/, 'radio');
  await press(/guardian/, 'checkbox');
  await press('Save and start');

  await see('Start your first lesson');
  expect(await tokenStore.read()).toEqual(expect.any(String));
  await press(/My textbook/);
  expect(await find('button', /Available/)).toBeVisible();
  await press('Back');
  await press(/Switch child/);
  expect(await find('button', 'Parent area')).toBeVisible();
});

test('the tutor speaks in the device’s voice, answers a turn, and takes typing when the microphone is denied', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
  await phone.openSignedIn();
  await press('Start');

  fireEvent(await find('button', 'Hold to speak'), 'pressIn');
  await see(/microphone is switched off/);
  expect(screen.queryByRole('button', { name: 'Hold to speak' })).toBeNull();
  expect(speak).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.objectContaining({ language: Platform.OS === 'android' ? 'en' : 'en-US' }),
  );

  jest.mocked(speak).mockClear();
  await press('Ask');
  await type('Your message', 'why?');
  await press('Send');
  await press('Hint');
  expect(speak).toHaveBeenCalledTimes(1);
});

test('a child turns an English card and spells a word with tiles', async () => {
  await phone.openSignedIn();
  await press(/English/, 'tab');
  await press('Start');
  await press('Start: Flashcards');
  await press('Turn it over');
  await press('Got it');
  await press('Close');

  await press(/^Spelling/);
  for (const letter of 'ear') {
    const tiles = await screen.findByLabelText('Tiles');
    fireEvent.press(within(tiles).getByRole('button', { name: letter }));
  }
  await press('Check');
  await see('That’s right!');
  await press('Close');
  expect(await find('button', 'Flashcards, 1 of 15 done')).toBeVisible();
});

test('acceptance 7: a denied camera is explained with a link to the settings, and a HEIC from the gallery gets its report', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });
  const { api } = await phone.openSignedIn();
  await press('Paper Check');
  await press('Camera');
  await see(/needs the camera to photograph your paper/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  await api.post('/dev/paper-reader', { pages: [['24×3=|62', '18×4=|42']] });
  await press('Gallery');
  await press('Check my paper');
  await see(/^A habit: /);
  await press('Print the report');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('Right answer: 72') }),
  );
});
