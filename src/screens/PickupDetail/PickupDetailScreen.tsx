import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressCard } from './AddressCard';
import { FailureSheet } from './FailureSheet';
import { ScheduleCard } from './ScheduleCard';
import { usePickupPreview } from './usePickupPreview';
import { usePickupVehicle } from './usePickupVehicle';
import { CustomerHeader } from '../../components/CustomerHeader';
import { InteractionEvent } from '../../components/interactions/InteractionEvent';
import { useInteractionSheet } from '../../components/interactions/useInteractionSheet';
import { useTimelineInteractions } from '../../components/interactions/useTimelineInteractions';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { MessageButton } from '../../components/messages/MessageButton';
import { listPickupMessages, MISSED_CALL_MESSAGE } from '../../components/messages/readyMessages';
import { PapersCard } from '../../components/papers/PapersCard';
import { InstructionsNotice } from '../../components/pickups/InstructionsNotice';
import { PickupActionButton } from '../../components/pickups/PickupActionButton';
import { PickupList } from '../../components/pickups/PickupList';
import { PickupStatusPill } from '../../components/pickups/PickupStatusPill';
import { ReceiptCard } from '../../components/pickups/ReceiptCard';
import { ReportedCollectionNotice } from '../../components/pickups/ReportedCollectionNotice';
import { SecondPhoneRow } from '../../components/pickups/SecondPhoneRow';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import { usePendingPickupStatus } from '../../hooks/usePendingStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupDetail, VehicleDetail } from '../../services/generated/api';
import { useGetPickupQuery } from '../../services/pickupsApi';
import type { StackScreenProps } from '../../types/navigation';

interface PickupDetailViewProps {
  pickup: PickupDetail;
  vehicle?: VehicleDetail;
  query: QueryStatus;
}

function PickupDetailView({ pickup, vehicle, query }: PickupDetailViewProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isFailureSheetOpen, setIsFailureSheetOpen] = useState(false);
  const { interactionSheet, openInteractionSheet } = useInteractionSheet();
  const { otherAttempts, vehicleId } = pickup;
  const interactions = useTimelineInteractions(pickup.leadId, pickup.interactions);
  const pendingStatus = usePendingPickupStatus(pickup);
  const canPerform = pickup.canPerform && (!pendingStatus || pendingStatus === 'en_route');
  const isCollected = (pendingStatus ?? pickup.status) === 'collected';
  const logInteraction = () => openInteractionSheet({ leadId: pickup.leadId, isLeadOpen: false });
  const recipient = { leadId: pickup.leadId, subject: pickup.subject, phone: pickup.phone };
  const pickupMessages = pickup.holdReason
    ? []
    : listPickupMessages({ ...pickup, status: pendingStatus ?? pickup.status });

  const headerContent = (
    <CustomerHeader
      name={pickup.subject.customerName}
      contact={pickup}
      messageOffer={{ recipient, messages: [...pickupMessages, MISSED_CALL_MESSAGE] }}
      statusPill={<PickupStatusPill pickup={pickup} />}
      onReturnFromCall={pickup.canLogInteraction ? logInteraction : undefined}
    />
  );
  const agentButtons = canPerform && (
    <>
      <Button
        fill
        variant="neutral"
        label={t('pickups.failure.action')}
        onPress={() => setIsFailureSheetOpen(true)}
      />
      <PickupActionButton pickup={pickup} />
    </>
  );
  const rebookButton = vehicle?.canBookPickup && (
    <Button
      fill
      icon="calendar-outline"
      label={t('pickups.book')}
      onPress={() => navigation.navigate('BookPickup', { vehicleId })}
    />
  );

  return (
    <>
      <DetailScreen
        title={t('pickups.detail.title')}
        collapsedTitle={pickup.subject.customerName}
        query={query}
        headerContent={headerContent}
        footer={agentButtons || rebookButton}
      >
        <HoldNotice
          vehicleId={vehicleId}
          holdReason={pickup.holdReason}
          stage={pickup.status === 'collected' ? 'collected' : 'pickup_scheduled'}
        />
        <ReportedCollectionNotice name={pickup.reportedCollectorName} />
        {pickup.status === 'cancelled' && (
          <Notice
            tone="danger"
            icon="close-circle"
            title={t('orders.cancel.saved')}
            message={t('orders.cancel.pickupMessage')}
          />
        )}
        {pickup.status === 'failed' && (
          <Notice
            tone="danger"
            icon="alert-circle"
            title={t('pickups.failure.action')}
            message={pickup.isAgentUnavailable ? t('pickups.agentUnavailable') : pickup.failureReason}
          />
        )}
        {isCollected && vehicle && <ReceiptCard vehicle={vehicle} />}
        <ScheduleCard pickup={pickup} />
        {pickupMessages.length > 0 && (
          <MessageButton compact recipient={recipient} messages={pickupMessages} />
        )}
        {!isCollected && <InstructionsNotice pickup={pickup} />}
        <AddressCard pickup={pickup} />
        <PapersCard leadId={pickup.leadId} papers={pickup.papers} />
        <ListCard>
          {pickup.secondPhone ? (
            <SecondPhoneRow
              phone={pickup.secondPhone}
              formattedPhone={pickup.formattedSecondPhone}
              onReturnFromCall={pickup.canLogInteraction ? logInteraction : undefined}
            />
          ) : null}
          {pickup.canReschedule && (
            <MenuRow
              icon="calendar-outline"
              title={t('pickups.form.editTitle')}
              onPress={() => navigation.navigate('EditPickup', { pickupId: pickup.id })}
            />
          )}
          {pickup.canLogInteraction && (
            <MenuRow icon="chatbubble-outline" title={t('interactions.log')} onPress={logInteraction} />
          )}
          <MenuRow
            icon="car-outline"
            title={t('pickups.detail.openVehicle')}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId }, { pop: true })}
          />
        </ListCard>
        {interactions.length > 0 && (
          <>
            <SectionTitle title={t('pickups.detail.interactions')} />
            <Card>
              <Column>
                {interactions.map((interaction, index) => (
                  <InteractionEvent
                    key={interaction.id}
                    interaction={interaction}
                    isLast={index === interactions.length - 1}
                  />
                ))}
              </Column>
            </Card>
          </>
        )}
        {otherAttempts.length > 0 && (
          <>
            <SectionTitle title={t('pickups.detail.otherAttempts')} />
            <PickupList vehicleId={vehicleId} pickups={otherAttempts} />
          </>
        )}
      </DetailScreen>
      {interactionSheet}
      {isFailureSheetOpen && <FailureSheet pickup={pickup} onClose={() => setIsFailureSheetOpen(false)} />}
    </>
  );
}

export function PickupDetailScreen({ route }: StackScreenProps<'PickupDetail'>) {
  const { t } = useTranslation();
  const pickupQuery = useGetPickupQuery({ pickupId: route.params.pickupId });
  const vehicle = usePickupVehicle(route.params.pickupId, pickupQuery.currentData);
  const preview = usePickupPreview(route.params.pickupId, Boolean(pickupQuery.currentData));
  return (
    <QueryScreen
      title={t('pickups.detail.title')}
      errorTitle={t('pickups.detail.errorTitle')}
      skeleton="customer"
      preview={preview}
      query={pickupQuery}
    >
      {pickup => <PickupDetailView pickup={pickup} vehicle={vehicle} query={pickupQuery} />}
    </QueryScreen>
  );
}
