import { z } from 'zod';

import {
  buildIdentityFormValues,
  identitySchema,
  toIdentityFields,
} from '../../components/leads/identitySchema';
import type { LeadDetail } from '../../services/generated/api';
import { zLeadCreate } from '../../services/generated/zod.gen';
import { formatAmount, moneySchema } from '../../utils/money';
import { hasImpossibleLength } from '../../utils/phones';
import { phoneSchema, withMessage } from '../../utils/validation';

export function buildLeadSchema(phoneRegion: string | undefined) {
  const leadPhoneSchema = phoneSchema
    .refine(text => !hasImpossibleLength(text, phoneRegion), withMessage('offline.phoneLength'))
    .pipe(zLeadCreate.shape.phone);
  return identitySchema.extend({
    ...zLeadCreate.pick({ source: true, category: true, address: true, notes: true }).shape,
    phone: leadPhoneSchema,
    secondPhone: z
      .string()
      .transform(text => text.trim() || null)
      .pipe(leadPhoneSchema.nullable()),
    quotedPricePaise: moneySchema,
  });
}

type LeadSchema = ReturnType<typeof buildLeadSchema>;
export type LeadFormValues = z.input<LeadSchema>;
export type LeadFields = z.output<LeadSchema>;

export const EMPTY_LEAD_VALUES: LeadFormValues = {
  phone: '',
  customerName: '',
  secondPhone: '',
  source: 'call',
  category: null,
  registrationNumber: '',
  make: '',
  model: '',
  year: '',
  fuel: null,
  quotedPricePaise: '',
  address: '',
  notes: '',
};

/** Returns `lead` as `LeadSchema` outputs it. */
export function toLeadFields(lead: LeadDetail): LeadFields {
  const { formattedPhone, source, quotedPricePaise, address, notes } = lead;
  return {
    ...toIdentityFields(lead),
    phone: formattedPhone,
    secondPhone: lead.formattedSecondPhone ?? null,
    source,
    category: lead.category ?? null,
    quotedPricePaise,
    address,
    notes,
  };
}

export function buildLeadFormValues(lead: LeadDetail): LeadFormValues {
  return {
    ...toLeadFields(lead),
    ...buildIdentityFormValues(lead),
    secondPhone: lead.formattedSecondPhone ?? '',
    quotedPricePaise: formatAmount(lead.quotedPricePaise),
  };
}
