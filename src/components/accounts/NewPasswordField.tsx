import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../form/PasswordField';
import type { TextFieldProps } from '../form/TextField';

export function NewPasswordField<Values extends FieldValues, Output>(
  fieldProps: Omit<TextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.password.new')}
      placeholder={t('account.password.hint')}
      autoComplete="new-password"
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
