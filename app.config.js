const path = require('node:path');
const { colors } = require('./constants/tokens.json');
const { version } = require('./package.json');

const permissionTexts = {
  zh: {
    NSCameraUsageDescription: '想想学需要使用相机来拍摄试卷。',
    NSPhotoLibraryUsageDescription: '想想学需要打开相册来选择试卷照片。',
    NSMicrophoneUsageDescription: '想想学需要使用麦克风来听孩子讲思路、读英语。',
  },
  en: {
    NSCameraUsageDescription: 'Thinkling uses the camera to photograph test papers.',
    NSPhotoLibraryUsageDescription: 'Thinkling opens your photos so that you can choose a test paper.',
    NSMicrophoneUsageDescription: 'Thinkling uses the microphone to hear your child explain and speak English.',
  },
};

const storeLocale = (name, texts) => ({ ios: { CFBundleDisplayName: name, ...texts }, android: { app_name: name } });

module.exports = ({ projectRoot }) => {
  const asset = (file) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', file))}`;
  return {
    name: 'Thinkling',
    slug: 'thinkling',
    scheme: 'thinkling',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    locales: { 'zh-Hans': storeLocale('想想学', permissionTexts.zh), en: storeLocale('Thinkling', permissionTexts.en) },
    ios: { bundleIdentifier: 'app.thinkling', supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: 'app.thinkling',
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: colors.light.primary },
    },
    web: { output: 'single', favicon: path.join(__dirname, 'assets/favicon.png'), themeColor: colors.light.primary },
    plugins: [
      'expo-font',
      'expo-localization',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-audio',
        { microphonePermission: permissionTexts.zh.NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.zh.NSCameraUsageDescription,
          photosPermission: permissionTexts.zh.NSPhotoLibraryUsageDescription,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: asset('splash.png'),
          imageWidth: 160,
          backgroundColor: colors.light.background,
          dark: { backgroundColor: colors.dark.background },
        },
      ],
    ],
    // Left empty, the web app talks to the server that served it.
    extra: { apiAddress: process.env.APP_API_ADDRESS ?? '' },
  };
};
