import { useTranslation } from 'react-i18next';

import { RecyclerFields } from './RecyclerFields';
import { VehicleField } from './VehicleField';
import { WeightFields } from './WeightFields';
import { WeightWarning } from './WeightWarning';
import { buildEntrySchema, toWeightTexts } from './entrySchema';
import { DateField } from '../../components/form/DateField';
import type { FormActionsProps } from '../../components/form/FormActions';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useInitialError } from '../../components/form/useInitialError';
import { FileField } from '../../components/media/FileField';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { QueueableWrite } from '../../redux/sendQueue/writeDefinitions';
import type { ApiError } from '../../services/apiError';
import { isAdjustment } from '../../utils/materialEntries';

export type EntryWrite = QueueableWrite<'createMaterialEntry'>;

interface MaterialEntryFormProps extends Pick<FormActionsProps, 'sendLater'> {
  /** A blank write, or a rejected one that the user edits. */
  initialWrite: EntryWrite;
  /** When the rejected write was first submitted. */
  submittedAtMs?: number;
  initialError?: ApiError | null;
  /** Whether the server saved an earlier attempt with other values. */
  hasSavedAttempt?: boolean;
  onSave(write: EntryWrite): Promise<SubmitResult>;
}

export function MaterialEntryForm({
  initialWrite,
  submittedAtMs,
  initialError,
  hasSavedAttempt,
  sendLater,
  onSave,
}: MaterialEntryFormProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { body, registrationNumber } = initialWrite;
  const { kind } = body;
  const actionTime = submittedAtMs ? new Date(submittedAtMs) : dates.now;
  const form = useZodForm(buildEntrySchema(kind, dates), {
    day: body.date ? dates.parseCalendarDate(body.date) : actionTime,
    vehicle: body.vehicleId ? { id: body.vehicleId, registrationNumber } : null,
    recyclerName: body.recyclerName ?? '',
    recyclerAuthorizationNo: body.recyclerAuthorizationNo ?? '',
    weights: toWeightTexts(body.weights),
    slip: initialWrite.slip,
    note: body.note ?? '',
  });
  const { control, formState } = form;
  const discardGuard = useDiscardGuard(formState.isDirty);
  const showError = (error: ApiError) =>
    setFieldError(form.setError, error, { date: 'day', vehicleId: 'vehicle', file: 'slip' });
  useInitialError(initialError, showError);

  function closeForm(): void {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(async ({ day, vehicle, slip, ...fields }) => {
    // Without a date the server uses the time of the action, which does not depend on the phone's clock.
    const date =
      dates.getDayOffset(day) === dates.getDayOffset(actionTime) ? null : dates.formatCalendarDate(day);
    const result = await onSave({
      type: 'createMaterialEntry',
      registrationNumber: vehicle?.registrationNumber ?? null,
      slip,
      body: { ...fields, kind, date, vehicleId: vehicle?.id ?? null },
    });
    if (result.status !== 'rejected') {
      closeForm();
    } else {
      showError(result.error);
    }
  });

  return (
    <FormScreen
      title={t(`materials.form.titles.${kind}`)}
      submitLabel={t('materials.form.save')}
      isSubmitting={formState.isSubmitting}
      earlierAttempt={
        hasSavedAttempt ? { hint: t('materials.form.earlierAttemptHint'), onClose: closeForm } : undefined
      }
      warning={<WeightWarning control={control} kind={kind} />}
      sendLater={sendLater}
      discardGuard={discardGuard}
      onSubmit={submitForm}
    >
      {kind === 'recovery' && <VehicleField control={control} />}
      {kind === 'shipment' && <RecyclerFields form={form} />}
      {isAdjustment(kind) && (
        <TextField
          control={control}
          name="note"
          label={t('common.reason.label')}
          placeholder={t('forms.examples.stockReason')}
        />
      )}
      <DateField control={control} name="day" mode="date" label={t('materials.form.date')} />
      {kind === 'shipment' && (
        <FileField
          form={form}
          name="slip"
          category="shipment_slip"
          label={t('media.categories.shipment_slip')}
        />
      )}
      <WeightFields
        control={control}
        kind={kind}
        onFocusMaterial={material => form.setFocus(`weights.${material}`)}
      />
      {!isAdjustment(kind) && (
        <TextField
          control={control}
          name="note"
          label={t('common.note')}
          isOptional
          placeholder={t('forms.examples.materialNote')}
          multiline
        />
      )}
    </FormScreen>
  );
}
