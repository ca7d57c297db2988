import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { VehicleSheetProps } from './types';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useCancelOrderMutation } from '../../services/vehiclesApi';
import { formatMoney } from '../../utils/money';

export function CancelOrderSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [cancelOrder] = useCancelOrderMutation();
  const [id] = useState(() => generateUuid());
  const paidPaise = vehicle.balance?.paidPaise;
  const paidWarnings = paidPaise ? [t('orders.cancel.paidWarning', { amount: formatMoney(paidPaise) })] : [];
  return (
    <ReasonSheet
      title={t('orders.cancel.title')}
      message={[t('orders.cancel.message'), ...paidWarnings].join('\n\n')}
      suggestions={Object.values(t('orders.cancel.reasons', { returnObjects: true }))}
      submitLabel={t('orders.cancel.confirm')}
      onSubmit={reason =>
        awaitMutation(
          cancelOrder({ vehicleId: vehicle.id, orderCancellation: { id, reason } }),
          t('orders.cancel.saved'),
        )
      }
      onClose={onClose}
    />
  );
}
