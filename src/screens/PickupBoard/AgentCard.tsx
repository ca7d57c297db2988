import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BoardStopRow } from './BoardStopRow';
import { countSlotLoad, listSlotStops } from './boardStops';
import { useStyles } from './styles';
import { Avatar } from '../../components/ui/Avatar';
import { Card, Divider } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconLabel } from '../../components/ui/IconLabel';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { BoardAgent, BoardStop, PickupSlot } from '../../services/generated/api';
import { zPickupSlot } from '../../services/generated/zod.gen';
import { joinDetails } from '../../utils/formatting';

interface AgentCardProps {
  agent: BoardAgent;
  bookableSlots: PickupSlot[];
  onBookSlot(slot: PickupSlot): void;
  onSelectStop(stop: BoardStop): void;
}

export function AgentCard({ agent, bookableSlots, onBookSlot, onSelectStop }: AgentCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lateStops = agent.stops.filter(stop => stop.isLate);
  const renderStop = (stop: BoardStop) => (
    <BoardStopRow key={stop.id} stop={stop} onPress={() => onSelectStop(stop)} />
  );

  function renderSlot(slot: PickupSlot) {
    const stops = listSlotStops(agent, slot);
    const isBookable = agent.isBookable && bookableSlots.includes(slot);
    const isFree = countSlotLoad(agent, slot) === 0;
    const bookingProps = {
      'aria-label': t(isFree ? 'pickups.board.freeSlot' : 'pickups.board.addStop', {
        slot: t(`pickups.slots.${slot}`),
      }),
      accessibilityHint: agent.name,
      onPress: () => onBookSlot(slot),
    };
    const slotLabel = (
      <Text variant="small" color="neutral">
        {t(`pickups.shortSlots.${slot}`)}
      </Text>
    );
    return (
      (isBookable || stops.length > 0) && (
        <Row key={slot} gap="sm" style={styles.slotRow}>
          {isBookable && !isFree ? (
            <Touchable {...bookingProps} style={styles.slotLabel}>
              {slotLabel}
              <Icon name="add-circle-outline" color="primary" />
            </Touchable>
          ) : (
            <View style={styles.slotLabel}>{slotLabel}</View>
          )}
          <Column fill gap="sm">
            {stops.map(renderStop)}
            {isBookable && isFree && (
              <Touchable {...bookingProps} style={styles.freeSlot}>
                <IconLabel icon="add" color="primary" label={t('pickups.board.free')} />
              </Touchable>
            )}
          </Column>
        </Row>
      )
    );
  }

  return (
    <Card role="group" aria-label={agent.name}>
      <Row gap="md">
        <Avatar name={agent.name} />
        <Column fill>
          <Text role="heading" variant="bodyStrong">
            {agent.name}
          </Text>
          <Text variant="small" color="neutral">
            {joinDetails(
              t('pickups.stopCount', { count: agent.stops.length }),
              !agent.isBookable && t('pickups.board.formerAgent'),
            )}
          </Text>
        </Column>
      </Row>
      {(agent.stops.length > 0 || bookableSlots.length > 0) && <Divider />}
      {lateStops.length > 0 && (
        <Row gap="sm" style={styles.slotRow}>
          <View style={styles.slotLabel}>
            <Text variant="smallStrong" color="danger">
              {t('pickups.board.late')}
            </Text>
          </View>
          <Column fill gap="sm">
            {lateStops.map(renderStop)}
          </Column>
        </Row>
      )}
      {zPickupSlot.options.map(renderSlot)}
    </Card>
  );
}
