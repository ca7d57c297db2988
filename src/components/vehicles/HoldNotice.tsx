import { useTranslation } from 'react-i18next';

import { useHoldReason } from '../../hooks/useHoldReason';
import { Notice } from '../ui/Notice';

/** Renders nothing unless the vehicle is held. */
export function HoldNotice({ vehicleId, holdReason }: { vehicleId: string; holdReason: string | null }) {
  const { t } = useTranslation();
  const reason = useHoldReason(vehicleId, holdReason);
  return reason === null ? null : (
    <Notice
      tone="danger"
      icon="hand-left"
      title={t('orders.hold.warning')}
      message={t('orders.hold.detail', { reason })}
    />
  );
}
