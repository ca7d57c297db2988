import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PickupActionButton } from '../../components/pickups/PickupActionButton';
import type { TaskActions } from '../../components/tasks/useTaskActions';
import { Button } from '../../components/ui/Button';
import { IconLabel } from '../../components/ui/IconLabel';
import { Row } from '../../components/ui/Stack';
import type { TaskDetail } from '../../services/generated/api';

interface TaskButtonsProps {
  task: TaskDetail;
  taskActions: TaskActions;
}

export function TaskButtons({ task, taskActions }: TaskButtonsProps) {
  const { t } = useTranslation();
  const [runningAction, setRunningAction] = useState<keyof TaskActions | null>(null);
  // Start keeps its space after the tap, so that Done cannot move under the second tap of a double tap.
  const [hadStartButton] = useState(task.canStart);
  const { canStart, pickupId, relatedId } = task;
  const isRebooking = task.kind === 'rebooking';
  const pickup =
    pickupId && relatedId
      ? { id: pickupId, vehicleId: relatedId, revision: task.revision, holdReason: null }
      : null;

  async function runAction(actionName: keyof TaskActions): Promise<void> {
    setRunningAction(actionName);
    await taskActions[actionName](task);
    setRunningAction(null);
  }

  return (
    <Row gap="md">
      {(canStart || hadStartButton) && (
        <Row fill style={styles.startSlot}>
          {canStart && pickup && <PickupActionButton pickup={{ ...pickup, status: 'scheduled' }} />}
          {canStart && !pickup && (
            <Button
              fill
              variant="secondary"
              icon="play"
              label={t('tasks.start')}
              isBusy={runningAction === 'startTask'}
              onPress={() => runAction('startTask')}
            />
          )}
          {!canStart && <IconLabel icon="play" color="info" label={t('tasks.startedLabel')} />}
        </Row>
      )}
      <Row fill>
        <Button
          fill
          variant={canStart && pickup ? 'secondary' : 'primary'}
          icon={isRebooking ? undefined : 'checkmark'}
          label={t(isRebooking ? 'pickups.book' : 'tasks.done')}
          isBusy={runningAction === 'completeTask'}
          onPress={() => runAction('completeTask')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ startSlot: { justifyContent: 'center' } });
