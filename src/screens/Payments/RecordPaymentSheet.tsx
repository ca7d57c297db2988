import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '../../components/form/ChoiceField';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { PaymentDetail } from '../../services/generated/api';
import { zPaymentCreate, zPaymentMethod } from '../../services/generated/zod.gen';
import { useRecordPaymentMutation } from '../../services/paymentsApi';
import { joinDetails } from '../../utils/formatting';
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
  payments: PaymentDetail[];
  onClose(): void;
}

export function RecordPaymentSheet({ vehicleId, duePaise, payments, onClose }: RecordPaymentSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [recordPayment] = useRecordPaymentMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const savedPayment = payments.find(payment => payment.id === savedId);
  const summary =
    savedPayment &&
    joinDetails(
      formatMoney(savedPayment.amountPaise),
      t(`payments.methods.${savedPayment.method}`),
      savedPayment.reference,
    );
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(paymentSchema, {
    amountPaise: formatAmount(duePaise),
    method: 'bank_transfer',
    reference: '',
  });

  const submitForm = handleSubmit(async fields => {
    const result = await attemptWrite(id =>
      awaitMutation(
        recordPayment({ vehicleId, paymentCreate: { ...fields, id } }),
        t('payments.record.saved', { amount: formatMoney(fields.amountPaise) }),
      ),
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
      earlierAttempt={
        savedId ? { summary, hint: t('payments.record.earlierAttemptHint'), onClose } : undefined
      }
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
