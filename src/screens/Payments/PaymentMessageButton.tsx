import { MessageButton } from '../../components/messages/MessageButton';
import { buildPaymentMessage } from '../../components/messages/readyMessages';
import type { PaymentDetail } from '../../services/generated/api';
import { useGetVehicleQuery } from '../../services/vehiclesApi';

export function PaymentMessageButton({ vehicleId, payment }: { vehicleId: string; payment: PaymentDetail }) {
  const { currentData: vehicle } = useGetVehicleQuery({ vehicleId }, { refetchOnMountOrArgChange: false });
  if (!vehicle?.customerContact || payment.voidedAt) {
    return null;
  }
  const { leadId, subject, customerContact } = vehicle;
  return (
    <MessageButton
      compact
      recipient={{ leadId, subject, phone: customerContact.phone }}
      messages={[buildPaymentMessage(payment)]}
    />
  );
}
