import { z } from 'zod';

import { zTaskFields, zUserReference } from '../../services/generated/zod.gen';
import { requireText } from '../../utils/validation';

export const taskSchema = zTaskFields.omit({ assigneeId: true }).extend({
  title: requireText(zTaskFields.shape.title, 'tasks.form.titleRequired'),
  assignee: zUserReference,
  dueAt: z.date(),
});

export type TaskFormValues = z.input<typeof taskSchema>;
