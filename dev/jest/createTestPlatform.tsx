import { Image, TextInput, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { FakeEventSource } from './FakeEventSource';
import { FakePushGateway, FakeReminderScheduler } from './FakeNotifications';
import { buildPickedDocument } from './factories/leadImports';
import type { DevicePlatform } from '../../src/platform/PlatformContext';
import type { PickedDocument } from '../../src/platform/documentPicker';
import type { LocationResult } from '../../src/platform/location';
import type { PickedFile, PickResult } from '../../src/platform/mediaPicker';
import type { FileStore, KeyValueStorage, TokenStorage } from '../../src/platform/storage';
import type { NativeViews } from '../../src/platform/views';

export const DEVICE_LOCATION = { lat: 28.63, lng: 77.12, accuracyMeters: 10 };

const testViews: NativeViews = {
  GradientView: () => null,
  MapView: ({ marker }) => <View testID={`map-${marker.lat},${marker.lng}`} />,
  DatePickerView: ({ onChange, minimumDate, onBusyChange }) => (
    <TextInput
      aria-label="Date picker"
      {...{ minimumDate, onBusyChange }}
      onChangeText={text => onChange(new Date(text))}
    />
  ),
  ImageView: props => <Image testID="image" {...props} />,
  VideoView: props => <View testID="video" {...props} />,
};

function createKeyValueStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}

function createTokenStorage(): TokenStorage {
  const storage = createKeyValueStorage();
  return {
    readTokens: () => storage.getItem('tokens'),
    writeTokens: serializedTokens => storage.setItem('tokens', serializedTokens),
    deleteTokens: () => storage.removeItem('tokens'),
  };
}

function createFileStore(): FileStore & { fileNames: Set<string> } {
  const fileNames = new Set<string>();
  return {
    fileNames,
    importFile: async (_sourceUri, fileName) => {
      fileNames.add(fileName);
    },
    // Every photo of the fake camera is different.
    hashFile: async () => generateUuid(),
    listFileNames: async () => [...fileNames],
    getFileUri: fileName => `file:///documents/${fileName}`,
    appendFileToForm: async (form, fileName) => {
      if (!fileNames.has(fileName)) {
        throw new Error(`fileName=${fileName} is not in the file store`);
      }
      form.append('file', fileName);
    },
    deleteFile: async fileName => {
      fileNames.delete(fileName);
    },
  };
}

/** A phone that is online, grants every permission, and whose camera takes one photo. */
export function createTestPlatform() {
  return {
    appLifecycle: new FakeEventSource<boolean>(),
    backgroundTask: { registerTask: jest.fn<void, [() => Promise<void>]>() },
    connectivity: new FakeEventSource<boolean>(),
    crashReporter: { recordError: jest.fn() },
    deepLinks: Object.assign(new FakeEventSource<string>(), {
      getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    }),
    deviceCaches: { clearResponseCaches: jest.fn(async () => {}), clearAllCaches: jest.fn(async () => {}) },
    deviceInfo: { getDeviceId: async () => 'test-device' },
    deviceLocale: { getLanguageTag: jest.fn(() => 'en-IN') },
    documentPicker: {
      pickPdf: jest.fn(async (): Promise<PickedDocument | null> =>
        buildPickedDocument({ fileName: 'copy.pdf' }),
      ),
      pickSpreadsheet: jest.fn(async (): Promise<PickedDocument | null> => buildPickedDocument()),
    },
    externalApps: {
      openDialer: jest.fn(async () => {}),
      openWhatsApp: jest.fn(async () => {}),
      openSms: jest.fn(async () => {}),
      openMaps: jest.fn(async () => {}),
    },
    fileStore: createFileStore(),
    keyValueStorage: createKeyValueStorage(),
    locationProvider: {
      getCurrentLocation: jest.fn(async (): Promise<LocationResult> => ({ fix: DEVICE_LOCATION })),
    },
    mediaPicker: {
      recoverCapture: jest.fn(async (): Promise<PickedFile | null> => null),
      deleteTemporaryFiles: jest.fn(async () => {}),
      pickMedia: jest.fn(async (): Promise<PickResult> => ({
        files: [{ uri: 'file:///cache/photo.jpg', kind: 'photo', sizeBytes: 200_000, durationSeconds: 0 }],
      })),
    },
    permissions: {
      requestLocationPermission: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
    },
    pushGateway: new FakePushGateway(),
    reminderScheduler: new FakeReminderScheduler(),
    screenReader: { announceText: jest.fn<void, [string]>(), focusView: jest.fn() },
    shareSheet: { shareFile: jest.fn(async () => {}) },
    textSharing: { shareText: jest.fn(async () => {}) },
    tokenStorage: createTokenStorage(),
    views: testViews,
  } satisfies DevicePlatform;
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;
