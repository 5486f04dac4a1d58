import type { ExpoConfig } from 'expo/config';

import brand from './assets/brand.json';

const appId = 'kr.seoryuttukttak.app';

// A development build loads its JavaScript from Metro. A release build needs no permission at all.
const unusedPermissions = [
  ...(process.env.DEVELOPMENT_BUILD === '1' ? [] : ['INTERNET']),
  'CAMERA',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

/** Apple's codes for why the app and its libraries call each of these. */
const apiReasons = {
  // Files inside the app's container, and in a folder that the user chose.
  FileTimestamp: ['C617.1', '3B52.1'],
  // To tell whether there is room to write.
  DiskSpace: ['E174.1'],
  // React Native's timers.
  SystemBootTime: ['35F9.1'],
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: '서류뚝딱',
  slug: 'korean-business-document-maker',
  version: '2.0.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: brand.page,
  primaryColor: brand.green,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: '3',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // The system's sheets speak the language that the app declares.
    infoPlist: { CFBundleDevelopmentRegion: 'ko', CFBundleLocalizations: ['ko'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appId,
    versionCode: 3,
    allowBackup: false,
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand.page,
    },
  },
  web: { output: 'single', lang: 'ko', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: brand.page }],
    [
      'expo-image-picker',
      {
        // Never shown, since the system picker asks for nothing, but store review expects it.
        photosPermission: '서류에 넣을 도장이나 사진을 선택할 때 사용합니다.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    './plugins/withoutDeviceTransfer.ts',
  ],
  experiments: { reactCompiler: true },
};

export default config;
