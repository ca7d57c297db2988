import { useTranslation } from 'react-i18next';

import { CurrentState } from './CurrentState';
import { HoldStatus } from './HoldStatus';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Text } from '../../components/ui/Text';
import { EVIDENCE_COLUMN_COUNT } from '../../components/vehicles/StageEntryDetails';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppSelector } from '../../redux/hooks';
import { selectAttempts } from '../../redux/sendQueue/attemptsSlice';
import type { QueueItem } from '../../redux/sendQueue/types';
import { getAttachments, getFreeText } from '../../redux/sendQueue/writeProperties';

/** Renders the item's error, and the text and attachments that discarding it would delete. */
export function FailureDetails({ item }: { item: QueueItem }) {
  const { id, write, rejection } = item;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const lastError = useAppSelector(state => selectAttempts(state)[id]?.lastError);
  const attachments = getAttachments(write);
  const rejectedFile = attachments.find(attachment => attachment.id === rejection?.attachmentId);
  const freeText = getFreeText(write);

  if (rejectedFile) {
    return (
      <>
        <Text variant="small">
          {t(rejection?.code === 'file_missing' ? 'queue.fileMissing' : 'queue.fileRejected')}
        </Text>
        <MediaGrid items={[rejectedFile]} columnCount={EVIDENCE_COLUMN_COUNT} />
      </>
    );
  }
  return (
    <>
      {rejection?.code === 'vehicle_held' && 'vehicleId' in write ? (
        <HoldStatus vehicleId={write.vehicleId} />
      ) : (
        <Text variant="small">
          {getErrorMessage(rejection ?? lastError)}
          {attachments.length > 0 && ` ${t('queue.photosKept')}`}
        </Text>
      )}
      <CurrentState item={item} />
      {freeText ? (
        <Text selectable variant="small" color="neutral">
          {freeText}
        </Text>
      ) : null}
      {attachments.length > 0 && <MediaGrid items={attachments} columnCount={EVIDENCE_COLUMN_COUNT} />}
    </>
  );
}
