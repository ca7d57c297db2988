import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findUnusualWeight } from './WeightCheckSheet';
import { getDraftEdits } from './draftEdits';
import { buildAdvanceWrite, buildCorrectionWrite } from './stageWrites';
import { type StageFormOptions, useDraftForm } from './useDraftForm';
import { setFieldError } from '../../components/form/setFieldError';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormWrite } from '../../hooks/useFormWrite';
import { useHoldReason } from '../../hooks/useHoldReason';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToast } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import type { LocationFix } from '../../platform/location';
import { useAppSelector } from '../../redux/hooks';
import { isMove } from '../../redux/sendQueue/dependencies';
import { getDraftAttachments, type StageDraft } from '../../redux/sendQueue/drafts';
import { selectQueueItems } from '../../redux/sendQueue/unsentWorkSlice';
import type { QueueableWrite } from '../../redux/sendQueue/writeDefinitions';
import { getWriteStage } from '../../redux/sendQueue/writeProperties';
import { isFinalRejection } from '../../services/apiError';
import type { StageRecordDetail } from '../../services/generated/api';
import type { RootStackParamList } from '../../types/navigation';
import { STAGES } from '../../utils/stages';

const SCREENS_WITHOUT_RECEIPT: (keyof RootStackParamList)[] = ['Tabs', 'HomeSection', 'TaskDetail'];

function isStageUnavailable({ vehicle, definition: { stage }, mode }: StageFormOptions): boolean {
  const isReached = STAGES.indexOf(stage) <= STAGES.indexOf(vehicle.stage);
  return !vehicle.allowedStages.includes(stage) || (mode === 'advance' ? isReached : !isReached);
}

