import { createContext } from 'react';

import type { BackgroundTask } from './backgroundTask';
import type { DeviceCaches } from './deviceCaches';
import type { DocumentPicker } from './documentPicker';
import type { LocationProvider } from './location';
import type { MediaPicker } from './mediaPicker';
import type { PushGateway, ReminderScheduler } from './notifications';
import type { ScreenReader } from './screenReader';
import type { ShareSheet } from './shareSheet';
import type { FileStore, KeyValueStorage, TokenStorage } from './storage';
import type {
  AppLifecycle,
  Connectivity,
  CrashReporter,
  DeepLinks,
  DeviceInfo,
  DeviceLocale,
  ExternalApps,
  Permissions,
} from './system';
import type { TextSharing } from './textSharing';
import type { NativeViews } from './views';
import { useRequiredContext } from '../utils/useRequiredContext';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface DevicePlatform {
  appLifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  deepLinks: DeepLinks;
  deviceCaches: DeviceCaches;
  deviceInfo: DeviceInfo;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  externalApps: ExternalApps;
  fileStore: FileStore;
  keyValueStorage: KeyValueStorage;
  locationProvider: LocationProvider;
  mediaPicker: MediaPicker;
  permissions: Permissions;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  textSharing: TextSharing;
  tokenStorage: TokenStorage;
  views: NativeViews;
}

export const PlatformContext = createContext<DevicePlatform | null>(null);

export function usePlatform(): DevicePlatform {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
