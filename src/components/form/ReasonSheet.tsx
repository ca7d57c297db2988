import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useZodForm } from '../../hooks/useZodForm';
import { zStageRollback } from '../../services/generated/zod.gen';
import { requireText } from '../../utils/validation';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

// The server applies the same limits to every reason.
const reasonSchema = z.object({ reason: requireText(zStageRollback.shape.reason, 'common.reason.required') });

interface ReasonSheetProps {
  title: string;
  message?: string;
  /** Common reasons that fill the field in one tap. */
  suggestions?: string[];
  submitLabel: string;
  /** The sheet closes unless the result is rejected. */
  onSubmit(reason: string): Promise<{ status: 'sent' | 'queued' | 'rejected' }>;
  onClose(): void;
}

export function ReasonSheet({ message, suggestions, onSubmit, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(reasonSchema, { reason: '' });

  const submitForm = handleSubmit(async ({ reason }) => {
    const result = await onSubmit(reason);
    if (result.status !== 'rejected') {
      sheetProps.onClose();
    }
  });

  return (
    <FormSheet formState={formState} onSubmit={submitForm} {...sheetProps}>
      {message ? <Text color="neutral">{message}</Text> : null}
      {suggestions && (
        <ChipGroup
          label={t('common.reason.suggestions')}
          options={suggestions.map(suggestion => ({ value: suggestion, label: suggestion }))}
          value={watch('reason')}
          onChange={reason => setValue('reason', reason, { shouldValidate: true })}
        />
      )}
      <TextField control={control} name="reason" label={t('common.reason.label')} multiline />
    </FormSheet>
  );
}
