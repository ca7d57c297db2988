import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useFormWrite } from '../../hooks/useFormWrite';
import type { PickupDetail } from '../../services/generated/api';

interface FailureSheetProps {
  pickup: PickupDetail;
  onClose(): void;
}

export function FailureSheet({
  pickup: { id: pickupId, vehicleId, revision, failureReason },
  onClose,
}: FailureSheetProps) {
  const { t } = useTranslation();
  const { savedId, submitFormWrite, sendLater } = useFormWrite();
  // The sheet covers the booking, so the user does not see a change that arrives while it is open.
  const [expectedRevision] = useState(revision);
  return (
    <ReasonSheet
      title={t('pickups.failure.title')}
      suggestions={Object.values(t('pickups.failure.reasons', { returnObjects: true }))}
      submitLabel={t('pickups.failure.confirm')}
      earlierAttempt={savedId ? { summary: failureReason, onClose } : undefined}
      sendLater={sendLater}
      onSubmit={reason =>
        submitFormWrite(
          { type: 'failPickup', pickupId, vehicleId, body: { reason, expectedRevision } },
          t('pickups.failure.saved'),
        )
      }
      onClose={onClose}
    />
  );
}
