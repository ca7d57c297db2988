import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PickupStatusPill } from './PickupStatusPill';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupSummary } from '../../services/generated/api';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/**
 * Renders one pickup attempt. Unlike in a `ListRow`, the subtitle extends below the pill, because a failure
 * reason can be long.
 */
function AttemptRow({ vehicleId, pickup }: { vehicleId: string; pickup: PickupSummary }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  return (
    <Row gap="sm" style={styles.row}>
      <Column fill gap="xs">
        <SplitRow>
          <Text variant="bodyStrong">{dates.formatPickupTime(pickup)}</Text>
          <PickupStatusPill pickup={{ ...pickup, vehicleId }} />
        </SplitRow>
        <Text variant="small" color="neutral">
          {joinDetails(
            pickup.agent.name,
            pickup.isAgentUnavailable ? t('pickups.agentUnavailable') : pickup.failureReason,
          )}
        </Text>
      </Column>
      {pickup.canOpen && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

/** Lists a vehicle's pickup attempts, newest first. */
export function PickupList({ vehicleId, pickups }: { vehicleId: string; pickups: PickupSummary[] }) {
  const navigation = useStackNavigation();
  return (
    <ListCard>
      {[...pickups].reverse().map(pickup =>
        pickup.canOpen ? (
          <Touchable key={pickup.id} onPress={() => navigation.push('PickupDetail', { pickupId: pickup.id })}>
            <AttemptRow vehicleId={vehicleId} pickup={pickup} />
          </Touchable>
        ) : (
          <AttemptRow key={pickup.id} vehicleId={vehicleId} pickup={pickup} />
        ),
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
