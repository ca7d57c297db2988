import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeadSheetProps } from './types';
import { FormSheet } from '../../components/form/FormSheet';
import { setFieldError } from '../../components/form/setFieldError';
import { CategoryField } from '../../components/leads/CategoryField';
import { QuoteField } from '../../components/pricing/QuoteField';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useZodForm } from '../../hooks/useZodForm';
import type { LeadChanges } from '../../services/generated/api';
import { zLeadCreate } from '../../services/generated/zod.gen';
import { useUpdateLeadMutation } from '../../services/leadsApi';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';
import { formatAmount, moneySchema } from '../../utils/money';

const quoteSchema = zLeadCreate.pick({ category: true }).extend({ quotedPricePaise: moneySchema });

export function QuoteSheet({ lead, onClose }: LeadSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [updateLead] = useUpdateLeadMutation();
  const { category = null, quotedPricePaise, make, model } = lead;
  // A live update must not hide a field that holds the user's input.
  const [isCategoryEditable] = useState(lead.canEdit || !category);
  const trackChanges = useChangeTracker<LeadChanges>({ category, quotedPricePaise });
  const { control, formState, handleSubmit, setError, watch } = useZodForm(quoteSchema, {
    category,
    quotedPricePaise: formatAmount(quotedPricePaise),
  });

  const submitForm = handleSubmit(async fields => {
    const result = await awaitMutation(
      updateLead({ leadId: lead.id, leadChanges: trackChanges(fields) }),
      t('pricing.quoteSaved'),
    );
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={joinDetails(t('pricing.quote'), formatMakeAndModel(lead))}
      submitLabel={t('pricing.saveQuote')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {isCategoryEditable && <CategoryField control={control} name="category" />}
      <QuoteField
        control={control}
        name="quotedPricePaise"
        vehicle={{ category: watch('category'), make, model }}
      />
    </FormSheet>
  );
}
