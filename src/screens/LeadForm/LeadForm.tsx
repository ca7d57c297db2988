import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type LeadFields, type LeadFormValues, leadSchema, toLeadFields } from './leadSchema';
import { SubjectCard } from '../../components/SubjectCard';
import { ChoiceField } from '../../components/form/ChoiceField';
import type { FormActionsProps } from '../../components/form/FormActions';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { DuplicateWarning } from '../../components/leads/DuplicateWarning';
import { ModelFields } from '../../components/leads/ModelFields';
import { RegistrationFields, type RegistrationRejection } from '../../components/leads/RegistrationFields';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { DuplicateMatch, LeadChanges, LeadDetail } from '../../services/generated/api';
import { zLeadSource } from '../../services/generated/zod.gen';

interface LeadFormProps extends Pick<FormActionsProps, 'earlierAttempt' | 'sendLater'> {
  title: string;
  defaultValues: LeadFormValues;
  /** The lead being edited. */
  lead?: LeadDetail;
  onSave(fields: LeadFields, changes: LeadChanges): Promise<SubmitResult>;
}

function LockedIdentity({ lead }: { lead: LeadDetail }) {
  const { t } = useTranslation();

  return (
    <>
      <SubjectCard subject={lead} />
      <Notice
        tone="neutral"
        icon="lock-closed"
        title={t('leads.form.identityLockedTitle')}
        message={t('leads.form.identityLockedMessage')}
      />
    </>
  );
}

export function LeadForm({ defaultValues, lead, onSave, ...screenProps }: LeadFormProps) {
  const { t } = useTranslation();
  const { permissions } = useProfile();
  const navigation = useStackNavigation();
  const form = useZodForm(leadSchema, defaultValues);
  const { control, formState, setFocus, watch } = form;
  const discardGuard = useDiscardGuard(formState.isDirty || formState.isSubmitting);
  // A live update must neither change what counts as edited nor hide a field that holds the user's input.
  const [initialLead] = useState(lead);
  const trackChanges = useChangeTracker<LeadFields>(lead && toLeadFields(lead));
  const [rejection, setRejection] = useState<RegistrationRejection>();
  const isIdentityLocked = lead && initialLead?.isIdentityLocked;
  const optionalLabel = (
    <Text variant="small" color="neutral">
      {t('common.optional')}
    </Text>
  );

  const renderDuplicateWarning = (field: DuplicateMatch['matchedField']) =>
    (!lead || formState.dirtyFields[field]) && (
      <DuplicateWarning field={field} value={watch(field)} editedLeadId={lead?.id} />
    );

  const submitForm = form.handleSubmit(async fields => {
    const result = await onSave(fields, trackChanges(fields));
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setRejection({ error: result.error, registrationNumber: fields.registrationNumber });
      setFieldError(form.setError, result.error, {
        invalid_phone: 'phone',
        registration_locked: 'registrationNumber',
        registration_required: 'registrationNumber',
      });
    }
  });

  return (
    <FormScreen
      {...screenProps}
      submitLabel={t('leads.form.save')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <SectionTitle title={t('leads.form.customerSection')} />
      {/* Autofill is off in this form, because it would offer the staff member's own details. */}
      <TextField
        control={control}
        name="phone"
        label={t('leads.form.phone')}
        inputMode="tel"
        autoComplete="off"
        autoFocus={!lead && defaultValues.phone === ''}
        onNext={() => setFocus(isIdentityLocked ? 'address' : 'customerName')}
      />
      {renderDuplicateWarning('phone')}
      {!isIdentityLocked && (
        <TextField
          control={control}
          name="customerName"
          label={t('leads.form.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={!lead && defaultValues.phone !== ''}
          onNext={() => setFocus('registrationNumber')}
        />
      )}
      <ChoiceField
        control={control}
        name="source"
        label={t('leads.form.source')}
        options={zLeadSource.options.map(value => ({ value, label: t(`leads.sources.${value}`) }))}
      />

      <SectionTitle title={t('leads.form.vehicleSection')} action={!isIdentityLocked && optionalLabel} />
      {isIdentityLocked ? (
        <LockedIdentity lead={lead} />
      ) : (
        <FormProvider {...form}>
          <RegistrationFields
            canBeUnregistered={Boolean(lead?.vehicleId)}
            rejection={rejection}
            warning={renderDuplicateWarning('registrationNumber')}
            onNext={() => setFocus('make')}
          />
          <ModelFields onNext={() => setFocus(permissions.canViewQuotes ? 'quotedPricePaise' : 'address')} />
        </FormProvider>
      )}
      {permissions.canViewQuotes && (
        <TextField
          control={control}
          name="quotedPricePaise"
          label={t('payments.quotedPrice')}
          inputMode="decimal"
          selectTextOnFocus
          onNext={() => setFocus('address')}
        />
      )}

      <SectionTitle title={t('leads.form.otherSection')} action={optionalLabel} />
      <TextField
        control={control}
        name="address"
        label={t('leads.form.address')}
        autoCapitalize="words"
        autoComplete="off"
        multiline
      />
      <TextField control={control} name="notes" label={t('leads.form.notes')} multiline />
    </FormScreen>
  );
}
