import { useTranslation } from 'react-i18next';

import { TimelineEvent } from '../../components/TimelineEvent';
import { MediaGrid } from '../../components/media/MediaGrid';
import type { IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { EVIDENCE_COLUMN_COUNT, StageEntryDetails } from '../../components/vehicles/StageEntryDetails';
import type { StageRecordDetail, StageRecordKind } from '../../services/generated/api';
import type { Tone } from '../../theme';

const KIND_MARKERS: Record<StageRecordKind, { icon: IconName; tone: Tone }> = {
  advance: { icon: 'checkmark', tone: 'success' },
  rollback: { icon: 'arrow-undo', tone: 'danger' },
  correction: { icon: 'pencil', tone: 'warning' },
};

export function StageRecordEvent({ record }: { record: StageRecordDetail }) {
  const { t } = useTranslation();
  return (
    <TimelineEvent
      {...KIND_MARKERS[record.kind]}
      title={t(`vehicles.history.${record.kind}`, { stage: t(`stages.names.${record.stage}`) })}
      occurredAt={record.occurredAt}
      userName={record.user.name}
      isLast={false}
    >
      <StageEntryDetails entry={record} />
      {record.supersededMedia.length > 0 && (
        <>
          <Text variant="caption" color="neutral">
            {t('vehicles.history.removedMedia')}
          </Text>
          <MediaGrid items={record.supersededMedia} columnCount={EVIDENCE_COLUMN_COUNT} />
        </>
      )}
    </TimelineEvent>
  );
}
