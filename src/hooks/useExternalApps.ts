import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';
import { usePlatform } from '../platform/PlatformContext';

/** Opens the phone's own apps, with a toast when one is missing. */
export function useExternalApps() {
  const { t } = useTranslation();
  const { externalApps, appLifecycle } = usePlatform();
  const showToast = useToast();
  const returnCallback = useRef<(() => void) | undefined>(undefined);

  useEffect(
    () =>
      appLifecycle.subscribe(isInForeground => {
        if (isInForeground) {
          returnCallback.current?.();
          returnCallback.current = undefined;
        }
      }),
    [appLifecycle],
  );

  function handleMissingApp(): void {
    returnCallback.current = undefined;
    showToast({ type: 'error', text: t('common.noAppFound') });
  }

  /** Resolves to whether the app has opened. */
  async function awaitLaunch(launch: Promise<void>): Promise<boolean> {
    try {
      await launch;
      return true;
    } catch {
      handleMissingApp();
      return false;
    }
  }

  return {
    /** `onReturn` runs when the user returns from the dialer. */
    openDialer: (phone: string, onReturn?: () => void) => {
      returnCallback.current = onReturn;
      return externalApps.openDialer(phone).catch(handleMissingApp);
    },
    openWhatsApp: (phone: string, text?: string) => awaitLaunch(externalApps.openWhatsApp(phone, text)),
    openSms: (phone: string, text?: string) => awaitLaunch(externalApps.openSms(phone, text)),
    openMaps: (destination: string) => externalApps.openMaps(destination).catch(handleMissingApp),
  };
}
