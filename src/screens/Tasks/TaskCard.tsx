import { useTranslation } from 'react-i18next';

import { NumberPlate } from '../../components/NumberPlate';
import { TaskPills } from '../../components/tasks/TaskPills';
import { formatDueTime, getDueGroup } from '../../components/tasks/dueTimes';
import { Avatar } from '../../components/ui/Avatar';
import { Card, Divider } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable, type TouchableProps } from '../../components/ui/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { TaskKind, TaskSummary } from '../../services/generated/api';
import { formatTaskTitle } from '../../utils/formatNames';

const KIND_ICONS: Record<TaskKind, IconName> = {
  manual: 'checkbox-outline',
  follow_up: 'call-outline',
  pickup: 'car-outline',
  rebooking: 'calendar-outline',
  price_review: 'wallet-outline',
};

interface TaskCardProps extends Pick<
  TouchableProps,
  'disabled' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  task: TaskSummary;
  showsAssignee: boolean;
}

export function TaskCard({ task, showsAssignee, ...touchableProps }: TaskCardProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const isOverdue = getDueGroup(task, dates) === 'overdue';
  return (
    <Touchable onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })} {...touchableProps}>
      <Card>
        <Row gap="md">
          {showsAssignee ? <Avatar name={task.assignee.name} /> : <IconCircle icon={KIND_ICONS[task.kind]} />}
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {formatTaskTitle(task, t)}
            </Text>
            {showsAssignee && (
              <Text variant="small" color="neutral" numberOfLines={1}>
                {task.assignee.name}
              </Text>
            )}
            <Text variant="small" color={isOverdue ? 'danger' : 'neutral'}>
              {formatDueTime(task, dates, t)}
            </Text>
          </Column>
        </Row>
        <Divider />
        <SplitRow>
          <TaskPills task={task} />
          {task.subject && <NumberPlate registrationNumber={task.subject.registrationNumber} />}
        </SplitRow>
      </Card>
    </Touchable>
  );
}
