import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EditCommentSheet } from './EditCommentSheet';
import type { ListedComment } from './useListedComments';
import { PendingPill } from '../../components/sendQueue/PendingPill';
import { CommentText } from '../../components/tasks/CommentText';
import { Avatar } from '../../components/ui/Avatar';
import { Card, ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconLabel } from '../../components/ui/IconLabel';
import { Pill } from '../../components/ui/Pill';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { CommentDetail } from '../../services/generated/api';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/formatting';

function CommentRow({ comment, onEdit }: { comment: ListedComment; onEdit(): void }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const time = dates.formatRecentTime(comment.createdAt);
  return (
    <Row gap="md" style={styles.row}>
      <Avatar name={comment.user.name} />
      <Column fill>
        <SplitRow>
          <Text variant="bodyStrong" style={styles.author}>
            {comment.user.name}
          </Text>
          <Row gap="sm">
            {comment.isPending && <PendingPill />}
            {comment.hasUnreadMention && <Pill tone="info" label={t('tasks.comments.unread')} />}
            <Text variant="caption" color="neutral">
              {joinDetails(time, comment.editedAt && t('tasks.comments.edited'))}
            </Text>
          </Row>
        </SplitRow>
        {comment.erasedAt ? (
          <Text variant="small">{t('records.erasure.text')}</Text>
        ) : (
          <CommentText segments={comment.segments} />
        )}
      </Column>
      {comment.canEdit && (
        <View style={styles.editButton}>
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('tasks.comments.edit')}
            onPress={onEdit}
          />
        </View>
      )}
    </Row>
  );
}

export function CommentList({ comments }: { comments: ListedComment[] }) {
  const { t } = useTranslation();
  const [editedComment, setEditedComment] = useState<CommentDetail | null>(null);
  return (
    <>
      {comments.length === 0 ? (
        <Card>
          <IconLabel icon="chatbubbles-outline" label={t('tasks.comments.empty')} />
        </Card>
      ) : (
        <ListCard>
          {comments.map(comment => (
            <CommentRow key={comment.id} comment={comment} onEdit={() => setEditedComment(comment)} />
          ))}
        </ListCard>
      )}
      {editedComment && <EditCommentSheet comment={editedComment} onClose={() => setEditedComment(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  author: { flexShrink: 1 },
  // The touch target extends into the card's padding, so that the text keeps its width.
  editButton: { margin: -spacing.md },
});
