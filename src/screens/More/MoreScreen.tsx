import { useTranslation } from 'react-i18next';

import { AdminSection } from './AdminSection';
import { LanguageRow } from './LanguageRow';
import { ProfileHeader } from './ProfileHeader';
import { RecordsSection } from './RecordsSection';
import { SendQueueRow } from './SendQueueRow';
import { ServerSection } from './ServerSection';
import { ServerWarnings } from './ServerWarnings';
import { SignOutCard } from './SignOutCard';
import { useServerStatus } from './useServerStatus';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { permissions } = useProfile();
  const statusQuery = useServerStatus();
  return (
    <Screen headerContent={<ProfileHeader />}>
      <ScrollBody>
        {permissions.canAdminister && statusQuery.data && <ServerWarnings status={statusQuery.data} />}
        <SectionTitle title={t('account.more.account')} />
        <ListCard>
          <MenuRow
            icon="person-outline"
            title={t('account.more.profile')}
            onPress={() => navigation.navigate('Profile')}
          />
          <MenuRow
            icon="notifications-outline"
            title={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <LanguageRow />
          <SendQueueRow />
        </ListCard>
        {permissions.canAdminister && <AdminSection />}
        <RecordsSection />
        {permissions.canAdminister && <ServerSection query={statusQuery} />}
        <SignOutCard />
      </ScrollBody>
    </Screen>
  );
}
