import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useHoldReason } from '../../hooks/useHoldReason';
import { type PickupReference, usePendingPickupStatus } from '../../hooks/usePendingStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { isPickupOpen } from '../../utils/isPickupOpen';
import { LocationFailureSheet } from '../LocationFailureSheet';
import { Button } from '../ui/Button';

interface PickupActionButtonProps {
  pickup: PickupReference & { revision: number; holdReason: string | null };
  compact?: boolean;
}

/** Renders the agent's next step for an open pickup: start it, then collect the vehicle. */
export function PickupActionButton({ pickup, compact }: PickupActionButtonProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const submitWrite = useSubmitWrite();
  const locationRequest = useDeviceLocation();
  const [isStarting, setIsStarting] = useState(false);
  const { id: pickupId, vehicleId } = pickup;
  const holdReason = useHoldReason(vehicleId, pickup.holdReason);
  const status = usePendingPickupStatus(pickup) ?? pickup.status;

  async function startPickup(): Promise<void> {
    setIsStarting(true);
    const location = await locationRequest.requestLocation();
    if (location) {
      await submitWrite(
        { type: 'startPickup', pickupId, vehicleId, body: { location, expectedRevision: pickup.revision } },
        t('pickups.detail.startedMessage'),
      );
    }
    setIsStarting(false);
  }

  if (holdReason !== null || !isPickupOpen(status)) {
    return null;
  }
  if (status === 'en_route') {
    return (
      <Button
        fill
        compact={compact}
        label={t('stages.actions.collected')}
        onPress={() => navigation.navigate('StageForm', { vehicleId, stage: 'collected', mode: 'advance' })}
      />
    );
  }
  return (
    <>
      <Button
        fill
        compact={compact}
        label={t('pickups.detail.start')}
        isBusy={isStarting}
        onPress={startPickup}
      />
      <LocationFailureSheet request={locationRequest} onRetry={startPickup} />
    </>
  );
}
