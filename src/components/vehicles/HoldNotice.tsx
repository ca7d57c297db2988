import { useTranslation } from 'react-i18next';

import { useHoldReason } from '../../hooks/useHoldReason';
import type { Stage } from '../../services/generated/api';
import { Notice } from '../ui/Notice';

interface HoldNoticeProps {
  vehicleId: string;
  holdReason: string | null;
  stage?: Stage;
}

/** Renders nothing unless the vehicle is held. */
export function HoldNotice({ vehicleId, holdReason, stage }: HoldNoticeProps) {
  const { t } = useTranslation();
  const reason = useHoldReason(vehicleId, holdReason);
  return reason === null ? null : (
    <Notice
      tone="danger"
      icon="hand-left"
      title={t(stage === 'pickup_scheduled' ? 'orders.hold.pickupWarning' : 'orders.hold.warning')}
      message={t('orders.hold.detail', { reason })}
    />
  );
}
