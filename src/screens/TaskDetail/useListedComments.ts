import { useUnlistedItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import type { CommentDetail, TaskDetail } from '../../services/generated/api';

export type ListedComment = CommentDetail & { isPending?: boolean };

/** Returns the task's comments, followed by those that it does not have yet. Only the server resolves mentions. */
export function useListedComments({ id: taskId, comments }: TaskDetail): ListedComment[] {
  const user = useProfile();
  const unlistedComments = useUnlistedItems('addComment', taskId, comments).map(
    ({
      item: {
        id,
        write: { body },
        submittedAtMs,
      },
      isPending,
    }): ListedComment => ({
      id,
      taskId,
      user,
      text: body.text,
      segments: [{ text: body.text, userId: null }],
      createdAt: new Date(submittedAtMs).toISOString(),
      mentions: [],
      editedAt: null,
      erasedAt: null,
      canEdit: false,
      hasUnreadMention: false,
      isPending,
    }),
  );
  return [...comments, ...unlistedComments];
}
