import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from '@/api/posts.api';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';
import { MustReadChip } from './MustReadChip';

/** What sets a post apart from an ordinary published one, for admins. */
export function PostStatusChips({ post: { status, schedule, mustRead, pinnedUntil } }: { post: Post }) {
  const { t } = useTranslation();
  if (status === 'published' && !mustRead && !pinnedUntil) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping style={styles.chips}>
      {schedule && <Chip tone="accent" icon="time" label={t('reach.schedule.scheduled')} />}
      {!schedule && status !== 'published' && (
        <Chip tone={status === 'draft' ? 'warning' : 'secondary'} label={t(`content.statuses.${status}`)} />
      )}
      {mustRead && <MustReadChip isUrgent={mustRead.isUrgent} />}
      {pinnedUntil && <Chip icon="pin" label={t('reach.pin.pinned')} />}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: spacing.xs } });
