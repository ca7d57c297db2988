import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateFormatterContext } from '../../hooks/useDateFormatter';
import { useProfile } from '../../hooks/useProfile';
import { usePlatform } from '../../platform/PlatformContext';
import { DateFormatter } from '../../utils/DateFormatter';

const CLOCK_INTERVAL_MS = 60_000;

export function DateFormatterProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { businessTimezone } = useProfile();
  const { appLifecycle } = usePlatform();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const interval = setInterval(updateTime, CLOCK_INTERVAL_MS);
    // Update the time on returning to the foreground, because timers do not run in the background.
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appLifecycle]);

  const formatter = useMemo(() => new DateFormatter(now, businessTimezone, t), [now, businessTimezone, t]);
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}
