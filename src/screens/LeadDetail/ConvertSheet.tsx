import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { LeadSheetProps } from './types';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { DuplicateWarning } from '../../components/leads/DuplicateWarning';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import { zLeadConversion } from '../../services/generated/zod.gen';
import { useConvertLeadMutation } from '../../services/leadsApi';
import { formatAmount, moneySchema } from '../../utils/money';
import { requireText } from '../../utils/validation';

const conversionSchema = z.object({
  registrationNumber: requireText(
    zLeadConversion.shape.registrationNumber.nonoptional(),
    'errors.registration_required',
  ),
  agreedPricePaise: moneySchema,
});

/** Only a cancellation undoes a conversion, so the sheet also serves as its confirmation. */
export function ConvertSheet({ lead, onClose }: LeadSheetProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [convertLead] = useConvertLeadMutation();
  const { control, formState, handleSubmit, setError, setFocus, watch } = useZodForm(conversionSchema, {
    registrationNumber: lead.registrationNumber ?? '',
    agreedPricePaise: formatAmount(lead.quotedPricePaise),
  });

  const submitForm = handleSubmit(async leadConversion => {
    const result = await awaitMutation(convertLead({ leadId: lead.id, leadConversion }));
    if (result.status === 'sent') {
      onClose();
      // The vehicle may have inherited a hold, or a colleague may have booked its pickup in the meantime.
      navigation.navigate(result.data.canBookPickup ? 'BookPickup' : 'VehicleDetail', {
        vehicleId: result.data.id,
      });
    } else {
      setFieldError(setError, result.error, { registration_locked: 'registrationNumber' });
    }
  });

  return (
    <FormSheet
      title={t('leads.convert.title')}
      submitLabel={t('leads.convert.confirm')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="neutral">{t('leads.convert.message')}</Text>
      <TextField
        control={control}
        name="registrationNumber"
        label={t('leads.form.registration')}
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus('agreedPricePaise')}
      />
      <DuplicateWarning
        hidesLink
        field="registrationNumber"
        value={watch('registrationNumber')}
        editedLeadId={lead.id}
      />
      <TextField
        control={control}
        name="agreedPricePaise"
        label={t('payments.price.label')}
        placeholder={t('common.optional')}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
