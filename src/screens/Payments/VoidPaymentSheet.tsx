import { useTranslation } from 'react-i18next';

import { DecisionSheet } from '../../components/form/ReasonSheet';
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
  const [voidPayment] = useVoidPaymentMutation();
  return (
    <DecisionSheet
      title={t('payments.void.title', { amount: formatMoney(payment.amountPaise) })}
      message={t('payments.void.message')}
      suggestions={Object.values(t('payments.void.reasons', { returnObjects: true }))}
      submitLabel={t('payments.void.confirm')}
      savedReason={payment.voidReason}
      successText={t('payments.void.saved')}
      sendDecision={paymentVoid => voidPayment({ vehicleId, paymentId: payment.id, paymentVoid })}
      onClose={onClose}
    />
  );
}
