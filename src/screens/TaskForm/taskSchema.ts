import { z } from 'zod';

import type { TaskChanges, TaskCreate, TaskDetail } from '../../services/generated/api';
import { zTaskCreate, zUserReference } from '../../services/generated/zod.gen';
import { requireText } from '../../utils/validation';

export const taskSchema = zTaskCreate.pick({ description: true, priority: true }).extend({
  title: requireText(zTaskCreate.shape.title, 'tasks.form.titleRequired'),
  assignee: zUserReference,
  dueAt: z.date(),
});

export type TaskFormValues = z.input<typeof taskSchema>;

export type TaskFields = Pick<TaskCreate, keyof TaskChanges>;

export function toTaskFields({ assignee, dueAt, ...values }: TaskFormValues): TaskFields {
  return { ...values, assigneeId: assignee.id, dueAt: dueAt.toISOString() };
}

export function buildTaskFormValues({
  title,
  description,
  assignee,
  dueAt,
  priority,
}: TaskDetail): TaskFormValues {
  return { title, description, assignee, dueAt: new Date(dueAt), priority };
}
