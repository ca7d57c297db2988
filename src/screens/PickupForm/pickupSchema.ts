import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { zLocalitySummary, zPickupFields, zPickupSlot } from '../../services/generated/zod.gen';
import { requireText, withMessage } from '../../utils/validation';

export const pickupSchema = z.object({
  day: z.date(),
  slot: zPickupSlot,
  agentId: requireText(zPickupFields.shape.agentId, 'pickups.form.agentRequired'),
  locality: zLocalitySummary
    .nullable()
    .pipe(z.object(zLocalitySummary.shape, withMessage('pickups.form.localityRequired'))),
  street: requireText(zPickupFields.shape.street, 'pickups.form.streetRequired'),
});

export type PickupFormValues = z.input<typeof pickupSchema>;
export type PickupFormControl = Control<PickupFormValues, unknown, z.output<typeof pickupSchema>>;
