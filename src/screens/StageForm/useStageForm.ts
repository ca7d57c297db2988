import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStageDraft, getDraftMedia, isAttachment, type StageDraft } from './stageDraft';
import { buildStageDraftSchema } from './stageDraftSchema';
import { buildAdvanceWrite, buildCorrectionWrite } from './stageWrites';
import { useDeviceLocation } from '../../hooks/useDeviceLocation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppDispatch } from '../../redux/hooks';
import { deleteAttachments } from '../../redux/writes/deleteAttachments';
import type { QueueableWrite } from '../../redux/writes/types';
import type { StageDefinition, VehicleDetail } from '../../services/generated/api';
import type { StageFormMode } from '../../types/navigation';

export interface StageFormOptions {
  vehicle: VehicleDetail;
  definition: StageDefinition;
  mode: StageFormMode;
}

export function useStageForm({ vehicle, definition, mode }: StageFormOptions) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const submitWrite = useSubmitWrite();
  const locationRequest = useDeviceLocation();
  const [isLocationDenied, setIsLocationDenied] = useState(false);
  const { stage, requiresLocation } = definition;
  const needsLocation = requiresLocation && mode === 'advance';

  const correctedEvidence =
    mode === 'correction' ? vehicle.evidence.find(entry => entry.stage === stage) : undefined;
  const [initialDraft] = useState(() => createStageDraft(definition, correctedEvidence));
  const form = useZodForm(buildStageDraftSchema(definition, mode), initialDraft);
  const discardGuard = useDiscardGuard(form.formState.isDirty || form.formState.isSubmitting, () =>
    dispatch(deleteAttachments(getDraftMedia(form.getValues()).filter(isAttachment))),
  );

  async function submitAndLeave(write: QueueableWrite, successText: string): Promise<void> {
    const result = await submitWrite(write, successText);
    if (result.status !== 'rejected') {
      discardGuard.allowLeaving();
      navigation.goBack();
    }
  }

  async function handleValidDraft(draft: StageDraft): Promise<void> {
    const submission = { vehicleId: vehicle.id, stage, draft };
    if (mode === 'correction') {
      return submitAndLeave(buildCorrectionWrite(submission, initialDraft), t('vehicles.correction.saved'));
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
    form,
    submitForm: form.handleSubmit(handleValidDraft, handleInvalidDraft),
    discardGuard,
    needsLocation,
    isLocationDenied,
    openAppSettings,
    locationRequest,
  };
}
