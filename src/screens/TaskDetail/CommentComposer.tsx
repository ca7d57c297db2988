import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CommentInput } from './CommentInput';
import { useCommentDraft } from './useCommentDraft';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { GradientFill } from '../../components/ui/GradientFill';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import { radii, sizes, useTheme } from '../../theme';

export function CommentComposer({ taskId, onSent }: { taskId: string; onSent(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const submitWrite = useSubmitWrite();
  const draft = useCommentDraft();
  const discardGuard = useDiscardGuard(draft.inputProps.value.trim() !== '');
  const { isSubmitting } = draft.form.formState;

  const sendComment = draft.form.handleSubmit(async body => {
    const result = await submitWrite({ type: 'addComment', taskId, body }, t('tasks.comments.sent'));
    if (result.status !== 'rejected') {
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
    <Column fill>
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
