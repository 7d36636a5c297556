import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { Post } from '@/api/posts.api';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatNumber } from '@/lib/format';
import { MOTION_DURATION_MS, sizes, spacing } from '@/theme/tokens';
import { useLike } from '../queries';

const PULSE_TIMING = { duration: MOTION_DURATION_MS / 2 };
const PULSE_SCALE = 1.3;

export interface PostReactionsProps {
  post: Post;
  onComment: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The like toggle and the comment count. In a list it must be keyed by the post's id. */
export function PostReactions({ post, onComment, style }: PostReactionsProps) {
  const { t } = useTranslation();
  const { isLiked, likeCount, earnedPoints, toggleLike } = useLike(post);
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));
  const likeTone = isLiked ? 'like' : 'secondary';

  function handleLike() {
    heartScale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    toggleLike();
  }

  return (
    <Row gap="sm" isWrapping style={style}>
      <Touchable
        aria-label={t(isLiked ? 'posts.unlike' : 'posts.like', { count: likeCount })}
        onPress={handleLike}
        style={styles.action}
      >
        <Animated.View style={heartStyle}>
          <Icon name={isLiked ? 'heart' : 'heart-outline'} size={22} tone={likeTone} />
        </Animated.View>
        <Text variant="label" tone={likeTone}>
          {formatNumber(likeCount)}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('posts.commentCount', { count: post.commentCount })}
        onPress={() => onComment()}
        style={styles.action}
      >
        <Icon name="chatbubble-outline" size={20} tone="secondary" />
        <Text variant="label" tone="secondary">
          {formatNumber(post.commentCount)}
        </Text>
      </Touchable>
      {earnedPoints > 0 && (
        <Animated.View
          aria-live="polite"
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={styles.points}
        >
          <Chip icon="sparkles" tone="points" label={t('common.pointsEarned', { count: earnedPoints })} />
        </Animated.View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: 56,
    paddingRight: spacing.sm,
  },
  points: { marginLeft: 'auto' },
});
