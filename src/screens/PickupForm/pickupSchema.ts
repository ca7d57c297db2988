import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { PickupChanges, PickupDetail } from '../../services/generated/api';
import {
  zLocalitySummary,
  zPickupCreate,
  zPickupSlot,
  zTransportMethod,
} from '../../services/generated/zod.gen';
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
  instructions: zPickupCreate.shape.instructions,
  transportMethod: zTransportMethod.nullable(),
});

export type PickupFormValues = z.input<typeof pickupSchema>;
export type PickupFormControl = Control<PickupFormValues, unknown, z.output<typeof pickupSchema>>;

export type PickupFields = Required<PickupChanges>;

export function toPickupFields(
  { scheduledAt, slot, agent, locality, street, instructions, transportMethod }: PickupDetail,
  dates: DateFormatter,
): PickupFields {
  return {
    date: dates.formatCalendarDate(scheduledAt),
    slot,
    agentId: agent.id,
    localityId: locality.id,
    street,
    instructions,
    transportMethod,
  };
}
