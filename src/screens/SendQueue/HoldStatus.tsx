import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import { useGetVehicleQuery } from '../../services/vehiclesApi';

/** Shows the current state of the hold that rejected a write, because the stored rejection outlives it. */
export function HoldStatus({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation();
  const { data: vehicle, isFetching, isError } = useGetVehicleQuery({ vehicleId });
  // Trust only a fresh response, because a cached one may predate the hold.
  const isReleased = vehicle?.holdReason === null && !isFetching && !isError;
  if (isReleased) {
    return (
      <Notice
        tone="success"
        icon="lock-open"
        title={t('queue.hold.released')}
        message={t('queue.hold.retryNow')}
      />
    );
  }
  return (
    <>
      <HoldNotice vehicleId={vehicleId} holdReason={vehicle?.holdReason ?? null} stage={vehicle?.stage} />
      <Text variant="small">{t('queue.hold.retryLater')}</Text>
    </>
  );
}
