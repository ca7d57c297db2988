import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleSheetProps } from './types';
import { DecisionSheet, ReasonSheet } from '../../components/form/ReasonSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useHoldVehicleMutation, useReleaseHoldMutation } from '../../services/vehiclesApi';

export function HoldSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [holdVehicle] = useHoldVehicleMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const replacedHoldId = savedId ? vehicle.activeHoldId : undefined;
  return (
    <ReasonSheet
      title={t('orders.hold.title')}
      message={t('orders.hold.message')}
      suggestions={Object.values(t('orders.hold.reasons', { returnObjects: true }))}
      submitLabel={t('orders.hold.confirm')}
      earlierAttempt={savedId ? { summary: vehicle.holdReason } : undefined}
      onSubmit={reason =>
        attemptWrite(id =>
          awaitMutation(
            holdVehicle({ vehicleId: vehicle.id, holdCreate: { id, reason, replacedHoldId } }),
            t('orders.hold.saved'),
          ),
        )
      }
      onClose={onClose}
    />
  );
}

/**
 * Renders the release form. `holdId` is fixed when the sheet opens, so that it cannot release a hold that a
 * colleague adds later.
 */
export function ReleaseSheet({ vehicle, holdId, onClose }: VehicleSheetProps & { holdId: string }) {
  const { t } = useTranslation();
  const [releaseHold] = useReleaseHoldMutation();
  const [holdReason] = useState(vehicle.holdReason);

  return (
    <DecisionSheet
      title={t('orders.release.title')}
      message={t('orders.hold.detail', { reason: holdReason })}
      suggestions={Object.values(t('orders.release.reasons', { returnObjects: true }))}
      submitLabel={t('orders.release.confirm')}
      savedReason={vehicle.orderRecords.filter(record => record.kind === 'release').at(-1)?.reason}
      successText={t('orders.release.saved')}
      sendDecision={decision => releaseHold({ vehicleId: vehicle.id, holdRelease: { ...decision, holdId } })}
      onClose={onClose}
    />
  );
}
