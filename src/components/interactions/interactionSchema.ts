import { isAfter } from 'date-fns';
import { z } from 'zod';

import type { InteractionChanges, InteractionCreate } from '../../services/generated/api';
import { zInteractionCreate, zInteractionType, zOutcome } from '../../services/generated/zod.gen';
import { withMessage } from '../../utils/validation';

export type InteractionFields = Omit<InteractionCreate, 'id' | 'ageMs'>;

/** Returns the editable values in one form, so that a form's fields and a stored interaction can be compared. */
export function toComparableFields({
  type,
  outcome,
  note,
  callbackAt,
}: InteractionFields): InteractionChanges {
  return {
    type,
    note,
    outcome: outcome ?? null,
    callbackAt: callbackAt ? new Date(callbackAt).toISOString() : null,
  };
}

/** Returns the form's schema. `occurredAt` is the time of an edited interaction, and absent for a new one. */
export function buildInteractionSchema(occurredAt?: string) {
  return (
    z
      .object({
        type: zInteractionType,
        outcome: zOutcome.nullable(),
        note: zInteractionCreate.shape.note,
        callbackAt: z.date().nullable(),
        coversOtherLeads: z.boolean(),
      })
      .refine(({ type, outcome }) => type === 'note' || type === 'message' || outcome !== null, {
        path: ['outcome'],
        ...withMessage('interactions.outcomeRequired'),
      })
      .refine(({ type, note }) => type !== 'note' || note.trim() !== '', {
        path: ['note'],
        ...withMessage('interactions.noteRequired'),
      })
      // The form keeps the values of the fields that it hides, and the server rejects them.
      .transform(({ type, outcome, note, callbackAt, coversOtherLeads }): InteractionFields => {
        if (type === 'note') {
          return { type, note };
        }
        return {
          type,
          note,
          outcome,
          callbackAt: outcome === 'callback' ? callbackAt?.toISOString() : undefined,
          ...(coversOtherLeads && outcome && outcome !== 'not_interested' && { coversOtherLeads }),
        };
      })
      .refine(({ callbackAt }) => !callbackAt || isAfter(callbackAt, occurredAt ?? new Date()), {
        path: ['callbackAt'],
        ...withMessage('errors.callback_in_past'),
      })
  );
}
