import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { ReportDefinition, SavedReportDetail } from '../../services/generated/api';
import { zNamedReport } from '../../services/generated/zod.gen';
import {
  useCreateSavedReportMutation,
  useGetSavedReportQuery,
  useUpdateSavedReportMutation,
} from '../../services/reportsApi';
import { formatDateRange } from '../../utils/dateRanges';
import { requireText } from '../../utils/validation';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
import { setFieldError } from '../form/setFieldError';
import { Button } from '../ui/Button';
import { IconLabel } from '../ui/IconLabel';

const nameSchema = z.object({ name: requireText(zNamedReport.shape.name, 'reports.save.nameRequired') });

interface SaveReportSheetProps {
  title: string;
  initialName: string;
  definition: ReportDefinition;
  /** The saved report to overwrite. Without it, a report is created. */
  reportId?: string;
  canSaveCopy?: boolean;
  autoFocus?: boolean;
  onSaved?(report: SavedReportDetail): void;
  onClose(): void;
}

export function SaveReportSheet({
  title,
  initialName,
  definition,
  reportId,
  canSaveCopy,
  autoFocus,
  onSaved,
  onClose,
}: SaveReportSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [createReport] = useCreateSavedReportMutation();
  const [updateReport] = useUpdateSavedReportMutation();
  const { savedId, attemptWrite } = useWriteAttempts();
  const { currentData: savedReport } = useGetSavedReportQuery(savedId ? { reportId: savedId } : skipToken);
  const { control, formState, handleSubmit, setError } = useZodForm(nameSchema, { name: initialName });

  function createSubmitHandler(overwrittenId?: string) {
    return handleSubmit(async ({ name }) => {
      const namedReport = { ...definition, name };
      const result = overwrittenId
        ? await awaitMutation(updateReport({ reportId: overwrittenId, namedReport }), t('reports.save.saved'))
        : await attemptWrite(id =>
            awaitMutation(
              createReport({ savedReportCreate: { ...namedReport, id } }),
              t('reports.save.saved'),
            ),
          );
      if (result.status === 'sent') {
        onClose();
        if ('name' in result.data) {
          onSaved?.(result.data);
        }
      } else {
        setFieldError(setError, result.error);
      }
    });
  }

  return (
    <FormSheet
      title={title}
      submitLabel={t('common.save')}
      formState={formState}
      secondaryAction={
        canSaveCopy &&
        !savedId && (
          <Button
            fill
            variant="secondary"
            label={t('reports.save.asCopy')}
            isBusy={formState.isSubmitting}
            onPress={createSubmitHandler()}
          />
        )
      }
      earlierAttempt={savedId ? { summary: savedReport?.name } : undefined}
      onSubmit={createSubmitHandler(savedId ?? reportId)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('reports.save.name')}
        placeholder={t('forms.examples.reportName')}
        autoCapitalize="sentences"
        autoFocus={autoFocus}
        returnKeyType="done"
        selectTextOnFocus
      />
      <IconLabel
        icon="calendar-outline"
        label={t('reports.save.fixedDates', { range: formatDateRange(definition) })}
      />
    </FormSheet>
  );
}
