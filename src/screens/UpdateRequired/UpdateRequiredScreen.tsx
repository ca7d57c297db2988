import { useTranslation } from 'react-i18next';

import { StandaloneScreen } from '../../components/layout/StandaloneScreen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { appVersionAccepted } from '../../redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDrafts, selectQueueItems } from '../../redux/sendQueue/unsentWorkSlice';
import { APP_VERSION } from '../../services/appVersion';
import { baseApi } from '../../services/baseApi';
import { useLazyCheckHealthQuery } from '../../services/operationsApi';

export function UpdateRequiredScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const awaitRequest = useAwaitMutation();
  const unsentCount = useAppSelector(state => selectQueueItems(state).length + selectDrafts(state).length);
  const [checkHealth, { isFetching }] = useLazyCheckHealthQuery();
  useAnnouncement(t('operations.update.title'));

  async function checkVersion(): Promise<void> {
    if ((await awaitRequest(checkHealth())).status === 'sent') {
      dispatch(appVersionAccepted());
      dispatch(baseApi.internalActions.onOnline());
    }
  }

  return (
    <StandaloneScreen>
      <StateMessage
        icon="arrow-up-circle-outline"
        title={t('operations.update.title')}
        message={t('operations.update.message', { version: APP_VERSION })}
      />
      {unsentCount > 0 && (
        <Notice
          tone="info"
          icon="shield-checkmark"
          title={t('operations.update.unsentTitle', { count: unsentCount })}
          message={t('operations.update.unsentMessage')}
        />
      )}
      <Button
        icon="refresh"
        label={t('operations.update.checkAgain')}
        isBusy={isFetching}
        onPress={checkVersion}
      />
    </StandaloneScreen>
  );
}
