import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PickupActions, PickupWarnings } from './PickupCard';
import type { DayStop } from './agentDays';
import { PlateRow } from '../../components/SubjectCard';
import type { CallCustomer } from '../../components/interactions/useCustomerCall';
import { InstructionsNotice } from '../../components/pickups/InstructionsNotice';
import { PickupStatusPill } from '../../components/pickups/PickupStatusPill';
import { IconLabel } from '../../components/ui/IconLabel';
import { Pill } from '../../components/ui/Pill';
import { Column, SplitRow } from '../../components/ui/Stack';
import { StepMarker, type StepState } from '../../components/ui/StepMarker';
import { Text } from '../../components/ui/Text';
import { TimelineRow } from '../../components/ui/Timeline';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupStatus } from '../../services/generated/api';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils/formatting';
import { isPickupOpen } from '../../utils/isPickupOpen';

interface DayStopRowProps {
  stop: DayStop;
  stopNumber: number;
  isNext: boolean;
  isLast: boolean;
  onCall: CallCustomer;
}

function getStepState(status: PickupStatus, isNext: boolean): StepState {
  if (isPickupOpen(status)) {
    return isNext ? 'current' : 'upcoming';
  }
  return status === 'collected' ? 'complete' : 'failed';
}

export function DayStopRow({
  stop: { pickup, status },
  stopNumber,
  isNext,
  isLast,
  onCall,
}: DayStopRowProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const isFinished = !('address' in pickup);
  const isLate = status === 'scheduled' && dates.getDayOffset(pickup.scheduledAt) < 0;
  const subtitle = isFinished
    ? joinDetails(t(`pickups.statuses.${status}`), dates.formatTime(pickup.finishedAt))
    : joinDetails(t(`pickups.slots.${pickup.slot}`), pickup.area);

  function openStop(): void {
    if (isFinished && !pickup.canOpen) {
      navigation.navigate('VehicleDetail', { vehicleId: pickup.vehicleId });
    } else {
      navigation.navigate('PickupDetail', { pickupId: pickup.id });
    }
  }

  return (
    <TimelineRow
      marker={
        <StepMarker
          state={getStepState(status, isNext)}
          stepNumber={stopNumber}
          label={t('home.day.stop', { number: stopNumber })}
        />
      }
      isComplete={status === 'collected'}
      isLast={isLast}
    >
      <Column gap="sm">
        <Touchable onPress={openStop} style={styles.header}>
          <PlateRow
            title={pickup.subject.customerName}
            subtitle=""
            registrationNumber={pickup.subject.registrationNumber}
          />
          <SplitRow>
            <Text variant="small" color="neutral">
              {subtitle}
            </Text>
            {!isFinished && status !== 'scheduled' && <PickupStatusPill pickup={pickup} />}
            {isLate && <Pill tone="danger" label={dates.formatDay(pickup.scheduledAt)} />}
          </SplitRow>
        </Touchable>
        {!isFinished && isPickupOpen(status) && <PickupWarnings pickup={pickup} />}
        {!isFinished && isNext && (
          <>
            <IconLabel icon="location-outline" label={pickup.address} />
            <InstructionsNotice pickup={pickup} />
            <PickupActions pickup={pickup} onCall={onCall} />
          </>
        )}
      </Column>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({ header: { minHeight: sizes.touchTarget, gap: 2 } });
