import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useZodForm } from '../../hooks/useZodForm';
import type { VehicleCategory } from '../../services/generated/api';
import { zRateUpdate } from '../../services/generated/zod.gen';
import { useSaveRateMutation } from '../../services/pricingApi';
import { formatAmount, moneySchema } from '../../utils/money';
import { withMessage } from '../../utils/validation';

const rateSchema = z.object({
  paisePerKg: moneySchema.refine(
    paise => zRateUpdate.shape.paisePerKg.safeParse(paise).success,
    withMessage('pricing.rates.invalid'),
  ),
});

interface RateSheetProps {
  category: VehicleCategory;
  paisePerKg: number | null;
  onClose(): void;
}

export function RateSheet({ category, paisePerKg, onClose }: RateSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [saveRate] = useSaveRateMutation();
  const { control, formState, handleSubmit, setError } = useZodForm(rateSchema, {
    paisePerKg: formatAmount(paisePerKg),
  });

  const submitForm = handleSubmit(async rateUpdate => {
    const result = await awaitMutation(
      saveRate({ vehicleCategory: category, rateUpdate }),
      t('pricing.rates.saved'),
    );
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={t(`leads.categories.${category}`)}
      submitLabel={t('pricing.rates.save')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="paisePerKg"
        label={t('pricing.rates.label')}
        placeholder={t('forms.examples.rate')}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      <Text variant="small" color="neutral">
        {t('pricing.rates.hint')}
      </Text>
    </FormSheet>
  );
}
