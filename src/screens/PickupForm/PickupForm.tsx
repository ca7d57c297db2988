import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentField } from './AgentField';
import { LocalityField } from './LocalityField';
import { type PickupFields, type PickupFormValues, pickupSchema } from './pickupSchema';
import { SubjectCard } from '../../components/SubjectCard';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import type { EarlierAttempt } from '../../components/form/FormActions';
import { FormScreen } from '../../components/form/FormScreen';
import { OptionalFields } from '../../components/form/OptionalFields';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { LocalityMap } from '../../components/pickups/LocalityMap';
import type { MutationResult } from '../../hooks/useAwaitMutation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { LeadSubject } from '../../services/generated/api';
import { zPickupSlot, zTransportMethod } from '../../services/generated/zod.gen';

interface PickupFormProps {
  title: string;
  submitLabel: string;
  subject: LeadSubject;
  /** Rendered below the subject. */
  notices: ReactNode;
  defaultValues: PickupFormValues;
  earlierAttempt?: EarlierAttempt;
  onSave(fields: PickupFields): Promise<MutationResult<{ id: string }>>;
  onSaved(pickupId: string): void;
}

export function PickupForm({
  subject,
  notices,
  defaultValues,
  onSave,
  onSaved,
  ...screenProps
}: PickupFormProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { clearErrors, control, formState, handleSubmit, setError, setValue, watch } = useZodForm(
    pickupSchema,
    defaultValues,
  );
  const discardGuard = useDiscardGuard(formState.isDirty || formState.isSubmitting);
  const date = dates.formatCalendarDate(watch('day'));
  const selectedLocality = watch('locality');

  // Clear a `slot_in_past` error when the date changes, because it applied to the previous date.
  useEffect(() => clearErrors('slot'), [clearErrors, date]);

  const submitForm = handleSubmit(
    async ({ slot, agentId, locality, street, instructions, transportMethod }) => {
      const result = await onSave({
        date,
        slot,
        agentId,
        localityId: locality.id,
        street,
        instructions,
        transportMethod,
      });
      if (result.status === 'sent') {
        discardGuard.allowLeaving();
        onSaved(result.data.id);
      } else {
        setFieldError(setError, result.error, { date: 'day', userId: 'agentId' });
      }
    },
  );

  return (
    <FormScreen
      {...screenProps}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <SubjectCard subject={subject} />
      {notices}
      <DateField
        control={control}
        name="day"
        mode="date"
        label={t('pickups.form.date')}
        minimumDate={dates.now}
      />
      <ChoiceField
        control={control}
        name="slot"
        label={t('pickups.form.slot')}
        options={zPickupSlot.options.map(value => ({ value, label: t(`pickups.slots.${value}`) }))}
      />
      <AgentField control={control} date={date} slot={watch('slot')} />
      <LocalityField
        control={control}
        street={watch('street')}
        onChangeStreet={street => setValue('street', street)}
      />
      <TextField
        control={control}
        name="street"
        label={t('pickups.form.street')}
        placeholder={t('forms.examples.street')}
        autoCapitalize="words"
        autoComplete="off"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {selectedLocality && <LocalityMap locality={selectedLocality} />}
      <OptionalFields
        label={t('forms.optional.pickup')}
        hint={t('forms.optional.pickupHint')}
        hasValue={watch(['transportMethod', 'instructions']).some(Boolean)}
      >
        <ChoiceField
          isClearable
          control={control}
          name="transportMethod"
          label={t('pickups.form.transport')}
          options={zTransportMethod.options.map(value => ({
            value,
            label: t(`pickups.transportMethods.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="instructions"
          label={t('pickups.form.instructions')}
          placeholder={t('pickups.form.instructionsPlaceholder')}
          multiline
        />
      </OptionalFields>
    </FormScreen>
  );
}
