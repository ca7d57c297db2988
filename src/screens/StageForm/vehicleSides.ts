import type { DraftMedia } from '../../redux/sendQueue/drafts';
import { type Attachment, VEHICLE_SIDES, type VehicleSide } from '../../services/mediaUpload';

export type SidedMedia = DraftMedia & Pick<Attachment, 'side'>;

export function listEmptySides(items: SidedMedia[]): VehicleSide[] {
  return VEHICLE_SIDES.filter(side => !items.some(item => item.side === side));
}

/**
 * Returns `items` in the order of the sides, so that the front is the vehicle's cover. The first photo without
 * a side takes `firstSide`, and the others take the empty sides in order.
 */
export function assignSides(items: SidedMedia[], firstSide?: VehicleSide): SidedMedia[] {
  const emptySides = listEmptySides(items).sort(
    (side, otherSide) => Number(otherSide === firstSide) - Number(side === firstSide),
  );
  const sidedItems = items.map(item =>
    item.kind === 'photo' && item.side === undefined ? { ...item, side: emptySides.shift() ?? null } : item,
  );
  return [...VEHICLE_SIDES, null].flatMap(side => sidedItems.filter(item => (item.side ?? null) === side));
}
