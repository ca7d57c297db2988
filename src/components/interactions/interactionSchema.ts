import { isAfter } from 'date-fns';
import { z } from 'zod';

import type { InteractionFields } from '../../services/generated/api';
import { zInteractionFields, zInteractionType, zOutcome } from '../../services/generated/zod.gen';
import { withMessage } from '../../utils/validation';

/** `occurredAt` is that of the interaction being edited. A new interaction occurs when it is submitted. */
export function buildInteractionSchema(occurredAt?: string) {
  return (
    z
      .object({
        type: zInteractionType,
        outcome: zOutcome.nullable(),
        note: zInteractionFields.shape.note,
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
