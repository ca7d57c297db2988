import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { JobFields } from './JobFields';
import { buildUserFormValues, toUserFields, type UserFormOutput, userSchema } from './userSchema';
import { EmailField, NameField, PhoneField } from '../../components/accounts/AccountFields';
import type { EarlierAttempt } from '../../components/form/FormActions';
import { FormScreen } from '../../components/form/FormScreen';
import { setFieldError } from '../../components/form/setFieldError';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import type { MutationResult } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { AccountChanges, AccountDetail } from '../../services/generated/api';

interface UserFormProps<Data> {
  title: string;
  submitLabel: string;
  account?: AccountDetail;
  earlierAttempt?: EarlierAttempt;
  onSave(fields: UserFormOutput, changes: AccountChanges): Promise<MutationResult<Data>>;
  onSaved(data: Data): void;
}

export function UserForm<Data>({ account, onSave, onSaved, ...screenProps }: UserFormProps<Data>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(
    userSchema,
    buildUserFormValues(account),
  );
  const trackChanges = useChangeTracker<UserFormOutput>(account && toUserFields(account));
  const discardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async fields => {
    const result = await onSave(fields, trackChanges(fields));
    if (result.status === 'sent') {
      Keyboard.dismiss();
      discardGuard.allowLeaving();
      onSaved(result.data);
    } else {
      setFieldError(setError, result.error, { userId: 'pickupAgentId', agentId: 'pickupAgentId' });
    }
  });

  return (
    <FormScreen
      {...screenProps}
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
      <Text variant="small" color="neutral">
        {t('forms.localEmailHint')}
      </Text>
      <PhoneField control={control} name="phone" autoComplete="off" />

      <SectionTitle title={t('admin.form.jobSection')} />
      <JobFields control={control} account={account} />
    </FormScreen>
  );
}
