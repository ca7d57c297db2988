import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useZodForm } from '../../hooks/useZodForm';
import type { ReportDefinition, SavedReportDetail } from '../../services/generated/api';
import { zNamedReport } from '../../services/generated/zod.gen';
import { useCreateSavedReportMutation, useUpdateSavedReportMutation } from '../../services/reportsApi';
import { formatDateRange } from '../../utils/dateRanges';
import { requireText } from '../../utils/validation';
import { FormSheet } from '../form/FormSheet';
import { TextField } from '../form/TextField';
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
  const [newReportId] = useState(() => generateUuid());
  const { control, formState, handleSubmit } = useZodForm(nameSchema, { name: initialName });

  function createSubmitHandler(overwrittenId?: string) {
    return handleSubmit(async ({ name }) => {
      const namedReport = { ...definition, name };
      const result = await awaitMutation(
        overwrittenId
          ? updateReport({ reportId: overwrittenId, namedReport })
          : createReport({ savedReportCreate: { ...namedReport, id: newReportId } }),
        t('reports.save.saved'),
      );
      if (result.status === 'sent') {
        onClose();
        onSaved?.(result.data);
      }
    });
  }

  return (
    <FormSheet
      title={title}
      submitLabel={t('common.save')}
      formState={formState}
      secondaryAction={
        canSaveCopy && (
          <Button
            fill
            variant="secondary"
            label={t('reports.save.asCopy')}
            isBusy={formState.isSubmitting}
            onPress={createSubmitHandler()}
          />
        )
      }
      onSubmit={createSubmitHandler(reportId)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('reports.save.name')}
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
