import { isAfter } from 'date-fns';
import { z } from 'zod';

import type { InteractionChanges, InteractionCreate, InteractionDetail } from '../../services/generated/api';
import { zInteractionCreate, zInteractionType, zOutcome } from '../../services/generated/zod.gen';
import { pickChanges } from '../../utils/pickChanges';
import { withMessage } from '../../utils/validation';

export type InteractionFields = Omit<InteractionCreate, 'id' | 'ageMs'>;

/** Returns the fields that differ from `interaction`. A field that the form omits becomes null. */
export function getInteractionChanges(
  fields: InteractionFields,
  interaction?: InteractionDetail,
): InteractionChanges {
  return pickChanges(
    { ...fields, outcome: fields.outcome ?? null, callbackAt: fields.callbackAt ?? null },
    { ...interaction, callbackAt: interaction?.callbackAt && new Date(interaction.callbackAt).toISOString() },
  );
}

/** `occurredAt` is that of the interaction being edited. A new interaction occurs when it is submitted. */
export function buildInteractionSchema(occurredAt?: string) {
  return (
    z
      .object({
        type: zInteractionType,
        outcome: zOutcome.nullable(),
        note: zInteractionCreate.shape.note,
        callbackAt: z.date().nullable(),
      })
      .refine(({ type, outcome }) => type === 'note' || outcome !== null, {
        path: ['outcome'],
        ...withMessage('interactions.outcomeRequired'),
      })
      .refine(({ type, note }) => type !== 'note' || note.trim() !== '', {
        path: ['note'],
        ...withMessage('interactions.noteRequired'),
      })
      // The form keeps the values of the fields that it hides, and the server refuses them.
      .transform(({ type, outcome, note, callbackAt }): InteractionFields => {
        if (type === 'note') {
          return { type, note };
        }
        return {
          type,
          note,
          outcome,
          callbackAt: outcome === 'callback' ? callbackAt?.toISOString() : undefined,
        };
      })
      .refine(({ callbackAt }) => !callbackAt || isAfter(callbackAt, occurredAt ?? new Date()), {
        path: ['callbackAt'],
        ...withMessage('errors.callback_in_past'),
      })
  );
}
