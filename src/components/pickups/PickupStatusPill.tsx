import { useTranslation } from 'react-i18next';

import { type PickupReference, usePendingPickupStatus } from '../../hooks/usePendingStatus';
import type { PickupStatus } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { PendingPill } from '../sendQueue/PendingPill';
import { Pill } from '../ui/Pill';

const STATUS_TONES: Record<PickupStatus, Tone> = {
  scheduled: 'info',
  en_route: 'warning',
  collected: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export function PickupStatusPill({ pickup }: { pickup: PickupReference }) {
  const { t } = useTranslation();
  const pendingStatus = usePendingPickupStatus(pickup);
  const label = t(`pickups.statuses.${pendingStatus ?? pickup.status}`);
  return pendingStatus ? (
    <PendingPill label={label} />
  ) : (
    <Pill label={label} tone={STATUS_TONES[pickup.status]} />
  );
}
