import { useTranslation } from 'react-i18next';

import { ProfileHeader } from './ProfileHeader';
import { SignOutCard } from './SignOutCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListCard } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useProfile } from '../../hooks/useProfile';

export function MoreScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen headerContent={<ProfileHeader />}>
      <ScrollBody>
        <SectionTitle title={t('account.more.account')} />
        <ListCard>
          <ListRow
            leading={<IconCircle icon="mail-outline" size={36} />}
            title={t('account.signIn.email')}
            subtitle={profile.email}
          />
        </ListCard>
        <SignOutCard />
      </ScrollBody>
    </Screen>
  );
}
