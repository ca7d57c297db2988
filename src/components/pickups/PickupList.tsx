import { PickupStatusPill } from './PickupStatusPill';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupSummary } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';
import { translateTextCodes } from '../../utils/translateTextCodes';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';

/** Lists a vehicle's pickup attempts, newest first. */
export function PickupList({ vehicleId, pickups }: { vehicleId: string; pickups: PickupSummary[] }) {
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  return (
    <ListCard>
      {[...pickups].reverse().map(pickup => (
        <ListRow
          key={pickup.id}
          title={dates.formatPickupTime(pickup)}
          subtitle={joinDetails(
            pickup.agent.name,
            pickup.failureReason && translateTextCodes(pickup.failureReason),
          )}
          trailing={
            <Row gap="xs">
              <PickupStatusPill pickup={{ ...pickup, vehicleId }} />
              {pickup.canOpen && <Icon name="chevron-forward" size={18} />}
            </Row>
          }
          onPress={
            pickup.canOpen ? () => navigation.push('PickupDetail', { pickupId: pickup.id }) : undefined
          }
        />
      ))}
    </ListCard>
  );
}
