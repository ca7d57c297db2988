import { type ReactNode, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IdentityFormValues } from './identitySchema';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ApiError } from '../../services/apiError';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { Notice } from '../ui/Notice';

/** The server's answer to the last submission, with the number that was submitted. */
export interface RegistrationRejection {
  error: ApiError;
  registrationNumber?: string;
}

interface RegistrationFieldsProps {
  canBeUnregistered: boolean;
  rejection?: RegistrationRejection;
  /** Shown below the number, unless the server has reported a conflict with another order. */
  warning?: ReactNode;
  onNext(): void;
}

/**
 * Renders the registration or chassis number of the enclosing `FormProvider`, with its conflict with another
 * order.
 */
export function RegistrationFields({
  canBeUnregistered,
  rejection,
  warning,
  onNext,
}: RegistrationFieldsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { control, setError } = useFormContext<IdentityFormValues>();
  const [registrationNumber, isUnregistered] = useWatch({
    control,
    name: ['registrationNumber', 'isUnregistered'],
  });
  const isRejectedNumber = rejection?.registrationNumber?.trim() === registrationNumber?.trim();
  const { code, vehicleId } = (isRejectedNumber && rejection?.error) || {};

  // The field has no message of its own, because the notice below it names the cause.
  useEffect(() => {
    if (rejection?.error.code === 'registration_in_process') {
      setError('registrationNumber', { type: rejection.error.code }, { shouldFocus: true });
    }
  }, [rejection, setError]);

  return (
    <>
      <TextField
        control={control}
        name="registrationNumber"
        label={t(isUnregistered ? 'leads.form.chassisNumber' : 'leads.form.registration')}
        placeholder={t(isUnregistered ? 'forms.examples.chassisNo' : 'forms.examples.registration')}
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={onNext}
      />
      {code && vehicleId ? (
        <Notice
          isAnnounced
          tone={code === 'registration_closed' ? 'warning' : 'danger'}
          icon="warning"
          title={t(`errors.${code}`)}
          link={{
            label: t('leads.duplicate.openVehicle'),
            onPress: () => navigation.push('VehicleDetail', { vehicleId }),
          }}
        />
      ) : (
        warning
      )}
      {code === 'registration_closed' && (
        <SwitchField
          control={control}
          name="confirmsClosedOrder"
          label={t('leads.form.confirmClosedOrder')}
        />
      )}
      {canBeUnregistered && (
        <SwitchField
          control={control}
          name="isUnregistered"
          label={t('leads.form.unregistered')}
          hint={t('leads.form.unregisteredHint')}
        />
      )}
    </>
  );
}
