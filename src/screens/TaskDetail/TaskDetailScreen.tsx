import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { RelatedLinks } from './RelatedLinks';
import { TaskMenu } from './TaskMenu';
import { TaskSummaryCard } from './TaskSummaryCard';
import { TaskTimeline } from './TaskTimeline';
import { useListedComments } from './useListedComments';
import { useMarkMentionsRead } from './useMarkMentionsRead';
import { useTaskPreview } from './useTaskPreview';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { UnsentNotice } from '../../components/sendQueue/UnsentNotice';
import { useTaskActions } from '../../components/tasks/useTaskActions';
import type { FieldScrollViewHandle } from '../../components/ui/FieldScrollView';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useTaskDetail } from '../../hooks/useUnsentDetails';
import type { TaskDetail } from '../../services/generated/api';
import type { StackScreenProps } from '../../types/navigation';

function TaskDetailView({ task, query }: { task: TaskDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const { interactionSheet, ...taskActions } = useTaskActions();
  const comments = useListedComments(task);
  const scrollViewRef = useRef<FieldScrollViewHandle>(null);
  // An unread mention or a sent comment can scroll into view only after it has been laid out.
  const isScrollPending = useRef(task.comments.some(comment => comment.hasUnreadMention));
  useMarkMentionsRead(task.comments);

  function handleCommentSent(): void {
    isScrollPending.current = true;
    scrollViewRef.current?.scrollToEnd();
  }

  function handleContentSizeChange(): void {
    if (isScrollPending.current) {
      isScrollPending.current = false;
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      title={t('tasks.detail.title')}
      headerActions={(task.canEdit || task.canReopen) && <TaskMenu task={task} />}
      footer={<CommentComposer task={task} onSent={handleCommentSent} />}
    >
      <ScrollBody ref={scrollViewRef} query={query} onContentSizeChange={handleContentSizeChange}>
        <UnsentNotice itemId={task.id} />
        <TaskSummaryCard task={task} taskActions={taskActions} />
        <RelatedLinks task={task} />
        {task.changes.length > 0 && <TaskTimeline task={task} />}
        <SectionTitle title={t('tasks.comments.title')} />
        <CommentList comments={comments} />
      </ScrollBody>
      {interactionSheet}
    </Screen>
  );
}

export function TaskDetailScreen({ route }: StackScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const taskQuery = useTaskDetail(route.params.taskId);
  const preview = useTaskPreview(route.params.taskId, Boolean(taskQuery.currentData));
  return (
    <QueryScreen
      title={t('tasks.detail.title')}
      errorTitle={t('tasks.detail.errorTitle')}
      skeleton="record"
      preview={preview}
      query={taskQuery}
    >
      {task => <TaskDetailView task={task} query={taskQuery} />}
    </QueryScreen>
  );
}
