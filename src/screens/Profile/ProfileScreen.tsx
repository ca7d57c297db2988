import { useTranslation } from 'react-i18next';

import { ProfileForm } from './ProfileForm';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useGetOwnAccountQuery } from '../../services/accountsApi';

export function ProfileScreen() {
  const { t } = useTranslation();
  const accountQuery = useGetOwnAccountQuery();
  return (
    <QueryScreen
      title={t('account.more.profile')}
      errorTitle={t('account.profileErrorTitle')}
      query={accountQuery}
    >
      {account => <ProfileForm account={account} />}
    </QueryScreen>
  );
}
