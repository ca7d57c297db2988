import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function AdminSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <SectionTitle title={t('account.more.admin')} />
      <ListCard>
        <MenuRow
          icon="people-outline"
          title={t('account.more.users')}
          onPress={() => navigation.navigate('Users')}
        />
        <MenuRow
          icon="business-outline"
          title={t('account.more.departments')}
          onPress={() => navigation.navigate('Departments')}
        />
        <MenuRow
          icon="alarm-outline"
          title={t('account.more.followUpRules')}
          onPress={() => navigation.navigate('FollowUpRules')}
        />
      </ListCard>
    </>
  );
}
