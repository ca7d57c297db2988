import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from './BalanceCard';
import { PaymentCard } from './PaymentCard';
import { PaymentMessageButton } from './PaymentMessageButton';
import { PriceSheet } from './PriceSheet';
import { RecordPaymentSheet } from './RecordPaymentSheet';
import { VoidPaymentSheet } from './VoidPaymentSheet';
import { SubjectCard } from '../../components/SubjectCard';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import type { VehiclePayments } from '../../services/generated/api';
import { useGetVehiclePaymentsQuery } from '../../services/paymentsApi';
import type { StackScreenProps } from '../../types/navigation';

interface PaymentsViewProps {
  vehicleId: string;
  vehiclePayments: VehiclePayments;
  query: QueryStatus;
}

function PaymentsView({ vehicleId, vehiclePayments, query }: PaymentsViewProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'price' | 'payment' | null>(null);
  const [paymentIdToVoid, setPaymentIdToVoid] = useState<string | null>(null);
  const paymentToVoid = vehiclePayments.payments.find(payment => payment.id === paymentIdToVoid);
  const closeSheet = () => setOpenSheet(null);

  const { subject, holdReason, cancelledAt, agreedPricePaise, balance, payments, canRecordPayment } =
    vehiclePayments;
  const footer = canRecordPayment && (
    <Button fill icon="add" label={t('payments.record.action')} onPress={() => setOpenSheet('payment')} />
  );
  return (
    <Screen title={t('payments.title')} footer={footer}>
      <ScrollBody query={query}>
        <HoldNotice vehicleId={vehicleId} holdReason={holdReason} stage={vehiclePayments.stage} />
        <SubjectCard subject={subject} />
        <BalanceCard vehiclePayments={vehiclePayments} onSetPrice={() => setOpenSheet('price')} />
        {(payments.length > 0 || !cancelledAt) && <SectionTitle title={t('payments.list.title')} />}
        {payments.length === 0 && !cancelledAt && (
          <Notice
            tone="neutral"
            icon="wallet-outline"
            title={t('payments.list.emptyTitle')}
            message={t('payments.list.emptyMessage')}
          />
        )}
        {payments.map(payment => (
          <PaymentCard key={payment.id} payment={payment} onVoid={() => setPaymentIdToVoid(payment.id)}>
            <PaymentMessageButton vehicleId={vehicleId} payment={payment} />
          </PaymentCard>
        ))}
      </ScrollBody>
      {openSheet === 'price' && (
        <PriceSheet vehicleId={vehicleId} agreedPricePaise={agreedPricePaise} onClose={closeSheet} />
      )}
      {openSheet === 'payment' && (
        <RecordPaymentSheet
          vehicleId={vehicleId}
          duePaise={balance.duePaise}
          payments={payments}
          onClose={closeSheet}
        />
      )}
      {paymentToVoid && (
        <VoidPaymentSheet
          vehicleId={vehicleId}
          payment={paymentToVoid}
          onClose={() => setPaymentIdToVoid(null)}
        />
      )}
    </Screen>
  );
}

export function PaymentsScreen({ route }: StackScreenProps<'Payments'>) {
  const { t } = useTranslation();
  const { vehicleId } = route.params;
  const query = useGetVehiclePaymentsQuery({ vehicleId });
  return (
    <QueryScreen
      title={t('payments.title')}
      errorTitle={t('payments.errorTitle')}
      skeleton="record"
      query={query}
    >
      {vehiclePayments => (
        <PaymentsView vehicleId={vehicleId} vehiclePayments={vehiclePayments} query={query} />
      )}
    </QueryScreen>
  );
}
