import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PagedQuery } from '@/api/use-paged-query';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** The next-page and end states of a paged list. */
export function ListEnd({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.end} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Column align="center" style={styles.end}>
        <Text tone="secondary">{t('states.nextPageFailed')}</Text>
        <Button isCompact variant="secondary" label={t('common.tryAgain')} onPress={query.loadNextPage} />
      </Column>
    );
  }
  if (!query.hasNextPage && query.pageCount > 1) {
    return (
      <Text variant="caption" tone="muted" isCentered style={styles.end}>
        {t('states.endOfList')}
      </Text>
    );
  }
  return null;
}

const styles = StyleSheet.create({ end: { paddingVertical: spacing.lg } });