export function useStageForm(options: StageFormOptions) {
  const { vehicle, definition, mode } = options;
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { id: writeId, savedId, submitFormWrite, sendLater } = useFormWrite();
  const holdReason = useHoldReason(vehicle.id, vehicle.holdReason);
  const locationRequest = useDeviceLocation();
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const [isInQueue, setIsInQueue] = useState(false);
  const [importCount, setImportCount] = useState(0);
  const [hasFinalRejection, setHasFinalRejection] = useState(false);
  const [weightToConfirm, setWeightToConfirm] = useState<number | null>(null);
  const confirmedWeight = useRef<number | null>(null);
  const submittedLocation = useRef<LocationFix | null>(null);
  const { stage, requiresLocation } = definition;
  const needsLocation = requiresLocation && mode === 'advance';

  const queuedMoves = useAppSelector(selectQueueItems).filter(isMove);
  const missingStage = STAGES.slice(STAGES.indexOf(vehicle.stage) + 1, STAGES.indexOf(stage)).find(
    earlierStage =>
      !queuedMoves.some(
        ({ write }) => write.vehicleId === vehicle.id && getWriteStage(write) === earlierStage,
      ),
  );

  const draftForm = useDraftForm(options);
  const { form } = draftForm;
  const isSubmitting = form.formState.isSubmitting || isInQueue;
  // A file that is still being copied would be in neither the write nor the draft.
  const isBusy = isSubmitting || importCount > 0;
  const discardGuard = useDiscardGuard(draftForm.hasSaveFailed || isBusy);
  const hasAttachments = getDraftAttachments(form.getValues()).length > 0;
  // After a lost response, the vehicle shows this form's own write.
  const ownRecord = vehicle.stageRecords.find(record => record.id === (savedId ?? writeId));
  const isOutdated = !isBusy && !ownRecord && (hasFinalRejection || isStageUnavailable(options));

  /** Continues with the weighing of a drop-off, or else on a screen that offers the receipt. */
  function leaveCollection(): void {
    const { id: vehicleId, pickupId, isDropOff, allowedStages } = vehicle;
    const previousScreen = navigation.getState().routes.at(-2)?.name;
    if (isDropOff && allowedStages.includes('received_at_yard')) {
      navigation.replace('StageForm', { vehicleId, stage: 'received_at_yard', mode });
    } else if (pickupId && previousScreen && SCREENS_WITHOUT_RECEIPT.includes(previousScreen)) {
      navigation.replace('PickupDetail', { pickupId });
    } else {
      navigation.goBack();
    }
  }

  async function submitAndLeave(write: QueueableWrite, successText: string): Promise<void> {
    setIsInQueue(true);
    draftForm.setAutosavePaused(true);
    const result = await submitFormWrite(write, successText, draftForm.getCurrentDraft());
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      return write.type === 'advanceStage' && stage === 'collected' ? leaveCollection() : navigation.goBack();
    }
    setIsInQueue(false);
    setHasFinalRejection(wasRejected => wasRejected || isFinalRejection(result.error));
    setFieldError(form.setError, result.error, {
      ...Object.fromEntries(definition.fields.map(({ field }) => [field, `fields.${field}` as const])),
      reason: 'note',
    });
    draftForm.setAutosavePaused(false);
    await draftForm.saveDraft();
  }

  function trackImport(operation: Promise<void>): void {
    setImportCount(count => count + 1);
    operation.finally(() => setImportCount(count => count - 1));
  }

  function addEvidence(): Promise<void> {
    const { values } = draftForm.getCurrentDraft();
    const { attachments } = getDraftEdits(values, draftForm.initialValues);
    return submitAndLeave(
      {
        type: 'addEvidence',
        vehicleId: vehicle.id,
        attachments,
        body: { stage, note: values.note, handover: values.handover },
      },
      t('queue.evidence.added'),
    );
  }

  async function continueAsCorrection(savedRecord: StageRecordDetail): Promise<void> {
    draftForm.setAutosavePaused(true);
    if (await draftForm.convertToCorrection(savedRecord)) {
      navigation.replace('StageForm', { vehicleId: vehicle.id, stage, mode: 'correction' });
    } else {
      draftForm.setAutosavePaused(false);
      showToast({ type: 'error', text: t('errors.storage_failed') });
    }
  }

  async function handleValidDraft(draft: StageDraft): Promise<void> {
    const unusualWeight = findUnusualWeight(getDraftEdits(draft, draftForm.initialValues).fields);
    if (unusualWeight !== null && unusualWeight !== confirmedWeight.current) {
      return setWeightToConfirm(unusualWeight);
    }
    const submission = { vehicle, stage, draft };
    if (mode === 'correction') {
      return submitAndLeave(
        buildCorrectionWrite(submission, draftForm.initialValues),
        t('vehicles.correction.saved'),
      );
    }
    // The server would report this as a colleague's conflicting move.
    if (missingStage) {
      return showToast({
        type: 'error',
        text: t('offline.previousStageMissing', { stage: t(`stages.names.${missingStage}`) }),
      });
    }
    if (holdReason !== null) {
      return showToast({ type: 'error', text: t('errors.vehicle_held') });
    }
    setIsLocationDenied(false);
    // A retry after a server failure keeps its location, so that the server recognizes the same content.
    if (needsLocation && !sendLater) {
      submittedLocation.current = draftForm.recordedLocation ?? (await locationRequest.requestLocation());
    }
    const location = submittedLocation.current;
    if (location || !needsLocation) {
      await submitAndLeave(
        buildAdvanceWrite(submission, location),
        t('stages.moved', { stage: t(`stages.names.${stage}`) }),
      );
    }
  }

  // A denied permission is one more unmet requirement, so it is shown together with the others.
  async function handleInvalidDraft(): Promise<void> {
    showToast({ type: 'error', text: t('stages.incomplete') });
    setIsLocationDenied(needsLocation && !(await permissions.requestLocationPermission()));
  }

  // Reading the permission can prompt for it, so it is checked again only on the next submit.
  function openAppSettings(): void {
    setIsLocationDenied(false);
    permissions.openAppSettings();
  }

  const submitForm = form.handleSubmit(handleValidDraft, handleInvalidDraft);

  function confirmWeight(): void {
    confirmedWeight.current = weightToConfirm;
    setWeightToConfirm(null);
    submitForm();
  }

  return {
    draftForm,
    sendLater,
    savedRecord: savedId ? ownRecord : undefined,
    continueAsCorrection,
    weightCheck: weightToConfirm !== null && {
      weightKg: weightToConfirm,
      onConfirm: confirmWeight,
      onClose: () => setWeightToConfirm(null),
    },
    isSubmitting,
    isBusy,
    trackImport,
    isOutdated,
    addEvidence: isOutdated && hasAttachments ? addEvidence : undefined,
    submitForm,
    discardGuard,
    needsLocation,
    isLocationDenied,
    openAppSettings,
    locationRequest,
  };
}
