import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { CancelledVehicle } from '../../services/generated/api';

export function CancelledOrders({ vehicles }: { vehicles: CancelledVehicle[] }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  return (
    <ListCard>
      {vehicles.map(({ id, cancelledAt, holdReason }) => (
        <MenuRow
          key={id}
          icon="car-outline"
          title={t('leads.detail.cancelledOrder')}
          subtitle={dates.formatDayAndTime(cancelledAt)}
          trailing={holdReason !== null && <Pill tone="danger" label={t('orders.hold.filter')} />}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: id })}
        />
      ))}
    </ListCard>
  );
}
