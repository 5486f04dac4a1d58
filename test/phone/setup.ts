import { randomUUID as mockRandomUUID } from 'node:crypto';

import 'react-native-gesture-handler/jestSetup';

import * as mockSqlite from '@test/storage/expoSqliteDouble';
import { View } from 'react-native';

import { disk, folderPicker, pdfRenderer, photoLibrary, photoPicker, printDialog, shareSheet } from '.';
import { nativeFileSystem as mockFileSystem } from './fileSystem';
import { expoImageManipulator as mockManipulator, expoImagePicker as mockPicker } from './photos';
import { expoPrint as mockPrint } from './print';
import { expoSharing as mockSharing } from './sharing';

// These are imported above, not in the factories, so the phone outlives a `jest.resetModules()` restart.
jest.mock('../../node_modules/expo-file-system/build/ExpoFileSystem', () => ({
  __esModule: true,
  default: mockFileSystem,
}));
// Each font asset stands for its file in the app's bundle.
jest.mock('@/templates/generated/fontAssets', () => ({
  fontAssets: new Proxy({}, { get: (_, file: string) => () => `file:///bundle/${file}` }),
}));
jest.mock('expo-sqlite', () => mockSqlite);
jest.mock('expo-print', () => mockPrint);
jest.mock('expo-sharing', () => mockSharing);
jest.mock('expo-image-picker', () => mockPicker);
jest.mock('expo-image-manipulator', () => mockManipulator);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUUID() }));

jest.mock('react-native-webview', () => jest.requireActual('./WebView'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// Its own mock still starts the native module.
jest.mock('react-native-reanimated/src/initializers', () => ({ initializeReanimatedModule() {} }));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A phone's views have this, and the preset's doubles do not. Nothing is laid out here.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ top: 0, bottom: 0, left: 0, right: 0 }) });

beforeEach(() => {
  mockSqlite.resetDatabase();
  for (const part of [disk, folderPicker, pdfRenderer, photoLibrary, photoPicker, printDialog, shareSheet]) {
    part.reset();
  }
});
