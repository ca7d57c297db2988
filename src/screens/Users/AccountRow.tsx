import { useTranslation } from 'react-i18next';

import { AccountStatusPill } from '../../components/accounts/AccountStatusPill';
import { Avatar } from '../../components/ui/Avatar';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { AccountDetail } from '../../services/generated/api';
import { formatJob } from '../../utils/formatJob';

export function AccountRow({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOwnAccount = useProfile().id === account.id;
  return (
    <ListRow
      leading={<Avatar name={account.name} tone={account.active ? undefined : 'neutral'} />}
      title={isOwnAccount ? t('admin.users.you', { name: account.name }) : account.name}
      subtitle={formatJob(account, t)}
      badge={account.status !== 'active' && <AccountStatusPill status={account.status} />}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={() => navigation.navigate('UserDetail', { userId: account.id })}
    />
  );
}
