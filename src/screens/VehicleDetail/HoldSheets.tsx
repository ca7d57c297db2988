import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { VehicleSheetProps } from './types';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useHoldVehicleMutation, useReleaseHoldMutation } from '../../services/vehiclesApi';

export function HoldSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [holdVehicle] = useHoldVehicleMutation();
  const [id] = useState(() => generateUuid());
  return (
    <ReasonSheet
      title={t('orders.hold.title')}
      message={t('orders.hold.message')}
      suggestions={Object.values(t('orders.hold.reasons', { returnObjects: true }))}
      submitLabel={t('orders.hold.confirm')}
      onSubmit={reason =>
        awaitMutation(
          holdVehicle({ vehicleId: vehicle.id, holdCreate: { id, reason } }),
          t('orders.hold.saved'),
        )
      }
      onClose={onClose}
    />
  );
}

/** `holdId` is fixed when the sheet opens, so that it cannot release a hold that a colleague adds later. */
export function ReleaseSheet({ vehicle, holdId, onClose }: VehicleSheetProps & { holdId: string }) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [releaseHold] = useReleaseHoldMutation();
  const [{ id, holdReason }] = useState(() => ({ id: generateUuid(), holdReason: vehicle.holdReason }));
  return (
    <ReasonSheet
      title={t('orders.release.title')}
      message={t('orders.hold.detail', { reason: holdReason })}
      suggestions={Object.values(t('orders.release.reasons', { returnObjects: true }))}
      submitLabel={t('orders.release.confirm')}
      onSubmit={reason =>
        awaitMutation(
          releaseHold({ vehicleId: vehicle.id, holdRelease: { id, holdId, reason } }),
          t('orders.release.saved'),
        )
      }
      onClose={onClose}
    />
  );
}
