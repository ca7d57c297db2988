import {
  buildCertificateMessage,
  buildPaymentMessage,
  buildQuoteMessage,
  MISSED_CALL_MESSAGE,
} from '../../components/messages/readyMessages';
import type { MessageOffer, ReadyMessage } from '../../components/messages/types';
import type { LeadDetail, OrderEvent } from '../../services/generated/api';

function listOrderMessages(events: OrderEvent[]): ReadyMessage[] {
  const certificateNo = events.find(event => event.kind === 'certificate')?.reference;
  const { amountPaise, reference } = events.find(event => event.kind === 'payment') ?? {};
  return [
    ...(certificateNo ? [buildCertificateMessage(certificateNo)] : []),
    ...(amountPaise ? [buildPaymentMessage({ amountPaise, reference: reference ?? '' })] : []),
  ];
}

/** Returns the messages that fit `lead`, starting with the most likely one. */
export function buildLeadMessageOffer(lead: LeadDetail): MessageOffer {
  const messages = [
    ...(lead.quotedPricePaise && !lead.vehicleId ? [buildQuoteMessage(lead.quotedPricePaise)] : []),
    ...listOrderMessages(lead.orderEvents ?? []),
  ];
  return {
    recipient: { leadId: lead.id, subject: lead, phone: lead.phone },
    messages:
      lead.lastOutcome === 'no_answer'
        ? [MISSED_CALL_MESSAGE, ...messages]
        : [...messages, MISSED_CALL_MESSAGE],
  };
}
