import { useTranslation } from 'react-i18next';

import type { VehicleSheetProps } from './types';
import { DecisionSheet } from '../../components/form/ReasonSheet';
import { useCancelOrderMutation } from '../../services/vehiclesApi';
import { formatMoney } from '../../utils/money';

export function CancelOrderSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const [cancelOrder] = useCancelOrderMutation();
  const paidPaise = vehicle.balance?.paidPaise;
  const paidWarnings = paidPaise ? [t('orders.cancel.paidWarning', { amount: formatMoney(paidPaise) })] : [];
  return (
    <DecisionSheet
      title={t('orders.cancel.title')}
      message={[t('orders.cancel.message'), ...paidWarnings].join('\n\n')}
      suggestions={Object.values(t('orders.cancel.reasons', { returnObjects: true }))}
      submitLabel={t('orders.cancel.confirm')}
      savedReason={vehicle.orderRecords.find(record => record.kind === 'cancellation')?.reason}
      successText={t('orders.cancel.saved')}
      sendDecision={orderCancellation => cancelOrder({ vehicleId: vehicle.id, orderCancellation })}
      onClose={onClose}
    />
  );
}
