import { z } from 'zod';

import { hasLetterOrDigit, phoneSchema, withMessage } from './validation';
import { zCredentials, zInvitation, zPasswordChange } from '../services/generated/zod.gen';

export const loginEmailSchema = z
  .string()
  .trim()
  .includes('@', withMessage('account.signIn.emailInvalid'))
  .pipe(zCredentials.shape.email);

const { newPassword } = zPasswordChange.shape;

export const newPasswordSchema = z
  .string()
  // The server counts code points, where `length` counts UTF-16 units.
  .refine(text => [...text].length >= Number(newPassword.minLength), withMessage('account.password.tooShort'))
  .pipe(newPassword);

export const displayNameSchema = z
  .string()
  .trim()
  .refine(hasLetterOrDigit, withMessage('account.profile.nameRequired'))
  .pipe(zInvitation.shape.name);

export const profileSchema = z.object({
  name: displayNameSchema,
  phone: z
    .string()
    .trim()
    .refine(text => text === '' || phoneSchema.safeParse(text).success, withMessage('errors.invalid_phone')),
});
