import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import { useSetAgreedPriceMutation } from '../../services/paymentsApi';
import { formatAmount, formatMoney, moneySchema } from '../../utils/money';

const priceSchema = z.object({ agreedPricePaise: moneySchema });

interface PriceSheetProps {
  vehicleId: string;
  agreedPricePaise: number | null;
  onClose(): void;
}

export function PriceSheet({ vehicleId, agreedPricePaise, onClose }: PriceSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [setAgreedPrice] = useSetAgreedPriceMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const summary = agreedPricePaise === null ? t('payments.noPrice') : formatMoney(agreedPricePaise);
  const { control, formState, handleSubmit, setError } = useZodForm(priceSchema, {
    agreedPricePaise: formatAmount(agreedPricePaise),
  });

  const submitForm = handleSubmit(async fields => {
    const result = await attemptWrite(id =>
      awaitMutation(setAgreedPrice({ vehicleId, priceUpdate: { ...fields, id } }), t('payments.price.saved')),
    );
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={t('payments.agreedPrice')}
      submitLabel={t('payments.price.save')}
      formState={formState}
      earlierAttempt={savedId ? { summary } : undefined}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text color="neutral">{t('payments.price.message')}</Text>
      <TextField
        control={control}
        name="agreedPricePaise"
        label={t('payments.price.label')}
        placeholder={t('forms.examples.price')}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
