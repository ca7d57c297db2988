import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../platform/PlatformContext';
import { selectCanReachServer } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';

/** On a weak signal, the state can change with every request. */
const DEBOUNCE_MS = 1500;

/** Announces connection changes once. `OfflineBanner` cannot, because every mounted screen has one. */
export function ConnectionAnnouncer() {
  const { t } = useTranslation();
  const { screenReader } = usePlatform();
  const isConnected = useAppSelector(selectCanReachServer);
  const wasConnected = useRef(true);

  useEffect(() => {
    if (isConnected === wasConnected.current) {
      return undefined;
    }
    const timeout = setTimeout(() => {
      wasConnected.current = isConnected;
      screenReader.announceText(t(isConnected ? 'common.backOnline' : 'common.offline'));
    }, DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [isConnected, screenReader, t]);

  return null;
}
