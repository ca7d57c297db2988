import { useTranslation } from 'react-i18next';

import { TimelineEvent } from '../../components/TimelineEvent';
import type { IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { OrderRecordDetail, OrderRecordKind } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { formatMoney } from '../../utils/money';

const KIND_MARKERS: Record<OrderRecordKind, { icon: IconName; tone: Tone }> = {
  hold: { icon: 'hand-left', tone: 'danger' },
  inherited_hold: { icon: 'hand-left', tone: 'danger' },
  release: { icon: 'lock-open', tone: 'success' },
  cancellation: { icon: 'close', tone: 'danger' },
  deposit_certificate: { icon: 'ribbon', tone: 'info' },
  agreed_price: { icon: 'wallet', tone: 'info' },
};

export function OrderRecordEvent({ record }: { record: OrderRecordDetail }) {
  const { t } = useTranslation();
  const detail =
    record.pricePaise === null ? (record.certificateNo ?? record.reason) : formatMoney(record.pricePaise);
  return (
    <TimelineEvent
      {...KIND_MARKERS[record.kind]}
      title={t(`orders.history.${record.kind}`)}
      occurredAt={record.occurredAt}
      userName={record.user.name}
      isLast={false}
    >
      <Text variant="small">{detail || t('orders.history.valueRemoved')}</Text>
    </TimelineEvent>
  );
}
