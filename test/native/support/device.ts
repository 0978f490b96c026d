// What a phone would provide. A test changes a permission through `jest.mocked`.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-speech', () => ({ speak: jest.fn((_text, { onDone }) => setTimeout(onDone)), stop: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-audio', () => {
  const doing = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn(async () => undefined)]));
  const recorder = { ...doing('prepareToRecordAsync', 'record', 'stop'), uri: 'file:///recording.m4a' };
  return {
    RecordingPresets: { HIGH_QUALITY: {} },
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
    getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
    setAudioModeAsync: jest.fn(async () => undefined),
    createAudioPlayer: jest.fn(() => doing('addListener', 'play', 'pause', 'remove', 'seekTo', 'setPlaybackRate')),
    useAudioRecorder: () => recorder,
  };
});

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///IMG_0042.heic', mimeType: 'image/heic' }] }),
  getPendingResultAsync: async () => null,
}));

jest.mock('expo-image-manipulator', () => {
  const size = { width: 1500, height: 2000 };
  const saveAsync = async () => ({ ...size, uri: 'dev/papers/photos/carries.jpg' });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => ({ ...size, saveAsync }) }) },
  };
});

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

// The phone's network stack is native, so requests reach the real server through Node's.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  axios.defaults.adapter = 'http';
  axios.defaults.proxy = false;
  // That stack also reads the files that a form names.
  axios.interceptors.request.use((request) => {
    if (!request.data?.getParts) return request;
    const { createReadStream } = jest.requireActual('node:fs');
    const form = axios.toFormData({});
    for (const { fieldName, string, uri } of request.data.getParts())
      form.append(fieldName, string ?? createReadStream(uri));
    return { ...request, data: form };
  });
  return axios;
});
jest.mock('expo/fetch', () => ({
  async fetch(url, { body, ...request }) {
    const { status, data } = await jest.requireMock('axios')({
      url,
      ...request,
      data: body,
      responseType: 'stream',
      validateStatus: null,
    });
    const chunks = data[Symbol.asyncIterator]();
    return {
      ok: status < 300,
      status,
      json: () => jest.requireActual('node:stream/consumers').json(data),
      body: { getReader: () => ({ read: () => chunks.next() }) },
    };
  },
}));
