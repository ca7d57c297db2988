import { useTranslation } from 'react-i18next';

import { FieldChangeRow } from './FieldChangeRow';
import { FileRecordDetails } from './FileRecordDetails';
import { TimelineEvent } from '../../components/TimelineEvent';
import type { IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import type { OrderRecordDetail, OrderRecordKind } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

const KIND_MARKERS: Record<OrderRecordKind, { icon: IconName; tone: Tone }> = {
  hold: { icon: 'hand-left', tone: 'danger' },
  inherited_hold: { icon: 'hand-left', tone: 'danger' },
  release: { icon: 'lock-open', tone: 'success' },
  cancellation: { icon: 'close', tone: 'danger' },
  deposit_certificate: { icon: 'ribbon', tone: 'info' },
  agreed_price: { icon: 'wallet', tone: 'info' },
  handover_price: { icon: 'trending-down', tone: 'warning' },
  unapplied_handover_price: { icon: 'trending-down', tone: 'neutral' },
  drop_off: { icon: 'walk', tone: 'info' },
  yard_position: { icon: 'location', tone: 'neutral' },
  hold_transfer: { icon: 'arrow-forward', tone: 'neutral' },
  papers_change: { icon: 'document-text', tone: 'info' },
  certificate_details: { icon: 'ribbon', tone: 'info' },
  waiver: { icon: 'remove', tone: 'warning' },
  waiver_withdrawal: { icon: 'arrow-undo', tone: 'neutral' },
  details_change: { icon: 'pencil', tone: 'info' },
  identity_correction: { icon: 'pencil', tone: 'warning' },
  evidence_strike: { icon: 'close', tone: 'warning' },
  reported_collection: { icon: 'warning', tone: 'warning' },
};

const REMOVABLE_VALUE_KINDS: OrderRecordKind[] = ['agreed_price', 'deposit_certificate', 'yard_position'];

export function OrderRecordEvent({ record }: { record: OrderRecordDetail }) {
  const { t } = useTranslation();
  const detail = joinDetails(
    record.pricePaise !== null && formatMoney(record.pricePaise),
    record.certificateNo ?? record.yardPosition ?? record.reason,
  );
  const isValueRemoved = !detail && REMOVABLE_VALUE_KINDS.includes(record.kind);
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
      <FileRecordDetails record={record} />
      {detail || isValueRemoved ? (
        <Text variant="small">{detail || t('orders.history.valueRemoved')}</Text>
      ) : null}
    </TimelineEvent>
  );
}
