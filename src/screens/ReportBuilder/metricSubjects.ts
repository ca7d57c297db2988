import type { IconName } from '../../components/ui/Icon';
import type { Metric } from '../../services/generated/api';

export const SUBJECTS = ['leads', 'pickups', 'yard', 'payments', 'tasks'] as const;

export type Subject = (typeof SUBJECTS)[number];

export const SUBJECT_ICONS: Record<Subject, IconName> = {
  leads: 'people-outline',
  pickups: 'car-outline',
  yard: 'construct-outline',
  payments: 'wallet-outline',
  tasks: 'checkbox-outline',
};

export const METRIC_SUBJECTS: Record<Metric, Subject> = {
  leads_added: 'leads',
  leads_converted: 'leads',
  leads_lost: 'leads',
  conversion_rate: 'leads',
  interactions: 'leads',
  pickups_collected: 'pickups',
  pickups_failed: 'pickups',
  stage_moves: 'yard',
  vehicles_closed: 'yard',
  weight_received: 'yard',
  weight_recovered: 'yard',
  steel_recovered: 'yard',
  days_to_certificate: 'yard',
  amount_paid: 'payments',
  price_per_kg: 'payments',
  on_time_share: 'tasks',
};
