import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SectionProps } from './editableFields';
import type { LeadFormValues } from './leadSchema';
import { useKnownCustomer } from './useKnownCustomer';
import { ChoiceField } from '../../components/form/ChoiceField';
import { OptionalFields } from '../../components/form/OptionalFields';
import { TextField } from '../../components/form/TextField';
import { DuplicateWarning } from '../../components/leads/DuplicateWarning';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { zLeadSource } from '../../services/generated/zod.gen';

/** Autofill is off in these fields, because it would offer the staff member's own details. */
export function CustomerSection({ lead, isEditable, focusAfter }: SectionProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<LeadFormValues>();
  const { defaultValues, dirtyFields } = useFormState({ control });
  const [phone, secondPhone] = useWatch({ control, name: ['phone', 'secondPhone'] });
  // An edit and Add another vehicle start with a customer, whose phones are known to have a lead.
  const isNewCustomer = !defaultValues?.customerName;
  useKnownCustomer(isNewCustomer);

  return (
    <>
      {isEditable('phone') && (
        <>
          <SectionTitle title={t('leads.form.customerSection')} />
          <TextField
            control={control}
            name="phone"
            label={t('leads.form.phone')}
            placeholder={t('forms.examples.phone')}
            inputMode="tel"
            autoComplete="off"
            autoFocus={isNewCustomer && !defaultValues?.phone}
            onNext={() => focusAfter('phone')}
          />
          {(isNewCustomer || dirtyFields.phone) && (
            <DuplicateWarning field="phone" value={phone} editedLeadId={lead?.id} />
          )}
        </>
      )}
      {isEditable('customerName') && (
        <TextField
          control={control}
          name="customerName"
          label={t('leads.form.name')}
          placeholder={t('forms.examples.customerName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={isNewCustomer && Boolean(defaultValues?.phone)}
          onNext={() => focusAfter('customerName')}
        />
      )}
      {isEditable('secondPhone') && (
        <OptionalFields label={t('forms.optional.secondPhone')} hasValue={secondPhone !== ''}>
          <TextField
            control={control}
            name="secondPhone"
            label={t('leads.form.secondPhone')}
            isOptional
            placeholder={t('forms.examples.phone')}
            inputMode="tel"
            autoComplete="off"
            autoFocus={secondPhone === ''}
            onNext={() => focusAfter('secondPhone')}
          />
        </OptionalFields>
      )}
      {dirtyFields.secondPhone && (
        <DuplicateWarning field="phone" value={secondPhone} editedLeadId={lead?.id} />
      )}
      {isEditable('source') && (
        <ChoiceField
          control={control}
          name="source"
          label={t('leads.form.source')}
          options={zLeadSource.options.map(value => ({ value, label: t(`leads.sources.${value}`) }))}
        />
      )}
    </>
  );
}
