import { useTranslation } from 'react-i18next';

import { useReceiptMessage } from './useReceiptMessage';
import { useShareReceipt } from './useShareReceipt';
import type { VehicleDetail } from '../../services/generated/api';
import { MessageButton } from '../messages/MessageButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Renders nothing unless the vehicle is collected and the user may send its receipt. */
export function ReceiptCard({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { leadId, subject, customerContact, canShareReceipt } = vehicle;
  const message = useReceiptMessage(vehicle);
  const { isPreparing, shareReceipt } = useShareReceipt(vehicle.id);
  if (!message || !(customerContact || canShareReceipt)) {
    return null;
  }
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="receipt-outline" tone="success" />
        <Column fill>
          <Text role="heading" variant="bodyStrong">
            {t('pickups.receipt.title')}
          </Text>
          <Text variant="small" color="neutral">
            {t(canShareReceipt ? 'pickups.receipt.disclaimer' : 'pickups.receipt.pendingFile')}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        {customerContact && (
          <MessageButton
            fill
            compact
            recipient={{ leadId, subject, phone: customerContact.phone }}
            messages={[message]}
          />
        )}
        {canShareReceipt && (
          <Button
            fill
            compact
            variant="secondary"
            icon="share-outline"
            label={t('pickups.receipt.share')}
            isBusy={isPreparing}
            onPress={shareReceipt}
          />
        )}
      </Row>
    </Card>
  );
}
