import { DatePickerView } from './DatePickerView';
import { GradientView } from './GradientView';
import { ImageView } from './ImageView';
import { getMapView } from './MapView';
import { VideoView } from './VideoView';
import { appLifecycle } from './appLifecycle';
import { backgroundTask } from './backgroundTask';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { deepLinks } from './deepLinks';
import { deviceCaches } from './deviceCaches';
import { deviceInfo } from './deviceInfo';
import { deviceLocale } from './deviceLocale';
import { documentPicker } from './documentPicker';
import { externalApps } from './externalApps';
import { fileStore } from './fileStore';
import { keyValueStorage } from './keyValueStorage';
import { createLocationProvider } from './locationProvider';
import { mediaPicker } from './mediaPicker';
import { addNotificationLinks } from './notificationLinks';
import { pushGateway, reminderScheduler } from './notifications';
import { permissions } from './permissions';
import { screenReader } from './screenReader';
import { shareSheet } from './shareSheet';
import { textSharing } from './textSharing';
import { createTokenStorage } from './tokenStorage';
import type { DevicePlatform } from '../PlatformContext';

interface NativePlatformOptions {
  hasGoogleMapsKey: boolean;
}

export function createNativePlatform({ hasGoogleMapsKey }: NativePlatformOptions): DevicePlatform {
  return {
    appLifecycle,
    backgroundTask,
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(),
    deepLinks: addNotificationLinks(deepLinks),
    deviceCaches,
    deviceInfo,
    deviceLocale,
    documentPicker,
    externalApps,
    fileStore,
    keyValueStorage,
    locationProvider: createLocationProvider(),
    mediaPicker,
    permissions,
    pushGateway,
    reminderScheduler,
    screenReader,
    shareSheet,
    textSharing,
    tokenStorage: createTokenStorage(keyValueStorage),
    views: { DatePickerView, GradientView, ImageView, MapView: getMapView(hasGoogleMapsKey), VideoView },
  };
}
