import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { VehicleSheetProps } from './types';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import { zDepositCertificateUpdate } from '../../services/generated/zod.gen';
import { useRecordDepositCertificateMutation } from '../../services/vehiclesApi';
import { hasLetterOrDigit, withMessage } from '../../utils/validation';

function buildCertificateSchema(isRemovable: boolean) {
  return z.object({
    certificateNo: zDepositCertificateUpdate.shape.certificateNo.refine(
      text => isRemovable || hasLetterOrDigit(text),
      withMessage('orders.certificate.required'),
    ),
  });
}

export function CertificateSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [recordCertificate] = useRecordDepositCertificateMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const isRemovable = vehicle.certificateNo !== null;
  const { control, formState, handleSubmit, setError } = useZodForm(buildCertificateSchema(isRemovable), {
    certificateNo: vehicle.certificateNo ?? '',
  });

  const submitForm = handleSubmit(async ({ certificateNo }) => {
    const result = await attemptWrite(id =>
      awaitMutation(
        recordCertificate({
          vehicleId: vehicle.id,
          depositCertificateUpdate: { id, certificateNo },
        }),
        t(hasLetterOrDigit(certificateNo) ? 'orders.certificate.saved' : 'orders.certificate.removed'),
      ),
    );
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={t('orders.certificate.title')}
      submitLabel={t('orders.certificate.save')}
      formState={formState}
      earlierAttempt={savedId ? { summary: vehicle.certificateNo } : undefined}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="neutral">
        {t(isRemovable ? 'orders.certificate.removeHint' : 'orders.certificate.message')}
      </Text>
      <TextField
        control={control}
        name="certificateNo"
        label={t('stages.fields.certificateNo')}
        placeholder={t('forms.examples.certificateNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
