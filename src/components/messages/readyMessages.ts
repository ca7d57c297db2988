import type { ReadyMessage } from './types';
import type { PaymentDetail, PickupSummary } from '../../services/generated/api';
import { formatMoney } from '../../utils/money';

export const MISSED_CALL_MESSAGE: ReadyMessage = {
  kind: 'missed_call',
  buildBody: ({ t, vehicle }) => t('messages.bodies.missedCall', { vehicle }),
};

export function buildQuoteMessage(pricePaise: number): ReadyMessage {
  return {
    kind: 'quote',
    buildBody: ({ t, vehicle }) => t('messages.bodies.quote', { vehicle, amount: formatMoney(pricePaise) }),
  };
}

/** Returns the message that fits the status of `pickup`, or none once the pickup has ended. */
export function listPickupMessages({
  status,
  agent,
  scheduledAt,
  slot,
}: Pick<PickupSummary, 'status' | 'agent' | 'scheduledAt' | 'slot'>): ReadyMessage[] {
  const bookedMessage: ReadyMessage = {
    kind: 'pickup_booked',
    buildBody: ({ t, vehicle, formatDay }) =>
      t('messages.bodies.pickupBooked', {
        vehicle,
        agent: agent.name,
        day: formatDay(scheduledAt),
        time: t(`pickups.slots.${slot}`),
      }),
  };
  const onTheWayMessage: ReadyMessage = {
    kind: 'on_the_way',
    buildBody: ({ t, vehicle }) => t('messages.bodies.onTheWay', { vehicle, agent: agent.name }),
  };
  if (status === 'scheduled') {
    return [bookedMessage];
  }
  return status === 'en_route' ? [onTheWayMessage] : [];
}

export function buildPaymentMessage({
  amountPaise,
  reference,
}: Pick<PaymentDetail, 'amountPaise' | 'reference'>): ReadyMessage {
  return {
    kind: 'payment_made',
    buildBody({ t, vehicle }) {
      const body = t('messages.bodies.paymentMade', { vehicle, amount: formatMoney(amountPaise) });
      return reference ? `${body} ${t('messages.bodies.paymentReference', { reference })}` : body;
    },
  };
}

export function buildCertificateMessage(certificateNo: string): ReadyMessage {
  return {
    kind: 'certificate_ready',
    buildBody: ({ t, vehicle }) => t('messages.bodies.certificateReady', { vehicle, certificateNo }),
  };
}
