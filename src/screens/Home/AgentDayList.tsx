import { addDays } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { DayStopRow } from './DayStopRow';
import { type AgentDay, type DayStop, findNextStop, groupStops } from './agentDays';
import { PICKUP_STATUS_COLORS } from './pickupStatusColors';
import { SegmentBar } from '../../components/charts/ShareBar';
import { type CallCustomer, useCustomerCall } from '../../components/interactions/useCustomerCall';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, SplitRow } from '../../components/ui/Stack';
import { StateMessage, type StateMessageProps } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePendingPickupStatusLookup } from '../../hooks/usePendingStatus';
import { removeRepeatedRows } from '../../redux/offlineCache/savedRows';
import { useGetHomeQuery, useListAssignedPickupPagesInfiniteQuery } from '../../services/homeApi';
import { listLoadedItems } from '../../services/pagination';

interface DayCardProps {
  day: AgentDay;
  nextStop?: DayStop;
  onCall: CallCustomer;
}

function DayCard({ day: { dayOffset, stops }, nextStop, onCall }: DayCardProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const title = dates.formatDay(addDays(dates.now, dayOffset));
  const collectedCount = stops.filter(({ status }) => status === 'collected').length;
  return (
    <Card role="group" aria-label={title}>
      <SplitRow>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="small" color="neutral">
          {dayOffset === 0
            ? t('home.day.progress', { done: collectedCount, total: stops.length })
            : t('pickups.stopCount', { count: stops.length })}
        </Text>
      </SplitRow>
      {dayOffset === 0 && (
        <SegmentBar
          segments={stops.map(({ status }) => ({ color: PICKUP_STATUS_COLORS[status], value: 1 }))}
        />
      )}
      <Column>
        {stops.map((stop, index) => (
          <DayStopRow
            key={stop.pickup.id}
            stop={stop}
            stopNumber={index + 1}
            isNext={stop === nextStop}
            isLast={index === stops.length - 1}
            onCall={onCall}
          />
        ))}
      </Column>
    </Card>
  );
}

interface AgentDayListProps {
  emptyState: StateMessageProps;
  errorTitle: string;
}

export function AgentDayList({ emptyState, errorTitle }: AgentDayListProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const homeQuery = useGetHomeQuery();
  const query = useListAssignedPickupPagesInfiniteQuery();
  const getPendingStatus = usePendingPickupStatusLookup();
  const { callCustomer, interactionSheet } = useCustomerCall();
  const openPickups = listLoadedItems(query.currentData);
  if (!openPickups) {
    return (
      <ScrollBody>
        <QueryFallback query={query} errorTitle={errorTitle} skeleton="rows" />
      </ScrollBody>
    );
  }

  // A cached Home can be from an earlier day, and the two queries can both list a stop that has just finished.
  const finishedPickups = (homeQuery.currentData?.finishedPickups ?? []).filter(
    ({ finishedAt }) => dates.getDayOffset(finishedAt) === 0,
  );
  const pickups = removeRepeatedRows([...finishedPickups, ...openPickups]);
  const days = groupStops(
    pickups.map(pickup => ({ pickup, status: getPendingStatus(pickup) ?? pickup.status })),
    dates,
  );
  const nextStop = findNextStop(days);
  return (
    <ScrollBody query={{ ...query, refetch: () => Promise.all([query.refetch(), homeQuery.refetch()]) }}>
      {days.length === 0 && <StateMessage {...emptyState} />}
      {days.map(day => (
        <DayCard key={day.dayOffset} day={day} nextStop={nextStop} onCall={callCustomer} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('common.loadMore')}
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
      {interactionSheet}
    </ScrollBody>
  );
}
