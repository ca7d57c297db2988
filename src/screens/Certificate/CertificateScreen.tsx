import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubjectCard } from '../../components/SubjectCard';
import { describeCertificate } from '../../components/compliance/describeCertificate';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { type FieldFile, FileField } from '../../components/media/FileField';
import { useFileUpload } from '../../components/media/useFileUpload';
import { LabelledValue } from '../../components/vehicles/LabelledValue';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import { useUpdateCertificateMutation } from '../../services/complianceApi';
import type { CertificateChanges, CertificateKind, VehicleDetail } from '../../services/generated/api';
import { zCertificateChanges } from '../../services/generated/zod.gen';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';
import { DateFormatter } from '../../utils/DateFormatter';
import { withMessage } from '../../utils/validation';

function buildCertificateSchema(dates: DateFormatter) {
  return z.object({
    issueDay: z
      .date()
      .refine(day => dates.getDayOffset(day) <= 0, withMessage('errors.date_in_future'))
      .nullable(),
    copy: z.custom<FieldFile | null>(),
    reason: zCertificateChanges.shape.reason,
  });
}

function CertificateForm({
  vehicle,
  certificateKind,
}: {
  vehicle: VehicleDetail;
  certificateKind: CertificateKind;
}) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const sendAfterUpload = useFileUpload(vehicle.id);
  const [updateCertificate] = useUpdateCertificateMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const {
    number,
    issueDate = null,
    copyMedia = null,
  } = vehicle.certificates?.find(({ kind }) => kind === certificateKind) ?? {};
  const trackChanges = useChangeTracker<Omit<CertificateChanges, 'id'>>({
    issueDate,
    copyMediaId: copyMedia?.id ?? null,
  });
  const form = useZodForm(buildCertificateSchema(dates), {
    issueDay: issueDate ? dates.parseCalendarDate(issueDate) : null,
    copy: copyMedia,
    reason: '',
  });
  const { control, formState, handleSubmit, setError } = form;
  const discardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async ({ issueDay, copy, reason }) => {
    const changes = trackChanges({
      issueDate: issueDay && dates.formatCalendarDate(issueDay),
      copyMediaId: copy?.id ?? null,
    });
    const result = await attemptWrite(id =>
      awaitMutation(
        sendAfterUpload(copy, () =>
          updateCertificate({
            vehicleId: vehicle.id,
            certificateKind,
            certificateChanges: { ...changes, id, reason },
          }),
        ),
        t('compliance.certificates.saved'),
      ),
    );
    if (result.status === 'sent') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else if (result.error.code === 'unsupported_media') {
      setError('copy', { message: t('compliance.files.unreadable') });
    } else {
      setFieldError(setError, result.error, { date: 'issueDay', issueDate: 'issueDay', file: 'copy' });
    }
  });

  return (
    <FormScreen
      title={t(`compliance.certificates.names.${certificateKind}`)}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      earlierAttempt={
        savedId ? { summary: describeCertificate(copyMedia !== null, issueDate, t) } : undefined
      }
      discardGuard={discardGuard}
      onSubmit={submitForm}
    >
      <SubjectCard subject={vehicle.subject} />
      <LabelledValue label={t(`compliance.records.${certificateKind}_number`)} value={number} />
      <DateField
        isClearable
        control={control}
        name="issueDay"
        mode="date"
        label={t('compliance.certificates.issueDate')}
        placeholder={t('common.optional')}
      />
      <FileField
        acceptsPdf
        form={form}
        name="copy"
        category="certificate"
        label={t('compliance.certificates.copy')}
      />
      {issueDate || copyMedia || formState.errors.reason ? (
        <TextField
          control={control}
          name="reason"
          label={t('common.reason.label')}
          placeholder={t('compliance.certificates.reasonHint')}
          multiline
        />
      ) : null}
    </FormScreen>
  );
}

export function CertificateScreen({ route }: StackScreenProps<'Certificate'>) {
  const { t } = useTranslation();
  const { vehicleId, certificateKind } = route.params;
  const vehicleQuery = useGetVehicleQuery({ vehicleId });
  return (
    <QueryScreen
      title={t(`compliance.certificates.names.${certificateKind}`)}
      errorTitle={t('vehicles.detail.errorTitle')}
      query={vehicleQuery}
    >
      {vehicle => <CertificateForm vehicle={vehicle} certificateKind={certificateKind} />}
    </QueryScreen>
  );
}
