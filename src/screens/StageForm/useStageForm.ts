import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAdvanceWrite, buildCorrectionWrite } from './stageWrites';
import { type StageFormOptions, useDraftForm } from './useDraftForm';
import { setFieldError } from '../../components/form/setFieldError';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHoldReason } from '../../hooks/useHoldReason';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useToast } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import { getDraftAttachments, type StageDraft } from '../../redux/unsentWork/draftsSlice';
import type { QueueableWrite } from '../../redux/writes/types';
import { STAGES } from '../../utils/stages';

/** Refusals that no change to the form can resolve. */
const FINAL_ERROR_CODES = ['stage_conflict', 'forbidden', 'vehicle_cancelled'];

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
  const submitWrite = useSubmitWrite();
  const holdReason = useHoldReason(vehicle.id, vehicle.holdReason);
  const locationRequest = useDeviceLocation();
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const [isInQueue, setIsInQueue] = useState(false);
  const [importCount, setImportCount] = useState(0);
  const [hasFinalRefusal, setHasFinalRefusal] = useState(false);
  const { stage, requiresLocation } = definition;
  const needsLocation = requiresLocation && mode === 'advance';

  const draftForm = useDraftForm(options);
  const { form } = draftForm;
  const isSubmitting = form.formState.isSubmitting || isInQueue;
  // A file that is still being copied would be in neither the write nor the draft.
  const isBusy = isSubmitting || importCount > 0;
  const discardGuard = useDiscardGuard(draftForm.hasSaveFailed || isBusy);
  const hasAttachments = getDraftAttachments(form.getValues()).length > 0;
  const isOutdated = !isBusy && (hasFinalRefusal || isStageUnavailable(options));

  async function submitAndLeave(write: QueueableWrite, successText: string): Promise<void> {
    setIsInQueue(true);
    draftForm.setAutosavePaused(true);
    const result = await submitWrite(write, successText, draftForm.getCurrentDraft());
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      navigation.goBack();
      return;
    }
    setIsInQueue(false);
    setHasFinalRefusal(wasRefused => wasRefused || FINAL_ERROR_CODES.includes(result.error.code));
    setFieldError(form.setError, result.error, {
      certificate_in_use: 'fields.certificateNo',
      scrapping_certificate_in_use: 'fields.scrappingCertificateNo',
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
    const attachments = getDraftAttachments(values);
    return submitAndLeave(
      { type: 'addEvidence', vehicleId: vehicle.id, attachments, body: { stage, note: values.note } },
      t('queue.evidence.added'),
    );
  }

  async function handleValidDraft(draft: StageDraft): Promise<void> {
    const submission = { vehicleId: vehicle.id, stage, draft };
    if (mode === 'correction') {
      return submitAndLeave(
        buildCorrectionWrite(submission, draftForm.initialValues),
        t('vehicles.correction.saved'),
      );
    }
    if (holdReason !== null) {
      return showToast({ type: 'error', text: t('errors.vehicle_held') });
    }
    setIsLocationDenied(false);
    const location = needsLocation ? await locationRequest.requestLocation() : null;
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

  return {
    draftForm,
    isSubmitting,
    isBusy,
    trackImport,
    isOutdated,
    addEvidence: isOutdated && hasAttachments ? addEvidence : undefined,
    submitForm: form.handleSubmit(handleValidDraft, handleInvalidDraft),
    discardGuard,
    needsLocation,
    isLocationDenied,
    openAppSettings,
    locationRequest,
  };
}
