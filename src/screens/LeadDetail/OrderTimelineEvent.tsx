import { useTranslation } from 'react-i18next';

import { TimelineEvent } from '../../components/TimelineEvent';
import type { IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { OrderEvent, OrderEventKind } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

const MARKERS: Record<OrderEventKind, { icon: IconName; tone: Tone }> = {
  pickup_booked: { icon: 'calendar', tone: 'info' },
  pickup_failed: { icon: 'alert-circle', tone: 'danger' },
  collected: { icon: 'car', tone: 'success' },
  payment: { icon: 'wallet', tone: 'success' },
  certificate: { icon: 'ribbon', tone: 'violet' },
};

export function OrderTimelineEvent({ event }: { event: OrderEvent }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { kind, scheduledAt, slot, amountPaise } = event;
  const details = joinDetails(
    scheduledAt && slot && dates.formatPickupTime({ scheduledAt, slot }),
    amountPaise && formatMoney(amountPaise),
    event.reference,
  );
  return (
    <TimelineEvent
      {...MARKERS[kind]}
      title={t(`leads.orderEvents.${kind}`)}
      occurredAt={event.occurredAt}
      isLast={false}
    >
      {details ? <Text variant="small">{details}</Text> : null}
    </TimelineEvent>
  );
}
