import { shallowEqual } from 'react-redux';

import { CustomerHeaderPreview } from '../../components/CustomerHeader';
import { PlateRow } from '../../components/SubjectCard';
import type { Preview } from '../../components/layout/QueryScreen';
import { PickupStatusPill } from '../../components/pickups/PickupStatusPill';
import { Card } from '../../components/ui/Card';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectListedPickup } from '../../redux/listedRows';
import { formatVehicleDescription } from '../../utils/formatting';

export function usePickupPreview(pickupId: string, isLoaded: boolean): Preview | undefined {
  const dates = useDateFormatter();
  const pickup = useAppSelector(
    state => (isLoaded ? undefined : selectListedPickup(state, pickupId)),
    shallowEqual,
  );
  return (
    pickup && {
      header: (
        <CustomerHeaderPreview
          name={pickup.subject.customerName}
          statusPill={<PickupStatusPill pickup={pickup} />}
        />
      ),
      body: (
        <Card>
          <PlateRow
            title={dates.formatPickupTime(pickup)}
            subtitle={formatVehicleDescription(pickup.subject)}
            registrationNumber={pickup.subject.registrationNumber}
          />
        </Card>
      ),
    }
  );
}
