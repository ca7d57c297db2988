import { useTranslation } from 'react-i18next';

import { NumberPlate } from '../../components/NumberPlate';
import { Pill } from '../../components/ui/Pill';
import { Column, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { VehicleDetail } from '../../services/generated/api';
import { formatVehicleDescription, joinDetails } from '../../utils/formatting';

export function VehicleHeader({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { subject } = vehicle;
  return (
    <Column gap="sm">
      <SplitRow>
        <NumberPlate large registrationNumber={subject.registrationNumber} />
        {vehicle.isOverdue && <Pill tone="danger" label={t('vehicles.overdue')} />}
        {vehicle.cancelledAt ? <Pill tone="neutral" label={t('orders.cancel.status')} /> : null}
        {vehicle.stage === 'closed' && (
          <Pill tone="success" icon="checkmark" label={t('stages.names.closed')} />
        )}
      </SplitRow>
      <Text variant="small" color="onGradientMuted" numberOfLines={2}>
        {joinDetails(
          subject.isUnregistered && t('leads.form.unregistered'),
          formatVehicleDescription(subject),
          subject.fuel && t(`leads.fuels.${subject.fuel}`),
          subject.customerName,
        )}
      </Text>
    </Column>
  );
}
