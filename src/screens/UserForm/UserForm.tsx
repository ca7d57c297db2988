import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { JobFields } from './JobFields';
import { buildUserFormValues, type UserFormOutput, userSchema } from './userSchema';
import { EmailField, NameField, PhoneField } from '../../components/accounts/AccountFields';
import { FormScreen } from '../../components/form/FormScreen';
import { setFieldError } from '../../components/form/setFieldError';
import { SectionTitle } from '../../components/ui/SectionTitle';
import type { MutationResult } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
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
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(
    userSchema,
    buildUserFormValues(account),
  );
  const discardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async fields => {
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
      <NameField
        control={control}
        name="name"
        autoComplete="off"
        autoFocus={!account}
        onNext={() => setFocus('email')}
      />
      <EmailField control={control} name="email" autoComplete="off" onNext={() => setFocus('phone')} />
      <PhoneField control={control} name="phone" autoComplete="off" />

      <SectionTitle title={t('admin.form.jobSection')} />
      <JobFields control={control} account={account} />
    </FormScreen>
  );
}
