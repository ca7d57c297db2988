import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CommentDraft } from './useCommentDraft';
import { FieldError, useInputBoxStyles } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { Avatar } from '../../components/ui/Avatar';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { sizes, spacing } from '../../theme';

function MentionSuggestions({ draft }: { draft: CommentDraft }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      aria-label={t('tasks.comments.suggestions')}
      keyboardShouldPersistTaps="always"
      nestedScrollEnabled
      style={styles.suggestions}
    >
      {draft.suggestions.map(user => (
        <Touchable key={user.id} onPress={() => draft.selectSuggestion(user)} style={styles.suggestion}>
          <Avatar name={user.name} size={36} />
          <Column fill>
            <Text variant="smallStrong" numberOfLines={1}>
              {user.name}
            </Text>
            <Text variant="caption" color="neutral" numberOfLines={1}>
              {user.department?.name ?? t(`account.roles.${user.role}`)}
            </Text>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

interface CommentInputProps {
  draft: CommentDraft;
  trailing?: ReactNode;
}

export function CommentInput({ draft, trailing }: CommentInputProps) {
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  return (
    <Column gap="sm">
      {draft.suggestions.length > 0 && <MentionSuggestions draft={draft} />}
      <Row gap="md">
        <Row fill style={[boxStyles.box, Boolean(draft.errorMessage) && boxStyles.invalid]}>
          <Input
            multiline
            numberOfLines={draft.inputProps.value === '' ? 1 : undefined}
            aria-label={t('tasks.comments.label')}
            placeholder={t('tasks.comments.placeholder')}
            autoCapitalize="sentences"
            style={styles.input}
            {...draft.inputProps}
          />
        </Row>
        {trailing}
      </Row>
      <FieldError message={draft.errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // A partly visible row shows that the list scrolls, and the list fits above a small phone's keyboard.
  suggestions: { maxHeight: 2.6 * sizes.control },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
  },
  input: { alignSelf: 'center', minHeight: sizes.touchTarget, maxHeight: 112 },
});
