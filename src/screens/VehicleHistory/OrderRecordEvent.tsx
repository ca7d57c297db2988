import { useTranslation } from 'react-i18next';

import { FieldChangeRow } from './FieldChangeRow';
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
  hold_transfer: { icon: 'arrow-forward', tone: 'neutral' },
  details_change: { icon: 'pencil', tone: 'info' },
  identity_correction: { icon: 'pencil', tone: 'warning' },
  evidence_strike: { icon: 'close', tone: 'warning' },
  reported_collection: { icon: 'warning', tone: 'warning' },
};

export function OrderRecordEvent({ record }: { record: OrderRecordDetail }) {
  const { t } = useTranslation();
  const detail =
    record.pricePaise === null ? (record.certificateNo ?? record.reason) : formatMoney(record.pricePaise);
  const isValueRemoved = !detail && (record.kind === 'agreed_price' || record.kind === 'deposit_certificate');
  return (
    <TimelineEvent
      {...KIND_MARKERS[record.kind]}
      title={t(`orders.history.${record.kind}`)}
      occurredAt={record.occurredAt}
      userName={record.user.name}
      isLast={false}
    >
      {record.changes.map(change => (
        <FieldChangeRow key={change.field} change={change} />
      ))}
      {detail || isValueRemoved ? (
        <Text variant="small">{detail || t('orders.history.valueRemoved')}</Text>
      ) : null}
    </TimelineEvent>
  );
}
