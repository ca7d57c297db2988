import type { NotificationKind } from '../../services/generated/api';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  pickup_booked: { icon: 'car-outline', tone: 'primary' },
  pickup_rescheduled: { icon: 'calendar-outline', tone: 'info' },
  pickup_unassigned: { icon: 'swap-horizontal-outline', tone: 'neutral' },
  pickup_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  pickup_held: { icon: 'hand-left-outline', tone: 'danger' },
  pickup_released: { icon: 'lock-open-outline', tone: 'success' },
  collection_reported: { icon: 'warning-outline', tone: 'warning' },
  price_lowered: { icon: 'trending-down-outline', tone: 'warning' },
  hand_off: { icon: 'arrow-forward-outline', tone: 'success' },
  lead_assigned: { icon: 'person-add-outline', tone: 'primary' },
  lead_unassigned: { icon: 'swap-horizontal-outline', tone: 'neutral' },
  leads_assigned: { icon: 'people-outline', tone: 'primary' },
  leads_unassigned: { icon: 'swap-horizontal-outline', tone: 'neutral' },
  leads_exchanged: { icon: 'swap-horizontal-outline', tone: 'primary' },
  leads_lost: { icon: 'flag-outline', tone: 'neutral' },
  leads_transferred: { icon: 'people-outline', tone: 'primary' },
  task_unassigned: { icon: 'swap-horizontal-outline', tone: 'neutral' },
  task_rescheduled: { icon: 'calendar-outline', tone: 'info' },
  task_cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  task_reopened: { icon: 'arrow-undo-outline', tone: 'primary' },
  papers_problem: { icon: 'alert-circle-outline', tone: 'danger' },
  follow_up_due: { icon: 'alarm-outline', tone: 'warning' },
  mention: { icon: 'at-outline', tone: 'violet' },
  task_assigned: { icon: 'clipboard-outline', tone: 'primary' },
  website_inquiry: { icon: 'globe-outline', tone: 'info' },
  unknown: { icon: 'notifications-outline', tone: 'neutral' },
};

export function NotificationKindIcon({ kind, size }: { kind: NotificationKind; size?: number }) {
  return <IconCircle size={size} {...KIND_ICONS[kind]} />;
}
