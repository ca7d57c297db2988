import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeUnsentWork } from '../../components/sendQueue/describeUnsentWork';
import { Notice } from '../../components/ui/Notice';
import { usePlatform } from '../../platform/PlatformContext';
import { readAllUnsentWork } from '../../redux/sendQueue/storage';
import type { UnsentWork } from '../../redux/sendQueue/unsentWork';

/** Renders how much unsent work is on the phone. It shows no content and no name, since anyone can read it. */
export function UnsentWorkNotice() {
  const { t } = useTranslation();
  const { crashReporter, keyValueStorage } = usePlatform();
  const [works, setWorks] = useState<UnsentWork[]>([]);

  useEffect(() => {
    readAllUnsentWork(keyValueStorage).then(setWorks, (error: Error) => crashReporter.recordError(error));
  }, [crashReporter, keyValueStorage]);

  const counts = describeUnsentWork(works, t);
  return counts ? (
    <Notice
      isAnnounced
      tone="warning"
      icon="cloud-upload-outline"
      title={t('offline.unsentWork.signInTitle')}
      message={t('offline.unsentWork.signIn', { counts })}
    />
  ) : null;
}
