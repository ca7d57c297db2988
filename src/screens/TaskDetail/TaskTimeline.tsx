import { useTranslation } from 'react-i18next';

import { TimelineEvent } from '../../components/TimelineEvent';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { TaskChangeKind, TaskDetail } from '../../services/generated/api';
import type { Tone } from '../../theme';

const KIND_MARKERS: Record<TaskChangeKind, { icon: IconName; tone: Tone }> = {
  reassigned: { icon: 'person', tone: 'info' },
  rescheduled: { icon: 'calendar', tone: 'warning' },
  cancelled: { icon: 'close', tone: 'danger' },
  reopened: { icon: 'arrow-undo', tone: 'primary' },
};

export function TaskTimeline({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();

  return (
    <>
      <SectionTitle title={t('tasks.timeline.title')} />
      <Card>
        <Column>
          {task.changes.map(({ id, kind, assignee, dueAt, occurredAt, user }) => (
            <TimelineEvent
              key={id}
              {...KIND_MARKERS[kind]}
              title={t(`tasks.timeline.${kind}`, {
                name: assignee.name,
                time: dates.formatDayAndTime(dueAt),
              })}
              occurredAt={occurredAt}
              userName={user?.name}
              isLast={false}
            />
          ))}
          <TimelineEvent
            icon="add"
            tone="info"
            title={t('tasks.timeline.created')}
            occurredAt={task.createdAt}
            userName={task.creator?.name}
            isLast
          />
        </Column>
      </Card>
    </>
  );
}
