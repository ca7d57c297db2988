import { fakeDocumentPicker } from './documentPicker';
import { fakeMediaPicker } from './mediaPicker';
import { createFakeReminderScheduler, fakePushGateway } from './notifications';
import { fakeShareSheet } from './shareSheet';
import { createFakeFileStore, fakeDeviceInfo, fakeKeyValueStorage, fakeTokenStorage } from './storage';
import {
  fakeAppLifecycle,
  fakeConnectivity,
  fakeExternalApps,
  fakeLocationProvider,
  fakePermissions,
} from './system';
import { fakeTextSharing } from './textSharing';
import { fakeViews } from './views';
import type { DevicePlatform } from '../../../src/platform/PlatformContext';

export async function createPreviewPlatform(): Promise<DevicePlatform> {
  return {
    appLifecycle: fakeAppLifecycle,
    backgroundTask: { registerTask: () => undefined },
    connectivity: fakeConnectivity,
    crashReporter: { recordError: error => console.error(error) },
    // In a browser, React Navigation reads links from the address bar.
    deepLinks: { getInitialUrl: async () => null, subscribe: () => () => undefined },
    deviceCaches: { clearResponseCaches: async () => undefined, clearAllCaches: async () => undefined },
    deviceInfo: fakeDeviceInfo,
    deviceLocale: { getLanguageTag: () => navigator.language },
    documentPicker: fakeDocumentPicker,
    externalApps: fakeExternalApps,
    fileStore: await createFakeFileStore(),
    keyValueStorage: fakeKeyValueStorage,
    locationProvider: fakeLocationProvider,
    mediaPicker: fakeMediaPicker,
    permissions: fakePermissions,
    pushGateway: fakePushGateway,
    reminderScheduler: createFakeReminderScheduler(),
    screenReader: { announceText: () => undefined, focusView: () => undefined },
    shareSheet: fakeShareSheet,
    textSharing: fakeTextSharing,
    tokenStorage: fakeTokenStorage,
    views: fakeViews,
  };
}
