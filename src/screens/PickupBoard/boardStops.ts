import type { BoardAgent, BoardStop, PickupSlot } from '../../services/generated/api';

export function listSlotStops({ stops }: BoardAgent, slot: PickupSlot): BoardStop[] {
  return stops.filter(stop => stop.slot === slot && !stop.isLate);
}

/** Returns the number of stops that take the agent's time in `slot`, which a failed one no longer does. */
export function countSlotLoad(agent: BoardAgent, slot: PickupSlot): number {
  return listSlotStops(agent, slot).filter(({ status }) => status !== 'failed').length;
}
