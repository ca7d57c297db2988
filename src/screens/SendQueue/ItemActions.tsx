import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardItemSheet } from './DiscardItemSheet';
import { useStyles } from './styles';
import { useItemEditor } from './useItemEditor';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Row } from '../../components/ui/Stack';
import { appendPriceWarning } from '../../components/vehicles/handoverTerms';
import { useToast } from '../../hooks/useToast';
import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectAttempts } from '../../redux/sendQueue/attemptsSlice';
import {
  discardItem,
  type ItemThunk,
  retryAsEvidence,
  retryItem,
  retryWithoutRejectedFile,
} from '../../redux/sendQueue/itemThunks';
import type { QueueItem } from '../../redux/sendQueue/types';
import { type ApiError, isFinalRejection } from '../../services/apiError';

/** After these rejections, an item succeeds only if the user edits it. */
const INPUT_ERROR_CODES: ApiError['code'][] = [
  'callback_in_past',
  'certificate_in_use',
  'due_time_in_past',
  'invalid_phone',
  'registration_changed',
  'requirements_not_met',
  'scrapping_certificate_in_use',
];

interface ItemActionsProps {
  item: QueueItem;
  /** Renders text buttons, for an item that needs no decision. */
  inline?: boolean;
}

export function ItemActions({ item, inline }: ItemActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { openEditor, editorSheet } = useItemEditor(item);
  const showToast = useToast();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const status = useAppSelector(state => selectAttempts(state)[item.id]?.status);
  const [openSheet, setOpenSheet] = useState<'discard' | 'skipFile' | 'evidence' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { write, rejection } = item;
  const hasFiles = 'attachments' in write && write.attachments.length > 0;
  const isEvidence = write.type === 'addEvidence';
  const needsEdit = openEditor && rejection !== null && INPUT_ERROR_CODES.includes(rejection.code);
  // Rejected evidence has no other way to reach the server.
  const canRetry = rejection
    ? !needsEdit && (isEvidence || !isFinalRejection(rejection))
    : hasNetwork && status === 'backingOff';
  const canSkipFile =
    hasFiles && rejection?.attachmentId !== undefined && (!isEvidence || write.attachments.length > 1);
  const canAddEvidence = hasFiles && rejection !== null && !rejection.attachmentId && !isEvidence;
  const handover = write.type === 'advanceStage' ? write.body.handover : null;

  async function applyDecision(thunk: ItemThunk): Promise<void> {
    closeSheet();
    if (!(await dispatch(thunk))) {
      showToast({ type: 'error', text: t('errors.storage_failed') });
    }
  }

  // The server may be applying a request that is in flight, so its item cannot be discarded.
  const isSending = status === 'sending';
  const buttonProps = {
    compact: true,
    fill: !inline,
    variant: inline ? 'plain' : 'secondary',
    style: !inline && styles.action,
  } as const;
  return (
    <>
      {!isSending && (
        <Row gap="sm" style={inline ? styles.inlineActions : styles.actions}>
          <Button
            {...buttonProps}
            variant={inline ? 'plain' : 'neutral'}
            label={t('queue.discard.action')}
            onPress={() => setOpenSheet('discard')}
          />
          {canRetry && (
            <Button
              {...buttonProps}
              label={t('queue.retry')}
              onPress={() => applyDecision(retryItem(item))}
            />
          )}
          {openEditor && <Button {...buttonProps} label={t('common.edit')} onPress={openEditor} />}
          {canSkipFile && (
            <Button
              {...buttonProps}
              label={t('queue.skipFile.action')}
              onPress={() => setOpenSheet('skipFile')}
            />
          )}
          {canAddEvidence && (
            <Button
              {...buttonProps}
              label={t('queue.evidence.action')}
              // Added evidence omits the other answers, so ask first if they can still be sent or change the price.
              onPress={() =>
                canRetry || openEditor || handover?.priceReduction
                  ? setOpenSheet('evidence')
                  : applyDecision(retryAsEvidence(item, write))
              }
            />
          )}
        </Row>
      )}
      {editorSheet}
      {openSheet === 'discard' && (
        <DiscardItemSheet
          item={item}
          isBusy={isSending}
          onConfirm={() => applyDecision(discardItem(item))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'skipFile' && canSkipFile && (
        <ConfirmSheet
          isDestructive
          icon="image-outline"
          title={t('queue.skipFile.title')}
          message={t('queue.skipFile.message')}
          confirmLabel={t('queue.skipFile.action')}
          onConfirm={() => applyDecision(retryWithoutRejectedFile(item, write))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'evidence' && canAddEvidence && (
        <ConfirmSheet
          icon="images-outline"
          title={t('queue.evidence.confirmTitle')}
          message={appendPriceWarning(t('queue.evidence.confirmMessage'), handover, t)}
          confirmLabel={t('queue.evidence.action')}
          onConfirm={() => applyDecision(retryAsEvidence(item, write))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
