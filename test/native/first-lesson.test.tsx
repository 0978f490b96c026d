import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { printAsync } from 'expo-print';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import { tokenStore } from '@/lib/token-store';
import { lastCode } from '@/test/support/remote-family';
import { find, press, see, setUpPhone, tap, type } from './support/app';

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
    tap(within(tiles).getByRole('button', { name: letter }));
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

test('a parent sees the week, shares an export, and leaves no copy of it on signing out', async () => {
  const family = await phone.openSignedIn();
  await family.api.put('/account/password', { password: 'plum blossom' });
  await family.completeLesson((await family.lessonsOf())[0].id, 1);
  await press(/Switch child/);
  await press('Parent area');
  const [sum] = await see(/^\d+ \+ \d+ = \?$/);
  const [first, second] = sum.props.children.split(/\D+/).map(Number);
  await type('Answer', `${first + second}`);
  await press('Continue');
  await see('Ask Mia tonight');

  await press('Settings');
  await press('Export our data');
  await type('Your password', 'plum blossom');
  await press('Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 30_000 });
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect(await shared.text()).toContain(family.child.id);

  await press(family.identifier);
  await see('Sign out on this phone?');
  tap(screen.getByLabelText('Sign out'));
  await see('Send code');
  expect(shared.exists).toBe(false);
});
