import { useTranslation } from 'react-i18next';

import { useRedeemCodeForm } from './useRedeemCodeForm';
import { NewPasswordField } from '../../components/accounts/AccountFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { StateMessage } from '../../components/ui/StateMessage';
import type { StackScreenProps } from '../../types/navigation';

export function RedeemCodeScreen({ route }: StackScreenProps<'RedeemCode'>) {
  const { t } = useTranslation();
  const { purpose, mailedTo } = route.params;
  const { form, discardGuard, submitForm } = useRedeemCodeForm();
  return (
    <FormScreen
      title={t(`account.code.${purpose}.title`)}
      submitLabel={t(`account.code.${purpose}.submit`)}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      {mailedTo ? (
        <StateMessage
          compact
          icon="mail-unread-outline"
          title={t('account.forgot.mailedTitle')}
          message={t('account.forgot.mailedMessage', { email: mailedTo })}
        />
      ) : (
        <StateMessage
          compact
          icon="key-outline"
          title={t(`account.code.${purpose}.heading`)}
          message={t(`account.code.${purpose}.message`)}
        />
      )}
      <TextField
        control={form.control}
        name="code"
        label={t(`account.code.${purpose}.label`)}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        onNext={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={() => submitForm()} />
    </FormScreen>
  );
}
