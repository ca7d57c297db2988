import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { selectHasNetwork } from '../../redux/deviceListeners';
import { useAppSelector } from '../../redux/hooks';
import { baseApi } from '../../services/baseApi';
import type { CommentDetail } from '../../services/generated/api';
import { useMarkMentionsReadMutation } from '../../services/tasksApi';

/** Marks the mentions in `comments` as read, but only while the user can see the screen. */
export function useMarkMentionsRead(comments: CommentDetail[]): void {
  const [markMentionsRead] = useMarkMentionsReadMutation();
  const isScreenFocused = useIsFocused();
  const isInForeground = useAppSelector(state => state[baseApi.reducerPath].config.focused);
  const isOnline = useAppSelector(selectHasNetwork);

  useEffect(() => {
    const commentIds = comments.filter(comment => comment.hasUnreadMention).map(comment => comment.id);
    if (commentIds.length > 0 && isScreenFocused && isInForeground && isOnline) {
      markMentionsRead({ mentionsRead: { commentIds } });
    }
  }, [comments, isScreenFocused, isInForeground, isOnline, markMentionsRead]);
}
