import { useTranslation } from 'react-i18next';

import { AccessSection } from './AccessSection';
import { InvitationNotice } from './InvitationNotice';
import { OpenWorkSection } from './OpenWorkSection';
import { AccountHeading } from '../../components/accounts/AccountHeading';
import { AccountStatusPill } from '../../components/accounts/AccountStatusPill';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconRow, MenuRow } from '../../components/ui/ListRow';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useGetAccountQuery } from '../../services/accountsApi';
import type { AccountDetail } from '../../services/generated/api';
import type { StackScreenProps } from '../../types/navigation';

function UserDetail({ account, query }: { account: AccountDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { openDialer } = useExternalApps();
  const { phone, formattedPhone } = account;
  return (
    <Screen
      title={t('admin.user.title')}
      headerActions={<AccountStatusPill status={account.status} />}
      headerContent={<AccountHeading user={account} />}
      footer={
        <Button
          fill
          icon="create-outline"
          label={t('admin.form.editTitle')}
          onPress={() => navigation.navigate('EditUser', { userId: account.id })}
        />
      }
    >
      <ScrollBody query={query}>
        {account.status === 'invited' && <InvitationNotice expiresAt={account.invitationExpiresAt} />}
        <ListCard>
          <IconRow icon="mail-outline" title={t('account.signIn.email')} subtitle={account.email} />
          {phone && formattedPhone ? (
            <MenuRow
              icon="call-outline"
              title={t('account.profile.phone')}
              subtitle={formattedPhone}
              onPress={() => openDialer(phone)}
            />
          ) : null}
        </ListCard>
        <OpenWorkSection account={account} />
        <AccessSection account={account} />
      </ScrollBody>
    </Screen>
  );
}

export function UserDetailScreen({ route }: StackScreenProps<'UserDetail'>) {
  const { t } = useTranslation();
  const accountQuery = useGetAccountQuery({ userId: route.params.userId });
  return (
    <QueryScreen
      title={t('admin.user.title')}
      errorTitle={t('admin.user.errorTitle')}
      skeleton="account"
      query={accountQuery}
    >
      {account => <UserDetail account={account} query={accountQuery} />}
    </QueryScreen>
  );
}
