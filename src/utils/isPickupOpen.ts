import type { PickupStatus } from '../services/generated/api';

export function isPickupOpen(status: PickupStatus): boolean {
  return status === 'scheduled' || status === 'en_route';
}
