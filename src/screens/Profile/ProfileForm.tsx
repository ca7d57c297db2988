import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { ListCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import { useUpdateOwnAccountMutation } from '../../services/accountsApi';
import type { AccountDetail } from '../../services/generated/api';
import { profileSchema } from '../../utils/accountSchemas';
import { joinDetails } from '../../utils/formatting';

export function ProfileForm({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [updateOwnAccount] = useUpdateOwnAccountMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useZodForm(profileSchema, {
    name: account.name,
    phone: account.formattedPhone ?? '',
  });
  const discardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async profileFields => {
    const result = await awaitMutation(updateOwnAccount({ profileFields }), t('account.profile.saved'));
    if (result.status === 'sent') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setFieldError(setError, result.error, { invalid_phone: 'phone' });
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
      <TextField
        control={control}
        name="name"
        label={t('account.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        onNext={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('account.profile.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
      />

      <SectionTitle title={t('account.more.account')} />
      <ListCard>
        <ListRow
          leading={<IconCircle icon="mail-outline" size={36} />}
          title={t('account.signIn.email')}
          subtitle={account.email}
        />
        <ListRow
          leading={<IconCircle icon="briefcase-outline" size={36} />}
          title={t('account.profile.role')}
          subtitle={joinDetails(t(`account.roles.${account.role}`), account.department?.name)}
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
