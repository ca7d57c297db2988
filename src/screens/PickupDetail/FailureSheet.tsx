import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { PickupDetail } from '../../services/generated/api';

interface FailureSheetProps {
  pickup: PickupDetail;
  onClose(): void;
}

export function FailureSheet({ pickup: { id: pickupId, vehicleId }, onClose }: FailureSheetProps) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return (
    <ReasonSheet
      title={t('pickups.failure.title')}
      suggestions={Object.values(t('pickups.failure.reasons', { returnObjects: true }))}
      submitLabel={t('pickups.failure.confirm')}
      onSubmit={reason =>
        submitWrite({ type: 'failPickup', pickupId, vehicleId, body: { reason } }, t('pickups.failure.saved'))
      }
      onClose={onClose}
    />
  );
}
