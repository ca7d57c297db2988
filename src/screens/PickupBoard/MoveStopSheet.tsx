import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countSlotLoad } from './boardStops';
import { PlateRow } from '../../components/SubjectCard';
import { Field } from '../../components/form/Field';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Notice } from '../../components/ui/Notice';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { BoardAgent, BoardStop, PickupBoard, PickupSlot } from '../../services/generated/api';
import { useUpdatePickupMutation } from '../../services/pickupsApi';
import { joinDetails } from '../../utils/formatting';

interface MoveStopSheetProps {
  board: PickupBoard;
  stop: BoardStop;
  onClose(): void;
}

export function MoveStopSheet({ board: { date, agents, bookableSlots }, stop, onClose }: MoveStopSheetProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [updatePickup, { isLoading }] = useUpdatePickupMutation();
  const [target, setTarget] = useState<Pick<BoardStop, 'agentId' | 'slot'>>();
  const selection = target ?? (stop.isLate ? undefined : stop);
  const { id: pickupId, subject } = stop;

  async function moveStop(): Promise<void> {
    const result = await awaitMutation(
      updatePickup({ pickupId, pickupChanges: { date, ...target } }),
      t('pickups.form.updated'),
    );
    if (result.status === 'sent') {
      onClose();
    }
  }

  function openScreen(screenName: 'EditPickup' | 'PickupDetail'): void {
    onClose();
    navigation.navigate(screenName, { pickupId });
  }

  function buildSlotOption(agent: BoardAgent, slot: PickupSlot) {
    const count = countSlotLoad(agent, slot);
    return {
      value: slot,
      label: joinDetails(
        t(`pickups.shortSlots.${slot}`),
        count > 0 ? t('pickups.stopCount', { count }) : t('pickups.board.free'),
      ),
    };
  }

  return (
    <Sheet
      title={t('pickups.board.moveTitle')}
      footer={
        <Row gap="md">
          <Button
            fill
            variant="neutral"
            label={t('pickups.board.anotherDay')}
            onPress={() => openScreen('EditPickup')}
          />
          {target ? (
            <Button fill label={t('pickups.board.move')} isBusy={isLoading} onPress={moveStop} />
          ) : (
            <Button
              fill
              variant="secondary"
              label={t('tasks.detail.openPickup')}
              onPress={() => openScreen('PickupDetail')}
            />
          )}
        </Row>
      }
      onClose={onClose}
    >
      <PlateRow
        title={subject.customerName}
        subtitle={stop.area}
        registrationNumber={subject.registrationNumber}
      />
      {stop.status === 'en_route' && (
        <Notice tone="warning" icon="navigate" title={t('pickups.board.alreadyStarted')} />
      )}
      {bookableSlots.length === 0 ? (
        <Notice tone="neutral" icon="time-outline" title={t('pickups.board.dayEnded')} />
      ) : (
        agents
          .filter(agent => agent.isBookable)
          .map(agent => (
            <Field key={agent.id} label={agent.name}>
              <ChipGroup<PickupSlot | undefined>
                label={agent.name}
                options={bookableSlots.map(slot => buildSlotOption(agent, slot))}
                value={selection?.agentId === agent.id ? selection.slot : undefined}
                onChange={slot => setTarget(slot && { agentId: agent.id, slot })}
              />
            </Field>
          ))
      )}
    </Sheet>
  );
}
