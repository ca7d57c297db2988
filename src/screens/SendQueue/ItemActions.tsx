import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Row } from '../../components/ui/Stack';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToast } from '../../hooks/useToast';
import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectAttempts } from '../../redux/sendQueue/attemptsSlice';
import {
  discardItem,
  type ItemThunk,
  restoreAsDrafts,
  retryAsEvidence,
  retryItem,
  retryWithoutRejectedFile,
} from '../../redux/sendQueue/itemThunks';
import type { QueueItem } from '../../redux/sendQueue/types';
import { getWriteStage, type StageWrite } from '../../redux/sendQueue/writeProperties';
import { type ApiError, isFinalRejection } from '../../services/apiError';

/** After these rejections, a move succeeds only if the user reviews its checklist. */
const CHECKLIST_ERROR_CODES: ApiError['code'][] = [
  'certificate_in_use',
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
  const navigation = useStackNavigation();
  const showToast = useToast();
  const hasNetwork = useAppSelector(selectHasNetwork);
  const status = useAppSelector(state => selectAttempts(state)[item.id]?.status);
  const [openSheet, setOpenSheet] = useState<'discard' | 'skipFile' | 'evidence' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const { write, rejection } = item;
  const hasFiles = 'attachments' in write && write.attachments.length > 0;
  const isEvidence = write.type === 'addEvidence';
  const needsReview =
    write.type === 'advanceStage' && rejection !== null && CHECKLIST_ERROR_CODES.includes(rejection.code);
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

  async function openChecklist(move: StageWrite): Promise<void> {
    if (await dispatch(restoreAsDrafts(item))) {
      navigation.navigate('StageForm', {
        vehicleId: move.vehicleId,
        stage: getWriteStage(move),
        mode: 'advance',
      });
    } else {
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
              label={t(needsReview ? 'queue.openChecklist' : 'queue.retry')}
              onPress={() => (needsReview ? openChecklist(write) : applyDecision(retryItem(item)))}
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
              // Ask first if a retry is possible, because added evidence omits the checklist's answers.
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
          onConfirm={() => applyDecision(retryWithoutRejectedFile(item, write))}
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
