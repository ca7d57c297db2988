import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureSheet } from './FailureSheet';
import { AddressCard, ScheduleCard } from './PickupCards';
import { CustomerHeader } from '../../components/CustomerHeader';
import { InteractionEvent } from '../../components/interactions/InteractionEvent';
import { LogInteractionSheet } from '../../components/interactions/LogInteractionSheet';
import { useTimelineInteractions } from '../../components/interactions/useTimelineInteractions';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PickupActionButton } from '../../components/pickups/PickupActionButton';
import { PickupList } from '../../components/pickups/PickupList';
import { PickupStatusPill } from '../../components/pickups/PickupStatusPill';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import { usePendingPickupStatus } from '../../hooks/usePendingStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupDetail } from '../../services/generated/api';
import { useGetPickupQuery } from '../../services/pickupsApi';
import type { StackScreenProps } from '../../types/navigation';
import { translateTextCodes } from '../../utils/translateTextCodes';

function PickupDetailView({ pickup, query }: { pickup: PickupDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'interaction' | 'failure' | null>(null);
  const { otherAttempts, vehicleId } = pickup;
  const interactions = useTimelineInteractions(pickup.leadId, pickup.interactions);
  const pendingStatus = usePendingPickupStatus(pickup);
  const canPerform = pickup.canPerform && (!pendingStatus || pendingStatus === 'en_route');
  const closeSheet = () => setOpenSheet(null);

  const headerContent = (
    <CustomerHeader
      name={pickup.subject.customerName}
      contact={pickup}
      statusPill={<PickupStatusPill pickup={pickup} />}
      onReturnFromCall={pickup.canLogInteraction ? () => setOpenSheet('interaction') : undefined}
    />
  );
  const footer = canPerform && (
    <>
      <Button
        fill
        variant="neutral"
        label={t('pickups.failure.action')}
        onPress={() => setOpenSheet('failure')}
      />
      <PickupActionButton pickup={pickup} />
    </>
  );

  return (
    <Screen title={t('pickups.detail.title')} headerContent={headerContent} footer={footer}>
      <ScrollBody query={query}>
        <HoldNotice vehicleId={vehicleId} holdReason={pickup.holdReason} />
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
            message={pickup.failureReason && translateTextCodes(pickup.failureReason)}
          />
        )}
        <ScheduleCard pickup={pickup} />
        <AddressCard pickup={pickup} />
        <ListCard>
          {pickup.canReschedule && (
            <MenuRow
              icon="calendar-outline"
              title={t('pickups.form.editTitle')}
              onPress={() => navigation.navigate('EditPickup', { pickupId: pickup.id })}
            />
          )}
          {pickup.canLogInteraction && (
            <MenuRow
              icon="chatbubble-outline"
              title={t('interactions.log')}
              onPress={() => setOpenSheet('interaction')}
            />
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
      </ScrollBody>
      {openSheet === 'interaction' && (
        <LogInteractionSheet leadId={pickup.leadId} isLeadOpen={false} onClose={closeSheet} />
      )}
      {openSheet === 'failure' && <FailureSheet pickup={pickup} onClose={closeSheet} />}
    </Screen>
  );
}

export function PickupDetailScreen({ route }: StackScreenProps<'PickupDetail'>) {
  const { t } = useTranslation();
  const pickupQuery = useGetPickupQuery({ pickupId: route.params.pickupId });
  return (
    <QueryScreen
      title={t('pickups.detail.title')}
      errorTitle={t('pickups.detail.errorTitle')}
      query={pickupQuery}
    >
      {pickup => <PickupDetailView pickup={pickup} query={pickupQuery} />}
    </QueryScreen>
  );
}
