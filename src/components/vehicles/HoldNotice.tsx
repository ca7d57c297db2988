import { useTranslation } from 'react-i18next';

import { useHoldReason } from '../../hooks/useHoldReason';
import type { Stage } from '../../services/generated/api';
import { Notice } from '../ui/Notice';

const COMPACT_LINE_COUNT = 2;

interface HoldNoticeProps {
  vehicleId: string;
  holdReason: string | null;
  stage?: Stage;
  /** Truncates the reason, for a card that opens a screen with all of it. */
  compact?: boolean;
}

/** Renders nothing unless the vehicle is held. */
export function HoldNotice({ vehicleId, holdReason, stage, compact }: HoldNoticeProps) {
  const { t } = useTranslation();
  const reason = useHoldReason(vehicleId, holdReason);
  return reason === null ? null : (
    <Notice
      tone="danger"
      icon="hand-left"
      title={t(stage === 'pickup_scheduled' ? 'orders.hold.pickupWarning' : 'orders.hold.warning')}
      message={t('orders.hold.detail', { reason })}
      maxMessageLines={compact ? COMPACT_LINE_COUNT : undefined}
    />
  );
}
