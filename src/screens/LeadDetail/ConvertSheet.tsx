import type { TFunction } from 'i18next';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeadSheetProps } from './types';
import { conversionSchema, useConversion } from './useConversion';
import { FormSheet } from '../../components/form/FormSheet';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { DuplicateWarning } from '../../components/leads/DuplicateWarning';
import { RegistrationFields, type RegistrationRejection } from '../../components/leads/RegistrationFields';
import { Text } from '../../components/ui/Text';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import type { VehicleDetail } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';
import { formatAmount, formatMoney } from '../../utils/money';

function describeOrder({ subject, agreedPricePaise, isDropOff }: VehicleDetail, t: TFunction): string {
  return joinDetails(
    subject.registrationNumber,
    agreedPricePaise === null ? t('payments.noPrice') : formatMoney(agreedPricePaise),
    isDropOff && t('pickups.dropOff.title'),
  );
}

/** Renders the conversion form, which also serves as its confirmation. */
export function ConvertSheet({ lead, onClose }: LeadSheetProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { saveConversion, savedVehicle } = useConversion(lead);
  const [rejection, setRejection] = useState<RegistrationRejection>();
  const form = useZodForm(conversionSchema, {
    registrationNumber: lead.registrationNumber ?? '',
    isUnregistered: lead.isUnregistered,
    agreedPricePaise: formatAmount(lead.quotedPricePaise),
    isDropOff: false,
  });
  const confirmLabel = t(form.watch('isDropOff') ? 'pickups.dropOff.convert' : 'leads.convert.confirm');

  const submitForm = form.handleSubmit(async conversion => {
    const result = await saveConversion(conversion);
    if (result.status === 'sent') {
      onClose();
      // The vehicle may have inherited a hold, or a colleague may have booked its pickup in the meantime.
      navigation.navigate(
        result.data.canBookPickup && !conversion.isDropOff ? 'BookPickup' : 'VehicleDetail',
        {
          vehicleId: result.data.id,
        },
      );
    } else {
      if (result.error.registrationNumber) {
        form.setValue('registrationNumber', result.error.registrationNumber);
      }
      setRejection({ error: result.error, registrationNumber: conversion.registrationNumber });
      setFieldError(form.setError, result.error);
    }
  });

  return (
    <FormSheet
      title={t('leads.convert.title')}
      submitLabel={savedVehicle ? t('common.saveChanges') : confirmLabel}
      formState={form.formState}
      earlierAttempt={savedVehicle && { summary: describeOrder(savedVehicle, t) }}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="neutral">{t('leads.convert.message')}</Text>
      <FormProvider {...form}>
        <RegistrationFields
          canBeUnregistered
          rejection={rejection}
          warning={
            <DuplicateWarning
              field="registrationNumber"
              value={form.watch('registrationNumber')}
              editedLeadId={lead.id}
            />
          }
          onNext={() => form.setFocus('agreedPricePaise')}
        />
      </FormProvider>
      <TextField
        control={form.control}
        name="agreedPricePaise"
        label={t('payments.price.label')}
        isOptional
        placeholder={t('forms.examples.price')}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      <SwitchField
        control={form.control}
        name="isDropOff"
        label={t('pickups.dropOff.title')}
        hint={t('pickups.dropOff.hint')}
      />
    </FormSheet>
  );
}
