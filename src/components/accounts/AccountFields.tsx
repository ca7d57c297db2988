import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../form/PasswordField';
import { TextField, type TextFieldProps } from '../form/TextField';

type FieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps<Values, Output>, 'label'>;

export function NameField<Values extends FieldValues, Output>(fieldProps: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.profile.name')}
      placeholder={t('forms.examples.staffName')}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(fieldProps: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.signIn.email')}
      placeholder={t('forms.examples.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(fieldProps: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.profile.phone')}
      isOptional
      placeholder={t('forms.examples.phone')}
      inputMode="tel"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(fieldProps: FieldProps<Values, Output>) {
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
