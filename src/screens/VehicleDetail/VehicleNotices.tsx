import { useTranslation } from 'react-i18next';

import { ReportedCollectionNotice } from '../../components/pickups/ReportedCollectionNotice';
import { DraftNotices } from '../../components/sendQueue/DraftNotices';
import { Notice } from '../../components/ui/Notice';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import type { VehicleDetail } from '../../services/generated/api';

export function VehicleNotices({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const vehicleId = vehicle.id;
  const cancellation = vehicle.orderRecords.find(record => record.kind === 'cancellation');
  const awaitsPickup = vehicle.stage === 'pickup_scheduled' && !cancellation;
  const lastMove = vehicle.stageRecords.filter(record => record.kind !== 'correction').at(-1);
  return (
    <>
      <HoldNotice vehicleId={vehicleId} holdReason={vehicle.holdReason} stage={vehicle.stage} />
      {awaitsPickup && <ReportedCollectionNotice name={vehicle.reportedCollectorName} />}
      {cancellation && (
        <Notice
          tone="neutral"
          icon="close-circle"
          title={t('orders.cancel.notice', { name: cancellation.user.name })}
          message={cancellation.reason}
        />
      )}
      <DraftNotices vehicleId={vehicleId} />
      {lastMove?.kind === 'rollback' && (
        <Notice
          tone="warning"
          icon="arrow-undo"
          title={t('vehicles.detail.movedBackBy', { name: lastMove.user.name })}
          message={lastMove.note}
        />
      )}
      {awaitsPickup && vehicle.isDropOff && (
        <Notice
          tone="info"
          icon="walk"
          title={t('pickups.dropOff.title')}
          message={t('pickups.dropOff.message')}
        />
      )}
      {awaitsPickup && !vehicle.pickupId && !vehicle.isDropOff && (
        <Notice
          tone="warning"
          icon="warning"
          title={t('pickups.notBooked')}
          message={t('vehicles.detail.notBookedMessage')}
        />
      )}
    </>
  );
}
