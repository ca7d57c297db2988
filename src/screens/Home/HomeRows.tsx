import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CallCustomer } from '../../components/interactions/useCustomerCall';
import { FollowUpLabel } from '../../components/leads/FollowUpLabel';
import { LEAD_STATUS_TONES } from '../../components/leads/LeadStatusPill';
import { PendingPill } from '../../components/sendQueue/PendingPill';
import { CommentText } from '../../components/tasks/CommentText';
import { TaskPills } from '../../components/tasks/TaskPills';
import { formatDueTime, getDueGroup } from '../../components/tasks/dueTimes';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { usePendingFollowUpStatus } from '../../hooks/usePendingStatus';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { DueFollowUp, TaskSummary, UnreadMention } from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatTaskTitle } from '../../utils/formatNames';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';

export function FollowUpRow({ lead, onCall }: { lead: DueFollowUp; onCall: CallCustomer }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: leadId, customerName } = lead;
  const pendingStatus = usePendingFollowUpStatus(leadId);
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      <Touchable
        onPress={() => navigation.navigate('LeadDetail', { leadId })}
        style={[styles.row, styles.fill]}
      >
        {!hasLargeText && <Avatar name={customerName} tone={LEAD_STATUS_TONES[lead.status]} />}
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {customerName}
          </Text>
          <Text variant="small" color="neutral" numberOfLines={1}>
            {joinDetails(t(`leads.statuses.${lead.status}`), formatMakeAndModel(lead))}
          </Text>
          {pendingStatus ? (
            <Row style={styles.caption}>
              <PendingPill label={t(`tasks.statuses.${pendingStatus}`)} />
            </Row>
          ) : (
            <FollowUpLabel lead={lead} />
          )}
        </Column>
      </Touchable>
      <IconButton
        variant="secondary"
        icon="call"
        label={t('home.callCustomer', { name: customerName })}
        onPress={() => onCall(lead.phone, { leadId, isLeadOpen: true })}
      />
    </Row>
  );
}

export function TaskRow({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={formatTaskTitle(task, t)}
      subtitle={formatDueTime(task, dates, t)}
      trailing={<TaskPills compact task={task} />}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}

export function TeamTaskRow({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={formatTaskTitle(task, t)}
      subtitle={joinDetails(
        task.assignee.name,
        // A task that is not late is listed because its assignee is deactivated.
        getDueGroup(task, dates) === 'overdue'
          ? t('dates.late', { duration: dates.formatElapsed(task.dueAt) })
          : t('home.assigneeInactive'),
      )}
      leading={<Avatar name={task.assignee.name} />}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
}

export function MentionRow({ mention }: { mention: UnreadMention }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('TaskDetail', { taskId: mention.taskId })}
      style={styles.row}
    >
      <Avatar name={mention.user.name} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {mention.user.name}
        </Text>
        <CommentText segments={mention.segments} numberOfLines={2} />
        <Text variant="caption" color="neutral" numberOfLines={1} style={styles.caption}>
          {joinDetails(dates.formatDay(mention.createdAt), formatTaskTitle(mention.task, t))}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  fill: { flex: 1 },
  caption: { marginTop: spacing.xs },
});
