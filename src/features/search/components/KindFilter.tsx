import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { SearchKind } from '@/api/search.api';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { spacing } from '@/theme/tokens';

const KINDS: (SearchKind | null)[] = [null, 'post', 'poll', 'course', 'event', 'file_item'];

export interface KindFilterProps {
  /** Null stands for every kind. */
  kind: SearchKind | null;
  onChangeKind: (kind: SearchKind | null) => void;
}

export function KindFilter({ kind, onChangeKind }: KindFilterProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);

  // The last two chips are beyond the edge of a narrow screen.
  function revealSelectedChip() {
    if (KINDS.slice(-2).includes(kind)) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={revealSelectedChip}
      horizontal
      role="radiogroup"
      aria-label={t('search.kindFilter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {KINDS.map((option) => (
        <ChoiceChip
          key={option ?? 'all'}
          role="radio"
          label={option ? t(`search.kinds.${option}`) : t('search.all')}
          isSelected={option === kind}
          onPress={() => onChangeKind(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
