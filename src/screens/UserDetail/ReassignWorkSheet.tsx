import { useTranslation } from 'react-i18next';

import { NO_REASSIGNMENT, REASSIGNMENT_FIELDS, ReassignmentFields } from './ReassignmentFields';
import type { AccountSheetProps } from './types';
import { FieldError } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { setFieldError } from '../../components/form/setFieldError';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { useReassignWorkMutation } from '../../services/accountsApi';
import { zWorkReassignment } from '../../services/generated/zod.gen';

export function ReassignWorkSheet({ account, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [reassignWork] = useReassignWorkMutation();
  const { control, formState, handleSubmit, setError } = useZodForm(zWorkReassignment, NO_REASSIGNMENT);

  const submitForm = handleSubmit(async workReassignment => {
    if (!workReassignment.successorId && !workReassignment.pickupAgentId) {
      setError('root', { message: t('admin.work.recipientRequired') });
      return;
    }
    const result = await awaitMutation(
      reassignWork({ userId: account.id, workReassignment }),
      t('admin.work.reassigned'),
    );
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error, REASSIGNMENT_FIELDS);
    }
  });

  return (
    <FormSheet
      title={t('admin.work.reassign')}
      submitLabel={t('admin.work.reassign')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ReassignmentFields control={control} userId={account.id} warnsOfRemainingWork={!account.active} />
      {!formState.isDirty && <FieldError message={formState.errors.root?.message} />}
    </FormSheet>
  );
}
