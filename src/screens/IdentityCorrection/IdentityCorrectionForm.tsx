import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { ModelFields } from '../../components/leads/ModelFields';
import { RegistrationFields, type RegistrationRejection } from '../../components/leads/RegistrationFields';
import {
  buildIdentityFormValues,
  identitySchema,
  toIdentityFields,
} from '../../components/leads/identitySchema';
import { Notice } from '../../components/ui/Notice';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToast } from '../../hooks/useToast';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { VehicleDetail } from '../../services/generated/api';
import { zIdentityCorrection } from '../../services/generated/zod.gen';
import { useCorrectIdentityMutation } from '../../services/vehiclesApi';
import { formatVehicleDescription, joinDetails } from '../../utils/formatting';
import { requireText } from '../../utils/validation';

const correctionSchema = identitySchema.extend({
  reason: requireText(zIdentityCorrection.shape.reason, 'common.reason.required'),
});

export function IdentityCorrectionForm({ vehicle: { id: vehicleId, subject } }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const awaitMutation = useAwaitMutation();
  const [correctIdentity] = useCorrectIdentityMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const trackChanges = useChangeTracker<z.output<typeof identitySchema>>(toIdentityFields(subject));
  const [rejection, setRejection] = useState<RegistrationRejection>();
  const form = useZodForm(correctionSchema, { ...buildIdentityFormValues(subject), reason: '' });
  const { control, formState, setFocus } = form;
  const discardGuard = useDiscardGuard(formState.isDirty || formState.isSubmitting);
  const summary = joinDetails(
    subject.registrationNumber,
    subject.customerName,
    formatVehicleDescription(subject),
  );

  const submitForm = form.handleSubmit(async ({ reason, ...fields }) => {
    const changes = trackChanges(fields);
    if (Object.keys(changes).length === 0) {
      showToast({ type: 'error', text: t('vehicles.identity.unchanged') });
      return;
    }
    const result = await attemptWrite(id =>
      awaitMutation(
        correctIdentity({ vehicleId, identityCorrection: { ...changes, id, reason } }),
        t('vehicles.correction.saved'),
      ),
    );
    if (result.status === 'sent') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setRejection({ error: result.error, registrationNumber: fields.registrationNumber });
      setFieldError(form.setError, result.error);
    }
  });

  return (
    <FormScreen
      title={t('vehicles.identity.action')}
      submitLabel={t('vehicles.correction.save')}
      isSubmitting={formState.isSubmitting}
      earlierAttempt={savedId ? { summary } : undefined}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <Notice tone="info" icon="information-circle" title={t('vehicles.identity.notice')} />
      <TextField
        control={control}
        name="customerName"
        label={t('vehicles.identity.seller')}
        placeholder={t('forms.examples.customerName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => setFocus('registrationNumber')}
      />
      <FormProvider {...form}>
        <RegistrationFields canBeUnregistered rejection={rejection} onNext={() => setFocus('make')} />
        <ModelFields onNext={() => setFocus('reason')} />
      </FormProvider>
      <TextField
        control={control}
        name="reason"
        label={t('vehicles.correction.reason')}
        placeholder={t('forms.examples.correctionReason')}
        multiline
      />
    </FormScreen>
  );
}
