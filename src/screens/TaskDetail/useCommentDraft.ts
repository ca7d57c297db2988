import { useState } from 'react';
import { useController } from 'react-hook-form';

import { findMentionQuery, insertMention, matchesMentionQuery, type MentionQuery } from './mentionQuery';
import { useProfile } from '../../hooks/useProfile';
import { useZodForm } from '../../hooks/useZodForm';
import type { CommentFields, UserSummary } from '../../services/generated/api';
import { zCommentFields } from '../../services/generated/zod.gen';
import { useListUsersQuery } from '../../services/usersApi';
import { requireText } from '../../utils/validation';

const commentSchema = zCommentFields.extend({
  text: requireText(zCommentFields.shape.text, 'tasks.comments.required'),
});

/** Returns a comment form, with the colleagues to suggest for the "@" being typed. */
export function useCommentDraft(comment?: CommentFields) {
  const profile = useProfile();
  const { data: users = [] } = useListUsersQuery();
  const form = useZodForm(commentSchema, {
    text: comment?.text ?? '',
    mentions: comment?.mentions ?? [],
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const [mentionQuery, setMentionQuery] = useState<MentionQuery | null>(null);

  function changeText(text: string): void {
    setMentionQuery(findMentionQuery(field.value, text));
    field.onChange(text);
  }

  function selectSuggestion({ id, name }: UserSummary): void {
    if (!mentionQuery) {
      return;
    }
    // `mentions` disambiguates users with the same name, so it must drop the ids of deleted mentions.
    const otherText = field.value.slice(0, mentionQuery.start) + field.value.slice(mentionQuery.end);
    const namedUserIds = users.filter(user => otherText.includes(`@${user.name}`)).map(user => user.id);
    const selectedUserIds = form.getValues('mentions') ?? [];
    form.setValue('mentions', [...selectedUserIds.filter(userId => namedUserIds.includes(userId)), id]);
    field.onChange(insertMention(field.value, mentionQuery, name));
    form.setFocus('text');
    setMentionQuery(null);
  }

  /** Keeps whatever was typed while `sentText` was being sent. */
  function removeSentText(sentText: string): void {
    const text = form.getValues('text').replace(sentText, '').trimStart();
    form.reset({ text, mentions: [] });
    setMentionQuery(null);
  }

  return {
    form,
    inputProps: { ref: field.ref, value: field.value, onChangeText: changeText },
    errorMessage: fieldState.error?.message,
    suggestions: users.filter(
      user =>
        mentionQuery && user.active && user.id !== profile.id && matchesMentionQuery(user.name, mentionQuery),
    ),
    selectSuggestion,
    removeSentText,
  };
}

export type CommentDraft = ReturnType<typeof useCommentDraft>;
