import { useTranslation } from 'react-i18next';

import { FollowUpRow, MentionRow } from './HomeRows';
import { PickupCard } from './PickupCard';
import { useCustomerCall } from '../../components/interactions/useCustomerCall';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ui/Card';
import type { StateMessageProps } from '../../components/ui/StateMessage';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import { useDueFollowUpList } from '../../hooks/useSavedLists';
import {
  useListAssignedPickupPagesInfiniteQuery,
  useListQueuedVehiclePagesInfiniteQuery,
  useListUnreadMentionPagesInfiniteQuery,
} from '../../services/homeApi';
import type { StackScreenProps } from '../../types/navigation';

interface SectionListProps {
  emptyState: StateMessageProps;
  errorTitle: string;
}

function PickupList(listProps: SectionListProps) {
  const query = useListAssignedPickupPagesInfiniteQuery();
  const { callCustomer, interactionSheet } = useCustomerCall();
  return (
    <>
      <PagedList
        query={query}
        renderItem={pickup => <PickupCard pickup={pickup} onCall={callCustomer} />}
        {...listProps}
      />
      {interactionSheet}
    </>
  );
}

function FollowUpList(listProps: SectionListProps) {
  const query = useDueFollowUpList();
  const { callCustomer, interactionSheet } = useCustomerCall();
  return (
    <>
      <PagedList
        query={query}
        renderItem={lead => (
          <ListCard>
            <FollowUpRow lead={lead} onCall={callCustomer} />
          </ListCard>
        )}
        {...listProps}
      />
      {interactionSheet}
    </>
  );
}

function VehicleList(listProps: SectionListProps) {
  const query = useListQueuedVehiclePagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      renderItem={vehicle => <VehicleCard vehicle={vehicle} showsNextAction />}
      {...listProps}
    />
  );
}

function MentionList(listProps: SectionListProps) {
  const query = useListUnreadMentionPagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      renderItem={mention => (
        <ListCard>
          <MentionRow mention={mention} />
        </ListCard>
      )}
      {...listProps}
    />
  );
}

const SECTION_LISTS = {
  pickups: PickupList,
  followUps: FollowUpList,
  vehicles: VehicleList,
  mentions: MentionList,
};

export function HomeSectionScreen({ route }: StackScreenProps<'HomeSection'>) {
  const { t } = useTranslation();
  const SectionList = SECTION_LISTS[route.params.section];
  return (
    <Screen title={t(route.params.titleKey)}>
      <SectionList
        errorTitle={t('home.sectionErrorTitle')}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('home.emptyTitle'),
          message: t('home.sectionEmptyMessage'),
        }}
      />
    </Screen>
  );
}
