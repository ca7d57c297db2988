import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Row } from '../../components/ui/Stack';
import { useToast } from '../../hooks/useToast';
import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectAttempts } from '../../redux/sendQueue/attemptsSlice';
import {
  discardItem,
  type ItemThunk,
  retryAsEvidence,
  retryItem,
  retryWithoutRefusedFile,
} from '../../redux/sendQueue/itemThunks';
import type { QueueItem } from '../../redux/sendQueue/types';
import { isFinalRejection } from '../../services/apiError';

interface ItemActionsProps {
  item: QueueItem;
  /** Renders text buttons, for an item that needs no decision. */
  inline?: boolean;
}

export function ItemActions({ item, inline }: ItemActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const status = useAppSelector(state => selectAttempts(state)[item.id]?.status);
  const [openSheet, setOpenSheet] = useState<'discard' | 'skipFile' | 'evidence' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { write, rejection } = item;
  const hasFiles = 'attachments' in write && write.attachments.length > 0;
  const isEvidence = write.type === 'addEvidence';
  const canRetry = rejection ? !isFinalRejection(rejection) : hasNetwork && status === 'backingOff';
  const canSkipFile =
    hasFiles && rejection?.attachmentId !== undefined && (!isEvidence || write.attachments.length > 1);
  const canAddEvidence = hasFiles && rejection !== null && !rejection.attachmentId && !isEvidence;

  async function applyDecision(thunk: ItemThunk): Promise<void> {
    closeSheet();
    if (!(await dispatch(thunk))) {
      showToast({ type: 'error', text: t('errors.storage_failed') });
    }
  }

  // The server may be applying a request that is in flight, so its item cannot be discarded.
  const isSending = status === 'sending';
  const buttonProps = { compact: true, fill: !inline, variant: inline ? 'plain' : 'secondary' } as const;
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
              // Evidence omits the checklist's answers, which a retry could still send.
              onPress={() =>
                canRetry ? setOpenSheet('evidence') : applyDecision(retryAsEvidence(item, write))
              }
            />
          )}
        </Row>
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t('queue.discard.title')}
          message={t(hasFiles ? 'queue.discard.messageWithFiles' : 'queue.discard.message')}
          confirmLabel={t('queue.discard.action')}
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
          onConfirm={() => applyDecision(retryWithoutRefusedFile(item, write))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'evidence' && canAddEvidence && (
        <ConfirmSheet
          icon="images-outline"
          title={t('queue.evidence.confirmTitle')}
          message={t('queue.evidence.confirmMessage')}
          confirmLabel={t('queue.evidence.action')}
          onConfirm={() => applyDecision(retryAsEvidence(item, write))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
