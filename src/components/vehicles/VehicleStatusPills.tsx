import { useTranslation } from 'react-i18next';

import type { VehicleSummary } from '../../services/generated/api';
import { Pill } from '../ui/Pill';

export function VehicleStatusPills({ vehicle }: { vehicle: VehicleSummary }) {
  const { t } = useTranslation();
  return (
    <>
      {vehicle.isOverdue && <Pill tone="danger" label={t('vehicles.overdue')} />}
      {vehicle.cancelledAt ? <Pill tone="neutral" label={t('orders.cancel.status')} /> : null}
    </>
  );
}
