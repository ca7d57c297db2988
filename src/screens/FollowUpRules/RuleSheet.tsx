import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatDelay, getRuleTitle } from './ruleText';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { useSaveFollowUpRuleMutation } from '../../services/accountsApi';
import type { FollowUpRuleFields } from '../../services/generated/api';
import { zFollowUpRuleFields } from '../../services/generated/zod.gen';
import { toAsciiDigits } from '../../utils/numbers';
import { withMessage } from '../../utils/validation';

const COMMON_DELAYS_HOURS = [1, 4, 24, 72];

const ruleSchema = z.object({
  active: z.boolean(),
  delayHours: z
    .string()
    .transform(text => Number(toAsciiDigits(text)))
    .refine(
      hours => zFollowUpRuleFields.shape.delayHours.safeParse(hours).success,
      withMessage('admin.rules.delayInvalid'),
    ),
});

export function RuleSheet({ rule, onClose }: { rule: FollowUpRuleFields; onClose(): void }) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [saveFollowUpRule] = useSaveFollowUpRuleMutation();
  const { control, formState, handleSubmit, resetField, setError, setValue, watch } = useZodForm(ruleSchema, {
    active: rule.active,
    delayHours: String(rule.delayHours),
  });

  function setActive(isActive: boolean): void {
    setValue('active', isActive, { shouldDirty: true });
    // An invalid delay would block saving while its field is hidden.
    resetField('delayHours');
  }

  const submitForm = handleSubmit(async ({ active, delayHours }) => {
    const followUpRuleFields = { onOutcome: rule.onOutcome, delayHours, active };
    const result = await awaitMutation(saveFollowUpRule({ followUpRuleFields }), t('admin.rules.saved'));
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={getRuleTitle(rule, t)}
      submitLabel={t('common.save')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <SwitchRow title={t('admin.rules.automatic')} value={watch('active')} onChange={setActive} />
      {watch('active') && (
        <>
          <TextField
            control={control}
            name="delayHours"
            label={t('admin.rules.delay')}
            placeholder={t('forms.examples.delayHours')}
            inputMode="numeric"
            returnKeyType="done"
          />
          <ChipGroup
            label={t('admin.rules.commonDelays')}
            options={COMMON_DELAYS_HOURS.map(hours => ({
              value: String(hours),
              label: formatDelay(hours, t),
            }))}
            value={watch('delayHours')}
            onChange={value => setValue('delayHours', value, { shouldDirty: true, shouldValidate: true })}
          />
        </>
      )}
    </FormSheet>
  );
}
