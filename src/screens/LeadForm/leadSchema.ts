import { z } from 'zod';

import type { LeadDetail } from '../../services/generated/api';
import { zLeadFields } from '../../services/generated/zod.gen';
import { formatAmount, moneySchema } from '../../utils/money';
import { toAsciiDigits } from '../../utils/numbers';
import { translateTextCodes } from '../../utils/translateTextCodes';
import { phoneSchema, requireText, withMessage } from '../../utils/validation';

function isValidYear(year: number | null): boolean {
  return (
    year === null || (zLeadFields.shape.year.safeParse(year).success && year <= new Date().getFullYear())
  );
}

export const leadSchema = zLeadFields.extend({
  customerName: requireText(zLeadFields.shape.customerName, 'leads.form.nameRequired'),
  phone: phoneSchema.pipe(zLeadFields.shape.phone),
  quotedPricePaise: moneySchema,
  year: z
    .string()
    .trim()
    .transform(text => (text ? Number(toAsciiDigits(text)) : null))
    .refine(isValidYear, withMessage('leads.form.yearInvalid')),
});

export type LeadFormValues = z.input<typeof leadSchema>;

export function buildLeadFormValues(lead?: LeadDetail): LeadFormValues {
  return {
    phone: lead?.formattedPhone ?? '',
    customerName: lead?.customerName ?? '',
    source: lead?.source ?? 'call',
    registrationNumber: lead?.registrationNumber ?? '',
    make: lead?.make ?? '',
    model: lead?.model ?? '',
    year: String(lead?.year ?? ''),
    fuel: lead?.fuel ?? null,
    quotedPricePaise: formatAmount(lead?.quotedPricePaise ?? null),
    address: lead?.address ?? '',
    notes: translateTextCodes(lead?.notes ?? ''),
  };
}
