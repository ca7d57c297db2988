import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubjectCard } from '../../components/SubjectCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { type FieldFile, FileField } from '../../components/media/FileField';
import { useFileUpload } from '../../components/media/useFileUpload';
import { describeStageEntry } from '../../components/vehicles/describeStageEntry';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import { useFillMissingRecordMutation } from '../../services/complianceApi';
import type { MissingRecord, VehicleDetail } from '../../services/generated/api';
import { zRecordCompletion } from '../../services/generated/zod.gen';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';
import { hasLetterOrDigit, requireText, withMessage } from '../../utils/validation';

const EXAMPLE_KEYS: Partial<Record<MissingRecord, ParseKeys>> = {
  chassis_number: 'forms.examples.chassisNo',
  deposit_number: 'forms.examples.certificateNo',
  scrapping_number: 'forms.examples.scrappingCertificateNo',
};

function buildCompletionSchema(isPhoto: boolean) {
  const { number, cutoutLocation, reason } = zRecordCompletion.shape;
  return z.object({
    number: number.refine(
      text => isPhoto || hasLetterOrDigit(text),
      withMessage('compliance.fill.numberRequired'),
    ),
    photo: z
      .custom<FieldFile | null>()
      .refine(photo => !isPhoto || photo !== null, withMessage('compliance.fill.photoRequired')),
    cutoutLocation,
    reason: requireText(reason, 'common.reason.required'),
  });
}

function MissingRecordForm({
  vehicle,
  missingRecord,
}: {
  vehicle: VehicleDetail;
  missingRecord: MissingRecord;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const sendAfterUpload = useFileUpload(vehicle.id);
  const [fillRecord] = useFillMissingRecordMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const isPhoto = missingRecord === 'cutout_photo';
  const form = useZodForm(buildCompletionSchema(isPhoto), {
    number: '',
    photo: null,
    cutoutLocation: '',
    reason: t('compliance.fill.defaultReason'),
  });
  const { control, formState, handleSubmit, setError } = form;
  const discardGuard = useDiscardGuard(formState.isDirty);
  const exampleKey = EXAMPLE_KEYS[missingRecord];
  const label = t(`compliance.records.${missingRecord}`);
  // Only the deposit number is saved without a stage record.
  const savedRecord = vehicle.stageRecords.find(({ id }) => id === savedId);
  const savedSummary =
    missingRecord === 'deposit_number'
      ? vehicle.certificateNo
      : savedRecord && describeStageEntry(savedRecord, t);

  function closeForm(): void {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(async ({ photo, ...fields }) => {
    const mediaIds = photo ? [photo.id] : [];
    const result = await attemptWrite(id =>
      awaitMutation(
        sendAfterUpload(photo, () =>
          fillRecord({ vehicleId: vehicle.id, missingRecord, recordCompletion: { ...fields, id, mediaIds } }),
        ),
        t('compliance.fill.saved'),
      ),
    );
    if (result.status === 'sent') {
      closeForm();
    } else {
      setFieldError(setError, result.error, {
        certificateNo: 'number',
        scrappingCertificateNo: 'number',
        file: 'photo',
      });
    }
  });

  return (
    <FormScreen
      title={t('compliance.fill.title')}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      earlierAttempt={savedId ? { summary: savedSummary, onClose: closeForm } : undefined}
      discardGuard={discardGuard}
      onSubmit={submitForm}
    >
      <SubjectCard subject={vehicle.subject} />
      {isPhoto ? (
        <>
          <FileField form={form} name="photo" category="chassis_cutout" label={label} />
          <TextField
            control={control}
            name="cutoutLocation"
            label={t('stages.fields.cutoutLocation')}
            isOptional
            placeholder={t('forms.examples.cutoutLocation')}
            returnKeyType="done"
          />
        </>
      ) : (
        <TextField
          control={control}
          name="number"
          label={label}
          placeholder={exampleKey && t(exampleKey)}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      <TextField control={control} name="reason" label={t('common.reason.label')} multiline />
    </FormScreen>
  );
}

export function MissingRecordFormScreen({ route }: StackScreenProps<'MissingRecordForm'>) {
  const { t } = useTranslation();
  const { vehicleId, missingRecord } = route.params;
  const vehicleQuery = useGetVehicleQuery({ vehicleId });
  return (
    <QueryScreen
      title={t('compliance.fill.title')}
      errorTitle={t('vehicles.detail.errorTitle')}
      query={vehicleQuery}
    >
      {vehicle => <MissingRecordForm vehicle={vehicle} missingRecord={missingRecord} />}
    </QueryScreen>
  );
}
