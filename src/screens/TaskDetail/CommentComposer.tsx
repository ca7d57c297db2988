import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CommentInput } from './CommentInput';
import { useCommentDraft } from './useCommentDraft';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { EarlierAttemptNotice } from '../../components/form/FormActions';
import { Button } from '../../components/ui/Button';
import { GradientFill } from '../../components/ui/GradientFill';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormWrite } from '../../hooks/useFormWrite';
import type { TaskDetail } from '../../services/generated/api';
import { useUpdateCommentMutation } from '../../services/tasksApi';
import { radii, sizes, useTheme } from '../../theme';

export function CommentComposer({ task, onSent }: { task: TaskDetail; onSent(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const awaitMutation = useAwaitMutation();
  const [updateComment] = useUpdateCommentMutation();
  const { savedId, startNewWrite, submitFormWrite, sendLater } = useFormWrite();
  const draft = useCommentDraft();
  const hasText = draft.inputProps.value.trim() !== '';
  const discardGuard = useDiscardGuard(hasText);
  const { isSubmitting } = draft.form.formState;

  // Text that is typed into an emptied field is a new comment, not a change to an earlier attempt.
  const handleEmptyField = useEffectEvent(startNewWrite);
  useEffect(() => {
    if (!hasText) {
      handleEmptyField();
    }
  }, [hasText]);

  const sendComment = draft.form.handleSubmit(async body => {
    const result = savedId
      ? await awaitMutation(
          updateComment({ commentId: savedId, commentFields: body }),
          t('tasks.comments.saved'),
        )
      : await submitFormWrite({ type: 'addComment', taskId: task.id, body }, t('tasks.comments.sent'));
    if (result.status !== 'rejected') {
      startNewWrite();
      draft.removeSentText(body.text);
      discardGuard.cancelDiscard();
      onSent();
    }
  });

  const sendButton = (
    <Touchable
      aria-label={t('tasks.comments.send')}
      aria-busy={isSubmitting}
      disabled={isSubmitting}
      onPress={() => sendComment()}
      style={styles.sendButton}
    >
      <GradientFill />
      {isSubmitting ? (
        <ActivityIndicator color={colors.onGradient} />
      ) : (
        <Icon name="send" color="onGradient" />
      )}
    </Touchable>
  );

  return (
    <Column fill gap="sm">
      {savedId ? (
        <EarlierAttemptNotice summary={task.comments.find(({ id }) => id === savedId)?.text} />
      ) : null}
      {sendLater && !isSubmitting && (
        <Button
          compact
          variant="secondary"
          label={t('queue.sendLater')}
          onPress={() => sendLater(sendComment)}
        />
      )}
      <CommentInput draft={draft} trailing={sendButton} />
      {/* A submitted comment cannot be discarded, so the confirmation waits for its result. */}
      {discardGuard.isConfirming && !isSubmitting && (
        <DiscardSheet onDiscard={discardGuard.confirmDiscard} onKeepEditing={discardGuard.cancelDiscard} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
