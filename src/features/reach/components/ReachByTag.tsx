import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TagReach } from '@/api/reach.api';
import type { TagDimension } from '@/api/tags.api';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { groupTagsByDimension } from '@/features/tags/dimensions';
import { joinCaption } from '@/lib/format';
import { calculatePercent } from '@/lib/percent';
import { spacing } from '@/theme/tokens';
import type { ReachReport } from '../queries';
import { getReachTone } from '../reach-tone';

interface TagReachRowProps {
  tag: TagReach;
  /** The number of people that the bar stands for. */
  count: number;
  onPress: (() => void) | undefined;
}

function TagReachRow({ tag, count, onPress }: TagReachRowProps) {
  const { t } = useTranslation();
  const percent = calculatePercent(count, tag.audienceCount);
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <Column gap="sm" isFlexible>
        <Row gap="sm" isWrapping>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {tag.name}
          </Text>
          <Row gap="sm">
            <Text variant="caption" tone="muted">
              {t('reach.report.share', { count, total: tag.audienceCount })}
            </Text>
            <Text variant="label">{t('common.percent', { value: percent })}</Text>
          </Row>
        </Row>
        <ProgressBar percent={percent} label={tag.name} tone={getReachTone(percent)} />
        <Text variant="caption" tone="muted">
          {joinCaption([
            t('reach.report.seenCount', { count: tag.seenCount }),
            t('reach.report.openedCount', { count: tag.openedCount }),
            t('posts.likeCount', { count: tag.likeCount }),
            t('posts.commentCount', { count: tag.commentCount }),
          ])}
        </Text>
      </Column>
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Container>
  );
}

/** The bars show confirmations for a must-read post, where each row opens its names, and views for any other. */
export function ReachByTag({ report: { post, tags } }: { report: ReachReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dimension, setDimension] = useState<TagDimension>();
  const groups = groupTagsByDimension(tags, '');
  const group = groups.find((candidate) => candidate.dimension === dimension) ?? groups[0];
  if (!group) {
    return <Text tone="muted">{t('reach.report.noTags')}</Text>;
  }

  return (
    <>
      <SectionHeader title={t(post.mustRead ? 'reach.report.confirmedByTag' : 'reach.report.seenByTag')} />
      {groups.length > 1 && (
        <SegmentedControl
          options={groups.map(({ dimension: value }) => ({ value, label: t(`tags.dimensions.${value}`) }))}
          value={group.dimension}
          onChange={setDimension}
        />
      )}
      <RowGroup>
        {group.tags.map((tag) => (
          <TagReachRow
            key={tag.id}
            tag={tag}
            count={post.mustRead ? tag.confirmedCount : tag.seenCount}
            onPress={
              post.mustRead
                ? () => navigation.navigate('Confirmations', { postId: post.id, tagId: tag.id })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
