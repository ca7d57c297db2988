import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlateRow } from '../../components/SubjectCard';
import type { CallCustomer } from '../../components/interactions/useCustomerCall';
import { PickupActionButton } from '../../components/pickups/PickupActionButton';
import { PickupStatusPill } from '../../components/pickups/PickupStatusPill';
import { ReportedCollectionNotice } from '../../components/pickups/ReportedCollectionNotice';
import { Button } from '../../components/ui/Button';
import { Card, Divider } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useExternalApps } from '../../hooks/useExternalApps';
import { usePendingPickupStatus } from '../../hooks/usePendingStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { AssignedPickup } from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';

interface PickupCardProps {
  pickup: AssignedPickup;
  onCall: CallCustomer;
}

export function PickupCard({ pickup, onCall }: PickupCardProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { openMaps } = useExternalApps();
  const { subject } = pickup;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('PickupDetail', { pickupId: pickup.id })}>
        <Column gap="md">
          <Row gap="md">
            <IconCircle icon="car" />
            <Column fill>
              <PlateRow
                title={subject.customerName}
                subtitle={formatMakeAndModel(subject)}
                registrationNumber={subject.registrationNumber}
              />
            </Column>
          </Row>
          <HoldNotice vehicleId={pickup.vehicleId} holdReason={pickup.holdReason} stage="pickup_scheduled" />
          <ReportedCollectionNotice name={pickup.reportedCollectorName} />
          <Divider />
          <Column gap="sm">
            <SplitRow>
              <IconLabel
                icon="time-outline"
                label={dates.formatPickupTime(pickup)}
                color={dates.getDayOffset(pickup.scheduledAt) < 0 ? 'danger' : 'neutral'}
              />
              <PickupStatusPill pickup={pickup} />
            </SplitRow>
            <IconLabel icon="location-outline" label={pickup.address} />
          </Column>
        </Column>
      </Touchable>
      <Row gap="sm" style={styles.actions}>
        <IconButton
          variant="secondary"
          icon="call"
          label={t('home.callCustomer', { name: subject.customerName })}
          onPress={() => onCall(pickup.phone, { leadId: pickup.leadId, isLeadOpen: false })}
        />
        <Button
          fill
          compact
          variant="secondary"
          icon="navigate"
          label={t('pickups.detail.navigate')}
          onPress={() => openMaps(pickup.address)}
        />
        <PickupActionButton compact pickup={pickup} />
      </Row>
    </Card>
  );
}

export function PickupRow({ pickup }: { pickup: AssignedPickup }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const isPending = usePendingPickupStatus(pickup) !== undefined;
  return (
    <Touchable
      onPress={() => navigation.navigate('PickupDetail', { pickupId: pickup.id })}
      style={styles.row}
    >
      <PlateRow
        title={pickup.subject.customerName}
        subtitle={joinDetails(dates.formatPickupTime(pickup), pickup.holdReason && t('orders.hold.filter'))}
        registrationNumber={pickup.subject.registrationNumber}
      />
      {isPending && (
        <Row>
          <PickupStatusPill pickup={pickup} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
