import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { TaskCard } from './TaskCard';
import type { TaskActions } from '../../components/tasks/useTaskActions';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePendingTaskState } from '../../hooks/usePendingStatus';
import type { TaskSummary } from '../../services/generated/api';
import { createStylesHook, radii, spacing, useTheme } from '../../theme';

const SWIPE_ACTIONS = [
  {
    name: 'startTask',
    labelKey: 'tasks.start',
    icon: 'play',
    tone: 'info',
    // Starting a pickup needs the location prompt of PickupActionButton.
    isAvailable: (task: TaskSummary) => task.canStart && task.kind !== 'pickup',
  },
  {
    name: 'completeTask',
    labelKey: 'tasks.done',
    icon: 'checkmark',
    tone: 'success',
    isAvailable: (task: TaskSummary) => task.canComplete,
  },
] as const;

interface SwipeableTaskCardProps {
  task: TaskSummary;
  showsAssignee: boolean;
  taskActions: TaskActions;
}

/**
 * Renders a task card. A swipe to the left reveals Start and Done. A screen reader offers them as the card's
 * actions.
 */
export const SwipeableTaskCard = memo(function SwipeableTaskCardView({
  task,
  showsAssignee,
  taskActions,
}: SwipeableTaskCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const pendingState = usePendingTaskState(task);
  const actions = SWIPE_ACTIONS.filter(action => action.isAvailable({ ...task, ...pendingState }));

  // Reset the swipe when the task changes, because FlashList recycles this component.
  useEffect(() => {
    swipeableRef.current?.reset();
    setIsRevealed(false);
  }, [task.id]);

  function runAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    if (action) {
      swipeableRef.current?.close();
      taskActions[action.name](task);
    }
  }

  const renderActions = () => (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {actions.map(({ name, labelKey, icon, tone }) => (
        <Touchable
          key={name}
          onPress={() => runAction(name)}
          style={[styles.action, { backgroundColor: tints[tone] }]}
        >
          <Icon name={icon} size={24} color={tone} />
          <Text variant="smallStrong" color={tone}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.cardBackdrop}
    >
      <TaskCard
        task={task}
        showsAssignee={showsAssignee}
        disabled={isRevealed}
        accessibilityActions={actions.map(({ name, labelKey }) => ({ name, label: t(labelKey) }))}
        onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
      />
    </Swipeable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  container: { overflow: 'visible' },
  // A pressed card is translucent, and would otherwise show the actions behind it.
  cardBackdrop: { borderRadius: radii.card, backgroundColor: colors.background },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: 1, paddingLeft: spacing.sm },
  action: {
    minWidth: 76,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
}));
