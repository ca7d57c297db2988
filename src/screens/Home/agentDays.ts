import type { AssignedPickup, FinishedPickup, PickupStatus } from '../../services/generated/api';
import { DateFormatter } from '../../utils/DateFormatter';
import { isPickupOpen } from '../../utils/isPickupOpen';

export interface DayStop {
  pickup: AssignedPickup | FinishedPickup;
  /** Includes the effect of unsent writes. */
  status: PickupStatus;
}

export interface AgentDay {
  /** 0 is today. */
  dayOffset: number;
  stops: DayStop[];
}

function compareStops({ pickup }: DayStop, { pickup: otherPickup }: DayStop): number {
  return (
    Date.parse(pickup.scheduledAt) - Date.parse(otherPickup.scheduledAt) ||
    Date.parse(pickup.createdAt) - Date.parse(otherPickup.createdAt) ||
    (pickup.id < otherPickup.id ? -1 : 1)
  );
}

/** Returns the stops by day, in the board's order. Today also has the late stops and those finished early. */
export function groupStops(stops: DayStop[], dates: DateFormatter): AgentDay[] {
  const getDayOffset = ({ pickup, status }: DayStop) =>
    isPickupOpen(status) ? Math.max(0, dates.getDayOffset(pickup.scheduledAt)) : 0;
  const sortedStops = [...stops].sort(compareStops);
  return [...new Set(stops.map(getDayOffset))]
    .sort((dayOffset, otherOffset) => dayOffset - otherOffset)
    .map(dayOffset => ({ dayOffset, stops: sortedStops.filter(stop => getDayOffset(stop) === dayOffset) }));
}

/** Returns the stop that the agent is driving to, or else the first one that can be started. */
export function findNextStop(days: AgentDay[]): DayStop | undefined {
  const stops = days
    .flatMap(day => day.stops)
    .filter(({ pickup }) => 'holdReason' in pickup && pickup.holdReason === null);
  return (
    stops.find(({ status }) => status === 'en_route') ?? stops.find(({ status }) => status === 'scheduled')
  );
}
