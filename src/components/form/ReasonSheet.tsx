import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { FormActionsProps } from './FormActions';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { setFieldError } from './setFieldError';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { type SubmitResult, useWriteAttempts } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import { zStageRollback } from '../../services/generated/zod.gen';
import { requireText } from '../../utils/validation';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

// The server applies the same limits to every reason.
const reasonSchema = z.object({ reason: requireText(zStageRollback.shape.reason, 'common.reason.required') });

interface ReasonSheetProps extends Pick<FormActionsProps, 'earlierAttempt' | 'sendLater'> {
  title: string;
  message?: string;
  defaultReason?: string;
  /** Common reasons that fill the field in one tap. */
  suggestions?: string[];
  /** An example, for a sheet without `suggestions`. */
  placeholder?: string;
  submitLabel: string;
  /** The sheet closes unless the result is rejected. */
  onSubmit(reason: string): Promise<SubmitResult>;
  onClose(): void;
}

export function ReasonSheet({
  message,
  defaultReason = '',
  suggestions,
  placeholder,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError, setValue, watch } = useZodForm(reasonSchema, {
    reason: defaultReason,
  });

  const submitForm = handleSubmit(async ({ reason }) => {
    const result = await onSubmit(reason);
    if (result.status !== 'rejected') {
      sheetProps.onClose();
    } else {
      setFieldError(setError, result.error, { lostReason: 'reason' });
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
      <TextField
        control={control}
        name="reason"
        label={t('common.reason.label')}
        placeholder={suggestions ? t('forms.examples.ownReason') : placeholder}
        multiline
      />
    </FormSheet>
  );
}

interface DecisionSheetProps extends Omit<ReasonSheetProps, 'earlierAttempt' | 'sendLater' | 'onSubmit'> {
  /** The decision's reason as the server has it, shown if an earlier attempt turns out to be saved. */
  savedReason?: string | null;
  successText: string;
  sendDecision(body: { id: string; reason: string }): { unwrap(): Promise<unknown> };
}

/** Renders a `ReasonSheet` for an append-only decision that needs the server's answer. */
export function DecisionSheet({ savedReason, successText, sendDecision, ...sheetProps }: DecisionSheetProps) {
  const awaitMutation = useAwaitMutation();
  const { savedId, attemptWrite } = useWriteAttempts();

  return (
    <ReasonSheet
      earlierAttempt={savedId ? { summary: savedReason, onClose: sheetProps.onClose } : undefined}
      onSubmit={reason => attemptWrite(id => awaitMutation(sendDecision({ id, reason }), successText))}
      {...sheetProps}
    />
  );
}
