import { useTranslation } from 'react-i18next';

import { NO_REASSIGNMENT, REASSIGNMENT_FIELDS, ReassignmentFields } from './ReassignmentFields';
import type { AccountSheetProps } from './types';
import { setFieldError } from '../../components/form/setFieldError';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useProfile } from '../../hooks/useProfile';
import { useZodForm } from '../../hooks/useZodForm';
import { useDeactivateUserMutation } from '../../services/accountsApi';
import { zWorkReassignment } from '../../services/generated/zod.gen';

export function DeactivateSheet({ account, onClose }: AccountSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const isOwnAccount = useProfile().id === account.id;
  const [deactivateUser] = useDeactivateUserMutation();
  const { control, formState, handleSubmit, setError } = useZodForm(zWorkReassignment, NO_REASSIGNMENT);

  const submitForm = handleSubmit(async workReassignment => {
    const result = await awaitMutation(
      deactivateUser({ userId: account.id, workReassignment }),
      t('admin.user.deactivated'),
    );
    if (result.status === 'sent') {
      onClose();
    } else {
      setFieldError(setError, result.error, REASSIGNMENT_FIELDS);
    }
  });

  return (
    <Sheet
      title={t('admin.user.deactivateTitle', { name: account.name })}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button fill variant="neutral" label={t('common.cancel')} onPress={onClose} />
          <Button
            fill
            variant="danger"
            label={t('admin.user.deactivate')}
            isBusy={formState.isSubmitting}
            onPress={submitForm}
          />
        </Row>
      }
    >
      <Text color="neutral">
        {t(isOwnAccount ? 'admin.user.deactivateSelfMessage' : 'admin.user.deactivateMessage')}
      </Text>
      <ReassignmentFields warnsOfRemainingWork control={control} userId={account.id} />
    </Sheet>
  );
}
