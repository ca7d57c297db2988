import { useTranslation } from 'react-i18next';

import { ChecklistCard } from './ChecklistCard';
import { LocationCard } from './LocationCard';
import { MediaCard } from './MediaCard';
import { type StageFormOptions, useStageForm } from './useStageForm';
import { LocationFailureSheet } from '../../components/LocationFailureSheet';
import { SubjectCard } from '../../components/SubjectCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/ui/Notice';
import type { MediaLimits } from '../../services/generated/api';

interface StageFormProps extends StageFormOptions {
  title: string;
  mediaLimits: MediaLimits;
}

export function StageForm({ title, mediaLimits, vehicle, definition, mode }: StageFormProps) {
  const { t } = useTranslation();
  const {
    form,
    submitForm,
    discardGuard,
    needsLocation,
    isLocationDenied,
    openAppSettings,
    locationRequest,
  } = useStageForm({
    vehicle,
    definition,
    mode,
  });
  const { control } = form;
  const isCorrection = mode === 'correction';

  return (
    <FormScreen
      title={title}
      submitLabel={isCorrection ? t('vehicles.correction.save') : title}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <SubjectCard subject={vehicle.subject} />
      {isCorrection && (
        <Notice tone="info" icon="information-circle" title={t('vehicles.correction.notice')} />
      )}
      {!isCorrection && definition.stage === 'closed' && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t('stages.confirmation.title')}
          message={t('stages.confirmation.message')}
        />
      )}
      {definition.fields.map(({ field, required }) => (
        <TextField
          key={field}
          control={control}
          name={`fields.${field}`}
          label={t(`stages.fields.${field}`)}
          placeholder={required ? undefined : t('common.optional')}
          inputMode={field === 'weightKg' ? 'decimal' : 'text'}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      ))}
      {definition.checklist && <ChecklistCard control={control} requirement={definition.checklist} />}
      {definition.media.map(requirement => (
        <MediaCard key={requirement.category} form={form} requirement={requirement} limits={mediaLimits} />
      ))}
      {needsLocation && (
        <LocationCard isPermissionDenied={isLocationDenied} onOpenSettings={openAppSettings} />
      )}
      <TextField
        control={control}
        name="note"
        label={t(isCorrection ? 'vehicles.correction.reason' : 'common.note')}
        placeholder={isCorrection ? undefined : t('common.optional')}
        multiline
      />
      <LocationFailureSheet hasPhotos request={locationRequest} onRetry={submitForm} />
    </FormScreen>
  );
}
