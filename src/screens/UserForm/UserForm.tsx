import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { JobFields } from './JobFields';
import { buildUserFormValues, type UserFormOutput, userSchema } from './userSchema';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { SectionTitle } from '../../components/ui/SectionTitle';
import type { MutationResult } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToast } from '../../hooks/useToast';
import { useZodForm } from '../../hooks/useZodForm';
import type { AccountDetail } from '../../services/generated/api';

interface UserFormProps<Data> {
  title: string;
  submitLabel: string;
  account?: AccountDetail;
  onSave(fields: UserFormOutput): Promise<MutationResult<Data>>;
  onSaved(data: Data): void;
}

export function UserForm<Data>({ title, submitLabel, account, onSave, onSaved }: UserFormProps<Data>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(
    userSchema,
    buildUserFormValues(account),
  );
  const discardGuard = useDiscardGuard(formState.isDirty);

  async function saveFields(fields: UserFormOutput): Promise<void> {
    const result = await onSave(fields);
    if (result.status === 'sent') {
      Keyboard.dismiss();
      discardGuard.allowLeaving();
      onSaved(result.data);
    } else {
      setFieldError(setError, result.error, {
        email_in_use: 'email',
        invalid_phone: 'phone',
        last_admin: 'role',
        open_pickups_remain: 'pickupAgentId',
        unknown_department: 'departmentId',
        user_unavailable: 'pickupAgentId',
      });
    }
  }

  // The role chips cannot take focus, so on a small screen their error can be out of view.
  const submitForm = handleSubmit(saveFields, ({ role }) => {
    if (role?.message) {
      showToast({ type: 'error', text: role.message });
    }
  });

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <SectionTitle title={t('admin.form.personSection')} />
      {/* Autofill is off in this form, because it would offer the admin's own details. */}
      <TextField
        control={control}
        name="name"
        label={t('account.profile.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!account}
        onNext={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        label={t('account.signIn.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('account.profile.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
      />

      <SectionTitle title={t('admin.form.jobSection')} />
      <JobFields control={control} account={account} />
    </FormScreen>
  );
}
