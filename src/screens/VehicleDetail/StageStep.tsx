import { useTranslation } from 'react-i18next';

import { StageMarker, type StepState } from './StageMarker';
import { useStyles } from './styles';
import { PendingPill } from '../../components/sendQueue/PendingPill';
import { Button } from '../../components/ui/Button';
import { Pill } from '../../components/ui/Pill';
import { Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TimelineRow } from '../../components/ui/Timeline';
import { StageEntryDetails } from '../../components/vehicles/StageEntryDetails';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useExternalApps } from '../../hooks/useExternalApps';
import type { QueueItem } from '../../redux/sendQueue/types';
import type { DeviceLocation, Stage, VehicleDetail } from '../../services/generated/api';
import { zChecklistItem } from '../../services/generated/zod.gen';
import { formatNumber, joinDetails } from '../../utils/formatting';
import { getNextStage, STAGES } from '../../utils/stages';

function getStepState(stage: Stage, currentStage: Stage): StepState {
  if (STAGES.indexOf(stage) < STAGES.indexOf(currentStage) || currentStage === 'closed') {
    return 'complete';
  }
  return stage === currentStage ? 'current' : 'upcoming';
}

function LocationButton({ location: { lat, lng, accuracyMeters } }: { location: DeviceLocation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openMaps } = useExternalApps();
  return (
    <Button
      compact
      variant="plain"
      icon="location-outline"
      label={t('vehicles.detail.viewLocation', { meters: formatNumber(Math.ceil(accuracyMeters)) })}
      onPress={() => openMaps(`${lat},${lng}`)}
      style={styles.locationButton}
    />
  );
}

function PendingMoveDetails({ move: { write, submittedAtMs } }: { move: QueueItem<'advanceStage'> }) {
  const dates = useDateFormatter();
  const { body, attachments } = write;
  const checklist = zChecklistItem.options.flatMap(item => {
    const answer = body.checklist?.[item];
    return answer ? [{ item, answer }] : [];
  });
  return (
    <>
      <Text variant="caption" color="neutral">
        {dates.formatDayAndTime(new Date(submittedAtMs))}
      </Text>
      <StageEntryDetails entry={{ values: body, checklist, note: body.note ?? '', media: attachments }} />
    </>
  );
}

interface StageStepProps {
  vehicle: VehicleDetail;
  stage: Stage;
  isNext: boolean;
  pendingMove?: QueueItem<'advanceStage'>;
}

export function StageStep({ vehicle, stage, isNext, pendingMove }: StageStepProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const state = getStepState(stage, vehicle.stage);
  const isPending = pendingMove !== undefined && state === 'upcoming';
  const isMuted = state === 'upcoming' && !isPending;
  const evidence = vehicle.evidence.find(entry => entry.stage === stage);
  // The first stage has no record: a vehicle enters it when its lead is converted.
  const entry =
    stage === 'pickup_scheduled' ? { occurredAt: vehicle.createdAt, user: vehicle.creator } : evidence;

  return (
    <TimelineRow
      marker={<StageMarker state={state} stageNumber={STAGES.indexOf(stage) + 1} />}
      isComplete={state === 'complete'}
      isLast={!getNextStage(stage)}
    >
      <SplitRow>
        <Text variant={isMuted ? 'body' : 'bodyStrong'} color={isMuted ? 'neutral' : 'text'}>
          {t(`stages.names.${stage}`)}
        </Text>
        {isPending && <PendingPill />}
        {isNext && <Pill tone="primary" label={t('vehicles.detail.next')} />}
        {evidence?.isCorrected && <Pill tone="warning" label={t('vehicles.detail.corrected')} />}
      </SplitRow>
      {stage === 'depolluted' && isMuted && vehicle.hasGasCylinder && vehicle.subject.fuel && (
        <Row>
          <Pill
            tone="danger"
            icon="flame"
            label={t('stages.gas.title', { fuel: t(`leads.fuels.${vehicle.subject.fuel}`) })}
          />
        </Row>
      )}
      {isPending && <PendingMoveDetails move={pendingMove} />}
      {entry && (
        <Text variant="caption" color="neutral">
          {joinDetails(
            dates.formatDayAndTime(entry.occurredAt),
            entry.user.name,
            evidence?.hasLocation && !evidence.location && t('vehicles.detail.locationSaved'),
          )}
        </Text>
      )}
      {state === 'current' && !vehicle.cancelledAt && (
        <Text variant="captionStrong" color={vehicle.isOverdue ? 'danger' : 'primary'}>
          {t('vehicles.detail.timeInStage', { duration: dates.formatElapsed(vehicle.stageEnteredAt) })}
        </Text>
      )}
      {evidence && <StageEntryDetails entry={evidence} />}
      {evidence?.location && <LocationButton location={evidence.location} />}
    </TimelineRow>
  );
}
