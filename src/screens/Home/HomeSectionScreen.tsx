import { useTranslation } from 'react-i18next';

import { AgentDayList } from './AgentDayList';
import { FollowUpRow, MentionRow, TeamTaskRow } from './HomeRows';
import { useCustomerCall } from '../../components/interactions/useCustomerCall';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ui/Card';
import type { StateMessageProps } from '../../components/ui/StateMessage';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import { useDueFollowUpList, useQueuedVehicleList } from '../../hooks/useSavedLists';
import {
  useListTeamTaskPagesInfiniteQuery,
  useListUnreadMentionPagesInfiniteQuery,
} from '../../services/homeApi';
import type { StackScreenProps } from '../../types/navigation';

interface SectionListProps {
  emptyState: StateMessageProps;
  errorTitle: string;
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
        skeleton="rowCards"
        {...listProps}
      />
      {interactionSheet}
    </>
  );
}

function VehicleList(listProps: SectionListProps) {
  const query = useQueuedVehicleList();
  return (
    <PagedList
      query={query}
      renderItem={vehicle => <VehicleCard vehicle={vehicle} showsNextAction />}
      skeleton="vehicleCards"
      {...listProps}
    />
  );
}

function TeamTaskList(listProps: SectionListProps) {
  const query = useListTeamTaskPagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      renderItem={task => (
        <ListCard>
          <TeamTaskRow task={task} />
        </ListCard>
      )}
      skeleton="rowCards"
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
      skeleton="rowCards"
      {...listProps}
    />
  );
}

const SECTION_LISTS = {
  pickups: AgentDayList,
  followUps: FollowUpList,
  vehicles: VehicleList,
  teamTasks: TeamTaskList,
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
