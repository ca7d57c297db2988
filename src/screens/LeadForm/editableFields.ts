import type { LeadFormValues } from './leadSchema';
import type { LeadDetail, OptionalLeadField } from '../../services/generated/api';

export type LeadFieldName = keyof LeadFormValues;

const FIELD_NAMES: Record<OptionalLeadField, LeadFieldName> = {
  second_phone: 'secondPhone',
  category: 'category',
  registration_number: 'registrationNumber',
  make: 'make',
  model: 'model',
  year: 'year',
  fuel: 'fuel',
  quoted_price_paise: 'quotedPricePaise',
  address: 'address',
  notes: 'notes',
};
const IDENTITY_FIELD_NAMES: LeadFieldName[] = [
  'customerName',
  'registrationNumber',
  'make',
  'model',
  'year',
  'fuel',
];

/** Returns whether the user may set the field of `lead`. Every field of a new lead is editable. */
export function isFieldEditable(fieldName: LeadFieldName, lead: LeadDetail | undefined): boolean {
  if (!lead) {
    return true;
  }
  if (lead.isIdentityLocked && IDENTITY_FIELD_NAMES.includes(fieldName)) {
    return false;
  }
  return lead.canEdit || (lead.fillableFields ?? []).some(field => FIELD_NAMES[field] === fieldName);
}

/** What each section of the lead form needs to know about the others. */
export interface SectionProps {
  /** The lead being edited. */
  lead?: LeadDetail;
  isEditable(fieldName: LeadFieldName): boolean;
  /** Focuses the first editable text field after `fieldName`. */
  focusAfter(fieldName: LeadFieldName): void;
}
