import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TaskList } from './TaskList';
import { TaskViewSwitch } from './TaskViewSwitch';
import { UserPickerSheet } from '../../components/UserPickerSheet';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { FilterBar } from '../../components/ui/FilterBar';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { IconButton } from '../../components/ui/IconButton';
import { IconLabel } from '../../components/ui/IconLabel';
import { SplitRow } from '../../components/ui/Stack';
import type { StateMessageProps } from '../../components/ui/StateMessage';
import type { TaskStatus } from '../../services/generated/api';
import { zTaskStatus } from '../../services/generated/zod.gen';
import { useListUsersQuery } from '../../services/usersApi';
import { spacing } from '../../theme';
import type { TabScreenProps } from '../../types/navigation';

export function TasksScreen({ navigation, route }: TabScreenProps<'Tasks'>) {
  const { t } = useTranslation();
  const { view = 'mine', status, overdue, assigneeId } = route.params ?? {};
  const [isPickingAssignee, setIsPickingAssignee] = useState(false);
  const { data: users } = useListUsersQuery(undefined, { skip: !assigneeId });
  const assignee = users?.find(user => user.id === assigneeId);

  const statusOptions = [
    { value: undefined, label: t('tasks.list.unfinished') },
    { value: 'overdue' as const, label: t('tasks.groups.overdue') },
    ...zTaskStatus.options.map(value => ({ value, label: t(`tasks.statuses.${value}`) })),
  ];
  const emptyState: StateMessageProps = {
    icon: 'checkmark-done-outline',
    title: t('tasks.list.emptyTitle'),
    message: t(`tasks.list.emptyMessages.${view}`),
  };
  const noMatchState: StateMessageProps = {
    icon: 'search-outline',
    title: t('tasks.list.noMatchTitle'),
    message: t('tasks.list.noMatchMessage'),
    action: {
      label: t('tasks.list.clearFilters'),
      variant: 'secondary',
      onPress: () => navigation.replaceParams({ view }),
    },
  };

  return (
    <Screen
      title={t('common.tabs.Tasks')}
      headerActions={
        view !== 'mine' && (
          <IconButton
            icon="person-outline"
            label={t('tasks.list.assigneeFilter')}
            badgeCount={assigneeId ? 1 : 0}
            onPress={() => setIsPickingAssignee(true)}
          />
        )
      }
      headerContent={
        <TaskViewSwitch
          value={view}
          onChange={newView => navigation.replaceParams({ view: newView, status, overdue })}
        />
      }
    >
      <FilterBar<TaskStatus | 'overdue' | undefined>
        label={t('tasks.list.status')}
        options={statusOptions}
        value={overdue ? 'overdue' : status}
        onChange={value =>
          navigation.setParams(
            value === 'overdue'
              ? { status: undefined, overdue: true }
              : { status: value, overdue: undefined },
          )
        }
      />
      {assignee && (
        <SplitRow style={styles.assigneeFilter}>
          <IconLabel icon="person-outline" label={t('tasks.list.assignedTo', { name: assignee.name })} />
          <Button
            compact
            variant="plain"
            label={t('tasks.list.showEveryone')}
            onPress={() => navigation.setParams({ assigneeId: undefined })}
          />
        </SplitRow>
      )}
      <TaskList
        filters={{ view, status, overdue, assigneeId }}
        emptyState={status || overdue || assigneeId ? noMatchState : emptyState}
      />
      <FloatingAddButton label={t('tasks.add')} onPress={() => navigation.navigate('NewTask')} />
      {isPickingAssignee && (
        <UserPickerSheet
          includeInactive
          title={t('tasks.list.assigneeFilter')}
          selectedUserId={assigneeId}
          onSelect={user => navigation.setParams({ assigneeId: user.id })}
          onClose={() => setIsPickingAssignee(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  assigneeFilter: { paddingHorizontal: spacing.lg },
});
