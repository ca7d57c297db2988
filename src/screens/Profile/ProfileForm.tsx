import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameField, PhoneField } from '../../components/accounts/AccountFields';
import { FormScreen } from '../../components/form/FormScreen';
import { setFieldError } from '../../components/form/setFieldError';
import { ListCard } from '../../components/ui/Card';
import { IconRow, MenuRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import { useUpdateOwnAccountMutation } from '../../services/accountsApi';
import type { AccountDetail } from '../../services/generated/api';
import { profileSchema } from '../../utils/accountSchemas';
import { formatJob } from '../../utils/formatJob';

export function ProfileForm({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [updateOwnAccount] = useUpdateOwnAccountMutation();
  const [initialFields] = useState({ name: account.name, phone: account.formattedPhone ?? '' });
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(profileSchema, initialFields);
  const trackChanges = useChangeTracker<typeof initialFields>(initialFields);
  const discardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async fields => {
    const profileChanges = trackChanges(fields);
    const result = await awaitMutation(updateOwnAccount({ profileChanges }), t('account.profile.saved'));
    if (result.status === 'sent') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormScreen
      title={t('account.more.profile')}
      submitLabel={t('common.saveChanges')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      discardGuard={discardGuard}
    >
      <SectionTitle title={t('account.profile.details')} />
      <NameField control={control} name="name" autoComplete="name" onNext={() => setFocus('phone')} />
      <PhoneField control={control} name="phone" autoComplete="tel" />

      <SectionTitle title={t('account.more.account')} />
      <ListCard>
        <IconRow icon="mail-outline" title={t('account.signIn.email')} subtitle={account.email} />
        <IconRow
          icon="briefcase-outline"
          title={t('account.profile.role')}
          subtitle={formatJob(account, t)}
        />
        <MenuRow
          icon="key-outline"
          title={t('account.password.change')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      <Text variant="small" color="neutral">
        {t('account.profile.managedByAdmin')}
      </Text>
    </FormScreen>
  );
}
