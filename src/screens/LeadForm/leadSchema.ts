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
  ...zLeadCreate.pick({ source: true, address: true, notes: true }).shape,
  phone: phoneSchema.pipe(zLeadCreate.shape.phone),
  quotedPricePaise: moneySchema,
});

export type LeadFormValues = z.input<typeof leadSchema>;
export type LeadFields = z.output<typeof leadSchema>;

export const EMPTY_LEAD_VALUES: LeadFormValues = {
  phone: '',
  customerName: '',
  source: 'call',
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
    source,
    quotedPricePaise,
    address,
    notes: notes,
  };
}

export function buildLeadFormValues(lead: LeadDetail): LeadFormValues {
  return {
    ...toLeadFields(lead),
    ...buildIdentityFormValues(lead),
    quotedPricePaise: formatAmount(lead.quotedPricePaise),
  };
}
