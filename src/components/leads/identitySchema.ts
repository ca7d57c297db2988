import { z } from 'zod';

import type { LeadSubject } from '../../services/generated/api';
import { zLeadCreate } from '../../services/generated/zod.gen';
import { toAsciiDigits } from '../../utils/numbers';
import { requireText, withMessage } from '../../utils/validation';

function isValidYear(year: number | null): boolean {
  return (
    year === null || (zLeadCreate.shape.year.safeParse(year).success && year <= new Date().getFullYear())
  );
}

/** The server treats a number without a digit from 1 to 9, such as "NA", as a placeholder. */
export const requiredRegistrationSchema = z
  .string()
  .trim()
  .min(1, { ...withMessage('errors.registration_required'), abort: true })
  .refine(text => /[1-9]/.test(toAsciiDigits(text)), withMessage('leads.form.numberRequired'))
  .pipe(zLeadCreate.shape.registrationNumber.nonoptional());

/** The details that identify a vehicle and its seller. */
export const identitySchema = zLeadCreate
  .pick({ registrationNumber: true, make: true, model: true, fuel: true })
  .extend({
    customerName: requireText(zLeadCreate.shape.customerName, 'leads.form.nameRequired'),
    isUnregistered: z.boolean().optional(),
    confirmsClosedOrder: z.boolean().optional(),
    year: z
      .string()
      .trim()
      .transform(text => (text ? Number(toAsciiDigits(text)) : null))
      .refine(isValidYear, withMessage('leads.form.yearInvalid')),
  });

export type IdentityFormValues = z.input<typeof identitySchema>;

/** Returns `subject` as `identitySchema` outputs it. */
export function toIdentityFields({
  customerName,
  registrationNumber,
  isUnregistered,
  make,
  model,
  year,
  fuel,
}: LeadSubject) {
  return {
    customerName,
    registrationNumber: registrationNumber ?? '',
    isUnregistered,
    make,
    model,
    year,
    fuel,
  };
}

export function buildIdentityFormValues(subject: LeadSubject): IdentityFormValues {
  return { ...toIdentityFields(subject), year: String(subject.year ?? '') };
}
