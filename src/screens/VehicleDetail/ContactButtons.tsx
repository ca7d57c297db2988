import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageSheet } from '../../components/messages/MessageSheet';
import { buildCertificateMessage, listPickupMessages } from '../../components/messages/readyMessages';
import { useReceiptMessage } from '../../components/pickups/useReceiptMessage';
import { IconButton } from '../../components/ui/IconButton';
import { useExternalApps } from '../../hooks/useExternalApps';
import type { VehicleDetail } from '../../services/generated/api';

/** Renders the header's call and message buttons, or nothing if the user may not contact the customer. */
export function ContactButtons({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { openDialer } = useExternalApps();
  const [isMessageSheetOpen, setIsMessageSheetOpen] = useState(false);
  const receiptMessage = useReceiptMessage(vehicle);
  const { leadId, subject, customerContact, certificateNo, pickups } = vehicle;
  if (!customerContact) {
    return null;
  }
  const { phone } = customerContact;
  const messages = [
    ...(certificateNo ? [buildCertificateMessage(certificateNo)] : []),
    ...(receiptMessage ? [receiptMessage] : pickups.flatMap(listPickupMessages)),
  ];
  return (
    <>
      <IconButton icon="call" label={t('common.call')} onPress={() => openDialer(phone)} />
      <IconButton
        icon="logo-whatsapp"
        label={t('common.whatsApp')}
        onPress={() => setIsMessageSheetOpen(true)}
      />
      {isMessageSheetOpen && (
        <MessageSheet
          recipient={{ leadId, subject, phone }}
          messages={messages}
          onClose={() => setIsMessageSheetOpen(false)}
        />
      )}
    </>
  );
}
