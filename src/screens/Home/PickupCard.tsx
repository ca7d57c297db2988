import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlateRow } from '../../components/SubjectCard';
import type { CallCustomer } from '../../components/interactions/useCustomerCall';
import { MessageButton } from '../../components/messages/MessageButton';
import { listPickupMessages } from '../../components/messages/readyMessages';
import { InstructionsNotice } from '../../components/pickups/InstructionsNotice';
import { PickupActionButton } from '../../components/pickups/PickupActionButton';
import { PickupStatusPill } from '../../components/pickups/PickupStatusPill';
import { ReportedCollectionNotice } from '../../components/pickups/ReportedCollectionNotice';
import { Button } from '../../components/ui/Button';
import { Card, Divider, ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useExternalApps } from '../../hooks/useExternalApps';
import { usePendingPickupStatus, usePendingPickupStatusLookup } from '../../hooks/usePendingStatus';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { AssignedPickup, Home } from '../../services/generated/api';
import { useListAssignedPickupPagesInfiniteQuery } from '../../services/homeApi';
import { spacing } from '../../theme';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';
import { isPickupOpen } from '../../utils/isPickupOpen';

interface PickupCardProps {
  pickup: AssignedPickup;
  onCall: CallCustomer;
}

export function PickupWarnings({ pickup }: { pickup: AssignedPickup }) {
  return (
    <>
      <HoldNotice
        compact
        vehicleId={pickup.vehicleId}
        holdReason={pickup.holdReason}
        stage="pickup_scheduled"
      />
      <ReportedCollectionNotice name={pickup.reportedCollectorName} />
    </>
  );
}

export function PickupActions({ pickup, onCall }: PickupCardProps) {
  const { t } = useTranslation();
  const { openMaps } = useExternalApps();
  const agent = useProfile();
  const status = usePendingPickupStatus(pickup) ?? pickup.status;
  const { secondPhone } = pickup;
  const callPhone = (phone: string) => onCall(phone, { leadId: pickup.leadId, isLeadOpen: false });
  return (
    <Column>
      <Row gap="sm" style={styles.actions}>
        <IconButton
          variant="secondary"
          icon="call"
          label={t('home.callCustomer', { name: pickup.subject.customerName })}
          onPress={() => callPhone(pickup.phone)}
        />
        <IconButton
          variant="secondary"
          icon="navigate"
          label={t('pickups.detail.navigate')}
          onPress={() => openMaps(pickup.address)}
        />
        <PickupActionButton compact pickup={pickup} />
      </Row>
      {status === 'en_route' && !pickup.holdReason && (
        <MessageButton
          compact
          recipient={pickup}
          messages={listPickupMessages({ ...pickup, status, agent })}
          style={styles.messageButton}
        />
      )}
      {secondPhone ? (
        <Button
          compact
          variant="plain"
          icon="call-outline"
          label={t('pickups.callSecondPhone')}
          onPress={() => callPhone(secondPhone)}
          style={styles.secondPhoneButton}
        />
      ) : null}
    </Column>
  );
}

function PickupCard({ pickup, onCall }: PickupCardProps) {
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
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
          <PickupWarnings pickup={pickup} />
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
      <InstructionsNotice pickup={pickup} />
      <PickupActions pickup={pickup} onCall={onCall} />
    </Card>
  );
}

function PickupRow({ pickup }: { pickup: AssignedPickup }) {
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

/** Renders the first pickup that no unsent write has finished, followed by the rest of Home's preview. */
export function PickupPreview({ home: { pickups, counts }, onCall }: { home: Home; onCall: CallCustomer }) {
  const getPendingStatus = usePendingPickupStatusLookup();
  const isUnfinished = (pickup: AssignedPickup) => isPickupOpen(getPendingStatus(pickup) ?? pickup.status);
  const { currentData: fullList } = useListAssignedPickupPagesInfiniteQuery(undefined, {
    skip: pickups.some(isUnfinished) || counts.pickups <= pickups.length,
  });
  const nextPickup = [...pickups, ...(fullList?.pages[0]?.items ?? [])].find(isUnfinished);
  const otherPickups = pickups.filter(pickup => pickup !== nextPickup);
  return (
    <>
      {nextPickup && <PickupCard key={nextPickup.id} pickup={nextPickup} onCall={onCall} />}
      {otherPickups.length > 0 && (
        <ListCard>
          {otherPickups.map(pickup => (
            <PickupRow key={pickup.id} pickup={pickup} />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messageButton: { marginTop: spacing.sm },
  secondPhoneButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  actions: { flexWrap: 'wrap' },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
