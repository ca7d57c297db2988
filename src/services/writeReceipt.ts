import { z } from 'zod';

import { zWriteReceipt } from './generated/zod.gen';

/** A retry returns only a receipt if its target has since been deleted or reassigned. */
export function allowReceipt<Schema extends z.ZodType>(detailSchema: Schema) {
  return z.union([detailSchema, zWriteReceipt.strict()]);
}
