import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from '../system';

type CrashlyticsLibrary = typeof import('@react-native-firebase/crashlytics');

export function createCrashReporter(): CrashReporter {
  // react-native.config.js links Firebase only when it is configured, and importing it unlinked throws.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return { recordError: () => undefined };
  }
  const { getCrashlytics, recordError }: CrashlyticsLibrary = require('@react-native-firebase/crashlytics');
  // Creating the instance installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return { recordError: error => recordError(crashlytics, error) };
}
