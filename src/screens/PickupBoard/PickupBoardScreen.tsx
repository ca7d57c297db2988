import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentCard } from './AgentCard';
import { DayTiles } from './DayTiles';
import { MoveStopSheet } from './MoveStopSheet';
import { UnbookedVehiclesSheet } from './UnbookedVehiclesSheet';
import { DateSheet } from '../../components/form/DateSheet';
import { isLoading, QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { HeaderTiles } from '../../components/skeleton/parts';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { BoardStop, PickupBoard } from '../../services/generated/api';
import { useGetPickupBoardQuery } from '../../services/pickupsApi';
import type { BoardSelection, StackScreenProps } from '../../types/navigation';
import { isPickupOpen } from '../../utils/isPickupOpen';

// No event announces that a slot has ended.
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

function BoardContent({ board, showsUnbooked }: { board: PickupBoard; showsUnbooked: boolean }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const [selection, setSelection] = useState<BoardSelection | null>(showsUnbooked ? {} : null);
  const [stopToMove, setStopToMove] = useState<BoardStop | null>(null);
  const { date, agents, bookableSlots, unbookedCount } = board;
  const [firstSlot] = bookableSlots;

  function selectStop(stop: BoardStop): void {
    if (isPickupOpen(stop.status)) {
      setStopToMove(stop);
    } else {
      navigation.navigate('PickupDetail', { pickupId: stop.id });
    }
  }

  return (
    <>
      {unbookedCount > 0 && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={t('pickups.board.unbookedCount', { count: unbookedCount })}
          link={{
            label: t('pickups.board.chooseVehicle'),
            onPress: () => setSelection(firstSlot ? { date, slot: firstSlot } : {}),
          }}
        />
      )}
      <SectionTitle title={dates.formatLongDay(dates.parseCalendarDate(date))} />
      {agents.length === 0 && (
        <Notice tone="neutral" icon="people-outline" title={t('pickups.form.noAgents')} />
      )}
      {agents.map(agent => (
        <AgentCard
          key={agent.id}
          agent={agent}
          bookableSlots={bookableSlots}
          onBookSlot={slot => setSelection({ date, slot, agentId: agent.id })}
          onSelectStop={selectStop}
        />
      ))}
      {selection && (
        <UnbookedVehiclesSheet board={board} selection={selection} onClose={() => setSelection(null)} />
      )}
      {stopToMove && <MoveStopSheet board={board} stop={stopToMove} onClose={() => setStopToMove(null)} />}
    </>
  );
}

export function PickupBoardScreen({ route }: StackScreenProps<'PickupBoard'>) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const date = selectedDate ?? dates.formatCalendarDate(dates.now);
  // Selecting a day remounts the content, which must not open the sheet again.
  const showsUnbooked = Boolean(route.params?.showsUnbooked) && selectedDate === undefined;
  const [isPickingDate, setIsPickingDate] = useState(false);
  const query = useGetPickupBoardQuery(
    { date },
    { pollingInterval: REFRESH_INTERVAL_MS, skipPollingIfUnfocused: true },
  );
  const board = query.currentData;

  return (
    <Screen
      title={t('pickups.board.title')}
      headerActions={
        <IconButton
          icon="calendar-outline"
          label={t('pickups.board.chooseDay')}
          onPress={() => setIsPickingDate(true)}
        />
      }
      // The previous day's tiles stay while the next day loads.
      headerContent={
        query.data ? (
          <DayTiles days={query.data.days} selectedDate={date} onSelect={setSelectedDate} />
        ) : (
          isLoading(query) && <HeaderTiles count={5} height={72} />
        )
      }
    >
      <ScrollBody query={board && query}>
        {board ? (
          <BoardContent key={date} board={board} showsUnbooked={showsUnbooked} />
        ) : (
          <QueryFallback query={query} errorTitle={t('pickups.board.errorTitle')} skeleton="board" />
        )}
      </ScrollBody>
      {isPickingDate && (
        <DateSheet
          title={t('pickups.board.chooseDay')}
          mode="date"
          initialValue={dates.parseCalendarDate(date)}
          onSelect={day => {
            setSelectedDate(dates.formatCalendarDate(day));
            setIsPickingDate(false);
          }}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </Screen>
  );
}
