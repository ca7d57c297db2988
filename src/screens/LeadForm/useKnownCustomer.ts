import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import type { LeadFormValues } from './leadSchema';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/useSearch';
import type { KnownCustomer } from '../../services/generated/api';
import { useFindKnownCustomerQuery } from '../../services/leadsApi';
import { phoneSchema } from '../../utils/validation';

const UNKNOWN_CUSTOMER: KnownCustomer = { customerName: '', address: '' };

/** Fills in the name and address of a known phone, and removes them when it changes. Typed text is kept. */
export function useKnownCustomer(isEnabled: boolean): void {
  const { control, getValues, setValue } = useFormContext<LeadFormValues>();
  const [phone] = useDebounce(useWatch({ control, name: 'phone' }), SEARCH_DEBOUNCE_MS);
  const { currentData } = useFindKnownCustomerQuery(
    { phone },
    { skip: !isEnabled || !phoneSchema.safeParse(phone).success },
  );
  const customer = currentData ?? UNKNOWN_CUSTOMER;
  const filledCustomer = useRef(UNKNOWN_CUSTOMER);

  useEffect(() => {
    for (const fieldName of ['customerName', 'address'] as const) {
      const currentValue = getValues(fieldName) ?? '';
      const newValue = customer[fieldName];
      const isTyped = currentValue !== '' && currentValue !== filledCustomer.current[fieldName];
      if (!isTyped && newValue !== currentValue) {
        setValue(fieldName, newValue, { shouldDirty: true, shouldValidate: newValue !== '' });
      }
    }
    filledCustomer.current = customer;
  }, [customer, getValues, setValue]);
}
