import { useTranslation } from 'react-i18next';

import type { PickupStatus } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { Pill } from '../ui/Pill';

const STATUS_TONES: Record<PickupStatus, Tone> = {
  scheduled: 'info',
  en_route: 'warning',
  collected: 'success',
  failed: 'danger',
};

export function PickupStatusPill({ status }: { status: PickupStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`pickups.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
