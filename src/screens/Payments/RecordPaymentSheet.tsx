import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { ChoiceField } from '../../components/form/ChoiceField';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { zPaymentCreate, zPaymentMethod } from '../../services/generated/zod.gen';
import { useRecordPaymentMutation } from '../../services/paymentsApi';
import { formatAmount, formatMoney, moneySchema } from '../../utils/money';
import { withMessage } from '../../utils/validation';

const paymentSchema = z.object({
  amountPaise: moneySchema.pipe(z.number(withMessage('payments.amountInvalid')).positive()),
  method: zPaymentMethod,
  reference: zPaymentCreate.shape.reference,
});

interface RecordPaymentSheetProps {
  vehicleId: string;
  duePaise: number | null;
  onClose(): void;
}

export function RecordPaymentSheet({ vehicleId, duePaise, onClose }: RecordPaymentSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [recordPayment] = useRecordPaymentMutation();
  // One id for every attempt, so that a retry after a lost response records nothing more.
  const [id] = useState(() => generateUuid());
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(paymentSchema, {
    amountPaise: formatAmount(duePaise),
    method: 'bank_transfer',
    reference: '',
  });

  const submitForm = handleSubmit(async fields => {
    const result = await awaitMutation(
      recordPayment({ vehicleId, paymentCreate: { ...fields, id } }),
      t('payments.record.saved', { amount: formatMoney(fields.amountPaise) }),
    );
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error, { amount_exceeds_balance: 'amountPaise' });
    }
  });

  return (
    <FormSheet
      title={t('payments.record.action')}
      submitLabel={t('payments.record.save')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amountPaise"
        label={t('payments.record.amount')}
        inputMode="decimal"
        selectTextOnFocus
        onNext={() => setFocus('reference')}
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('payments.record.method')}
        options={zPaymentMethod.options.map(value => ({ value, label: t(`payments.methods.${value}`) }))}
      />
      <TextField
        control={control}
        name="reference"
        label={t('payments.record.reference')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
