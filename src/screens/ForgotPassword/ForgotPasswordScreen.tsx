import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { StateMessage } from '../../components/ui/StateMessage';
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

  const submitForm = handleSubmit(async passwordResetRequest => {
    const result = await awaitMutation(requestPasswordReset({ passwordResetRequest }));
    if (result.status === 'sent' && result.data.isMailConfigured) {
      navigation.navigate('RedeemCode', { purpose: 'password_reset', mailedTo: passwordResetRequest.email });
    }
  });

  return (
    <Screen
      title={t('account.forgot.title')}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('account.forgot.haveCode')}
            onPress={() => navigation.navigate('RedeemCode', { purpose: 'password_reset' })}
          />
          <Button
            fill
            label={t('account.forgot.send')}
            isBusy={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollBody>
        <StateMessage
          compact
          icon="key-outline"
          title={t('account.forgot.heading')}
          message={t('account.forgot.message')}
        />
        {receipt?.isMailConfigured === false && (
          <Notice
            isAnnounced
            tone="warning"
            icon="information-circle"
            title={t('account.forgot.noMailTitle')}
            message={t('account.forgot.noMailMessage')}
          />
        )}
        <TextField
          control={control}
          name="email"
          label={t('account.signIn.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollBody>
    </Screen>
  );
}
