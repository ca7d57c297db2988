import { useTranslation } from 'react-i18next';

import { CommentInput } from './CommentInput';
import { useCommentDraft } from './useCommentDraft';
import { DeleteButton } from '../../components/DeleteButton';
import { FormSheet } from '../../components/form/FormSheet';
import { type MutationResult, useAwaitMutation } from '../../hooks/useAwaitMutation';
import type { CommentDetail } from '../../services/generated/api';
import { useDeleteCommentMutation, useUpdateCommentMutation } from '../../services/tasksApi';

interface EditCommentSheetProps {
  comment: CommentDetail;
  onClose(): void;
}

export function EditCommentSheet({ comment, onClose }: EditCommentSheetProps) {
  const { t } = useTranslation();
  const draft = useCommentDraft(comment);
  const awaitMutation = useAwaitMutation();
  const [updateComment] = useUpdateCommentMutation();
  const [deleteComment, { isLoading: isDeleting }] = useDeleteCommentMutation();
  const { isDirty, isSubmitting } = draft.form.formState;
  const commentId = comment.id;

  function closeIfSent({ status }: MutationResult): void {
    if (status === 'sent') {
      onClose();
    }
  }

  const handleSave = draft.form.handleSubmit(async commentFields => {
    closeIfSent(await awaitMutation(updateComment({ commentId, commentFields }), t('tasks.comments.saved')));
  });

  async function handleDelete(): Promise<void> {
    closeIfSent(await awaitMutation(deleteComment({ commentId }), t('tasks.comments.deleted')));
  }

  return (
    <FormSheet
      title={t('tasks.comments.edit')}
      submitLabel={t('common.save')}
      formState={{ isDirty, isSubmitting }}
      secondaryAction={
        <DeleteButton
          confirmationTitle={t('tasks.comments.deleteTitle')}
          confirmationMessage={t('tasks.comments.deleteMessage')}
          isDeleting={isDeleting}
          onDelete={handleDelete}
        />
      }
      onSubmit={handleSave}
      onClose={onClose}
    >
      <CommentInput draft={draft} />
    </FormSheet>
  );
}
