import { useTranslation } from 'react-i18next';

import { AttentionSection, useAttentionItems } from './AttentionSection';
import { HomeHeader } from './HomeHeader';
import { PickupProgressSection } from './PickupProgressSection';
import { SectionPreview } from './SectionPreview';
import { SetupSection } from './SetupSection';
import { useCustomerCall } from '../../components/interactions/useCustomerCall';
import { isLoading, QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SentDuplicateNotice } from '../../components/leads/SentDuplicateNotice';
import { DraftNotices } from '../../components/sendQueue/DraftNotices';
import { StateMessage } from '../../components/ui/StateMessage';
import { useProfile } from '../../hooks/useProfile';
import { useGetHomeQuery } from '../../services/homeApi';
import type { TabScreenProps } from '../../types/navigation';

// No event announces a new day, or that a task or vehicle has become overdue.
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const homeQuery = useGetHomeQuery(undefined, {
    pollingInterval: REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const { callCustomer, interactionSheet } = useCustomerCall();
  const home = homeQuery.currentData;
  const sections = home?.sectionOrder.filter(section => home[section].length > 0) ?? [];
  const previews = home
    ? sections.map(section => (
        <SectionPreview key={section} home={home} section={section} onCall={callCustomer} />
      ))
    : [];
  const attentionItems = useAttentionItems(home);
  const hasWork = sections.length > 0 || attentionItems.length > 0;
  const hasNoLeads = home?.setupProgress?.hasLeads === false;
  // A manager's day opens on the business, and a telecaller's on their own work.
  const leadingPreviewCount = home?.dayFigures ? 0 : 1;

  return (
    <Screen headerContent={<HomeHeader home={home} isLoading={isLoading(homeQuery)} />}>
      <ScrollBody query={home && homeQuery}>
        <DraftNotices />
        <SentDuplicateNotice />
        {!home && <QueryFallback query={homeQuery} errorTitle={t('home.errorTitle')} skeleton="sections" />}
        {home?.setupProgress && <SetupSection progress={home.setupProgress} />}
        {previews.slice(0, leadingPreviewCount)}
        {home?.pickupProgress && !hasNoLeads && <PickupProgressSection progress={home.pickupProgress} />}
        {attentionItems.length > 0 && <AttentionSection items={attentionItems} />}
        {previews.slice(leadingPreviewCount)}
        {home && !hasWork && !home.setupProgress && (
          <StateMessage
            icon="checkmark-done-outline"
            tone="success"
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={
              role === 'telecaller'
                ? { label: t('leads.list.add'), onPress: () => navigation.navigate('NewLead') }
                : {
                    label: t('home.emptyAction'),
                    variant: 'secondary',
                    onPress: () => navigation.navigate('Tasks', { view: 'mine' }),
                  }
            }
          />
        )}
      </ScrollBody>
      {interactionSheet}
    </Screen>
  );
}
