import { useTranslation } from 'react-i18next';

import { BalancePill } from './BalancePill';
import { StageProgress } from './StageProgress';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePendingItems } from '../../hooks/usePendingItems';
import { getWriteStage } from '../../redux/sendQueue/writeProperties';
import type { VehicleSummary } from '../../services/generated/api';
import { getNextStage } from '../../utils/stages';
import { PendingPill } from '../sendQueue/PendingPill';
import { IconLabel } from '../ui/IconLabel';
import { Column, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface StageSummaryProps {
  vehicle: VehicleSummary;
  /** Replaces the name of the current stage. */
  showsNextAction?: boolean;
  /** Replaces the time in the stage. */
  showsBalance?: boolean;
}

export function hasStageProgress({ stage, cancelledAt }: VehicleSummary): boolean {
  return stage !== 'pickup_scheduled' && !cancelledAt;
}

function StageTitle({ vehicle, showsNextAction }: StageSummaryProps) {
  const { t } = useTranslation();
  const nextStage = getNextStage(vehicle.stage);
  if (vehicle.stage === 'pickup_scheduled' && !vehicle.pickupTime && !vehicle.cancelledAt) {
    return vehicle.isDropOff ? (
      <IconLabel icon="walk-outline" label={t('pickups.dropOff.title')} color="info" />
    ) : (
      <IconLabel icon="warning-outline" label={t('pickups.notBooked')} color="warning" />
    );
  }
  return (
    <Text variant="smallStrong" color={vehicle.cancelledAt ? 'neutral' : 'text'}>
      {showsNextAction && nextStage
        ? t('vehicles.nextAction', { action: t(`stages.actions.${nextStage}`) })
        : t(`stages.names.${vehicle.stage}`)}
    </Text>
  );
}

function StageStatus({ vehicle, showsBalance }: StageSummaryProps) {
  const dates = useDateFormatter();
  if (showsBalance && vehicle.balance) {
    return <BalancePill balance={vehicle.balance} />;
  }
  if (vehicle.cancelledAt) {
    return <IconLabel icon="close-circle-outline" label={dates.formatDay(vehicle.cancelledAt)} />;
  }
  if (vehicle.stage === 'closed') {
    return <IconLabel icon="checkmark-done" label={dates.formatDay(vehicle.stageEnteredAt)} />;
  }
  if (vehicle.stage === 'pickup_scheduled' && vehicle.pickupTime) {
    return <IconLabel icon="calendar-outline" label={dates.formatPickupTime(vehicle.pickupTime)} />;
  }
  return (
    <IconLabel
      icon="time-outline"
      label={dates.formatElapsed(vehicle.stageEnteredAt)}
      color={vehicle.isOverdue ? 'danger' : 'neutral'}
    />
  );
}

export function StageSummary({ vehicle, showsNextAction, showsBalance }: StageSummaryProps) {
  const { t } = useTranslation();
  const pendingMove = usePendingItems(['advanceStage'], vehicle.id).at(-1);
  const { pickupAssignment } = vehicle;
  return (
    <Column gap="sm">
      {hasStageProgress(vehicle) && <StageProgress stage={vehicle.stage} />}
      <SplitRow>
        <StageTitle vehicle={vehicle} showsNextAction={showsNextAction && !pendingMove} />
        {pendingMove ? (
          <PendingPill label={t(`stages.names.${getWriteStage(pendingMove.write)}`)} />
        ) : (
          <StageStatus vehicle={vehicle} showsBalance={showsBalance} />
        )}
      </SplitRow>
      {pickupAssignment && (
        <SplitRow>
          <IconLabel icon="person-outline" label={pickupAssignment.agentName} />
          {pickupAssignment.area ? <IconLabel icon="location-outline" label={pickupAssignment.area} /> : null}
        </SplitRow>
      )}
    </Column>
  );
}
