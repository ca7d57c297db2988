import { format } from 'date-fns';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { PickupChanges, PickupDetail } from '../../services/generated/api';
import { zLocalitySummary, zPickupCreate, zPickupSlot } from '../../services/generated/zod.gen';
import { DateFormatter } from '../../utils/DateFormatter';
import { requireText, withMessage } from '../../utils/validation';

export const pickupSchema = z.object({
  day: z.date(),
  slot: zPickupSlot,
  agentId: requireText(zPickupCreate.shape.agentId, 'pickups.form.agentRequired'),
  locality: zLocalitySummary
    .nullable()
    .pipe(z.object(zLocalitySummary.shape, withMessage('pickups.form.localityRequired'))),
  street: requireText(zPickupCreate.shape.street, 'pickups.form.streetRequired'),
});

export type PickupFormValues = z.input<typeof pickupSchema>;
export type PickupFormControl = Control<PickupFormValues, unknown, z.output<typeof pickupSchema>>;

export type PickupFields = Required<PickupChanges>;

export function formatPickupDate(day: Date, dates: DateFormatter): string {
  return format(dates.toWallClock(day), 'yyyy-MM-dd');
}

export function toPickupFields(
  { scheduledAt, slot, agent, locality, street }: PickupDetail,
  dates: DateFormatter,
): PickupFields {
  return {
    date: formatPickupDate(new Date(scheduledAt), dates),
    slot,
    agentId: agent.id,
    localityId: locality.id,
    street,
  };
}
