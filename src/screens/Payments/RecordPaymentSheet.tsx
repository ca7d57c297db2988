import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { PaymentDetail } from '../../services/generated/api';
import { zPaymentCreate, zPaymentMethod } from '../../services/generated/zod.gen';
import { useRecordPaymentMutation } from '../../services/paymentsApi';
import { DateFormatter } from '../../utils/DateFormatter';
import { joinDetails } from '../../utils/formatting';
import { formatAmount, formatMoney, moneySchema } from '../../utils/money';
import { withMessage } from '../../utils/validation';

function buildPaymentSchema(dates: DateFormatter) {
  return z.object({
    amountPaise: moneySchema.pipe(
      z.number(withMessage('payments.amountInvalid')).positive(withMessage('payments.amountInvalid')),
    ),
    method: zPaymentMethod,
    reference: zPaymentCreate.shape.reference,
    paidOn: z
      .date()
      .refine(day => dates.getDayOffset(day) <= 0, withMessage('payments.record.futureDate'))
      .transform(day => dates.formatCalendarDate(day))
      .nullable(),
  });
}

interface RecordPaymentSheetProps {
  vehicleId: string;
  duePaise: number | null;
  payments: PaymentDetail[];
  onClose(): void;
}

export function RecordPaymentSheet({ vehicleId, duePaise, payments, onClose }: RecordPaymentSheetProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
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
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(buildPaymentSchema(dates), {
    amountPaise: formatAmount(duePaise),
    method: 'bank_transfer',
    reference: '',
    paidOn: null,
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
      setFieldError(setError, result.error, { date: 'paidOn' });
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
        placeholder={t('forms.examples.price')}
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
        isOptional
        placeholder={t('forms.examples.paymentReference')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateField
        control={control}
        name="paidOn"
        mode="date"
        label={t('payments.record.date')}
        placeholder={t('dates.today')}
      />
    </FormSheet>
  );
}
