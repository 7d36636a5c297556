import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Comment } from '@/api/posts.api';
import { Avatar } from '@/components/media/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { useTimeAgo } from '../use-time-ago';
import { LinkedText } from './LinkedText';

export interface CommentRowProps {
  comment: Comment;
  /** The button at the row's end. */
  action: ReactNode;
}

export function CommentRow({ comment, action }: CommentRowProps) {
  const timeAgo = useTimeAgo(comment.createdAt);
  return (
    <Row align="flex-start" style={styles.row}>
      <Avatar person={comment.author} size={32} />
      <Column gap="none" isFlexible>
        <Row accessible gap="none" align="baseline" isWrapping>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {comment.author.name}
          </Text>
          <Text variant="caption" tone="muted">
            {timeAgo}
          </Text>
        </Row>
        <LinkedText text={comment.text} tone="secondary" />
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  name: { flexShrink: 1, marginRight: spacing.sm },
});
