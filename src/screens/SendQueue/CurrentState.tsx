import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui/Text';
import { LabelledValue } from '../../components/vehicles/LabelledValue';
import { describeStageEntry } from '../../components/vehicles/describeStageEntry';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { QueueItem } from '../../redux/sendQueue/types';
import type { Stage } from '../../services/generated/api';
import { useGetPickupQuery } from '../../services/pickupsApi';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import { joinDetails } from '../../utils/formatting';

function CurrentBooking({ pickupId }: { pickupId: string }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { data: pickup, isFetching, isError } = useGetPickupQuery({ pickupId });

  // Render only a fresh response, because a cached one may predate the change.
  return (
    pickup &&
    !isFetching &&
    !isError && (
      <LabelledValue
        label={t('queue.currentBooking')}
        value={joinDetails(dates.formatPickupTime(pickup), pickup.address)}
      />
    )
  );
}

function CurrentEvidence({ vehicleId, stage }: { vehicleId: string; stage: Stage }) {
  const { t } = useTranslation();
  const { data: vehicle, isFetching, isError } = useGetVehicleQuery({ vehicleId });
  const evidence = vehicle?.evidence.find(entry => entry.stage === stage);

  return (
    evidence &&
    !isFetching &&
    !isError && <LabelledValue label={t('queue.currentValues')} value={describeStageEntry(evidence, t)} />
  );
}

/** Renders the newer decision that replaced a rejected item, where the error message cannot state it. */
export function CurrentState({ item: { write, rejection } }: { item: QueueItem }) {
  const { t } = useTranslation();

  if (rejection?.code === 'pickup_changed' && 'pickupId' in write) {
    return <CurrentBooking pickupId={write.pickupId} />;
  }
  if (rejection?.code === 'correction_conflict' && write.type === 'correctStage') {
    return <CurrentEvidence vehicleId={write.vehicleId} stage={write.body.stage} />;
  }
  if (rejection?.code === 'pickup_reassigned' && write.type === 'advanceStage') {
    return <Text variant="small">{t('queue.collectionReported')}</Text>;
  }
  return null;
}
