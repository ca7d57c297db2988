import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerSection } from './CustomerSection';
import { OptionalSectionTitle } from './OptionalSectionTitle';
import { VehicleSection } from './VehicleSection';
import { isFieldEditable, type LeadFieldName } from './editableFields';
import { buildLeadSchema, type LeadFields, type LeadFormValues, toLeadFields } from './leadSchema';
import { SubjectCard } from '../../components/SubjectCard';
import type { FormActionsProps } from '../../components/form/FormActions';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useInitialError } from '../../components/form/useInitialError';
import type { RegistrationRejection } from '../../components/leads/RegistrationFields';
import { Notice } from '../../components/ui/Notice';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { ApiError } from '../../services/apiError';
import type { LeadChanges, LeadDetail } from '../../services/generated/api';

interface LeadFormProps extends Pick<FormActionsProps, 'earlierAttempt' | 'sendLater'> {
  title: string;
  defaultValues: LeadFormValues;
  /** The lead being edited. */
  lead?: LeadDetail;
  initialError?: ApiError | null;
  onSave(fields: LeadFields, changes: LeadChanges): Promise<SubmitResult>;
}

const TEXT_FIELD_ORDER: LeadFieldName[] = [
  'phone',
  'customerName',
  'secondPhone',
  'registrationNumber',
  'make',
  'model',
  'year',
  'quotedPricePaise',
  'address',
  'notes',
];
// The return key skips these, because they may be collapsed.
const COLLAPSIBLE_FIELD_NAMES: LeadFieldName[] = ['secondPhone', 'quotedPricePaise'];

/** Explains why the form omits some fields of `lead`. */
function LockedDetails({ lead }: { lead: LeadDetail }) {
  const { t } = useTranslation();
  if (lead.canEdit && !lead.isIdentityLocked) {
    return null;
  }
  return (
    <>
      <SubjectCard subject={lead} />
      {!lead.canEdit && (
        <Notice
          tone="info"
          icon="lock-closed"
          title={t('leads.form.windowClosedTitle')}
          message={t('leads.form.windowClosedMessage')}
        />
      )}
      {lead.isIdentityLocked && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          title={t('leads.form.identityLockedTitle')}
          message={t('leads.form.identityLockedMessage')}
        />
      )}
    </>
  );
}

export function LeadForm({ defaultValues, lead, initialError, onSave, ...screenProps }: LeadFormProps) {
  const { t } = useTranslation();
  const { permissions, phoneRegion } = useProfile();
  const navigation = useStackNavigation();
  const form = useZodForm(buildLeadSchema(phoneRegion), defaultValues);
  const { control, formState, setFocus } = form;
  const discardGuard = useDiscardGuard(formState.isDirty || formState.isSubmitting);
  // A live update must neither change what counts as edited nor hide a field that holds the user's input.
  const [initialLead] = useState(lead);
  const trackChanges = useChangeTracker<LeadFields>(lead && toLeadFields(lead));
  const [rejection, setRejection] = useState<RegistrationRejection>();
  useInitialError(initialError, error => setFieldError(form.setError, error));

  function isEditable(fieldName: LeadFieldName): boolean {
    const isVisible = fieldName !== 'quotedPricePaise' || permissions.canViewQuotes;
    return isVisible && isFieldEditable(fieldName, initialLead);
  }

  function focusAfter(fieldName: LeadFieldName): void {
    const nextName = TEXT_FIELD_ORDER.slice(TEXT_FIELD_ORDER.indexOf(fieldName) + 1).find(
      name => isEditable(name) && !COLLAPSIBLE_FIELD_NAMES.includes(name),
    );
    if (nextName) {
      setFocus(nextName);
    }
  }

  const submitForm = form.handleSubmit(async fields => {
    const result = await onSave(fields, trackChanges(fields));
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setRejection({ error: result.error, registrationNumber: fields.registrationNumber });
      setFieldError(form.setError, result.error);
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
      {initialLead && <LockedDetails lead={initialLead} />}
      <FormProvider {...form}>
        <CustomerSection lead={lead} isEditable={isEditable} focusAfter={focusAfter} />
        <VehicleSection lead={lead} isEditable={isEditable} focusAfter={focusAfter} rejection={rejection} />
      </FormProvider>
      {isEditable('address') && isEditable('notes') && (
        <OptionalSectionTitle title={t('leads.form.otherSection')} />
      )}
      {isEditable('address') && (
        <TextField
          control={control}
          name="address"
          label={t('leads.form.address')}
          placeholder={t('forms.examples.address')}
          autoCapitalize="words"
          autoComplete="off"
          multiline
        />
      )}
      {isEditable('notes') && (
        <TextField
          control={control}
          name="notes"
          label={t('leads.form.notes')}
          placeholder={t('forms.examples.leadNotes')}
          multiline
        />
      )}
    </FormScreen>
  );
}
