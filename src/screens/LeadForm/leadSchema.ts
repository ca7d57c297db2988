import { z } from 'zod';

import {
  buildIdentityFormValues,
  identitySchema,
  toIdentityFields,
} from '../../components/leads/identitySchema';
import type { LeadDetail } from '../../services/generated/api';
import { zLeadCreate } from '../../services/generated/zod.gen';
import { formatAmount, moneySchema } from '../../utils/money';
import { phoneSchema } from '../../utils/validation';

export const leadSchema = identitySchema.extend({
  ...zLeadCreate.pick({ source: true, category: true, address: true, notes: true }).shape,
  phone: phoneSchema.pipe(zLeadCreate.shape.phone),
  secondPhone: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(phoneSchema.pipe(zLeadCreate.shape.phone).nullable()),
  quotedPricePaise: moneySchema,
});

export type LeadFormValues = z.input<typeof leadSchema>;
export type LeadFields = z.output<typeof leadSchema>;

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

/** Returns `lead` as `leadSchema` outputs it. */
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
