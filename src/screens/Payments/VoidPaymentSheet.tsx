import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import type { PaymentDetail } from '../../services/generated/api';
import { useVoidPaymentMutation } from '../../services/paymentsApi';
import { formatMoney } from '../../utils/money';

interface VoidPaymentSheetProps {
  vehicleId: string;
  payment: PaymentDetail;
  onClose(): void;
}

export function VoidPaymentSheet({ vehicleId, payment, onClose }: VoidPaymentSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [voidPayment] = useVoidPaymentMutation();
  const [id] = useState(() => generateUuid());
  return (
    <ReasonSheet
      title={t('payments.void.title', { amount: formatMoney(payment.amountPaise) })}
      message={t('payments.void.message')}
      suggestions={Object.values(t('payments.void.reasons', { returnObjects: true }))}
      submitLabel={t('payments.void.confirm')}
      onSubmit={reason =>
        awaitMutation(
          voidPayment({ vehicleId, paymentId: payment.id, paymentVoid: { id, reason } }),
          t('payments.void.saved'),
        )
      }
      onClose={onClose}
    />
  );
}
