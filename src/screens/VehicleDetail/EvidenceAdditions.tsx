import { useTranslation } from 'react-i18next';

import { TimelineEvent } from '../../components/TimelineEvent';
import { MediaGrid } from '../../components/media/MediaGrid';
import type { MediaItem } from '../../components/media/types';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { EVIDENCE_COLUMN_COUNT } from '../../components/vehicles/StageEntryDetails';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import type { VehicleDetail } from '../../services/generated/api';

/** The media of refused moves and corrections. */
export function EvidenceAdditions({
  vehicle: { id: vehicleId, evidenceAdditions },
}: {
  vehicle: VehicleDetail;
}) {
  const { t } = useTranslation();
  const user = useProfile();
  const pendingAdditions = usePendingItems(['addEvidence'], vehicleId, evidenceAdditions).map(
    ({ id, write, submittedAtMs }) => ({
      ...write.body,
      id,
      user,
      occurredAt: new Date(submittedAtMs).toISOString(),
      media: write.attachments,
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
              icon="images"
              tone="info"
              title={t(`stages.names.${addition.stage}`)}
              occurredAt={addition.occurredAt}
              userName={addition.user.name}
              isPending={index >= evidenceAdditions.length}
              isLast={index === additions.length - 1}
            >
              {addition.note ? <Text variant="small">{addition.note}</Text> : null}
              <MediaGrid<MediaItem> items={addition.media} columnCount={EVIDENCE_COLUMN_COUNT} />
            </TimelineEvent>
          ))}
        </Column>
      </Card>
    </>
  );
}
