import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { PendingPill } from '../../components/sendQueue/PendingPill';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Pill } from '../../components/ui/Pill';
import { Row, SplitRow } from '../../components/ui/Stack';
import { StepMarker } from '../../components/ui/StepMarker';
import { Text } from '../../components/ui/Text';
import { TimelineRow } from '../../components/ui/Timeline';
import { Touchable } from '../../components/ui/Touchable';
import { StageEntryDetails } from '../../components/vehicles/StageEntryDetails';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useExternalApps } from '../../hooks/useExternalApps';
import type { QueueItem } from '../../redux/sendQueue/types';
import type { DeviceLocation, Stage, VehicleDetail } from '../../services/generated/api';
import { zChecklistItem } from '../../services/generated/zod.gen';
import { formatNumber, joinDetails } from '../../utils/formatting';
import { getNextStage, STAGES } from '../../utils/stages';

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
      <StageEntryDetails
        entry={{
          values: body,
          checklist,
          handover: body.handover,
          note: body.note ?? '',
          media: attachments,
        }}
      />
    </>
  );
}

interface StageStepProps {
  vehicle: VehicleDetail;
  stage: Stage;
  isNext: boolean;
  pendingMove?: QueueItem<'advanceStage'>;
}

/** Renders a stage that the vehicle has reached. Only the latest one starts expanded. */
function ReachedStage({ vehicle, stage }: Pick<StageStepProps, 'vehicle' | 'stage'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDateFormatter();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isLatest = stage === vehicle.stage;
  const isExpanded = isExpandedByUser ?? isLatest;
  const evidence = vehicle.evidence.find(entry => entry.stage === stage);
  // The first stage has no record: a vehicle enters it when its lead is converted.
  const entry =
    stage === 'pickup_scheduled' ? { occurredAt: vehicle.createdAt, user: vehicle.creator } : evidence;
  const mediaCount = evidence?.media.length;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        style={styles.stepHeader}
      >
        <SplitRow>
          <Text variant="bodyStrong">{t(`stages.names.${stage}`)}</Text>
          <Row gap="xs">
            {evidence?.isCorrected && <Pill tone="warning" label={t('vehicles.detail.corrected')} />}
            {!isExpanded && entry && (
              <Text variant="caption" color="neutral">
                {joinDetails(
                  mediaCount && t('queue.photoCount', { count: mediaCount }),
                  dates.formatDay(entry.occurredAt),
                )}
              </Text>
            )}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
          </Row>
        </SplitRow>
      </Touchable>
      {isExpanded && entry && (
        <Text variant="caption" color="neutral">
          {joinDetails(
            dates.formatDayAndTime(entry.occurredAt),
            entry.user.name,
            evidence?.hasLocation && !evidence.location && t('vehicles.detail.locationSaved'),
          )}
        </Text>
      )}
      {isExpanded && isLatest && stage !== 'closed' && !vehicle.cancelledAt && (
        <Text variant="captionStrong" color={vehicle.isOverdue ? 'danger' : 'primary'}>
          {t('vehicles.detail.timeInStage', { duration: dates.formatElapsed(vehicle.stageEnteredAt) })}
        </Text>
      )}
      {isExpanded && evidence && <StageEntryDetails entry={evidence} />}
      {isExpanded && evidence?.location && <LocationButton location={evidence.location} />}
    </>
  );
}

function UpcomingStage({ vehicle, stage, isNext, pendingMove }: StageStepProps) {
  const { t } = useTranslation();
  const isMuted = !isNext && !pendingMove;
  const { fuel } = vehicle.subject;
  return (
    <>
      <SplitRow>
        <Text variant={isMuted ? 'body' : 'bodyStrong'} color={isMuted ? 'neutral' : 'text'}>
          {t(`stages.names.${stage}`)}
        </Text>
        {pendingMove && <PendingPill />}
        {isNext && <Pill tone="primary" label={t('vehicles.detail.next')} />}
      </SplitRow>
      {stage === 'depolluted' && !pendingMove && vehicle.hasGasCylinder && fuel && (
        <Row>
          <Pill
            tone="danger"
            icon="flame"
            label={t('stages.gas.title', { fuel: t(`leads.fuels.${fuel}`) })}
          />
        </Row>
      )}
      {pendingMove && <PendingMoveDetails move={pendingMove} />}
    </>
  );
}

export function StageStep(props: StageStepProps) {
  const { t } = useTranslation();
  const { vehicle, stage, isNext } = props;
  const stageNumber = STAGES.indexOf(stage) + 1;
  const isReached = STAGES.indexOf(stage) <= STAGES.indexOf(vehicle.stage);
  const upcomingState = isNext ? 'current' : 'upcoming';
  const state = isReached ? 'complete' : upcomingState;
  return (
    <TimelineRow
      marker={
        <StepMarker
          state={state}
          stepNumber={stageNumber}
          label={t(`vehicles.detail.steps.${state}`, { number: stageNumber })}
        />
      }
      isComplete={isReached}
      isLast={!getNextStage(stage)}
    >
      {isReached ? <ReachedStage {...props} /> : <UpcomingStage {...props} />}
    </TimelineRow>
  );
}
