import { z } from 'zod';

import { zWriteReceipt } from './generated/zod.gen';

/** Returns a schema that also accepts the receipt of a retry whose target was deleted or reassigned. */
export function allowReceipt<Schema extends z.ZodType>(detailSchema: Schema) {
  return z.union([detailSchema, zWriteReceipt.strict()]);
}
