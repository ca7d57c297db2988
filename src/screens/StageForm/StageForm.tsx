import { useTranslation } from 'react-i18next';

import { ChecklistCard } from './ChecklistCard';
import { CollectionCards } from './CollectionCards';
import { DraftStatus } from './DraftStatus';
import { LocationCard } from './LocationCard';
import { MediaCard } from './MediaCard';
import { StageIntroduction } from './StageIntroduction';
import { WeightCheckSheet } from './WeightCheckSheet';
import type { StageFormOptions } from './useDraftForm';
import { useStageForm } from './useStageForm';
import { LocationFailureSheet } from '../../components/LocationFailureSheet';
import { SubjectCard } from '../../components/SubjectCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/ui/Notice';
import { HoldNotice } from '../../components/vehicles/HoldNotice';
import { describeStageEntry } from '../../components/vehicles/describeStageEntry';
import { appendPriceWarning } from '../../components/vehicles/handoverTerms';
import type { MediaLimits } from '../../services/generated/api';

interface StageFormProps extends StageFormOptions {
  title: string;
  mediaLimits: MediaLimits;
}

export function StageForm({ title, mediaLimits, ...options }: StageFormProps) {
  const { vehicle, definition, mode } = options;
  const { t } = useTranslation();
  const {
    draftForm,
    sendLater,
    savedRecord,
    continueAsCorrection,
    weightCheck,
    isSubmitting,
    isBusy,
    trackImport,
    isOutdated,
    addEvidence,
    submitForm,
    discardGuard,
    needsLocation,
    isLocationDenied,
    openAppSettings,
    locationRequest,
  } = useStageForm(options);
  const { form, hasSaveFailed } = draftForm;
  const { control } = form;
  const isCorrection = mode === 'correction';
  const newAgent =
    vehicle.stage === 'pickup_scheduled' && vehicle.pickups.find(({ id }) => id === vehicle.pickupId)?.agent;
  const isCollection = definition.stage === 'collected' && !isCorrection;
  const mediaProps = { form, vehicle, limits: mediaLimits, isSubmitting, onImport: trackImport };
  const earlierAttempt = savedRecord && {
    summary: describeStageEntry(savedRecord, t),
    hint: isCorrection
      ? undefined
      : t(isCollection ? 'stages.handover.earlierAttemptHint' : 'vehicles.correction.earlierAttemptHint'),
  };

  function getMainAction() {
    if (savedRecord && !isCorrection) {
      return {
        submitLabel: t('vehicles.correction.continue'),
        onSubmit: () => continueAsCorrection(savedRecord),
      };
    }
    if (addEvidence) {
      return { submitLabel: t('queue.evidence.action'), onSubmit: addEvidence };
    }
    return { submitLabel: isCorrection ? t('vehicles.correction.save') : title, onSubmit: submitForm };
  }

  // What the stage requires comes first.
  const hasFieldsAfterMedia = !definition.fields.some(({ required }) => required);
  const textFields = definition.fields.map(({ field, required }, index) => {
    const nextField = definition.fields[index + 1]?.field;
    return (
      <TextField
        key={field}
        control={control}
        name={`fields.${field}`}
        label={t(`stages.fields.${field}`)}
        isOptional={!required}
        placeholder={t(`forms.examples.${field}`)}
        inputMode={field === 'weightKg' ? 'decimal' : 'text'}
        autoCapitalize={field === 'yardPosition' || field === 'cutoutLocation' ? 'words' : 'characters'}
        autoCorrect={false}
        onChange={() => draftForm.markFieldTyped(field)}
        returnKeyType={nextField ? 'next' : 'done'}
        onNext={nextField && (() => form.setFocus(`fields.${nextField}`))}
      />
    );
  });

  return (
    <FormScreen
      title={title}
      {...getMainAction()}
      isSubmitting={isBusy}
      earlierAttempt={earlierAttempt}
      sendLater={sendLater}
      discardGuard={discardGuard}
    >
      <HoldNotice vehicleId={vehicle.id} holdReason={vehicle.holdReason} stage={vehicle.stage} />
      {vehicle.cancelledAt ? (
        <Notice tone="danger" icon="close-circle" title={t('errors.vehicle_cancelled')} />
      ) : null}
      <SubjectCard subject={vehicle.subject} />
      {hasSaveFailed && (
        <Notice
          isAnnounced
          tone="danger"
          icon="alert-circle"
          title={t('queue.drafts.notSaved')}
          message={t('errors.storage_failed')}
          link={{ label: t('common.tryAgain'), onPress: draftForm.saveDraft }}
        />
      )}
      {isOutdated && (
        <Notice
          isAnnounced
          tone="warning"
          icon="warning"
          title={
            newAgent
              ? t('errors.pickup_reassigned', { assigneeName: newAgent.name })
              : t('queue.drafts.outdatedTitle')
          }
          message={appendPriceWarning(
            t(addEvidence ? 'queue.evidence.offerMessage' : 'queue.drafts.outdatedMessage'),
            form.getValues('handover'),
            t,
          )}
        />
      )}
      <StageIntroduction {...options} />
      {!hasFieldsAfterMedia && textFields}
      {definition.checklist && (
        <ChecklistCard
          control={control}
          requirement={definition.checklist}
          onToggle={draftForm.markItemTapped}
        />
      )}
      {isCollection ? (
        <CollectionCards {...mediaProps} requirements={definition.media} />
      ) : (
        definition.media.map(requirement => (
          <MediaCard key={requirement.category} {...mediaProps} requirement={requirement} />
        ))
      )}
      {hasFieldsAfterMedia && textFields}
      {needsLocation && (
        <LocationCard isPermissionDenied={isLocationDenied} onOpenSettings={openAppSettings} />
      )}
      <TextField
        control={control}
        name="note"
        label={t(isCorrection ? 'vehicles.correction.reason' : 'common.note')}
        isOptional={!isCorrection}
        placeholder={t(isCorrection ? 'forms.examples.correctionReason' : 'forms.examples.stageNote')}
        multiline
      />
      {draftForm.isStored && !hasSaveFailed && !isBusy && <DraftStatus onDiscard={draftForm.discardDraft} />}
      {weightCheck && <WeightCheckSheet {...weightCheck} />}
      <LocationFailureSheet hasPhotos request={locationRequest} onRetry={submitForm} />
    </FormScreen>
  );
}
