import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NewPasswordField } from '../../components/accounts/AccountFields';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { setFieldError } from '../../components/form/setFieldError';
import { Notice } from '../../components/ui/Notice';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import { useChangePasswordMutation } from '../../services/accountsApi';
import { zPasswordChange } from '../../services/generated/zod.gen';
import type { StackScreenProps } from '../../types/navigation';
import { newPasswordSchema } from '../../utils/accountSchemas';
import { withMessage } from '../../utils/validation';

const passwordChangeSchema = z.object({
  currentPassword: z
    .string()
    .min(1, withMessage('account.signIn.passwordRequired'))
    .pipe(zPasswordChange.shape.currentPassword),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: StackScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [changePassword] = useChangePasswordMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const discardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async passwordChange => {
    const result = await awaitMutation(changePassword({ passwordChange }), t('account.password.changed'));
    if (result.status === 'sent') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormScreen
      title={t('account.password.change')}
      submitLabel={t('account.password.change')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <PasswordField
        autoFocus
        control={control}
        name="currentPassword"
        label={t('account.password.current')}
        autoComplete="current-password"
        onNext={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={() => submitForm()} />
      <Notice tone="info" icon="information-circle" title={t('account.password.otherPhones')} />
    </FormScreen>
  );
}
