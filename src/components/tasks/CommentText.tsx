import type { CommentSegment } from '../../services/generated/api';
import { Text } from '../ui/Text';

interface CommentTextProps {
  segments: CommentSegment[];
  numberOfLines?: number;
}

export function CommentText({ segments, numberOfLines }: CommentTextProps) {
  return (
    <Text variant="small" numberOfLines={numberOfLines}>
      {segments.map(({ text, userId }, index) =>
        userId ? (
          <Text key={index} variant="smallStrong" color="info">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
