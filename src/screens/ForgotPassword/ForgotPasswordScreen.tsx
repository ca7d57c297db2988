import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '../../components/accounts/AccountFields';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useZodForm } from '../../hooks/useZodForm';
import { useRequestPasswordResetMutation } from '../../services/accountsApi';
import type { StackScreenProps } from '../../types/navigation';
import { loginEmailSchema } from '../../utils/accountSchemas';

const resetRequestSchema = z.object({ email: loginEmailSchema });

export function ForgotPasswordScreen({ navigation, route }: StackScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [requestPasswordReset, { data: receipt }] = useRequestPasswordResetMutation();
  const { control, formState, handleSubmit } = useZodForm(resetRequestSchema, route.params);
  const isMailUnavailable = receipt?.isMailConfigured === false;
  useAnnouncement(isMailUnavailable ? t('account.forgot.noMailTitle') : undefined);

  const openCodeForm = () => navigation.navigate('RedeemCode', { purpose: 'password_reset' });

  const submitForm = handleSubmit(async passwordResetRequest => {
    const result = await awaitMutation(requestPasswordReset({ passwordResetRequest }));
    if (result.status === 'sent' && result.data.isMailConfigured) {
      navigation.navigate('RedeemCode', { purpose: 'password_reset', mailedTo: passwordResetRequest.email });
    }
  });

  if (isMailUnavailable) {
    return (
      <Screen
        title={t('account.forgot.title')}
        footer={<Button fill label={t('account.forgot.haveCode')} onPress={openCodeForm} />}
      >
        <ScrollBody>
          <StateMessage
            icon="people-outline"
            title={t('account.forgot.noMailTitle')}
            message={t('account.forgot.noMailMessage')}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('account.forgot.title')}
      footer={
        <Button fill label={t('account.forgot.send')} isBusy={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <ScrollBody>
        <StateMessage
          compact
          icon="key-outline"
          title={t('account.forgot.heading')}
          message={t('account.forgot.message')}
        />
        <EmailField
          control={control}
          name="email"
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <Button variant="plain" label={t('account.forgot.haveCode')} onPress={openCodeForm} />
      </ScrollBody>
    </Screen>
  );
}
