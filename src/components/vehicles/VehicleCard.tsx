import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BalancePill } from './BalancePill';
import { HoldNotice } from './HoldNotice';
import { StageProgress } from './StageProgress';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getWriteStage } from '../../redux/writes/writeProperties';
import type { VehicleSummary } from '../../services/generated/api';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';
import { NumberPlate } from '../NumberPlate';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { PendingPill } from '../sendQueue/PendingPill';
import { Card } from '../ui/Card';
import { IconLabel } from '../ui/IconLabel';
import { Pill } from '../ui/Pill';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';

function StageTimeLabel({ vehicle }: { vehicle: VehicleSummary }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  if (vehicle.cancelledAt) {
    return <IconLabel icon="close-circle-outline" label={dates.formatDay(vehicle.cancelledAt)} />;
  }
  if (vehicle.stage === 'closed') {
    return <IconLabel icon="checkmark-done" label={dates.formatDay(vehicle.stageEnteredAt)} />;
  }
  if (vehicle.stage !== 'pickup_scheduled') {
    return <IconLabel icon="time-outline" label={dates.formatElapsed(vehicle.stageEnteredAt)} />;
  }
  return vehicle.pickupTime ? (
    <IconLabel icon="calendar-outline" label={dates.formatPickupTime(vehicle.pickupTime)} />
  ) : (
    <IconLabel icon="warning-outline" label={t('pickups.notBooked')} color="warning" />
  );
}

export function VehicleCard({ vehicle, showsBalance }: { vehicle: VehicleSummary; showsBalance?: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { subject, coverMediaId } = vehicle;
  const pendingMove = usePendingItems(['advanceStage'], vehicle.id).at(-1);
  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}>
      <Row gap="md">
        <MediaThumbnail
          media={coverMediaId ? { id: coverMediaId, kind: 'photo', category: 'vehicle' } : null}
          style={styles.cover}
        />
        <Column fill gap="xs">
          <SplitRow>
            <NumberPlate registrationNumber={subject.registrationNumber} />
            {vehicle.isOverdue && <Pill tone="danger" label={t('vehicles.overdue')} />}
            {vehicle.cancelledAt ? <Pill tone="neutral" label={t('orders.cancel.status')} /> : null}
          </SplitRow>
          <Text variant="small" color="neutral" numberOfLines={1}>
            {joinDetails(formatMakeAndModel(subject), subject.customerName)}
          </Text>
        </Column>
      </Row>
      <HoldNotice vehicleId={vehicle.id} holdReason={vehicle.holdReason} />
      <Column gap="sm">
        {!vehicle.cancelledAt && <StageProgress stage={vehicle.stage} />}
        <SplitRow>
          <Text variant="smallStrong">{t(`stages.names.${vehicle.stage}`)}</Text>
          {pendingMove ? (
            <PendingPill label={t(`stages.names.${getWriteStage(pendingMove.write)}`)} />
          ) : showsBalance && vehicle.balance ? (
            <BalancePill balance={vehicle.balance} />
          ) : (
            <StageTimeLabel vehicle={vehicle} />
          )}
        </SplitRow>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56 },
});
