import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './styles';
import { PlateRow } from '../../components/SubjectCard';
import { PapersWarningPill } from '../../components/papers/PapersPills';
import { Divider } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { Sheet } from '../../components/ui/Sheet';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupBoard } from '../../services/generated/api';
import type { BoardSelection } from '../../types/navigation';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';

interface UnbookedVehiclesSheetProps {
  board: PickupBoard;
  selection: BoardSelection;
  onClose(): void;
}

/** Renders the vehicles that need a pickup. Each opens the booking form with `selection`. */
export function UnbookedVehiclesSheet({ board, selection, onClose }: UnbookedVehiclesSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { unbookedVehicles, unbookedCount } = board;
  const agent = board.agents.find(({ id }) => id === selection.agentId);

  function bookVehicle(vehicleId: string): void {
    onClose();
    navigation.navigate('BookPickup', { vehicleId, boardSelection: selection });
  }

  return (
    <Sheet title={t('pickups.board.chooseVehicle')} onClose={onClose}>
      {agent && selection.slot && (
        <IconLabel
          icon="calendar-outline"
          label={joinDetails(
            agent.name,
            dates.formatDay(dates.parseCalendarDate(board.date)),
            t(`pickups.slots.${selection.slot}`),
          )}
        />
      )}
      {unbookedCount === 0 && (
        <StateMessage
          compact
          icon="checkmark-done-outline"
          tone="success"
          title={t('pickups.board.allBookedTitle')}
          message={t('vehicles.list.emptyMessage')}
        />
      )}
      <View>
        {unbookedVehicles.map(({ id, subject, address, stageEnteredAt, hasFailedPickup, papersWarning }) => (
          <Fragment key={id}>
            <Divider />
            <Touchable onPress={() => bookVehicle(id)} style={styles.vehicleRow}>
              <PlateRow
                title={subject.customerName}
                subtitle={formatMakeAndModel(subject)}
                registrationNumber={subject.registrationNumber}
              />
              {address ? <IconLabel icon="location-outline" label={address} /> : null}
              <IconLabel
                icon="time-outline"
                color={hasFailedPickup ? 'warning' : 'neutral'}
                label={joinDetails(
                  t('pickups.board.waiting', { duration: dates.formatElapsed(stageEnteredAt) }),
                  hasFailedPickup && t('pickups.board.failedBefore'),
                )}
              />
              <PapersWarningPill warning={papersWarning} />
            </Touchable>
          </Fragment>
        ))}
      </View>
      {unbookedCount > unbookedVehicles.length && (
        <Text variant="small" color="neutral">
          {t('pickups.board.truncated', { number: unbookedVehicles.length })}
        </Text>
      )}
    </Sheet>
  );
}
