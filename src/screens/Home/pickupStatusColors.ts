import type { PickupStatus } from '../../services/generated/api';
import type { ColorName } from '../../theme';

export const PICKUP_STATUS_COLORS: Record<PickupStatus, ColorName> = {
  collected: 'progress',
  en_route: 'gold',
  failed: 'danger',
  scheduled: 'inputBorder',
  cancelled: 'inputBorder',
};
