import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StrikeEvidenceSheet } from './StrikeEvidenceSheet';
import { TimelineEvent } from '../../components/TimelineEvent';
import { MediaGrid } from '../../components/media/MediaGrid';
import type { MediaItem } from '../../components/media/types';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { HandoverDetails } from '../../components/vehicles/HandoverDetails';
import { EVIDENCE_COLUMN_COUNT } from '../../components/vehicles/StageEntryDetails';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import type { VehicleDetail } from '../../services/generated/api';

/** Renders the media of rejected moves and corrections. */
export function EvidenceAdditions({ vehicle }: { vehicle: VehicleDetail }) {
  const { id: vehicleId, evidenceAdditions } = vehicle;
  const [additionIdToStrike, setAdditionIdToStrike] = useState<string | null>(null);
  const { t } = useTranslation();
  const user = useProfile();
  const pendingAdditions = usePendingItems(['addEvidence'], vehicleId, evidenceAdditions).map(
    ({ id, write, submittedAtMs }) => ({
      ...write.body,
      id,
      user,
      occurredAt: new Date(submittedAtMs).toISOString(),
      media: write.attachments,
      strike: null,
    }),
  );
  const additions = [...evidenceAdditions, ...pendingAdditions];
  if (additions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('queue.evidence.title')} />
      <Card role="group" aria-label={t('queue.evidence.title')}>
        <Column>
          {additions.map((addition, index) => (
            <TimelineEvent
              key={addition.id}
              icon={addition.strike ? 'close' : 'images'}
              tone={addition.strike ? 'neutral' : 'info'}
              action={
                vehicle.canStrikeEvidence &&
                !addition.strike &&
                index < evidenceAdditions.length && (
                  <IconButton
                    variant="plain"
                    icon="close-circle-outline"
                    label={t('vehicles.strike.action')}
                    onPress={() => setAdditionIdToStrike(addition.id)}
                  />
                )
              }
              title={t(`stages.names.${addition.stage}`)}
              occurredAt={addition.occurredAt}
              userName={addition.user.name}
              isPending={index >= evidenceAdditions.length}
              isLast={index === additions.length - 1}
            >
              {addition.handover && !addition.strike && <HandoverDetails handover={addition.handover} />}
              {addition.note ? <Text variant="small">{addition.note}</Text> : null}
              {addition.strike ? (
                <Text variant="smallStrong" color="danger">
                  {t('vehicles.strike.detail', {
                    name: addition.strike.user.name,
                    reason: addition.strike.reason,
                  })}
                </Text>
              ) : (
                <MediaGrid<MediaItem> items={addition.media} columnCount={EVIDENCE_COLUMN_COUNT} />
              )}
            </TimelineEvent>
          ))}
        </Column>
      </Card>
      {additionIdToStrike ? (
        <StrikeEvidenceSheet
          vehicle={vehicle}
          additionId={additionIdToStrike}
          onClose={() => setAdditionIdToStrike(null)}
        />
      ) : null}
    </>
  );
}
