import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpPreview } from './FollowUpPreview';
import { buildInteractionSchema, type InteractionFields } from './interactionSchema';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import type { InteractionDetail } from '../../services/generated/api';
import { zInteractionType, zOutcome } from '../../services/generated/zod.gen';
import { ChoiceField } from '../form/ChoiceField';
import { DateField } from '../form/DateField';
import type { FormActionsProps } from '../form/FormActions';
import { FormSheet } from '../form/FormSheet';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { setFieldError } from '../form/setFieldError';
import { Notice } from '../ui/Notice';

interface InteractionFormSheetProps extends Pick<FormActionsProps, 'earlierAttempt' | 'sendLater'> {
  /** The interaction being edited. */
  interaction?: InteractionDetail;
  /** Given for a new interaction, to show its effect on the follow-up. */
  isLeadOpen?: boolean;
  hasOtherOpenLeads?: boolean;
  defaultCoversOtherLeads?: boolean;
  secondaryAction?: ReactNode;
  onSubmit(fields: InteractionFields): Promise<SubmitResult>;
  onClose(): void;
}

export function InteractionFormSheet({
  interaction,
  isLeadOpen,
  hasOtherOpenLeads,
  defaultCoversOtherLeads = false,
  onSubmit,
  ...sheetProps
}: InteractionFormSheetProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const schema = buildInteractionSchema(interaction?.occurredAt);
  const { control, formState, handleSubmit, setError, watch } = useZodForm(schema, {
    type: interaction?.type ?? 'call',
    outcome: interaction?.outcome ?? null,
    note: interaction?.note ?? '',
    callbackAt: interaction?.callbackAt ? new Date(interaction.callbackAt) : null,
    coversOtherLeads: defaultCoversOtherLeads,
  });
  const [type, outcome, callbackAt] = watch(['type', 'outcome', 'callbackAt']);
  const hasOutcome = type !== 'note';
  const isCallback = hasOutcome && outcome === 'callback';

  const submitForm = handleSubmit(async fields => {
    const result = await onSubmit(fields);
    if (result.status === 'rejected') {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={interaction ? t('interactions.editTitle') : t(`interactions.titles.${type}`)}
      submitLabel={t('common.save')}
      formState={formState}
      onSubmit={submitForm}
      {...sheetProps}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('interactions.type')}
        options={zInteractionType.options.map(value => ({ value, label: t(`interactions.types.${value}`) }))}
      />
      {hasOutcome && (
        <ChoiceField
          control={control}
          name="outcome"
          label={t('interactions.outcome')}
          layout="grid"
          isClearable={type === 'message'}
          options={zOutcome.options.map(value => ({ value, label: t(`interactions.outcomes.${value}`) }))}
        />
      )}
      {isCallback && isLeadOpen === false && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title={t('interactions.noReminderTitle')}
          message={t('interactions.noReminderMessage')}
        />
      )}
      {isCallback && (
        <DateField
          isClearable
          control={control}
          name="callbackAt"
          mode="datetime"
          label={t('interactions.callbackTime')}
          placeholder={t('interactions.callbackPlaceholder')}
          minimumDate={dates.now}
        />
      )}
      {hasOtherOpenLeads && hasOutcome && outcome && outcome !== 'not_interested' && (
        <SwitchField
          control={control}
          name="coversOtherLeads"
          label={t('interactions.coversOtherLeads')}
          hint={t('interactions.coversOtherLeadsHint')}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        isOptional={hasOutcome}
        placeholder={t('forms.examples.callNote')}
        multiline
      />
      {hasOutcome && isLeadOpen && <FollowUpPreview outcome={outcome} callbackAt={callbackAt} />}
    </FormSheet>
  );
}
