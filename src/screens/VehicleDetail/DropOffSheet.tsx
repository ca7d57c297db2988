import { useTranslation } from 'react-i18next';

import type { VehicleSheetProps } from './types';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useArrangeDropOffMutation } from '../../services/vehiclesApi';

export function DropOffSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [arrangeDropOff, { isLoading }] = useArrangeDropOffMutation();
  const { attemptWrite } = useWriteAttempts();

  async function confirmDropOff(): Promise<void> {
    const result = await attemptWrite(id =>
      awaitMutation(
        arrangeDropOff({ vehicleId: vehicle.id, dropOffCreate: { id } }),
        t('pickups.dropOff.saved'),
      ),
    );
    if (result.status === 'sent') {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      icon="walk-outline"
      title={t('pickups.dropOff.title')}
      message={t('pickups.dropOff.message')}
      confirmLabel={t('pickups.dropOff.confirm')}
      isBusy={isLoading}
      onConfirm={confirmDropOff}
      onClose={onClose}
    />
  );
}
