import { z } from 'zod';

import type { AccountDetail } from '../../services/generated/api';
import { zAccountChanges, zRole } from '../../services/generated/zod.gen';
import { profileSchema } from '../../utils/accountSchemas';
import { withMessage } from '../../utils/validation';

export const userSchema = profileSchema.extend({
  email: z
    .string()
    .trim()
    .refine(
      text => zAccountChanges.shape.email.safeParse(text).success,
      withMessage('admin.form.emailInvalid'),
    ),
  role: z.enum(zRole.options, withMessage('admin.form.roleRequired')),
  // The empty string is the "None" option.
  departmentId: z.string().transform(id => id || null),
  pickupAgentId: zAccountChanges.shape.pickupAgentId,
});

export type UserFormValues = z.input<typeof userSchema>;
export type UserFormOutput = z.output<typeof userSchema>;

export function buildUserFormValues(account?: AccountDetail): Partial<UserFormValues> {
  return {
    name: account?.name ?? '',
    email: account?.email ?? '',
    phone: account?.formattedPhone ?? '',
    role: account?.role,
    departmentId: account?.department?.id ?? '',
  };
}

export function toUserFields(account?: AccountDetail): Partial<UserFormOutput> {
  return account ? { ...buildUserFormValues(account), departmentId: account.department?.id ?? null } : {};
}
