import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { SearchKind, SearchResult } from '@/api/search.api';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatYearlyDate } from '@/features/calendar/event-format';
import { DocumentRow } from '@/features/files/components/DocumentRow';
import { buildDocument } from '@/features/files/document';
import { formatDate, formatDateTime, formatTimeAgo, joinCaption } from '@/lib/format';
import type { Tone } from '@/theme/colors';
import { useIsTextLarge } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { HighlightedText } from './HighlightedText';

const ICONS: Record<SearchKind, { icon: IconName; tone: Tone }> = {
  post: { icon: 'newspaper', tone: 'accent' },
  poll: { icon: 'stats-chart', tone: 'like' },
  course: { icon: 'school', tone: 'success' },
  event: { icon: 'calendar', tone: 'warning' },
  file_item: { icon: 'images', tone: 'accent' },
};

function formatCaption({ kind, authorName, publishedAt, startsAt, date, isYearly, fileItem }: SearchResult) {
  if (startsAt) {
    return formatDateTime(startsAt);
  }
  if (date) {
    return isYearly ? formatYearlyDate(date) : formatDate(date);
  }
  if (fileItem) {
    return joinCaption([t('files.photoCount', { count: fileItem.fileCount }), fileItem.directoryName]);
  }
  return kind === 'course' ? null : joinCaption([authorName, formatTimeAgo(publishedAt)]);
}

export function ResultRow({ result }: { result: SearchResult }) {
  const navigation = useNavigation();
  const { id, kind, title, snippet, thumbnail, fileItem } = result;
  const caption = formatCaption(result);
  const lineCount = useIsTextLarge() ? 4 : 2;

  function openResult() {
    Keyboard.dismiss();
    switch (kind) {
      case 'post':
        return navigation.navigate('Post', { postId: id });
      case 'poll':
        return navigation.navigate('Poll', { pollId: id });
      case 'course':
        return navigation.navigate('Course', { courseId: id });
      case 'event':
        return navigation.navigate('Event', { eventId: id });
      case 'file_item':
        return navigation.navigate('Gallery', { fileItemId: id });
    }
  }

  if (fileItem?.kind === 'document') {
    return (
      <DocumentRow
        document={buildDocument(fileItem)}
        highlightedTitle={<HighlightedText segments={title} variant="label" />}
      />
    );
  }
  return (
    <Touchable onPress={openResult} style={styles.row}>
      <Thumbnail media={thumbnail} size={40} {...ICONS[kind]} />
      <Column gap="none" isFlexible>
        <HighlightedText segments={title} variant="label" numberOfLines={lineCount} />
        <HighlightedText
          segments={snippet}
          variant={title.length > 0 ? 'caption' : 'body'}
          tone={title.length > 0 ? 'secondary' : 'text'}
          numberOfLines={lineCount}
        />
        {caption ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
